# frozen_string_literal: true

module Updraft
  # Reads optional parameters from a query or a body.
  module Parameters
    class << self
      def id(source, name) = read(source, name) { |value| Rows::Types::ID.read(value) }

      def instant_ms(source, name) = read(source, name) { |value| Instant.to_ms(Rows::Types::Timestamp.new.read(value)) }

      def count(source, name)
        read(source, name) do |value|
          (value.is_a?(String) && value.b.match?(/\A[1-9]\d{0,8}\z/)) ? value.to_i : raise(Rows::Types::Invalid, "must be a whole number above 0")
        end
      end

      private

      def read(source, name)
        yield source[name] unless source[name].nil?
      rescue Rows::Types::Invalid => error
        raise Refusal.new(:bad_request, "The parameter \"#{name}\" #{error.message}.", field: name)
      end
    end
  end
end

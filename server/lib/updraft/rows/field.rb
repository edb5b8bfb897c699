# frozen_string_literal: true

module Updraft
  module Rows
    # One field of a row. The block gives its default from the fields before it; a field with no block is required.
    class Field
      attr_reader :name, :column

      def self.nullable(name, type) = new(name, type, nullable: true) { nil }

      def initialize(name, type, nullable: false, &default)
        @name = name
        @column = name.gsub(/[A-Z]/) { |capital| "_#{capital.downcase}" }.to_sym
        @type = type
        @nullable = nullable
        @default = default
      end

      def json? = @type.is_a?(Types::Json)

      def read(value) = (value.nil? && @nullable) ? nil : @type.read(value)

      def default_for(record)
        default = @default or raise Types::Invalid, "is missing"
        default.call(record)
      end
    end
  end
end

# frozen_string_literal: true

require "mail"
require "uri"

module Updraft
  # Constructors for settings. Their errors never repeat the value, which may hold a password.
  module SettingTypes
    LOOPBACK_HOSTS = %w[localhost 127.0.0.1 [::1]].freeze

    class << self
      def path = optional { |value| File.expand_path(value) }

      def integer(range)
        optional(required: true) do |value|
          number = Integer(value, 10, exception: false)
          raise ArgumentError, "must be a whole number from #{range.begin} to #{range.end}" unless number && range.cover?(number)

          number
        end
      end

      def one_of(choices)
        optional(required: true) do |value|
          choices.include?(value) ? value : raise(ArgumentError, "must be #{choices.join(" or ")}")
        end
      end

      def secret(required:)
        optional(required:) do |value|
          (value.length >= 32) ? value : raise(ArgumentError, "must have 32 characters or more; try `openssl rand -hex 32`")
        end
      end

      def mailbox
        optional do |value|
          senders = Mail.new(from: value).from
          valid = senders.is_a?(Array) && senders.one? && URI::MailTo::EMAIL_REGEXP.match?(senders.first)
          valid ? value : raise(ArgumentError, "must be one address, such as Updraft <updraft@example.com>")
        end
      end

      def url(schemes, required: false)
        optional(required:) { |value| parse(value, schemes) && value }
      end

      def address(required: false)
        optional(required:) do |value|
          uri = parse(value, %w[https http])
          raise ArgumentError, "must be an address with no path, such as https://sync.example.com" unless uri.host && ["", "/"].include?(uri.path.to_s)
          raise ArgumentError, "must use https, unless it is on loopback" if uri.scheme == "http" && !LOOPBACK_HOSTS.include?(uri.host.to_s)

          uri.normalize.to_s.chomp("/")
        end
      end

      private

      def optional(required: false, &convert)
        lambda do |value|
          next convert.call(value.to_s) unless value.to_s.empty?

          raise ArgumentError, "must be set" if required
        end
      end

      def parse(value, schemes)
        uri = URI.parse(value)
        schemes.include?(uri.scheme.to_s) ? uri : raise(URI::InvalidURIError)
      rescue URI::InvalidURIError
        raise ArgumentError, "must be a URL that starts with #{schemes.map { |scheme| "#{scheme}://" }.join(" or ")}"
      end
    end
  end
end

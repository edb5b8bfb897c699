# frozen_string_literal: true

module Updraft
  # Reads the fields of a request to /auth.
  class Credentials
    PASSWORD_MIN_LENGTH = 8
    MAX_FIELD_LENGTH = 1000
    ATOM = %r{[a-z0-9!\#$%&'*+/=?^_`{|}~-]+}
    # `=?` starts an encoded word, which mail software would decode into another address.
    EMAIL = /\A(?!.*=\?)#{ATOM}(?:\.#{ATOM})*@[a-z0-9-]+(?:\.[a-z0-9-]+)+\z/

    def initialize(body)
      @body = body
    end

    def email
      address = string("email").strip.downcase
      refuse("email", "Enter an e-mail address such as name@example.com.") unless address.length <= 254 && EMAIL.match?(address)
      address
    end

    # Keyboards differ in how they compose accented letters.
    def password = string("password").unicode_normalize

    def new_password
      chosen = password
      refuse("password", "Choose a password of #{PASSWORD_MIN_LENGTH} characters or more.") if chosen.length < PASSWORD_MIN_LENGTH
      chosen
    end

    def key = string("key")

    def refresh_token = string("refresh_token")

    private

    def string(field)
      Rows::Types::Text.new(0..MAX_FIELD_LENGTH).read(@body[field])
    rescue Rows::Types::Invalid => error
      refuse(field, "The #{field} #{error.message}.")
    end

    def refuse(field, message) = raise(Refusal.new(:invalid_field, message, field:))
  end
end

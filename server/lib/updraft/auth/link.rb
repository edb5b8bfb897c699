# frozen_string_literal: true

module Updraft
  # A mailed key and what it is for. `action` names the endpoint under /auth that redeems it.
  class Link
    LIFETIMES = {"verify-account" => 24 * 3600, "email-auth" => 15 * 60, "reset-password" => 3600}.freeze
    KEY = /\A\d{1,18}_[\w-]{20,100}\z/

    attr_reader :action, :key

    def self.key?(value) = value.is_a?(String) && value.ascii_only? && KEY.match?(value)

    def initialize(action, key)
      @action = action
      @key = key
    end

    def url(base) = "#{base}?#{URI.encode_www_form(action:, key:)}"
  end
end

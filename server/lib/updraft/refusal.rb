# frozen_string_literal: true

module Updraft
  # A request that the server turns down. Raising one rolls back the open transaction and becomes a JSON error.
  class Refusal < StandardError
    STATUSES = {
      bad_request: 400, invalid_json: 400, invalid_key: 400,
      invalid_token: 401, expired_token: 401, wrong_user: 401, invalid_login: 401,
      sync_not_included: 402,
      billing_not_local: 403, storage_limit: 403,
      not_found: 404, method_not_allowed: 405, unknown_head: 409, too_large: 413, unsupported_encoding: 415,
      invalid_row: 422, invalid_field: 422, rate_limited: 429,
      server_error: 500, unavailable: 503, mail_failed: 503
    }.freeze

    attr_reader :code, :details

    def self.signed_out = new(:invalid_token, "You are signed out. Please sign in again.")

    def initialize(code, message, **details)
      super(message)
      @code = code
      @details = details
    end

    def to_response
      status = STATUSES.fetch(code)
      headers = {"Content-Type" => "application/json; charset=utf-8"}
      headers["Retry-After"] = details[:retryAfter].to_s if details[:retryAfter]
      headers["WWW-Authenticate"] = "Bearer" if status == 401
      [status, headers, [JSON.generate({error: message, code:, **details})]]
    end
  end
end

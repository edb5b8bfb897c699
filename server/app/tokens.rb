# frozen_string_literal: true

require "jwt"

module Updraft
  # Signs and reads a session's two JSON Web Tokens. Each kind has its own key, so neither passes for the other.
  class Tokens
    include Deps["secret", "settings"]

    ALGORITHM = "HS256"

    def issue(session, generation)
      expiry = Time.now.to_i + settings.access_token_seconds
      {
        access_token: JWT.encode({sub: session.account.public_id, sid: session.id, exp: expiry}, access_key, ALGORITHM),
        refresh_token: JWT.encode({sub: session.account.public_id, sid: session.id, gen: generation}, refresh_key, ALGORITHM)
      }
    end

    # Returns the session's id.
    def read_access(token) = claims(token, access_key).fetch("sid")

    # Returns the session's id, the token's number, and the account's public id, which the first release's tokens lack.
    def read_refresh(token) = claims(token, refresh_key).then { |claims| [claims.fetch("sid"), claims.fetch("gen"), claims["sub"]] }

    private

    def claims(token, key)
      JWT.decode(token, key, true, algorithm: ALGORITHM).first
    rescue JWT::ExpiredSignature
      raise Refusal.new(:expired_token, "Your sign-in needs refreshing.")
    rescue JWT::DecodeError, TypeError, NoMethodError, ArgumentError
      # The library lets the last three escape when a token's header is JSON of an unexpected shape.
      raise Refusal.signed_out
    end

    def access_key = @access_key ||= secret.key_for("access tokens")

    def refresh_key = @refresh_key ||= secret.key_for("refresh tokens")
  end
end

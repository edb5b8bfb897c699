# frozen_string_literal: true

module Updraft
  module Middleware
    # Strict defaults for every response. A response that sets one of these headers keeps its own.
    class SecurityHeaders
      DEFAULTS = {
        "Cache-Control" => "no-store",
        "Content-Security-Policy" => "default-src 'none'; frame-ancestors 'none'",
        "Referrer-Policy" => "no-referrer",
        "X-Content-Type-Options" => "nosniff"
      }.freeze

      def initialize(app, settings)
        @app = app
        @defaults = settings.server_address.start_with?("https:") ? DEFAULTS.merge("Strict-Transport-Security" => "max-age=31536000") : DEFAULTS
      end

      def call(env)
        status, headers, body = @app.call(env)
        [status, @defaults.merge(headers), body]
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Middleware
    # Turns every failure into a JSON error, and reports those that are the server's own.
    class JSONErrors
      CODE = "updraft.error_code"

      def initialize(app, monitor)
        @app = app
        @monitor = monitor
      end

      def call(env)
        # Hanami writes each exception here, message and all.
        env["rack.errors"] = StringIO.new
        response = @app.call(env)
        case response[0]
        when 404 then refuse(env, Refusal.new(:not_found, "There is nothing at this address."))
        when 405 then refuse(env, Refusal.new(:method_not_allowed, "This address takes another method."), response[1].slice("Allow"))
        else response
        end
      rescue Refusal => refusal
        refuse(env, refusal)
      rescue => error
        @monitor.report(error, request_id: env[RequestLog::ID])
        refuse(env, failure(error))
      end

      private

      def failure(error)
        return Refusal.new(:server_error, "Something went wrong on the server.") unless Database.outage?(error)

        Refusal.new(:unavailable, "The server's storage is unavailable. Please try again soon.", retryAfter: 5)
      end

      def refuse(env, refusal, more_headers = {})
        env[CODE] = refusal.code
        status, headers, body = refusal.to_response
        [status, headers.merge(more_headers), body]
      end
    end
  end
end

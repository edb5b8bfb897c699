# frozen_string_literal: true

module Updraft
  module Middleware
    # Sets the body aside for JSONBody, which reads it once the sender is known. The router would parse it as a form.
    class DeferredBody
      INPUT = "updraft.input"

      def initialize(app)
        @app = app
      end

      def call(env)
        env[INPUT] = env["rack.input"]
        env["rack.input"] = StringIO.new
        env["router.parsed_body"] = true
        # No action negotiates a format, and Hanami fails on a malformed Accept.
        env.delete("CONTENT_TYPE")
        env.delete("HTTP_ACCEPT")
        check_query(env["QUERY_STRING"].to_s)
        @app.call(env)
      end

      private

      def check_query(query)
        raise ArgumentError unless URI.decode_www_form_component(query).valid_encoding?

        Rack::Utils.parse_nested_query(query)
      rescue ArgumentError, TypeError, RangeError
        raise Refusal.new(:bad_request, "The request's query string is malformed.")
      end
    end
  end
end

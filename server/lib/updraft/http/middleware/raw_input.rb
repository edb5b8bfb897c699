# frozen_string_literal: true

module Updraft
  module Middleware
    # Keeps the body and the query from Hanami, which would parse both as forms, several times, and fail on bad ones.
    # JSONBody reads the body once the sender is known.
    class RawInput
      BODY = "updraft.body"
      QUERY = "updraft.query"

      def initialize(app)
        @app = app
      end

      def call(env)
        env[BODY] = env["rack.input"]
        env[QUERY] = parse_query(env["QUERY_STRING"].to_s)
        env.update("rack.input" => StringIO.new, "QUERY_STRING" => "", "router.parsed_body" => true)
        # No action negotiates a format, and Hanami fails on a malformed Accept.
        env.delete("CONTENT_TYPE")
        env.delete("HTTP_ACCEPT")
        @app.call(env)
      end

      private

      def parse_query(query)
        Rack::Utils.parse_nested_query(query)
      rescue ArgumentError, TypeError, RangeError
        raise Refusal.new(:bad_request, "The request's query string is malformed.")
      end
    end
  end
end

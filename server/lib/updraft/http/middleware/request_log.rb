# frozen_string_literal: true

module Updraft
  module Middleware
    # Gives each request an id and one log line. Bodies, queries and unknown paths may hold text or keys, and stay out.
    class RequestLog
      ID = "updraft.request_id"
      USER = "updraft.user_id"

      def initialize(app, log)
        @app = app
        @log = log
      end

      def call(env)
        started = clock_ms
        id = env[ID] = env["HTTP_X_REQUEST_ID"].to_s.b[/\A[\h-]{16,36}\z/] || SecureRandom.hex(8)
        status, headers, body = @app.call(env)
        headers["X-Request-Id"] = id
        # A proxy asks this every few seconds.
        return [status, headers, body] if env["PATH_INFO"] == "/health/alive"

        routed = env.key?("router.params")
        fields = {id:, method: env["REQUEST_METHOD"], path: (env["PATH_INFO"] if routed), status:, code: env[JSONErrors::CODE], user: env[USER]}
        @log.info("request", **fields.compact, ms: (clock_ms - started).round(1))
        [status, headers, body]
      end

      private

      def clock_ms = Process.clock_gettime(Process::CLOCK_MONOTONIC, :float_millisecond)
    end
  end
end

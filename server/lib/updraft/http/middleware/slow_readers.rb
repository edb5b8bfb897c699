# frozen_string_literal: true

require "concurrent/atomic/semaphore"

module Updraft
  module Middleware
    # Puma's thread waits while a client reads a large response. This lets Puma start another in its place meanwhile.
    class SlowReaders
      # A smaller response fits the socket's buffer, and waits for nobody.
      LARGE_BYTES = 32 * 1024
      # An answer of the API, unlike a file, stays in memory while it waits.
      MAX_WAITING_ANSWERS = 50

      def initialize(app)
        @app = app
        @answers = Concurrent::Semaphore.new(MAX_WAITING_ANSWERS)
      end

      def call(env)
        status, headers, body = @app.call(env)
        large = headers["Content-Length"].to_i > LARGE_BYTES
        env["puma.mark_as_io_bound"].call if large && (!body.is_a?(Array) || reserve_memory(env))
        [status, headers, body]
      end

      private

      def reserve_memory(env) = @answers.try_acquire && env["rack.after_reply"].push(-> { @answers.release })
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Middleware
    # Gzips the API's answers. Rack::Deflater has no level to set, and at its own it costs as much as reading the rows.
    class Compression
      LEVEL = 3
      MIN_BYTES = 400

      def initialize(app)
        @app = app
      end

      def call(env)
        status, headers, body = @app.call(env)
        text = body.first
        return [status, headers, body] unless text && text.bytesize >= MIN_BYTES && gzip_accepted?(env)

        packed = Zlib.gzip(text, level: LEVEL)
        [status, headers.merge("Content-Encoding" => "gzip", "Content-Length" => packed.bytesize.to_s, "Vary" => "Accept-Encoding"), [packed]]
      end

      private

      def gzip_accepted?(env) = Rack::Request.new(env).accept_encoding.any? { |name, quality| name == "gzip" && quality > 0 }
    end
  end
end

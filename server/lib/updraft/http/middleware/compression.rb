# frozen_string_literal: true

module Updraft
  module Middleware
    # Gzips the API's answers. Rack::Deflater's fixed level takes as long as reading the rows.
    class Compression
      LEVEL = 3
      MIN_BYTES = 400

      def self.accepted_encodings(env) = Rack::Request.new(env).accept_encoding.filter_map { |name, quality| name if quality > 0 }

      def initialize(app)
        @app = app
      end

      def call(env)
        status, headers, body = @app.call(env)
        text = body.first if body.is_a?(Array)
        return [status, headers, body] unless text && text.bytesize >= MIN_BYTES && Compression.accepted_encodings(env).include?("gzip")

        compressed = Zlib.gzip(text, level: LEVEL)
        [status, headers.merge("Content-Encoding" => "gzip", "Content-Length" => compressed.bytesize.to_s, "Vary" => "Accept-Encoding"), [compressed]]
      end
    end
  end
end

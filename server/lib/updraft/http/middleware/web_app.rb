# frozen_string_literal: true

module Updraft
  module Middleware
    # Serves the built web app, if there is one, beside the API.
    class WebApp
      API = %r{\A/(?:sync|health(?:/alive)?|auth/.*|account/.+|calendar\.ics)\z}
      FINGERPRINTED = /[.-]\h{32}(?:@\dx)?\.\w+\z/
      TYPES = {".wasm" => "application/wasm", ".webmanifest" => "application/manifest+json"}.freeze
      # The build leaves compressed copies beside its files.
      PRECOMPRESSED = {"br" => ".br", "gzip" => ".gz"}.freeze

      POLICY = [
        "default-src 'self'",
        # SQLite is WebAssembly.
        "script-src 'self' 'wasm-unsafe-eval'",
        # react-native-web writes its styles at run time.
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' data: blob:",
        "font-src 'self' data:",
        # People may point the app at any server of their own, and a picked file is read from its blob address.
        "connect-src 'self' blob: https: http://localhost:* http://127.0.0.1:*",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'"
      ].join("; ").freeze

      def initialize(app, folder)
        @app = app
        @folder = folder
        @files = Rack::Files.new(folder)
      end

      def call(env)
        path = file_for(env)
        return @app.call(env) unless path

        accepted = Compression.accepted_encodings(env)
        encoding, suffix = PRECOMPRESSED.find { |name, ending| accepted.include?(name) && file?(path + ending) }
        status, headers, body = @files.call(env.except("HTTP_RANGE").merge("PATH_INFO" => "#{path}#{suffix}"))
        headers["Content-Encoding"] = encoding if encoding
        [status, headers.merge(headers_for(path)), body]
      end

      private

      def headers_for(path)
        {
          "Content-Type" => TYPES.fetch(File.extname(path)) { |extension| Rack::Mime.mime_type(extension) },
          "Content-Security-Policy" => POLICY,
          "Cache-Control" => FINGERPRINTED.match?(path) ? "public, max-age=31536000, immutable" : "no-cache",
          # A service worker's cache would miss files that vary by more than this.
          "Vary" => "Accept-Encoding"
        }
      end

      # `/account` is both a screen and an endpoint: a browser's navigation asks for HTML and carries no token.
      def file_for(env)
        path = env["PATH_INFO"]
        return if !%w[GET HEAD].include?(env["REQUEST_METHOD"]) || env.key?("HTTP_AUTHORIZATION") || API.match?(path.b)
        return path if file?(path)

        "/index.html" if (path == "/" || env["HTTP_ACCEPT"].to_s.include?("text/html")) && file?("/index.html")
      end

      def file?(path)
        name = Rack::Utils.unescape_path(path)
        name.valid_encoding? && Rack::Utils.valid_path?(name) && File.file?(File.join(@folder, Rack::Utils.clean_path_info(name)))
      end
    end
  end
end

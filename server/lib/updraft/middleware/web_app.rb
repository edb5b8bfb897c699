# frozen_string_literal: true

module Updraft
  module Middleware
    # Serves the built web app, if there is one, beside the API.
    class WebApp
      API = %r{\A/(?:sync|health|auth/.*|account/.+)\z}
      FINGERPRINTED = /[.-]\h{32}(?:@\dx)?\.\w+\z/
      TYPES = {".wasm" => "application/wasm", ".webmanifest" => "application/manifest+json"}.freeze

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
        @files = Rack::Deflater.new(Rack::Files.new(folder), sync: false, if: ->(_env, status, _headers, _body) { status == 200 })
      end

      def call(env)
        path = file_for(env)
        return @app.call(env) unless path

        status, headers, body = @files.call(env.merge("PATH_INFO" => path))
        headers = headers.to_hash.merge(
          "Content-Security-Policy" => POLICY,
          "Cache-Control" => FINGERPRINTED.match?(path) ? "public, max-age=31536000, immutable" : "no-cache",
          "Vary" => "Accept, Accept-Encoding, Authorization"
        )
        type = TYPES[File.extname(path)]
        [status, type ? headers.merge("Content-Type" => type) : headers, body]
      end

      private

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

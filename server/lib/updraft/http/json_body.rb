# frozen_string_literal: true

module Updraft
  # Reads a request's body as a JSON object, never holding more than the limit, before or after decompression.
  class JSONBody
    # Any escape, capturing the first half of a surrogate pair whose second half is missing.
    ESCAPE = /\\(?:(u[dD][89abAB]\h\h(?!\\u[dD][c-fC-F]))|.)/

    STRING = /"(?:[^"\\]++|\\.)*+"?/
    MAX_VALUES = 500_000
    LARGE_BYTES = 2 * 1024 * 1024

    def initialize(env, limit:)
      @env = env
      @limit = limit
    end

    def read
      text = decoded.force_encoding(Encoding::UTF_8)
      raise Refusal.new(:invalid_json, "The request's body is not UTF-8.") unless text.valid_encoding?

      check_values(text)
      # Otherwise the garbage of several large requests adds up before Ruby collects it.
      GC.start if text.bytesize > LARGE_BYTES
      body = parse(text)
      text.clear
      body.is_a?(Hash) ? body : raise(Refusal.new(:invalid_json, "The request's body must be a JSON object."))
    end

    private

    def decoded
      raise too_large if @env["CONTENT_LENGTH"].to_i > @limit

      input = @env.fetch(Middleware::RawInput::BODY)
      case @env["HTTP_CONTENT_ENCODING"].to_s.downcase
      when "", "identity" then bounded(input)
      when "gzip" then inflated(input)
      else raise Refusal.new(:unsupported_encoding, "The request's body must be plain or compressed with gzip.")
      end
    rescue Zlib::Error
      raise Refusal.new(:bad_request, "The request's body is not valid gzip.")
    end

    def inflated(input)
      gzip = Zlib::GzipReader.new(input)
      # Finishing verifies the checksum.
      bounded(gzip).tap { gzip.finish }
    end

    def bounded(stream)
      bytes = "".b
      while (chunk = stream.read(64 * 1024))
        raise too_large if (bytes << chunk).bytesize > @limit
      end
      bytes
    end

    # Parsed, a body of nothing but `{},` takes twenty times its size.
    def check_values(text)
      return if text.bytesize <= MAX_VALUES || text.count(",[{") <= MAX_VALUES || text.gsub(STRING, "").count(",[{") <= MAX_VALUES

      raise Refusal.new(:too_large, "The request's body holds more than #{MAX_VALUES} values.", maxValues: MAX_VALUES)
    end

    def parse(text)
      JSON.parse(text, max_nesting: 32, allow_duplicate_key: true)
    rescue JSON::NestingError
      raise Refusal.new(:invalid_json, "The request's body is nested more than 32 levels deep.")
    rescue JSON::ParserError => error
      # Half an emoji should fail its own row, not the batch. The parser refuses a lone first half, but lets a
      # lone second half through as a broken string, which that row's validation then names.
      if error.message.include?("surrogate pair")
        repaired = text.gsub(ESCAPE) { |escape| Regexp.last_match(1) ? "\\udc00" : escape }
        return parse(repaired) unless repaired == text
      end
      raise Refusal.new(:invalid_json, "The request's body is not valid JSON.")
    end

    def too_large = Refusal.new(:too_large, "The request's body is over the limit of #{@limit} bytes.", maxBytes: @limit)
  end
end

# frozen_string_literal: true

# Seeded damage to a good request: its values, its bytes, its query or its headers.
class Mangler
  # JSON text, since some of these have no Ruby value.
  ODD_VALUES = [
    "null", "true", "0", "-1", "1.5", "-0.0", "1e999", "-1e999", "1e-999", "9" * 400, "[]", "{}", "[[]]", "[null]", '{"":{"":null}}', "#{"[" * 40}#{"]" * 40}",
    '""', '" "', '"\u0000"', '"a\ud83e"', '"\ude81"', '"\ud83e\ud83e"', '{"\udc00":1}', '{"\u0000":1}', '"\r\n"', '"\ufffe"', %("#{"🪁" * 600}"), %("#{"x" * 6000}"),
    %("'; --"), '"%s$1?"', '"<b>"', '"task"', '"keyword"', '"activityEvent"', '"1_x"', %("#{"9" * 18}_#{"a" * 43}"), '"a.b.c"', '"W10.W10.W10"', '"e30.e30."',
    '"0000-00-00"', '"2027-02-30T00:00:00Z"', '"9999-12-31T23:59:60Z"', '"0001-01-01T00:00:00+23:59"', '"9999-12-31T23:59:59.999Z"', '"+010000-01-01T00:00:00Z"', '"٢٠٢٧-01-01"'
  ].freeze
  ODD_KEYS = ["baseRev", "purged", "rev", "stamps", "deletedAt", "head", "user_id", "unknown_fields", "", "json_class", "\u0000"].freeze
  ODD_QUERIES = %w[= =%00 =%ff =%zz =% []=1 [a]=1 =-1 =0 =99999999999999999999 =2027-13-01T00:00:00Z =0001-01-01T00:00:00Z =9999-12-31T23:59:59Z =%ED%B0%80 ;x=1].freeze
  HEADERS = %w[Authorization X-User-Id Content-Encoding Content-Type Accept Accept-Encoding Origin X-Forwarded-For X-Forwarded-Host X-Request-Id Cookie Range If-Modified-Since].freeze
  ODD_HEADERS = ["", "gzip", "gzip, gzip", "gzip;q=x", ";", ",;=,", "*/*;q=", "/", "text/html", "multipart/form-data; boundary=", "Bearer", "Bearer ..", "Bearer bnVsbA.bnVsbA.x",
    "Bearer eyJhbGciOjF9.e30.x", "Bearer eyJhbGciOiJIUzI1NiJ9.W10.x", "null", "::", "999.1.1.1", "[::1", "%zz", "\xFF\xFE", "x" * 5000].freeze

  def initialize(seed)
    @random = Random.new(seed)
  end

  def pick(choices) = choices.sample(random: @random)

  # Returns the method, path, body and headers.
  def mangle(method, path, body)
    text = body && JSON.generate(body)
    case body ? @random.rand(10) : pick([7, 7, 7, 8, 9])
    when 0..4 then [method, path, odd_value_in(text), {}]
    when 5 then [method, path, odd_bytes_in(text), {}]
    when 6 then [method, path, odd_bytes_in(Zlib.gzip(text)), {"Content-Encoding" => "gzip"}]
    when 7 then [method, "#{path}?#{Array.new(@random.rand(1..3)) { pick(%w[since limit head key action]) + pick(ODD_QUERIES) }.join("&")}", text, {}]
    when 8 then [method, path, text, {pick(HEADERS) => pick(ODD_HEADERS).b}]
    else [pick(%w[GET POST PUT PATCH DELETE OPTIONS]), path + pick(["", "/", "/%00", "%ff", "/..", "//"]), text, {}]
    end
  end

  private

  def odd_value_in(text)
    body = JSON.parse(text)
    holder = pick(containers(body))
    key = if holder.is_a?(Array)
      @random.rand(holder.size + 1)
    else
      pick((@random.rand < 0.85 && holder.any?) ? holder.keys : ODD_KEYS)
    end
    (@random.rand < 0.1 && holder.is_a?(Hash)) ? holder.delete(key) : holder[key] = "ODD"
    JSON.generate(body).sub('"ODD"') { pick(ODD_VALUES) }
  end

  def containers(value)
    return [] unless value.is_a?(Enumerable)

    [value, *(value.is_a?(Hash) ? value.values : value).flat_map { containers(_1) }]
  end

  def odd_bytes_in(text)
    bytes = text.b
    at = @random.rand(bytes.size)
    pick([bytes[0, at], bytes[0, at] + @random.bytes(@random.rand(1..4)) + bytes[at + 1..], bytes[at..] + bytes, @random.bytes(at)])
  end
end

# frozen_string_literal: true

require "json"
require "net/http"
require "securerandom"
require "zlib"

# One device's connection to a server.
class Client
  PASSWORD = "correct horse battery"
  NETWORK_ERRORS = [SystemCallError, IOError, Net::ReadTimeout, Net::OpenTimeout, Net::WriteTimeout, Net::HTTPBadResponse, Zlib::Error].freeze

  Response = Struct.new(:status, :headers, :raw) do
    def text = ((headers["content-encoding"] == "gzip") ? Zlib.gunzip(raw) : raw.dup).force_encoding("UTF-8")

    def json = @json ||= JSON.parse(text)

    def [](key) = json[key]

    def ok! = (status == 200) ? self : raise("Expected 200, got #{status}: #{text}")
  end

  attr_accessor :access_token, :refresh_token, :email

  def initialize(url)
    self.url = url
  end

  def url=(url)
    close
    uri = URI(url)
    @http = Net::HTTP.new(uri.host, uri.port, nil)
    self.timeout = 10
    @http.keep_alive_timeout = 15
    @http.max_retries = 0
  end

  def timeout=(seconds)
    @http.read_timeout = seconds
  end

  def close = @http&.started? && @http.finish

  def get(path, query = {}, headers = {}) = request("GET", query.empty? ? path : "#{path}?#{URI.encode_www_form(query)}", nil, headers)

  def post(path, body = {}, headers = {}) = request("POST", path, body, headers)

  def put(path, body, headers = {}) = request("PUT", path, body, headers)

  def request(method, path, body = nil, headers = {})
    defaults = {"Accept-Encoding" => "gzip", "Content-Type" => "application/json", "Authorization" => access_token && "Bearer #{access_token}"}
    request = Net::HTTPGenericRequest.new(method, !body.nil?, method != "HEAD", path, defaults.merge(headers).compact)
    request.body = body.is_a?(String) ? body : JSON.generate(body) if body
    @http.start unless @http.started?
    response = @http.request(request)
    raise EOFError if response.body && response.content_length && response.body.bytesize < response.content_length

    Response.new(response.code.to_i, response.each_header.to_h, response.body.to_s)
  end

  def sign_in(path, body)
    post(path, body).ok!.tap { |tokens| @access_token, @refresh_token = tokens.json.values_at("access_token", "refresh_token") }
  end

  def push(*changes, **envelope) = post("/sync", {changes: changes.flatten(1), **envelope})

  def pull(**query) = get("/sync", query.compact)

  # Every row after `since`, through all pages.
  def rows(since: nil, **query)
    page = pull(since:, **query).ok!
    page["more"] ? page["changes"] + rows(since: page["cursor"], **query) : page["changes"]
  end
end

# frozen_string_literal: true

require_relative "tls_listener"

# Speaks just enough of the collector's protocol, over TLS on loopback, for the real agent to connect and report.
class NewRelicStandIn
  # The body of each call, by the collector's method name.
  attr_reader :calls

  def initialize
    @calls = Hash.new { |calls, name| calls[name] = [] }
    @listener = TLSListener.new { serve(_1) }
  end

  def settings
    {NEW_RELIC_LICENSE_KEY: "0" * 40, NEW_RELIC_HOST: "localhost", NEW_RELIC_PORT: @listener.port.to_s, NEW_RELIC_CA_BUNDLE_PATH: @listener.certificate_path}
  end

  def stop = @listener.stop

  private

  def serve(socket)
    while (head = socket.gets("\r\n\r\n"))
      body = socket.read(head[/content-length: (\d+)/i, 1].to_i)
      next socket.write("HTTP/1.1 401 Unauthorized\r\nContent-Length: 0\r\n\r\n") unless head.include?("license_key=#{"0" * 40}")

      name = head[/method=(\w+)/, 1]
      calls[name] << (head.match?(/content-encoding: gzip/i) ? Zlib.gunzip(body) : body)
      reply = JSON.generate(return_value: {"preconnect" => {redirect_host: "localhost"}, "connect" => {agent_run_id: "1"}}[name])
      socket.write("HTTP/1.1 200 OK\r\nContent-Length: #{reply.bytesize}\r\n\r\n#{reply}")
    end
  end
end

# frozen_string_literal: true

require "openssl"
require_relative "server"

# Speaks just enough of the collector's protocol, over TLS on loopback, for the real agent to connect and report.
class NewRelicStandIn
  # The body of each call, by the collector's method name.
  attr_reader :calls

  def initialize
    @calls = Hash.new { |calls, name| calls[name] = [] }
    @port = Server.free_port
    key = OpenSSL::PKey::EC.generate("prime256v1")
    certificate = certificate_for(key)
    @certificate_path = File.join(Server.scratch_folder, "collector.pem")
    File.write(@certificate_path, certificate.to_pem)
    context = OpenSSL::SSL::SSLContext.new.tap { _1.add_certificate(certificate, key) }
    @listener = OpenSSL::SSL::SSLServer.new(TCPServer.new("127.0.0.1", @port), context)
    @thread = Thread.new { loop { Thread.new(@listener.accept) { serve(_1) } } }
  end

  def settings = {NEW_RELIC_LICENSE_KEY: "0" * 40, NEW_RELIC_HOST: "localhost", NEW_RELIC_PORT: @port.to_s, NEW_RELIC_CA_BUNDLE_PATH: @certificate_path}

  def stop
    @thread.kill.join
    @listener.close
  end

  private

  def serve(socket)
    while (head = socket.gets("\r\n\r\n"))
      body = socket.read(head[/content-length: (\d+)/i, 1].to_i)
      name = head[/method=(\w+)/, 1]
      calls[name] << (head.match?(/content-encoding: gzip/i) ? Zlib.gunzip(body) : body)
      reply = JSON.generate(return_value: {"preconnect" => {redirect_host: "localhost"}, "connect" => {agent_run_id: "1"}}[name])
      socket.write("HTTP/1.1 200 OK\r\nContent-Length: #{reply.bytesize}\r\n\r\n#{reply}")
    end
  rescue OpenSSL::SSL::SSLError, SystemCallError
    socket.close
  end

  def certificate_for(key)
    OpenSSL::X509::Certificate.new.tap do |certificate|
      certificate.version = 2
      certificate.subject = certificate.issuer = OpenSSL::X509::Name.parse("/CN=localhost")
      certificate.public_key = key
      certificate.not_before = Time.now - 60
      certificate.not_after = Time.now + 3600
      certificate.sign(key, "SHA256")
    end
  end
end

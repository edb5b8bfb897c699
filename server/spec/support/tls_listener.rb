# frozen_string_literal: true

require "openssl"
require_relative "server"

# Listens on loopback with a self-signed certificate for localhost, and gives each connection to the block.
class TLSListener
  attr_reader :port, :certificate_path

  def initialize(&serve)
    key = OpenSSL::PKey::EC.generate("prime256v1")
    certificate = certificate_for(key)
    @certificate_path = File.join(Server.scratch_folder, "localhost.pem")
    File.write(@certificate_path, certificate.to_pem)
    @context = OpenSSL::SSL::SSLContext.new.tap { _1.add_certificate(certificate, key) }
    @listener = TCPServer.new("127.0.0.1", 0)
    @port = @listener.addr[1]
    @thread = Thread.new { loop { Thread.new(@listener.accept) { handle(_1, &serve) } } }
  end

  def stop
    @thread.kill.join
    @listener.close
  end

  private

  def handle(socket)
    yield OpenSSL::SSL::SSLSocket.new(socket, @context).tap(&:accept)
  rescue OpenSSL::SSL::SSLError, SystemCallError, IOError
    nil
  ensure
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

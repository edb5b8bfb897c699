# frozen_string_literal: true

require "openssl"
require_relative "server"

# Listens on loopback with a self-signed certificate for localhost, and gives each connection to the block.
class TLSListener
  attr_reader :port, :certificate_path

  # Returns the paths of a new certificate and its key. 127.1 is loopback in a spelling that the server takes for another host.
  def self.write_certificate
    key = OpenSSL::PKey::RSA.new(2048)
    certificate = OpenSSL::X509::Certificate.new
    certificate.version = 2
    certificate.subject = certificate.issuer = OpenSSL::X509::Name.parse("/CN=localhost")
    certificate.add_extension(OpenSSL::X509::ExtensionFactory.new.create_extension("subjectAltName", "DNS:localhost,DNS:127.1"))
    certificate.public_key = key
    certificate.not_before = Time.now - 60
    certificate.not_after = Time.now + 3600
    certificate.sign(key, "SHA256")
    folder = Server.scratch_folder
    {certificate:, key:}.map { |name, part| File.join(folder, "#{name}.pem").tap { File.write(_1, part.to_pem) } }
  end

  def self.certificate_and_key = @certificate_and_key ||= write_certificate

  def initialize(&serve)
    @certificate_path, key_path = TLSListener.certificate_and_key
    @context = OpenSSL::SSL::SSLContext.new
    @context.add_certificate(OpenSSL::X509::Certificate.new(File.read(certificate_path)), OpenSSL::PKey.read(File.read(key_path)))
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
end

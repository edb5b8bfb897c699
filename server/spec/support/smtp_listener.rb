# frozen_string_literal: true

require "midi-smtp-server"
require_relative "tls_listener"

# A mail server on loopback that asks for a password, and refuses any recipient with "refused" in the address.
class SMTPListener < MidiSmtpServer::Smtpd
  PASSWORD = "p@ss+"

  attr_reader :received, :certificate_path
  # `before_reply` hears each line from the client, and may stall or raise.
  attr_accessor :mechanisms, :before_reply

  def initialize(starttls:)
    @received = []
    @mechanisms = %w[LOGIN PLAIN]
    @certificate_path, key_path = TLSListener.certificate_and_key
    super(ports: Server.reserve_port, hosts: "127.0.0.1", do_dns_reverse_lookup: false, auth_mode: :AUTH_REQUIRED, logger: Logger.new(nil), max_processings: 16,
          tls_mode: starttls ? :TLS_REQUIRED : :TLS_FORBIDDEN, tls_cert_path: certificate_path, tls_key_path: key_path)
    start
  end

  def url(host = "127.0.0.1", scheme: "smtp", port: ports.first, password: "p%40ss+") = "#{scheme}://updraft:#{password}@#{host}:#{port}"

  def mails_to(email) = received.select { _1[:to] == ["<#{email}>"] }.map { _1[:data] }

  def close = stop(wait_seconds_before_close: 0, gracefully: false)

  def on_auth_event(_context, _authorization, user, password) = (password == PASSWORD) ? user : raise(MidiSmtpServer::Smtpd535Exception)

  def on_rcpt_to_event(_context, address) = address.include?("refused") ? raise(MidiSmtpServer::Smtpd550Exception) : nil

  def on_message_data_event(context) = received << {to: context[:envelope][:to], data: context[:message][:data].dup}

  def process_line(session, line, *)
    return "504 5.7.4 Unrecognized authentication type" if line.start_with?("AUTH ") && !mechanisms.include?(line.split[1])

    reply = super
    before_reply&.call(line)
    reply.sub("AUTH LOGIN PLAIN", "AUTH #{mechanisms.join(" ")}")
  end
end

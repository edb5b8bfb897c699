# frozen_string_literal: true

require "net/smtp"

module Updraft
  # Sends one message. The mail gem's own delivery cannot choose among the ways to authenticate that a server offers.
  class SMTPClient
    # The whole message went out, and no reply came in time. It is usually delivered all the same.
    class Unconfirmed < StandardError; end

    CONNECT_SECONDS = 5
    REPLY_SECONDS = 15
    QUIT_SECONDS = 1
    MECHANISMS = {"PLAIN" => :plain, "LOGIN" => :login, "CRAM-MD5" => :cram_md5}.freeze

    # Such as "535 5.7.8". The rest of a reply may quote the recipient.
    def self.reply_code(error) = error.is_a?(Net::SMTPError) ? error.message.b[/\A\d{3}(?:[ -]\d\.\d+\.\d+)?/]&.tr("-", " ") : nil

    def initialize(url, own_host:)
      @url = url
      @own_host = own_host
    end

    # Returns the reply with which the server accepted the message.
    def deliver(message)
      smtp = connection.start(helo: @own_host)
      begin
        authenticate(smtp) if @url.user
        transmit(smtp, message)
      ensure
        quit(smtp)
      end
    end

    private

    # Keys and the SMTP password cross a network only inside TLS.
    def connection
      tls = @url.scheme == "smtps"
      local = SettingTypes::LOOPBACK_HOSTS.include?(@url.host.to_s)
      # A relay on this machine may want STARTTLS before a password, but no certificate names loopback.
      starttls = !tls && (local ? @url.user && :auto : :always)
      Net::SMTP.new(@url.hostname, @url.port || (tls ? 465 : 587), tls:, starttls:, tls_verify: tls || !local).tap do |smtp|
        smtp.open_timeout = CONNECT_SECONDS
        smtp.read_timeout = REPLY_SECONDS
      end
    end

    def authenticate(smtp)
      user, password = [@url.user, @url.password].map { |part| Rack::Utils.unescape_path(part.to_s) }
      smtp.authenticate(user, password, MECHANISMS.find { |name, _| smtp.auth_capable?(name) }&.last || :plain)
    end

    def transmit(smtp, message)
      written = false
      smtp.open_message_stream(message.smtp_envelope_from, message.smtp_envelope_to) do |stream|
        stream.write(message.encoded)
        written = true
      end.string.strip
    rescue Net::ReadTimeout
      written ? raise(Unconfirmed, "The mail server took the message, but did not confirm it within #{REPLY_SECONDS} seconds.") : raise
    end

    # By now the message is accepted or refused, and a failed goodbye changes neither.
    def quit(smtp)
      smtp.read_timeout = QUIT_SECONDS
      smtp.finish
    rescue
      nil
    end
  end
end

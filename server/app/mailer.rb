# frozen_string_literal: true

require "fileutils"
require "mail"

module Updraft
  # Sends a link by SMTP or, with no SMTP_URL, writes it to the mail folder.
  class Mailer
    include Deps["monitor", "settings"]

    # Subject, invitation and the link's lifetime. Plain ASCII keeps the link in one piece in the raw message.
    WORDS = {
      "verify-account" => ["Create your Updraft account", "This address has no Updraft account yet. To create one, open this link and choose a password:", "24 hours"],
      "email-auth" => ["Sign in to Updraft", "This address has an Updraft account. Open this link to sign in:", "15 minutes"],
      "reset-password" => ["Reset your Updraft password", "Open this link to choose a new password:", "an hour"]
    }.freeze

    def deliver(email, link)
      message = compose(email, link)
      url = settings.smtp_url
      url ? send_by_smtp(message, URI(url)) : write_to_folder(message)
    rescue => error
      monitor.report(error)
      raise Refusal.new(:mail_failed, "The server could not send the e-mail. Check the address, or try again later.", retryAfter: 30)
    end

    private

    def compose(email, link)
      subject, invitation, lifetime = WORDS.fetch(link.action)
      host = URI(settings.server_address).host
      body = <<~TEXT
        #{invitation}

        #{link.url("#{settings.server_address}/auth/link")}

        The link works once, for #{lifetime}. If you didn't ask for it, ignore this message.
      TEXT
      Mail.new(from: settings.mail_from || "Updraft <updraft@#{host}>", to: email, subject:, body:, message_id: "<#{SecureRandom.uuid}@#{host}>")
    end

    def send_by_smtp(message, url)
      # Keys and the SMTP password cross a network only inside TLS.
      security = if url.scheme == "smtps" then {tls: true}
      elsif SettingTypes::LOOPBACK_HOSTS.include?(url.host.to_s) then {enable_starttls_auto: false}
      else {enable_starttls: :always}
      end
      user_name, password = [url.user, url.password].map { |part| part && Rack::Utils.unescape_path(part) }
      message.delivery_method(
        :smtp,
        address: url.hostname, port: url.port || ((url.scheme == "smtps") ? 465 : 587), domain: URI(settings.server_address).host,
        user_name:, password:, authentication: (:plain if user_name), open_timeout: 4, read_timeout: 4, **security
      )
      message.deliver!
    end

    def write_to_folder(message)
      folder = settings.mail_folder
      name = "#{Time.now.utc.strftime("%Y%m%dT%H%M%S.%6NZ")}-#{SecureRandom.hex(3)}.eml"
      FileUtils.mkdir_p(folder)
      File.write(File.join(folder, name), message.encoded)
    end
  end
end

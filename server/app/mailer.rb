# frozen_string_literal: true

require "fileutils"
require "mail"

module Updraft
  # Sends mail by SMTP or, with no SMTP_URL, writes it to the mail folder.
  class Mailer
    include Deps["monitor", "settings"]

    # Subject, invitation and the link's lifetime. Plain ASCII keeps the link in one piece in the raw message.
    WORDS = {
      "verify-account" => ["Create your Updraft account", "This address has no Updraft account yet. To create one, open this link and choose a password:", "24 hours"],
      "email-auth" => ["Sign in to Updraft", "This address has an Updraft account. Open this link to sign in:", "15 minutes"],
      "reset-password" => ["Reset your Updraft password", "Open this link to choose a new password:", "an hour"]
    }.freeze

    def deliver_link(email, link)
      subject, invitation, lifetime = WORDS.fetch(link.action)
      deliver(email, subject.to_s, <<~TEXT)
        #{invitation}

        #{link.url("#{settings.server_address}/auth/link")}

        The link works once, for #{lifetime}. If you didn't ask for it, ignore this message.
      TEXT
    rescue SMTPClient::Unconfirmed => error
      monitor.report(error)
    rescue => error
      monitor.report(error, smtp: SMTPClient.reply_code(error))
      raise Refusal.new(:mail_failed, "The server could not send the e-mail. Check the address, or try again later.", retryAfter: 30)
    end

    # Returns the mail server's reply, or the path of the file.
    def deliver(email, subject, body)
      host = URI(settings.server_address).host.to_s
      message = Mail.new(from: settings.mail_from || "Updraft <updraft@#{host}>", to: email, subject:, body:, message_id: "<#{SecureRandom.uuid}@#{host}>")
      url = settings.smtp_url
      url ? SMTPClient.new(URI(url), own_host: host).deliver(message) : write_to_folder(message)
    end

    private

    def write_to_folder(message)
      folder = settings.mail_folder
      name = "#{Time.now.utc.strftime("%Y%m%dT%H%M%S.%6NZ")}-#{SecureRandom.hex(3)}.eml"
      FileUtils.mkdir_p(folder)
      File.join(folder, name).tap { |path| File.write(path, message.encoded) }
    end
  end
end

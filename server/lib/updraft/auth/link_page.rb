# frozen_string_literal: true

require "erb"

module Updraft
  # The page that a mailed link opens. It leaves the key unused, because mail scanners open links before people do.
  module LinkPage
    TITLES = {"verify-account" => "Finish creating your account", "email-auth" => "Sign in to Updraft", "reset-password" => "Choose a new password"}.freeze
    TEMPLATE = ERB.new(File.read(File.join(__dir__.to_s, "link_page/page.html.erb")), trim_mode: "-")
    STYLE = File.read(File.join(__dir__.to_s, "link_page/page.css"))
    POLICY = "default-src 'none'; style-src 'sha256-#{Digest::SHA256.base64digest(STYLE)}'; base-uri 'none'; frame-ancestors 'none'".freeze

    def self.render(link, app_address:)
      TEMPLATE.result_with_hash(
        style: STYLE,
        title: link ? TITLES.fetch(link.action) : "This link is incomplete",
        phone_url: link && ERB::Util.h(link.url("updraft://account")),
        web_url: link && ERB::Util.h(link.url("#{app_address}/account"))
      )
    end
  end
end

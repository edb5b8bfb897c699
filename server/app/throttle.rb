# frozen_string_literal: true

require "ipaddr"

module Updraft
  # The limits on calendar feeds, on signing in and on mails. The last two are alike for addresses with and without an account.
  # An address has a low limit for each network, and a higher one that all unknown networks share. So one stranger
  # cannot lock its owner out anywhere, and no number of them can on a network where the owner has signed in.
  class Throttle
    include Deps["rate_limiter", "secret", "repos.known_network_repo"]

    REQUESTS_PER_NETWORK = 200
    MAILS_PER_NETWORK = 50
    PASSWORDS_PER_ADDRESS = {each_network: 10, unknown_networks: 50}.freeze
    MAILS_PER_INBOX = {each_network: 5, unknown_networks: 15}.freeze
    DOWNLOADS_PER_FEED = 5..100
    EVENTS_PER_FEED = 500_000
    GMAIL = %w[gmail.com googlemail.com].freeze

    def key_attempt(ip) = rate_limiter.count(sign_in_counters(ip))

    def password_attempt(email, ip) = rate_limiter.count(sign_in_counters(ip).merge(password_counters(email, ip)))

    # A mail counts only if the block sends it.
    def mail(email, ip)
      counters = mail_counters(email, ip)
      rate_limiter.count({digest("mail requests", network(ip)) => REQUESTS_PER_NETWORK}.merge(counters))
      begin
        yield
      rescue
        rate_limiter.refund(counters)
        raise
      end
    end

    def signed_in(account, ip)
      rate_limiter.reset(password_counters(account.email, ip))
      known_network_repo.add(account.id, network_digest(account.email, ip))
    end

    # A large feed may be fetched less often.
    def feed_download(key, events)
      rate_limiter.count({digest("feed downloads", key) => (EVENTS_PER_FEED / [events, 1].max).clamp(DOWNLOADS_PER_FEED)})
    end

    private

    def sign_in_counters(ip) = {digest("sign-ins", network(ip)) => REQUESTS_PER_NETWORK}

    def password_counters(email, ip)
      counters = {digest("passwords", email, network(ip)) => PASSWORDS_PER_ADDRESS.fetch(:each_network)}
      known?(email, ip) ? counters : counters.merge(digest("passwords", email) => PASSWORDS_PER_ADDRESS.fetch(:unknown_networks))
    end

    def mail_counters(email, ip)
      inbox = inbox_of(email)
      counters = {digest("mails from", network(ip)) => MAILS_PER_NETWORK, digest("mails", inbox, network(ip)) => MAILS_PER_INBOX.fetch(:each_network)}
      # Links for an alias are of no use to the owner, so they must not use up the owner's limit.
      shared = digest((email == inbox) ? "mails" : "mails to aliases", inbox)
      known?(email, ip) ? counters : counters.merge(shared => MAILS_PER_INBOX.fetch(:unknown_networks))
    end

    def known?(email, ip) = known_network_repo.include?(network_digest(email, ip))

    def network_digest(email, ip) = digest("known network", email, network(ip))

    # Keyed hashes, so that the database holds no address of either kind.
    def digest(*parts) = secret.key_for(parts.join(" "))

    # name+tag@ reaches name@, and Gmail ignores dots.
    def inbox_of(email)
      name, _, domain = email.sub(/\+.*@/, "@").partition("@")
      GMAIL.include?(domain) ? "#{name.delete(".")}@gmail.com" : "#{name}@#{domain}"
    end

    # One IPv6 customer holds a whole /64.
    def network(ip)
      address = IPAddr.new(ip).native
      (address.ipv6? ? address.mask(64) : address).to_s
    rescue ArgumentError
      "unknown"
    end
  end
end

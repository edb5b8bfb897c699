# frozen_string_literal: true

require "ipaddr"

module Updraft
  class RateLimiter
    include Deps["secret", "settings", "repos.rate_limit_repo"]

    WINDOW_MS = 15 * 60 * 1000
    LIMITS = {mails_by_email: 5, mails_by_ip: 50, passwords_by_email: 10, attempts_by_ip: 200}.freeze

    def count(limit, subject)
      now = Instant.now_ms
      count, ends_ms = rate_limit_repo.increment(key(limit, subject), now, WINDOW_MS)
      return if count <= LIMITS.fetch(limit) * settings.rate_limit_factor

      seconds = (ends_ms - now).fdiv(1000).ceil
      minutes = seconds.fdiv(60).ceil
      raise Refusal.new(:rate_limited, "Too many attempts. Please try again in #{minutes} #{(minutes == 1) ? "minute" : "minutes"}.", retryAfter: seconds)
    end

    def forget(limit, subject) = rate_limit_repo.delete(key(limit, subject))

    private

    # Keyed hashes, so that the table holds no address of either kind.
    def key(limit, subject) = secret.key_for("#{limit} #{limit.end_with?("_ip") ? network(subject) : subject}")

    # One IPv6 customer holds a whole /64.
    def network(ip)
      address = IPAddr.new(ip).native
      (address.ipv6? ? address.mask(64) : address).to_s
    rescue ArgumentError
      "unknown"
    end
  end
end

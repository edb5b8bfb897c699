# frozen_string_literal: true

module Updraft
  # Counts events in windows of 15 minutes. Counters are given as a hash of their keys and limits.
  class RateLimiter
    include Deps["db", "settings", "repos.rate_limit_repo"]

    WINDOW_MS = 15 * 60 * 1000

    # A refusal rolls back, so a caller who is over their own limit uses up none that others share.
    def count(counters)
      now = Instant.now_ms
      db.transaction do
        counters.each do |key, limit|
          count, ends_ms = rate_limit_repo.increment(key, now, WINDOW_MS)
          raise too_many(ends_ms - now) if count > limit * settings.rate_limit_factor
        end
      end
    end

    def refund(counters) = counters.each_key { |key| rate_limit_repo.decrement(key) }

    def reset(counters) = counters.each_key { |key| rate_limit_repo.delete(key) }

    private

    def too_many(wait_ms)
      seconds = wait_ms.fdiv(1000).ceil
      minutes = seconds.fdiv(60).ceil
      Refusal.new(:rate_limited, "Too many attempts. Please try again in #{minutes} #{(minutes == 1) ? "minute" : "minutes"}.", retryAfter: seconds)
    end
  end
end

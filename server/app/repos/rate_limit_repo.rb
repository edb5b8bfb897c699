# frozen_string_literal: true

module Updraft
  module Repos
    # Counters live in the database, so they hold across processes and restarts.
    class RateLimitRepo
      include Deps["db"]

      # Returns the count within the key's current window, and when that window ends.
      def increment(key, now_ms, window_ms)
        table = Sequel[:rate_limits]
        ended = table[:ends_ms] <= now_ms
        update = {
          count: Sequel.case({ended => 1}, table[:count] + 1),
          ends_ms: Sequel.case({ended => now_ms + window_ms}, table[:ends_ms])
        }
        counter = db[:rate_limits].returning(:count, :ends_ms).insert_conflict(target: :key, update:)
        counter.insert(key:, count: 1, ends_ms: now_ms + window_ms).first.values_at(:count, :ends_ms)
      end

      def decrement(key) = db[:rate_limits].where(key:).update(count: Sequel[:count] - 1)

      def delete(key) = db[:rate_limits].where(key:).delete

      def delete_ended(now_ms) = db[:rate_limits].where(Sequel[:ends_ms] <= now_ms).delete
    end
  end
end

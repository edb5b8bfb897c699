# frozen_string_literal: true

module Updraft
  module Repos
    # One row for each day's backup, which is "running", "done" or "failed". Whichever process writes the row makes the backup.
    class DailyBackupRepo
      include Deps["db"]

      HOUR_MS = 3_600_000
      # A backup that is still running after this long has died with its process.
      ABANDONED_MS = 6 * HOUR_MS
      STALE_MS = 36 * HOUR_MS

      # Returns whether the caller is to make the day's backup.
      def claim(day, now_ms)
        attempt = {state: "running", started_ms: now_ms}
        return runs.returning(:day).insert_conflict.insert(day:, **attempt).any? if runs.where(day:).empty?

        {"failed" => HOUR_MS, "running" => ABANDONED_MS}.any? do |state, wait_ms|
          runs.where(day:, state:).where(Sequel[:started_ms] <= now_ms - wait_ms).update(attempt) == 1
        end
      end

      def finish(day, state)
        runs.where(day:).update(state:)
        runs.exclude(day:).delete if state == "done"
      end

      # Returns "failed", "stale" or nil.
      def problem(now_ms)
        return "failed" unless runs.where(state: "failed").empty?

        # The oldest row is the last success or, with none, the first attempt.
        "stale" if (runs.min(:started_ms) || now_ms) < now_ms - STALE_MS
      end

      def any? = !runs.empty?

      private

      def runs = db[:daily_backups]
    end
  end
end

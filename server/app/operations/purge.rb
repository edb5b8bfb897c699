# frozen_string_literal: true

module Updraft
  module Operations
    # Deletes expired bookkeeping, and strips rows that were deleted long ago. Any number of processes may run it at once.
    class Purge
      include Deps["repos.account_repo", "repos.known_network_repo", "repos.rate_limit_repo", "repos.session_repo", "repos.workspace_repo"]

      KEEP_DELETED_MS = 30 * Instant::DAY_MS
      # A device whose head is older pulls everything and merges, as after a restore.
      KEEP_HEADS_MS = 365 * Instant::DAY_MS

      # Returns how many deleted rows were purged.
      def call(now_ms: Instant.now_ms)
        rate_limit_repo.delete_ended(now_ms)
        session_repo.delete_idle(now_ms)
        known_network_repo.delete_idle(now_ms)
        account_repo.delete_abandoned_sign_ups(now_ms)
        workspace_repo.delete_expired_batches(now_ms)
        workspace_repo.delete_heads_before(now_ms - KEEP_HEADS_MS)

        cutoff = now_ms - KEEP_DELETED_MS
        workspace_repo.accounts_with_deletes_before(cutoff).sum do |id|
          workspace_repo.lock(id) { |workspace| workspace.purge(cutoff) }.to_i
        end
      end
    end
  end
end

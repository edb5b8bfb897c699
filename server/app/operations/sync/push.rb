# frozen_string_literal: true

module Updraft
  module Operations
    module Sync
      class Push
        include Deps["settings", "repos.workspace_repo"]

        # A full account must still be able to send its deletes, and the events that travel with them.
        DELETE_HEADROOM = 1.1
        # Bookkeeping is not the account's to delete, so it is pruned to a share of the limit instead of counting against it.
        ANSWER_BYTES_PER_MB = 10_000
        HEADS_PER_MB = 200

        # Returns the answer as JSON text. A repeated batch gets its stored answer.
        def call(session, batch)
          digest = batch.digest
          workspace_repo.lock(session.account.id) do |workspace|
            workspace.check_head(batch.head)
            (digest && workspace.stored_answers.find(digest)) || commit(workspace, batch, session)
          end || raise(Refusal.signed_out)
        end

        private

        def commit(workspace, batch, session)
          commit = Rows::Commit.new(workspace.account, workspace.records(batch.changes), Instant.now_ms)
          batch.changes.each { |change| commit.add(change) }
          check_storage(workspace.account, commit)

          head = commit.written.empty? ? workspace.account.head : workspace.store(commit, heads_kept: settings.storage_limit_mb * HEADS_PER_MB)
          answer = answer(workspace, commit, head)
          # Conflicts quote rows, so they are kept no longer than a deleted row is.
          lifetime_ms = answer[:conflicts].empty? ? Session::IDLE_LIFETIME_MS : Purge::KEEP_DELETED_MS
          max_bytes = settings.storage_limit_mb * ANSWER_BYTES_PER_MB
          JSON.generate(answer).tap do |json|
            batch.digest&.then { |digest| workspace.stored_answers.add(digest, json, session_id: session.id, lifetime_ms:, max_bytes:) }
          end
        end

        def answer(workspace, commit, head)
          {
            accepted: commit.accepted,
            conflicts: commit.conflicts,
            missing: commit.missing,
            head:,
            cursorBefore: Instant.from_ms(workspace.account.rev),
            cursorAfter: Instant.from_ms(commit.rev)
          }
        end

        def check_storage(account, commit)
          limit = settings.storage_limit_mb * 1024 * 1024
          return if commit.added_bytes <= 0 || account.stored_bytes + commit.added_bytes <= (commit.deletes? ? limit * DELETE_HEADROOM : limit)

          message = "This account has reached its storage limit of #{settings.storage_limit_mb} MB. " \
            "Your changes stay on this device. Deleted tasks free their space after 30 days."
          raise Refusal.new(:storage_limit, message, limitBytes: limit, usedBytes: account.stored_bytes)
        end
      end
    end
  end
end

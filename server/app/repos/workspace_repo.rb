# frozen_string_literal: true

module Updraft
  module Repos
    class WorkspaceRepo
      include Deps["db"]

      def read(account) = Workspace.new(db, account)

      # One transaction that holds the account's row, so that revs follow commit order across processes.
      # Returns nil if the account is gone.
      def lock(account_id)
        db.transaction do
          record = db[:accounts].for_update.first(id: account_id)
          yield Workspace.new(db, Account.new(record)) if record
        end
      end

      def accounts_with_deletes_before(cutoff_ms)
        Rows::TABLES.values.flat_map { |table| db[table.sql_name].where(Sequel[:delete_stored_ms] <= cutoff_ms).distinct.select_map(:user_id) }.uniq
      end

      def delete_heads_before(cutoff_ms) = db[:past_heads].where(Sequel[:replaced_ms] < cutoff_ms).delete

      def delete_expired_batches(now_ms) = db[:batches].where(Sequel[:expires_ms] <= now_ms).delete
    end
  end
end

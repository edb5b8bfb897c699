# frozen_string_literal: true

module Updraft
  module Rows
    # Decides a batch's changes, in order, against the stored records, and gives each accepted one its rev.
    class Commit
      # `written` holds the records to store, by table and id.
      attr_reader :written, :accepted, :rev, :added_bytes

      def initialize(account, stored, now_ms)
        @account = account
        @stored = stored
        @now_ms = now_ms
        @rev = account.rev
        @added_bytes = 0
        @deletes = false
        @written = {}
        @accepted = []
        @refused = []
      end

      def add(change)
        stored = current(change)
        return @refused << change unless change.replaces?(stored)

        record = change.record_over(stored)
        record[:user_id] = @account.id
        record[:rev] = @rev = [@rev + 1, @now_ms].max
        record[:delete_stored_ms] = (@now_ms if record[:deleted_at] && !record[:purged])
        @added_bytes += record[:bytes] - (stored ? stored[:bytes] : 0)
        @deletes = true if record[:deleted_at] && stored && !stored[:deleted_at]
        (@written[change.table] ||= {})[change.id] = record
        @accepted << {table: change.table.name, id: change.id, rev: Instant.from_ms(@rev)}
      end

      def deletes? = @deletes

      # The changes that lost, once for each row: those with a stored row to show, and those with none.
      def refused = @refused.uniq { |change| [change.table, change.id] }.partition { |change| current(change) }

      private

      def current(change) = @written[change.table]&.[](change.id) || @stored.fetch(change.table)[change.id]
    end
  end
end

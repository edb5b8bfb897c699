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

      # The stored row for each change that lost to one.
      def conflicts = refused.filter_map { |change| current(change)&.then { |record| change.table.row_of(record) } }

      def missing = refused.reject { |change| current(change) }.map { |change| {table: change.table.name, id: change.id} }

      private

      def refused = @refused.uniq { |change| [change.table, change.id] }

      def current(change) = @written[change.table]&.[](change.id) || @stored.fetch(change.table)[change.id]
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Database
    # Replaces everything in one database with a consistent snapshot of another, of either kind, in one transaction.
    module Copy
      CHUNK = 1_000

      class << self
        def call(from:, to:)
          tables = [:accounts, *(to.tables - %i[accounts schema_info]).sort]
          from.transaction(mode: :deferred, isolation: (:repeatable if Database.postgres?(from))) do
            to.transaction do
              clear(to, tables)
              tables.each { |name| copy_table(from, to, name) }
              to.reset_primary_key_sequence(:accounts) if Database.postgres?(to)
            end
          end
        end

        private

        def clear(db, tables)
          # Requests lock their account first; taking that table first makes them wait rather than deadlock.
          db[:accounts].lock("ACCESS EXCLUSIVE") if Database.postgres?(db)
          tables.reverse_each { |name| db[name].delete }
        end

        def copy_table(from, to, name)
          synced = Rows::TABLES.values.find { |table| table.sql_name == name }
          source = Database.postgres?(from) ? from[name].use_cursor(rows_per_fetch: CHUNK) : from[name]
          source.each_slice(CHUNK) do |records|
            synced ? Upsert.call(to, synced, records) : to[name].multi_insert(records)
          end
        end
      end
    end
  end
end

# frozen_string_literal: true

Sequel.extension :migration

module Updraft
  module Database
    # Brings a database up to date: wholly or not at all, and once when several processes start together.
    module Schema
      MIGRATIONS = File.expand_path("../../../config/db/migrate", __dir__.to_s)

      class << self
        def migrate(db, folder = MIGRATIONS)
          exclusively(db) do
            latest = Dir.glob("*.rb", base: folder).size
            current = db.table_exists?(:schema_info) ? version(db) : 0
            raise Unusable, "The database comes from a newer version of Updraft. Upgrade this server first." if current > latest
            next if current == latest

            Sequel::Migrator.run(db, folder)
            check_foreign_keys(db) unless Database.postgres?(db)
          end
        end

        def version(db) = db[:schema_info].get(:version)

        private

        def exclusively(db, &work)
          return without_foreign_keys(db) { db.transaction(&work) } unless Database.postgres?(db)

          db.transaction do
            db.get(Sequel.function(:pg_advisory_xact_lock, Zlib.crc32("updraft migration")))
            yield
          end
        end

        # SQLite alters a table by copying it and dropping the old one, which would cascade to the rows that refer to it.
        # The pragma has no effect inside a transaction.
        def without_foreign_keys(db)
          db.synchronize do
            db.run("PRAGMA foreign_keys = OFF")
            yield
          ensure
            db.run("PRAGMA foreign_keys = ON")
          end
        end

        def check_foreign_keys(db)
          table = db.fetch("PRAGMA foreign_key_check").single_value
          raise Unusable, "A migration would break a foreign key of #{table}. Nothing was changed." if table
        end
      end
    end
  end
end

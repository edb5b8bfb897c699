# frozen_string_literal: true

require "tmpdir"

module Updraft
  module Operations
    module Backups
      # Fills the database from a backup or from another server's SQLite file: wholly, or not at all.
      class Restore
        include Deps["db", "settings"]

        # Returns the number of accounts restored.
        def call(path, replace:)
          raise Operator::Failure, "There is no file at #{path}." unless File.file?(path)
          raise Operator::Failure, "#{path} is the database itself." if File.identical?(path, settings.database_location)
          raise Operator::Failure, "The database has accounts. Add --replace to overwrite them." unless replace || db[:accounts].empty?

          with_migrated_copy(path) { |copy| Database::Copy.call(from: copy, to: db) }
          db[:accounts].count
        end

        private

        # A backup may be older than the schema, and must itself stay as it is.
        def with_migrated_copy(path)
          FileUtils.mkdir_p(settings.data_dir)
          Dir.mktmpdir("restore-", settings.data_dir) do |folder|
            copy_path = File.join(folder, "copy.sqlite3")
            Sequel.sqlite(path, readonly: true, test: false, keep_reference: false) do |source|
              check(source, path)
              source.run(Sequel.lit("VACUUM INTO ?", copy_path))
            end
            Database.open(copy_path) { |copy| yield copy }
          end
        end

        def check(source, path)
          raise Operator::Failure, "#{path} is damaged." unless source.fetch("PRAGMA quick_check").single_value == "ok"

          Database::Schema.version(source)
        rescue Sequel::DatabaseError
          raise Operator::Failure, "#{path} is damaged, or is not an Updraft database."
        end
      end
    end
  end
end

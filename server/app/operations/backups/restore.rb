# frozen_string_literal: true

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

          Sequel.sqlite(path, readonly: true, test: false, keep_reference: false) do |source|
            check(source, path)
            Database::Copy.call(from: source, to: db)
          end
          db[:accounts].count
        end

        private

        def check(source, path)
          sound = source.fetch("PRAGMA quick_check").single_value == "ok"
          raise Operator::Failure, "#{path} is damaged." unless sound
          raise Operator::Failure, "#{path} comes from another version of Updraft." unless source[:schema_info].all == db[:schema_info].all
        rescue Sequel::DatabaseError
          raise Operator::Failure, "#{path} is damaged, or is not an Updraft database."
        end
      end
    end
  end
end

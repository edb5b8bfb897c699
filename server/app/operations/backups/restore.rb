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

          with_migrated_copy(path) do |copy|
            revoke_old_access(copy) unless moving?(path)
            copy[:daily_backups].delete
            Database::Copy.call(from: copy, to: db)
          end
          db[:accounts].count
        end

        private

        # The server's own SQLite file, in use until now, goes into an empty PostgreSQL. That undoes nothing.
        def moving?(path) = File.identical?(path, settings.sqlite_path) && db[:accounts].empty? && recently_written?(path)

        def recently_written?(path) = [path, "#{path}-wal"].any? { |file| File.size?(file) && File.mtime(file) > Time.now - 24 * 3600 }

        # Since the backup, its sessions may have been ended, its mailed keys used, and its passwords reset.
        def revoke_old_access(copy)
          %i[sessions account_email_auth_keys account_password_reset_keys].each { |table| copy[table].delete }
          copy[:accounts].where(status_id: Repos::AccountRepo::UNVERIFIED).delete
          copy.transaction do
            db[:accounts].exclude(password_hash: nil).select(:public_id, :password_hash).each do |current|
              copy[:accounts].where(current.slice(:public_id)).update(current.slice(:password_hash))
            end
            keep_current_calendars(copy)
          end
        end

        # The backup's addresses may have been replaced or revoked since.
        def keep_current_calendars(copy)
          copy[:calendars].delete
          db[:calendars].join(:accounts, id: :user_id).select(Sequel[:calendars][:id], :public_id).each do |current|
            user_id = copy[:accounts].where(current.slice(:public_id)).get(:id)
            copy[:calendars].insert(id: current[:id], user_id:) if user_id
          end
        end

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

# frozen_string_literal: true

module Updraft
  module Operations
    module Backups
      # A backup is one SQLite file, whichever database it came from. The server may keep running.
      class Create
        include Deps["db"]

        def call(path)
          # The file gets its name only when it is whole.
          partial = "#{path}.#{Process.pid}.partial"
          begin
            Database.postgres?(db) ? copy_to(partial) : db.run(Sequel.lit("VACUUM INTO ?", partial))
            File.open(partial, &:fsync)
            File.rename(partial, path)
          ensure
            FileUtils.rm_f([partial, "#{partial}-wal", "#{partial}-shm"])
          end
        end

        private

        def copy_to(path)
          Database.open(path) do |backup|
            Database::Copy.call(from: db, to: backup)
            backup.run("PRAGMA journal_mode = DELETE")
          end
        end
      end
    end
  end
end

# frozen_string_literal: true

require "open3"

module Updraft
  module Operations
    module Backups
      # Makes the day's backup unless some process has, and deletes the oldest ones.
      class Daily
        include Deps["log", "monitor", "settings", "repos.account_repo", "repos.daily_backup_repo"]

        class Failed < StandardError; end

        class Stale < StandardError; end

        SCRIPT = File.expand_path("../../../libexec/backup.rb", __dir__.to_s)

        def call
          # A new or emptied server has nothing to keep, and must not rotate good backups away.
          return if settings.backups_kept.zero? || !(daily_backup_repo.any? || account_repo.any?)

          day = Time.now.utc.strftime("%F")
          return unless daily_backup_repo.claim(day, Instant.now_ms)

          monitor.report(Stale.new) if problem == "stale"
          daily_backup_repo.finish(day, attempt(day))
        end

        # Returns "failed", "stale" or nil.
        def problem = settings.backups_kept.zero? ? nil : daily_backup_repo.problem(Instant.now_ms)

        private

        def attempt(day)
          FileUtils.mkdir_p(settings.backup_folder)
          FileUtils.rm_f(files("daily-*.partial*"))
          write(File.join(settings.backup_folder, "daily-#{day}.sqlite3"))
          FileUtils.rm(files("daily-????-??-??.sqlite3").reverse.drop(settings.backups_kept))
          log.info("backup", day:)
          "done"
        rescue Failed, SystemCallError => error
          monitor.report(Failed.new, reason: error.message)
          "failed"
        end

        # In a process of its own, because SQLite holds Ruby's global lock for the whole copy, and requests would wait.
        def write(path)
          error_class, _message, status = Open3.capture3(RbConfig.ruby, SCRIPT, path)
          raise Failed, (error_class.empty? ? status.to_s : error_class) unless status.success?
        end

        def files(pattern) = Dir.glob(pattern, base: settings.backup_folder).map { |name| File.join(settings.backup_folder, name) }
      end
    end
  end
end

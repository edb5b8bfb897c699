# frozen_string_literal: true

module Updraft
  # The server's background jobs, each on a thread of its own.
  class Housekeeper
    include Deps["log", "monitor", "settings", "operations.purge", daily_backup: "operations.backups.daily"]

    PAUSE_AFTER_FAILURE_SECONDS = 10

    def start
      every(3600, delay: 60) { log.info("purge", rows: purge.call) }
      every(60) { daily_backup.call }
      return if settings.database_url

      checkpointer = Database::Checkpointer.new(settings.database_location)
      every(1) { checkpointer.call }
    end

    private

    def every(seconds, delay: 0)
      Thread.new do
        sleep delay
        loop do
          yield
          sleep seconds
        rescue => error
          monitor.report(error)
          sleep seconds + PAUSE_AFTER_FAILURE_SECONDS
        end
      end
    end
  end
end

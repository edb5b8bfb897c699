# frozen_string_literal: true

module Updraft
  # Runs the purge a minute after the server starts, and hourly from then on.
  class Housekeeper
    include Deps["log", "monitor", "operations.purge"]

    def start
      Thread.new do
        sleep 60
        loop do
          run_once
          sleep 3600
        end
      end
    end

    private

    def run_once
      log.info("purge", rows: purge.call)
    rescue => error
      monitor.report(error)
    end
  end
end

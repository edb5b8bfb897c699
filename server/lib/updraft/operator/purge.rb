# frozen_string_literal: true

module Updraft
  module Operator
    class Purge < Dry::CLI::Command
      desc "Purge rows deleted 30 days ago, as the server does every hour"
      option :days_ahead, default: "0", desc: "Act as if this many days had passed"

      def call(days_ahead:, **_others)
        raise Failure, "--days-ahead must be a whole number of days." unless days_ahead.match?(/\A\d{1,5}\z/)

        count = Hanami.app["operations.purge"].call(now_ms: Instant.now_ms + days_ahead.to_i * Instant::DAY_MS)
        puts "Rows purged: #{count}."
      end
    end
  end
end

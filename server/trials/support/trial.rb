# frozen_string_literal: true

require_relative "../../spec/support/postgres_cluster"
require_relative "../../spec/support/sample_tasks"

# What the trials share: the choice of database, a clock, and the report.
module Trial
  class << self
    def postgres? = ARGV[0] == "postgres"

    def number(default) = Integer(ARGV[1] || default)

    # Yields the cluster, or nil on SQLite.
    def run(&)
      $stdout.sync = true
      postgres? ? PostgresCluster.open(&) : yield(nil)
    ensure
      Server.clean_up
    end

    # One process on SQLite; two on one database on PostgreSQL.
    def servers(cluster, **settings)
      first = Server.new(postgres: cluster&.url, **settings).start
      cluster ? [first, first.twin.start] : [first]
    end

    def clock = Process.clock_gettime(Process::CLOCK_MONOTONIC)

    def seconds
      started = clock
      yield
      clock - started
    end

    def report(name, **figures)
      load_average = File.read("/proc/loadavg").to_f
      puts "#{name}, #{postgres? ? "PostgreSQL" : "SQLite"}: #{figures.merge(load_average:).map { |key, value| "#{key}=#{value}" }.join(" ")}"
    end
  end
end

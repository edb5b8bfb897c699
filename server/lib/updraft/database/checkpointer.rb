# frozen_string_literal: true

module Updraft
  module Database
    # Moves SQLite's write-ahead log into the database file, in place of its automatic checkpoints.
    # Before 3.51.3, a checkpoint that overlaps another process's commit can corrupt the file (the "WAL-reset bug"),
    # and no sqlite3 gem for Ruby 3.1 has the fix. So one connection holds the write lock while another checkpoints.
    class Checkpointer
      def initialize(path)
        @log_path = "#{path}-wal"
        @locking = Database.connect(path)
        @copying = Database.connect(path)
      end

      def call
        @locking.transaction { @copying.run("PRAGMA wal_checkpoint(PASSIVE)") } if File.size?(@log_path).to_i > WAL_BYTES
      end
    end
  end
end

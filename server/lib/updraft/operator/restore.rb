# frozen_string_literal: true

module Updraft
  module Operator
    class Restore < Dry::CLI::Command
      desc "Fill the database from a backup, or copy a server's SQLite file into PostgreSQL"
      argument :file, required: true, desc: "A backup, or updraft.sqlite3"
      option :replace, type: :boolean, default: false, desc: "Overwrite a database that has accounts"

      def call(file:, replace:, **_others)
        count = Hanami.app["operations.backups.restore"].call(File.expand_path(file), replace:)
        puts "Accounts restored: #{count}."
        puts "All devices are signed out. They keep their tasks, and sync again after signing in." if Hanami.app["db"][:sessions].empty?
      end
    end
  end
end

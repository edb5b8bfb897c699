# frozen_string_literal: true

module Updraft
  module Operator
    class Backup < Dry::CLI::Command
      desc "Write the whole database to one SQLite file, while the server runs"
      argument :file, required: true, desc: "A new file"

      def call(file:, **_others)
        raise Failure, "#{file} already exists." if File.exist?(file)

        Hanami.app["operations.backups.create"].call(File.expand_path(file))
        puts "Backed up to #{file}."
      end
    end
  end
end

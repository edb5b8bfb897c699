# frozen_string_literal: true

require "dry/cli"

module Updraft
  # The commands of bin/operator.
  module Operator
    class Failure < StandardError; end

    extend Dry::CLI::Registry

    register "accounts", Accounts
    register "grant", Entitle::Grant
    register "revoke", Entitle::Revoke
    register "purge", Purge
    register "backup", Backup
    register "restore", Restore
    register "test-mail", TestMail

    def self.run(arguments)
      Dry::CLI.new(self).call(arguments:)
      problem = Hanami.app["operations.backups.daily"].problem
      warn "Warning: the daily backup #{(problem == "stale") ? "is stale" : "has failed"}. See the server's log." if problem
    rescue Failure, Database::Unusable, SystemCallError, Sequel::DatabaseError => error
      abort error.message
    end
  end
end

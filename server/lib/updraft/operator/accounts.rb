# frozen_string_literal: true

module Updraft
  module Operator
    class Accounts < Dry::CLI::Command
      desc "List the accounts: address, user id, entitlement and stored bytes"

      def call(**_none)
        Hanami.app["repos.account_repo"].each do |account|
          puts [account.email, account.public_id, account.pro_sync ? "pro_sync" : "free", account.stored_bytes].join("\t")
        end
      end
    end
  end
end

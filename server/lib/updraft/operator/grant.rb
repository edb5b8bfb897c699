# frozen_string_literal: true

module Updraft
  module Operator
    class Grant < Dry::CLI::Command
      desc "Give an account Pro+Sync"
      argument :email, required: true, desc: "The account's address"

      def call(email:, **_others)
        Hanami.app["repos.account_repo"].set_pro_sync(email.downcase, true) or raise Failure, "No account has the address #{email}."
        puts "#{email} has Pro+Sync."
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Operator
    class Revoke < Dry::CLI::Command
      desc "Take Pro+Sync from an account; its data stays"
      argument :email, required: true, desc: "The account's address"

      def call(email:, **_others)
        Hanami.app["repos.account_repo"].set_pro_sync(email.downcase, false) or raise Failure, "No account has the address #{email}."
        puts "#{email} no longer has Pro+Sync."
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Operator
    class Entitle < Dry::CLI::Command
      argument :email, required: true, desc: "The account's address"

      def call(email:, **_others)
        Hanami.app["repos.account_repo"].set_pro_sync(email.downcase, pro_sync?) or raise Failure, "No account has the address #{email}."
        puts "#{email} #{pro_sync? ? "has" : "no longer has"} Pro+Sync."
      end

      private

      def pro_sync? = raise(NotImplementedError)

      class Grant < Entitle
        desc "Give an account Pro+Sync"

        private def pro_sync? = true
      end

      class Revoke < Entitle
        desc "Take Pro+Sync from an account; its data stays"

        private def pro_sync? = false
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Operator
    class Entitle < Dry::CLI::Command
      argument :email, required: true, desc: "The account's address"

      private

      def account_id(email) = Hanami.app["repos.account_repo"].find_by_email(email.downcase)&.id || raise(Failure, "No account has the address #{email}.")

      class Grant < Entitle
        desc "Give an account Pro+Sync"

        def call(email:, **_others)
          Hanami.app["repos.purchase_repo"].grant(account_id(email))
          puts "#{email} has Pro+Sync."
        end
      end

      class Revoke < Entitle
        desc "Take Pro+Sync from an account; its data stays"

        def call(email:, **_others)
          Hanami.app["repos.purchase_repo"].revoke_all(account_id(email))
          puts "#{email} no longer has Pro+Sync."
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Operations
    module Accounts
      class ReportEntitlement
        include Deps["settings", "repos.account_repo"]

        def call(account, pro_sync)
          raise Refusal.new(:billing_not_local, "On this server, only its operator can change a subscription.") unless settings.local_billing?
          raise Refusal.new(:invalid_field, "The field \"proSync\" must be true or false.", field: "proSync") unless [true, false].include?(pro_sync)

          account_repo.set_pro_sync(account.email, pro_sync) or raise Refusal.signed_out
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Operations
    module Accounts
      class ReportEntitlement
        include Deps["settings", "repos.purchase_repo"]

        def call(session, pro_sync, device_id:)
          raise Refusal.new(:billing_not_local, "On this server, only its operator can change a subscription.") unless settings.local_billing?
          raise Refusal.new(:invalid_field, "The field \"proSync\" must be true or false.", field: "proSync") unless [true, false].include?(pro_sync)

          purchase_repo.report(session, device_id, pro_sync) or raise Refusal.signed_out
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Actions
    module Account
      class ReportEntitlement < SignedInAction
        include Deps["operations.accounts.report_entitlement"]

        private

        def answer(request)
          report_entitlement.call(session_of(request).account, json(request)["proSync"]).to_wire
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Actions
    module Account
      class ReportEntitlement < SignedInAction
        include Deps["operations.accounts.report_entitlement"]

        private

        def answer(request)
          session = session_of(request)
          body = json(request)
          report_entitlement.call(session, body["proSync"], device_id: Parameters.id(body, "deviceId")).to_wire
        end
      end
    end
  end
end

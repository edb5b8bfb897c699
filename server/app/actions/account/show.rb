# frozen_string_literal: true

module Updraft
  module Actions
    module Account
      class Show < SignedInAction
        include Deps["settings"]

        private

        def answer(request)
          account = session_of(request).account
          (account.pro_sync || settings.local_billing?) ? account.to_wire : {**account.to_wire, needsGrant: true}
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Actions
    module Sync
      class Pull < SignedInAction
        include Deps["operations.sync.pull"]

        private

        def answer(request)
          account = syncing_session_of(request).account
          given = query(request)
          pull.call(account, since: Parameters.instant_ms(given, "since"), limit: Parameters.count(given, "limit"), head: Parameters.id(given, "head"))
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Actions
    module Sync
      class Pull < SignedInAction
        include Deps["operations.sync.pull"]

        private

        def answer(request)
          account = syncing_session_of(request).account
          query = request.GET
          pull.call(account, since: Parameters.instant_ms(query, "since"), limit: Parameters.count(query, "limit"), head: Parameters.id(query, "head"))
        end
      end
    end
  end
end

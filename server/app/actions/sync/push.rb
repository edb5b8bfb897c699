# frozen_string_literal: true

module Updraft
  module Actions
    module Sync
      class Push < SignedInAction
        include Deps["operations.sync.push"]

        private

        def answer(request)
          session = syncing_session_of(request)
          push.call(session, Rows::Batch.new(json(request, limit: Rows::Batch::MAX_BYTES)))
        end
      end
    end
  end
end

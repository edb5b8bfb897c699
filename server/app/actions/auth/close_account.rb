# frozen_string_literal: true

module Updraft
  module Actions
    module Auth
      class CloseAccount < SignedInAction
        include Deps["repos.workspace_repo"]

        private

        def answer(request)
          workspace_repo.lock(session_of(request).account.id, &:erase)
          {message: "Your account has been deleted."}
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Actions
    module Account
      class Usage < SignedInAction
        include Deps["repos.workspace_repo"]

        private

        def answer(request) = workspace_repo.read(session_of(request).account).usage
      end
    end
  end
end

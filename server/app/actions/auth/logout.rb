# frozen_string_literal: true

module Updraft
  module Actions
    module Auth
      class Logout < SignedInAction
        include Deps["repos.session_repo"]

        private

        def answer(request)
          session_repo.delete(session_of(request).id)
          {message: "You are signed out."}
        end
      end
    end
  end
end

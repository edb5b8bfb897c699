# frozen_string_literal: true

module Updraft
  module Actions
    module Calendar
      class Revoke < SignedInAction
        include Deps["repos.calendar_repo"]

        private

        def answer(request)
          calendar_repo.delete_of(session_of(request).account.id)
          {url: nil}
        end
      end
    end
  end
end

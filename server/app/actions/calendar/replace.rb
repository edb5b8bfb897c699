# frozen_string_literal: true

module Updraft
  module Actions
    module Calendar
      class Replace < SignedInAction
        include Deps["calendar_addresses", "repos.calendar_repo"]

        private

        def answer(request)
          account = syncing_session_of(request).account
          calendar_repo.create(account.id, replace: true)
          {url: calendar_addresses.url_of(account)}
        end
      end
    end
  end
end

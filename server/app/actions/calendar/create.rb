# frozen_string_literal: true

module Updraft
  module Actions
    module Calendar
      # Keeps an address that another device has made meanwhile.
      class Create < SignedInAction
        include Deps["calendar_addresses", "repos.calendar_repo"]

        private

        def answer(request)
          account = syncing_session_of(request).account
          calendar_repo.create(account.id, replace: replace?)
          {url: calendar_addresses.url_of(account)}
        end

        def replace? = false
      end
    end
  end
end

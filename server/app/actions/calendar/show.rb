# frozen_string_literal: true

module Updraft
  module Actions
    module Calendar
      class Show < SignedInAction
        include Deps["calendar_addresses"]

        private

        def answer(request) = {url: calendar_addresses.url_of(session_of(request).account)}
      end
    end
  end
end

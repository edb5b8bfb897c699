# frozen_string_literal: true

module Updraft
  module Actions
    module Account
      class Show < SignedInAction
        private

        def answer(request) = session_of(request).account.to_wire
      end
    end
  end
end

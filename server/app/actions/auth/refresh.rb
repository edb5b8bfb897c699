# frozen_string_literal: true

module Updraft
  module Actions
    module Auth
      class Refresh < Action
        include Deps["operations.sessions.refresh"]

        private

        def answer(request)
          refresh.call(credentials(request).refresh_token)
        end
      end
    end
  end
end

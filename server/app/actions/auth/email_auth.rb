# frozen_string_literal: true

module Updraft
  module Actions
    module Auth
      class EmailAuth < Action
        include Deps["operations.sessions.sign_in"]

        private

        def answer(request)
          sign_in.with_key(credentials(request).key, ip: request.ip)
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Actions
    module Auth
      class Login < Action
        include Deps["operations.sessions.sign_in"]

        private

        def answer(request)
          given = credentials(request)
          sign_in.with_password(given.email, given.password, ip: request.ip)
        end
      end
    end
  end
end

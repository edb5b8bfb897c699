# frozen_string_literal: true

module Updraft
  module Actions
    module Auth
      class ResetPassword < Action
        include Deps["operations.sessions.sign_in"]

        private

        def answer(request)
          given = credentials(request)
          sign_in.reset_password(given.key, given.new_password, ip: request.ip)
        end
      end
    end
  end
end

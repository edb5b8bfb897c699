# frozen_string_literal: true

module Updraft
  module Actions
    module Auth
      class VerifyAccount < Action
        include Deps["operations.sessions.sign_in"]

        private

        def answer(request)
          given = credentials(request)
          sign_in.verify_account(given.key, given.new_password, ip: request.ip)
        end
      end
    end
  end
end

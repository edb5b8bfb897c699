# frozen_string_literal: true

module Updraft
  module Actions
    module Auth
      class RequestResetLink < Action
        include Deps["operations.accounts.mail_link"]

        private

        def answer(request)
          mark_as_io_bound(request)
          mail_link.call(credentials(request).email, "reset-password", ip: request.ip)
        end
      end
    end
  end
end

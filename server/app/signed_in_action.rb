# auto_register: false
# frozen_string_literal: true

module Updraft
  class SignedInAction < Action
    include Deps["operations.sessions.authenticate"]

    private

    def session_of(request)
      env = request.env
      session = authenticate.call(env["HTTP_AUTHORIZATION"], claimed_user_id: env["HTTP_X_USER_ID"])
      env[Middleware::RequestLog::USER] = session.account.public_id
      session
    end

    def syncing_session_of(request)
      session = session_of(request)
      session.account.pro_sync ? session : raise(Refusal.new(:sync_not_included, "Sync needs a Pro+Sync subscription."))
    end
  end
end

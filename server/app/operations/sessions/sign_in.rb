# frozen_string_literal: true

module Updraft
  module Operations
    module Sessions
      # The four ways to begin a session. Each returns its tokens.
      class SignIn
        include Deps["identity", "throttle", "tokens", "repos.calendar_repo", "repos.session_repo"]

        def with_password(email, password, ip:)
          throttle.password_attempt(email, ip)
          identity.check_password(email, password) { |account_id| start(account_id, ip) }
        end

        def with_key(key, ip:)
          throttle.key_attempt(ip)
          start(identity.redeem(Link.new("email-auth", key)), ip)
        end

        def verify_account(key, password, ip:)
          throttle.key_attempt(ip)
          start(identity.redeem(Link.new("verify-account", key), password:), ip)
        end

        # Whoever knew the old password is signed out, and loses the calendar address that they could see.
        def reset_password(key, password, ip:)
          throttle.key_attempt(ip)
          account_id = identity.redeem(Link.new("reset-password", key), password:)
          session_repo.delete_all_of(account_id)
          calendar_repo.delete_of(account_id)
          start(account_id, ip)
        end

        private

        def start(account_id, ip)
          session = session_repo.create(account_id) or raise Refusal.signed_out
          throttle.signed_in(session.account, ip)
          tokens.issue(session, 0)
        end
      end
    end
  end
end

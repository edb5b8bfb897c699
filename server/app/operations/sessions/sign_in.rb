# frozen_string_literal: true

module Updraft
  module Operations
    module Sessions
      # The four ways to begin a session. Each returns its tokens.
      class SignIn
        include Deps["identity", "rate_limiter", "tokens", "repos.session_repo"]

        def with_password(email, password, ip:)
          rate_limiter.count(:attempts_by_ip, ip)
          rate_limiter.count(:passwords_by_email, email)
          start(identity.check_password(email, password))
        end

        def with_key(key, ip:)
          rate_limiter.count(:attempts_by_ip, ip)
          start(identity.redeem(Link.new("email-auth", key)))
        end

        def verify_account(key, password, ip:)
          rate_limiter.count(:attempts_by_ip, ip)
          start(identity.redeem(Link.new("verify-account", key), password:))
        end

        # Whoever knew the old password is signed out.
        def reset_password(key, password, ip:)
          rate_limiter.count(:attempts_by_ip, ip)
          account_id = identity.redeem(Link.new("reset-password", key), password:)
          session_repo.delete_all_of(account_id)
          start(account_id)
        end

        private

        def start(account_id)
          session = session_repo.create(account_id) or raise Refusal.signed_out
          rate_limiter.forget(:passwords_by_email, session.account.email)
          tokens.issue(session, 0)
        end
      end
    end
  end
end

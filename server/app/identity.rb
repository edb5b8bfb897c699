# frozen_string_literal: true

module Updraft
  # Proves who someone is, by password or mailed key. Its refusals do not reveal whether an account exists.
  class Identity
    include Deps["passwords", "rodauth", "repos.account_repo"]

    def issue(action, email)
      key = case action
      when "email-auth" then rodauth.email_auth_request(login: email)
      when "reset-password" then rodauth.reset_password_request(login: email)
      else rodauth.account_exists?(login: email) ? rodauth.verify_account_resend(login: email) : rodauth.create_account(login: email)
      end
      Link.new(action, key)
    rescue Rodauth::InternalRequestError
      # Another request made, verified or deleted the account in the same moment.
      raise Refusal.new(:rate_limited, "Another request for this address is under way. Please try again.", retryAfter: 1)
    end

    # Returns the account's id.
    def redeem(link, password: nil)
      raise invalid_key unless Link.key?(link.key)

      case link.action
      when "verify-account" then rodauth.verify_account(verify_account_key: link.key, password:)
      when "reset-password" then rodauth.reset_password(reset_password_key: link.key, password:)
      else rodauth.email_auth(email_auth_key: link.key)
      end
    rescue Rodauth::InternalRequestError
      raise invalid_key
    end

    # Yields the account's id, and returns the block's result.
    def check_password(email, password)
      id, hash = account_repo.password_of(email)
      raise invalid_login unless passwords.match?(hash, password) && id && hash

      result = yield id
      # A reset during the slow check above has ended every session except the one that the block began.
      _, current = account_repo.password_of(email)
      raise invalid_login unless current == hash || passwords.match?(current, password)

      account_repo.replace_password_hash(id, hash, passwords.hash_of(password)) if passwords.outdated?(hash)
      result
    end

    private

    def invalid_login = Refusal.new(:invalid_login, "That e-mail address and password don’t match. Try again, or ask for a sign-in link.")

    def invalid_key = Refusal.new(:invalid_key, "This link has expired or has been used. Please ask for a new one.")
  end
end

# frozen_string_literal: true

module Updraft
  module Operations
    module Sessions
      # The session is looked up on every request, so signing out or deleting the account ends a token at once.
      class Authenticate
        include Deps["tokens", "repos.session_repo"]

        def call(authorization, claimed_user_id:)
          token = authorization.to_s.b[/\ABearer +([\w.-]{1,1000})\z/i, 1] or raise Refusal.signed_out
          session = session_repo.find(tokens.read_access(token)) or raise Refusal.signed_out
          return session if claimed_user_id.nil? || claimed_user_id == session.account.public_id

          raise Refusal.new(:wrong_user, "This sign-in belongs to another account. Please sign in again.")
        end
      end
    end
  end
end

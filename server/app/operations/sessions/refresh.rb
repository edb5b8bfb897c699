# frozen_string_literal: true

module Updraft
  module Operations
    module Sessions
      # Refresh tokens are numbered, and one stays good until its successor has been used. So a lost answer or two
      # overlapping refreshes leave the device signed in.
      class Refresh
        include Deps["tokens", "repos.account_repo", "repos.session_repo"]

        def call(refresh_token)
          session_id, generation, user_id = tokens.read_refresh(refresh_token)
          session = session_repo.advance(session_id, generation) or raise signed_out(user_id)
          tokens.issue(session, generation + 1)
        end

        private

        def signed_out(user_id)
          return Refusal.signed_out if user_id.nil? || account_repo.exists?(user_id)

          Refusal.new(:invalid_token, "This account no longer exists.", accountDeleted: true)
        end
      end
    end
  end
end

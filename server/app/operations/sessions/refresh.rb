# frozen_string_literal: true

module Updraft
  module Operations
    module Sessions
      # Refresh tokens are numbered, and one stays good until its successor has been used. So a lost answer or two
      # overlapping refreshes leave the device signed in.
      class Refresh
        include Deps["tokens", "repos.session_repo"]

        def call(refresh_token)
          session_id, generation = tokens.read_refresh(refresh_token)
          session = session_repo.advance(session_id, generation) or raise Refusal.signed_out
          tokens.issue(session, generation + 1)
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Repos
    # The networks from which each account has signed in, as digests.
    class KnownNetworkRepo
      include Deps["db"]

      def include?(digest) = !db[:known_networks].where(digest:).empty?

      def add(account_id, digest)
        signed_in_ms = Instant.now_ms
        db[:known_networks].insert_conflict(target: :digest, update: {signed_in_ms:}).insert(digest:, user_id: account_id, signed_in_ms:)
      rescue Sequel::ForeignKeyConstraintViolation
        raise Refusal.signed_out
      end

      def delete_idle(now_ms) = db[:known_networks].where(Sequel[:signed_in_ms] < now_ms - Session::IDLE_LIFETIME_MS).delete
    end
  end
end

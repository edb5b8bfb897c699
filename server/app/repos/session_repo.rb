# frozen_string_literal: true

module Updraft
  module Repos
    class SessionRepo
      include Deps["db"]

      def find(id) = lookup.call(id:).first&.then { |record| Session.new(id, Account.new(record)) }

      def create(account_id)
        id = SecureRandom.urlsafe_base64(16)
        db[:sessions].insert(id:, user_id: account_id, generation: 0, refreshed_ms: Instant.now_ms)
        find(id)
      rescue Sequel::ForeignKeyConstraintViolation
        nil
      end

      # Records the use of a refresh token. Returns nil if a later one has been used, or the session has ended.
      def advance(id, generation)
        current = db[:sessions].where(id:).where(Sequel[:generation] <= generation)
        find(id) if current.update(generation:, refreshed_ms: Instant.now_ms) == 1
      end

      def delete(id) = db[:sessions].where(id:).delete

      def delete_all_of(account_id) = db[:sessions].where(user_id: account_id).delete

      def delete_idle(now_ms) = db[:sessions].where(Sequel[:refreshed_ms] < now_ms - Session::IDLE_LIFETIME_MS).delete

      private

      # Prepared, because it is the only query of a poll that finds no changes.
      def lookup
        @lookup ||= db[:accounts].select(*Account::COLUMNS).where(id: db[:sessions].where(id: :$id).select(:user_id)).prepare(:select, :session_account)
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Repos
    class AccountRepo
      include Deps["db"]

      # Rodauth's values of status_id.
      UNVERIFIED = 1
      VERIFIED = 2

      def find_by_email(email) = verified.first(email:)&.then { |record| Account.new(record) }

      def each = verified.order(:email).each { |record| yield Account.new(record) }

      def any? = !verified.empty?

      def exists?(public_id) = !db[:accounts].where(public_id:).empty?

      # Returns the account's id and password hash.
      def password_of(email) = verified.where(email:).get(%i[id password_hash])

      def replace_password_hash(id, old_hash, new_hash) = db[:accounts].where(id:, password_hash: old_hash).update(password_hash: new_hash)

      def delete_abandoned_sign_ups(now_ms)
        cutoff = Time.at(now_ms / 1000 - Link::LIFETIMES.fetch("verify-account"))
        stale = db[:account_verification_keys].where(Sequel[:email_last_sent] < cutoff).select(:id)
        db[:accounts].where(status_id: UNVERIFIED, id: stale).delete
      end

      private

      def verified = db[:accounts].where(status_id: VERIFIED)
    end
  end
end

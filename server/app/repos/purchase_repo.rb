# frozen_string_literal: true

module Updraft
  module Repos
    # An account has Pro+Sync while any of its purchases is active. A purchase's source is the operator, a device,
    # or, from an app that names no device, the session that reported it.
    class PurchaseRepo
      include Deps["db"]

      KEPT_PER_ACCOUNT = 100

      def grant(account_id) = change(account_id) { record(account_id, {source: "operator", source_id: ""}, true) }

      def revoke_all(account_id) = change(account_id) { purchases_of(account_id).delete }

      def report(session, device_id, active)
        account_id = session.account.id
        source = {source: device_id ? "device" : "session", source_id: device_id || session.id}
        change(account_id) do
          end_earlier_purchase(session) if !active && purchases_of(account_id).where(source).empty?
          record(account_id, source, active)
        end
      end

      private

      # Returns the account afterwards, or nil if it is gone.
      def change(account_id)
        account = db[:accounts].where(id: account_id)
        db.transaction do
          next unless account.for_update.first

          yield
          account.update(pro_sync: purchases_of(account_id).where(active: true).exists)
          Account.new(account.first)
        end
      end

      # Ended purchases stay, so that a repeated cancellation ends no second one.
      def record(account_id, source, active)
        purchases = purchases_of(account_id)
        purchases.where(source).delete
        purchases.insert(user_id: account_id, **source, active:, reported_ms: Instant.now_ms)
        purchases.exclude(source_id: purchases.select(:source_id).reverse(:active, :reported_ms).limit(KEPT_PER_ACCOUNT)).delete
      end

      # The app reported its purchase before it named its device, or before it last signed in.
      def end_earlier_purchase(session)
        others = db[:sessions].where(user_id: session.account.id).exclude(id: session.id).select(:id)
        candidates = purchases_of(session.account.id).where(source: "session", active: true).exclude(source_id: others)
        candidates.where(source_id: candidates.select(:source_id).reverse(Sequel[:source_id] =~ session.id).limit(1)).delete
      end

      def purchases_of(account_id) = db[:purchases].where(user_id: account_id)
    end
  end
end

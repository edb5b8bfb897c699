# frozen_string_literal: true

module Updraft
  module Repos
    # An account has at most one calendar. Its random id is the part of its address that can be replaced.
    class CalendarRepo
      include Deps["db"]

      def id_of(account_id) = db[:calendars].where(user_id: account_id).get(:id)

      def account_of(id)
        db[:accounts].select(*Account::COLUMNS).first(id: db[:calendars].where(id:).select(:user_id))&.then { |record| Account.new(record) }
      end

      def create(account_id, replace:)
        id = SecureRandom.hex(8)
        db[:calendars].insert_conflict(target: :user_id, update: ({id:} if replace)).insert(id:, user_id: account_id)
      rescue Sequel::ForeignKeyConstraintViolation
        raise Refusal.signed_out
      end

      def delete_of(account_id) = db[:calendars].where(user_id: account_id).delete
    end
  end
end

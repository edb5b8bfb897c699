# frozen_string_literal: true

module Updraft
  class Account
    COLUMNS = %i[id public_id email pro_sync rev head stored_bytes].freeze

    attr_reader :id, :public_id, :email, :pro_sync, :rev, :head, :stored_bytes

    def initialize(record)
      @id, @public_id, @email, @pro_sync, @rev, @head, @stored_bytes = record.values_at(*COLUMNS)
    end

    def to_wire = {userId: public_id, email:, proSync: pro_sync}
  end
end

# frozen_string_literal: true

module Updraft
  # One signed-in device, with its account as it stood when the request began.
  class Session
    IDLE_LIFETIME_MS = 180 * Instant::DAY_MS

    attr_reader :id, :account

    def initialize(id, account)
      @id = id
      @account = account
    end
  end
end

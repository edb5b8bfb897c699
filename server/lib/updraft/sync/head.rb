# frozen_string_literal: true

module Updraft
  # The random id of one commit. A device that sends an unknown head last synced before this database was restored.
  module Head
    def self.generate = SecureRandom.urlsafe_base64(12)
  end
end

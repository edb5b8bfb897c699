# frozen_string_literal: true

module Updraft
  # The random name of one commit. A device that holds a head this database never issued has seen another history.
  module Head
    def self.generate = SecureRandom.urlsafe_base64(12)
  end
end

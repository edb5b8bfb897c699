# frozen_string_literal: true

module Updraft
  module Actions
    module Health
      # For a proxy. It asks no database, so during an outage the proxy still passes on the server's own 503.
      class Alive < Action
        private

        def answer(_request) = {status: "ok"}
      end
    end
  end
end

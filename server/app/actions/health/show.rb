# frozen_string_literal: true

module Updraft
  module Actions
    module Health
      class Show < Action
        include Deps["db"]

        private

        def answer(_request)
          Database::Schema.version(db)
          {status: "ok"}
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Actions
    module Health
      class Show < Action
        include Deps["db"]

        private

        def answer(_request)
          db[:schema_info].get(:version)
          {status: "ok"}
        end
      end
    end
  end
end

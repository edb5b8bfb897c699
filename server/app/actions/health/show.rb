# frozen_string_literal: true

module Updraft
  module Actions
    module Health
      class Show < Action
        include Deps["db", daily_backup: "operations.backups.daily"]

        private

        def answer(_request)
          Database::Schema.version(db)
          {status: "ok", backup: daily_backup.problem}.compact
        end
      end
    end
  end
end

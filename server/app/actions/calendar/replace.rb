# frozen_string_literal: true

module Updraft
  module Actions
    module Calendar
      class Replace < Create
        private

        def replace? = true
      end
    end
  end
end

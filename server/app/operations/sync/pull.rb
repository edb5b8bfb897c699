# frozen_string_literal: true

module Updraft
  module Operations
    module Sync
      class Pull
        include Deps["repos.workspace_repo"]

        DEFAULT_ROWS = 2_000
        MAX_ROWS = 5_000
        PAGE_BYTES = 4 * 1024 * 1024

        def call(account, since:, limit:, head:)
          workspace = workspace_repo.read(account)
          workspace.check_head(head)
          since ||= 0
          return page(account, [], account.rev) if since >= account.rev

          last = workspace.page_end(since, limit: [limit || DEFAULT_ROWS, MAX_ROWS].min, max_bytes: PAGE_BYTES)
          page(account, workspace.rows_between(since, last), last)
        end

        private

        def page(account, changes, last) = {changes:, cursor: Instant.from_ms(last), more: last < account.rev, head: account.head, schema: Rows::SCHEMA}
      end
    end
  end
end

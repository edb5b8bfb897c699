# frozen_string_literal: true

module Updraft
  # The synced tables: what a row of each may hold. The server checks shapes, and knows nothing of ranking or trees.
  module Rows
    # `npm run records` writes this file from the app's declaration.
    declaration = File.read(File.expand_path("../../../config/records.json", __dir__.to_s))

    TABLES = JSON.parse(declaration).to_h { |name, table| [name, Table.new(name, table.fetch("plural"), table.fetch("fields"))] }.freeze

    # When this changes, apps send again the rows that were refused.
    SCHEMA = Zlib.crc32(declaration).to_s(16)
  end
end

# frozen_string_literal: true

module Updraft
  module Rows
    # A synced table. A *row* is what travels; a *record* is the same thing by column, with the server's bookkeeping.
    class Table
      COMMON_FIELDS = [
        Field.new("updatedAt", Types::Time.new),
        Field.nullable("deletedAt", Types::Time.new),
        Field.nullable("stamps", Types::Json.new(2 * 1024))
      ].freeze
      BOOKKEEPING = %i[user_id id rev bytes purged delete_stored_ms unknown_fields].freeze
      # What a row counts for against the storage limit, besides its text.
      ROW_BYTES = 100

      attr_reader :name, :sql_name, :fields, :fields_by_name, :columns

      def initialize(name, sql_name, own_fields)
        @name = name
        @sql_name = sql_name
        @fields = COMMON_FIELDS + own_fields
        @fields_by_name = @fields.to_h { |field| [field.name, field] }
        @columns = BOOKKEEPING + @fields.map(&:column)
        @json_fields = @fields.select(&:json?)
      end

      def row(record)
        row = {"table" => name, "id" => record[:id], "rev" => Instant.from_ms(record[:rev])}
        return row.merge("deletedAt" => record[:deleted_at], "purged" => true) if record[:purged]

        fields.each { |field| row[field.name] = record[field.column] }
        @json_fields.each { |field| row[field.name] &&= JSON::Fragment.new(record[field.column]) }
        row.delete("stamps") unless record[:stamps]
        record[:unknown_fields] ? JSON.parse(record[:unknown_fields]).merge(row) : row
      end
    end
  end
end

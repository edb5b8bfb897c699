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
      ROW_BYTES = 200

      # `blank_record` holds the constant defaults, and `unset_fields` are the fields that have none.
      attr_reader :name, :sql_name, :fields_by_name, :columns, :blank_record, :unset_fields

      def initialize(name, sql_name, own_fields)
        @name = name
        @sql_name = sql_name
        @fields = COMMON_FIELDS + own_fields
        @fields_by_name = @fields.to_h { |field| [field.name, field] }
        @blank_record = BOOKKEEPING.to_h { |column| [column, nil] }.merge(@fields.to_h { |field| [field.column, field.default] }).freeze
        @columns = @blank_record.keys
        @unset_fields = @fields.reject(&:constant_default?)
        @json_fields = @fields.select { |field| field.type.is_a?(Types::Json) }
        @text_columns = %i[id unknown_fields] + (@json_fields + @fields.select { |field| field.type.is_a?(Types::Text) }).map(&:column)
      end

      def bytes_of(record) = @text_columns.sum(ROW_BYTES) { |column| record[column]&.bytesize || 0 }

      # Selects columns under their names on the wire, so that the hash from the database becomes the row without a copy.
      def selection = [:id, :rev, :purged, :unknown_fields, *@fields.map { |field| Sequel.as(field.column, field.key) }]

      def row_of(record) = row_from(record.slice(:id, :rev, :purged, :unknown_fields).merge(@fields.to_h { |field| [field.key, record[field.column]] }))

      def row_from(selected)
        selected[:table] = name
        selected[:rev] = Instant.from_ms(selected[:rev])
        return selected.slice(:table, :id, :rev, :deletedAt).merge(purged: true) if selected.delete(:purged)

        @json_fields.each { |field| selected[field.key] &&= JSON::Fragment.new(selected[field.key]) }
        selected.delete(:stamps) unless selected[:stamps]
        unknown = selected.delete(:unknown_fields)
        unknown ? JSON.parse(unknown, symbolize_names: true).merge(selected) : selected
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Rows
    # A synced table. A *row* is what travels; a *record* is the same thing by column, with the server's bookkeeping.
    class Table
      COMMON_FIELDS = {
        "updatedAt" => {"type" => "time"},
        "deletedAt" => {"type" => "time", "default" => nil},
        "stamps" => {"type" => "object", "maxBytes" => 2 * 1024, "default" => nil}
      }.freeze
      # The fields that every client knows. A client may never have heard of a newer one, and so cannot be taken to clear it by leaving it out.
      FIRST_FIELDS = {
        "task" => %w[parentId text notes status dueAt snoozedUntil manualBias movedAt repeat createdAt sortKey completedAt],
        "keyword" => %w[name elevation tracked createdAt],
        "tag" => %w[name createdAt],
        "savedView" => %w[name filter position createdAt],
        "activityEvent" => %w[type taskId at localHour weekday detail],
        "textCopy" => %w[taskId field value createdAt]
      }.freeze
      BOOKKEEPING = %i[user_id id rev bytes purged delete_stored_ms unknown_fields].freeze
      # What a row counts for against the storage limit, besides its text.
      ROW_BYTES = 200

      # `blank_record` holds the constant defaults, and `unset_fields` are the fields that have none.
      attr_reader :name, :sql_name, :fields_by_name, :columns, :blank_record, :unset_fields, :newer_fields

      def initialize(name, plural, declared)
        @name = name
        @sql_name = Field.sql_name(plural)
        @fields = COMMON_FIELDS.merge(declared).map { |field_name, field| Field.new(field_name, field) }
        @fields_by_name = @fields.to_h { |field| [field.name, field] }
        @newer_fields = @fields_by_name.except(*COMMON_FIELDS.keys, *FIRST_FIELDS.fetch(name, [])).values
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
        @newer_fields.each { |field| selected[field.key] = field.default if selected[field.key].nil? }
        unknown = selected.delete(:unknown_fields)
        # A value that came before the server had a column for it stays among the unknown fields until it is next written.
        unknown ? selected.merge!(JSON.parse(unknown, symbolize_names: true)) : selected
      end
    end
  end
end

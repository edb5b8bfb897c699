# frozen_string_literal: true

module Updraft
  module Rows
    # One validated row of a push.
    class Change
      UNKNOWN_FIELDS = Types::Json.new(4 * 1024)
      ENVELOPE = %w[table id rev baseRev purged].to_h { |name| [name, true] }.freeze

      attr_reader :table, :id

      def initialize(row, index)
        @index = index
        @row = row.is_a?(Hash) ? row : {}
        refuse(nil, "must be an object") unless row.is_a?(Hash)
        @table = TABLES[row["table"]] || refuse("table", "must be one of #{TABLES.keys.join(", ")}")
        @conditional = row.key?("baseRev")
        # A change with a baseRev is a whole row, but for the newer fields that it leaves out.
        @values = @conditional ? @table.blank_record.dup : {}
        read_envelope
        read_fields
        complete(@values) if @conditional && !@purged
      end

      def replaces?(stored)
        return @base_rev == stored&.fetch(:rev) if @conditional
        return true unless stored

        ours = @values[:updated_at] || @values[:deleted_at]
        theirs = stored[:updated_at] || stored[:deleted_at]
        ours > theirs || (ours == theirs && !@values[:deleted_at].nil? && stored[:deleted_at].nil?)
      end

      # The record that takes the place of `stored`, less its rev.
      def record_over(stored)
        return {id:, purged: true, deleted_at: @values[:deleted_at], bytes: Table::ROW_BYTES} if @purged

        kept = stored unless stored.nil? || stored[:purged]
        record = @conditional ? @values : complete((kept || table.blank_record).merge(@values))
        table.newer_fields.each { |field| record[field.column] = kept[field.column] unless @row.key?(field.name) } if kept
        record[:id] = id
        record[:purged] = false
        record[:unknown_fields] = unknown_fields_over(kept && kept[:unknown_fields])
        record[:bytes] = table.bytes_of(record)
        record
      end

      private

      def read_envelope
        @id = checked("id") { Types::ID.read(@row["id"]) }
        @purged = @row.key?("purged") && checked("purged") { Types::Boolean.new.read(@row["purged"]) }
        @base_rev = @row["baseRev"].nil? ? nil : Instant.to_ms(checked("baseRev") { Types::Timestamp.new.read(@row["baseRev"]) })
      end

      def read_fields
        fields = table.fields_by_name
        @row.each do |name, value|
          if (field = fields[name])
            @values[field.column] = (value.nil? && field.nullable) ? nil : field.type.read(value)
          elsif !ENVELOPE[name]
            (@unknown ||= {})[name] = value
          end
        rescue Types::Invalid => error
          refuse(name, error.message)
        end
        unknown_fields_over(nil)
        refuse(@purged ? "deletedAt" : "updatedAt", "is missing") unless @values[@purged ? :deleted_at : :updated_at]
      end

      def complete(record)
        table.unset_fields.each { |field| record[field.column] ||= field.derive(record) || refuse(field.name, "is missing") }
        record
      end

      # Fields from newer apps outlive the edits of older ones.
      def unknown_fields_over(stored_json)
        return unless stored_json || @unknown

        unknown = JSON.parse(stored_json || "{}").except(*@row.keys).merge(@unknown || {})
        UNKNOWN_FIELDS.read(unknown) unless unknown.empty?
      rescue Types::Invalid => error
        refuse(@unknown&.keys&.last, "is unknown, and the set of such fields #{error.message}")
      end

      def checked(field)
        yield
      rescue Types::Invalid => error
        refuse(field, error.message)
      end

      def refuse(field, problem)
        table_name, row_id, field = [@row["table"], @row["id"], field].map { |name| name.scrub[0, 128] if name.is_a?(String) }
        subject = field ? "The field \"#{field}\" of change #{@index}" : "Change #{@index}"
        raise Refusal.new(:invalid_row, "#{subject} #{problem}.", table: table_name, id: row_id, field:, index: @index, schema: SCHEMA)
      end
    end
  end
end

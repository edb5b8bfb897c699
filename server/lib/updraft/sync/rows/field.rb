# frozen_string_literal: true

module Updraft
  module Rows
    # One field of a row. Its default is declared, or comes from the fields before it; with neither it is required.
    class Field
      DERIVED = {
        "createdAt" => ->(record) { record[:updated_at] },
        "sortKey" => ->(record) { 1e13 - Instant.to_ms(record[:created_at] || record[:updated_at]) },
        "filter" => ->(_record) { "{}" }
      }.freeze

      attr_reader :name, :key, :column, :type, :nullable, :default

      def self.sql_name(name) = name.gsub(/[A-Z]/) { |capital| "_#{capital.downcase}" }.to_sym

      def initialize(name, declared)
        @name = name
        @key = name.to_sym
        @column = Field.sql_name(name)
        @type = Types.declared(declared)
        @default = declared["default"]&.then { |value| @type.read(value) }
        @nullable = declared.key?("default") && @default.nil?
      end

      def constant_default? = nullable || !default.nil?

      def derive(record) = DERIVED[name]&.call(record)
    end
  end
end

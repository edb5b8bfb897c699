# frozen_string_literal: true

module Updraft
  module Rows
    # One field of a row. Its default is a constant, or comes from the fields before it by the block; with neither it is required.
    class Field
      attr_reader :name, :key, :column, :type, :nullable, :default

      def self.nullable(name, type) = new(name, type, nullable: true)

      def initialize(name, type, nullable: false, default: nil, &derive)
        @name = name
        @key = name.to_sym
        @column = name.gsub(/[A-Z]/) { |capital| "_#{capital.downcase}" }.to_sym
        @type = type
        @nullable = nullable
        @default = default
        @derive = derive
      end

      def constant_default? = nullable || !default.nil?

      def derive(record) = @derive&.call(record)
    end
  end
end

# frozen_string_literal: true

module Updraft
  module Rows
    # Each type's `read` turns a JSON value into what its column holds, or raises Invalid with the end of a sentence.
    # They are written out because a schema library took longer to check a batch than the database takes to store it.
    module Types
      class Invalid < StandardError; end

      class Text
        def initialize(lengths)
          @min = lengths.begin
          @max = lengths.end
        end

        def read(value)
          raise Invalid, "must be text" unless value.is_a?(String)
          raise Invalid, "holds half of a character" unless value.valid_encoding?
          raise Invalid, "must not hold a NUL character" if value.include?("\0")

          length = value.length
          raise Invalid, "must not be empty" if length < @min
          raise Invalid, "is longer than #{@max} characters" if length > @max

          value
        end
      end

      class Name < Text
        # \p{Cn}, unassigned, admits the letters that Unicode has added since this Ruby was made.
        PATTERN = /\A[\p{L}\p{M}\p{N}\p{Cn}_-]+\z/

        def read(value)
          name = super
          PATTERN.match?(name) ? name : raise(Invalid, "may hold only letters, digits, - and _")
        end
      end

      class Choice
        def initialize(choices)
          @choices = choices
        end

        def read(value) = @choices.include?(value) ? value : raise(Invalid, "must be one of #{@choices.join(", ")}")
      end

      class Boolean
        def read(value) = (value == true || value == false) ? value : raise(Invalid, "must be true or false")
      end

      class Number
        def initialize(range)
          @min = range.begin.to_f
          @max = range.end.to_f
        end

        def read(value)
          raise Invalid, "must be a number" unless value.is_a?(Float) || value.is_a?(Integer)

          number = value.to_f
          (number < @min || number > @max) ? raise(Invalid, "must be from #{@min} to #{@max}") : number
        end
      end

      class Whole
        def initialize(range)
          @range = range
        end

        def read(value)
          (value.is_a?(Integer) && @range.cover?(value)) ? value : raise(Invalid, "must be a whole number from #{@range.begin} to #{@range.end}")
        end
      end

      class Timestamp
        def read(value) = Instant.canonical(value) || raise(Invalid, "must be a time such as 2027-03-15T09:00:00.000Z")
      end

      class TimeOrDate
        def read(value)
          return value if Instant.date?(value)

          Instant.canonical(value) || raise(Invalid, "must be a date such as 2027-03-15 or a time such as 2027-03-15T09:00:00.000Z")
        end
      end

      # An object that the server stores as text and does not interpret.
      class Json
        ESCAPED_NUL = /(?<!\\)(?:\\\\)*\\u0000/

        def initialize(max_bytes)
          @max_bytes = max_bytes
        end

        def read(value)
          raise Invalid, "must be an object" unless value.is_a?(Hash)

          json = JSON.generate(value)
          raise Invalid, "is larger than #{@max_bytes} bytes" if json.bytesize > @max_bytes
          raise Invalid, "must not hold a NUL character" if json.include?("\\u0000") && ESCAPED_NUL.match?(json)

          json
        rescue JSON::GeneratorError
          raise Invalid, "holds half of a character or a number out of range"
        end
      end

      ID = Text.new(1..128)

      def self.declared(field)
        range = field["min"]..field["max"]
        case field.fetch("type")
        when "text" then Text.new(range)
        when "name" then Name.new(range)
        when "choice" then Choice.new(field.fetch("choices"))
        when "number", "exact" then Number.new(range)
        when "whole" then Whole.new(range)
        when "boolean" then Boolean.new
        when "time" then Timestamp.new
        when "due" then TimeOrDate.new
        when "object" then Json.new(field.fetch("maxBytes"))
        else raise ArgumentError, "No check for a field of type #{field["type"]}"
        end
      end
    end
  end
end

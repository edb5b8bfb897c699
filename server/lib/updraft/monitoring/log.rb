# frozen_string_literal: true

module Updraft
  # One JSON object a line. Callers pass names, numbers and ids, never anything that a person typed.
  class Log
    def self.line(level, event, **fields) = JSON.generate({time: Instant.from_ms(Instant.now_ms), level:, event:, **fields})

    def initialize(stream)
      @stream = stream
    end

    def info(event, **fields) = write(Log.line("info", event, **fields))

    def error(event, **fields) = write(Log.line("error", event, **fields))

    private

    def write(line)
      @stream.write("#{line}\n")
    rescue SystemCallError
      # A full disk or a closed pipe must not turn a stored change into a failed request.
      nil
    end
  end
end

# frozen_string_literal: true

require "date"
require "time"

module Updraft
  # ISO 8601 times. The canonical form, `2027-03-15T09:00:00.000Z`, sorts as text.
  module Instant
    DAY_MS = 86_400_000

    CLOCK = /(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d/
    # Fast path: a canonical time on a date that exists in every year needs no calendar check.
    ALWAYS_VALID = /\A(?!0000|.{5}02-(?:29|30))\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|30)T#{CLOCK}\.\d{3}Z\z/
    ANY_FORM = /\A(\d{4}-\d\d-\d\d)T#{CLOCK}(?:\.\d{1,9})?(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)\z/

    class << self
      def now_ms = Process.clock_gettime(Process::CLOCK_REALTIME, :millisecond)

      # The canonical form, or nil if the value is no instant in the years 0001 to 9999.
      def canonical(value)
        return unless value.is_a?(String) && value.ascii_only?
        return value if ALWAYS_VALID.match?(value)
        return unless date?(value[ANY_FORM, 1])

        time = Time.iso8601(value).utc
        time.iso8601(3) if time.year.between?(1, 9999)
      end

      def date?(value)
        return false unless value.is_a?(String) && value.ascii_only? && value.match?(/\A(?!0000)\d{4}-\d\d-\d\d\z/)

        Date.valid_date?(value[0, 4].to_i, value[5, 2].to_i, value[8, 2].to_i, Date::GREGORIAN)
      end

      def to_ms(iso)
        time = Time.utc(iso[0, 4].to_i, iso[5, 2].to_i, iso[8, 2].to_i, iso[11, 2].to_i, iso[14, 2].to_i, iso[17, 2].to_i)
        time.to_i * 1000 + iso[20, 3].to_i
      end

      def from_ms(ms) = Time.at(ms / 1000, ms % 1000, :millisecond).utc.strftime("%Y-%m-%dT%H:%M:%S.%LZ")
    end
  end
end

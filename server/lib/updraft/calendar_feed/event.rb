# frozen_string_literal: true

module Updraft
  class CalendarFeed
    # One task. With no end given, a date lasts its day and a time is a moment.
    # Icalendar::Event would spend most of its time on the thirty properties that stay empty.
    class Event < Icalendar::Component
      required_property :uid
      required_property :dtstamp, Icalendar::Values::DateTime
      required_property :dtstart, Icalendar::Values::DateTime
      required_property :summary
      required_property :transp

      CONTROLS_AND_BREAKS = /[\p{Cc}\p{Zl}\p{Zp}]+/

      def initialize(task)
        super("event")
        due = task[:due_at]
        self.uid = "#{URI.encode_www_form_component(task[:id])}@updraft"
        self.dtstamp = moment(task[:updated_at])
        self.dtstart = Instant.date?(due) ? day(due) : moment(due)
        self.summary = title(task[:text])
        # A task does not make its owner busy.
        self.transp = "TRANSPARENT"
      end

      private

      def day(date) = Icalendar::Values::Date.new(Date.strptime(date, "%F", Date::GREGORIAN))

      def moment(time) = Icalendar::Values::DateTime.new(DateTime.strptime(time, "%FT%T.%LZ", Date::GREGORIAN), {"tzid" => "UTC"})

      # The gem takes backslashes in what it is given for escapes, and lets control characters through.
      def title(text) = text.gsub(CONTROLS_AND_BREAKS, " ").gsub("\\") { "\\\\" }
    end
  end
end

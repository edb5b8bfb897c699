# frozen_string_literal: true

require "icalendar"

module Updraft
  # An account's open tasks with a due date, as iCalendar events.
  class CalendarFeed
    # Raise it when the same tasks come to be written differently, so that calendars fetch them again.
    FORMAT = 1
    NAME = "Updraft"
    REFRESH = "PT15M"
    ENDING = "END:VCALENDAR\r\n"

    attr_reader :size, :version

    # A task that joins the feed or changes raises the newest rev, and otherwise one that leaves lowers the count.
    def initialize(workspace)
      @workspace = workspace
      @size, newest_rev = workspace.due_task_totals
      @version = Digest::SHA256.hexdigest([FORMAT, size, newest_rev].join(" "))
    end

    def write_to(output)
      output.write(heading.to_ical.delete_suffix(ENDING))
      @workspace.each_due_task do |task|
        output.write(Event.new(task).to_ical)
        # Otherwise each step of another request waits 100 ms for Ruby's global lock.
        Thread.pass
      end
      output.write(ENDING)
    end

    private

    def heading
      calendar = Icalendar::Calendar.new
      calendar.prodid = "-//Updraft//Updraft//EN"
      calendar.ip_name = calendar.x_wr_calname = NAME
      calendar.refresh_interval = calendar.x_published_ttl = REFRESH
      # RFC 5545 wants at least one component, also when nothing is due.
      calendar.timezone do |zone|
        zone.tzid = "UTC"
        zone.standard do |time|
          time.dtstart = "19700101T000000"
          time.tzoffsetfrom = time.tzoffsetto = "+0000"
        end
      end
      calendar
    end
  end
end

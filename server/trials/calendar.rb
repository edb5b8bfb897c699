# frozen_string_literal: true

# Fetches the calendar feed of accounts of several sizes. A fifth of the sample tasks are open and due; in the last account, all are.
require_relative "support/trial"

def median_ms(seconds) = (seconds.sort[seconds.size / 2] * 1000).round(1)

Trial.run do |cluster|
  [[100, {}], [10_000, {}], [100_000, {}], [100_000, {"status" => "open", "dueAt" => "2027-03-15T09:00:00.000Z"}]].each do |size, fields|
    server = Server.new(postgres: cluster&.url).start
    device = server.sign_up
    cursor = SampleTasks.new(1).take(size).each_slice(2_000).map { |tasks| device.push(tasks.map { _1.merge(fields) }).ok!["cursorAfter"] }.last
    path = URI(device.post("/account/calendar").ok!["url"]).request_uri
    # The peak must not be the upload's.
    device.close
    server.stop
    server.start

    calendar = server.client.tap { _1.timeout = 120 }
    idle_mb = server.peak_memory_mb
    feed = nil
    cpu_before = server.cpu_seconds
    whole = Array.new(3) { Trial.seconds { feed = calendar.get(path).ok! } }
    whole_cpu_ms = ((server.cpu_seconds - cpu_before) * 1000 / whole.size).round
    unchanged = Array.new(21) { Trial.seconds { calendar.get(path, {}, "If-None-Match" => feed.headers["etag"]).status == 304 or abort "No 304." } }

    device.pull(since: cursor).ok!
    download = Thread.new { calendar.get(path).ok! }
    polls = []
    polls << Trial.seconds { device.pull(since: cursor).ok! } until polls.any? && download.join(0.05)

    Trial.report(
      "calendar",
      tasks: size, events: feed.text.scan("BEGIN:VEVENT").size, gzipped_kb: feed.raw.bytesize / 1000, whole_ms: median_ms(whole), whole_cpu_ms:,
      unchanged_ms: median_ms(unchanged), sync_poll_meanwhile_ms: median_ms(polls), idle_mb:, peak_mb: server.peak_memory_mb
    )
    server.stop
  end
end

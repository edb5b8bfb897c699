# frozen_string_literal: true

# Stores NUMBER tasks (100,000) in batches of 2,000 and reads them back. The clock runs only while a request is out.
require_relative "support/trial"

Trial.run do |cluster|
  server = Server.new(postgres: cluster&.url).start
  device = server.sign_up
  tasks = SampleTasks.new(1).take(Trial.number(100_000))
  bodies = tasks.each_slice(2_000).map { |changes| Zlib.gzip(JSON.generate({changes:, batchId: SecureRandom.hex})) }

  cpu = [server.cpu_seconds]
  push = Trial.seconds { bodies.each { device.post("/sync", _1, "Content-Encoding" => "gzip").ok! } }

  cpu << server.cpu_seconds
  pull = bytes = 0
  pulled = []
  page = nil
  while page.nil? || page["more"]
    since = page && page["cursor"]
    pull += Trial.seconds { page = device.pull(since:) }
    bytes += page.ok!.raw.bytesize
    pulled.concat(page["changes"])
  end
  abort "The rows came back changed." unless pulled.map { _1.except("rev") } == tasks.map { _1.except("baseRev") }

  Trial.report(
    "throughput",
    tasks: tasks.size, push_s: push.round(2), pull_s: pull.round(2),
    push_cpu_s: (cpu[1] - cpu[0]).round(2), pull_cpu_s: (server.cpu_seconds - cpu[1]).round(2),
    bytes_a_task: bytes / tasks.size, peak_mb: server.peak_memory_mb
  )
end

# frozen_string_literal: true

# The server's peak memory while NUMBER accounts (5) at once store, rewrite, clash over and read the largest batches allowed.
require_relative "support/trial"

def largest_task(id)
  {table: "task", id:, baseRev: nil, text: "🙂" * 500, notes: "🙂" * 5000, updatedAt: "2027-01-01T12:00:00.000Z", stamps: {a: "x" * 2000}}
end

def long_task(id) = largest_task(id).merge(text: "x" * 500, notes: "x" * 5000)

# As many as one request may hold.
def fill(changes) = changes.take((16 * 1024 * 1024 - 1000) / (JSON.generate(changes.last).bytesize + 30))

def push(device, changes) = device.push(changes, batchId: SecureRandom.hex)

Trial.run do |cluster|
  server = Server.new(postgres: cluster&.url).start
  devices = Array.new(Trial.number(5)) { server.sign_up.tap { _1.timeout = 120 } }
  peaks = {idle_mb: server.peak_memory_mb}
  each_device = lambda do |name, &work|
    devices.map { |device| Thread.new { work.call(device) } }.each(&:join)
    peaks[name] = server.peak_memory_mb
  end
  batches = Array.new(4) { |n| fill(Array.new(2000) { n.zero? ? long_task("long-#{_1}") : largest_task("#{n}-#{_1}") }) }
  revs = {}

  each_device.call(:store_mb) { |device| revs[device] = batches.map { push(device, _1).ok!["accepted"] } }
  each_device.call(:rewrite_mb) do |device|
    batches.zip(revs[device]) { |batch, stored| push(device, batch.zip(stored).map { |task, row| task.merge(baseRev: row["rev"]) }).ok! }
  end
  each_device.call(:clash_mb) { |device| batches.each { push(device, _1).ok! } }
  each_device.call(:small_over_large_mb) { |device| push(device, batches.drop(1).flatten.take(2000).map { _1.merge(text: "x", notes: "", stamps: nil) }) }
  each_device.call(:read_mb) { |device| device.rows(limit: 5000) }
  Trial.report("memory", **peaks)
end

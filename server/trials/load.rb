# frozen_string_literal: true

# NUMBER accounts (1,000) of 200 tasks each poll every 3 seconds and edit once a minute, for two minutes.
# Requests arrive over a pool of connections, as from a proxy. Latency counts from when a request was due,
# so a stall is not hidden by fewer requests.
require_relative "support/trial"

SECONDS = 120
POLL_SECONDS = 3
POLLS_AN_EDIT = 20
CONNECTIONS = 32

Account = Struct.new(:token, :task, :position) do
  def poll(connection)
    connection.access_token = token
    page = connection.pull(**position).ok!
    self.position = {since: page["cursor"], head: page["head"]}
  end

  def edit(connection)
    connection.access_token = token
    task.merge!("text" => "Edited #{SecureRandom.hex(8)}", "updatedAt" => Time.now.utc.iso8601(3))
    task["baseRev"] = connection.push(task, batchId: SecureRandom.hex, head: position[:head]).ok!["accepted"].fetch(0).fetch("rev")
  end
end

def schedule(accounts, random)
  accounts.flat_map do |account|
    offset = random.rand * POLL_SECONDS
    edit_turn = random.rand(POLLS_AN_EDIT)
    (0...SECONDS / POLL_SECONDS).flat_map do |turn|
      due = offset + turn * POLL_SECONDS
      [[due, :poll, account], ([due + 0.001, :edit, account] if turn % POLLS_AN_EDIT == edit_turn)].compact
    end
  end.sort_by(&:first)
end

def work(connection, queue, start)
  timings = []
  while (due, kind, account = queue.pop) && due
    begin
      account.public_send(kind, connection)
      timings << [kind, Trial.clock - start - due]
    rescue RuntimeError, IndexError, *Client::NETWORK_ERRORS
      timings << [:error, 0]
    end
  end
  timings
end

Trial.run do |cluster|
  servers = Trial.servers(cluster)
  samples = SampleTasks.new(1)
  accounts = Array.new(Trial.number(1_000)) do |index|
    device = servers[index % servers.size].sign_up
    tasks = samples.take(200)
    answer = device.push(tasks).ok!
    device.close
    Account.new(device.access_token, tasks.first.merge("baseRev" => answer["accepted"].first["rev"]), {since: answer["cursorAfter"], head: answer["head"]})
  end

  requests = schedule(accounts, Random.new(1))
  queue = Queue.new
  cpu_before = servers.sum(&:cpu_seconds)
  start = Trial.clock
  workers = Array.new(CONNECTIONS) { |index| Thread.new { work(servers[index % servers.size].client, queue, start) } }
  requests.each do |request|
    wait = start + request.first - Trial.clock
    sleep wait if wait.positive?
    queue << request
  end
  queue.close

  timings = workers.flat_map(&:value)
  percentile = ->(kinds, share) { timings.select { kinds.include?(_1[0]) }.map(&:last).sort.then { (_1[(_1.size * share).floor] * 1000).round(1) } }
  errors = timings.count { _1[0] == :error }
  Trial.report(
    "load",
    accounts: accounts.size, requests: timings.size, errors:, a_second: (timings.size / (Trial.clock - start)).round,
    p50_ms: percentile.call(%i[poll edit], 0.5), p99_ms: percentile.call(%i[poll edit], 0.99), edit_p99_ms: percentile.call(%i[edit], 0.99),
    server_cpu_ms_a_request: ((servers.sum(&:cpu_seconds) - cpu_before) * 1000 / timings.size).round(2), peak_mb: servers.map(&:peak_memory_mb).max
  )
  exit errors.zero?
end

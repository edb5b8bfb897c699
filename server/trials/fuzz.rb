# frozen_string_literal: true

# Sends damaged requests to every endpoint until NUMBER of them (10,000) have been refused. SEED picks the damage.
# Fails on a 5xx, a hang, an error that is not JSON, or a refused request that wrote something.
require_relative "support/trial"
require_relative "support/mangler"

def good_requests(device, mangler, id)
  time = Time.now.utc.iso8601(3)
  row = mangler.pick([
    {table: "task", text: "Call @home", notes: "", status: "open", parentId: "p", dueAt: "2027-03-15", snoozedUntil: time, manualBias: 0, sortKey: 1.5, repeat: {rule: "x"}, createdAt: time},
    {table: "keyword", name: "home", elevation: 5, tracked: true},
    {table: "tag", name: "errand"},
    {table: "savedView", name: "Errands", filter: {tagIds: []}, position: 1},
    {table: "activityEvent", type: "moved", taskId: "t", at: time, localHour: 9, weekday: 1, detail: {}},
    {table: "textCopy", taskId: "t", field: "text", value: "Old"}
  ]).merge(id: mangler.pick([id, "reused"]), updatedAt: time, deletedAt: nil, **mangler.pick([{}, {baseRev: nil}]))
  keyed = {key: "1_#{"a" * 43}", password: Client::PASSWORD}

  [["POST", "/sync", {batchId: id, changes: [{table: "tag", id:, name: "good", updatedAt: time}, row]}]] * 10 + [["GET", "/sync", nil]] * 3 + [
    *%w[create-account email-auth-request reset-password-request].map { ["POST", "/auth/#{_1}", {email: "other@example.com"}] },
    *%w[verify-account reset-password email-auth].map { ["POST", "/auth/#{_1}", keyed] },
    ["POST", "/auth/login", {email: device.email, password: Client::PASSWORD}],
    ["POST", "/auth/jwt-refresh", {refresh_token: device.refresh_token}],
    ["POST", "/auth/logout", {}], ["POST", "/auth/close-account", {}],
    ["GET", "/auth/link", nil], ["GET", "/account", nil], ["PUT", "/account/entitlement", {proSync: true}]
  ]
end

Trial.run do |cluster|
  server = Server.new(postgres: cluster&.url, ACCESS_TOKEN_SECONDS: "7200").start
  mangler = Mangler.new(Integer(ENV.fetch("SEED", "1")))
  device = head = nil
  statuses = Hash.new(0)
  failures = slowest = 0

  until statuses.sum { |status, count| (status == 200) ? 0 : count } >= Trial.number(10_000)
    device ||= server.sign_up.tap { head = _1.pull["head"] }
    request = mangler.mangle(*mangler.pick(good_requests(device, mangler, "id#{statuses.values.sum}")))
    response = nil
    slowest = [slowest, Trial.seconds { response = device.request(*request) }].max
    statuses[response.status] += 1

    # Harmless damage lets a request through, and that may end the session or the entitlement.
    after = device.pull(since: "9999-01-01T00:00:00Z")
    unless response.status == 200
      page = request[1].start_with?("/auth/link") && response.headers["content-type"].start_with?("text/html")
      explained = page || (response.headers["content-type"]&.start_with?("application/json") && response["error"].is_a?(String))
      unless response.status < 500 && explained && after["head"] == head
        failures += 1
        warn "#{response.status} #{response.text[0, 100]} for #{request.inspect[0, 500]}"
      end
    end
    next device = nil unless after.status == 200

    # Whatever was stored must be readable.
    device.rows(since: response["cursorBefore"]) unless after["head"] == head
    head = after["head"]
  end

  warn server.log.lines.grep(/"failure"/).map { _1.sub(/.*"class"/, "") }.uniq.join unless failures.zero?
  Trial.report("fuzz", requests: statuses.values.sum, statuses: statuses.sort.map { _1.join(":") }.join(","), failures:, slowest_ms: (slowest * 1000).round)
  exit failures.zero?
end

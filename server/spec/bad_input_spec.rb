# frozen_string_literal: true

RSpec.describe "Bad input" do
  after { expect(device.rows).to be_empty }

  event = {table: "activityEvent", type: "moved", at: Helpers::NOON, localHour: 0, weekday: 0}
  {
    "table" => [{table: "accounts"}, {table: nil}],
    "id" => [{id: ""}, {id: 7}, {id: "x" * 129}, {id: "a\0"}],
    "text" => [{text: ""}, {text: nil}, {text: ["x"]}, {text: "🪁" * 501}, {text: "a\0b"}],
    "notes" => [{notes: "x" * 5001}],
    "status" => [{status: "DONE"}],
    "updatedAt" => [nil, 5, "2027-02-29T00:00:00.000Z", "2027-04-31T00:00:00.000Z", "2027-01-01T24:00:00Z", "0000-01-01T00:00:00.000Z",
      "9999-12-31T23:00:00-05:00", "2027-01-01T00:00:00", "2027-01-01", "#{Helpers::NOON}\n"].map { {updatedAt: _1} },
    "dueAt" => [{dueAt: "2027-13-01"}, {dueAt: "tomorrow"}],
    "baseRev" => [{baseRev: 1}, {baseRev: false}],
    "sortKey" => [{sortKey: "1"}, {sortKey: 10**400}],
    "repeat" => [{repeat: "daily"}, {repeat: {rule: "x" * 2048}}, {repeat: {rule: "\0"}}],
    "stamps" => [{stamps: []}],
    "future" => [{future: "x" * 4096}, {future: "\0"}],
    "deletedAt" => [{purged: true}],
    "name" => [{table: "keyword"}, {table: "keyword", name: "two words"}, {table: "tag", name: "x" * 41}, {table: "savedView", name: "x" * 61}],
    "elevation" => [{table: "keyword", name: "a", elevation: 10.01}],
    "tracked" => [{table: "keyword", name: "a", tracked: 1}],
    "localHour" => [event.merge(localHour: 24), event.merge(localHour: 1.5)]
  }.each do |field, faults|
    it "names a bad #{field}, and stores none of the batch" do
      faults.each do |fault|
        expect(device.push(task("good"), task("bad", **fault))).to be_refused(422, "invalid_row", field:, index: 1)
      end
    end
  end

  it "names the table and id of a bad row" do
    expect(device.push(task("bad").except(:text))).to be_refused(422, "invalid_row", table: "task", id: "bad", field: "text", index: 0)
    expect(device.push(task, "row")).to be_refused(422, "invalid_row", index: 1, id: nil)
  end

  it "blames half an emoji, or an infinite number, on its own row" do
    {'"a\ud83e"' => "text", '"\ude81a"' => "text", '"\ud83e\u0041"' => "text", '"a","repeat":{"n":1e999}' => "repeat"}.each do |json, field|
      body = JSON.generate(changes: [task("good"), task(text: "HERE")]).sub('"HERE"') { json }
      expect(device.post("/sync", body)).to be_refused(422, "invalid_row", field:, index: 1)
    end
  end

  it "refuses a body that is not a JSON object" do
    ["", "{", "[]", "null", "changes=1", "{\"changes\":[\"\xFF\"]}", "[" * 100].each do |body|
      expect(device.post("/sync", body, "Content-Type" => "multipart/form-data; boundary=x")).to be_refused(400, "invalid_json")
    end
  end

  it "names a bad part of the envelope or query" do
    {changes: {}, head: 5, batchId: ""}.each do |field, value|
      expect(device.post("/sync", {:changes => [task], field => value})).to be_refused(400, "bad_request", field: field.to_s)
    end
    %w[since=yesterday since= since[]=1 limit=0 limit=-1 limit=x head=%00].each do |query|
      expect(device.get("/sync?#{query}")).to be_refused(400, "bad_request", field: query[/\w+/])
    end
    %w[since=%zz %ff=1 a=1&a[b]=2].each { expect(device.get("/sync?#{_1}")).to be_refused(400, "bad_request") }
  end

  it "refuses too many changes, and too many bytes before or after decompression" do
    padded = JSON.generate(changes: [task]) + " " * (16 * 1024 * 1024)

    expect(device.push(Array.new(2001) { task("t#{_1}") })).to be_refused(413, "too_large", maxChanges: 2000)
    expect(device.post("/sync", padded)).to be_refused(413, "too_large")
    expect(device.post("/sync", Zlib.gzip(padded), "Content-Encoding" => "gzip")).to be_refused(413, "too_large")
    expect(device.post("/auth/login", {email: "x" * 20_000})).to be_refused(413, "too_large")
  end

  it "refuses short changes to more than 16 MiB of stored rows, and takes them in smaller batches" do
    device = server.sign_up
    halves = Array.new(900) { "t#{_1}" }.each_slice(450).to_a
    halves.each { |ids| device.push(ids.map { task(_1, notes: "🙂" * 5000) }).ok! }
    short = ->(ids) { device.push(ids.map { task(_1, updatedAt: Helpers::LATER) }) }

    expect(short.call(halves.flatten)).to be_refused(413, "too_large")
    expect(halves.map { short.call(_1)["accepted"].size }).to eq([450, 450])
  end

  it "refuses a flood of values before parsing it, and does not count punctuation in text" do
    expect(device.post("/sync", %({"changes":[#{"{}," * 300_000}{}]}))).to be_refused(413, "too_large", maxValues: 500_000)
    expect(server.sign_up.push(Array.new(200) { task("t#{_1}", notes: '\\",[{' * 1000) }).status).to eq(200)
  end

  it "refuses broken or unknown compression" do
    packed = Zlib.gzip(JSON.generate(changes: [task]))

    ["plain", packed[0..-12], packed[0..-9] + "\0" * 8].each { expect(device.post("/sync", _1, "Content-Encoding" => "gzip")).to be_refused(400, "bad_request") }
    expect(device.post("/sync", packed, "Content-Encoding" => "br")).to be_refused(415, "unsupported_encoding")
  end

  it "names a bad field of an account request" do
    [nil, 5, "nobody", "a@b", "a@example.com\nBcc: b@example.com", "a@example.com,b@example.com", "=?utf-8?q?b?=@example.com", "a\0@example.com"].each do |email|
      expect(device.post("/auth/create-account", {email:})).to be_refused(422, "invalid_field", field: "email")
    end
    expect(device.post("/auth/login", {email: device.email, password: "a\0"})).to be_refused(422, "invalid_field", field: "password")
    expect(device.put("/account/entitlement", {proSync: "yes"})).to be_refused(422, "invalid_field", field: "proSync")
  end

  it "refuses malformed HTTP in JSON and a huge body unread, and logs no query" do
    malformed, huge = %w[x 100000000].map do |length|
      TCPSocket.open("127.0.0.1", server.env["PORT"]) do |socket|
        socket.write("POST /sync?key=unlogged HTTP/1.1\r\nHost: localhost\r\nContent-Length: #{length}\r\n\r\n")
        socket.read
      end
    end
    expect(JSON.parse(malformed.split("\r\n\r\n").last)).to include("code" => "bad_request")
    expect(huge).to start_with("HTTP/1.1 413")
    expect(server.log).to include("Puma::HttpParserError")
    expect(server.log).not_to include("unlogged")
  end

  it "answers an unknown address or method in JSON" do
    expect(device.get("/nothing")).to be_refused(404, "not_found")
    expect(device.request("DELETE", "/sync")).to be_refused(405, "method_not_allowed")
  end
end

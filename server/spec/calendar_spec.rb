# frozen_string_literal: true

RSpec.describe "The calendar feed" do
  let(:url) { device.post("/account/calendar").ok!["url"] }

  def poll(address = url, headers = {}, method: "GET") = server.client.request(method, URI(address).request_uri, nil, headers)

  def events = poll.ok!.text.gsub("\r\n ", "").scan(/^BEGIN:VEVENT\r\n(.*?)^END:VEVENT/m).map { |(lines)| lines.split("\r\n").to_h { _1.split(":", 2) } }

  def due(id = "t1", **fields) = task(id, dueAt: "2027-03-15", **fields)

  it "is off until asked for, and then has one address for every device" do
    expect(device.get("/account/calendar").json).to eq("url" => nil)
    expect(url).to match(%r{\Ahttp://localhost:#{server.env["PORT"]}/calendar\.ics\?key=\h{48}\z})

    other = server.log_in(device.email)
    expect([other.get("/account/calendar")["url"], other.post("/account/calendar")["url"]]).to all(eq(url))
    expect(["", "/replace", "/revoke"].map { server.client.post("/account/calendar#{_1}") }).to all(be_refused(401, "invalid_token"))
  end

  it "holds the account's open tasks with a due date, without their notes" do
    server.sign_up.push(due("foreign")).ok!
    device.push(
      due("day", notes: "Confidential"), due("time", dueAt: "2027-03-28T02:30:00+05:30", parentId: "day"),
      task("undated"), due("done", status: "done"), due("deleted", deletedAt: Helpers::NOON)
    ).ok!
    common = {"DTSTAMP" => "20270101T120000Z", "SUMMARY" => "Call plumber @home", "TRANSP" => "TRANSPARENT"}

    expect(events).to eq([
      {"UID" => "day@updraft", "DTSTART;VALUE=DATE" => "20270315", **common},
      {"UID" => "time@updraft", "DTSTART" => "20270327T210000Z", **common}
    ])
  end

  it "writes every date that sync takes" do
    days = %w[0001-01-01 1582-10-10 9999-12-31]
    dues = days + days.map { "#{_1}T23:59:59Z" }
    device.push(dues.map { due(_1, dueAt: _1) }).ok!

    expect(events.map { _1["DTSTART"] || _1["DTSTART;VALUE=DATE"] }).to eq(dues.map { _1.delete(":-") })
  end

  it "lets no text or id add a line, and folds long ones" do
    device.push(due("a\rURL:x", text: "C:\\new; a,b\r\nEND:VEVENT\rURL:x\e\u2028#{"é" * 100}")).ok!

    expect(events).to match([include("UID" => "a%0DURL%3Ax@updraft", "SUMMARY" => "C:\\\\new\\; a\\,b END:VEVENT URL:x #{"é" * 100}")])
    expect(poll.text.split("\r\n").map(&:bytesize)).to all(be <= 75)
  end

  it "answers 304 until a task joins it, changes or leaves it" do
    device.push(due("a"), due("b"), due("c"), due("d")).ok!
    tag = poll.headers["etag"]
    device.push(task("undated")).ok!
    unchanged = have_attributes(status: 304, raw: "", headers: include("etag" => tag, "cache-control" => "private, no-cache"))
    expect([tag, %("other", #{tag.delete_prefix("W/")}), "*"].map { poll(url, {"If-None-Match" => _1}) }).to all(unchanged)

    [[due("a", status: "done")], [due("b", deletedAt: Helpers::LATER), due("e")], [due("c", text: "Other")], [due("d", dueAt: nil)]].each do |changes|
      device.push(changes.map { _1.merge(updatedAt: Helpers::LATER) }).ok!
      tag = poll(url, {"If-None-Match" => tag}).ok!.headers["etag"]
    end
  end

  it "answers HEAD, a client without gzip, and a browser" do
    File.write(File.join(server.env["WEB_DIR"], "index.html"), "<p>App")
    device.push(Array.new(1_001) { due("t#{_1}") }).ok!
    whole = poll
    same = whole.headers.slice("etag", "content-type")

    expect(whole.headers).to include("content-type" => "text/calendar; charset=utf-8", "content-encoding" => "gzip")
    expect(whole.text.scan("BEGIN:VEVENT").size).to eq(1_001)
    expect(poll(method: "HEAD").ok!.headers).to include(same).and satisfy { !_1.key?("content-length") }
    expect(poll(url, {"Accept-Encoding" => "identity", "Accept" => "text/html"})).to have_attributes(raw: whole.text, headers: include(same))
  end

  it "knows no key but the whole one" do
    key = url[/\h+\z/]
    queries = ["", "key=", "key=%ff", "key[]=#{key}", "key=#{key[0, 16]}", "key=#{key[0, 16]}#{"0" * 32}", "key=#{key}0"]

    expect(queries.map { server.client.get("/calendar.ics?#{_1}") }).to all(be_refused(404, "not_found"))
  end

  it "moves when its address is replaced, and ends when it is revoked" do
    tag = poll.headers["etag"]
    replacement = device.post("/account/calendar/replace")["url"]
    expect([url, replacement].map { poll(_1, {"If-None-Match" => tag}).status }).to eq([404, 304])

    expect(Array.new(2) { device.post("/account/calendar/revoke").json }).to all(eq("url" => nil))
    expect(poll(replacement)).to be_refused(404, "not_found")
  end

  it "ends with a password reset" do
    poll.ok!
    device.post("/auth/reset-password-request", {email: device.email}).ok!
    device.sign_in("/auth/reset-password", {key: server.link_for(device.email)["key"], password: "a new password"})

    expect([poll.status, device.get("/account/calendar")["url"]]).to eq([404, nil])
  end

  it "ends with the account" do
    expect { device.post("/auth/close-account").ok! }.to change { poll.status }.from(200).to(404)
  end

  it "pauses without Pro+Sync, and can still be revoked" do
    tag = poll.headers["etag"]
    device.put("/account/entitlement", {proSync: false}).ok!
    expect([poll(url, {"If-None-Match" => tag}), device.post("/account/calendar"), device.post("/account/calendar/replace")]).to all(be_refused(402, "sync_not_included"))

    device.put("/account/entitlement", {proSync: true}).ok!
    poll.ok!
    device.put("/account/entitlement", {proSync: false}).ok!
    device.post("/account/calendar/revoke").ok!
    expect(poll.status).to eq(404)
  end

  it "keeps its key out of the log" do
    id = poll.headers["x-request-id"]
    poll(method: "DELETE")
    poll(url.sub("?", "/"))

    expect(JSON.parse(server.log.lines.grep(/#{id}/).first)).to include("path" => "/calendar.ics", "status" => 200)
    expect(server.log).not_to include(url[-32..], url[-48, 16])
  end

  context "with the real rate limits" do
    let(:server) { Server.new(RATE_LIMIT_FACTOR: "1").start }

    after { server.stop }

    it "limits one address's downloads, and not its unchanged polls" do
      tag = Array.new(100) { poll.ok! }.last.headers["etag"]

      expect(poll).to be_refused(429, "rate_limited")
      expect(poll(url, {"If-None-Match" => tag}).status).to eq(304)
      poll(device.post("/account/calendar/replace")["url"]).ok!
    end
  end
end

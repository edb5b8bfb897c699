# frozen_string_literal: true

RSpec.describe "Backups" do
  before(:context) { @server = Server.new(SECRET: "s" * 32).start }
  after(:context) { @server.stop }

  attr_reader :server

  let(:file) { File.join(Server.scratch_folder, "backup.sqlite3") }

  it "restores a running server, and a device that is ahead of it uploads what it lacks" do
    device.push(task("old", sortKey: 0.1 + 0.2, stamps: {a: 1})).ok!
    behind = device.pull
    server.operator!("backup", file)
    ahead = device.push(task("new", baseRev: nil))["head"]
    expect(server.operator("restore", file).first).to include("--replace")

    server.operator!("restore", file, "--replace")
    device.sign_in("/auth/login", {email: device.email, password: Client::PASSWORD})
    expect(device.pull(head: ahead)).to be_refused(409, "unknown_head")
    expect(device.pull.json).to eq(behind.json)

    device.push(task("new", baseRev: nil), head: behind["head"]).ok!
    expect(device.rows(since: behind["cursor"], head: behind["head"])).to match([include("id" => "new")])
    expect(device.pull(head: ahead).status).to eq(409)
  end

  it "lets back in no session, mailed key or password that a reset had ended" do
    device.post("/auth/reset-password-request", {email: device.email}).ok!
    reset = {key: server.link_for(device.email)["key"], password: "a new password"}
    server.operator!("backup", file)
    device.post("/auth/reset-password", reset).ok!

    expect(server.operator!("restore", file, "--replace")).to include("All devices are signed out")
    expect([device.pull, device.post("/auth/jwt-refresh", {refresh_token: device.refresh_token})]).to all(be_refused(401, "invalid_token"))
    expect(device.post("/auth/reset-password", reset)).to be_refused(400, "invalid_key")
    expect([Client::PASSWORD, reset[:password]].map { device.post("/auth/login", {email: device.email, password: _1}).status }).to eq([401, 200])
  end

  it "keeps the calendar address in use, and not the backup's" do
    old = device.post("/account/calendar")["url"]
    server.operator!("backup", file)
    current = device.post("/account/calendar/replace")["url"]
    server.operator!("restore", file, "--replace")

    expect([old, current].map { server.client.get(URI(_1).request_uri).status }).to eq([404, 200])
  end

  it "neither overwrites a file nor restores from one that is no backup" do
    device.push(task).ok!
    File.write(file, "notes " * 1000)

    expect(server.operator("backup", file).first).to include("already exists")
    expect(server.operator("restore", file, "--replace").first).to include("not an Updraft database")
    expect(device.rows.size).to eq(1)
  end
end

# frozen_string_literal: true

RSpec.describe "Backups" do
  before(:context) { @server = Server.new(SECRET: "s" * 32).start }
  after(:context) { @server.stop }

  attr_reader :server

  let(:file) { File.join(Server.scratch_folder, "backup.sqlite3") }

  it "puts a running server back, and a device that is ahead of it uploads what it lacks" do
    device.push(task("old", sortKey: 0.1 + 0.2, stamps: {a: 1})).ok!
    behind = device.pull
    server.operator!("backup", file)
    ahead = device.push(task("new", baseRev: nil))["head"]
    2.times { device.sign_in("/auth/jwt-refresh", {refresh_token: device.refresh_token}) }
    expect(server.operator("restore", file).first).to include("--replace")

    server.operator!("restore", file, "--replace")
    device.sign_in("/auth/jwt-refresh", {refresh_token: device.refresh_token})
    expect(device.pull(head: ahead)).to be_refused(409, "unknown_head")
    expect(device.pull.json).to eq(behind.json)

    device.push(task("new", baseRev: nil), head: behind["head"]).ok!
    expect(device.rows(since: behind["cursor"], head: behind["head"])).to match([include("id" => "new")])
    expect(device.pull(head: ahead).status).to eq(409)
  end

  it "moves a SQLite server's file into this kind of database, and devices carry on unaware" do
    old = Server.new(postgres: nil, SECRET: server.env["SECRET"]).start
    device = old.sign_up
    batch = SampleTasks.new(1).take(1500) << {table: "keyword", id: "k", name: "k", tracked: false, updatedAt: Helpers::NOON}
    answer = device.push(batch, batchId: "b").ok!
    device.post("/auth/email-auth-request", {email: device.email}).ok!
    rows = device.rows
    old.stop

    server.operator!("restore", old.sqlite_path, "--replace")
    device.url = server.url
    expect(device.rows(head: answer["head"])).to eq(rows)
    expect(device.push(batch, batchId: "b").json).to eq(answer.json)
    expect(device.push(task, head: answer["head"])["cursorBefore"]).to eq(answer["cursorAfter"])
    expect(device.post("/auth/email-auth", {key: old.link_for(device.email)["key"]}).status).to eq(200)
    expect([server.log_in(device.email).rows.size, server.sign_up.rows.size]).to eq([1502, 0])
  end

  it "neither overwrites a file nor restores from one that is no backup" do
    device.push(task).ok!
    File.write(file, "notes " * 1000)

    expect(server.operator("backup", file).first).to include("already exists")
    expect(server.operator("restore", file, "--replace").first).to include("not an Updraft database")
    expect(device.rows.size).to eq(1)
  end
end

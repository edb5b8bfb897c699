# frozen_string_literal: true

# What only PostgreSQL has. Run it with bin/with-postgres.
postgres = ENV["TEST_DATABASE_URL"] or return

RSpec.describe "PostgreSQL" do
  it "takes over from a server's SQLite file, and devices carry on unaware" do
    old = Server.new(postgres: nil).start
    device = old.sign_up
    batch = SampleTasks.new(1).take(1500) << {table: "keyword", id: "k", name: "k", tracked: false, updatedAt: Helpers::NOON}
    answer = device.push(batch, batchId: "b").ok!
    device.post("/auth/email-auth-request", {email: device.email}).ok!
    rows = device.rows
    old.stop

    moved = old.twin(DATABASE_URL: Server.create_database(postgres))
    moved.operator!("restore", old.sqlite_path)
    device.url = moved.start.url
    expect(device.rows(head: answer["head"])).to eq(rows)
    expect(device.push(batch, batchId: "b").json).to eq(answer.json)
    expect(device.push(task, head: answer["head"])["cursorBefore"]).to eq(answer["cursorAfter"])
    expect(device.post("/auth/email-auth", {key: old.link_for(device.email)["key"]}).status).to eq(200)
    expect([moved.log_in(device.email).rows.size, moved.sign_up.rows.size]).to eq([1502, 0])

    # A second time, the file is an old copy.
    moved.operator!("restore", old.sqlite_path, "--replace")
    expect(device.pull.status).to eq(401)
    moved.stop
  end

  it "sees a clash on a non-ASCII id in a database made under LANG=C" do
    ascii = Server.new(postgres: nil, DATABASE_URL: Server.create_database(postgres, encoding: "SQL_ASCII")).start
    device = ascii.sign_up
    device.push(task("café", baseRev: nil, text: "First 🪁\u2028", repeat: {"é" => "ü"})).ok!

    expect(device.push(task("café", baseRev: nil, text: "Second"))["conflicts"]).to match([include("text" => "First 🪁\u2028")])
    expect(device.rows).to match([include("id" => "café", "repeat" => {"é" => "ü"})])
    ascii.stop
  end

  it "refuses a database whose encoding cannot hold all text" do
    latin = Server.new(postgres: nil, DATABASE_URL: Server.create_database(postgres, encoding: "LATIN1"))

    expect(latin.operator("accounts").first).to include("encoding, LATIN1, cannot hold")
  end
end

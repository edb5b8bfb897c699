# frozen_string_literal: true

RSpec.describe "The operator" do
  before(:context) { @server = Server.new(STORAGE_LIMIT_MB: "1").start }
  after(:context) { @server.stop }

  attr_reader :server

  it "grants and revokes sync" do
    device = server.sign_up(pro_sync: false)
    server.operator!("grant", device.email.upcase)
    device.put("/account/entitlement", {proSync: false}).ok!
    expect(device.pull.status).to eq(200)

    device.put("/account/entitlement", {proSync: true}).ok!
    server.operator!("revoke", device.email)
    expect(device.pull.status).to eq(402)
    expect(server.operator!("accounts")).to match(/#{device.email}\t\S+\tfree\t0/)
    expect(server.operator("grant", "nobody@example.com")).to match([include("No account has"), have_attributes(success?: false)])
  end

  it "purges 30 days after the delete was stored, to a stub that a whole row can revive" do
    long_ago = "2020-01-01T00:00:00.000Z"
    rev = device.push(task(deletedAt: long_ago, updatedAt: long_ago, notes: "Private", extra: 1), task("live"))["accepted"].first["rev"]
    device.push(task(baseRev: nil), batchId: "holds the text").ok!
    expect { server.operator!("purge", "--days-ahead", "29") }.not_to change { device.pull.json }

    server.operator!("purge", "--days-ahead", "30")
    stub = {"table" => "task", "id" => "t1", "rev" => rev, "deletedAt" => long_ago, "purged" => true}
    expect(device.rows).to match([stub, include("id" => "live", "text" => "Call plumber @home")])
    expect(server.db { _1[:tasks].all.to_s }).not_to include("Private")
    expect(device.push(task(baseRev: nil), batchId: "holds the text")["conflicts"]).to eq([stub])

    device.push(task(baseRev: rev, text: "Back")).ok!
    expect(device.rows.last).to include("text" => "Back", "notes" => "", "deletedAt" => nil)
    expect(device.rows.last).not_to include("purged", "extra")
  end

  it "takes a purged row from a device, for a server that has lost the delete" do
    rev = device.push(task)["accepted"].first["rev"]
    device.push({table: "task", id: "t1", baseRev: rev, deletedAt: Helpers::LATER, purged: true}).ok!

    expect(device.rows).to match([{"table" => "task", "id" => "t1", "rev" => be > rev, "deletedAt" => Helpers::LATER, "purged" => true}])
  end

  it "refuses growth past the storage limit, takes deletes, and frees their space at the purge" do
    long = ->(id, **fields) { task(id, notes: "x" * 5000, **fields) }
    device.push(Array.new(200) { long.call("t#{_1}") }).ok!
    expect(device.push(long.call("more"))).to be_refused(403, "storage_limit", limitBytes: 1024 * 1024)
    expect(device.rows.size).to eq(200)

    device.push(Array.new(50) { task("t#{_1}", updatedAt: Helpers::LATER, deletedAt: Helpers::LATER) }, long.call("beside the deletes")).ok!
    expect(device.push(long.call("more")).status).to eq(403)
    server.operator!("purge", "--days-ahead", "30")
    expect(device.push(long.call("more")).status).to eq(200)
  end

  it "keeps the answers to conflicting pushes within a share of the limit, and each device's last small one" do
    random = Random.new(1)
    device.push(Array.new(20) { task("t#{_1}", notes: random.bytes(2500).unpack1("H*")) }).ok!
    other = server.log_in(device.email)
    first = other.push(task("other", baseRev: nil), batchId: "b").json
    10.times { |n| server.log_in(device.email).push(Array.new(20) { task("t#{_1}", baseRev: nil) }, batchId: "b#{n}").ok! }

    stored = server.db { |db| db[:batches].where(user_id: db[:accounts].where(email: device.email).select(:id)).select_map(:answer) }
    expect(stored.sum(&:bytesize)).to be < 100_000
    expect(other.push(task("other", baseRev: nil), batchId: "b").json).to eq(first)
  end

  it "forgets a head after 200 commits for each MB of the limit, or after a year" do
    heads = Array.new(202) { device.push(task("t#{_1}"))["head"] }
    expect(heads.first(2).map { device.pull(head: _1, limit: 1).status }).to eq([409, 200])

    server.operator!("purge", "--days-ahead", "366")
    returned = server.log_in(device.email)
    expect(heads.last(2).map { returned.pull(head: _1, limit: 1).status }).to eq([409, 200])
  end

  it "forgets abandoned sign-ups and idle sessions, and no account" do
    abandoned = new_email
    device.post("/auth/create-account", {email: abandoned}).ok!
    server.operator!("purge", "--days-ahead", "181")

    expect(server.db { _1[:accounts].where(email: [abandoned, device.email]).select_map(:email) }).to eq([device.email])
    expect(device.pull.status).to eq(401)
  end
end

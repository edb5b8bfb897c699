# frozen_string_literal: true

RSpec.describe "What the first release stored" do
  released = FirstRelease::CLIENT

  after { server.stop }

  define_method(:expect_whole) do |device|
    expect(device.get("/account").json).to eq(released["account"])
    expect(device.rows(head: released["firstHead"])).to match(released["rows"].map { include(_1) })
    expect(device.push(released["changes"], batchId: "b").json).to eq(released["answer"])
    expect(device.push(task, head: released["answer"]["head"])["cursorBefore"]).to eq(released["answer"]["cursorAfter"])
  end

  describe "in its database" do
    let(:server) { Server.new(postgres: nil, SECRET: released["secret"]) }

    # The fixture's links and sessions would expire as the years pass.
    def renew_deadlines(db)
      db[:account_verification_keys].update(email_last_sent: Time.now)
      %i[account_email_auth_keys account_password_reset_keys].each { db[_1].update(deadline: Time.now + 600) }
      db[:sessions].update(refreshed_ms: Time.now.to_i * 1000)
    end

    it "opens whole, with its sessions, passwords and mailed links" do
      FirstRelease.copy("updraft.sqlite3", server.env["DATA_DIR"])
      server.db { renew_deadlines(_1) }
      device = server.start.client
      device.sign_in("/auth/jwt-refresh", {refresh_token: released["refreshToken"]})

      expect_whole(device)
      # The first sign-in replaces the old hash.
      expect([73, 72, 73, 72].map { device.post("/auth/login", {email: "long@example.com", password: "x" * _1}).status }).to eq([401, 200, 401, 200])
      expect(released["links"].map { device.post("/auth/#{_1["action"]}", {key: _1["key"], password: "a new password"}).status }).to eq([200] * 3)
      expect(server.log_in("owner@example.com").pull.status).to eq(200)
      expect(device.put("/account/entitlement", {proSync: false})["proSync"]).to be(false)
    end
  end

  describe "in a backup" do
    let(:server) { Server.new }

    it "is restored whole, and the backup stays as it was" do
      backup = FirstRelease.copy("backup.sqlite3")

      expect { server.operator!("restore", backup) }.not_to change { File.binread(backup) }
      expect_whole(server.start.log_in("owner@example.com"))
    end
  end
end

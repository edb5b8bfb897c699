# frozen_string_literal: true

RSpec.describe "The daily backup" do
  # Made under the first release, and so with accounts from its first moment.
  let(:server) { Server.new(BACKUPS_KEPT: nil).tap { _1.operator!("restore", FirstRelease.copy("backup.sqlite3")) } }
  let(:folder) { File.join(server.env["DATA_DIR"], "backups") }

  after { server.stop }

  def health = server.client.get("/health").ok!.json

  it "is made once across processes, can be restored, and displaces only the oldest daily ones" do
    older = (1..8).map { "daily-2020-01-0#{_1}.sqlite3" }
    FileUtils.mkdir(folder)
    FileUtils.touch([*older, "mine.sqlite3", "daily-2020-01-09.sqlite3.1.partial"].map { File.join(folder, _1) })
    processes = [server, server.twin].each(&:launch).each(&:await)
    days = -> { processes.flat_map { _1.log.scan(/"event":"backup","day":"(.+?)"/) }.flatten }
    newest = "daily-#{wait_until { days.call.first }}.sqlite3"

    expect(Dir.children(folder)).to contain_exactly(*older.last(6), "mine.sqlite3", newest)
    expect(Server.new.operator!("restore", File.join(folder, newest))).to include("Accounts restored: 2")
    expect(days.call.tally.values).to all(eq(1))
    expect(health).to eq("status" => "ok")

    server.db { _1[:daily_backups].update(started_ms: 0) }
    expect(health).to eq("status" => "ok", "backup" => "stale")
    processes.last.stop
  end

  it "reports a failure in the log, at /health and to the operator, and tries again an hour later" do
    blocked = [0, 86_400].map { File.join(folder, "daily-#{(Time.now.utc + _1).strftime("%F")}.sqlite3") }
    FileUtils.mkdir_p(blocked)
    server.start
    wait_until { health["backup"] == "failed" }

    expect(server.log).to include("Backups::Daily::Failed", "Errno::EISDIR")
    expect(server.operator!("accounts")).to include("the daily backup has failed")

    server.stop
    FileUtils.rmdir(blocked)
    server.db { _1[:daily_backups].update(started_ms: Sequel[:started_ms] - 3_600_000) }
    server.start
    wait_until { server.log.include?('"event":"backup"') && !health.key?("backup") }
  end
end

# frozen_string_literal: true

RSpec.describe "Failures" do
  let(:collector) { NewRelicStandIn.new }
  let(:server) { Server.new(**collector.settings).start }

  after do
    server.stop
    collector.stop
  end

  # A constraint that the server does not expect, whose error quotes the row.
  def break_table = server.db { _1.run("CREATE UNIQUE INDEX confidential ON tasks (text)") }

  it "answers in JSON, writes nothing, and reports to the log and New Relic without anyone's text" do
    break_table
    wait_until { collector.calls.key?("connect") }
    response = device.push(task("a", text: "Confidential"), task("b", text: "Confidential"))
    expect(response).to be_refused(500, "server_error")
    expect(device.rows).to be_empty

    server.stop
    expect(collector.calls["error_data"].join).to include(response.headers["x-request-id"], "upsert.rb")
    expect(server.log.lines.grep(/"failure"/)).to match([include(response.headers["x-request-id"])])
    expect(collector.calls.values.join + server.log).not_to match(/confidential|UNIQUE constraint failed|#{device.email}/i)
  end

  it "answers the request in hand on SIGTERM, then ends with status 0" do
    device.get("/account").ok!
    pushing = stopping = nil
    server.db do |db|
      db.transaction do
        db[:accounts].update(pro_sync: true)
        pushing = Thread.new { device.push(task) }
        wait_until { pushing.status == "sleep" }
        sleep 0.3
        stopping = Thread.new { server.stop }
        sleep 0.3
      end
    end

    expect(pushing.value.status).to eq(200)
    expect(stopping.value.exitstatus).to eq(0)
    expect(server.db { _1[:tasks].count }).to eq(1)
  end
end

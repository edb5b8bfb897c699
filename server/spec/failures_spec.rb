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

  it "sends no part of a calendar that it cannot finish, and reports that without its address" do
    device.push(task("a", dueAt: Helpers::NOON), task("b", dueAt: Helpers::NOON)).ok!
    url = URI(device.post("/account/calendar")["url"])
    server.db { _1[:tasks].where(id: "b").update(due_at: "damaged") }
    wait_until { collector.calls.key?("connect") }
    expect(server.client.get(url.request_uri)).to be_refused(500, "server_error")

    server.stop
    expect(collector.calls["error_data"].join).to include("calendar_feed")
    expect(collector.calls.values.join + server.log).not_to include(url.query[-32..])
    expect(Dir.children(server.env["DATA_DIR"]).grep(/calendar/)).to be_empty
  end

  context "with a wrong New Relic key" do
    let(:server) { Server.new(**collector.settings, NEW_RELIC_LICENSE_KEY: "wrong" * 8).start }

    it "says so in the log, without the key" do
      wait_until { server.log.include?("does not accept NEW_RELIC_LICENSE_KEY") }

      expect(server.log).not_to include("wrong")
    end
  end

  it "answers the request in hand on SIGTERM, then ends with status 0" do
    body = JSON.generate(changes: [task])
    head = ["POST /sync HTTP/1.1", "Host: localhost", "Authorization: Bearer #{device.access_token}", "Content-Length: #{body.bytesize}"]
    socket = TCPSocket.new("127.0.0.1", server.env["PORT"])
    socket.write([*head, "Expect: 100-continue", "", ""].join("\r\n"))
    expect(socket.gets("\r\n\r\n")).to include("100 Continue")
    stopping = nil
    # The lock keeps the request unanswered until the server has begun to stop.
    server.db do |db|
      db.transaction do
        db[:accounts].update(pro_sync: true)
        socket.write(body)
        stopping = Thread.new { server.stop }
        wait_until { server.log.include?("Gracefully stopping") }
      end
    end

    expect(socket.read).to start_with("HTTP/1.1 200")
    expect(stopping.value.exitstatus).to eq(0)
    expect(server.db { _1[:tasks].count }).to eq(1)
  end
end

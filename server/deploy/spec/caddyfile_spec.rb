# frozen_string_literal: true

RSpec.describe "The shipped Caddyfile" do
  let(:server) { Server.new.start }
  let(:folder) { Server.scratch_folder }
  let(:port) { Server.reserve_port }
  let(:caller_address) { "127.0.0.77" }

  # On plain http and with no admin endpoint, Caddy asks no certificate authority and listens only on this port.
  def start_caddy(*upstreams)
    config = File.read(File.join(Server::ROOT, "deploy/Caddyfile"))
      .sub(/\A\{/, "{\nadmin off\nauto_https off")
      .sub("tasks.example.com {", "http://127.0.0.1:#{port} {\nbind 127.0.0.1")
      .sub("127.0.0.1:4401", upstreams.map { "127.0.0.1:#{_1.env["PORT"]}" }.join(" "))
    expect(config).to include("admin off", "bind 127.0.0.1").and satisfy { !_1.include?(":4401 ") }
    File.write(File.join(folder, "Caddyfile"), config)
    @caddy = Process.spawn({"HOME" => folder}, ENV.fetch("CADDY"), "run", :unsetenv_others => true, :chdir => folder, %i[out err] => File.join(folder, "log"))
    wait_until { log.include?("serving initial configuration") }
  end

  def log = File.read(File.join(folder, "log"))

  def send_raw(request, &) = TCPSocket.open("127.0.0.1", port, caller_address) { _1.tap { |socket| socket.write(request) }.then(&) }

  def head(line, *headers) = ["#{line} HTTP/1.1", "Host: 127.0.0.1:#{port}", "Referer: /account?key=unlogged", *headers, "", ""].join("\r\n")

  after do
    Process.kill("KILL", @caddy) && Process.wait(@caddy) if @caddy
    Server.running.dup.each { _1.stop("KILL") }
  end

  it "logs a failure's status, and no caller's address or query" do
    File.write(File.join(server.env["WEB_DIR"], "large.js"), "x" * 30_000_000)
    start_caddy(server)
    send_raw(head("GET /large.js?key=unlogged")) { _1.read(1000) }
    send_raw("#{head("POST /sync?key=unlogged", "Content-Length: 100", "Expect: 100-continue")}{") do |socket|
      socket.gets
      socket.setsockopt(Socket::Option.linger(true, 0))
    end
    server.stop("KILL")

    expect(send_raw(head("GET /auth/link?key=unlogged"), &:gets)).to match(/ 50[23] /)
    wait_until { log.match?(/"status":50[23]/) }
    expect(log).not_to include("unlogged", caller_address)
  end

  it "passes a calendar's polls on, and logs no address of one" do
    path = URI(device.post("/account/calendar")["url"]).request_uri
    start_caddy(server)
    calendar = Client.new("http://127.0.0.1:#{port}").tap { _1.timeout = 30 }
    tag = calendar.get(path).ok!.headers["etag"]
    expect(calendar.get(path, {}, "If-None-Match" => tag).status).to eq(304)
    server.stop("KILL")

    expect(calendar.get(path).status).to be_between(502, 503)
    wait_until { log.match?(/"status":50[23]/) }
    expect(log).not_to include(path[-32..])
  end

  it "serves every request while one of two processes is down" do
    other = server.twin.start
    start_caddy(server, other)
    device.url = "http://127.0.0.1:#{port}"
    device.timeout = 30
    other.stop("KILL")

    expect(Array.new(20) { device.pull.status }).to all(eq(200))
    # Caddy 2.6 cannot send a body twice, so a push depends on the health check.
    wait_until { log.scan("health_checker.active").size >= 2 }
    expect(Array.new(20) { device.push(task("t#{_1}")).status }).to all(eq(200))
  end
end

# frozen_string_literal: true

RSpec.describe "HTTP" do
  def preflight(origin)
    server.client.request("OPTIONS", "/sync", nil, "Origin" => origin, "Access-Control-Request-Method" => "POST", "Access-Control-Request-Headers" => "authorization,content-encoding,x-user-id")
  end

  it "lets the local web app in, with a cached preflight, and lets it read errors" do
    expect(preflight("http://localhost:4400").headers).to include(
      "access-control-allow-origin" => "http://localhost:4400", "access-control-max-age" => "86400", "access-control-allow-headers" => include("x-user-id")
    )
    expect(server.client.get("/sync", {}, "Origin" => "http://localhost:4400")).to have_attributes(status: 401, headers: include("access-control-allow-origin"))
  end

  it "keeps other origins out" do
    expect(preflight("http://localhost.example.com:4400").headers).not_to include("access-control-allow-origin")
  end

  it "marks answers as private" do
    expect(device.pull.headers).to include("cache-control" => "no-store", "x-content-type-options" => "nosniff", "referrer-policy" => "no-referrer")
  end

  it "answers in JSON whatever the request accepts" do
    expect([",;=,", "text/csv"].map { device.get("/account", {}, "Accept" => _1)["email"] }).to all(eq(device.email))
  end

  it "compresses only for those who ask" do
    device.push(task(notes: "x" * 1000)).ok!

    expect(["gzip, br", "identity", "gzip;q=0"].map { device.get("/sync", {}, "Accept-Encoding" => _1).headers["content-encoding"] }).to eq(["gzip", nil, nil])
  end

  it "logs each request as JSON under its id, with no text, address, key or token" do
    id = device.push(task(text: "Confidential")).headers["x-request-id"]
    device.push(task(Confidential: "\0"))
    device.get("/Confidential")
    key = server.link_for(device.email)["key"]
    device.get("/auth/link", {action: "verify-account", key:})

    expect(JSON.parse(server.log.lines.grep(/#{id}/).first)).to include("event" => "request", "method" => "POST", "path" => "/sync", "status" => 200)
    expect(server.log).not_to include("Confidential", device.email, key, device.access_token, Client::PASSWORD)
  end

  context "with one thread" do
    let(:server) { Server.new(THREADS: "1").start }

    after { server.stop }

    it "keeps nobody waiting for clients that ask for a large page or file and do not read it" do
      File.write(File.join(server.env["WEB_DIR"], "large.js"), "x" * 9_000_000)
      device.push(Array.new(300) { task("t#{_1}", notes: "\u0001" * 5000) }).ok!
      stalled = ["GET /sync HTTP/1.1\r\nAuthorization: Bearer #{device.access_token}", "GET /large.js HTTP/1.1"].to_h do |request|
        socket = TCPSocket.new("127.0.0.1", server.env["PORT"])
        socket.write("#{request}\r\nHost: localhost\r\nConnection: close\r\n\r\n")
        [socket, socket.gets("\r\n\r\n")[/content-length: (\d+)/i, 1].to_i]
      end
      device.get("/health").ok!

      # Had the server waited for its thread, it would have freed it by cutting a client off.
      expect(stalled.keys.map { _1.read.bytesize }).to eq(stalled.values)
      stalled.each_key(&:close)
    end
  end

  describe "the web app" do
    let(:browser) { server.client }
    let(:script) { "entry-#{"0" * 32}.js" }

    before { {"index.html" => "<p>App", script => "run()", "#{script}.gz" => Zlib.gzip("run()"), "sqlite.wasm" => "\0asm"}.each { |name, text| File.write(File.join(server.env["WEB_DIR"], name), text) } }

    it "is served on any screen's address, under its policy" do
      ["/", "/account?action=email-auth", "/task/abc"].each do |path|
        expect(browser.get(path, {}, "Accept" => "text/html")).to have_attributes(
          text: "<p>App", headers: include("cache-control" => "no-cache", "content-security-policy" => include("script-src 'self' 'wasm-unsafe-eval'"))
        )
      end
    end

    it "has its files typed, compressed and cached" do
      expect(browser.get("/#{script}")).to have_attributes(text: "run()", headers: include("cache-control" => include("immutable"), "content-encoding" => "gzip"))
      expect(browser.get("/sqlite.wasm").headers).to include("content-type" => "application/wasm")
    end

    it "hides no endpoint, and no missing file" do
      expect(browser.get("/account")).to be_refused(401, "invalid_token")
      expect(browser.get("/health", {}, "Accept" => "text/html").json).to eq("status" => "ok")
      expect(browser.get("/missing.js")).to be_refused(404, "not_found")
    end

    it "serves nothing from outside its folder" do
      outside = "#{File.basename(server.env["DATA_DIR"])}/secret"

      expect(["/../#{outside}", "/%2e%2e%2f#{outside}", "/%00"].map { browser.get(_1) }).to all(be_refused(404, "not_found"))
    end
  end
end

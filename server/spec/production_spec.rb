# frozen_string_literal: true

RSpec.describe "Production" do
  production = {HANAMI_ENV: "production", BILLING: nil, PASSWORD_COST: "10", SECRET: "s" * 32, PUBLIC_URL: "https://sync.example.com/"}

  before(:context) do
    @smtp = SMTPListener.new(starttls: false)
    @server = Server.new(**production, SMTP_URL: @smtp.url, MAIL_FROM: "").start
  end

  after(:context) do
    @server.stop
    @smtp.close
  end

  attr_reader :server

  it "refuses to start without its secret, address and mail settings, and repeats no value" do
    output, status = Server.new(postgres: nil, HANAMI_ENV: "production", DATABASE_URL: "mysql://user:hunter2@localhost", MAIL_FROM: "Updraft").operator("accounts")

    expect(status).not_to be_success
    expect(output).to include("SECRET: must be set", "PUBLIC_URL: must be set", "SMTP_URL: must be set", "PASSWORD_COST: must be", "DATABASE_URL: must be", "MAIL_FROM: must be")
    expect(output).not_to include("hunter2")
  end

  it "mails a link to its own address by SMTP, and does not believe an app's purchase" do
    email = new_email
    guest = server.client
    guest.post("/auth/create-account", {email:}, "Host" => "elsewhere.example", "X-Forwarded-Host" => "elsewhere.example").ok!
    mail = @smtp.received.last
    expect(mail).to match(to: ["<#{email}>"], data: include("From: Updraft <updraft@sync.example.com>", "https://sync.example.com/auth/link?action=verify-account&key="))

    guest.sign_in("/auth/verify-account", {key: mail[:data][/key=(\S+)/, 1], password: Client::PASSWORD})
    expect(guest.put("/account/entitlement", {proSync: true})).to be_refused(403, "billing_not_local")
    expect(guest.get("/account").json).to include("proSync" => false, "needsGrant" => true)
    expect(guest.pull).to be_refused(402, "sync_not_included")
    expect(Dir.children(server.env["DATA_DIR"])).not_to include("mail", "secret")
  end

  it "asks for https, and lets in only its own origin" do
    headers = %w[https://sync.example.com http://localhost:4400].map { server.client.get("/health", {}, "Origin" => _1).headers }

    expect(headers.map { _1["access-control-allow-origin"] }).to eq(["https://sync.example.com", nil])
    expect(headers).to all(include("strict-transport-security"))
  end

  it "logs only JSON" do
    expect(server.log.lines.map { JSON.parse(_1) }).to all(include("time", "level", "event"))
  end
end

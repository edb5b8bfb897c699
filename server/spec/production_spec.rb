# frozen_string_literal: true

require "midi-smtp-server"

RSpec.describe "Production" do
  mailbox = Class.new(MidiSmtpServer::Smtpd) do
    def received = @received ||= []

    def on_auth_event(_context, _authorization, user, password) = (password == "p@ss+") ? user : raise(MidiSmtpServer::Smtpd535Exception)

    def on_rcpt_to_event(_context, address) = address.include?("refused") ? raise(MidiSmtpServer::Smtpd550Exception) : nil

    def on_message_data_event(context) = received << {to: context[:envelope][:to], data: context[:message][:data].dup}
  end

  production = {HANAMI_ENV: "production", BILLING: nil, PASSWORD_COST: "10", SECRET: "s" * 32, PUBLIC_URL: "https://sync.example.com/"}

  before(:context) do
    @smtp_port = port = Server.reserve_port
    @smtp = mailbox.new(ports: port, hosts: "127.0.0.1", do_dns_reverse_lookup: false, auth_mode: :AUTH_REQUIRED, logger: Logger.new(nil)).tap(&:start)
    @server = Server.new(**production, SMTP_URL: "smtp://updraft:p%40ss+@127.0.0.1:#{port}").start
  end

  after(:context) do
    @server.stop
    @smtp.stop(wait_seconds_before_close: 0, gracefully: false)
  end

  attr_reader :server

  it "refuses to start without its secret, address and mail settings, and repeats no value" do
    output, status = Server.new(postgres: nil, HANAMI_ENV: "production", DATABASE_URL: "mysql://user:hunter2@localhost").operator("accounts")

    expect(status).not_to be_success
    expect(output).to include("SECRET: must be set", "PUBLIC_URL: must be set", "SMTP_URL: must be set", "PASSWORD_COST: must be", "DATABASE_URL: must be")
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
    expect(guest.pull).to be_refused(402, "sync_not_included")
    expect(Dir.children(server.env["DATA_DIR"])).not_to include("mail", "secret")
  end

  it "says so when the mail server refuses, without logging the address" do
    expect(server.client.post("/auth/create-account", {email: "refused@example.com"})).to be_refused(503, "mail_failed")
    expect(server.log).to include("Net::SMTPFatalError")
    expect(server.log).not_to include("refused@")
  end

  describe "mail that would cross a network" do
    let(:email) { new_email }
    # The same mailbox, behind TLS from the first byte.
    let(:smtps) do
      TLSListener.new do |client|
        TCPSocket.open("127.0.0.1", @smtp_port) do |plain|
          replies = Thread.new { plain.each_line { client.write(_1) } }.tap { _1.report_on_exception = false }
          client.each_line { plain.write(_1) }
          replies.kill
        end
      end
    end

    after { smtps.stop }

    def ask_for_mail(scheme, host, port, **settings)
      sender = Server.new(postgres: nil, SMTP_URL: "#{scheme}://updraft:p%40ss+@#{host}:#{port}", **settings).start
      status = sender.client.post("/auth/create-account", {email:}).status
      sender.stop
      {status:, delivered: @smtp.received.count { _1[:to] == ["<#{email}>"] }, log: sender.log}
    end

    it "goes by smtps to a trusted certificate" do
      expect(ask_for_mail("smtps", "localhost", smtps.port, SSL_CERT_FILE: smtps.certificate_path)).to include(status: 200, delivered: 1)
    end

    it "does not go to a certificate that nobody vouches for" do
      expect(ask_for_mail("smtps", "localhost", smtps.port)).to match(status: 503, delivered: 0, log: include("SSLError"))
    end

    it "does not go in the clear" do
      # The server does not know this short spelling of loopback, and treats it as any other host.
      expect(ask_for_mail("smtp", "127.1", @smtp_port)).to match(status: 503, delivered: 0, log: include("SMTPUnsupportedCommand"))
    end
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

# frozen_string_literal: true

RSpec.describe "Mail" do
  before(:context) do
    @smtp = SMTPListener.new(starttls: true)
    @server = Server.new(SMTP_URL: smtp.url("127.1"), SSL_CERT_FILE: smtp.certificate_path, RATE_LIMIT_FACTOR: "1", THREADS: "2").start
  end

  after(:context) do
    server.stop
    smtp.close
  end

  after do
    smtp.mechanisms = %w[LOGIN PLAIN]
    smtp.before_reply = nil
  end

  attr_reader :server, :smtp

  let(:email) { new_email }

  def ask(address = email) = server.client.tap { _1.timeout = 60 }.post("/auth/create-account", {email: address})

  it "goes through STARTTLS, by whichever authentication the mail server offers" do
    %w[LOGIN PLAIN].each do |mechanism|
      smtp.mechanisms = [mechanism]
      ask.ok!
    end

    expect(smtp.mails_to(email)).to match([include("/auth/link?action=verify-account")] * 2)
  end

  it "counts as sent although the mail server is slow to confirm it, and then fails to say goodbye" do
    smtp.before_reply = lambda do |line|
      sleep 4.2 if line == "."
      raise MidiSmtpServer::Smtpd451Exception if line == "QUIT"
    end

    expect([ask.status, smtp.mails_to(email).size]).to eq([200, 1])
  end

  it "keeps no other request waiting while the mail server is slow" do
    gate = Queue.new
    smtp.before_reply = ->(line) { gate.pop if line == "." }
    requests = Array.new(3) { Thread.new { ask(new_email).status } }
    wait_until(10) { gate.num_waiting == 3 }

    expect(server.client.get("/health").status).to eq(200)
    gate.close
    expect(requests.map(&:value)).to all(eq(200))
  end

  it "says so when refused, logs the reply's code but not the address, and uses up no limit" do
    expect(Array.new(6) { ask("refused@example.com") }).to all(be_refused(503, "mail_failed"))
    smtp.mechanisms = ["XOAUTH2"]
    ask

    expect(server.log).to include('"smtp":"550"', '"smtp":"504 5.7.4"')
    expect(server.log).not_to include("refused@")
  end

  describe "the operator's test" do
    def test_mail(url, trusted: true) = Server.new(postgres: nil, SMTP_URL: url, SSL_CERT_FILE: (smtp.certificate_path if trusted)).operator("test-mail", email)

    def fail_with(words) = match([include(words), have_attributes(success?: false)])

    it "prints the mail server's own words" do
      expect(test_mail(smtp.url).first).to start_with("Accepted for #{email}: 250")
      expect(test_mail(smtp.url(password: "wrong"))).to fail_with("535")
      expect(smtp.mails_to(email)).to match([include("Subject: Updraft can send mail")])
    end

    it "reaches another host only inside TLS, with a trusted certificate" do
      plain = SMTPListener.new(starttls: false)
      smtps = TLSListener.new do |client|
        TCPSocket.open("127.0.0.1", plain.ports.first) do |socket|
          replies = Thread.new { socket.each_line { client.write(_1) } }.tap { _1.report_on_exception = false }
          client.each_line { socket.write(_1) }
          replies.kill
        end
      end
      smtps_url = plain.url("localhost", scheme: "smtps", port: smtps.port)

      expect(test_mail(plain.url("127.1"))).to fail_with("STARTTLS is not supported")
      expect([smtp.url("127.1"), smtps_url].map { test_mail(_1, trusted: false) }).to all(fail_with("certificate verify failed"))
      expect { test_mail(smtps_url) }.to change { plain.mails_to(email).size + smtp.mails_to(email).size }.from(0).to(1)
    ensure
      smtps.stop
      plain.close
    end
  end
end

# frozen_string_literal: true

RSpec.describe "Signing in" do
  let(:guest) { server.client }
  let(:email) { device.email }

  def ask(path, address = email)
    guest.post("/auth/#{path}", {email: address}).ok!
    server.link_for(address)
  end

  def spend(link, password = "a new password") = guest.post("/auth/#{link["action"]}", {key: link["key"], password:})

  def log_in(password, address = email) = guest.post("/auth/login", {email: address, password:})

  def age(table, column, seconds)
    server.db { |db| db[table].where(id: db[:accounts].where(email: yield).select(:id)).update(column => Time.now.utc - seconds) }
  end

  it "creates an account whose password is chosen after the link, and that has no entitlement" do
    address = new_email
    guest.post("/auth/create-account", {email: " #{address.upcase} ", password: "an intruder's choice"}).ok!
    expect(log_in("an intruder's choice", address)).to be_refused(401, "invalid_login")

    guest.sign_in("/auth/verify-account", {key: server.link_for(address)["key"], password: "my own password"})
    expect(guest.get("/account").json).to match("userId" => be_a(String), "email" => address, "proSync" => false)
    expect(log_in("my own password", address.upcase).status).to eq(200)
  end

  it "gives one reply whether or not the account exists, and mails the link that fits" do
    {"create-account" => "email-auth", "email-auth-request" => "email-auth", "reset-password-request" => "reset-password"}.each do |path, action|
      addresses = [email, new_email]
      expect(addresses.map { guest.post("/auth/#{path}", {email: _1}).ok!.json }.uniq.size).to eq(1)
      expect(addresses.map { server.link_for(_1)["action"] }).to eq([action, "verify-account"])
    end
    expect(log_in("wrong").json).to eq(log_in("wrong", new_email).json)
  end

  it "spends each kind of key once, and only at its own endpoint" do
    [ask("create-account", new_email), ask("email-auth-request"), nil].each do |link|
      link ||= ask("reset-password-request")
      (%w[verify-account email-auth reset-password] - [link["action"]]).each do |action|
        expect(spend(link.merge("action" => action))).to be_refused(400, "invalid_key")
      end
      expect(spend(link.merge("key" => "#{link["key"]}x"))).to be_refused(400, "invalid_key")
      expect(spend(link).json.keys).to eq(%w[access_token refresh_token])
      expect(spend(link)).to be_refused(400, "invalid_key")
    end
  end

  it "refuses expired keys" do
    address = new_email
    links = [ask("create-account", address), ask("email-auth-request"), ask("reset-password-request")]
    age(:account_verification_keys, :email_last_sent, 24 * 3600 + 5) { address }
    %i[account_email_auth_keys account_password_reset_keys].each { age(_1, :deadline, 5) { email } }

    expect(links.map { spend(_1) }).to all(be_refused(400, "invalid_key"))
    expect(spend(ask("email-auth-request")).status).to eq(200)
  end

  it "gives a sign-in link 15 minutes from its latest mail, and keeps the earlier mail good" do
    first = ask("email-auth-request")
    age(:account_email_auth_keys, :deadline, -60) { email }
    ask("email-auth-request")

    deadline = server.db { |db| db[:account_email_auth_keys].where(id: first["key"][/\d+/].to_i).get(:deadline) }
    expect(deadline - Time.now).to be_between(14 * 60, 15 * 60)
    expect(spend(first).status).to eq(200)
  end

  it "keeps the key when the new password is refused" do
    link = ask("create-account", new_email)

    ["short", "é" * 1001].each { expect(spend(link, _1)).to be_refused(422, "invalid_field", field: "password") }
    expect(spend(link).status).to eq(200)
  end

  it "ends other sessions and the old password on a reset" do
    spend(ask("reset-password-request"), "caf\u00e9 au lait").ok!

    expect(device.get("/account")).to be_refused(401, "invalid_token")
    expect(log_in(Client::PASSWORD)).to be_refused(401, "invalid_login")
    expect(log_in("cafe\u0301 au lait").status).to eq(200)
  end

  it "takes a long password, and checks all of it" do
    ["x" * 72, "🪁" * 999].each do |password|
      spend(ask("reset-password-request"), password).ok!

      expect([password, "#{password}!", password.chop].map { log_in(_1).status }).to eq([200, 401, 401])
    end
  end

  it "gives no tokens for a password that was reset while it was being checked" do
    racing = Server.new(postgres: nil).start
    member = racing.sign_up
    racing.db { _1.run("CREATE TRIGGER reset AFTER INSERT ON sessions BEGIN UPDATE accounts SET password_hash = '$2a$04$#{"." * 53}'; END") }

    expect(member.post("/auth/login", {email: member.email, password: Client::PASSWORD})).to be_refused(401, "invalid_login")
    racing.stop
  end

  # Processor time, unlike the clock, does not depend on how busy the machine is.
  it "hashes a wrong password alike for a member, a stranger and an unfinished sign-up" do
    costly = Server.new(PASSWORD_COST: "12").start
    member = costly.sign_up
    unfinished = new_email.tap { member.post("/auth/create-account", {email: _1}).ok! }
    work = [member.email, new_email, unfinished].map do |address|
      before = costly.cpu_seconds
      expect(member.post("/auth/login", {email: address, password: "wrong"})).to be_refused(401, "invalid_login")
      costly.cpu_seconds - before
    end
    costly.stop

    expect(work.min).to be > work.max / 4
  end

  describe "the mailed page" do
    it "offers both apps, and spends nothing" do
      link = ask("email-auth-request")
      page = guest.get(server.mails_to(email).first[%r{/auth/link\S+}]).ok!
      query = "action=email-auth&amp;key=#{link["key"]}"

      expect(page.text).to include(%(href="updraft://account?#{query}"), %(href="http://localhost:4400/account?#{query}"))
      expect(spend(link).status).to eq(200)
    end

    it "repeats nothing from a mangled link" do
      page = guest.get("/auth/link", {action: "email-auth", key: "\"><b>1_#{"a" * 43}"})

      expect(page).to have_attributes(status: 400, text: include("This link is incomplete"))
      expect(page.text).not_to include("aaaa")
    end
  end
end

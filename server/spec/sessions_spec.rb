# frozen_string_literal: true

require "jwt"
require "openssl"

RSpec.describe "Sessions" do
  def refresh(token = device.refresh_token) = server.client.post("/auth/jwt-refresh", {refresh_token: token})

  def with_token(token)
    stranger = server.client.tap { _1.access_token = token }
    [stranger.pull, stranger.push(task), stranger.get("/account"), stranger.put("/account/entitlement", {proSync: true}), stranger.post("/auth/close-account")]
  end

  let(:claims) { JWT.decode(device.access_token, nil, false).first }

  it "refuses a missing, forged, unsigned or altered token, and a refresh token in its place" do
    header, _, signature = device.access_token.split(".")
    altered = [header, server.sign_up.access_token.split(".")[1], signature].join(".")

    [nil, "nonsense", "W10.e30.e30", JWT.encode(claims, "x" * 64, "HS256"), JWT.encode(claims, nil, "none"), altered, device.refresh_token].each do |token|
      expect(with_token(token)).to all(be_refused(401, "invalid_token"))
    end
    expect(refresh(device.access_token)).to be_refused(401, "invalid_token")
  end

  it "refuses an expired token, which a refresh replaces" do
    key = OpenSSL::HMAC.hexdigest("SHA256", File.read(File.join(server.env["DATA_DIR"], "secret")), "access tokens")

    expect(with_token(JWT.encode(claims.merge("exp" => Time.now.to_i - 1), key, "HS256"))).to all(be_refused(401, "expired_token"))
    device.sign_in("/auth/jwt-refresh", {refresh_token: device.refresh_token})
    expect(device.pull.status).to eq(200)
  end

  it "refuses an X-User-Id of another account" do
    expect(device.get("/sync", {}, "X-User-Id" => device.get("/account")["userId"]).status).to eq(200)
    expect(device.get("/sync", {}, "X-User-Id" => server.sign_up.get("/account")["userId"])).to be_refused(401, "wrong_user")
  end

  it "keeps a refresh token good until its successor is used" do
    token = device.refresh_token
    answers = Array.new(4) { Thread.new { refresh(token) } }.map(&:value)
    expect(answers.map(&:status)).to all(eq(200))

    expect(answers.map { refresh(_1["refresh_token"]).status }).to all(eq(200))
    expect(refresh(token)).to be_refused(401, "invalid_token")
  end

  it "ends one session on sign-out" do
    other = server.log_in(device.email)
    device.post("/auth/logout").ok!

    expect([*with_token(device.access_token), refresh]).to all(be_refused(401, "invalid_token"))
    expect(refresh.json).not_to include("accountDeleted")
    expect(other.pull.status).to eq(200)
  end

  it "erases everything of a deleted account, even one whose subscription has lapsed" do
    other = server.log_in(device.email)
    device.push(task, batchId: "b").ok!
    device.post("/auth/reset-password-request", {email: device.email}).ok!
    id = server.db { _1[:accounts].where(email: device.email).get(:id) }
    device.put("/account/entitlement", {proSync: false}).ok!
    device.post("/auth/close-account").ok!

    expect([*with_token(other.access_token), refresh]).to all(be_refused(401, "invalid_token"))
    expect(refresh(other.refresh_token).json).to include("accountDeleted" => true)
    server.db do |db|
      left = (db.tables - %i[daily_backups rate_limits schema_info]).reject { db[_1].where((db[_1].columns.include?(:user_id) ? :user_id : :id) => id).empty? }
      expect(left).to be_empty
    end
    expect(server.sign_up(device.email).rows).to be_empty
  end
end

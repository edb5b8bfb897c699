# frozen_string_literal: true

RSpec.describe "Rate limits" do
  before(:context) { @server = Server.new(RATE_LIMIT_FACTOR: "1").start }
  after(:context) { @server.stop }

  attr_reader :server

  let(:email) { device.email }
  let(:stranger) { new_network }

  def new_network = "2001:db8:#{SecureRandom.hex(2)}:#{SecureRandom.hex(2)}::1"

  def ask(ip, address = email) = device.post("/auth/reset-password-request", {email: address}, "X-Forwarded-For" => ip).status

  def log_in(ip, password = Client::PASSWORD) = device.post("/auth/login", {email:, password:}, "X-Forwarded-For" => ip).status

  it "stop a stranger who keeps on, and not the owner elsewhere" do
    expect(Array.new(20) { ask(stranger) }.tally).to eq(200 => 5, 429 => 15)
    expect(Array.new(60) { log_in(stranger, "wrong") }.tally).to eq(401 => 10, 429 => 50)

    expect([log_in(stranger), ask(new_network), log_in(new_network), log_in(stranger)]).to eq([429, 200, 200, 429])
  end

  it "stop strangers on many networks, and not the owner at home or with a link" do
    home = new_network.tap { log_in(_1) }
    20.times { ask(new_network) }
    expect(server.mails_to(email).count).to eq(15)
    expect(Array.new(60) { log_in(new_network, "wrong") }.tally).to eq(401 => 50, 429 => 10)

    expect([ask(home), log_in(home), log_in(new_network, "wrong")]).to eq([200, 200, 429])
    expect(device.post("/auth/reset-password", {key: server.link_for(email)["key"], password: "a new password"}, "X-Forwarded-For" => new_network).status).to eq(200)
  end

  it "count an inbox's aliases together, apart from the owner's own links" do
    expect(Array.new(8) { ask(stranger, email.sub("@", "+#{_1}@")) }.tally).to eq(200 => 5, 429 => 3)
    expect(Array.new(12) { ask(new_network, email.sub("@", "+x#{_1}@")) }.tally).to eq(200 => 10, 429 => 2)
    expect(ask(new_network)).to eq(200)

    expect(Array.new(6) { ask(stranger, "#{(+"updraft_test").insert(_1 + 1, ".")}@gmail.com") }.last(2)).to eq([200, 429])
  end
end

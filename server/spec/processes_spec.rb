# frozen_string_literal: true

RSpec.describe "Two processes on one database" do
  # Started together on an empty database, they race to migrate it.
  before(:context) { (@servers = Server.new(RATE_LIMIT_FACTOR: "1").then { [_1, _1.twin] }).each(&:launch).each(&:await) }
  after(:context) { @servers.each(&:stop) }

  def server = @servers.first

  def client_on(index) = @servers[index % 2].client.tap { _1.access_token = device.access_token }

  it "lets a reader skip no row, and one writer win each race" do
    writers = Array.new(4) { client_on(_1) }.each_with_index.map do |writer, index|
      Thread.new { Array.new(15) { |n| writer.push(task("#{index}-#{n}"), task("raced-#{n}", baseRev: nil)).ok!["accepted"] }.flatten }
    end
    seen = []
    cursor = nil
    loop do
      finished = writers.none?(&:alive?)
      page = device.pull(since: cursor, limit: 7).ok!
      seen.concat(page["changes"])
      cursor = page["cursor"]
      break if finished && !page["more"]
    end

    expect(seen.size).to eq(4 * 15 + 15)
    expect(seen.map { _1.slice("table", "id", "rev") }).to match_array(writers.flat_map(&:value))
  end

  it "stores a batch once when both receive it" do
    answers = Array.new(4) { client_on(_1) }.map { |client| Thread.new { client.push(task(baseRev: nil), batchId: "b").json } }.map(&:value)

    expect(answers.uniq).to match([include("accepted" => [anything])])
  end

  it "counts mails and passwords across both, alike with and without an account" do
    email = new_email
    mails = Array.new(6) { client_on(_1).post("/auth/email-auth-request", {email:}) }
    expect(mails.map(&:status)).to eq([200] * 5 + [429])
    expect(mails.last.headers["retry-after"].to_i).to be_between(1, 900)

    [device.email, email].each do |address|
      expect(Array.new(11) { client_on(_1).post("/auth/login", {email: address, password: "wrong"}).status }).to eq([401] * 10 + [429])
    end

    server.db { _1[:rate_limits].update(ends_ms: 0) }
    expect(device.post("/auth/email-auth-request", {email:}).status).to eq(200)
  end

  it "counts mails by the address that the proxy reports" do
    ask = ->(ip) { device.post("/auth/create-account", {email: new_email}, "X-Forwarded-For" => ip).status }

    expect(Array.new(51) { ask.call("2001:db8::#{_1 + 1}") }).to eq([200] * 50 + [429])
    expect(ask.call("192.0.2.1")).to eq(200)
  end
end

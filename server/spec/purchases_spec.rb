# frozen_string_literal: true

RSpec.describe "Purchases that apps report" do
  let(:phone) { server.sign_up(pro_sync: false) }
  let(:laptop) { server.log_in(phone.email) }

  def report(client, pro_sync, device_id = nil) = client.put("/account/entitlement", {proSync: pro_sync, deviceId: device_id}).ok!["proSync"]

  it "keep sync on until the last has ended, however often one is cancelled" do
    [phone, laptop].each { report(_1, true) }

    expect([phone, phone, laptop].map { report(_1, false) }).to eq([true, true, false])
  end

  it "follow a named device from one session to the next" do
    report(phone, true, "phone")
    report(laptop, true, "phone")

    expect([report(phone, false, "another"), report(laptop, false, "phone")]).to eq([true, false])
  end

  it "can be ended by an app that has since signed in again, or begun to name its device" do
    [phone, laptop].each { report(_1, true) }
    phone.post("/auth/logout").ok!

    expect([report(laptop, false, "laptop"), report(laptop, false, "laptop"), report(server.log_in(phone.email), false)]).to eq([true, true, false])
  end
end

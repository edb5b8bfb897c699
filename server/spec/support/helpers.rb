# frozen_string_literal: true

module Helpers
  NOON = "2027-01-01T12:00:00.000Z"
  LATER = "2027-01-01T13:00:00.000Z"

  def self.shared_server = @shared_server ||= Server.new.start

  # Examples share one server and keep apart by account. A group that needs other settings overrides this.
  def server = Helpers.shared_server

  def device = @device ||= server.sign_up

  def task(id = "t1", **fields) = {table: "task", id:, text: "Call plumber @home", updatedAt: NOON, **fields}

  def new_email = "#{SecureRandom.hex(6)}@example.com"

  def wait_until(seconds = 30)
    (seconds * 20).times do
      result = yield
      return result if result

      sleep 0.05
    end
    raise "Waited #{seconds} seconds in vain"
  end

  def be_refused(status, code, **details)
    have_attributes(status:, json: include("error" => be_a(String), "code" => code, **details.transform_keys(&:to_s)))
  end
end

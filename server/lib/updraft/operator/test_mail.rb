# frozen_string_literal: true

module Updraft
  module Operator
    class TestMail < Dry::CLI::Command
      desc "Send a test message with the server's mail settings"
      argument :email, required: true, desc: "Where to send it"

      def call(email:, **_others)
        address = Credentials.new({"email" => email}).email
        receipt = Hanami.app["mailer"].deliver(address, "Updraft can send mail", "This is a test from #{Hanami.app["settings"].server_address}.\n")
        puts "Accepted for #{address}: #{receipt}"
      rescue => error
        raise Failure, "The test mail failed (#{error.class}): #{error.message}"
      end
    end
  end
end

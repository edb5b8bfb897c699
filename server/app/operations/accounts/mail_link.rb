# frozen_string_literal: true

module Updraft
  module Operations
    module Accounts
      # Every address gets a mail and the same reply, so neither words nor timing tell who has an account.
      # An address without one gets the link that creates it.
      class MailLink
        include Deps["identity", "mailer", "throttle", "repos.account_repo"]

        def call(email, action, ip:)
          throttle.mail(email, ip) do
            mailer.deliver_link(email, identity.issue(account_repo.find_by_email(email) ? action : "verify-account", email))
          end
          {message: "Check your inbox: we have sent a link to that address."}
        end
      end
    end
  end
end

# frozen_string_literal: true

module Updraft
  class Routes < Hanami::Routes
    get "/health", to: "health.show"
    get "/health/alive", to: "health.alive"

    get "/sync", to: "sync.pull"
    post "/sync", to: "sync.push"

    get "/account", to: "account.show"
    get "/account/usage", to: "account.usage"
    put "/account/entitlement", to: "account.report_entitlement"

    get "/account/calendar", to: "calendar.show"
    post "/account/calendar", to: "calendar.create"
    post "/account/calendar/replace", to: "calendar.replace"
    post "/account/calendar/revoke", to: "calendar.revoke"
    get "/calendar.ics", to: "calendar.feed"

    post "/auth/create-account", to: "auth.request_sign_in_link"
    post "/auth/email-auth-request", to: "auth.request_sign_in_link"
    post "/auth/reset-password-request", to: "auth.request_reset_link"
    get "/auth/link", to: "auth.show_link"
    post "/auth/verify-account", to: "auth.verify_account"
    post "/auth/reset-password", to: "auth.reset_password"
    post "/auth/email-auth", to: "auth.email_auth"
    post "/auth/login", to: "auth.login"
    post "/auth/jwt-refresh", to: "auth.refresh"
    post "/auth/logout", to: "auth.logout"
    post "/auth/close-account", to: "auth.close_account"
  end
end

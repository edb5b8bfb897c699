# frozen_string_literal: true

# Rodauth as a library: it creates accounts, and issues and redeems mailed keys. Identity is its only caller.
# Its lockout is off, because it lets anyone lock an owner out; Throttle limits attempts instead.
Hanami.app.register_provider(:rodauth) do
  prepare { require "rodauth" }

  start do
    database, settings, secret, passwords = %w[db settings secret passwords].map { |name| target[name] }
    lifetimes = Updraft::Link::LIFETIMES

    rodauth = Rodauth.lib(render: false) do
      enable :login, :create_account, :verify_account, :email_auth, :reset_password

      db database
      domain URI(settings.server_address).host
      hmac_secret secret.key_for("mailed keys")
      account_password_hash_column :password_hash
      password_minimum_length Updraft::Credentials::PASSWORD_MIN_LENGTH
      # Credentials has limited them already, in characters.
      max_param_bytesize nil
      use_multi_phase_login? false
      verify_account_set_password? true
      require_mail? false
      already_logged_in { raise "Internal requests carry no session" }

      set_deadline_values? true
      email_auth_deadline_interval(seconds: lifetimes.fetch("email-auth"))
      reset_password_deadline_interval(seconds: lifetimes.fetch("reset-password"))

      before_create_account { account.merge!(public_id: SecureRandom.uuid, head: Updraft::Head.generate) }

      # Keys are handed back rather than mailed, so that no transaction waits for a mail server.
      # A key that is asked for again stays the same, and gets its whole lifetime anew.
      send_verify_account_email { return_key(verify_account_key_value) }
      send_email_auth_email { return_key(email_auth_key_value) }
      send_reset_password_email { return_key(reset_password_key_value) }
      after_email_auth_request { email_auth_ds.update(deadline: Time.now + lifetimes.fetch("email-auth")) }
      after_reset_password_request { password_reset_ds.update(deadline: Time.now + lifetimes.fetch("reset-password")) }
      before_verify_account do
        handle_invalid_verify_account_key if get_verify_account_email_last_sent < Time.now - lifetimes.fetch("verify-account")
      end

      # Hashing takes a quarter of a second, so it happens before the transaction that stores the hash.
      before_verify_account_route { password_hash(param("password")) }
      before_reset_password_route { password_hash(param("password")) }
      password_hash { |password| @password_hash ||= passwords.hash_of(password) }
      # Only a reset asks this, to refuse the old password. Choosing it again is allowed.
      password_match? { |_password| false }

      after_verify_account { _set_internal_request_return_value(account_id) }
      after_reset_password { _set_internal_request_return_value(account_id) }

      auth_class_eval do
        def return_key(key) = _set_internal_request_return_value(token_param_value(key))

        # Throttle limits mails, alike for addresses with and without an account.
        def verify_account_email_recently_sent? = false

        def email_auth_email_recently_sent? = false

        def reset_password_email_recently_sent? = false
      end
    end

    register "rodauth", rodauth
  end
end

# frozen_string_literal: true

require_relative "../lib/updraft/setting_types"

module Updraft
  # Each setting is the environment variable of the same name in capitals; docs/hosting.md describes them.
  class Settings < Hanami::Settings
    production = Hanami.env?(:production)
    root = File.dirname(__FILE__, 2)

    setting :data_dir, default: File.join(root, "data"), constructor: SettingTypes.path
    setting :web_dir, default: File.join(root, "../dist"), constructor: SettingTypes.path
    setting :database_url, constructor: SettingTypes.url(%w[postgres postgresql])
    setting :secret, constructor: SettingTypes.secret(required: production)
    setting :public_url, constructor: SettingTypes.address(required: production)
    setting :app_url, default: ("http://localhost:4400" unless production), constructor: SettingTypes.address
    setting :smtp_url, constructor: SettingTypes.url(%w[smtp smtps], required: production && ENV["MAIL_DIR"].to_s.empty?)
    setting :mail_dir, constructor: SettingTypes.path
    setting :backup_dir, constructor: SettingTypes.path
    setting :mail_from, constructor: SettingTypes.mailbox
    setting :billing, default: "operator", constructor: SettingTypes.one_of(%w[operator local])
    setting :new_relic_license_key

    setting :port, default: 4401, constructor: SettingTypes.integer(1..65_535)
    setting :threads, default: 5, constructor: SettingTypes.integer(1..64)
    setting :storage_limit_mb, default: 500, constructor: SettingTypes.integer(1..1_000_000)
    setting :backups_kept, default: 7, constructor: SettingTypes.integer(0..1000)
    setting :rate_limit_factor, default: 1, constructor: SettingTypes.integer(1..1_000_000)
    setting :password_cost, default: 12, constructor: SettingTypes.integer((production ? 10 : 4)..16)
    setting :access_token_seconds, default: 900, constructor: SettingTypes.integer(1..86_400)

    def server_address = public_url || "http://localhost:#{port}"

    def app_address = app_url || server_address

    def database_location = database_url || sqlite_path

    def sqlite_path = File.join(data_dir, "updraft.sqlite3")

    def backup_folder = backup_dir || File.join(data_dir, "backups")

    def mail_folder = mail_dir || File.join(data_dir, "mail")

    def local_billing? = billing == "local"

    def app_origin?(origin)
      origin == app_address || (!Hanami.env?(:production) && origin.match?(%r{\Ahttp://(localhost|127\.0\.0\.1):\d+\z}))
    end
  end
end

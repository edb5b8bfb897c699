# frozen_string_literal: true

Sequel.migration do
  change do
    # `rev` and every `*_ms` column count milliseconds since 1970. The times of synced rows are ISO text, as on the wire.
    create_table(:accounts) do
      primary_key :id, type: :Bignum
      column :public_id, :text, null: false, unique: true
      column :email, :text, null: false, unique: true
      column :status_id, :integer, null: false
      column :password_hash, :text
      column :pro_sync, :boolean, null: false, default: false
      column :rev, :bigint, null: false, default: 0
      column :head, :text, null: false
      column :stored_bytes, :bigint, null: false, default: 0
    end

    rodauth_table = lambda do |name, &columns|
      create_table(name) do
        foreign_key :id, :accounts, type: :bigint, primary_key: true, on_delete: :cascade
        instance_eval(&columns)
      end
    end

    rodauth_table.call(:account_verification_keys) do
      column :key, :text, null: false
      column :email_last_sent, DateTime, null: false, default: Sequel::CURRENT_TIMESTAMP
    end

    %i[account_email_auth_keys account_password_reset_keys account_lockouts].each do |name|
      rodauth_table.call(name) do
        column :key, :text, null: false
        column :deadline, DateTime, null: false
        column :email_last_sent, DateTime, default: Sequel::CURRENT_TIMESTAMP
      end
    end

    rodauth_table.call(:account_login_failures) { column :number, :integer, null: false, default: 1 }

    create_table(:sessions) do
      column :id, :text, primary_key: true
      foreign_key :user_id, :accounts, type: :bigint, null: false, on_delete: :cascade, index: true
      column :generation, :bigint, null: false
      column :refreshed_ms, :bigint, null: false, index: true
    end

    create_table(:rate_limits) do
      column :key, :text, primary_key: true
      column :count, :integer, null: false
      column :ends_ms, :bigint, null: false, index: true
    end

    create_table(:past_heads) do
      foreign_key :user_id, :accounts, type: :bigint, on_delete: :cascade
      column :head, :text
      primary_key %i[user_id head]
    end

    create_table(:batches) do
      foreign_key :user_id, :accounts, type: :bigint, on_delete: :cascade
      column :digest, :text
      column :session_id, :text, null: false
      column :stored_ms, :bigint, null: false
      column :expires_ms, :bigint, null: false, index: true
      column :answer, File, null: false
      primary_key %i[user_id digest]
    end

    # A purged row keeps only its id, rev and deleted_at, so the other columns allow null.
    # user_id is no foreign key, which PostgreSQL would check row by row: the account's lock does that job.
    synced_table = lambda do |name, &columns|
      create_table(name) do
        column :user_id, :bigint, null: false
        column :id, :text, null: false
        column :rev, :bigint, null: false
        column :bytes, :integer, null: false
        column :purged, :boolean, null: false
        column :delete_stored_ms, :bigint
        column :updated_at, :text
        column :deleted_at, :text
        column :stamps, :text
        instance_eval(&columns)
        column :unknown_fields, :text
        primary_key %i[user_id id]
        # Every rev is above 0. The condition keeps planners from choosing this index for a search by id.
        index %i[user_id rev], where: Sequel[:rev] > 0
        index :delete_stored_ms, where: Sequel.~(delete_stored_ms: nil)
      end
    end

    synced_table.call(:tasks) do
      %i[parent_id text notes status due_at snoozed_until moved_at repeat created_at completed_at].each { |name| column name, :text }
      column :manual_bias, Float
      column :sort_key, Float
    end

    synced_table.call(:keywords) do
      column :name, :text
      column :elevation, Float
      column :tracked, :boolean
      column :created_at, :text
    end

    synced_table.call(:tags) do
      column :name, :text
      column :created_at, :text
    end

    synced_table.call(:saved_views) do
      column :name, :text
      column :filter, :text
      column :position, Float
      column :created_at, :text
    end

    synced_table.call(:activity_events) do
      %i[type task_id at detail].each { |name| column name, :text }
      column :local_hour, :integer
      column :weekday, :integer
    end

    synced_table.call(:text_copies) do
      %i[task_id field value created_at].each { |name| column name, :text }
    end
  end
end

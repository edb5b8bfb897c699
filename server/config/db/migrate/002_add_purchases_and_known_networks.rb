# frozen_string_literal: true

Sequel.migration do
  up do
    drop_table :account_lockouts, :account_login_failures

    create_table(:known_networks) do
      column :digest, :text, primary_key: true
      foreign_key :user_id, :accounts, type: :bigint, null: false, on_delete: :cascade, index: true
      column :signed_in_ms, :bigint, null: false, index: true
    end

    create_table(:purchases) do
      foreign_key :user_id, :accounts, type: :bigint, on_delete: :cascade
      column :source, :text
      column :source_id, :text
      column :active, :boolean, null: false
      column :reported_ms, :bigint, null: false
      primary_key %i[user_id source source_id]
    end

    # Who bought these is unknown, so each counts as the purchase of a session that has ended.
    self[:purchases].insert(%i[user_id source source_id active reported_ms], self[:accounts].where(pro_sync: true).select(:id, "session", "", :pro_sync, 0))
  end
end

# frozen_string_literal: true

Sequel.migration do
  change do
    create_table(:daily_backups) do
      column :day, :text, primary_key: true
      column :state, :text, null: false
      column :started_ms, :bigint, null: false
    end
  end
end

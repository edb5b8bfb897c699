# frozen_string_literal: true

Sequel.migration do
  up do
    alter_table(:past_heads) do
      add_column :number, :bigint, null: false, default: 0
      add_column :replaced_ms, :bigint, null: false, default: 0
    end
    self[:past_heads].update(replaced_ms: Time.now.to_i * 1000)
    add_index :past_heads, %i[user_id number]
    add_index :past_heads, :replaced_ms
  end
end

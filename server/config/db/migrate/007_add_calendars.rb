# frozen_string_literal: true

Sequel.migration do
  up do
    create_table(:calendars) do
      column :id, :text, primary_key: true
      foreign_key :user_id, :accounts, type: :bigint, null: false, on_delete: :cascade, unique: true
    end

    add_index :tasks, %i[user_id rev], name: :tasks_due_index, where: Sequel.&({status: "open", deleted_at: nil}, Sequel.~(due_at: nil))
  end
end

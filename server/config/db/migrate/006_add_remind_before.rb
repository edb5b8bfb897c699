# frozen_string_literal: true

Sequel.migration do
  up do
    add_column :tasks, :remind_before, :integer
  end
end

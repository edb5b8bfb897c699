# frozen_string_literal: true

Sequel.migration do
  up do
    add_column :tasks, :planned_at, :text
    add_column :tasks, :today_place, :text
    add_column :tasks, :dismissed_at, :text
    add_column :keywords, :parks, :boolean
  end
end

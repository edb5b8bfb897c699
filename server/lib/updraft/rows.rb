# frozen_string_literal: true

module Updraft
  # The synced tables: what a row of each may hold. The server checks shapes, and knows nothing of ranking or trees.
  module Rows
    id = Types::ID
    instant = Types::Time.new
    number = Types::Number.new(-Float::MAX..Float::MAX)
    name = Types::Name.new(1..40)
    created_at = Field.new("createdAt", instant) { |record| record[:updated_at] }

    TABLES = [
      Table.new("task", :tasks, [
        Field.nullable("parentId", id),
        Field.new("text", Types::Text.new(1..500)),
        Field.new("notes", Types::Text.new(0..5000), default: ""),
        Field.new("status", Types::Choice.new(%w[open done]), default: "open"),
        Field.nullable("dueAt", Types::TimeOrDate.new),
        Field.nullable("snoozedUntil", instant),
        Field.new("manualBias", number, default: 0.0),
        Field.nullable("movedAt", instant),
        Field.nullable("repeat", Types::Json.new(2 * 1024)),
        created_at,
        Field.new("sortKey", number) { |record| 1e13 - Instant.to_ms(record[:created_at]) },
        Field.nullable("completedAt", instant)
      ]),
      Table.new("keyword", :keywords, [
        Field.new("name", name),
        Field.new("elevation", Types::Number.new(0.0..10.0), default: 5.0),
        Field.new("tracked", Types::Boolean.new, default: true),
        created_at
      ]),
      Table.new("tag", :tags, [Field.new("name", name), created_at]),
      Table.new("savedView", :saved_views, [
        Field.new("name", Types::Text.new(1..60)),
        Field.new("filter", Types::Json.new(16 * 1024), default: "{}"),
        Field.new("position", number, default: 0.0),
        created_at
      ]),
      Table.new("activityEvent", :activity_events, [
        Field.new("type", Types::Choice.new(%w[created completed reopened moved snoozed deleted restored elevation])),
        Field.nullable("taskId", id),
        Field.new("at", instant),
        Field.new("localHour", Types::Whole.new(0..23)),
        Field.new("weekday", Types::Whole.new(0..6)),
        Field.nullable("detail", Types::Json.new(16 * 1024))
      ]),
      Table.new("textCopy", :text_copies, [
        Field.new("taskId", id),
        Field.new("field", Types::Choice.new(%w[text notes])),
        Field.new("value", Types::Text.new(0..5000)),
        created_at
      ])
    ].to_h { |table| [table.name, table] }.freeze
  end
end

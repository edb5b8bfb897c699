import { MIGRATIONS as PRESENT } from "@/core/db/migrations/migrations";

export const MIGRATIONS = [
  ...PRESENT,
  {
    sql: `
ALTER TABLE task ADD COLUMN estimate INTEGER;
CREATE TABLE comment (
  id TEXT NOT NULL UNIQUE, taskId TEXT NOT NULL, body TEXT NOT NULL, createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL, deletedAt INTEGER, stamps TEXT NOT NULL, pending INTEGER NOT NULL, rev TEXT, base TEXT, extra TEXT
);`,
    rebuildsDerived: true,
  },
];

export const SERVER_MIGRATION = `
Sequel.migration do
  change do
    add_column :tasks, :estimate, :integer
    create_table(:comments) do
      %i[user_id rev bytes delete_stored_ms].each { |name| column name, :bigint }
      %i[id updated_at deleted_at stamps unknown_fields task_id body created_at].each { |name| column name, :text }
      column :purged, :boolean
      primary_key %i[user_id id]
    end
  end
end
`;

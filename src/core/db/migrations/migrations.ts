// A migration is frozen text: it takes nothing from the rest of the code, and never changes once it is released.
import { FIRST_SCHEMA } from "./first-schema";

export interface Migration {
  sql: string;
  /** Has all that is derived from the records worked out anew, by the present code, after the last migration. */
  rebuildsDerived?: true;
}

/** A database's `user_version` is the number of these that it has had. */
export const MIGRATIONS: readonly Migration[] = [
  { sql: FIRST_SCHEMA },
  {
    // An index that lists event types could not serve a query that knows one more.
    sql: `
DROP INDEX eventByTask;
CREATE INDEX eventByTask ON activityEvent (taskId) WHERE deletedAt IS NULL;`,
  },
  {
    sql: `
ALTER TABLE task ADD COLUMN plannedAt INTEGER;
ALTER TABLE task ADD COLUMN todayPlace TEXT;
ALTER TABLE task ADD COLUMN dismissedAt INTEGER;
ALTER TABLE keyword ADD COLUMN parks INTEGER;
-- With these columns, Today is put in order without reading a task.
DROP INDEX taskByDeadline;
CREATE INDEX taskByDeadline ON task (overdue, deadline, sortKey, asleep, snoozedUntil, groupId, dueAt, todayPlace, createdAt, id)
  WHERE deadline IS NOT NULL AND layer < 2;
CREATE INDEX taskByPlan ON task (plannedAt) WHERE plannedAt IS NOT NULL AND layer < 2;
CREATE INDEX taskByAge ON task (layer, createdAt, groupId, asleep) WHERE deletedAt IS NULL;`,
  },
  {
    sql: `
ALTER TABLE task ADD COLUMN remindBefore INTEGER;
CREATE INDEX taskByReminder ON task (deadline - remindBefore * 60000) WHERE remindBefore IS NOT NULL AND layer < 2;`,
  },
  // Joined tokens and Turkish İ are read anew, and search folds typographic punctuation.
  { sql: "", rebuildsDerived: true },
  { sql: "CREATE INDEX taskByRepeat ON task (deadline) WHERE repeat IS NOT NULL AND layer < 2;" },
];

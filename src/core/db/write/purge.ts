import sql, { raw, type Sql } from "sql-template-tag";

import { DAY_MS } from "@/core/domain/dates/due";
import { type Instant, type Records, type Table, type TextCopy, TABLES } from "@/core/domain/records/records";

import type { Session } from "../engine/session";
import { recordsWhere } from "../tables";
import type { Transaction } from "./transaction";

export const KEEP_DELETED_DAYS = 30;

/** Deletes from before this time are due to be purged. */
export const purgeCutoff = (now: Instant): Instant => now - KEEP_DELETED_DAYS * DAY_MS;

const STILL_CARRIED: Partial<Record<Table, Sql>> = {
  keyword: sql`EXISTS (SELECT 1 FROM groupKeyword WHERE keyword = t.id)`,
  tag: sql`EXISTS (SELECT 1 FROM taskTag WHERE tag = t.id)`,
};

/** Erases what was deleted more than 30 days ago. Of a delete that no server has heard of, the id is kept. */
export async function purgeDeleted(tx: Transaction): Promise<void> {
  for (const table of TABLES) {
    const expired = sql`FROM ${raw(table)} AS t
      WHERE t.deletedAt < ${purgeCutoff(tx.now)} AND NOT ${STILL_CARRIED[table] ?? raw("0")}`;
    // A synced task's copies wait until a pull shows that no other device has brought it back.
    const orphaned = sql`DELETE FROM textCopy WHERE rev IS NULL AND taskId IN (SELECT t.id ${expired} AND t.rev IS NULL)`;
    if ((await tx.value(sql`SELECT 1 ${expired} LIMIT 1`)) === null) continue;
    await tx.run(sql`INSERT OR REPLACE INTO unsentDelete
      SELECT ${table}, t.id, max(t.deletedAt, coalesce(t.stamps ->> 'deletedAt', 0)), t.rev ${expired} AND t.pending`);
    if (table === "task") await tx.run(orphaned);
    await tx.run(sql`DELETE ${expired}`);
    tx.changed.add(table);
  }
}

/** Keywords or tags that were deleted before a time, and that a live task carries all the same. */
export function carriedThoughDeleted<T extends Table>(db: Session, table: T, before: Instant): Promise<Records[T][]> {
  return recordsWhere(db, table, sql`t.deletedAt < ${before} AND ${STILL_CARRIED[table] ?? raw("0")}`);
}

export function copiesOfPurgedTasks(db: Session): Promise<TextCopy[]> {
  return recordsWhere(db, "textCopy", sql`t.deletedAt IS NULL AND NOT EXISTS (SELECT 1 FROM task WHERE id = t.taskId)`);
}

import sql, { join, raw, type Sql } from "sql-template-tag";

import { WITHDRAWN_AT } from "@/core/domain/merge/withdrawn";
import { type Instant, type Records, type Table, type TextCopy, TABLES } from "@/core/domain/records/records";

import { listOf, type Session } from "../engine/session";
import { recordsWhere } from "../tables";
import { DELETE_STAMP, IS_CARRIED, IS_LOCAL_ONLY } from "./local-only";
import type { Transaction } from "./transaction";

const isCarried = (table: Table): Sql => IS_CARRIED[table] ?? raw("0");

const deletedRows = (table: Table, condition: Sql): Sql =>
  sql`FROM ${raw(table)} AS t WHERE t.deletedAt IS NOT NULL AND ${condition} AND NOT ${isCarried(table)}`;

/** Of a delete that has not been sent, the id is kept. */
async function eraseDeleted(tx: Transaction, table: Table, condition: Sql): Promise<void> {
  const rows = deletedRows(table, condition);
  if ((await tx.value(sql`SELECT 1 ${rows} LIMIT 1`)) === null) return;
  await tx.run(sql`INSERT OR REPLACE INTO unsentDelete
    SELECT ${table}, t.id, ${DELETE_STAMP}, t.rev ${rows} AND t.pending AND (t.rev IS NOT NULL OR t.deletedAt <> ${WITHDRAWN_AT})`);
  // A synced task's copies wait until a pull shows that no other device has restored it.
  if (table === "task")
    await tx.run(sql`DELETE FROM textCopy WHERE rev IS NULL AND taskId IN (SELECT t.id ${rows} AND t.rev IS NULL)`);
  await tx.run(sql`DELETE ${rows}`);
  tx.changed.add(table);
}

export async function purgeDeletedBefore(tx: Transaction, cutoff: Instant, which: "all" | "local-only"): Promise<void> {
  const condition = sql`t.deletedAt < ${cutoff} AND ${which === "all" ? raw("1") : IS_LOCAL_ONLY}`;
  for (const table of TABLES) await eraseDeleted(tx, table, condition);
}

/** Erases the deletes that the server stored up to a revision. */
export async function purgeSyncedUpTo(tx: Transaction, rev: string): Promise<void> {
  for (const table of TABLES) await eraseDeleted(tx, table, sql`NOT t.pending AND t.rev <= ${rev}`);
}

export async function purgeById(tx: Transaction, table: Table, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await eraseDeleted(tx, table, sql`t.id IN ${listOf(ids)}`);
}

/** Oldest first. */
export function revsOfSyncedDeletes(db: Session): Promise<string[]> {
  const revs = TABLES.map(
    (table) => sql`SELECT json_quote(t.rev) AS item ${deletedRows(table, raw("NOT t.pending AND t.rev IS NOT NULL"))}`,
  );
  return db.jsonRows(sql`${join(revs, " UNION ALL ")} ORDER BY item LIMIT -1`);
}

export function latestDelete(db: Session): Promise<Instant | null> {
  return db.value(sql`SELECT max(deletedAt) FROM task WHERE deletedAt > ${WITHDRAWN_AT}`);
}

/** Keywords or tags that a live task carries, though they were deleted before a time, or outside the account. */
export function carriedThoughDeleted<T extends Table>(db: Session, table: T, before: Instant): Promise<Records[T][]> {
  return recordsWhere(
    db,
    table,
    sql`t.deletedAt IS NOT NULL AND (t.deletedAt < ${before} OR ${IS_LOCAL_ONLY}) AND ${isCarried(table)}`,
  );
}

export function copiesOfPurgedTasks(db: Session): Promise<TextCopy[]> {
  return recordsWhere(
    db,
    "textCopy",
    sql`t.deletedAt IS NULL AND NOT ${IS_LOCAL_ONLY} AND NOT EXISTS (SELECT 1 FROM task WHERE id = t.taskId)`,
  );
}

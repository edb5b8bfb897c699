// Rows that stay on this device when it joins an account: what was deleted outside that account, and what belongs to it.
import sql, { join, raw, type Sql } from "sql-template-tag";

import { withdrawn } from "@/core/domain/merge/withdrawn";
import { type Instant, type Table, TABLES } from "@/core/domain/records/records";

import { listOf, type Session } from "../engine/session";
import { recordsWhere } from "../tables";
import type { Transaction } from "./transaction";

/** These two are for a row called `t`. */
export const IS_LOCAL_ONLY = raw("(t.rev IS NULL AND NOT t.pending)");
export const DELETE_STAMP = raw("max(t.deletedAt, coalesce(t.stamps ->> 'deletedAt', 0))");

const TABLES_OF_A_TASK = ["activityEvent", "textCopy"] as const;

export type DeleteKey = [table: Table, id: string, stamp: Instant];

export function unsentDeleteKeys(db: Session): Promise<DeleteKey[]> {
  const pending = TABLES.map(
    (table) => sql`SELECT json_array(${table}, t.id, ${DELETE_STAMP}) AS item
      FROM ${raw(table)} t WHERE t.pending AND t.deletedAt IS NOT NULL`,
  );
  return db.jsonRows(
    join([...pending, sql`SELECT json_array(tableName, id, deletedAt) FROM unsentDelete`], " UNION ALL "),
  );
}

const TASK_IS_NOT_SENT = sql`t.taskId IS NOT NULL
  AND NOT EXISTS (SELECT 1 FROM task WHERE id = t.taskId AND (pending OR rev IS NOT NULL))
  AND NOT EXISTS (SELECT 1 FROM unsentDelete WHERE tableName = 'task' AND id = t.taskId)`;

/** An event's detail names keywords in its lists, and in a rename. */
const NAMES_GONE_KEYWORD = sql`t.type IN ('moved', 'elevation') AND EXISTS (
  SELECT 1 FROM json_tree(t.detail) part WHERE part.type = 'text' AND (typeof(part.key) = 'integer' OR part.path = '$.renamed')
    AND NOT EXISTS (SELECT 1 FROM keyword k WHERE k.id = part.atom AND (k.pending OR k.rev IS NOT NULL)))`;

export const IS_CARRIED: Partial<Record<Table, Sql>> = {
  keyword: sql`EXISTS (SELECT 1 FROM groupKeyword WHERE keyword = t.id)`,
  tag: sql`EXISTS (SELECT 1 FROM taskTag WHERE tag = t.id)`,
};

/**
 * Makes local-only every unsent delete but `sendable`, the history and text copies of those tasks, and the keywords and
 * tags that no task carries. `keepsRevs` says that the rows' revisions are this account's. Gives whether there were any.
 */
export async function keepDeletedLocal(
  tx: Transaction,
  sendable: readonly DeleteKey[],
  keepsRevs: boolean,
): Promise<boolean> {
  const [isUnsent, isNew] = keepsRevs ? [raw("t.pending"), raw("t.pending AND t.rev IS NULL")] : [raw("1"), raw("1")];
  let count = 0;
  async function keepLocal(table: Table, condition: Sql, deletedAt: Instant | null = null): Promise<void> {
    await tx.run(sql`UPDATE ${raw(table)} AS t SET pending = 0, rev = NULL, base = NULL, deletedAt = coalesce(deletedAt, ${deletedAt})
      WHERE ${condition} AND NOT ${IS_LOCAL_ONLY}`);
    await countChanges(table);
  }
  async function countChanges(table: Table): Promise<void> {
    const changes = (await tx.value<number>(sql`SELECT changes()`)) ?? 0;
    if (changes > 0) tx.changed.add(table);
    count += changes;
  }

  for (const table of TABLES) {
    const keys = listOf(sendable.flatMap(([name, id, stamp]) => (name === table ? `${id} ${stamp}` : [])));
    await keepLocal(
      table,
      sql`${isUnsent} AND t.deletedAt IS NOT NULL AND t.id || ' ' || ${DELETE_STAMP} NOT IN ${keys}`,
    );
    await tx.run(sql`DELETE FROM unsentDelete WHERE tableName = ${table} AND id || ' ' || deletedAt NOT IN ${keys}`);
    await countChanges(table);
    const isCarried = IS_CARRIED[table];
    if (isCarried) await keepLocal(table, sql`${isNew} AND NOT ${isCarried}`, tx.now);
  }
  for (const table of TABLES_OF_A_TASK) await keepLocal(table, sql`${isNew} AND ${TASK_IS_NOT_SENT}`);
  await keepLocal("activityEvent", sql`${isNew} AND ${NAMES_GONE_KEYWORD}`);
  if (tx.changed.has("keyword")) await tx.reloadKeywords();
  return count > 0;
}

const belongingTo = (taskIds: readonly string[]): Sql =>
  sql`t.taskId IN ${listOf(taskIds)} AND t.deletedAt IS NULL AND ${IS_LOCAL_ONLY}`;

/** For tasks that are being sent after all, because somebody restored them. */
export async function sendHistoryOf(tx: Transaction, taskIds: readonly string[]): Promise<void> {
  if (taskIds.length === 0) return;
  for (const table of TABLES_OF_A_TASK)
    await tx.run(sql`UPDATE ${raw(table)} AS t SET pending = 1 WHERE ${belongingTo(taskIds)}`);
}

/** For local-only tasks that the account's rows have replaced, whose history here no longer matches them. */
export async function dropHistoryOf(tx: Transaction, taskIds: readonly string[]): Promise<void> {
  if (taskIds.length === 0) return;
  for (const table of TABLES_OF_A_TASK)
    await tx.put(table, (await recordsWhere(tx, table, belongingTo(taskIds))).map(withdrawn));
}

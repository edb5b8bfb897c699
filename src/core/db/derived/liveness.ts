import sql, { raw } from "sql-template-tag";

import { WITHDRAWN_AT } from "@/core/domain/merge/withdrawn";
import type { Table } from "@/core/domain/records/records";

import { valuesToLookUp } from "../write/bulk";
import { IS_LIFE_EVENT } from "./layers";
import { asBoolean, batchesOf, each, type Session } from "../engine/session";

/** By id, for each of these that is stored, whether it is live there. Those of an undone import count as not stored. */
export async function livenessOf(
  db: Session,
  table: Table,
  records: readonly { id: string }[],
): Promise<Map<string, boolean>> {
  const isLive = new Map<string, boolean>();
  for (const batch of batchesOf(await valuesToLookUp(db, records, ({ id }) => id, [table, "id"]))) {
    const stored = await db.jsonRows<[string, boolean]>(sql`
      SELECT json_array(t.id, ${raw(asBoolean("t.deletedAt IS NULL"))}) AS item
      FROM ${each(batch)} given CROSS JOIN ${raw(table)} t ON t.id = given.value WHERE t.deletedAt IS NOT ${WITHDRAWN_AT}`);
    for (const [id, live] of stored) isLive.set(id, live);
  }
  return isLive;
}

export function withdrawnIds(db: Session, table: Table): Promise<string[]> {
  return db.jsonRows(sql`SELECT json_quote(id) AS item FROM ${raw(table)} WHERE deletedAt = ${WITHDRAWN_AT}`);
}

/** Those of the tasks whose history says that somebody deleted them. An undo logs no delete. */
export function withLoggedDelete(db: Session, taskIds: readonly string[]): Promise<string[]> {
  return db.jsonRows(sql`SELECT DISTINCT json_quote(taskId) AS item
    FROM (SELECT value FROM ${each(taskIds)}) CROSS JOIN activityEvent INDEXED BY eventByTask
    WHERE taskId = value AND ${raw(IS_LIFE_EVENT)} AND type = 'deleted'`);
}

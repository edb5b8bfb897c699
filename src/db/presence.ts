import sql, { raw } from "sql-template-tag";

import type { Table } from "@/domain/records";

import { IS_LIFE_EVENT } from "./activity";
import { asBoolean, each, type Session } from "./session";

/** For each of the ids that is stored, whether its record is live. */
export async function livenessOf(db: Session, table: Table, ids: readonly string[]): Promise<Map<string, boolean>> {
  return new Map(
    await db.jsonRows<[string, boolean]>(sql`SELECT json_array(t.id, ${raw(asBoolean("t.deletedAt IS NULL"))}) AS item
      FROM ${each(ids)} given CROSS JOIN ${raw(table)} t ON t.id = given.value`),
  );
}

/** Those of the tasks whose history says that somebody deleted them. An undo deletes without a word. */
export function withLoggedDelete(db: Session, taskIds: readonly string[]): Promise<string[]> {
  return db.jsonRows(sql`SELECT DISTINCT json_quote(taskId) AS item
    FROM (SELECT value FROM ${each(taskIds)}) CROSS JOIN activityEvent INDEXED BY eventByTask
    WHERE taskId = value AND ${raw(IS_LIFE_EVENT)} AND type = 'deleted'`);
}

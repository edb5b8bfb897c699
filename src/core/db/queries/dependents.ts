import sql, { raw } from "sql-template-tag";

import type { Table } from "@/core/domain/records/records";

import { listOf, type Session } from "../engine/session";
import { IS_CARRIED } from "../write/local-only";

/** Every live subtask and text copy, with the task that it belongs to. */
export function dependentsOfTasks(db: Session): Promise<[id: string, taskId: string][]> {
  return db.jsonRows(sql`SELECT json_array(id, parentId) AS item FROM task WHERE parentId IS NOT NULL AND deletedAt IS NULL
    UNION ALL SELECT json_array(id, taskId) FROM textCopy WHERE deletedAt IS NULL`);
}

/** Those of the keywords or tags that a live task carries. None for another table. */
export async function carriedAmong(db: Session, table: Table, ids: readonly string[]): Promise<string[]> {
  const isCarried = IS_CARRIED[table];
  if (!isCarried) return [];
  return db.jsonRows(
    sql`SELECT json_quote(t.id) AS item FROM ${raw(table)} t WHERE t.id IN ${listOf(ids)} AND ${isCarried}`,
  );
}

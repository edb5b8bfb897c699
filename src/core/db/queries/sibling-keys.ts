import sql from "sql-template-tag";

import type { Task } from "@/core/domain/records/records";

import { each, type Session } from "../engine/session";

/** For each subtask, the highest sort key among its siblings with the same due date. Done ones count, as they may reopen. */
export async function lastSortKeys(
  db: Session,
  subtasks: readonly Pick<Task, "parentId" | "dueAt">[],
): Promise<(number | null)[]> {
  if (subtasks.length === 0) return [];
  return db.jsonRows(sql`SELECT json_quote((SELECT max(t.sortKey) FROM task t INDEXED BY taskByParent
      WHERE t.parentId = wanted.value ->> 0 AND t.dueAt IS wanted.value ->> 1 AND t.layer IS NOT NULL)) AS item
    FROM ${each(subtasks.map(({ parentId, dueAt }) => [parentId, dueAt]))} wanted`);
}

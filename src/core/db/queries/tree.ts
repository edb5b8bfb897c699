import sql from "sql-template-tag";

import type { Task } from "@/core/domain/records/records";
import type { Page, Range, TaskRow } from "@/core/domain/records/task-row";

import { IS_DONE } from "../derived/layers";
import type { Reader } from "../engine/reader";
import { each, type Session } from "../engine/session";
import { recordJson, recordsWhere } from "../tables";
import { taskRows } from "./task-rows";

/** The live tasks that show under these, at any depth. A mended tree has no loops, so the walk ends. */
export function descendantsOf(db: Session, ids: readonly string[]): Promise<Task[]> {
  return recordsWhere(
    db,
    "task",
    sql`t.n IN (
      WITH RECURSIVE below(id, n) AS (
        SELECT value, NULL FROM ${each(ids)}
        UNION SELECT c.id, c.n FROM below CROSS JOIN task c ON c.parentId = below.id AND c.nested = 1)
      SELECT n FROM below)`,
  );
}

/** Those of the tasks that are deleted, and the descendants that were deleted together with them. */
export function deletedWithDescendants(db: Session, ids: readonly string[]): Promise<Task[]> {
  return recordsWhere(
    db,
    "task",
    sql`t.n IN (
      WITH RECURSIVE below(id, n, deletedAt) AS (
        SELECT c.id, c.n, c.deletedAt FROM ${each(ids)} given CROSS JOIN task c ON c.id = given.value AND +c.deletedAt IS NOT NULL
        UNION SELECT c.id, c.n, c.deletedAt FROM below CROSS JOIN task c INDEXED BY taskByParent
          ON c.parentId = below.id AND c.deletedAt = below.deletedAt)
      SELECT n FROM below)`,
  );
}

/** A live task and the tasks that it shows under, from the top level down. Empty if it is missing or deleted. */
export function lineageOf(db: Session, id: string): Promise<Task[]> {
  return db.jsonRows(sql`
    WITH RECURSIVE above(n, height) AS (
      SELECT n, 0 FROM task WHERE id = ${id} AND deletedAt IS NULL
      UNION ALL SELECT p.n, height + 1
        FROM above CROSS JOIN task c ON c.n = above.n AND c.nested CROSS JOIN task p ON p.id = c.parentId)
    SELECT ${recordJson("task")} AS item FROM above CROSS JOIN task t ON t.n = above.n ORDER BY height DESC LIMIT -1`);
}

/** The done tasks among these and all their live ancestors, whether or not they show under them now. */
export function doneLineagesOf(db: Session, ids: readonly string[]): Promise<Task[]> {
  return recordsWhere(
    db,
    "task",
    sql`+${IS_DONE} AND t.id IN (
      WITH RECURSIVE above(id) AS (
        SELECT value FROM ${each(ids)}
        UNION SELECT c.parentId FROM above CROSS JOIN task c ON c.id = above.id AND c.deletedAt IS NULL)
      SELECT id FROM above)`,
  );
}

export async function doneSubtasks(db: Reader, parentId: string, range: Range): Promise<Page<TaskRow>> {
  const done = sql`FROM task t INDEXED BY taskByParent WHERE t.parentId = ${parentId} AND t.nested = 1 AND ${IS_DONE}`;
  const rows = await taskRows(db, sql`SELECT t.n ${done} ORDER BY t.completedAt DESC, t.sortKey`, range);
  return { offset: range.offset, rows, total: (await db.value<number>(sql`SELECT count(*) ${done}`)) ?? 0 };
}

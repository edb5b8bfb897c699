import sql, { raw } from "sql-template-tag";

import type { Task } from "@/core/domain/records/records";

import type { Slice } from "./export-text";
import { asBoolean, type Session } from "../engine/session";
import { recordJson } from "../tables";

/** A task as it shows: `parentId` is null if it is at top level. */
export type ShownTask = Task & { hasSubtasks: boolean };

const HAS_SUBTASKS = asBoolean("EXISTS (SELECT 1 FROM task c WHERE c.parentId = t.id AND c.nested = 1)");

/** The tasks of a slice that are not deleted. */
export async function shownTasks(db: Session, { source }: Slice): Promise<ShownTask[]> {
  const rows = await db.jsonRows<[Task, number, boolean]>(sql`
    SELECT json_array(${recordJson("task")}, t.nested, ${raw(HAS_SUBTASKS)}) AS item
    FROM ${source} AND +t.deletedAt IS NULL`);
  return rows.map(([task, nested, hasSubtasks]) => Object.assign(task, { hasSubtasks }, !nested && { parentId: null }));
}

import sql from "sql-template-tag";

import { type Attachment, attachments } from "@/core/domain/records/tree";

import { valuesToLookUp } from "../write/bulk";
import type { RecordKeys } from "../write/load";
import { each, type Session } from "../engine/session";
import { attachmentOf, type CachedTask, cachedTasksWhere } from "./task-cache";

type Node = RecordKeys<"task">;

/** The shape that the tree will have once some tasks are written. */
export interface MendedTree {
  /** Other tasks, which come to show under their parent or cease to. */
  rehung: Map<string, CachedTask>;
  attachmentOf(task: Node, before: CachedTask | undefined): Attachment;
}

export async function mendTree(
  db: Session,
  tasks: readonly Node[],
  stored: ReadonlyMap<string, CachedTask>,
): Promise<MendedTree> {
  const reshaped = tasks.filter((task) => reshapesTree(task, stored.get(task.id)?.task));
  const relatives = await relativesOf(db, reshaped);
  const nodes = new Map<string, Node>(relatives.map(({ task }) => [task.id, task]));
  const parentIds = new Set(parentIdsOf([...nodes.values()]).concat(parentIdsOf(reshaped)));
  for (const task of reshaped) {
    if (task.parentId !== null || parentIds.has(task.id) || nodes.has(task.id)) nodes.set(task.id, task);
  }
  const attached = attachments(nodes);
  const rehung = relatives.filter(
    ({ task, cache }) => !stored.has(task.id) && attached.get(task.id) !== attachmentOf(cache),
  );
  return {
    rehung: new Map(rehung.map((relative) => [relative.task.id, relative])),
    attachmentOf: ({ id, parentId }, before) =>
      parentId === null ? "top" : (attached.get(id) ?? (before ? attachmentOf(before.cache) : "top")),
  };
}

const parentIdsOf = (tasks: readonly Node[]): string[] =>
  tasks.map(({ parentId }) => parentId).filter((id) => id !== null);

function reshapesTree(task: Node, before: Node | undefined): boolean {
  return before?.parentId !== task.parentId || before.status !== task.status || before.deletedAt !== task.deletedAt;
}

/** The tasks' children and ancestors, and every loop of parents, since a change may have opened one. */
async function relativesOf(db: Session, tasks: readonly Node[]): Promise<CachedTask[]> {
  if (tasks.length === 0) return [];
  const [parentIds, withChildren] = await Promise.all([
    valuesToLookUp(db, tasks, ({ parentId }) => parentId, ["task", "id"]),
    valuesToLookUp(db, tasks, ({ id }) => id, ["task", "parentId"]),
  ]);
  return cachedTasksWhere(
    db,
    sql`t.n IN (
      WITH RECURSIVE above(id) AS (
        SELECT value FROM ${each(parentIds)}
        UNION SELECT id FROM task WHERE looped
        UNION SELECT p.parentId FROM above CROSS JOIN task p ON p.id = above.id WHERE p.parentId IS NOT NULL)
      SELECT p.n FROM above CROSS JOIN task p ON p.id = above.id
      UNION ALL SELECT c.n FROM ${each(withChildren)} given CROSS JOIN task c ON c.parentId = given.value)`,
  );
}

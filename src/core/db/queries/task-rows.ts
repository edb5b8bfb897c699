import sql, { raw, type Sql } from "sql-template-tag";

import type { Range, TaskRow } from "@/core/domain/records/task-row";

import { LAYER } from "../derived/layers";
import { asBoolean, type Session } from "../engine/session";

const CHILDREN = "FROM task c WHERE c.parentId = t.id AND c.nested = 1";

const HAS_OVERDUE_SUBTASK = `EXISTS (SELECT 1 ${CHILDREN}) AND EXISTS (
  WITH RECURSIVE below(id, overdue) AS (
    SELECT t.id, 0
    UNION ALL SELECT c.id, c.overdue FROM below CROSS JOIN task c
      ON c.parentId = below.id AND c.nested = 1 AND c.layer = ${LAYER.nested})
  SELECT 1 FROM below WHERE overdue)`;

/** FROM to LIMIT for the subtask `c` to do next under a task called `t`. */
const NEXT_SUBTASK = `FROM task c INDEXED BY taskByParent CROSS JOIN taskGroup cg ON cg.id = c.groupId
  WHERE c.parentId = t.id AND c.nested = 1 AND c.layer = ${LAYER.nested} AND NOT c.asleep
  ORDER BY cg.score DESC, c.sortKey, c.createdAt DESC, c.id LIMIT 1`;

const ROW_JSON = raw(`json_object('id', t.id, 'text', t.text, 'status', t.status, 'dueAt', t.dueAt,
  'repeat', json(t.repeat), 'completedAt', t.completedAt, 'deletedAt', t.deletedAt,
  'parent', json((SELECT json_object('id', p.id, 'text', p.text) FROM task p WHERE t.nested AND p.id = t.parentId)),
  'hasNotes', ${asBoolean("t.notes <> ''")}, 'overdue', ${asBoolean("t.overdue")},
  'asleepUntil', iif(t.asleep, t.snoozedUntil, NULL),
  'score', (SELECT score FROM taskGroup WHERE id = t.groupId AND t.layer < ${LAYER.done}),
  'subtasks', json((SELECT json_object('done', count(*) FILTER (WHERE c.layer = ${LAYER.done}), 'total', count(*)) ${CHILDREN})),
  'nextSubtask', json((SELECT json_object('id', c.id, 'text', c.text) ${NEXT_SUBTASK})),
  'hasOverdueSubtask', ${asBoolean(HAS_OVERDUE_SUBTASK)})`);

/** List rows for an ordered query that selects `t.n`. Only the rows in the range are built. */
export function taskRows(db: Session, ordered: Sql, { offset, limit }: Range): Promise<TaskRow[]> {
  return db.jsonRows(sql`SELECT ${ROW_JSON} AS item
    FROM (${ordered} LIMIT ${limit} OFFSET ${offset}) picked CROSS JOIN task t ON t.n = picked.n`);
}

export async function taskRow(db: Session, id: string): Promise<TaskRow | undefined> {
  return (await taskRows(db, sql`SELECT t.n FROM task t WHERE t.id = ${id}`, { offset: 0, limit: 1 }))[0];
}

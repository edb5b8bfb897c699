import sql, { raw, type Sql } from "sql-template-tag";

import type { Range, TaskRow } from "@/core/domain/records/task-row";

import { LAYER } from "../derived/layers";
import { PARKED_GROUPS } from "../derived/parking";
import type { Reader } from "../engine/reader";
import { asBoolean, each } from "../engine/session";
import { todayCause } from "./today-rules";

const CHILDREN = "FROM task c WHERE c.parentId = t.id AND c.nested = 1";

const HAS_OVERDUE_SUBTASK = `EXISTS (SELECT 1 ${CHILDREN}) AND EXISTS (
  WITH RECURSIVE below(id, overdue) AS (
    SELECT t.id, 0
    UNION ALL SELECT c.id, c.overdue FROM below CROSS JOIN task c
      ON c.parentId = below.id AND c.nested = 1 AND c.layer = ${LAYER.nested})
  SELECT 1 FROM below WHERE overdue)`;

/** The row number of the subtask to do next. `parentId` is a column. */
export function nextSubtaskOf(parentId: string): Sql {
  return sql`(SELECT c.n FROM task c INDEXED BY taskByParent CROSS JOIN taskGroup g ON g.id = c.groupId
    WHERE c.parentId = ${raw(parentId)} AND c.nested = 1 AND c.layer = ${LAYER.nested} AND NOT c.asleep
      AND c.groupId NOT IN ${PARKED_GROUPS}
    ORDER BY g.score DESC, c.sortKey, c.createdAt DESC, c.id LIMIT 1)`;
}

const ROW_FIELDS = raw(`'id', t.id, 'text', t.text, 'status', t.status, 'dueAt', t.dueAt,
  'repeat', json(t.repeat), 'completedAt', t.completedAt, 'deletedAt', t.deletedAt,
  'parent', json((SELECT json_object('id', p.id, 'text', p.text) FROM task p WHERE t.nested AND p.id = t.parentId)),
  'hasNotes', ${asBoolean("t.notes <> ''")}, 'overdue', ${asBoolean("t.overdue")},
  'asleepUntil', iif(t.asleep, t.snoozedUntil, NULL),
  'score', (SELECT score FROM taskGroup WHERE id = t.groupId AND t.layer < ${LAYER.done}),
  'subtasks', json((SELECT json_object('done', count(*) FILTER (WHERE c.layer = ${LAYER.done}), 'total', count(*)) ${CHILDREN})),
  'hasOverdueSubtask', ${asBoolean(HAS_OVERDUE_SUBTASK)}`);

/** List rows for an ordered query that selects `t.n`. Only the rows in the range are built. */
export function taskRows(db: Reader, ordered: Sql, { offset, limit }: Range): Promise<TaskRow[]> {
  const inToday = sql`'inToday', ${todayCause(db.now)}`;
  const nextSubtask = sql`SELECT json_object('id', t.id, 'text', t.text, ${inToday})
    FROM task parent CROSS JOIN task t ON t.n = ${nextSubtaskOf("parent.id")} WHERE parent.n = picked.n`;
  return db.jsonRows(sql`SELECT json_object(${ROW_FIELDS}, ${inToday}, 'nextSubtask', json((${nextSubtask}))) AS item
    FROM (${ordered} LIMIT ${limit} OFFSET ${offset}) picked CROSS JOIN task t ON t.n = picked.n`);
}

/** In the order of `ids`. */
export function taskRowsById(db: Reader, ids: readonly string[]): Promise<TaskRow[]> {
  const ordered = sql`SELECT t.n FROM ${each(ids)} wanted CROSS JOIN task t ON t.id = wanted.value`;
  return taskRows(db, ordered, { offset: 0, limit: ids.length });
}

export async function taskRow(db: Reader, id: string): Promise<TaskRow | undefined> {
  return (await taskRows(db, sql`SELECT t.n FROM task t WHERE t.id = ${id}`, { offset: 0, limit: 1 }))[0];
}

import sql, { join } from "sql-template-tag";

import { type DeletedRow, type Grouped, LATER, OVERDUE, UPCOMING_DAYS } from "@/core/domain/dates/day-groups";
import { dayEnd, dayOf, deadlineOf } from "@/core/domain/dates/due";
import { WITHDRAWN_AT } from "@/core/domain/merge/withdrawn";
import type { Instant } from "@/core/domain/records/records";
import type { Page, Range, TaskRow } from "@/core/domain/records/task-row";

import { IS_DONE, IS_OPEN, IS_TOP, SNOOZED_BY_HAND } from "../derived/layers";
import { openEndedPage } from "./pages";
import type { Reader } from "../engine/reader";
import { taskRows } from "./task-rows";

/** Reads the row before the range too, to tell whether the first one starts a group. */
async function inGroups<Row>(
  { offset, limit }: Range,
  read: (range: Range) => Promise<Row[]>,
  groupOf: (row: Row) => string,
): Promise<Grouped<Row>[]> {
  const before = Math.min(offset, 1);
  const rows = await read({ offset: offset - before, limit: limit + before });
  const groups = rows.map(groupOf);
  return rows
    .map((row, index) => ({
      ...row,
      group: groupOf(row),
      startsGroup: groups[index] === groups[index - 1] ? null : groupOf(row),
    }))
    .slice(before);
}

export interface UpcomingPage extends Page<Grouped<TaskRow>> {
  overdue: number;
}

function upcomingGroup({ overdue, dueAt, asleepUntil, repeat }: TaskRow, now: Instant): string {
  if (overdue) return OVERDUE;
  const wakesAt = dueAt !== null && asleepUntil === repeat?.wakesAt ? null : asleepUntil;
  const at = Math.min(dueAt === null ? Infinity : deadlineOf(dueAt), wakesAt ?? Infinity);
  return at > dayEnd(now, UPCOMING_DAYS) ? LATER : dayOf(at);
}

/** A task shows once: when it is due or when a person's snooze ends, whichever is sooner. */
export async function upcomingPage(db: Reader, range: Range): Promise<UpcomingPage> {
  const wakesFirst = sql`(t.deadline >= t.snoozedUntil AND ${SNOOZED_BY_HAND})`;
  const dated = sql`SELECT t.n, t.deadline AS at, t.sortKey AS tie FROM task t INDEXED BY taskByDeadline
    WHERE ${IS_OPEN} AND t.deadline IS NOT NULL`;
  const parts = [
    sql`${dated} AND t.overdue = 1`,
    sql`${dated} AND t.overdue = 0 AND (NOT t.asleep OR NOT ${wakesFirst})`,
    sql`SELECT t.n, t.snoozedUntil, t.deadline FROM task t INDEXED BY taskBySnooze
      WHERE ${IS_OPEN} AND t.asleep = 1 AND t.snoozedUntil IS NOT NULL AND (t.deadline IS NULL OR ${wakesFirst})`,
  ];
  const ordered = sql`${join(parts, " UNION ALL ")} ORDER BY at, tie`;
  const rows = await inGroups(
    range,
    (wider) => taskRows(db, ordered, wider),
    (row) => upcomingGroup(row, db.now),
  );
  const counts = parts.map((part) => sql`SELECT count(*) AS item FROM (${part})`);
  const [overdue = 0, due = 0, waking = 0] = await db.jsonRows<number>(join(counts, " UNION ALL "));
  return { offset: range.offset, rows, total: overdue + due + waking, overdue };
}

/** When the next snoozed task returns to the Task List. */
export function nextWake(db: Reader): Promise<Instant | null> {
  return db.value<Instant>(sql`SELECT t.snoozedUntil FROM task t INDEXED BY taskBySnooze
    WHERE ${IS_OPEN} AND ${IS_TOP} AND t.asleep = 1 AND t.snoozedUntil IS NOT NULL ORDER BY t.snoozedUntil LIMIT 1`);
}

export async function completedPage(db: Reader, range: Range): Promise<Page<Grouped<TaskRow>>> {
  const done = sql`FROM task t INDEXED BY taskByCompletion WHERE ${IS_DONE}`;
  const rows = await inGroups(
    range,
    (wider) => taskRows(db, sql`SELECT t.n ${done} ORDER BY t.completedAt DESC, t.n`, wider),
    ({ completedAt }) => dayOf(completedAt ?? 0),
  );
  return { offset: range.offset, rows, total: (await db.value<number>(sql`SELECT count(*) ${done}`)) ?? 0 };
}

/** A subtask that went with its parent is not listed. Of a loop that sync made, the lowest id is. */
const WENT_FIRST = sql`(t.parentId IS NULL OR (
  WITH RECURSIVE above(id, parentId) AS (
    SELECT NULL, t.parentId
    UNION SELECT p.id, p.parentId FROM above CROSS JOIN task p ON p.id = above.parentId AND p.deletedAt = t.deletedAt)
  SELECT coalesce(min(id), t.id) = t.id FROM above))`;

/** A repeat's next occurrence that Undo or Reopen took back was deleted by nobody, and restoring it would double the repeat. */
const WAS_WITHDRAWN = sql`(t.repeat IS NOT NULL AND NOT EXISTS (
  SELECT 1 FROM activityEvent e INDEXED BY eventByType
  WHERE e.type = 'deleted' AND e.at = t.deletedAt AND e.deletedAt IS NULL AND e.detail ->> 'withdrawn' IS NULL))`;

const WENT_WITH_IT = sql`(
  WITH RECURSIVE below(id) AS (
    SELECT t.id
    UNION SELECT c.id FROM below CROSS JOIN task c INDEXED BY taskByParent ON c.parentId = below.id AND c.deletedAt = t.deletedAt)
  SELECT count(*) - 1 FROM below)`;

const RECENTLY_DELETED = sql`FROM task t INDEXED BY taskDeleted
  WHERE t.deletedAt > ${WITHDRAWN_AT} AND NOT ${WAS_WITHDRAWN} AND ${WENT_FIRST}`;

export function deletedIds(db: Reader): Promise<string[]> {
  return db.jsonRows(sql`SELECT json_quote(t.id) AS item ${RECENTLY_DELETED}`);
}

export async function deletedPage(db: Reader, range: Range): Promise<Page<Grouped<DeletedRow>>> {
  const read = ({ offset, limit }: Range): Promise<DeletedRow[]> =>
    db.jsonRows(sql`
      SELECT json_object('id', t.id, 'text', t.text, 'deletedAt', t.deletedAt, 'subtasks', ${WENT_WITH_IT},
        'parentText', (SELECT p.text FROM task p WHERE p.id = t.parentId)) AS item
      ${RECENTLY_DELETED} ORDER BY t.deletedAt DESC, t.n DESC LIMIT ${limit} OFFSET ${offset}`);
  return openEndedPage(await inGroups(range, read, ({ deletedAt }) => dayOf(deletedAt)), range);
}

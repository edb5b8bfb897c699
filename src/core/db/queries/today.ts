import sql, { type Sql } from "sql-template-tag";

import { dayEnd } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";
import type { Page, Range, TaskRow } from "@/core/domain/records/task-row";
import type { Positioned } from "@/core/domain/today/positions";

import { IS_DONE, IS_OPEN } from "../derived/layers";
import type { Reader } from "../engine/reader";
import { hasIdIn } from "../tables";
import { RANK_ORDER } from "./ranked";
import { taskRows } from "./task-rows";
import { HAS_TIME, IS_PLANNED, isDue, isJustWoken, longOverdueAt, todayCause, todayPosition } from "./today-rules";

/** FROM and WHERE for the awake tasks that have a due date. Naming both values of `overdue` lets the index seek a deadline. */
export const DATED = sql`FROM task t INDEXED BY taskByDeadline
  WHERE ${IS_OPEN} AND t.deadline IS NOT NULL AND t.overdue IN (0, 1) AND NOT t.asleep`;

/** Selects `n` for the tasks that are in Today whatever their date, and meet a condition. */
function plannedOrWoken(now: Instant, condition: Sql): Sql {
  return sql`SELECT t.n FROM task t INDEXED BY taskByPlan WHERE ${IS_OPEN} AND ${IS_PLANNED} AND NOT t.asleep AND ${condition}
    UNION SELECT t.n FROM task t INDEXED BY taskBySnooze WHERE ${IS_OPEN} AND t.asleep = 0 AND ${isJustWoken(now)} AND ${condition}`;
}

function members(now: Instant, columns = sql`t.n`): Sql {
  return sql`SELECT ${columns} FROM task t WHERE t.n IN (${plannedOrWoken(now, sql`NOT ${isDue(now)}`)})
    UNION ALL SELECT ${columns} ${DATED} AND ${isDue(now)}`;
}

/** All that the order depends on, which the index of deadlines holds. */
const ORDERING_COLUMNS = sql`t.n, t.id, t.groupId, t.sortKey, t.createdAt, t.snoozedUntil, t.dueAt, t.deadline, t.todayPlace`;

function inOrder(now: Instant): Sql {
  return sql`FROM (${members(now, ORDERING_COLUMNS)}) t CROSS JOIN taskGroup g ON g.id = t.groupId
    ORDER BY ${todayPosition(now)} NULLS LAST, ${RANK_ORDER}`;
}

function longOverdue(now: Instant): Sql {
  const isLongOverdue = sql`t.deadline <= ${longOverdueAt(now)}`;
  return sql`SELECT t.n ${DATED} AND ${isLongOverdue} AND t.n NOT IN (${plannedOrWoken(now, isLongOverdue)})`;
}

async function count(db: Reader, picked: Sql): Promise<number> {
  return (await db.value<number>(sql`SELECT count(*) FROM (${picked})`)) ?? 0;
}

async function pageOf(db: Reader, picked: Sql, ordered: Sql, range: Range): Promise<Page<TaskRow>> {
  const [rows, total] = await Promise.all([taskRows(db, ordered, range), count(db, picked)]);
  return { offset: range.offset, rows, total };
}

export function todayPage(db: Reader, range: Range): Promise<Page<TaskRow>> {
  return pageOf(db, members(db.now), sql`SELECT t.n ${inOrder(db.now)}`, range);
}

export function countInToday(db: Reader, ids: readonly string[]): Promise<number> {
  return count(db, sql`SELECT t.n FROM task t WHERE ${hasIdIn("task", ids)} AND ${todayCause(db.now)} IS NOT NULL`);
}

export function todayPositions(db: Reader): Promise<Positioned[]> {
  return db.jsonRows(
    sql`SELECT json_object('id', t.id, 'position', ${todayPosition(db.now)}) AS item ${inOrder(db.now)} LIMIT -1`,
  );
}

export function longOverduePage(db: Reader, range: Range): Promise<Page<TaskRow>> {
  const picked = longOverdue(db.now);
  return pageOf(db, picked, sql`${picked} ORDER BY t.overdue DESC, t.deadline DESC`, range);
}

export function longOverdueIds(db: Reader): Promise<string[]> {
  return db.jsonRows(sql`SELECT json_quote(id) AS item FROM task WHERE n IN (${longOverdue(db.now)})
    ORDER BY deadline, sortKey LIMIT -1`);
}

/** A task that was imported as done, with no date for that, has its creation time in its place, and no event. */
const HAS_COMPLETION_TIME = sql`(t.completedAt <> t.createdAt OR EXISTS (SELECT 1 FROM activityEvent e INDEXED BY eventByType
  WHERE e.type = 'completed' AND e.at = t.completedAt AND e.deletedAt IS NULL AND e.taskId = t.id))`;

export function doneTodayPage(db: Reader, range: Range): Promise<Page<TaskRow>> {
  const picked = sql`SELECT t.n FROM task t INDEXED BY taskByCompletion
    WHERE ${IS_DONE} AND t.completedAt > ${dayEnd(db.now, -1)} AND t.completedAt <= ${dayEnd(db.now)}
      AND ${HAS_COMPLETION_TIME}`;
  return pageOf(db, picked, sql`${picked} ORDER BY t.completedAt DESC, t.n`, range);
}

export interface TodaySummary {
  /** Those that are long overdue count too. */
  total: number;
  overdue: number;
  /** The next task with a time today; failing that one due today, the latest overdue, or the first of tomorrow. */
  next: TaskRow | null;
}

export async function todaySummary(db: Reader): Promise<TodaySummary> {
  const { now } = db;
  const dueBetween = (from: Instant, to: Instant): Sql =>
    sql`SELECT t.n ${DATED} AND t.deadline > ${from} AND t.deadline <= ${to}`;
  const first = sql`ORDER BY t.deadline, t.sortKey LIMIT 1`;
  const next = sql`SELECT coalesce(
    (${dueBetween(now - 1, dayEnd(now) - 1)} AND ${HAS_TIME} ${first}),
    (${dueBetween(dayEnd(now, -1), dayEnd(now))} ${first}),
    (${dueBetween(longOverdueAt(now), now)} ORDER BY t.overdue DESC, t.deadline DESC LIMIT 1),
    (${dueBetween(dayEnd(now), dayEnd(now, 1))} ${first})) AS n`;
  const [listed, folded, overdue, [row]] = await Promise.all([
    count(db, members(now)),
    count(db, longOverdue(now)),
    count(db, sql`SELECT t.n ${DATED} AND t.deadline < ${now}`),
    taskRows(db, next, { offset: 0, limit: 1 }),
  ]);
  return { total: listed + folded, overdue, next: row ?? null };
}

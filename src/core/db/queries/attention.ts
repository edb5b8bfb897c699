import sql, { join, type Sql } from "sql-template-tag";

import { DAY_MS, dayEnd } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";
import type { Range, TaskRow } from "@/core/domain/records/task-row";

import { HAS_NO_KEYWORD } from "../derived/groups";
import { IS_OPEN, IS_TOP, SNOOZED_BY_HAND } from "../derived/layers";
import { RANK_ORDER } from "./ranked";
import type { Reader } from "../engine/reader";
import { taskRows } from "./task-rows";

/** The reasons for which a low score could bury a task, most urgent first. */
export const ATTENTION_KINDS = ["overdue", "today", "tomorrow", "woken", "noKeyword"] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

const JUST_WOKEN_MS = DAY_MS;

interface Selection {
  rows: Sql;
  order: Sql;
  /** A quicker way to the count than counting the rows. */
  count?: Sql;
}

function selections(now: Instant): Record<AttentionKind, Selection> {
  const dated = (condition: Sql): Selection => ({
    rows: sql`FROM task t INDEXED BY taskByDeadline
      WHERE ${IS_OPEN} AND t.deadline IS NOT NULL AND NOT t.asleep AND ${condition}`,
    order: sql`t.deadline, t.sortKey`,
  });
  return {
    overdue: dated(sql`t.overdue = 1`),
    today: dated(sql`t.overdue = 0 AND t.deadline <= ${dayEnd(now)}`),
    tomorrow: dated(sql`t.overdue = 0 AND t.deadline > ${dayEnd(now)} AND t.deadline <= ${dayEnd(now, 1)}`),
    // A routine that comes round again is listed when it is due, not as news.
    woken: {
      rows: sql`FROM task t INDEXED BY taskBySnooze WHERE ${IS_OPEN} AND t.asleep = 0 AND t.snoozedUntil > ${now - JUST_WOKEN_MS}
        AND ${SNOOZED_BY_HAND}`,
      order: sql`t.snoozedUntil DESC`,
    },
    // A subtask ranks only among its siblings, so lacking a keyword does not bury it.
    noKeyword: {
      rows: sql`FROM taskGroup g CROSS JOIN task t ON t.groupId = g.id WHERE ${HAS_NO_KEYWORD} AND ${IS_TOP} AND NOT t.asleep`,
      order: RANK_ORDER,
      count: sql`SELECT total(g.listed) FROM taskGroup g WHERE ${HAS_NO_KEYWORD}`,
    },
  };
}

/** Snoozed tasks are left out: the person has put them out of sight. */
export async function attentionCounts(db: Reader): Promise<Record<AttentionKind, number>> {
  const counts = Object.entries(selections(db.now)).map(
    ([kind, { rows, count }]) => sql`${kind}, (${count ?? sql`SELECT count(*) ${rows}`})`,
  );
  return JSON.parse((await db.value<string>(sql`SELECT json_object(${join(counts)})`)) ?? "") as Record<
    AttentionKind,
    number
  >;
}

export function attentionRows(db: Reader, kind: AttentionKind, range: Range): Promise<TaskRow[]> {
  const { rows, order } = selections(db.now)[kind];
  return taskRows(db, sql`SELECT t.n ${rows} ORDER BY ${order}`, range);
}

// What puts a task called `t` in Today. An app that knows nothing of Today carries its fields through a snooze, a new
// date and into a repeat's successor, so each field counts only while the rest of the task still agrees with it.
import sql, { raw, type Sql } from "sql-template-tag";

import { DAY_MS, dayEnd } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";

import { IS_OPEN, SNOOZED_BY_HAND } from "../derived/layers";

export const LONG_OVERDUE_DAYS = 14;

/** A task is long overdue if its deadline is this or earlier. */
export const longOverdueAt = (now: Instant): Instant => dayEnd(now, -LONG_OVERDUE_DAYS - 1);

const AWAKE_SINCE = "max(t.createdAt, coalesce(t.snoozedUntil, 0))";

export const IS_PLANNED = raw(`(t.plannedAt IS NOT NULL AND t.plannedAt >= ${AWAKE_SINCE})`);

/** What is due "by midnight" has tomorrow's date, but cannot wait until then. */
const midnight = (now: Instant): Instant => dayEnd(now) + 1;

/** Due today, or overdue but not for long. */
export function isDue(now: Instant): Sql {
  return sql`(t.deadline IS NOT NULL AND t.deadline > ${longOverdueAt(now)} AND t.deadline <= ${midnight(now)})`;
}

/** The end of a repeat's own snooze does not count: that occurrence is listed when it is due. */
export function isJustWoken(now: Instant): Sql {
  return sql`(t.snoozedUntil IS NOT NULL AND t.snoozedUntil > ${now - DAY_MS} AND ${SNOOZED_BY_HAND})`;
}

/** A `TodayCause`, or NULL. */
export function todayCause(now: Instant): Sql {
  return sql`iif(${IS_OPEN} AND NOT t.asleep,
    CASE WHEN ${IS_PLANNED} THEN 'planned' WHEN ${isDue(now)} THEN 'due' WHEN ${isJustWoken(now)} THEN 'woken' END, NULL)`;
}

export const HAS_TIME = raw("length(t.dueAt) > 10");

/** Where a drag put it, or else its time today, or else NULL. */
export function todayPosition(now: Instant): Sql {
  return sql`CASE
    WHEN t.todayPlace ->> 'at' >= ${raw(AWAKE_SINCE)} AND t.todayPlace ->> 'dueAt' IS t.dueAt THEN t.todayPlace ->> 'position'
    WHEN ${HAS_TIME} AND t.deadline > ${dayEnd(now, -1)} AND t.deadline <= ${midnight(now)} THEN t.deadline END`;
}

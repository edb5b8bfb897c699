import sql, { raw, type Sql } from "sql-template-tag";

import { dayEnd } from "@/core/domain/dates/due";
import { type Moment, MOST_FOLLOWED, MOST_REMINDERS, type Reminded } from "@/core/domain/dates/reminders";
import type { Due, Instant, Task } from "@/core/domain/records/records";

import { IS_OPEN, SNOOZED_BY_HAND } from "../derived/layers";
import type { Reader } from "../engine/reader";

/** A clock change between an early reminder and its due date puts the real time this far from the indexed one. */
const CLOCK_CHANGE_MS = 3_600_000;

/** The soonest deadlines, early reminders and ends of snoozes: enough for a full plan of reminders, and each read by its index. */
export async function comingMoments(db: Reader): Promise<Moment[]> {
  const due = sql`FROM task t INDEXED BY taskByDeadline WHERE ${IS_OPEN} AND t.overdue = 0`;
  const asleep = sql`FROM task t INDEXED BY taskBySnooze WHERE ${IS_OPEN} AND t.asleep = 1 AND ${SNOOZED_BY_HAND}`;
  const early = sql`FROM task t INDEXED BY taskByReminder WHERE ${IS_OPEN} AND t.remindBefore IS NOT NULL`;
  return [
    ...(await momentsOf(db, "early", early, raw("t.deadline - t.remindBefore * 60000"), CLOCK_CHANGE_MS)),
    ...(await momentsOf(db, "due", due, raw("t.deadline"))),
    ...(await momentsOf(db, "wake", asleep, raw("t.snoozedUntil"))),
  ];
}

export type RemindedRepeat = Reminded & Pick<Task, "repeat" | "snoozedUntil"> & { dueAt: Due };

/** The open repeats on a fixed schedule that are due by `last`. Of too many, the longest overdue are left out. */
export function scheduledRepeats(db: Reader, last: Instant): Promise<RemindedRepeat[]> {
  return db.jsonRows(sql`
    SELECT json_object('id', t.id, 'text', t.text, 'dueAt', t.dueAt, 'remindBefore', t.remindBefore,
      'snoozedUntil', t.snoozedUntil, 'repeat', json(t.repeat)) AS item
    FROM task t INDEXED BY taskByRepeat
    WHERE ${IS_OPEN} AND t.repeat IS NOT NULL AND t.deadline <= ${last} AND t.repeat ->> 'from' = 'due'
    ORDER BY t.deadline DESC LIMIT ${MOST_REMINDERS}`);
}

async function momentsOf(db: Reader, kind: Moment["kind"], tasks: Sql, time: Sql, slack = 0): Promise<Moment[]> {
  // One more than is needed, since the morning of today's plain dates may be over.
  const last = await db.value<number>(sql`
    WITH RECURSIVE next(at, step) AS (
      SELECT ${db.now}, 0
      UNION ALL SELECT (SELECT min(${time}) ${tasks} AND ${time} > next.at), step + 1
        FROM next WHERE at IS NOT NULL AND step <= ${MOST_REMINDERS})
    SELECT max(at) FROM next`);
  // A plain date rings before the times of its day, though its deadline follows them. So the last day is read whole.
  return db.jsonRows(sql`
    SELECT json_object('kind', ${kind}, 'at', at, 'count', size, 'tasks', json((
      SELECT json_group_array(json_object('id', id, 'text', text, 'dueAt', dueAt, 'remindBefore', remindBefore))
      FROM (SELECT t.id, t.text, t.dueAt, t.remindBefore ${tasks} AND ${time} = moment.at LIMIT ${MOST_FOLLOWED})))) AS item
    FROM (
      SELECT ${time} AS at, count(*) AS size ${tasks} AND ${time} > ${db.now - slack} AND ${time} <= ${dayEnd(last ?? db.now) + slack}
      GROUP BY ${time}) moment`);
}

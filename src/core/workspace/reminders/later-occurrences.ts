// Only one occurrence of a repeat is stored, but a pill that was not ticked yesterday must still ring today.
import type { Reader } from "@/core/db/engine/reader";
import { type RemindedRepeat, scheduledRepeats } from "@/core/db/queries/reminders";
import { dayEnd, deadlineOf } from "@/core/domain/dates/due";
import { type Calendar, loadCalendar } from "@/core/domain/dates/load-calendar";
import type { Moment } from "@/core/domain/dates/reminders";
import type { Due, Instant } from "@/core/domain/records/records";

/** Any further, and a few daily repeats would take all of the reminders that a phone keeps. */
const DAYS_AHEAD = 7;

/** From the last plan. One is made after every change, and working out a rule takes milliseconds. */
let knownDues = new Map<string, Due[]>();

/** When the repeats fall due again in the coming week, if their open occurrences are left as they are. */
export async function laterMoments(db: Reader): Promise<Moment[]> {
  const repeats = await scheduledRepeats(db, dayEnd(db.now, DAYS_AHEAD - 1));
  if (repeats.length === 0) return [];
  const calendar = await loadCalendar();
  const earlier = knownDues;
  knownDues = new Map();
  return repeats.flatMap((task) => {
    const key = JSON.stringify([dayEnd(db.now), task]);
    const dues = earlier.get(key) ?? laterDues(calendar, task, db.now);
    knownDues.set(key, dues);
    return dues.flatMap((dueAt) => {
      const due: Moment = { kind: "due", at: deadlineOf(dueAt), count: 1, tasks: [{ ...task, dueAt }] };
      return task.remindBefore === null
        ? due
        : [due, { ...due, kind: "early", at: due.at - task.remindBefore * 60_000 }];
    });
  });
}

function laterDues({ nextOccurrence }: Calendar, task: RemindedRepeat, now: Instant): Due[] {
  const [yesterday, last] = [dayEnd(now, -1), dayEnd(now, DAYS_AHEAD)];
  const putOffUntil = Math.max(deadlineOf(task.dueAt), task.snoozedUntil ?? 0);
  const dues: Due[] = [];
  let next = nextOccurrence(task, yesterday);
  while (next && deadlineOf(next.dueAt) <= last) {
    if (deadlineOf(next.dueAt) > putOffUntil) dues.push(next.dueAt);
    next = nextOccurrence(next, yesterday);
  }
  return dues;
}

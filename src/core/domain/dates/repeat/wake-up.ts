import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import { dayEnd, deadlineOf, parseDue } from "../due";
import type { Due, Instant, Patch, Repeat, Task } from "@/core/domain/records/records";
import { parseRule } from "./rule";

const DAYS_OF_NOTICE = { day: 0, week: 0, month: 7, year: 7 };
/** A new repeat that is due this soon stays in the list, so that its author sees where it went. */
const FIRST_DAYS_OF_NOTICE = 7;

/** A coming occurrence sleeps until its day begins, or a week before for monthly and yearly rules. */
export function withWakeUp(
  { wakesAt: _, ...repeat }: Repeat,
  due: Due | null,
  now: Instant,
): { repeat: Repeat; snoozedUntil: Instant | null } {
  const notice = DAYS_OF_NOTICE[parseRule(repeat.rule)?.unit ?? "day"];
  const wakesAt = due === null ? now : startOfDay(addDays(parseDue(due), -notice)).getTime();
  return wakesAt > now ? { repeat: { ...repeat, wakesAt }, snoozedUntil: wakesAt } : { repeat, snoozedUntil: null };
}

/** Whether a new repeat's first occurrence is far enough off to sleep, as the later ones do. */
export function startsLater({ dueAt, repeat }: Partial<Pick<Task, "dueAt" | "repeat">>, now: Instant): boolean {
  return !!repeat && !!dueAt && deadlineOf(dueAt) > dayEnd(now, FIRST_DAYS_OF_NOTICE);
}

/** Whether the task's snooze is its repeat's doing, and not a person's. */
function sleepsForRepeat({ repeat, snoozedUntil }: Pick<Task, "repeat" | "snoozedUntil">): boolean {
  return snoozedUntil !== null && repeat?.wakesAt === snoozedUntil;
}

/** A repeat's own sleep follows a new due date or rule, and ends with the repeat, so it never hides a task past its day. */
export function withWakeUpFollowing(task: Task, patch: Patch<Task>, now: Instant): Patch<Task> {
  const isRescheduled = patch.dueAt !== undefined || patch.repeat !== undefined;
  if (!isRescheduled || patch.snoozedUntil !== undefined) return patch;
  const { dueAt = task.dueAt, repeat = task.repeat } = patch;
  if (repeat && task.repeat === null) {
    const isPlacedByHand = task.plannedAt !== null || (task.snoozedUntil ?? now) > now;
    return !isPlacedByHand && startsLater({ dueAt, repeat }, now)
      ? { ...patch, ...withWakeUp(repeat, dueAt, now) }
      : patch;
  }
  if (!sleepsForRepeat(task)) return patch;
  if (repeat === null) return { ...patch, snoozedUntil: null };
  if ((task.snoozedUntil ?? now) > now) return { ...patch, ...withWakeUp(repeat, dueAt, now) };
  // One that is awake already stays in sight. A new rule lacks `wakesAt`, so the old snooze would pass for a person's.
  return patch.repeat ? { ...patch, snoozedUntil: null } : patch;
}

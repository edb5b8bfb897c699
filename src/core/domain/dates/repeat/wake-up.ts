import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import { parseDue } from "../due";
import type { Due, Instant, Patch, Repeat, Task } from "@/core/domain/records/records";
import { parseRule } from "./rule";

const DAYS_OF_NOTICE = { day: 0, week: 0, month: 7, year: 7 };

/** A coming occurrence sleeps until its day begins, or a week before for monthly and yearly rules. */
export function withWakeUp(
  { rule, from }: Repeat,
  due: Due | null,
  now: Instant,
): { repeat: Repeat; snoozedUntil: Instant | null } {
  const notice = DAYS_OF_NOTICE[parseRule(rule)?.unit ?? "day"];
  const wakesAt = due === null ? now : startOfDay(addDays(parseDue(due), -notice)).getTime();
  return wakesAt > now
    ? { repeat: { rule, from, wakesAt }, snoozedUntil: wakesAt }
    : { repeat: { rule, from }, snoozedUntil: null };
}

/** Whether the task's snooze is its repeat's doing, and not a person's. */
function sleepsForRepeat({ repeat, snoozedUntil }: Pick<Task, "repeat" | "snoozedUntil">): boolean {
  return snoozedUntil !== null && repeat?.wakesAt === snoozedUntil;
}

/** A repeat's own sleep follows a new due date or rule, and ends with the repeat, so it never hides a task past its day. */
export function withWakeUpFollowing(task: Task, patch: Patch<Task>, now: Instant): Patch<Task> {
  const isRescheduled = patch.dueAt !== undefined || patch.repeat !== undefined;
  if (!isRescheduled || patch.snoozedUntil !== undefined || !sleepsForRepeat(task)) return patch;
  const { dueAt = task.dueAt, repeat = task.repeat } = patch;
  if (repeat === null) return { ...patch, snoozedUntil: null };
  if ((task.snoozedUntil ?? now) > now) return { ...patch, ...withWakeUp(repeat, dueAt, now) };
  // One that is awake already stays in sight. A new rule has no mark, so the old wake-up goes with the old rule.
  return patch.repeat ? { ...patch, snoozedUntil: null } : patch;
}

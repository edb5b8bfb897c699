// A task's `dueAt` is one occurrence's own date. Its place in the series is `repeat.scheduledFor`.
import { lightFormat } from "date-fns/lightFormat";

import type { Due, Patch, Repeat, Task } from "@/core/domain/records/records";
import { dayOf, isPlainDate, onDay, parseDue } from "../due";
import { formatRule, parseRule } from "./rule";

export type Dated = Pick<Task, "dueAt" | "repeat">;

/** The date that the series gave this occurrence. Imports and version 0.1.0 record none, so theirs is the due date. */
export function scheduledDue({ dueAt, repeat }: Dated): Due | null {
  return dueAt && (repeat?.scheduledFor ?? dueAt);
}

/** That date with its day and time of day in this device's zone, so that "every Monday at 8" is that after a flight too. */
export function scheduledHere(task: Dated): Due | null {
  const localTime = task.dueAt && task.repeat?.localTime;
  return localTime ? parseDue(localTime).toISOString() : scheduledDue(task);
}

/** Whether the occurrence was moved. A series that counts from completion has a time of day to leave, but no days. */
export function isOffSchedule(task: Dated): boolean {
  const { dueAt, repeat } = task;
  if (dueAt === null || scheduledDue(task) === dueAt) return false;
  return repeat?.from === "due" || onDay(scheduledDue(task), dayOf(parseDue(dueAt))) !== dueAt;
}

/** A date that `former` was scheduled for already keeps the local time that it has there. */
export function scheduledOn(repeat: Repeat, due: Due | null, former: Repeat | null = repeat): Repeat {
  const { scheduledFor: _, localTime: __, ...unscheduled } = repeat;
  if (due === null) return unscheduled;
  if (isPlainDate(due)) return { ...unscheduled, scheduledFor: due };
  const kept = former?.scheduledFor === due ? former.localTime : undefined;
  return { ...unscheduled, scheduledFor: due, localTime: kept ?? lightFormat(parseDue(due), "yyyy-MM-dd'T'HH:mm") };
}

/** A new due date moves only this occurrence. A new rule starts the schedule from the due date, unless it names a start. */
export function withScheduleKept(task: Dated, patch: Patch<Task>, isNewRule: boolean): Patch<Task> {
  const { dueAt = task.dueAt, repeat = task.repeat } = patch;
  if (repeat === null || (!isNewRule && dueAt === task.dueAt)) return patch;
  const kept = isNewRule ? repeat.scheduledFor : scheduledDue(task);
  return { ...patch, repeat: scheduledOn(repeat, dueAt && (kept ?? dueAt), task.repeat) };
}

/** Whether two repeats differ in nothing but when they end. */
export function haveSamePattern(a: Repeat, b: Repeat): boolean {
  const patternOf = (repeat: Repeat): string | null => {
    const rule = parseRule(repeat.rule);
    return rule && formatRule({ ...rule, count: null, until: null });
  };
  return a.from === b.from && patternOf(a) === patternOf(b);
}

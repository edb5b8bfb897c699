// A task's `dueAt` is one occurrence's own date. Its place in the series is `repeat.scheduledFor`.
import type { Due, Patch, Repeat, Task } from "@/core/domain/records/records";
import { dayOf, onDay, parseDue } from "../due";
import { formatRule, parseRule } from "./rule";

export type Dated = Pick<Task, "dueAt" | "repeat">;

/** The date that the series gave this occurrence. Imports and version 0.1.0 record none, so theirs is the due date. */
export function scheduledDue({ dueAt, repeat }: Dated): Due | null {
  return dueAt && (repeat?.scheduledFor ?? dueAt);
}

/** Whether the occurrence was moved. A series that counts from completion has a time of day to leave, but no days. */
export function isOffSchedule(task: Dated): boolean {
  const { dueAt, repeat } = task;
  if (dueAt === null || scheduledDue(task) === dueAt) return false;
  return repeat?.from === "due" || onDay(scheduledDue(task), dayOf(parseDue(dueAt))) !== dueAt;
}

export function scheduledOn({ scheduledFor: _, ...repeat }: Repeat, due: Due | null): Repeat {
  return due === null ? repeat : { ...repeat, scheduledFor: due };
}

/** A new due date moves only this occurrence. A new rule starts the schedule from the due date, unless it names a start. */
export function withScheduleKept(task: Dated, patch: Patch<Task>, isNewRule: boolean): Patch<Task> {
  const { dueAt = task.dueAt, repeat = task.repeat } = patch;
  if (repeat === null || (!isNewRule && dueAt === task.dueAt)) return patch;
  const kept = isNewRule ? repeat.scheduledFor : scheduledDue(task);
  return { ...patch, repeat: scheduledOn(repeat, dueAt && (kept ?? dueAt)) };
}

/** Whether two repeats differ in nothing but when they end. */
export function haveSamePattern(a: Repeat, b: Repeat): boolean {
  const patternOf = (repeat: Repeat): string | null => {
    const rule = parseRule(repeat.rule);
    return rule && formatRule({ ...rule, count: null, until: null });
  };
  return a.from === b.from && patternOf(a) === patternOf(b);
}

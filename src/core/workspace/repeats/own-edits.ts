// A successor starts as a copy. These tell what a person has changed on it since.
import { editStamp, stampName } from "@/core/domain/merge/stamps";
import { RECORDS } from "@/core/domain/records/declaration";
import type { Task } from "@/core/domain/records/records";

export type CopiedField = Exclude<keyof typeof RECORDS.task.fields, "createdAt">;

export const COPIED_FIELDS = Object.keys(RECORDS.task.fields).filter((field) => field !== "createdAt") as CopiedField[];

/** A merge breaks a tie by adding one to a stamp, so a smaller stamp than this is no time at all. */
const EARLIEST_EDIT = 1000;

/** Version 0.1.0 brings a withdrawn successor back with one edit, which stamps `createdAt` too. */
export function wasCopiedAgain(task: Task, field: CopiedField): boolean {
  const stamp = editStamp(task, stampName(field));
  return stamp > EARLIEST_EDIT && stamp === editStamp(task, "createdAt");
}

export function wasEdited(task: Task, field: CopiedField): boolean {
  return editStamp(task, stampName(field)) > EARLIEST_EDIT && !wasCopiedAgain(task, field);
}

export const isUntouched = (task: Task): boolean => !COPIED_FIELDS.some((field) => wasEdited(task, field));

/** The part of a fresh copy that may replace what the successor holds. */
export function withoutOwnEdits(successor: Task, copy: Partial<Task>): Partial<Pick<Task, CopiedField>> {
  const free = COPIED_FIELDS.filter((field) => field in copy && !wasEdited(successor, field));
  const patch: Partial<Task> = Object.fromEntries(free.map((field) => [field, copy[field]]));
  const { dueAt, snoozedUntil, repeat, ...undated } = patch;
  if (wasEdited(successor, "repeat")) return undated;
  if (!wasEdited(successor, "dueAt") && !wasEdited(successor, "plannedAt")) return patch;
  // The copy's snooze would hide the task past the day that the person chose.
  const wakesAt = successor.repeat?.wakesAt;
  return { ...undated, dueAt, repeat: repeat && wakesAt !== undefined ? { ...repeat, wakesAt } : repeat };
}

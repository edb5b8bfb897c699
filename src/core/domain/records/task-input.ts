import { isPlainDate, parseDue } from "../dates/due";
import { RECORDS } from "./declaration";
import type { Due, Instant } from "./records";
import { Refusal } from "../refusal";
import { countOf } from "../text/wording";

export const MAX_TEXT = RECORDS.task.fields.text.max;
export const MAX_NOTES = RECORDS.task.fields.notes.max;
export const MAX_DEPTH = 5;

/** Limits count code points, so an emoji is one character here as it is on the server. */
export function characterCount(text: string): number {
  return text.replace(/[\u{10000}-\u{10FFFF}]/gu, ".").length;
}

/** Drops what can be neither stored nor seen: NUL, and halves of a surrogate pair. */
export function storable(text: string): string {
  return text.replace(/[\0\p{Cs}]/gu, "");
}

export function checkedLength(text: string, limit: number, subject: string, field: string): string {
  const length = text.length <= limit ? text.length : characterCount(text);
  if (length <= limit) return text;
  const excess = countOf(length - limit, "character");
  throw new Refusal(`${subject} can hold ${countOf(limit, "character")}. This is ${excess} too long.`, field);
}

export function checkedText(typed: string): string {
  const text = storable(typed)
    .replace(/[\r\n]+/g, " ")
    .trim();
  if (text === "") throw new Refusal("A task needs some text.", "text");
  return checkedLength(text, MAX_TEXT, "A task", "text");
}

export function checkedNotes(typed: string): string {
  return checkedLength(storable(typed), MAX_NOTES, "Notes", "notes");
}

function isCalendarTime(date: Date): boolean {
  return date.getFullYear() >= 1000 && date.getUTCFullYear() <= 9999;
}

export function checkedDue(due: Due | null): Due | null {
  if (due === null) return null;
  const date = parseDue(due);
  if (!isCalendarTime(date)) throw new Refusal("That due date is not a real date.", "dueAt");
  return isPlainDate(due) ? due : date.toISOString();
}

export function checkedSnooze(until: Instant | null, now: Instant): Instant | null {
  if (until === null) return null;
  if (!isCalendarTime(new Date(until))) throw new Refusal("That snooze time is not a real date.", "snoozedUntil");
  if (until <= now) throw new Refusal("That time has passed. Snooze until a time in the future.", "snoozedUntil");
  return until;
}

/** Depth counts a top-level task as 1. */
export function checkDepth(depth: number): void {
  if (depth > MAX_DEPTH) throw new Refusal(`Tasks nest ${MAX_DEPTH} levels deep at most.`, "text");
}

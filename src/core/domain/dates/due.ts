import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

import type { Due, Instant } from "../records/records";

export const DAY_MS = 86_400_000;

export function isPlainDate(due: Due): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(due);
}

/** A plain date becomes the start of that day in the device's zone. */
export function parseDue(due: Due): Date {
  return parseISO(due);
}

/** The device's calendar day at an instant, as a plain date. */
export function dayOf(at: Instant | Date): string {
  return formatISO(at, { representation: "date" });
}

export function shiftDay(day: string, days: number): string {
  return dayOf(addDays(parseDue(day), days));
}

/** The last millisecond of the local day that lies `daysAhead` after the one holding `at`. */
export function dayEnd(at: Instant | Date, daysAhead = 0): Instant {
  return endOfDay(addDays(at, daysAhead)).getTime();
}

/** The last moment at which the task is on time: for a plain date, the end of that local day. */
export function deadlineOf(due: Due): Instant {
  return isPlainDate(due) ? parseDue(due).setHours(23, 59, 59, 999) : parseDue(due).getTime();
}

/** Moves a due date to another day, and keeps its time of day. */
export function onDay(due: Due | null, day: string): Due {
  if (due === null || isPlainDate(due)) return day;
  const time = parseDue(due);
  const date = parseDue(day);
  date.setHours(time.getHours(), time.getMinutes(), time.getSeconds());
  return date.toISOString();
}

/** Differs between two time zones that cut days differently. */
export function zoneSignature(): string {
  const weekly = Array.from({ length: 53 }, (_, week) => new Date(Date.UTC(2027, 0, 1 + week * 7)).getTimezoneOffset());
  return weekly.flatMap((offset, week) => (offset === weekly[week - 1] ? [] : `${week}:${offset}`)).join();
}

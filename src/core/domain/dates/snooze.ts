import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { isSameDay } from "date-fns/isSameDay";
import { nextDay } from "date-fns/nextDay";
import { setHours } from "date-fns/setHours";
import { startOfHour } from "date-fns/startOfHour";

import type { Due, Instant } from "../records/records";
import type { WeekStart } from "../records/settings";
import { isPlainDate, parseDue } from "./due";

export const MORNING_HOUR = 9;
const LATER_HOURS = 3;

export interface SnoozeChoice {
  label: string;
  until: Instant;
}

export function morningOf(day: Instant | Date): Instant {
  return startOfHour(setHours(day, MORNING_HOUR)).getTime();
}

/** A snooze until a day with no time ends in its morning. */
export function wakingOf(until: Due): Instant {
  return isPlainDate(until) ? morningOf(parseDue(until)) : parseDue(until).getTime();
}

/** Late in the evening "Later today" shortens to fit the day, and in its last hour it is left out. */
export function snoozeChoices(now: Instant, weekStart: WeekStart): SnoozeChoice[] {
  const hoursLeft = 23 - new Date(now).getHours();
  const later = startOfHour(addHours(now, Math.max(1, Math.min(LATER_HOURS, hoursLeft))));
  return [
    ...(isSameDay(later, now) ? [{ label: "Later today", until: later.getTime() }] : []),
    { label: "Tomorrow", until: morningOf(addDays(now, 1)) },
    { label: "Next week", until: morningOf(nextDay(now, weekStart)) },
  ];
}

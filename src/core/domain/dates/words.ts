import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isPlainDate, parseDue } from "./due";
import type { Due, Instant } from "../records/records";

/** Making a formatter is slow, so each is made when it is first needed, and again only if the time zone changes. */
export function formatter(options: Intl.DateTimeFormatOptions): (date: Date) => string {
  let made: { offset: number; format: Intl.DateTimeFormat } | undefined;
  return (date) => {
    const offset = new Date().getTimezoneOffset();
    if (made?.offset !== offset) made = { offset, format: new Intl.DateTimeFormat(undefined, options) };
    return made.format.format(date);
  };
}

const weekday = formatter({ weekday: "short" });
const dayThisYear = formatter({ weekday: "short", day: "numeric", month: "short" });
const dayWithYear = formatter({ day: "numeric", month: "short", year: "numeric" });
const numericDay = formatter({ day: "numeric", month: "numeric" });
export const timeWords = formatter({ hour: "numeric", minute: "2-digit" });

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "Tomorrow", "Fri" within the coming week, and otherwise the date. `today` is a plain date. */
export function dayWords(date: Date, today: string): string {
  const now = parseDue(today);
  const daysAway = differenceInCalendarDays(date, now);
  if (Math.abs(daysAway) <= 1) return NEAR_DAYS[daysAway] ?? "Today";
  if (daysAway > 0 && daysAway < 7) return weekday(date);
  return date.getFullYear() === now.getFullYear() ? dayThisYear(date) : dayWithYear(date);
}

/** "Fri 14:00". */
export function instantWords(at: Instant, today: string): string {
  return `${dayWords(new Date(at), today)} ${timeWords(new Date(at))}`;
}

export function dueWords(due: Due, today: string): string {
  return isPlainDate(due) ? dayWords(parseDue(due), today) : instantWords(parseDue(due).getTime(), today);
}

/** "Fri 12 Mar, 09:00": for checking a date, where a weekday alone could be this week's or the next. */
export function fullDueWords(due: Due, today: string): string {
  const date = parseDue(due);
  const daysAway = differenceInCalendarDays(date, parseDue(today));
  const day = daysAway > 1 && daysAway < 7 ? dayThisYear(date) : dayWords(date, today);
  return isPlainDate(due) ? day : `${day}, ${timeWords(date)}`;
}

/** Whether the device's locale reads 4/5 as the 4th of May. */
export function writesDayFirst(): boolean {
  const sample = numericDay(new Date(2027, 10, 22, 12));
  return sample.indexOf("22") <= sample.indexOf("11");
}

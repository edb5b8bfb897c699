import { formatter, timeWords } from "@/core/domain/dates/words";
import { parseDue } from "@/core/domain/dates/due";
import type { Peak } from "@/core/domain/activity/insights";
import { WEEKDAYS } from "@/core/domain/records/settings";

export const weekdayName = (weekday: number): string => WEEKDAYS[weekday] ?? "";

/** "10 AM" or "10:00", as the device tells the time. */
export function hourWords(hour: number): string {
  return timeWords(new Date(2027, 0, 1, hour)).replace(/:00\s(?=[ap])/i, " ");
}

/** "Tuesdays, 10–11 AM". */
export function peakWords({ weekday, hour }: Peak): string {
  const hours = `${hourWords(hour)}–${hourWords(hour + 1)}`.replace(/( \D+)(?=–\d+\1$)/, "");
  return `${weekdayName(weekday)}s, ${hours}`;
}

const short = formatter({ day: "numeric", month: "short" });
const long = formatter({ weekday: "short", day: "numeric", month: "short" });

export const shortDay = (day: string): string => short(parseDue(day));
export const longDay = (day: string): string => long(parseDue(day));

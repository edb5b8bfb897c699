import { parseISO } from "date-fns/parseISO";

/** A day and an optional time of day in the device's zone, as date and time inputs hold them. */
export interface DateParts {
  /** `2027-03-15`, or empty while it is being typed. */
  date: string;
  /** `09:30`, empty while it is being typed, or null for a whole day. */
  time: string | null;
}

const pad = (value: number, length = 2) => String(value).padStart(length, "0");

export function partsOf(moment: Date): { date: string; time: string } {
  return {
    date: `${pad(moment.getFullYear(), 4)}-${pad(moment.getMonth() + 1)}-${pad(moment.getDate())}`,
    time: `${pad(moment.getHours())}:${pad(moment.getMinutes())}`,
  };
}

export function momentOf({ date, time }: DateParts): Date {
  return parseISO(`${date}T${time ?? "12:00"}:00`);
}

/** Reads a plain date or an ISO instant. */
export function splitDate(value: string): DateParts {
  return value.includes("T") ? partsOf(parseISO(value)) : { date: value, time: null };
}

/** Writes a plain date or an ISO instant; null if the parts are unfinished. */
export function joinDate(parts: DateParts): string | null {
  const moment = momentOf(parts);
  if (!/^[1-9]\d{3}-/.test(parts.date) || parts.time === "" || Number.isNaN(moment.getTime())) return null;
  return parts.time === null ? parts.date : moment.toISOString();
}

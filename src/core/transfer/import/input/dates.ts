import { DAY_MS, dayOf } from "@/core/domain/dates/due";
import type { Due, Instant } from "@/core/domain/records/records";

import { monthNumber } from "./months";
import type { Zone } from "./zones";

/** A date as a file writes it. */
export interface WrittenDate {
  /** What the clock and calendar showed, counted as if in UTC. */
  wall: number;
  hasTime: boolean;
  /** In milliseconds. Null where the file does not say. */
  offset: number | null;
}

const COMPACT = /^\d{8}(?:T\d{6}Z?)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.年년] ?(\d\d?)[-/.月월] ?(\d\d?)(?!\d)[.日일]?(.*)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)(.*)$/;
const NO_YEAR = /^(\d\d?)(?:\/(\d\d?)|\. ?(\d\d?)\.)((?: .*)?)$/;
const YEAR = String.raw`(?:(?:,| de)?[ /-](\d{4}|\d\d)(?![\d:]| ?[ap]m))?`;
const DAY_THEN_MONTH = new RegExp(
  String.raw`^(\d\d?)(?:st|nd|rd|th|er|\.| de(?= ))?[ /-]?((?:[a-zà-ü][\u0300-\u036F]?){3,10})\.?${YEAR}(.*)$`,
  "i",
);
const MONTH_THEN_DAY = new RegExp(String.raw`^([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?(?!\d)${YEAR}(.*)$`, "i");
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME =
  /^(?:T|,? (?:at |@ ?)?)(\d\d?)(?::(\d\d)(?::(\d\d)(?:[.,](\d+))?)?)? ?(?:([ap])\.?m\.?)? ?(?:(Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?)$/i;
const ZERO = "0".charCodeAt(0);
/** Spreadsheets count days from the end of 1899. */
const SERIAL_OF_1970 = 25_569;
const [EARLIEST, LATEST] = [Date.UTC(1000, 0, 3), Date.UTC(9999, 11, 29)];

/** Reads the dates of one file, and notes what they show of whether 4/5 is in April or in May. */
export class DateReader {
  /** The first date that could be read either way. */
  ambiguous: string | null = null;
  /** The values of `dayFirst` that some date has ruled in. */
  readonly proven = new Set<boolean>();

  constructor(
    readonly dayFirst: boolean,
    private readonly now: Instant,
  ) {}

  /** Null for what is no date. */
  read(text: string): WrittenDate | null {
    const date = text.length > 100 ? null : (compact(text) ?? this.spelled(text.trim().replace(/\s+/g, " ")));
    return date && date.wall >= EARLIEST && date.wall <= LATEST ? date : null;
  }

  private spelled(written: string): WrittenDate | null {
    // Notion writes a range with an arrow, and a zone in brackets. A range is due at its end.
    const text = written
      .replace(/^.* → /, "")
      .replace(/\(((?:GMT|UTC)[^)]*)\)$/, "$1")
      .replace(WEEKDAY, "");
    let parts: (string | undefined)[] | null;
    if ((parts = YEAR_FIRST.exec(text))) return withTime(dayAt(parts[1], parts[2], parts[3]), parts[4]);
    if ((parts = YEAR_LAST.exec(text))) {
      const [, first, separator, second, year, time] = parts;
      const isDayFirst = this.isDayFirst(Number(first), Number(second), separator === ".", written);
      return withTime(isDayFirst ? dayAt(year, second, first) : dayAt(year, first, second), time);
    }
    if ((parts = NO_YEAR.exec(text))) {
      const [, first, slashed, dotted, time] = parts;
      const second = slashed ?? dotted;
      const isDayFirst = this.isDayFirst(Number(first), Number(second), dotted !== undefined, written);
      return withTime(isDayFirst ? this.dayIn(second, first) : this.dayIn(first, second), time);
    }
    if ((parts = DAY_THEN_MONTH.exec(text))) {
      return withTime(this.dayIn(monthNumber(parts[2]), parts[1], parts[3]), parts[4]);
    }
    if ((parts = MONTH_THEN_DAY.exec(text))) {
      return withTime(this.dayIn(monthNumber(parts[1]), parts[2], parts[3]), parts[4]);
    }
    return counted(text) ?? compact(text);
  }

  /** With no year it is this one, unless New Year lies between today and a month that is one or two away. */
  private dayIn(month?: string | number, day?: string, year?: string): number {
    const today = new Date(this.now);
    const monthsOn = Number(month) - (today.getMonth() + 1);
    return dayAt(year ?? String(today.getFullYear() - Math.trunc(monthsOn / 10)), month, day);
  }

  private isDayFirst(first: number, second: number, isDotted: boolean, written: string): boolean {
    if (first > 12 !== second > 12) {
      this.proven.add(first > 12);
      return first > 12;
    }
    if (first !== second && first <= 12 && !isDotted) this.ambiguous ??= written;
    return isDotted || this.dayFirst;
  }
}

function dayAt(writtenYear = "", month?: string | number, day?: string): number {
  const year = Number(writtenYear);
  return startOf(writtenYear.length > 2 ? year : year + (year < 70 ? 2000 : 1900), Number(month), Number(day));
}

/** NaN for a day that does not exist. */
function startOf(year: number, month: number, day: number): number {
  const wall = Date.UTC(year, month - 1, day);
  const exists = year >= 1000 && month >= 1 && month <= 12 && day >= 1;
  return exists && (day <= 28 || wall < Date.UTC(year, month, 1)) ? wall : NaN;
}

function timeOfDay(hour: number, minute: number, second: number): number {
  return hour < 24 && minute < 60 && second <= 60 ? ((hour * 60 + minute) * 60 + second) * 1000 : NaN;
}

/** Reads 20270310T090000Z without making substrings, since a large file has several for each task. */
function compact(text: string): WrittenDate | null {
  if (!COMPACT.test(text)) return null;
  const pair = (at: number): number => (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;
  const hasTime = text.length > 8;
  const time = hasTime ? timeOfDay(pair(9), pair(11), pair(13)) : 0;
  return { wall: startOf(pair(0) * 100 + pair(2), pair(4), pair(6)) + time, hasTime, offset: text[15] ? 0 : null };
}

function withTime(day: number, text = ""): WrittenDate | null {
  if (text === "") return { wall: day, hasTime: false, offset: null };
  const [, hour, minute, second = 0, fraction = "", half, utc, sign, hours, minutes = 0] = TIME.exec(text) ?? [];
  if (hour === undefined || (minute === undefined && !half)) return null;
  const fullHour = half ? (Number(hour) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hour);
  const time = timeOfDay(fullHour, Number(minute ?? 0), Number(second)) + Number(fraction.slice(0, 3).padEnd(3, "0"));
  const offset = sign ? Number(`${sign}1`) * timeOfDay(Number(hours), Number(minutes), 0) : utc ? 0 : null;
  return Number.isNaN(offset) ? null : { wall: day + time, hasTime: true, offset };
}

/** A spreadsheet's day number, or seconds or milliseconds since 1970. */
function counted(text: string): WrittenDate | null {
  const [, serial, time] = /^([3-6]\d{4})( .*)$/.exec(text) ?? [];
  if (serial) return withTime((Number(serial) - SERIAL_OF_1970) * DAY_MS, time);
  if (/^[3-6]\d{4}(?:[.,]\d+)?$/.test(text)) {
    const wall = Math.round(((Number(text.replace(",", ".")) - SERIAL_OF_1970) * DAY_MS) / 1000) * 1000;
    return { wall, hasTime: wall % DAY_MS !== 0, offset: null };
  }
  if (!/^\d{9,10}(?:\d{3})?(?:\.0+)?$/.test(text)) return null;
  const count = Number(text);
  return { wall: count < 1e11 ? count * 1000 : count, hasTime: true, offset: 0 };
}

export const writtenDay = (wall: number): string => new Date(wall).toISOString().slice(0, 10);

/** A date with no offset is in `zone`, or else in the device's. */
export function instantOf({ wall, offset }: WrittenDate, zone?: Zone | null): Instant {
  if (offset !== null) return wall - offset;
  if (zone) return wall - zone(wall - zone(wall));
  const clock = new Date(wall);
  const [year, month, day] = [clock.getUTCFullYear(), clock.getUTCMonth(), clock.getUTCDate()];
  return new Date(year, month, day, 0, 0, 0, wall - Date.UTC(year, month, day)).getTime();
}

/** For apps that write a plain date as the first or last second of the day, in a zone taken to be the device's. */
export function dayOrInstant(at: Instant): Due {
  const date = new Date(at);
  const seconds = (date.getHours() * 60 + date.getMinutes()) * 60 + date.getSeconds();
  return seconds === 0 || seconds === 86_399 ? dayOf(date) : date.toISOString();
}

/** Spreadsheets add 0:00 to a plain date, so midnight in no zone is one. */
export function dueOf(date: WrittenDate, zone?: Zone | null): Due {
  const isDay = !date.hasTime || (date.offset === null && date.wall % DAY_MS === 0);
  return isDay ? writtenDay(date.wall) : new Date(instantOf(date, zone)).toISOString();
}

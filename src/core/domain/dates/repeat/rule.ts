import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

import { dayOf } from "../due";

export const UNITS = ["day", "week", "month", "year"] as const;
export type Unit = (typeof UNITS)[number];

export const MAX_INTERVAL = 999;
export const MAX_COUNT = 9999;
/** Every month has this many days. */
export const SHORTEST_MONTH = 28;

const MAX_RULE_LENGTH = 1000;
const FREQUENCIES = ["DAILY", "WEEKLY", "MONTHLY", "YEARLY"];
const DAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

/** An RFC 5545 rule, taken apart. It picks days: the time of day is the due date's. */
export interface Rule {
  unit: Unit;
  interval: number;
  /** 0 is Sunday. `nth` counts within the month or year, from its end if negative, and 0 means each. */
  weekdays: { day: number; nth: number }[];
  /** The 29th to 31st fall on the last day of a shorter month. */
  monthDays: number[];
  months: number[];
  yearDays: number[];
  weekNumbers: number[];
  positions: number[];
  weekStart: number;
  /** How many occurrences are left, the open one included. */
  count: number | null;
  /** The last day, as a plain date. */
  until: string | null;
  /** The usual time of day, in minutes. Kept only while a clock change has pushed the open occurrence off it. */
  usualTime: number | null;
  /** Plain dates that are left out of the series, written as `X-EXCEPT`. They use up `count`, as RFC 5545's EXDATE does. */
  exceptDays: string[];
  /** A daily rule's interval counts only Monday to Friday. RFC 5545 cannot say that, so it is written as `X-WORKDAYS`. */
  countsWorkdays: boolean;
}

export function every(interval: number, unit: Unit, parts: Partial<Rule> = {}): Rule {
  const lists = { weekdays: [], monthDays: [], months: [], yearDays: [], weekNumbers: [], positions: [] };
  return {
    unit,
    interval,
    ...lists,
    weekStart: 1,
    count: null,
    until: null,
    usualTime: null,
    exceptDays: [],
    countsWorkdays: false,
    ...parts,
  };
}

export function onWeekdays(days: readonly number[]): Rule["weekdays"] {
  return days.map((day) => ({ day, nth: 0 }));
}

export const WORKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [6, 0];

/** Whether the rule says which days it falls on. If not, they follow from the due date. */
export function namesItsDays({ weekdays, monthDays, yearDays, weekNumbers }: Rule): boolean {
  return weekdays.length + monthDays.length + yearDays.length + weekNumbers.length > 0;
}

/** Null for what is no rule of days. Empty, unknown and senseless parts, as other apps write them, are passed over. */
export function parseRule(text: string): Rule | null {
  if (text.length > MAX_RULE_LENGTH) return null;
  const pairs = text.toUpperCase().matchAll(/([A-Z_-]+) *= *([^;\r\n]*)/g);
  const parts = new Map([...pairs].map(([, name = "", value = ""]) => [name, value.replace(/\s/g, "")]));
  const items = (name: string): string[] => [...new Set(parts.get(name)?.split(","))].filter(Boolean);
  let isSound = true;
  const numbers = (name: string, lowest: number, highest: number): number[] => {
    const all = [...new Set(items(name).map(Number))].filter((value) => value !== 0);
    isSound &&= all.every((value) => Number.isInteger(value) && value >= lowest && value <= highest);
    return all.sort((a, b) => Number(a < 0) - Number(b < 0) || a - b);
  };

  const isHourly = parts.get("FREQ") === "HOURLY";
  const unit = isHourly ? "day" : UNITS[FREQUENCIES.indexOf(parts.get("FREQ") ?? "")];
  const interval = Math.max(1, Number(parts.get("INTERVAL") ?? 1)) / (isHourly ? 24 : 1);
  if (!unit || !Number.isInteger(interval) || interval > MAX_INTERVAL) return null;

  const months = numbers("BYMONTH", 1, 12);
  const hasOrdinals = unit === "month" || unit === "year";
  const weekdays = items("BYDAY").map((item) => {
    const day = DAY_CODES.indexOf(item.slice(-2));
    const nth = Number(item.slice(0, -2));
    isSound &&= day >= 0 && Number.isInteger(nth) && Math.abs(nth) <= (unit === "year" && !months.length ? 53 : 5);
    return { day, nth: hasOrdinals ? nth : 0 };
  });
  const count = Number(parts.get("COUNT"));
  const [hour, minute] = [Number(parts.get("BYHOUR")), Number(parts.get("BYMINUTE"))];
  const rule = every(interval, unit, {
    weekdays: weekdays.sort((a, b) => ((a.day + 6) % 7) - ((b.day + 6) % 7) || a.nth - b.nth),
    monthDays: unit === "week" ? [] : numbers("BYMONTHDAY", -31, 31),
    months,
    yearDays: unit === "year" ? numbers("BYYEARDAY", -366, 366) : [],
    weekNumbers: unit === "year" ? numbers("BYWEEKNO", -53, 53) : [],
    positions: unit === "day" ? [] : numbers("BYSETPOS", -366, 366),
    weekStart: DAY_CODES.indexOf(DAY_CODES.find((code) => code === parts.get("WKST")) ?? "MO"),
    count: Number.isInteger(count) && count > 0 && count <= MAX_COUNT ? count : null,
    until: lastDay(parts.get("UNTIL") ?? ""),
    usualTime: hour >= 0 && hour < 24 && minute >= 0 && minute < 60 ? Math.floor(hour * 60 + minute) : null,
    exceptDays: items("X-EXCEPT")
      .flatMap((day) => lastDay(day) ?? [])
      .sort(),
    countsWorkdays: unit === "day" && interval > 1 && parts.has("X-WORKDAYS"),
  });
  return isSound ? simplified(rule) : null;
}

function lastDay(until: string): string | null {
  const date = parseISO(until);
  return until.length >= 8 && isValid(date) && date.getFullYear() > 1970 ? dayOf(date) : null;
}

/** Of the ways to write one schedule, picks the one that the words and the editor know. */
function simplified(rule: Rule): Rule {
  const { unit, interval, weekdays, monthDays, months, positions } = rule;
  const [position = 0] = positions;
  if (unit === "day" && interval === 1 && monthDays.length > 0) return { ...rule, unit: "month" };
  if (unit === "day" && interval === 1 && weekdays.length > 0) return simplified({ ...rule, unit: "week" });
  if (unit === "week" && interval === 1 && weekdays.length === 7 && positions.length === 0) {
    return { ...rule, unit: "day", weekdays: [] };
  }
  if (!namesItsDays(rule)) return { ...rule, positions: [] };
  if (positions.length !== 1 || !(unit === "month" || (unit === "year" && months.length === 1))) return rule;
  const [weekday] = weekdays;
  if (weekday?.nth === 0 && weekdays.length === 1 && monthDays.length === 0 && Math.abs(position) <= 5) {
    return { ...rule, weekdays: [{ ...weekday, nth: position }], positions: [] };
  }
  const isClamp = position === -1 && !weekday && monthDays.every((day, index) => day === SHORTEST_MONTH + index);
  return isClamp ? { ...rule, monthDays: monthDays.slice(-1), positions: [] } : rule;
}

export function formatRule(rule: Rule): string {
  const { usualTime } = rule;
  const parts = {
    FREQ: FREQUENCIES[UNITS.indexOf(rule.unit)],
    INTERVAL: rule.interval > 1 ? rule.interval : "",
    BYMONTH: rule.months,
    BYWEEKNO: rule.weekNumbers,
    BYYEARDAY: rule.yearDays,
    BYMONTHDAY: rule.monthDays,
    BYDAY: rule.weekdays.map(({ day, nth }) => `${nth || ""}${DAY_CODES[day]}`),
    BYSETPOS: rule.positions,
    BYHOUR: usualTime === null ? "" : Math.floor(usualTime / 60),
    BYMINUTE: usualTime === null ? "" : usualTime % 60,
    WKST: rule.weekStart === 1 ? "" : DAY_CODES[rule.weekStart],
    COUNT: rule.count ?? "",
    UNTIL: rule.until?.replaceAll("-", "") ?? "",
    "X-EXCEPT": rule.exceptDays.join().replaceAll("-", ""),
    "X-WORKDAYS": rule.countsWorkdays ? 1 : "",
  };
  return Object.entries(parts)
    .filter(([, value]) => String(value) !== "")
    .map(([name, value]) => `${name}=${value}`)
    .join(";");
}

/** Another app's rule as ours, or null if it cannot be kept. It never searches the calendar, so no rule is slow. */
export function normalRule(foreign: string): string | null {
  const rule = parseRule(foreign);
  return rule && formatRule({ ...rule, usualTime: null });
}

/** Other apps skip a month that lacks the day. RFC 5545 says "or the month's last" as the last of several days. */
export function withClampSpelledOut(rule: Rule): Rule {
  const [day = 0, ...others] = rule.monthDays;
  const isOneADay = rule.unit === "month" || rule.months.length === 1;
  if (day <= SHORTEST_MONTH || !isOneADay || others.length + rule.weekdays.length + rule.positions.length > 0) {
    return rule;
  }
  const monthDays = Array.from({ length: day - SHORTEST_MONTH + 1 }, (_, index) => SHORTEST_MONTH + index);
  return { ...rule, monthDays, positions: [-1] };
}

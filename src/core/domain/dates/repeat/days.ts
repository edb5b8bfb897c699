import { parseISO } from "date-fns/parseISO";
import { type Options, RRule, Weekday } from "rrule";

import { namesItsDays, type Rule, SHORTEST_MONTH, WEEKEND, withClampSpelledOut } from "./rule";

const FREQUENCIES = { day: RRule.DAILY, week: RRule.WEEKLY, month: RRule.MONTHLY, year: RRule.YEARLY };

/**
 * The library gives up on a rule that never matches only in the year 9999. The calendar repeats itself every
 * 400 years, so it is asked about the same days in the last such cycle, which leaves it little to search.
 */
const CYCLE_YEARS = 400;
const LATEST_START = 9899;

const midnightInUtc = (day: string): Date => parseISO(`${day}T00:00Z`);
const fromMonday = (day: number): number => (day + 6) % 7;

/** Writes down the days that the rule would take from `start`, so that they outlast a short month or a postponement. */
export function anchored(rule: Rule, start: string): Rule {
  if (rule.unit === "day" || namesItsDays(rule)) return rule;
  const date = midnightInUtc(start);
  if (rule.unit === "week") return { ...rule, weekdays: [{ day: date.getUTCDay(), nth: 0 }] };
  const months = rule.unit === "year" && rule.months.length === 0 ? [date.getUTCMonth() + 1] : rule.months;
  return { ...rule, months, monthDays: [date.getUTCDate()] };
}

/** The rule's days from `start` on, up to and including the first one after `past`. All are plain dates. */
export function daysThrough(rule: Rule, start: string, past: string): string[] {
  const shift = CYCLE_YEARS * Math.max(0, Math.floor((LATEST_START - Number(past.slice(0, 4))) / CYCLE_YEARS));
  const shifted = (day: string): Date => midnightInUtc(`${Number(day.slice(0, 4)) + shift}${day.slice(4)}`);
  const limit = shifted(past);
  // Counted from a weekend, Monday is the first workday and not the start.
  const offset = Number(WEEKEND.includes(shifted(start).getUTCDay()));
  const times = clampedParts(anchored(rule, start)).flatMap((part) => {
    // Every third workday is every third day of the rule for each workday.
    const step = part.countsWorkdays ? part.interval : 1;
    let isPast = false;
    return new RRule({ ...optionsOf(part), interval: part.interval / step, dtstart: shifted(start) }, true)
      .all((date, index) => !isPast && ((isPast = date > limit && (index + offset) % step === 0), true))
      .filter((_, index) => (index + offset) % step === 0)
      .map(Number);
  });
  const sorted = [...new Set(times)].sort((a, b) => a - b);
  const firstPast = sorted.findIndex((time) => time > limit.getTime());
  return sorted.slice(0, firstPast < 0 ? undefined : firstPast + 1).map((time) => {
    const day = new Date(time).toISOString();
    return `${Number(day.slice(0, 4)) - shift}${day.slice(4, 10)}`;
  });
}

/** Rules whose days, taken together, are this one's with each late day clamped to the end of its month. */
function clampedParts(rule: Rule): Rule[] {
  const late = rule.monthDays.filter((day) => day > SHORTEST_MONTH);
  if (late.length === 0 || rule.unit === "day" || rule.weekdays.length + rule.positions.length > 0) return [rule];
  const early = rule.monthDays.filter((day) => day <= SHORTEST_MONTH);
  const eachMonth = rule.unit === "year" && rule.months.length > 0 ? rule.months.map((one) => [one]) : [rule.months];
  return [
    ...(early.length > 0 ? [{ ...rule, monthDays: early }] : []),
    ...late.flatMap((day) => eachMonth.map((months) => withClampSpelledOut({ ...rule, months, monthDays: [day] }))),
  ];
}

function optionsOf(rule: Rule): Partial<Options> {
  const given = <Item>(list: Item[]): Item[] | null => (list.length > 0 ? list : null);
  return {
    freq: FREQUENCIES[rule.unit],
    interval: rule.interval,
    wkst: fromMonday(rule.weekStart),
    byweekday: given(rule.weekdays.map(({ day, nth }) => new Weekday(fromMonday(day), nth || undefined))),
    bymonthday: given(rule.monthDays),
    bymonth: given(rule.months),
    byyearday: given(rule.yearDays),
    byweekno: given(rule.weekNumbers),
    bysetpos: given(rule.positions),
  };
}

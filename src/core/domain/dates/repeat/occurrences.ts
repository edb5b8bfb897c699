import { dayOf, isPlainDate, onDay, parseDue, shiftDay } from "../due";
import type { Due, Instant, Repeat } from "@/core/domain/records/records";
import { anchored, daysThrough } from "./days";
import { formatRule, parseRule, type Rule } from "./rule";
import { withWakeUp } from "./wake-up";

export interface Occurrence {
  dueAt: Due;
  snoozedUntil: Instant | null;
  repeat: Repeat;
}

/** The first day of a new repeat, from `earliest` on. Null if the rule has none. */
export function firstDayOf(rule: Rule, earliest: string): string | null {
  // The interval counts from the first occurrence, so "every other Friday" starts on the coming one.
  const day = daysThrough({ ...rule, interval: 1 }, earliest, shiftDay(earliest, -1)).at(-1);
  return day !== undefined && day <= (rule.until ?? day) ? day : null;
}

/**
 * The first occurrence after today and after the task's own due date, or null when the repeat has ended.
 * One with no due date counts from today. A skipped one counts as completed on time.
 */
export function nextOccurrence(
  { dueAt, repeat }: { dueAt: Due | null; repeat: Repeat | null },
  now: Instant,
  ending: "completed" | "skipped" = "completed",
): Occurrence | null {
  const parsed = repeat && parseRule(repeat.rule);
  if (!repeat || !parsed) return null;
  const today = dayOf(now);
  const dueDay = dueAt === null ? today : dayOf(parseDue(dueAt));
  const past = dueDay > today ? dueDay : today;
  const isFixed = repeat.from === "due";
  const start = isFixed ? dueDay : ending === "skipped" ? past : today;
  const rule = isFixed ? anchored(parsed, start) : parsed;

  const daysUpTo = (last: string): string[] => {
    const all = daysThrough(rule, start, last).filter((day) => day > start);
    const next = all.at(-1) ?? last;
    return next > last && rule.exceptDays.includes(next) ? daysUpTo(next) : all;
  };
  const days = daysUpTo(past);
  const day = days.at(-1);
  // On a fixed schedule the occurrences that were missed are used up too.
  const count = rule.count === null ? null : rule.count - (isFixed ? days.length : 1);
  if (day === undefined || day <= past || day > (rule.until ?? day) || (count !== null && count < 1)) return null;

  const exceptDays = rule.exceptDays.filter((except) => except > day);
  const { due, usualTime } = atUsualTime(day, dueAt, rule.usualTime);
  return {
    dueAt: due,
    ...withWakeUp({ rule: formatRule({ ...rule, count, usualTime, exceptDays }), from: repeat.from }, due, now),
  };
}

/** On the night the clocks go forward, 02:30 becomes 03:30. The rule remembers 02:30 for the night after. */
function atUsualTime(day: string, previous: Due | null, remembered: number | null) {
  if (previous === null || isPlainDate(previous)) return { due: onDay(previous, day), usualTime: null };
  const minutesOf = (date: Date): number => date.getHours() * 60 + date.getMinutes();
  const at = (onDate: string, minutes: number): Date => {
    const date = parseDue(onDate);
    date.setHours(0, minutes);
    return date;
  };
  const last = parseDue(previous);
  const wasPushed = remembered !== null && minutesOf(at(dayOf(last), remembered)) === minutesOf(last);
  const usual = wasPushed ? remembered : minutesOf(last);
  const next = at(day, usual);
  return { due: next.toISOString(), usualTime: minutesOf(next) === usual ? null : usual };
}

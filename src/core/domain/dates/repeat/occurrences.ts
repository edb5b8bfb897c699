import { dayOf, isPlainDate, onDay, parseDue, shiftDay } from "../due";
import type { Due, Instant, Repeat, Task } from "@/core/domain/records/records";
import { anchored, daysThrough } from "./days";
import { formatRule, namesItsDays, parseRule, type Rule } from "./rule";
import { type Dated, scheduledDue, scheduledHere, scheduledOn } from "./schedule";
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

/** A tick this shortly before today's time is taken for today's occurrence, as well as for those that were missed. */
const EARLY_TICK_MS = 2 * 3_600_000;

const later = (a: string, b: string): string => (a > b ? a : b);
const dayOfDue = (due: Due | null): string | null => due && dayOf(parseDue(due));

/**
 * The series' first occurrence after this one and after today, or null when the repeat has ended.
 * Today's counts while its time is well ahead: ticking last night's pill at breakfast leaves tonight's.
 * One with no due date counts from today. A skipped one counts as completed on its due date, or today if that is past.
 */
export function nextOccurrence(
  task: Dated,
  now: Instant,
  ending: "completed" | "skipped" = "completed",
): Occurrence | null {
  const { repeat } = task;
  const parsed = repeat && parseRule(repeat.rule);
  if (!repeat || !parsed) return null;
  const today = dayOf(now);
  const scheduled = scheduledHere(task);
  const scheduledDay = dayOfDue(scheduled) ?? today;
  const dueDay = task.dueAt === scheduledDue(task) ? scheduledDay : (dayOfDue(task.dueAt) ?? today);
  const isFixed = repeat.from === "due";
  const timeToday = parseDue(atUsualTime(today, scheduled, parsed.usualTime).due).getTime();
  const lastDayGone = isFixed && timeToday > now + EARLY_TICK_MS ? shiftDay(today, -1) : today;
  const endDay = ending === "skipped" ? later(dueDay, lastDayGone) : lastDayGone;
  const start = isFixed ? scheduledDay : endDay;
  const past = isFixed || namesItsDays(parsed) ? later(scheduledDay, endDay) : endDay;
  const rule = isFixed ? anchored(parsed, start) : parsed;

  // An occurrence that was moved onto a later one's day stands for both.
  const isLeftOut = (day: string): boolean => rule.exceptDays.includes(day) || (isFixed && day === dueDay);
  const daysUpTo = (last: string): string[] => {
    const all = daysThrough(rule, start, last).filter((day) => day > start);
    const next = all.at(-1) ?? last;
    return next > last && isLeftOut(next) ? daysUpTo(next) : all;
  };
  const days = daysUpTo(past);
  const day = days.at(-1);
  // On a fixed schedule the occurrences that were missed are used up too.
  const count = rule.count === null ? null : rule.count - (isFixed ? days.length : 1);
  if (day === undefined || day <= past || day > (rule.until ?? day) || (count !== null && count < 1)) return null;

  const exceptDays = rule.exceptDays.filter((except) => except > day);
  const { due, usualTime } = atUsualTime(day, scheduled, rule.usualTime);
  const next = scheduledOn({ rule: formatRule({ ...rule, count, usualTime, exceptDays }), from: repeat.from }, due);
  return { dueAt: due, ...withWakeUp(next, due, now) };
}

/**
 * The occurrence that reopening this task withdrew, if completing it again should bring that date back: on the same
 * day, or on a fixed schedule until the date has passed. Null if not, or if the task's rule no longer gives that date.
 */
export function resumedOccurrence(task: Dated, withdrawn: Task, now: Instant): Occurrence | null {
  const first = nextOccurrence(task, withdrawn.createdAt);
  const day = dayOfDue(scheduledHere(withdrawn));
  if (!first || day === null || day !== dayOfDue(first.dueAt)) return null;
  const today = dayOf(now);
  const isCurrent = dayOf(withdrawn.deletedAt ?? now) === today || (first.repeat.from === "due" && day >= today);
  return isCurrent ? { ...first, ...withWakeUp(first.repeat, first.dueAt, now) } : null;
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

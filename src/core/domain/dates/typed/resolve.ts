import type { Due, Instant, Repeat } from "@/core/domain/records/records";
import { dayOf, isPlainDate, parseDue, shiftDay } from "../due";
import { anchored, daysThrough } from "../repeat/days";
import { firstDayOf } from "../repeat/occurrences";
import { formatRule, namesItsDays, type Rule } from "../repeat/rule";
import { addPeriod, type DateConventions, dayFrom } from "./days";
import { isStart, type Term, type Terms } from "./phrases";
import { ruleFrom } from "./schedules";
import {
  DAY_MINUTES,
  delayFrom,
  likelierFirst,
  partOfDayIn,
  timeInPartOfDay,
  timesAtStartOf,
  timesOnClock,
} from "./times";
import { IS_DAY_OF_MONTH, IS_WEEKDAY, numberIn, periodIn, weekdayIn } from "./vocabulary";

export interface Circumstances extends DateConventions {
  now: Instant;
  /** The due date of a task that is being edited. A typed time keeps its day, and a typed day keeps its time. */
  currentDue?: Due | null;
}

export interface When {
  dueAt: Due;
  repeat: Repeat | null;
}

/**
 * What the terms can mean, the likelier first: two readings if the clock does not say which half of the day, and none
 * for a day, time or repeat that does not exist. A date with no year may lie up to `daysBack` in the past.
 */
export function resolve(terms: Terms, title: string, circumstances: Circumstances, daysBack: number): When[] {
  const { now, currentDue } = circumstances;
  if (terms.unsupported) return [];
  if (terms.delay) {
    const delay = Object.keys(terms).length === 1 ? delayFrom(terms.delay.words) : null;
    return delay === null ? [] : [{ dueAt: new Date(now + delay - (now % 60_000)).toISOString(), repeat: null }];
  }
  const today = dayOf(now);
  const currentDay = currentDue ? dayOf(parseDue(currentDue)) : today;
  const day = terms.day ? dayOfTerm(terms.day, circumstances, shiftDay(today, -daysBack)) : undefined;
  if (day === null || mayBeDayOfMonth(terms, circumstances)) return [];
  const onDate = day ?? (currentDay > today ? currentDay : undefined);

  const times = timesOf(terms, title, (time) => !onDate && !terms.schedule && hasPassed(today, time, now));
  const currentTime = currentDue && !isPlainDate(currentDue) && !terms.endOfDay ? timeOfDay(currentDue) : null;
  const isWeekday = IS_WEEKDAY.test(terms.day?.words.replace("this ", "") ?? "");
  const readings = times.flatMap((typedTime) => {
    const time = typedTime ?? currentTime;
    const date = day && isWeekday && hasPassed(day, time, now) ? shiftDay(day, 7) : onDate;
    return (terms.schedule ? repeating : once)(terms, date, time, circumstances) ?? [];
  });
  const ahead = readings.filter(({ dueAt }) => parseDue(dueAt).getTime() > now);
  return ahead.length > 0 ? ahead : readings.slice(0, 1);
}

function dayOfTerm({ words }: Term, circumstances: Circumstances, yearFrom: string): string | null {
  return dayFrom(words, { ...circumstances, today: dayOf(circumstances.now), yearFrom });
}

/** "Friday 12" is no time of day if the next 12th is a Friday. */
function mayBeDayOfMonth({ day, clock }: Terms, circumstances: Circumstances): boolean {
  if (!day || weekdayIn(day.words) === undefined || clock?.lead !== "" || !/^\d\d?$/.test(clock.words)) return false;
  const words = `${day.words.split(" ").at(-1)} ${clock.words}th`;
  return dayOfTerm({ ...day, words }, circumstances, dayOf(circumstances.now)) !== null;
}

/** Null stands for no time of day. */
function timesOf(terms: Terms, title: string, isGone: (time: number) => boolean): (number | null)[] {
  const { clock, clockRange, partOfDay, day, schedule } = terms;
  const part = partOfDayIn(`${partOfDay?.words} ${day?.words} ${schedule?.words}`);
  if (clock && clockRange) return [];
  const times = clock ? timesOnClock(clock.words) : clockRange && timesAtStartOf(clockRange.words);
  if (!times) return [part ?? null];
  const [early, late] = times;
  if (early === undefined) return [];
  if (part !== undefined) return [timeInPartOfDay([early, late ?? early], part)];
  return late === undefined ? times : likelierFirst([early, late], title, isGone);
}

function timeOfDay(due: Due): number {
  const date = parseDue(due);
  return date.getHours() * 60 + date.getMinutes();
}

function dueOn(day: string, time: number | null): Due {
  if (time === null) return day;
  const date = parseDue(day);
  date.setHours(0, time);
  return date.toISOString();
}

function hasPassed(day: string, time: number | null, now: Instant): boolean {
  return time !== null && parseDue(dueOn(day, time)).getTime() <= now;
}

function once(terms: Terms, day: string | undefined, time: number | null, circumstances: Circumstances): When | null {
  if (terms.until ?? terms.length ?? terms.except ?? terms.afterCompletion) return null;
  return { dueAt: nextDue(terms, day ?? dayOf(circumstances.now), time, circumstances.now), repeat: null };
}

function nextDue(terms: Terms, day: string, time: number | null, now: Instant): Due {
  // Just after midnight, "tonight" is still the night that began yesterday.
  const isTonight = /^(?:to|2)ni/.test(terms.day?.words ?? "");
  if (isTonight && !hasPassed(shiftDay(day, -1), time, now)) return dueOn(shiftDay(day, -1), time);
  if (!hasPassed(day, time, now)) return dueOn(day, time);
  if (!terms.day) return dueOn(shiftDay(day, 1), time);
  // "Tonight", typed at 22:00, is still today's business and not overdue.
  return (terms.clock ?? terms.clockRange) ? dueOn(day, time) : day;
}

function repeating(
  terms: Terms,
  start: string | undefined,
  typedTime: number | null,
  circumstances: Circumstances,
): When | null {
  const { schedule, day, except, afterCompletion } = terms;
  const typed = schedule && ruleFrom(schedule.words, except?.words);
  if (!typed) return null;
  // A rule names the days of its due dates, so "every friday at midnight" must stay within Friday.
  const staysInDay = typedTime !== null && typedTime >= DAY_MINUTES && (namesItsDays(typed) || day !== undefined);
  if (staysInDay && typedTime > DAY_MINUTES) return null;
  const time = staysInDay ? DAY_MINUTES - 1 : typedTime && typedTime % DAY_MINUTES;

  const today = dayOf(circumstances.now);
  const earliest = hasPassed(today, time, circumstances.now) ? shiftDay(today, 1) : today;
  const first = firstDayOf(typed, start ?? earliest);
  const isDueOnDay = day !== undefined && !isStart(day);
  // "Every day next week" and "every day by friday" give a stretch of time, and not a first day.
  const isStretch = /week|wk|month|year|^by|before/.test(`${day?.lead} ${day?.words}`);
  if (first === null || (isDueOnDay && (first !== start || isStretch))) return null;

  const from = afterCompletion || schedule.words.includes("!") ? "completion" : "due";
  // A series that has begun keeps its rhythm, and is next due on its first day that is still to come.
  const days = first < earliest ? daysThrough(typed, first, shiftDay(earliest, -1)) : [first];
  const rule = from === "due" && (isDueOnDay || days.length > 1) ? anchored(typed, first) : typed;
  const due = days.at(-1) ?? first;
  const ending = endingOf(terms, first, days.length - 1, circumstances);
  if (!ending || due > (ending.until ?? due)) return null;
  return { dueAt: dueOn(due, time), repeat: { rule: formatRule({ ...rule, ...ending }), from } };
}

function endingOf(
  { until, length }: Terms,
  first: string,
  timesGone: number,
  circumstances: Circumstances,
): Partial<Pick<Rule, "until" | "count">> | null {
  if (until) {
    // "From next monday until friday" ends on that week's Friday.
    const countsFromFirst = IS_WEEKDAY.test(until.words) || IS_DAY_OF_MONTH.test(until.words);
    const now = countsFromFirst ? Math.max(circumstances.now, parseDue(first).getTime()) : circumstances.now;
    const last = dayOfTerm(until, { ...circumstances, now }, first);
    return last === null || length ? null : { until: last };
  }
  if (!length) return {};
  const count = numberIn(length.words) - timesGone;
  if (length.words.endsWith("times")) return count > 0 ? { count } : null;
  const { amount, unit } = periodIn(length.words);
  return { until: shiftDay(addPeriod(first, amount, unit), -1) };
}

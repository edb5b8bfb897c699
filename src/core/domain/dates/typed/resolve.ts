import { casual, GB } from "chrono-node/en";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { nextDay } from "date-fns/nextDay";
import { startOfMinute } from "date-fns/startOfMinute";

import { dayOf, parseDue, shiftDay } from "../due";
import type { Due, Instant, Repeat } from "@/core/domain/records/records";
import { firstDayOf } from "../repeat/occurrences";
import { formatRule } from "../repeat/rule";
import type { WeekStart } from "@/core/domain/records/settings";
import { MORNING_HOUR } from "../snooze";
import { type Parts, WEEKDAY } from "./phrases";
import { ruleOf } from "./schedule";

export interface Circumstances {
  now: Instant;
  /** Whether 4/5 is the 4th of May. */
  dayFirst: boolean;
  weekStart: WeekStart;
}

export interface When {
  dueAt: Due;
  repeat: Repeat | null;
}

const HOURS_OF_THE_DAY: Record<string, number> = { morning: MORNING_HOUR, afternoon: 15, evening: 18, night: 20 };
const PART_OF_DAY = /morning|afternoon|evening|night/;
/** "Minutes 3 March", typed on the 10th, names a day just gone and not one in a year's time. */
const RECENT_DAYS = 60;

/** What a phrase's lower-case parts mean. Null for a day or time that does not exist, or a day that is past. */
export function resolve(parts: Parts, circumstances: Circumstances): When | null {
  const { now } = circumstances;
  const today = dayOf(now);
  if (parts.delay) {
    const at = casual.parseDate(parts.delay, new Date(now));
    return at && { dueAt: startOfMinute(at).toISOString(), repeat: null };
  }
  const day = parts.day ? dayFrom(parts.day, circumstances) : today;
  const minutes = minutesFrom(parts);
  if (day === null || day < today || Number.isNaN(minutes)) return null;

  const dueOn = (date: string): Due => {
    const due = parseDue(date);
    due.setHours(0, minutes ?? 0);
    return minutes === null ? date : due.toISOString();
  };
  const hasPassed = minutes !== null && Date.parse(dueOn(day)) <= now;
  if (parts.schedule) {
    const rule = ruleOf(parts.schedule);
    const until = parts.until ? dayFrom(parts.until, circumstances) : null;
    if (!rule || (parts.until && !until)) return null;
    const bounded = { ...rule, until, count: Number(parts.count) || null };
    const first = firstDayOf(bounded, hasPassed ? shiftDay(day, 1) : day);
    const from = parts.afterCompletion ? "completion" : "due";
    return first === null ? null : { dueAt: dueOn(first), repeat: { rule: formatRule(bounded), from } };
  }

  const isUndatedLabel = !parts.lead && !parts.time && /^(?!in )(?!.*\d{4}).*\d/.test(parts.day ?? "");
  if (isUndatedLabel && day > shiftDay(today, 365 - RECENT_DAYS)) return null;
  if (!hasPassed) return { dueAt: dueOn(day), repeat: null };
  if (!parts.day) return { dueAt: dueOn(shiftDay(day, 1)), repeat: null };
  if (new RegExp(`^${WEEKDAY}$`).test(parts.day)) return { dueAt: dueOn(shiftDay(day, 7)), repeat: null };
  // "Tonight", typed at 22:00, is still today's business and not overdue.
  if (!/\d|noon|midday/.test(parts.time ?? "")) return { dueAt: day, repeat: null };
  return { dueAt: dueOn(parts.day === "tonight" ? shiftDay(day, 1) : day), repeat: null };
}

function dayFrom(phrase: string, { now, dayFirst, weekStart }: Circumstances): string | null {
  const today = dayOf(now);
  if (PART_OF_DAY.test(phrase)) return today;
  if (phrase.includes("end of")) return dayOf(lastDayOfMonth(now));
  if (phrase === "next week") return dayOf(nextDay(now, weekStart));
  if (phrase === "this weekend" && new Date(now).getDay() === 0) return today;
  const text = phrase
    .replace(/^the /, "")
    .replace("day after tomorrow", "in 2 days")
    .replace(/^next week (?:on )?(.+)/, "$1 next week");
  const isDayFirst = /^\d+\./.test(text) || (dayFirst && text.includes("/"));
  const [result] = (isDayFirst ? GB : casual).parse(text, parseDue(today), { forwardDate: true });
  if (result?.text.length !== text.length) return null;
  const date = result.date();
  // The library swaps day and month to make sense of 13/3, and trusts the date in "Monday 12 March".
  const leading = Number(/^(\d+)[/.]/.exec(text)?.[1]);
  if (leading && leading !== (isDayFirst ? date.getDate() : date.getMonth() + 1)) return null;
  if (result.start.isCertain("weekday") && result.start.get("weekday") !== date.getDay()) return null;
  return dayOf(date);
}

/** Minutes after midnight. Null where no time is given, and NaN for one that no clock shows. */
function minutesFrom({ schedule = "", day = "", time = "" }: Parts): number | null {
  const partOfDay = PART_OF_DAY.exec(`${schedule} ${day} ${time}`)?.[0];
  const clock = /\d.*|\bnoon|midday/.exec(time)?.[0];
  if (!clock) return partOfDay ? (HOURS_OF_THE_DAY[partOfDay] ?? 0) * 60 : null;
  const [result] = casual.parse(`at ${clock.replace(/(\d)\.(\d)/, "$1:$2")}`, new Date(2027, 0, 1));
  if (!result) return NaN;
  const [hour, minute] = [result.start.get("hour") ?? NaN, result.start.get("minute") ?? 0];
  const isAfterNoon = partOfDay !== undefined && partOfDay !== "morning" && hour < 12 && /^[\d:]+$/.test(clock);
  return (isAfterNoon ? hour + 12 : hour) * 60 + minute;
}

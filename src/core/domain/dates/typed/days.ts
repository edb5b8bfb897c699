import { casual, GB } from "chrono-node/en";
import { add } from "date-fns/add";
import { addBusinessDays } from "date-fns/addBusinessDays";

import type { WeekStart } from "@/core/domain/records/settings";
import { dayOf, parseDue, shiftDay } from "../due";
import type { Unit } from "../repeat/rule";
import { WEEKDAY_NAMES } from "../repeat/words";
import {
  AMOUNT,
  DAY_OF_YEAR,
  either,
  grammarOf,
  MONTH,
  monthIn,
  NEXT,
  NTH,
  NUMBER,
  numberIn,
  ORDINAL,
  PART_OF_TODAY,
  periodIn,
  TOMORROW,
  UNIT,
  WEEKDAY,
  weekdayIn,
  WORKDAY,
} from "./vocabulary";

export interface DateConventions {
  /** Whether 4/5 is the 4th of May. */
  dayFirst: boolean;
  weekStart: WeekStart;
}

export interface DayContext extends DateConventions {
  today: string;
  /** A date with no year is the first such day from this one on. */
  yearFrom: string;
}

type Meaning = (words: string, context: DayContext) => string | null;

const [SUNDAY, FRIDAY, SATURDAY] = [0, 5, 6];
const YEAR = "(?:19|20)\\d\\d";
const NUMERIC_DATE = either(
  `${YEAR}-\\d\\d?-\\d\\d?|${YEAR}/\\d\\d?/\\d\\d?`,
  `\\d\\d?/\\d\\d?(?:/${YEAR}|/\\d\\d)?`,
  `\\d\\d?\\.\\d\\d?\\.${YEAR}|\\d\\d?-\\d\\d?-${YEAR}`,
);
const EDGE = "(?:the )?(?:end|last day|start|beginning|first day) of";

const isNext = (words: string): boolean => /\bne?xt\b/.test(words);

/** A form comes before any that matches only its first words. */
const DAYS = grammarOf<Meaning>([
  [`(?:${WEEKDAY},? )?(?:${DAY_OF_YEAR}(?:(?:,? |-)${YEAR})?|${NUMERIC_DATE})`, calendarDate],
  [`(?:${WEEKDAY},? )?(?:the )?${NTH}(?: (?:of the|(?:of )?(?:this|${NEXT})) month)?`, dayOfMonth],
  [`${NEXT} month on the ${NTH}|(?:the )?${ORDINAL} of (?:the|${NEXT}) month`, dayOfMonth],
  [
    `${EDGE} (?:the |this |${NEXT} )?week|eow|later ${NEXT} week|(?:later )?this week(?! (?:on )?${WEEKDAY})`,
    edgeOfWeek,
  ],
  [`${EDGE} (?:(?:the |this |${NEXT} )?(?:month|year)|${MONTH})|(?:month|year)(?: |-)end|eom|eoy`, edgeOfMonthOrYear],
  [`${WEEKDAY} (?:of )?(?:this|${NEXT}) we?e?k|(?:this|${NEXT}) we?e?k,? (?:on )?${WEEKDAY}`, weekdayOfWeek],
  [`(?:this coming |this |${NEXT} )?${WEEKDAY}`, weekday],
  [`(?:this|${NEXT}|at|(?:at|on|over) the) (?:weekend|wke?nd)`, weekend],
  [`${NEXT} we?e?k`, (_, context) => nextWeek(context)],
  [`${AMOUNT} ${UNIT}s? from (?:now|today|${TOMORROW}|${WEEKDAY})`, offset],
  [`a (?:week|fortnight) (?:today|${TOMORROW}|on ${WEEKDAY})`, offset],
  [`(?:in|within) ${NUMBER} ${WORKDAY}s?|${NEXT} ${WORKDAY}`, workdaysOn],
  [`(?:in|within) (?:${AMOUNT} ?${UNIT}s?(?:'? time)?|\\d{1,3}[dw])|${NEXT} (?:month|year)`, offset],
  [`${AMOUNT} ${UNIT}s? ago`, offset],
  [`(?:the )?day after ${TOMORROW}`, (_, { today }) => shiftDay(today, 2)],
  [TOMORROW, (_, { today }) => shiftDay(today, 1)],
  [`(?:later )?(?:today|tdy|2day|(?:to|2)(?:night|nite)|this ${PART_OF_TODAY})`, (_, { today }) => today],
  ["yesterday", (_, { today }) => shiftDay(today, -1)],
]);

export const DAY = either(...DAYS.patterns);

/** The plain date that words matching `DAY` name. Null if there is no such day. */
export function dayFrom(words: string, context: DayContext): string | null {
  return DAYS.meaningOf(words)?.(words, context) ?? null;
}

/** A month after 31 January is 28 February. chrono-node would say 3 March. */
export function addPeriod(day: string, amount: number, unit: Unit): string {
  return dayOf(add(parseDue(day), { [`${unit}s`]: amount }));
}

function onOrAfter(day: string, dayOfWeek: number): string {
  return shiftDay(day, (dayOfWeek - parseDue(day).getDay() + 7) % 7);
}

function nextWeek({ today, weekStart }: DayContext): string {
  return onOrAfter(shiftDay(today, 1), weekStart);
}

/** "Monday 12 March" is no day if the 12th is a Friday. */
function ifWeekdayAgrees(words: string, day: string): string | null {
  const actual = parseDue(day).getDay();
  return (weekdayIn(words) ?? actual) === actual ? day : null;
}

const BESIDE_THE_DATE = new RegExp(`^${WEEKDAY},? |\\bthe `, "g");

function calendarDate(words: string, { yearFrom, dayFirst }: DayContext): string | null {
  const text = words.replace(BESIDE_THE_DATE, "");
  const [, leading, separator] = /^(\d\d?)([/.-])\d/.exec(text) ?? [];
  const isDayFirst = separator === "." || (dayFirst && separator !== undefined);
  const [result] = (isDayFirst ? GB : casual).parse(text, parseDue(yearFrom), { forwardDate: true });
  if (!result || result.text.length < text.replace(/\.$/, "").length || !result.start.isCertain("day")) return null;
  const date = result.date();
  // The library swaps day and month to make sense of 13/3.
  if (leading && Number(leading) !== (isDayFirst ? date.getDate() : date.getMonth() + 1)) return null;
  return ifWeekdayAgrees(words, dayOf(date));
}

function dayOfMonth(words: string, { today }: DayContext): string | null {
  const nth = numberIn(words);
  const monthsAhead = isNext(words) ? [1] : words.includes("this") ? [0] : [0, 1, 2];
  const day = monthsAhead
    .map((months) => shiftDay(addPeriod(`${today.slice(0, 7)}-01`, months, "month"), nth - 1))
    .find((each) => each >= today && parseDue(each).getDate() === nth);
  return day === undefined ? null : ifWeekdayAgrees(words, day);
}

/** A week's work starts on Monday and ends on Friday, or today once that has gone. */
function edgeOfWeek(words: string, context: DayContext): string {
  const from = isNext(words) ? nextWeek(context) : context.today;
  if (/start|beginning|first/.test(words)) return onOrAfter(from, 1);
  const friday = onOrAfter(from, FRIDAY);
  return isNext(words) || friday < nextWeek(context) ? friday : context.today;
}

function edgeOfMonthOrYear(words: string, { today }: DayContext): string | null {
  const unit = /year|eoy/.test(words) ? "year" : "month";
  const named = monthIn(words);
  const month = named ?? (unit === "year" ? 0 : parseDue(today).getMonth());
  const first = addPeriod(`${today.slice(0, 4)}-01-01`, month, "month");
  const edgeFrom = (start: string) => (/end|last|eo/.test(words) ? shiftDay(addPeriod(start, 1, unit), -1) : start);
  const isLater = isNext(words) || edgeFrom(first) < today;
  if (isLater && (words.includes("this") || named === parseDue(today).getMonth())) return null;
  return edgeFrom(isLater ? addPeriod(first, 1, named === undefined ? unit : "year") : first);
}

function weekdayOfWeek(words: string, context: DayContext): string | null {
  const day = onOrAfter(isNext(words) ? nextWeek(context) : context.today, weekdayIn(words) ?? 0);
  return isNext(words) || day < nextWeek(context) ? day : null;
}

function weekday(words: string, { today }: DayContext): string | null {
  const dayOfWeek = weekdayIn(words) ?? 0;
  if (!isNext(words)) return onOrAfter(words.includes("coming") ? shiftDay(today, 1) : today, dayOfWeek);
  const date = casual.parseDate(`next ${WEEKDAY_NAMES[dayOfWeek]}`, parseDue(today));
  return date && dayOf(date);
}

function weekend(words: string, { today }: DayContext): string {
  const isSunday = parseDue(today).getDay() === SUNDAY;
  if (isSunday && !isNext(words)) return today;
  return shiftDay(onOrAfter(today, SATURDAY), isNext(words) && !isSunday ? 7 : 0);
}

function workdaysOn(words: string, { today }: DayContext): string {
  return dayOf(addBusinessDays(parseDue(today), numberIn(words)));
}

/** Counts from today, unless the last word names another day. */
function offset(words: string, context: DayContext): string {
  const from = dayFrom(words.split(" ").at(-1) ?? "", context) ?? context.today;
  const { amount, unit } = periodIn(words);
  return addPeriod(from, words.endsWith("ago") ? -amount : amount, unit);
}

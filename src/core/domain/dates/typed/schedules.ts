import { every, formatRule, MAX_INTERVAL, onWeekdays, parseRule, type Rule, WEEKEND, WORKDAYS } from "../repeat/rule";
import {
  DAY_OF_YEAR,
  either,
  FULL_WEEKDAY,
  grammarOf,
  MONTH,
  monthIn,
  NUMBER,
  numberIn,
  ORDINAL,
  periodIn,
  UNIT,
  WEEKDAY,
  weekdayIn,
  WORKDAY,
} from "./vocabulary";

const EVERY = "(?:eve?ry!?|each)";
const AND = "(?:,? (?:and|&|\\+) |, ?|/)";
const DAYS_OF_WEEK = either(
  `${WEEKDAY}(?: ?[-–] ?| (?:to|through|thru) )${WEEKDAY}`,
  `(?:${WORKDAY}|weekend|${FULL_WEEKDAY})s?`,
  WEEKDAY,
);
export const WEEKDAYS = `${DAYS_OF_WEEK}(?:(?:${AND}| )${DAYS_OF_WEEK}){0,6}`;
export const PLURAL_DAY = `(?:${FULL_WEEKDAY}|${WORKDAY}|weekend)s`;

const KIND_OF_DAY = either(WEEKDAY, WORKDAY, "day");
const PLACE = either(`(?:${ORDINAL}|last) ${KIND_OF_DAY}`, ORDINAL);
const PLACES = `${PLACE}(?:${AND}(?:the )?${PLACE}){0,5}`;

export const ADVERB = "(?:everyday|daily|nightly|(?:bi[- ]?)?weekly|fortnightly|monthly|quarterly|yearly|annually)";
const PERIOD = either(
  `(?:once )?${EVERY} (?:other |${NUMBER} ?|(?!1st|first)${ORDINAL} )?${UNIT}s?`,
  `once (?:a|per) ${UNIT}`,
  ADVERB,
);

/** Repeats that a rule of days cannot hold. */
export const UNSUPPORTED_SCHEDULE = either(
  `${EVERY} (?:other |half (?:an )?|few |${NUMBER} ?)?(?:hours?|hrs?|h|min(?:ute)?s?)|hourly`,
  `(?:twice|thrice|${NUMBER} (?:times|days)|\\d ?x) (?:(?:an?|per|${EVERY}) (?:${UNIT}|hour)|${ADVERB})|\\d ?x[ /]${UNIT}`,
  `${EVERY} (?:few|couple(?: of)?|${NUMBER}(?:[-.]| to | or )${NUMBER}) ${UNIT}s|(?:bi|semi)[- ]?(?:monthly|annually)`,
);

/** Where two forms match the same words, the earlier one says what they mean. */
const SCHEDULES = grammarOf<(words: string) => Rule | null>([
  [`${EVERY} ${DAY_OF_YEAR}`, (words) => inYear(1, words)],
  [`${EVERY} ${PLACES} (?:of|in) ${MONTH}`, (words) => inYear(1, words)],
  [`${EVERY} ${PLACES} of (?:the|${EVERY}) month`, (words) => inMonth(1, words)],
  [`(?:on )?(?:the )?${PLACES} (?:of )?${EVERY} month`, (words) => inMonth(1, words)],
  [`(?:at )?(?:the )?(?:start|beginning) of ${EVERY} month`, () => inMonth(1, "1st")],
  [`(?:at )?(?:the )?end of ${EVERY} month|${EVERY} month end`, () => inMonth(1, "last day")],
  [`${EVERY} (?:other|${NUMBER}) ${WORKDAY}s?`, (words) => everyNthWorkday(numberIn(words))],
  [`${EVERY} (?:other )?${WEEKDAYS}`, (words) => inWeek(numberIn(words), words)],
  [`${PERIOD}(?: on (?:${DAY_OF_YEAR}|(?:the )?${PLACES})| (?:on )?${WEEKDAYS})?`, periodic],
  [`${EVERY} ${PLACES}`, (words) => inMonth(1, words)],
  [`${EVERY} (?:other )?(?:morning|afternoon|evening|night|nite)`, (words) => every(numberIn(words), "day")],
  [`(?:on )?${PLURAL_DAY}(?:${AND}${PLURAL_DAY}){0,6}`, (words) => inWeek(1, words)],
]);

/** Kept apart, since V8 is several times slower to compile them as one pattern. */
export const SCHEDULE_FORMS = SCHEDULES.patterns;

/** The rule for words matching one of `SCHEDULE_FORMS`, less the `WEEKDAYS` in `except`. Null if no rule says that. */
export function ruleFrom(words: string, except?: string): Rule | null {
  const whole = SCHEDULES.meaningOf(words)?.(words);
  const rule = whole && except !== undefined ? without(whole, weekdaysIn(except)) : whole;
  // Parsing checks the numbers, and puts the days in order.
  return rule ? parseRule(formatRule(rule)) : null;
}

const PERIOD_AND_DAYS = new RegExp(`^(${PERIOD})(?: (.+))?$`);

function periodic(words: string): Rule | null {
  const [, period = "", days] = PERIOD_AND_DAYS.exec(words) ?? [];
  const { amount, unit } = periodIn(
    period
      .replace(/^bi[- ]?/, "2 ")
      .replace("annual", "year")
      .replace(/ly$/, ""),
  );
  if (amount < 1 || amount > MAX_INTERVAL) return null;
  if (days === undefined) return every(amount, unit);
  if (unit === "day" && amount > 1) return null;
  if (unit === "month" && monthIn(days) !== undefined) return null;
  return { day: inWeek, week: inWeek, month: inMonth, year: inYear }[unit](amount, days);
}

function everyNthWorkday(interval: number): Rule | null {
  return interval < 1 ? null : every(interval, "day", { weekdays: onWeekdays(WORKDAYS), countsWorkdays: true });
}

const EACH_DAYS_OF_WEEK = new RegExp(`\\b${DAYS_OF_WEEK}`, "g");

function weekdaysIn(words: string): number[] {
  return (words.match(EACH_DAYS_OF_WEEK) ?? []).flatMap((item) => {
    const first = weekdayIn(item);
    if (first === undefined) return item.startsWith("weekend") ? WEEKEND : WORKDAYS;
    const last = weekdayIn(item.split(/[ –-]/).at(-1) ?? "") ?? first;
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, index) => (first + index) % 7);
  });
}

const EACH_PLACE = new RegExp(`\\b${PLACE}`, "g");

function inWeek(interval: number, words: string): Rule | null {
  const days = weekdaysIn(words);
  return days.length === 0 || words.match(EACH_PLACE) ? null : every(interval, "week", { weekdays: onWeekdays(days) });
}

/** "15th", "1st and last day", "2nd and 4th friday", "last weekday". */
function inMonth(interval: number, words: string): Rule | null {
  const places: string[] = words.match(EACH_PLACE) ?? [];
  const rule = every(interval, "month");
  for (const [index, place] of places.entries()) {
    const nth = numberIn(place);
    const [day, ...otherDays] = weekdaysIn(places.slice(index).find((each) => each.includes(" ")) ?? "");
    if (nth === 0) return null;
    if (day === undefined) rule.monthDays.push(nth);
    else if (otherDays.length === 0) rule.weekdays.push({ day, nth });
    else rule.positions.push(nth);
  }
  // The parts of a rule narrow each other, so one rule holds one kind of place.
  if ([rule.monthDays, rule.weekdays, rule.positions].filter((kind) => kind.length > 0).length !== 1) return null;
  return rule.positions.length > 0 ? { ...rule, weekdays: onWeekdays(WORKDAYS) } : rule;
}

const LEAP_YEAR = 2028;

/** "10 december", "4th thursday of november". */
function inYear(interval: number, words: string): Rule | null {
  const month = monthIn(words);
  const rule = inMonth(interval, words.replace(/(\d+)(?!\d|st|nd|rd|th)/, " $1th "));
  if (month === undefined || !rule) return null;
  const exists = rule.monthDays.every((day) => day < 0 || new Date(LEAP_YEAR, month, day).getMonth() === month);
  return exists ? { ...rule, unit: "year", months: [month + 1] } : null;
}

function without(rule: Rule, excluded: number[]): Rule | null {
  const isDaily = rule.unit === "day" && rule.interval === 1;
  if (!isDaily && rule.unit !== "week") return null;
  const all = isDaily ? onWeekdays([...WORKDAYS, ...WEEKEND]) : rule.weekdays;
  const weekdays = all.filter(({ day }) => !excluded.includes(day));
  return weekdays.length > 0 ? { ...rule, unit: "week", weekdays } : null;
}

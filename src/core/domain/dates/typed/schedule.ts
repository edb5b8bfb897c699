import { every, MAX_INTERVAL, onWeekdays, type Rule, UNITS, WEEKEND, WORKDAYS } from "../repeat/rule";
import { MONTH_NAMES, WEEKDAY_NAMES } from "../repeat/words";
import { NUMBER_WORDS, ORDINAL_WORDS, WEEKDAY } from "./phrases";

const NAMED: Record<string, Rule> = {
  weekday: every(1, "week", { weekdays: onWeekdays(WORKDAYS) }),
  workday: every(1, "week", { weekdays: onWeekdays(WORKDAYS) }),
  weekend: every(1, "week", { weekdays: onWeekdays(WEEKEND) }),
  fortnight: every(2, "week"),
  quarter: every(3, "month"),
  daily: every(1, "day"),
  weekly: every(1, "week"),
  fortnightly: every(2, "week"),
  monthly: every(1, "month"),
  quarterly: every(3, "month"),
  yearly: every(1, "year"),
  annually: every(1, "year"),
};

const indexByPrefix = (names: readonly string[], word: string): number =>
  word.length < 3 ? -1 : names.findIndex((name) => name.toLowerCase().startsWith(word));

function numberOf(word = ""): number {
  if (word === "other") return 2;
  if (word === "last") return -1;
  return NUMBER_WORDS.indexOf(word) + 1 || ORDINAL_WORDS.indexOf(word) + 1 || parseInt(word, 10);
}

/** The rule for a lower-case phrase of one of the `SCHEDULE` shapes. Null if its numbers make no sense. */
export function ruleOf(schedule: string): Rule | null {
  const ofMonth = /^(?:every |on the )?(.+) of (?:the|each|every) month$/.exec(schedule)?.[1];
  if (ofMonth) return inMonth(1, ofMonth);
  const rest = schedule.replace("every ", "");
  if (NAMED[rest]) return NAMED[rest];
  if (/^(?:morning|afternoon|evening|night)$/.test(rest)) return every(1, "day");

  const words = rest.split(" ");
  const month = words.map((word) => indexByPrefix(MONTH_NAMES, word)).find((index) => index >= 0);
  if (month !== undefined) {
    const day = Number(/\d+/.exec(rest)?.[0]);
    const exists = new Date(2028, month, day).getMonth() === month;
    return exists ? every(1, "year", { months: [month + 1], monthDays: [day] }) : null;
  }

  const [, amount, unitName, on] = /^(?:(\S+) )?(day|week|month|year)s?(?: on (?:the )?(.+))?$/.exec(rest) ?? [];
  const unit = UNITS.find((each) => each === unitName);
  if (unit && amount !== "first" && amount !== "last") {
    const interval = amount ? numberOf(amount) : 1;
    if (!(interval >= 1 && interval <= MAX_INTERVAL)) return null;
    if (!on) return every(interval, unit);
    return unit === "month" ? inMonth(interval, on) : weekly(interval, on);
  }
  if (words[0] === "other") return weekly(2, rest);
  return Number.isNaN(numberOf(words[0])) ? weekly(1, rest) : inMonth(1, rest);
}

function weekly(interval: number, list: string): Rule {
  const names = list.match(new RegExp(`\\b${WEEKDAY}\\b`, "g")) ?? [];
  const days = new Set(names.map((name) => indexByPrefix(WEEKDAY_NAMES, name)));
  return every(interval, "week", { weekdays: onWeekdays([...days]) });
}

/** "15th", "last day", "2nd tuesday", "last weekday". */
function inMonth(interval: number, place: string): Rule | null {
  const [position, kind = "day"] = place.split(" ");
  const nth = numberOf(position);
  if (nth === 0 || nth > (kind === "day" ? 31 : 5)) return null;
  if (kind === "day") return every(interval, "month", { monthDays: [nth] });
  if (NAMED[kind]) return every(interval, "month", { weekdays: NAMED[kind].weekdays, positions: [nth] });
  return every(interval, "month", { weekdays: [{ day: indexByPrefix(WEEKDAY_NAMES, kind), nth }] });
}

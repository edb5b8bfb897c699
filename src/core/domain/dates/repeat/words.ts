import type { Repeat } from "@/core/domain/records/records";
import { countOf, ordinal } from "@/core/domain/text/wording";
import { parseRule, type Rule, WEEKEND, WORKDAYS } from "./rule";

export const WEEKDAY_NAMES = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
export const MONTH_NAMES =
  "January February March April May June July August September October November December".split(" ");

/** "Every Tuesday", "Every 4 days after completion", "Every month on the last Friday, 3 times left". */
export function repeatInWords({ rule: text, from }: Repeat): string {
  const rule = parseRule(text);
  if (!rule) return "Repeats";
  const exceptions = rule.exceptDays.length > 0 ? `, with ${countOf(rule.exceptDays.length, "date")} left out` : "";
  return schedule(rule) + (from === "completion" ? " after completion" : "") + ending(rule) + exceptions;
}

function schedule(rule: Rule): string {
  const { unit, interval, weekdays, positions } = rule;
  if (rule.countsWorkdays) return `Every ${countOf(interval, "workday")}`;
  const period = interval === 1 ? `Every ${unit}` : `Every ${countOf(interval, unit)}`;
  const months = listed(rule.months.map((month) => MONTH_NAMES[month - 1] ?? ""));
  const [monthDay = 0, ...otherDays] = rule.monthDays;
  if (unit === "year" && rule.months.length === 1 && monthDay > 0 && otherDays.length + weekdays.length === 0) {
    return `${period} on ${monthDay} ${months}`;
  }
  const limits = (months && ` in ${months}`) + (rule.weekNumbers.length ? ` in week ${listed(rule.weekNumbers)}` : "");
  const days = daysOf(rule);
  if (unit === "week" && interval === 1 && days && positions.length === 0) return `Every ${days}${limits}`;
  if (days === "") return period + limits;
  if (positions.length > 0) return `${period} on the ${listed(positions.map(place))} ${days}${limits}`;
  const isPlural = days === "weekday" || days === "weekend day";
  return `${period} on ${days}${isPlural ? "s" : ""}${limits}`;
}

function daysOf({ weekdays, monthDays, yearDays, positions }: Rule): string {
  const areJust = (days: number[]): boolean =>
    weekdays.length === days.length && weekdays.every(({ day, nth }) => nth === 0 && days.includes(day));
  const isOneWeekday = weekdays.every(({ day, nth }) => nth !== 0 && day === weekdays[0]?.day);
  const names = weekdays.slice(0, isOneWeekday ? 1 : undefined).map(({ day, nth }) => {
    const name = WEEKDAY_NAMES[day]?.slice(0, weekdays.length > 2 ? 3 : undefined) ?? "";
    const places = isOneWeekday ? listed(weekdays.map((each) => place(each.nth))) : place(nth);
    return nth === 0 ? name : `the ${places} ${name}`;
  });
  const numbered = (days: number[], suffix: string): string =>
    days.length === 0 ? "" : `the ${listed(days.map(place))}${suffix}`;
  return [
    areJust(WORKDAYS) ? "weekday" : areJust(WEEKEND) && positions.length > 0 ? "weekend day" : listed(names),
    numbered(monthDays, monthDays.some((day) => day < 0) ? " day" : ""),
    numbered(yearDays, " day"),
  ]
    .filter(Boolean)
    .join(" ");
}

function ending({ count, until }: Rule): string {
  if (count !== null) return count === 1 ? ", last time" : `, ${countOf(count, "time")} left`;
  if (until === null) return "";
  const [year, month = 1, day] = until.split("-").map(Number);
  return `, until ${day} ${MONTH_NAMES[month - 1]?.slice(0, 3)} ${year}`;
}

/** "2nd", "last", "2nd last". */
function place(nth: number): string {
  if (nth > 0) return ordinal(nth);
  return nth === -1 ? "last" : `${ordinal(-nth)} last`;
}

function listed(items: readonly (string | number)[]): string {
  return items.length < 2 ? items.join() : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

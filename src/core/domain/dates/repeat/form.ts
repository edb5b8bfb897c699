import { addYears } from "date-fns/addYears";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { isLastDayOfMonth } from "date-fns/isLastDayOfMonth";

import { dayOf, parseDue } from "../due";
import type { Repeat } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { withCommas } from "@/core/domain/text/wording";
import {
  every,
  formatRule,
  MAX_COUNT,
  MAX_INTERVAL,
  onWeekdays,
  parseRule,
  type Rule,
  type Unit,
  WORKDAYS,
} from "./rule";

/** A repeat as its editor holds it. `day` below is always the task's due day, as a plain date. */
export interface RepeatForm {
  /** Holds whatever the form has no control for, such as the parts of an imported rule. */
  rule: Rule;
  from: Repeat["from"];
  interval: string;
  ends: "never" | "until" | "count";
  until: string;
  count: string;
}

/** The plain rule of a unit: on the due date's weekday, day of the month or day of the year. */
export function ruleOnDay(unit: Unit, day: string): Rule {
  const date = parseDue(day);
  if (unit === "day") return every(1, unit);
  if (unit === "week") return every(1, unit, { weekdays: onWeekdays([date.getDay()]) });
  return every(1, unit, { monthDays: [date.getDate()], months: unit === "year" ? [date.getMonth() + 1] : [] });
}

export function commonRepeats(day: string): Repeat[] {
  const rules = [
    ruleOnDay("day", day),
    every(1, "week", { weekdays: onWeekdays(WORKDAYS) }),
    ruleOnDay("week", day),
    ruleOnDay("month", day),
    ruleOnDay("year", day),
  ];
  return rules.map((rule) => ({ rule: formatRule(rule), from: "due" }));
}

/** The ways in which a month can have "the same day" as this one. */
export function monthlyRules(day: string): Rule[] {
  const date = parseDue(day);
  const nth = Math.ceil(date.getDate() / 7);
  const onWeekday = (place: number): Rule => every(1, "month", { weekdays: [{ day: date.getDay(), nth: place }] });
  return [
    ruleOnDay("month", day),
    ...(nth < 5 ? [onWeekday(nth)] : []),
    ...(date.getDate() + 7 > getDaysInMonth(date) ? [onWeekday(-1)] : []),
    every(1, "month", { monthDays: [-1] }),
  ];
}

/** The repeat on the weekday, or the day of the month or year, of `day`. A rule that names several days keeps them. */
export function repeatMovedTo(repeat: Repeat, day: string): Repeat {
  const rule = parseRule(repeat.rule);
  if (!rule || rule.unit === "day" || rule.weekdays.length + rule.monthDays.length !== 1) return repeat;
  const kindOf = ({ weekdays: [weekday], monthDays: [monthDay = 0] }: Rule): string =>
    weekday ? `weekday ${Math.sign(weekday.nth)}` : `day ${Math.sign(monthDay)}`;
  const monthly = monthlyRules(day).filter(({ monthDays }) => monthDays[0] !== -1 || isLastDayOfMonth(parseDue(day)));
  const choices = rule.weekdays[0]?.nth === 0 ? [ruleOnDay("week", day)] : monthly;
  const { weekdays, monthDays } =
    choices.find((choice) => kindOf(choice) === kindOf(rule)) ??
    choices.find((choice) => choice.weekdays.length === rule.weekdays.length) ??
    rule;
  const months = rule.unit === "year" && rule.months.length === 1 ? ruleOnDay("year", day).months : rule.months;
  return { ...repeat, rule: formatRule({ ...rule, weekdays, monthDays, months }) };
}

export function formOf(repeat: Repeat | null, day: string): RepeatForm {
  const rule = (repeat && parseRule(repeat.rule)) ?? ruleOnDay("week", day);
  const { interval, count, until } = rule;
  return {
    rule: { ...rule, interval: 1, count: null, until: null },
    from: repeat?.from ?? "due",
    interval: String(interval),
    ends: count !== null ? "count" : until !== null ? "until" : "never",
    until: until ?? dayOf(addYears(parseDue(day), 1)),
    count: String(count ?? 10),
  };
}

/** A repeat that counts from completion names no days: it comes that long after whichever day that was. */
export function withBasis(form: RepeatForm, unit: Unit, from: Repeat["from"], day: string): RepeatForm {
  return { ...form, from, rule: from === "due" ? ruleOnDay(unit, day) : every(1, unit) };
}

/** Throws a `Refusal` that names the field at fault. */
export function repeatOf(form: RepeatForm, day: string): Repeat {
  const { ends, until } = form;
  if (ends === "until" && !(/^\d{4}-/.test(until) && until >= day)) {
    throw new Refusal("Choose a day that is not before the due date.", "until");
  }
  const rule: Rule = {
    ...form.rule,
    interval: wholeNumber(form.interval, MAX_INTERVAL, "interval"),
    count: ends === "count" ? wholeNumber(form.count, MAX_COUNT, "count") : null,
    until: ends === "until" ? until : null,
  };
  return { rule: formatRule(rule), from: form.from };
}

function wholeNumber(typed: string, highest: number, field: string): number {
  const value = Number(typed);
  if (Number.isInteger(value) && value >= 1 && value <= highest) return value;
  throw new Refusal(`Enter a whole number from 1 to ${withCommas(highest)}.`, field);
}

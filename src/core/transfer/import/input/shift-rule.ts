import { shiftDay } from "@/core/domain/dates/due";
import { namesItsDays, type Rule, SHORTEST_MONTH } from "@/core/domain/dates/repeat/rule";

/** The rule whose days each come `days` later. Null if there is none, as for two days after a month's first Monday. */
export function shiftedRule(rule: Rule, days: number): Rule | null {
  const shifted = { ...rule, until: rule.until && shiftDay(rule.until, days) };
  if (!namesItsDays(rule)) return shifted;
  const { weekdays, monthDays, months, yearDays, weekNumbers, positions } = rule;
  if (yearDays.length + weekNumbers.length + positions.length > 0) return null;
  if (weekdays.length === 0) {
    const staysInMonth = monthDays.every((day) => day + days <= (day > 0 ? SHORTEST_MONTH : -1));
    return staysInMonth ? { ...shifted, monthDays: monthDays.map((day) => day + days) } : null;
  }
  if (monthDays.length + months.length > 0 || weekdays.some(({ nth }) => nth !== 0)) return null;
  const later = (weekday: number): number => (weekday + days) % 7;
  return {
    ...shifted,
    weekdays: weekdays.map(({ day, nth }) => ({ day: later(day), nth })),
    weekStart: rule.interval > 1 ? later(rule.weekStart) : rule.weekStart,
  };
}

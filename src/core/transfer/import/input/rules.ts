import { normalRule } from "@/core/domain/dates/repeat/rule";

const WORKDAYS = "BYDAY=MO,TU,WE,TH,FR";
const NAMED = new Map(
  Object.entries({
    biweekly: "FREQ=WEEKLY;INTERVAL=2",
    fortnight: "FREQ=WEEKLY;INTERVAL=2",
    fortnightly: "FREQ=WEEKLY;INTERVAL=2",
    bimonthly: "FREQ=MONTHLY;INTERVAL=2",
    semiannual: "FREQ=MONTHLY;INTERVAL=6",
    biannual: "FREQ=YEARLY;INTERVAL=2",
    biyearly: "FREQ=YEARLY;INTERVAL=2",
  }),
);

const UNITS: [names: RegExp, frequency: string, length: number][] = [
  [/^(?:h|hrs?|hours?)$/, "HOURLY", 1],
  [/^(?:d|days?|daily)$/, "DAILY", 1],
  [/^(?:w|wks?|weeks?|weekly|sennight)$/, "WEEKLY", 1],
  [/^(?:m|mos?|mths?|mnths?|months?|monthly)$/, "MONTHLY", 1],
  [/^(?:q|qtrs?|qrtrs?|quarters?|quarterly)$/, "MONTHLY", 3],
  [/^(?:y|yrs?|years?|yearly|annual|annually)$/, "YEARLY", 1],
];

/** The rule for a period such as `weekly`, `3d`, `P2W` or `every 2 months`. Empty if it is none. */
export function ruleOfPeriod(written: string): string {
  const period = written.trim().toLowerCase();
  const workdays = /^(?:every )?([1-9]\d{0,2})? ?(?:b|(?:work|week|business )days?)$/.exec(period);
  if (workdays) return `FREQ=DAILY;INTERVAL=${workdays[1] ?? 1};${WORKDAYS};X-WORKDAYS=1`;
  const [, count, unit = ""] = /^(?:every |pt?(?=\d))?(\d{1,4})? ?([a-z]+)$/.exec(period) ?? [];
  const [, frequency, length = 1] = UNITS.find(([names]) => names.test(unit)) ?? [];
  const interval = Number(count ?? 1) * length;
  return NAMED.get(period) ?? (frequency && interval > 0 ? `FREQ=${frequency};INTERVAL=${interval}` : "");
}

/** The parts of a rule that a repeat here follows, and Tasks.org's `FROM`, which its reader looks at. */
const FOLLOWED =
  /^(?:FREQ|INTERVAL|COUNT|UNTIL|WKST|FROM|X-EXCEPT|X-WORKDAYS|BY(?:DAY|MONTH|MONTHDAY|YEARDAY|WEEKNO|SETPOS))=|^BY(?:HOUR|MINUTE|SECOND)=\d+$|=$|^$/;

/** Another app's rule as ours. Null if any part would be lost, such as a lunar calendar or public holidays. */
export function importedRule(written: string): string | null {
  const rule = withoutTickTickParts(
    written
      .toUpperCase()
      .replace(/\s/g, "")
      .replace(/^RRULE:/, ""),
  );
  return rule.split(";").every((part) => FOLLOWED.test(part)) ? normalRule(rule) : null;
}

/** Rewrites those of TickTick's additions that RFC 5545 can say. */
function withoutTickTickParts(rule: string): string {
  const workday = /;TT_WORKDAY=(-?1)(?=;|$)/.exec(rule);
  if (workday && rule.includes("FREQ=MONTHLY")) {
    return `${rule.replace(workday[0], "").replace(/;BYMONTHDAY=-?1(?=;|$)/, "")};${WORKDAYS};BYSETPOS=${workday[1]}`;
  }
  const rest = rule.replace(/;TT_SKIP=WEEKEND(?=;|$)/, "");
  if (rest === rule) return rule;
  const isEveryDay = rest.includes("FREQ=DAILY") && !/INTERVAL=(?!1(?:;|$))|BY/.test(rest);
  if (isEveryDay) return `${rest};${WORKDAYS}`;
  return /BYDAY=(?![^;]*S[AU])[^;]/.test(rest) ? rest : rule;
}

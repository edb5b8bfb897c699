const NAMED = new Map(
  Object.entries({
    weekdays: "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR",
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
  [/^(?:d|days?|daily)$/, "DAILY", 1],
  [/^(?:w|wks?|weeks?|weekly|sennight)$/, "WEEKLY", 1],
  [/^(?:m|mos?|mths?|mnths?|months?|monthly)$/, "MONTHLY", 1],
  [/^(?:q|qtrs?|qrtrs?|quarters?|quarterly)$/, "MONTHLY", 3],
  [/^(?:y|yrs?|years?|yearly|annual|annually)$/, "YEARLY", 1],
];

/** The rule for a period such as `weekly`, `3d`, `P2W` or `every 2 months`. Empty if it is none. */
export function ruleOfPeriod(written: string): string {
  const period = written.trim().toLowerCase();
  if (period === "b" || period === "1b" || period === "every weekday") return ruleOfPeriod("weekdays");
  const [, count, unit = ""] = /^(?:every |p(?=\d))?(\d{1,3})? ?([a-z]+)$/.exec(period) ?? [];
  const [, frequency, length = 1] = UNITS.find(([names]) => names.test(unit)) ?? [];
  const interval = Number(count ?? 1) * length;
  return NAMED.get(period) ?? (frequency && interval > 0 ? `FREQ=${frequency};INTERVAL=${interval}` : "");
}

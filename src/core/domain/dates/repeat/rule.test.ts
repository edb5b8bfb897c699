import fc from "fast-check";

import { nextOccurrence } from "./occurrences";
import { formatRule, normalRule, parseRule, withClampSpelledOut } from "./rule";
import { repeatInWords } from "./words";

test.each([
  ["RRULE:FREQ=DAILY;INTERVAL=1;COUNT=-1", "FREQ=DAILY"],
  ["freq=weekly; byday=;interval=0;wkst=MO", "FREQ=WEEKLY"],
  ["DTSTART:20270101T090000Z\nRRULE:FREQ=WEEKLY;BYDAY=FR,MO;TT_SKIP=HOLIDAY;X-A=1", "FREQ=WEEKLY;BYDAY=MO,FR"],
  ["FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR;BYHOUR=9;BYMINUTE=0", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"],
  ["FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2;FROM=COMPLETION", "FREQ=MONTHLY;BYDAY=2TU"],
  ["FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1", "FREQ=MONTHLY;BYMONTHDAY=30"],
  ["FREQ=DAILY;UNTIL=20270331T215959Z", "FREQ=DAILY;UNTIL=20270331"],
  ["FREQ=DAILY;UNTIL=soon", "FREQ=DAILY"],
  ["FREQ=HOURLY;INTERVAL=48", "FREQ=DAILY;INTERVAL=2"],
  ["FREQ=HOURLY", null],
  ["FREQ=MONTHLY;BYMONTHDAY=45", null],
  ["FREQ=WEEKLY;BYDAY=XX", null],
  ["FREQ=DAILY;INTERVAL=1e9", null],
  ["every day", null],
])("another app's %j becomes %j", (foreign, ours) => expect(normalRule(foreign)).toBe(ours));

test("a clamped day is spelled out for other apps", () => {
  const rule = withClampSpelledOut(parseRule("FREQ=MONTHLY;BYMONTHDAY=30"));
  expect(formatRule(rule)).toBe("FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1");
});

test.each([
  ["FREQ=DAILY", "Every day"],
  ["FREQ=WEEKLY;BYDAY=TU", "Every Tuesday"],
  ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "Every weekday"],
  ["FREQ=WEEKLY;BYDAY=SU,SA", "Every Saturday and Sunday"],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE,FR", "Every 2 weeks on Mon, Wed and Fri"],
  ["FREQ=MONTHLY;BYMONTHDAY=1,15;COUNT=3", "Every month on the 1st and 15th, 3 times left"],
  ["FREQ=MONTHLY;BYMONTHDAY=-1", "Every month on the last day"],
  ["FREQ=MONTHLY;INTERVAL=3;BYDAY=2TU", "Every 3 months on the 2nd Tuesday"],
  ["FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1", "Every month on the last weekday"],
  ["FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=29;UNTIL=20300101", "Every year on 29 March, until 1 Jan 2030"],
  ["FREQ=YEARLY;BYMONTH=11;BYDAY=4TH", "Every year on the 4th Thursday in November"],
])("%s reads %j", (rule, words) => expect(repeatInWords({ rule, from: "due" })).toBe(words));

test("any rule that is let in is stable, has words, and gives a later day or none", () => {
  const numbers = (max: number) => fc.array(fc.integer({ min: -max, max }), { maxLength: 2 });
  const parts = fc.record(
    {
      FREQ: fc.constantFrom("DAILY", "WEEKLY", "MONTHLY", "YEARLY"),
      INTERVAL: fc.constantFrom(0, 1, 2, 7, 12, 999),
      BYDAY: fc.subarray(["MO", "2TU", "-1FR", "5SA", "SU", "53WE"], { maxLength: 2 }),
      BYMONTH: fc.subarray([2, 6, 12]),
      BYMONTHDAY: numbers(31),
      BYYEARDAY: numbers(366),
      BYWEEKNO: numbers(53),
      BYSETPOS: numbers(6),
    },
    { requiredKeys: ["FREQ"], noNullPrototype: true },
  );
  const check = (given: object) => {
    const rule = normalRule(Object.entries(given).reduce((text, [name, value]) => `${text};${name}=${value}`, ""));
    fc.pre(rule !== null);
    expect(normalRule(rule)).toBe(rule);
    expect(repeatInWords({ rule, from: "due" })).toMatch(/^Every (?!.*(undefined|NaN))/);
    const next = nextOccurrence({ dueAt: "2027-03-10", repeat: { rule, from: "due" } }, Date.parse("2027-03-10"));
    expect((next?.dueAt ?? "none") > "2027-03-10").toBe(true);
  };
  fc.assert(fc.property(parts, check), { seed: 6, numRuns: 80 });
});

import { readFileSync } from "node:fs";

import fc from "fast-check";

import { NOW } from "@test/support/workspace";

import { isPlainDate } from "../due";
import { checkedRepeat } from "../repeat/checked";
import { repeatInWords } from "../repeat/words";
import { readDateText, readTypedLine } from "./read";

const circumstances = { now: NOW, dayFirst: true, weekStart: 1 } as const;
const read = (text: string, more = {}) => readTypedLine(text, { ...circumstances, ...more });
const at = (time: string) => ({ now: new Date(time).getTime() });
const local = (due) => due && (isPlainDate(due) ? due : new Date(due).toLocaleString("sv").slice(0, 16));
const inWords = (when) => when && [local(when.dueAt), ...(when.repeat ? [repeatInWords(when.repeat)] : [])].join(" | ");

/** "title | due | repeat", with the due time in local time. */
function reading(text: string, more = {}) {
  const { task, date } = read(text, more);
  return date && `${task.text} | ${inWords(date)}`;
}

function expectReadings(cases: string[], more = {}) {
  const typed = cases.map((line) => line.split(" → ")[0]);
  expect(typed.map((text) => `${text} → ${reading(text, more)}`)).toEqual(cases);
}

// The files are model-labelled, for Wednesday 10 March 2027 at 10:00, with the day written first.
// A leading "? " marks a line that the reader does not get right.
const linesOf = (name: string) => readFileSync(`test/cases/${name}.txt`, "utf8").trim().split("\n");
const isMarked = (line: string) => line.startsWith("? ");

test("no ordinary title loses a word to a date, whichever way dates are written", () => {
  const titles = linesOf("titles-without-dates");
  const isDated = (title: string) => read(title).date ?? read(title, { dayFirst: false }).date;
  expect(titles.filter((title) => !isMarked(title) && isDated(title))).toEqual([]);
  expect(titles.filter(isMarked).length / titles.length).toBeLessThan(0.01);
});

test("titles with a date are read and lose the phrase, or else are left whole", () => {
  const cases = linesOf("titles-with-dates");
  expectReadings(cases.map((line) => line.replace(/^\? (.+) → .+/, "$1 → null")));
  expect(cases.filter(isMarked).length / cases.length).toBeLessThan(0.03);
});

test.each([true, false])("phrases that other orders and neighbours make hard are read (day first: %s)", (dayFirst) =>
  expectReadings(linesOf("titles-once-misread"), { dayFirst }),
);

test("a line that says more about when than is understood is left whole", () => {
  const endings = `friday 3pm EST; the friday after next; friday week; 2 days before friday; wendesday at 3pm;
    on christmas eve at 3pm; tomorrow at ten past 3; ten to 3 tomorrow; tom 3pm; nect friday; tmrw @2; friday 12;
    tomorrow about the car 3ish; last friday in march; on the first monday of april at 3pm; in june on the 5th;
    5 may next year; early next week; at 3 or 4 tomorrow; tomorrow (or friday); not tomorrow; mon wed fri at 3pm;
    on 3, 4 and 5 May; dec 24 - jan 2; in an hour and a half; in 2 weeks and 3 days; in 2 weeks on friday;
    for friday with Bo at 8pm; on 31 April; tomorrow at 25:00; 13pm; Monday 12 March; every 0 days; every 40th;
    MWF 9am; Th 2pm; mondy 3pm; wknd 3pm; Apirl 5th at 4pm; nex friday; evey friday; ev mon at 9am; on the fifteenth at 4pm;
    two weeks on friday; week tomorrow; in 2 fridays; alternating fridays; 6 monthly; an hour before 3pm tomorrow;
    9.30 tomorrow; before 5 today; 3 05pm; tomorrow before 3pm meeting; due 8 March; start of this month; 8am or in 2d`;
  const lines = endings.split(/;\s+/).map((ending) => `Call Al ${ending}`);
  expect(lines.map((text) => read(text).task)).toEqual(lines.map((text) => ({ text })));
});

test.each([
  "tomorrow 2 loads of washing",
  "Pay Sam friday 12.50",
  "Allow 5 working days",
  "File taxes friday 2025",
  "Do problems tonight 1-10",
  "Lunch friday Eve",
  "daily call mum 8pm",
  "mondays pay rent starting tomorrow",
])("%j could be read two ways, and is left whole", (text) => expect(read(text).task).toEqual({ text }));

test.each([
  "Drops every 12 hours starting at 9pm",
  "Pills every day at 8am and 8pm",
  "Pills every morning and evening",
  "Pills twice a day from tomorrow",
  "Swim every monday in june",
  "From april swim every monday",
  "Swim 3 days every week",
  "Swim every day except holidays",
  "Swim every day next week",
  "Gym every mon 6pm and thu 7pm",
])("%j is left whole as a repeat that is not supported", (text) =>
  expect(read(text)).toEqual({ task: { text }, date: null, hasUnsupportedRepeat: true }),
);

test.each(["Raise the hourly rate", "Check every door", "Write weekly report"])("%j asks for no repeat", (text) =>
  expect(read(text).hasUnsupportedRepeat).toBe(false),
);

test.each([
  ["10:00", "Dinner friday 7:30", "2027-03-12 19:30", "2027-03-12 07:30"],
  ["10:00", "Call tomorrow at 10", "2027-03-11 10:00", "2027-03-11 22:00"],
  ["10:00", "Wake Eli tomorrow at 6", "2027-03-11 06:00", "2027-03-11 18:00"],
  ["10:00", "Call today at 9", "2027-03-10 21:00", null],
  ["10:00", "Call tomorrow 07:30", "2027-03-11 07:30", null],
  ["10:00", "Call tonight at 1", "2027-03-11 01:00", null],
  ["15:00", "Call the vet at 4:30", "2027-03-10 16:30", "2027-03-11 04:30"],
  ["15:00", "Call mum at 8", "2027-03-10 20:00", "2027-03-11 08:00"],
  ["22:00", "Call mum at 8", "2027-03-11 08:00", "2027-03-11 20:00"],
])("at %s, %j is %s, or else %s", (time, text, likelier, other) => {
  const then = { ...circumstances, ...at(`2027-03-10T${time}`) };
  const { dueAt, otherHalf } = readTypedLine(text, then).date!;
  expect([dueAt, otherHalf].map(local)).toEqual([likelier, other]);
  expect(local(readTypedLine(text, then, "otherHalf").task.dueAt)).toBe(other ?? likelier);
});

test("numeric dates follow the locale, and are never swapped to fit", () => {
  expect(reading("Pay on 4/5/2027")).toBe("Pay | 2027-05-04");
  expect(reading("Pay on 4/5/2027", { dayFirst: false })).toBe("Pay | 2027-04-05");
  expect(reading("Return books 3/17", { dayFirst: false })).toBe("Return books | 2027-03-17");
  expect(reading("Return books 3/17")).toBeNull();
  expect(reading("Pay on 29/3/2027", { dayFirst: false })).toBeNull();
});

test.each([
  ["2027-03-10T22:30", "Pack tonight → Pack | 2027-03-10"],
  ["2027-03-10T22:30", "Pack wednesday → Pack | 2027-03-10"],
  ["2027-03-10T22:30", "Pack on 10 March → Pack | 2027-03-10"],
  ["2027-03-11T00:30", "Feed tonight at 1 → Feed | 2027-03-11 01:00"],
  ["2027-03-10T22:30", "Pay every 4 weeks 9am from wed → Pay | 2027-03-17 09:00 | Every 4 weeks"],
  ["2027-01-31T10:00", "Check the meter next month → Check the meter | 2027-02-28"],
  ["2027-01-31T10:00", "Pay on the 30th → Pay | 2027-03-30"],
  ["2027-04-10T10:00", "Pay monthly on the 31st → Pay | 2027-04-30 | Every month on the 31st"],
  ["2027-12-30T10:00", "Pay jan 2 → Pay | 2028-01-02"],
  ["2028-01-06T10:00", "Minutes 30 December → null"],
  ["2028-01-06T10:00", "Mum's birthday 15 November → Mum's birthday | 2028-11-15"],
  ["2027-03-13T10:00", "Pay by end of week → Pay | 2027-03-13"],
  ["2027-03-14T10:00", "Mow next weekend → Mow | 2027-03-20"],
  ["2027-03-28T01:30", "Feed in 2 hours → Feed | 2027-03-28 04:30"],
  ["2027-03-27T10:00", "Feed tomorrow 9am → Feed | 2027-03-28 09:00"],
  ["2027-03-10T10:00", "File every friday at midnight → File | 2027-03-12 23:59 | Every Friday"],
])("at %s, %s", (time, line) => expectReadings([line], at(time)));

test("in a task that has a due date, a typed time keeps the day and a typed day keeps the time", () =>
  expectReadings(
    [
      "Vet 3pm → Vet | 2027-03-19 15:00",
      "Vet monday → Vet | 2027-03-15 09:30",
      "Vet weekly → Vet | 2027-03-19 09:30 | Every week",
    ],
    {
      currentDue: new Date("2027-03-19T09:30").toISOString(),
    },
  ));

test.each([
  ["2017-09-21 Monthly", "2027-03-21 | Every month on the 21st"],
  ["every Monday at 10", "2027-03-15 10:00 | Every Monday"],
  ["yesterday", "2027-03-09"],
  ["3 days ago", "2027-03-07"],
  ["4 Jan 14:00", "2027-01-04 14:00"],
  ["tom 9am", "2027-03-11 09:00"],
  ["every other Tuesday starting March 3", "2027-03-23 | Every 2 weeks on Tuesday"],
  ["every 2 weeks starting 2026-11-03", "2027-03-23 | Every 2 weeks on Tuesday"],
  ["everyday", "2027-03-10 | Every day"],
  ["ev day at 9", "2027-03-11 09:00 | Every day"],
  ["every 27", "2027-03-27 | Every month on the 27th"],
  ["every 2, 15", "2027-03-15 | Every month on the 2nd and 15th"],
  ["after 10 days", "2027-03-10 | Every 10 days after completion"],
  ["every 3 workdays starting march 8", "2027-03-11 | Every 3 workdays"],
  ["every other weekday", "2027-03-10 | Every 2 workdays"],
  ["every 3 hours", null],
  ["friday or so", null],
  ["", null],
])("text known to be a date: %j", (text, expected) =>
  expect(inWords(readDateText(text, circumstances))).toBe(expected),
);

test("whatever is typed, a reading is not past, can be saved, and leaves a title that keeps every other word", () => {
  const word = fc.constantFrom(
    ...`Pay rent @home #x every other 2nd 31st 3 0 999 last on at in of the month day week years friday sat march tomorrow
    tonight 3pm 18:45 4/5 until from for times except weekly next , " ( ) and`.split(/\s+/),
  );
  const letters = (text: string) => text.replace(/[^\w@#]/g, "");
  const check = (words: string[]) => {
    const text = words.join(" ");
    const { task, date } = read(text);
    if (!date) return;
    const rest = date.ranges.reduceRight((left, { start, end }) => left.slice(0, start) + left.slice(end), text);
    expect(task.text).not.toBe("");
    expect(letters(task.text)).toBe(letters(rest));
    expect(local(date.dueAt) >= "2027-03-10").toBe(true);
    expect(checkedRepeat(date.repeat)).toEqual(date.repeat);
  };
  fc.assert(fc.property(fc.array(word, { maxLength: 8 }), check), { seed: 6, numRuns: 10_000 });
});

import { readFileSync } from "node:fs";

import fc from "fast-check";

import { NOW } from "@test/support/workspace";

import { isPlainDate } from "../due";
import { repeatInWords } from "../repeat/words";
import { readTypedDate } from "./read";

const read = (text: string, more = {}) => readTypedDate(text, { now: NOW, dayFirst: true, weekStart: 1, ...more });

/** "title | due | repeat", with the due time in local time. */
function reading(text: string, more = {}) {
  const { title, dueAt, repeat } = read(text, more) ?? {};
  if (!dueAt) return null;
  const due = isPlainDate(dueAt) ? dueAt : new Date(dueAt).toLocaleString("sv").slice(0, 16);
  return [title, due, ...(repeat ? [repeatInWords(repeat)] : [])].join(" | ");
}

// Both files are model-labelled, for Wednesday 10 March 2027 at 10:00, with the day written first.
const linesOf = (name: string) => readFileSync(`test/cases/${name}.txt`, "utf8").trim().split("\n");

test("no ordinary title loses a word to a date, whichever way dates are written", () => {
  const titles = linesOf("titles-without-dates");
  expect(titles.length).toBeGreaterThan(200);
  expect(titles.filter((title) => read(title) ?? read(title, { dayFirst: false }))).toEqual([]);
});

test("titles with a date are read, and the phrase leaves the title", () => {
  const cases = linesOf("titles-with-dates");
  const typed = cases.map((line) => line.split(" → ")[0]);
  expect(typed.map((text) => `${text} → ${reading(text)}`)).toEqual(cases);
});

test("numeric dates follow the locale, and are never swapped to fit", () => {
  expect(reading("Pay on 4/5/2027")).toBe("Pay | 2027-05-04");
  expect(reading("Pay on 4/5/2027", { dayFirst: false })).toBe("Pay | 2027-04-05");
  expect(reading("Pay on 29/3/2027", { dayFirst: false })).toBeNull();
});

test.each(["Pay on 31 April", "Pay at 25:00", "Pay 13pm", "Pay Monday 12 March", "Pay every 0 days", "Pay every 40th"])(
  "%j names no real time, and stays text",
  (text) => expect(reading(text)).toBeNull(),
);

test("late in the evening, tonight is not overdue and a bare weekday is still today", () => {
  const late = { now: Date.parse("2027-03-10T22:30") };
  expect(reading("Pack tonight", late)).toBe("Pack | 2027-03-10");
  expect(reading("Pack wednesday", late)).toBe("Pack | 2027-03-10");
});

test("whatever is typed, a reading leaves a title that keeps every other word", () => {
  const word = fc.constantFrom(
    ...`Pay rent @home #x every other 2nd 3 last on at in of the month day week friday sat march tomorrow 3pm 18:45 4/5
    until from next , " ( ) and`.split(/\s+/),
  );
  const letters = (text: string) => text.replace(/[^\w@#]/g, "");
  const check = (words: string[]) => {
    const text = words.join(" ");
    const found = read(text);
    if (!found) return;
    expect(found.title).not.toBe("");
    expect(letters(found.title)).toBe(letters(text.slice(0, found.start) + text.slice(found.end)));
    expect(found.dueAt >= "2027-03-10").toBe(true);
  };
  fc.assert(fc.property(fc.array(word, { maxLength: 7 }), check), { seed: 6, numRuns: 3000 });
});

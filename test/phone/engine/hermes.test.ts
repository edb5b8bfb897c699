import { runInContext } from "node:vm";

import { createHermes } from "./hermes";

function start(timeZone = "Europe/Berlin") {
  const system = { now: Date.parse("2027-06-10T08:00:00Z"), timeZone, locale: "en-GB" };
  const engine = createHermes(system);
  return { system, run: (code: string) => runInContext(code, engine) };
}

test.each([
  [`[..."a".matchAll(/(?<letter>a)/g)][0].groups`, undefined],
  [`/(?<letter>a)/g.exec("a").groups.letter`, "a"],
  [`new Date("2027-13-01T25:00:00.000Z").toISOString()`, "2028-01-02T01:00:00.000Z"],
  [`Date.parse("3/10/2027")`, NaN],
  [`[[].toSorted, Object.groupBy, globalThis.Temporal, Intl.RelativeTimeFormat].join("")`, ""],
  [`new Date().toLocaleTimeString()`, "10:00:00"],
])("%s is %p", (code, value) => {
  expect(start().run(code)).toBe(value);
});

test("local time agrees with Node's through both of a year's clock changes", () => {
  const everyHour = () =>
    Array.from({ length: 8760 }, (_, hour) => {
      const date = new Date(2027, 0, 1, hour, 30);
      return [+date, date.getDay(), date.getHours(), date.getTimezoneOffset(), date.setHours(9)].join();
    });
  expect(start().run(`(${everyHour})()`)).toEqual(everyHour());
});

test("daylight saving counts as an hour, even where it is half of one", () => {
  expect(start("Australia/Lord_Howe").run("new Date(2027, 11, 1).getTimezoneOffset()")).toBe(-690);
});

test("another zone goes unnoticed until a far date is read", () => {
  const { system, run } = start();
  expect(run("new Date().getHours()")).toBe(10);
  system.timeZone = "America/New_York";
  expect(run("new Date().getHours()")).toBe(10);
  expect(run("new Date(0).getHours(), new Date().getHours()")).toBe(4);
});

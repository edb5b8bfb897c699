import type { WeekStart } from "../records/settings";
import { snoozeChoices } from "./snooze";

const choicesAt = (now: string, weekStart: WeekStart = 1) =>
  Object.fromEntries(
    snoozeChoices(Date.parse(now), weekStart).map(({ label, until }) => [label, new Date(until).toISOString()]),
  );

test("offers three hours on, tomorrow morning and the start of next week", () => {
  expect(choicesAt("2027-03-10T10:20:00+01:00")).toEqual({
    "Later today": "2027-03-10T12:00:00.000Z",
    Tomorrow: "2027-03-11T08:00:00.000Z",
    "Next week": "2027-03-15T08:00:00.000Z",
  });
});

test("next week follows the week start, and is never today", () => {
  expect(choicesAt("2027-03-10T10:00:00+01:00", 0)["Next week"]).toBe("2027-03-14T08:00:00.000Z");
  expect(choicesAt("2027-03-15T07:00:00+01:00")["Next week"]).toBe("2027-03-22T08:00:00.000Z");
});

test("later today shortens to fit the evening, and then goes", () => {
  expect(choicesAt("2027-03-10T22:10:00+01:00")["Later today"]).toBe("2027-03-10T22:00:00.000Z");
  expect(choicesAt("2027-03-10T23:10:00+01:00")).not.toHaveProperty("Later today");
});

test("tomorrow is 09:00 on the clock after the clocks go forward", () => {
  expect(choicesAt("2027-03-27T10:00:00+01:00").Tomorrow).toBe("2027-03-28T07:00:00.000Z");
});

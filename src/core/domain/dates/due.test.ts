import { dayEnd, dayOf, deadlineOf, onDay } from "./due";

test("a plain date is on time until its local day ends", () => {
  expect(deadlineOf("2027-03-10")).toBe(Date.parse("2027-03-11T00:00:00+01:00") - 1);
  expect(deadlineOf("2027-03-10T13:00:00.000Z")).toBe(Date.parse("2027-03-10T13:00:00Z"));
});

test("days are cut in the device's zone, the short one in spring too", () => {
  expect(dayOf(Date.parse("2027-03-10T23:30:00Z"))).toBe("2027-03-11");
  expect(dayEnd(Date.parse("2027-03-27T23:30:00+01:00"), 1)).toBe(Date.parse("2027-03-29T00:00:00+02:00") - 1);
});

test("changing the day keeps the time of day, across a change of the clocks", () => {
  expect(onDay("2027-03-26T13:00:00.000Z", "2027-03-29")).toBe("2027-03-29T12:00:00.000Z");
  expect(onDay("2027-03-26", "2027-03-29")).toBe("2027-03-29");
  expect(onDay(null, "2027-03-29")).toBe("2027-03-29");
});

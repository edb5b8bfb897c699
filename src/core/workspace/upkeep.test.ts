import { expectCachesRight } from "@test/support/cache-check";
import { recordsOf } from "@test/support/contents";
import { type Device, NOW, openDevice } from "@test/support/workspace";

import { snoozeTasks } from "./tasks/edit-tasks";
import { nextCatchUp } from "./upkeep";

const HOUR = 3_600_000;
const MIDNIGHT = Date.parse("2027-03-11T00:00:00+01:00");
let device: Device;
beforeEach(async () => void (device = await openDevice()));
afterEach(() => expectCachesRight(device));

describe("as time passes", () => {
  test("a task due today with no time is not overdue until the day has ended", async () => {
    await device.add("Pay rent @home", { dueAt: "2027-03-10" });
    await device.travelTo(MIDNIGHT - 1);
    expect(await device.rows()).toMatchObject([{ overdue: false, score: 5_000_000 }]);
    await device.travelTo(MIDNIGHT);
    expect(await device.rows()).toMatchObject([{ overdue: true, score: 7_000_000 }]);
  });

  test("no record is written, and a clock that is set back is followed", async () => {
    await device.add("Due", { dueAt: new Date(NOW + HOUR).toISOString() });
    await snoozeTasks(device.workspace, [await device.add("Snoozed")], NOW + HOUR);
    const records = await recordsOf(device, "task");
    await device.travelTo(NOW + 2 * HOUR);
    expect(await device.rows()).toMatchObject([{ overdue: true }, { text: "Snoozed" }]);
    await device.travelTo(NOW);
    expect(await device.rows()).toMatchObject([{ overdue: false }]);
    expect(await recordsOf(device, "task")).toEqual(records);
  });

  test("the next look at the clock is at a due time, a waking or midnight", async () => {
    expect(await nextCatchUp(device.workspace)).toBe(MIDNIGHT);
    const id = await device.add("Due", { dueAt: new Date(NOW + 2 * HOUR).toISOString() });
    expect(await nextCatchUp(device.workspace)).toBe(NOW + 2 * HOUR + 1);
    await snoozeTasks(device.workspace, [id], NOW + HOUR);
    expect(await nextCatchUp(device.workspace)).toBe(NOW + HOUR);
  });
});

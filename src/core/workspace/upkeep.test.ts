import { expectCachesRight } from "@test/support/cache-check";
import { recordsOf } from "@test/support/contents";
import { type Device, NOW, openDevice } from "@test/support/workspace";

import { completeTasks } from "./tasks/completion";
import { snoozeTasks } from "./tasks/edit-tasks";
import { attentionCountsQuery, attentionRowsQuery } from "./lists/task-queries";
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

test("what needs attention is counted with subtasks, and without what is done or snoozed", async () => {
  const parentId = await device.add("Plan the move");
  await device.add("Sign lease", { parentId, dueAt: "2027-03-09" });
  await device.add("Today @a", { dueAt: "2027-03-10" });
  await device.add("Tomorrow @a", { dueAt: "2027-03-11T22:59:00Z" });
  await device.add("Friday @a", { dueAt: "2027-03-11T23:00:00Z" });
  await completeTasks(device.workspace, [await device.add("Done", { dueAt: "2027-03-09" })]);
  await snoozeTasks(device.workspace, [await device.add("Asleep", { dueAt: "2027-03-09" })], NOW + 99 * HOUR);
  await snoozeTasks(device.workspace, [await device.add("Woken @a")], NOW + HOUR);
  await device.travelTo(NOW + HOUR);

  expect(await device.ask(attentionCountsQuery)).toEqual({ overdue: 1, today: 1, tomorrow: 1, woken: 1, noKeyword: 1 });
  expect(await device.ask(attentionRowsQuery("overdue", { offset: 0, limit: 9 }))).toMatchObject([
    { text: "Sign lease", parent: { text: "Plan the move" } },
  ]);
  expect((await device.rows()).at(-1)).toMatchObject({ id: parentId, hasOverdueSubtask: true });

  await device.travelTo(NOW + 26 * HOUR);
  expect(await device.ask(attentionCountsQuery)).toEqual({ overdue: 2, today: 1, tomorrow: 1, woken: 0, noKeyword: 1 });
});

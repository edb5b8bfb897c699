import { type Device, NOW, openDevice } from "@test/support/workspace";

import {
  addOutline,
  completeTasks,
  dismissSuggestedTask,
  parkKeyword,
  planForToday,
  removeFromToday,
  setElevation,
  snoozeTasks,
  suggestedTasksQuery,
} from "@/core";
import { DAY_MS } from "@/core/domain/dates/due";

let device: Device;
beforeEach(async () => void (device = await openDevice({ now: NOW - 60 * DAY_MS })));
const daysAgo = (days: number) => device.travelTo(NOW - days * DAY_MS);
const suggested = async () =>
  (await device.ask(suggestedTasksQuery)).map(({ row, reason }) => `${row.text}: ${reason.kind}`);

test("five are suggested with their reasons, and the top of the list is one of them until it is dismissed", async () => {
  const top = await device.add("Will @legal");
  await setElevation(device.workspace, "legal", 9);
  await daysAgo(6);
  await device.add("Press kit @launch");
  await device.add("Attic @home");
  await device.add("Passport @trip", { dueAt: "2027-05-01" });
  await device.add("Invoice @money", { dueAt: "2027-03-11" });
  await daysAgo(1);
  await completeTasks(device.workspace, [await device.add("Demo @launch"), await device.add("Post @launch")]);
  await device.add("Milk @shop");
  await daysAgo(0);

  expect(await suggested()).toEqual([
    "Milk @shop: added",
    "Press kit @launch: momentum",
    "Invoice @money: due",
    "Attic @home: added",
    "Will @legal: top",
  ]);
  await dismissSuggestedTask(device.workspace, top);
  expect((await suggested())[4]).toBe("Passport @trip: added");
  await device.workspace.undo();
  expect(await suggested()).toContain("Will @legal: top");
  await device.workspace.redo();
  await device.travelTo("2027-03-11T00:00");
  expect(await suggested()).toContain("Will @legal: top");
});

test("a task with subtasks offers its next one, and nothing while that is in Today", async () => {
  const { ids } = await addOutline(device.workspace, "Move\n  Pack\n    Books\n    Plates\n  Clean");
  expect(await suggested()).toEqual(["Books: top"]);
  await planForToday(device.workspace, [ids[2]!]);
  expect(await suggested()).toEqual([]);
  await completeTasks(device.workspace, [ids[2]!]);
  expect(await suggested()).toEqual(["Plates: top"]);
});

test("nothing is suggested that is in Today, asleep, parked, or under a task that is asleep or parked", async () => {
  await daysAgo(0);
  const [asleep, parked] = [await device.add("Asleep"), await device.add("Italian @someday", { dueAt: "2027-03-11" })];
  for (const parentId of [asleep, parked]) await device.add("Step", { parentId, dueAt: "2027-03-11" });
  await device.add("Due", { dueAt: "2027-03-10" });
  await snoozeTasks(device.workspace, [asleep], NOW + DAY_MS);
  await parkKeyword(device.workspace, "someday");
  expect(await suggested()).toEqual([]);
});

test("a task that was removed from Today is not suggested until tomorrow", async () => {
  await daysAgo(1);
  await removeFromToday(device.workspace, [await device.add("Attic", { forToday: true })]);
  expect(await suggested()).toEqual([]);
  await daysAgo(0);
  expect(await suggested()).toEqual(["Attic: top"]);
});

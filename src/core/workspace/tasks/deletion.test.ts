import { DAY_MS } from "@/core/domain/dates/due";
import { expectCachesRight } from "@test/support/cache-check";
import { eventsOf, recordsOf, refusal } from "@test/support/contents";
import { type Device, NOW, openDevice, passDays } from "@test/support/workspace";

import { addOutline } from "./add-tasks";
import { completeTasks } from "./completion";
import { deleteTasks, restoreTask, restoreTasks } from "./deletion";
import { editTask } from "./edit-tasks";
import { deleteKeyword } from "../keywords/rename";
import { purge } from "@/core/upkeep/purge";

let device: Device;
let trip: string, pack: string, socks: string, book: string;
beforeEach(async () => {
  device = await openDevice();
  const { ids } = await addOutline(device.workspace, "Trip @travel\n Pack\n  Socks\n Book");
  [trip, pack, socks, book] = ids as [string, string, string, string];
});
afterEach(() => expectCachesRight(device));

test("deleting is soft, and takes every descendant, done ones too", async () => {
  await completeTasks(device.workspace, [socks]);
  expect(await deleteTasks(device.workspace, [trip])).toMatchObject({ count: 4 });
  expect((await recordsOf(device, "task")).map(({ deletedAt }) => deletedAt)).toEqual([NOW, NOW, NOW, NOW]);
  await expect(completeTasks(device.workspace, [trip])).rejects.toEqual(refusal("deleted"));
});

test("restoring brings back what was deleted together, and not what went before", async () => {
  await deleteTasks(device.workspace, [book]);
  await device.travelTo(NOW + 1000);
  await deleteTasks(device.workspace, [trip]);
  expect(await restoreTask(device.workspace, trip)).toMatchObject({ count: 3 });
  expect([await device.texts(trip), await device.texts(pack)]).toEqual([["Pack"], ["Socks"]]);
});

test("a subtask restored alone shows at top level until its parent is back", async () => {
  await deleteTasks(device.workspace, [trip]);
  await restoreTask(device.workspace, pack);
  expect(await device.texts()).toEqual(["Pack"]);
  await restoreTask(device.workspace, trip);
  expect(await device.texts(trip)).toEqual(["Pack", "Book"]);
});

test("restoring an open subtask reopens its parent", async () => {
  await deleteTasks(device.workspace, [book]);
  await completeTasks(device.workspace, [trip]);
  await restoreTask(device.workspace, book);
  expect(await device.texts()).toEqual(["Trip @travel"]);
});

test("restoring revives a keyword that was deleted meanwhile", async () => {
  await deleteTasks(device.workspace, [trip]);
  await deleteKeyword(device.workspace, "travel");
  await restoreTask(device.workspace, trip);
  expect(device.keyword("travel")).toMatchObject({ tracked: true, onlyCarried: false });
});

test("the purge waits 30 days, erases the text with its copies, and keeps the events and the unsent delete", async () => {
  await editTask(device.workspace, book, { text: "Book a room" }, { text: "An older text" });
  await deleteTasks(device.workspace, [book]);
  await passDays(30, device);
  expect(await device.task(book)).toBeDefined();

  await device.travelTo(NOW + 30 * DAY_MS + 1);
  await purge(device.workspace);
  expect(await recordsOf(device, "task")).toHaveLength(3);
  expect(await recordsOf(device, "textCopy")).toEqual([]);
  expect(await eventsOf(device)).toContain("deleted");
  expect(device.connection.sqlite.prepare("SELECT id FROM unsentDelete WHERE tableName = 'task'").all()).toEqual([
    { id: book },
  ]);
  await expect(restoreTask(device.workspace, book)).rejects.toEqual(refusal("erased"));
  expect(await device.workspace.undo()).toMatchObject({ skipped: 1 });
});

test.each([
  ["one start a year ahead", 0, [365, 1]],
  ["a delete while it was 40 days slow", -40, [-40, 0, 1]],
])("a wrong clock purges nothing: %s", async (_, deletedOn, starts) => {
  await purge(device.workspace);
  await device.travelTo(NOW + deletedOn * DAY_MS);
  await deleteTasks(device.workspace, [book]);
  for (const day of starts) {
    await device.travelTo(NOW + day * DAY_MS + 1000);
    await purge(device.workspace);
  }
  await passDays(21, device);
  expect(await device.task(book)).toBeDefined();
  await passDays(9, device);
  expect(await device.task(book)).toBeUndefined();
});

test("many tasks are restored in one step", async () => {
  const other = await device.add("Other");
  await deleteTasks(device.workspace, [trip, other]);
  expect(await restoreTasks(device.workspace, [pack, trip, other, "erased"])).toMatchObject({ count: 5 });
  await device.workspace.undo();
  expect(await device.texts()).toEqual([]);
});

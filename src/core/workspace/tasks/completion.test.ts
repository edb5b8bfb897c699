import { expectCachesRight } from "@test/support/cache-check";
import { eventsOf } from "@test/support/contents";
import { type Device, NOW, openDevice } from "@test/support/workspace";

import { addOutline } from "./add-tasks";
import { completeTasks, countOpenSubtasks, reopenTask } from "./completion";
import { doneSubtasksQuery } from "../lists/task-queries";

let device: Device;
let trip: string, pack: string, socks: string;
beforeEach(async () => {
  device = await openDevice();
  const { ids } = await addOutline(device.workspace, "Trip\n Pack\n  Socks\n Book");
  [trip, pack, socks] = ids as [string, string, string];
});
afterEach(() => expectCachesRight(device));

const completions = async () => (await eventsOf(device)).filter((type) => type === "completed").length;

test("a parent takes its open subtasks along, at any depth, and each counts once", async () => {
  expect(await countOpenSubtasks(device.workspace, [trip])).toBe(3);
  expect(await completeTasks(device.workspace, [trip, pack])).toMatchObject({ count: 4 });
  expect((await completeTasks(device.workspace, [trip])).entry).toBeNull();
  expect([await device.texts(), await completions()]).toEqual([[], 4]);
});

test("a subtask that was done already keeps its time", async () => {
  await completeTasks(device.workspace, [socks]);
  await device.travelTo(NOW + 1000);
  await completeTasks(device.workspace, [trip]);
  expect(await device.task(socks)).toMatchObject({ completedAt: NOW });
  expect(await device.task(pack)).toMatchObject({ completedAt: NOW + 1000 });
});

test("subtasks that are kept show at top level until their parent reopens", async () => {
  await completeTasks(device.workspace, [trip], "keep");
  expect(await device.texts()).toEqual(["Pack", "Book"]);
  await reopenTask(device.workspace, trip);
  expect(await device.texts()).toEqual(["Trip"]);
});

test("reopening a subtask reopens every ancestor, and no sibling", async () => {
  await completeTasks(device.workspace, [trip]);
  await reopenTask(device.workspace, socks);
  expect(await device.rows()).toMatchObject([{ text: "Trip", completedAt: null, subtasks: { done: 1, total: 2 } }]);
  expect(await device.texts(pack)).toEqual(["Socks"]);
  expect((await device.ask(doneSubtasksQuery(trip, { offset: 0, limit: 9 }))).rows).toMatchObject([{ text: "Book" }]);
});

import { readdirSync } from "node:fs";
import { join } from "node:path";

import { DAY_MS } from "@/core/domain/dates/due";
import { keepBackingUp } from "@/core/upkeep/daily-backups";
import { deleteTasks } from "@/core/workspace/tasks/deletion";
import { withBackups } from "@test/support/backups";
import { refusal } from "@test/support/contents";
import { exported, memoryFiles } from "@test/support/files";
import { temporaryFolder } from "@test/support/temporary-folder";
import { NOW, openDevice } from "@test/support/workspace";

import { copyBeforeMigrating } from "./backups";

const folder = temporaryFolder();
const open = async (now = NOW) =>
  withBackups(await openDevice({ file: join(folder(), "updraft.db"), now, name: `at${now}` }), folder());
type Device = Awaited<ReturnType<typeof open>>;

async function workFor(days: number, device: Device) {
  for (let day = 0; day < days; day++) {
    device.clock.now += DAY_MS;
    await device.add("Water the plants @home");
    await device.backups.takeDaily();
  }
}

test("a day has a backup only if something has changed, even in an earlier run", async () => {
  const monday = await open();
  await monday.backups.takeDaily();
  expect(await monday.listed()).toEqual([]);
  await monday.add("First");
  await monday.backups.takeDaily();
  await monday.workspace.database.close();

  const tuesday = await open(NOW + DAY_MS);
  await tuesday.backups.takeDaily();
  expect(await tuesday.listed()).toEqual(["daily 1"]);
  await tuesday.add("Second");
  await tuesday.workspace.database.close();

  const wednesday = await open(NOW + 2 * DAY_MS);
  await wednesday.backups.takeDaily();
  expect(await wednesday.listed()).toEqual(["daily 2", "daily 1"]);
  const { files, delivered } = memoryFiles();
  expect(await wednesday.backups.save((await wednesday.backups.list())[0], files)).toBe(
    "updraft-daily-2027-03-12.json",
  );
  expect(delivered[0].text).toBe((await exported(wednesday.workspace, "json")).text);
});

test("the day's one backup keeps up with new tasks, and not with deleting them", async () => {
  const device = await open();
  const first = await device.add("First");
  await device.backups.takeDaily();
  await device.add("Second");
  expect(await device.backups.takeDaily()).toBe(false);
  device.clock.now += 60_000;
  expect(await device.backups.takeDaily()).toBe(true);
  await deleteTasks(device.workspace, [first]);
  device.clock.now += 60_000;
  await device.backups.takeDaily();
  expect(await device.listed()).toEqual(["daily 2"]);

  await device.add("Third");
  await device.restore((await device.backups.list())[0]);
  expect((await device.texts()).sort()).toEqual(["First", "Second", "Third"]);
});

test("the last seven are kept, in the order of taking even if the clock was a year ahead", async () => {
  const device = await open(NOW + 365 * DAY_MS);
  await workFor(2, device);
  device.clock.now = NOW;
  await workFor(7, device);
  expect((await device.backups.list()).map(({ tasks }) => tasks)).toEqual([9, 8, 7, 6, 5, 4, 3]);
});

test("backups keep to a tenth of the space, and say so when not even one fits", async () => {
  const device = await open();
  await workFor(5, device);
  const { size } = (await device.backups.list())[0];
  device.ports.backupStore.freeBytes = async () => 20 * size;
  await workFor(1, device);
  expect(await device.listed()).toEqual(["daily 6", "daily 5"]);

  device.ports.backupStore.freeBytes = async () => size;
  await workFor(1, device);
  expect(device.backups.failure).toMatch("too little free space");
  expect(readdirSync(join(folder(), "backups"))).toHaveLength(2);
});

test("an edit does not wait for the daily backup, which leaves nothing and is taken later", async () => {
  const device = await open();
  await device.add("First");
  const { backupStore } = device.ports;
  const { create } = backupStore;
  jest.spyOn(backupStore, "create").mockImplementationOnce((name) => (void device.add("Meanwhile"), create(name)));
  expect(await device.backups.takeDaily()).toBe(false);
  expect([await backupStore.list(), device.backups.failure]).toEqual([[], null]);
  await device.backups.takeDaily();
  expect(await device.listed()).toEqual(["daily 2"]);
});

test("the daily backup waits until the start and the typing are over, or the person leaves", async () => {
  const device = await open();
  jest.useFakeTimers();
  const takeDaily = jest.spyOn(device.backups, "takeDaily").mockResolvedValue(true);
  const on: Record<string, () => void> = {};
  const stop = keepBackingUp(device.workspace, device.backups, {
    isVisible: () => false,
    onInput: (listener) => ((on.input = listener), () => {}),
    onVisibilityChange: (listener) => ((on.leave = listener), () => {}),
  });
  for (let key = 0; key < 10; key++) await jest.advanceTimersByTimeAsync(4000).then(on.input);
  expect(takeDaily).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(DAY_MS);
  expect(takeDaily).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
  await device.add("Typed on the way out");
  on.leave();
  expect(takeDaily).toHaveBeenCalledTimes(2);
  stop();
});

test("a backup before replacing outlasts the daily ones, and its failure stops the step", async () => {
  const device = await open();
  await device.add("Only here");
  await device.backups.takeBeforeReplacing();
  await workFor(8, device);
  expect((await device.listed()).at(-1)).toBe("replaced 1");

  jest.spyOn(device.ports.backupStore, "create").mockImplementation(() => {
    throw new Error("ENOSPC: no space left on device");
  });
  await expect(device.backups.takeBeforeReplacing()).rejects.toEqual(refusal("No backup could be made"));
});

test("a backup that a crash cut short is never listed, and removing all leaves no file", async () => {
  const device = await open();
  await workFor(1, device);
  device.ports.backupStore.create("2.daily.1804669200000.1.json").write('{"tasks":[');
  expect(await device.listed()).toEqual(["daily 1"]);
  await device.backups.removeAll();
  expect(readdirSync(join(folder(), "backups"))).toEqual([]);
});

test("the copy before a migration has the latest commit, and goes after a week of use", async () => {
  const device = await open();
  await device.add("Still in the write-ahead log");
  await copyBeforeMigrating(device.ports);
  const copy = await openDevice({ file: join(folder(), "backups", (await device.backups.list())[0].name) });
  expect(await copy.texts()).toEqual(["Still in the write-ahead log"]);
  await copy.workspace.database.close();
  await workFor(6, device);
  expect(await device.listed()).toContain("upgraded 0");
  await workFor(1, device);
  expect(await device.listed()).not.toContain("upgraded 0");
});

import Sqlite from "better-sqlite3";
import { readFileSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { DAY_MS } from "@/core/domain/dates/due";
import { setElevation } from "@/core/workspace/keywords/elevation";
import { changeSettings, settingsQuery } from "@/core/workspace/settings";
import { deleteTasks } from "@/core/workspace/tasks/deletion";
import { editTask } from "@/core/workspace/tasks/edit-tasks";
import { examine, withBackups, zeroPage } from "@test/support/backups";
import { expectCachesRight } from "@test/support/cache-check";
import { exported, memoryFiles } from "@test/support/files";
import { importInto } from "@test/support/import";
import { temporaryFolder } from "@test/support/temporary-folder";
import { openDevice } from "@test/support/workspace";

const folder = temporaryFolder();
const file = () => join(folder(), "updraft.db");
const open = async () => withBackups(await openDevice({ file: file() }), folder());

/** 400 tasks are backed up. Then the first is edited, the second deleted and one added. Gives the list. */
async function closedAfterSomeWork() {
  const device = withBackups(await openDevice({ file: file(), pro: true }), folder());
  const { workspace } = device;
  const [edited, deleted] = [await device.add("To edit"), await device.add("To delete")];
  await importInto(device, { "todo.txt": Array.from({ length: 398 }, (_, n) => `Task ${n} @k${n % 12}`).join("\n") });
  await setElevation(workspace, "k3", 8);
  await device.backups.takeDaily();
  device.clock.now += 1000;
  await editTask(workspace, edited, { text: "Edited since" });
  await deleteTasks(workspace, [deleted]);
  await device.add("Added since");
  await changeSettings(workspace, { theme: "dark" });
  const texts = await device.texts();
  await workspace.database.close();
  return texts;
}

async function repaired() {
  await (await examine(folder())).run();
  return open();
}

test("with a page of tasks lost, an export names the cause, and a repair loses and revives nothing", async () => {
  const texts = await closedAfterSomeWork();
  const lost = zeroPage(file(), "task", 3);
  const damaged = await open();
  await expect(exported(damaged.workspace, "json")).rejects.toThrow("The file that holds your tasks is damaged");
  damaged.clock.now += DAY_MS;
  await damaged.backups.takeDaily();
  expect(damaged.backups.failure).toMatch("damaged");
  await damaged.workspace.database.close();

  const before = readFileSync(file());
  const repair = await examine(folder());
  expect(repair.readableTasks).toBe(400 - lost);
  const { files, delivered } = memoryFiles();
  for (const what of ["salvaged", "daily", "damaged"] as const) await repair.save(what, files);
  expect(delivered.slice(0, 2).map(({ text }) => JSON.parse(text).tasks.length)).toEqual([401 - lost, 400]);
  expect(delivered[2].text).toMatch(/^SQLite format 3[^]*Added since/);
  expect(readFileSync(file()).equals(before)).toBe(true);

  const device = await repaired();
  expect(await device.texts()).toEqual(texts);
  expect([(await device.ask(settingsQuery)).theme, device.workspace.database.keywords.limit]).toEqual(["dark", null]);
  expect(await device.listed()).toEqual([`salvaged ${400 - lost}`, "damaged 0", "daily 400"]);
  await expectCachesRight(device);
});

test.each(["taskByRank", "taskGroup", "keyword", "localValue"])(
  "with a page of %s lost, every task and elevation is kept",
  async (name) => {
    const texts = await closedAfterSomeWork();
    zeroPage(file(), name, 0);
    const device = await repaired();
    expect((await device.texts()).sort()).toEqual(texts.sort());
    expect(device.keyword("k3")?.elevation).toBe(8);
  },
);

test("with the last page of tasks lost, the others are read", async () => {
  await closedAfterSomeWork();
  const lost = zeroPage(file(), "task", -1);
  expect((await examine(folder())).readableTasks).toBe(400 - lost);
});

test("a file that is cut short gives its early rows", async () => {
  await closedAfterSomeWork();
  truncateSync(file(), readFileSync(file()).length - 3 * 8192);
  expect(await (await repaired()).texts()).toEqual(expect.arrayContaining(["Edited since", "Task 397 @k1"]));
});

test("a garbled row and a column that an older version lacks cost no other row", async () => {
  await closedAfterSomeWork();
  new Sqlite(file()).exec("UPDATE task SET repeat = '{' WHERE n = 50; ALTER TABLE task DROP COLUMN notes").close();
  expect((await examine(folder())).readableTasks).toBe(399);
  expect(await (await repaired()).texts()).toHaveLength(400);
});

test("a file that is no database at all gives way to the latest backup that is whole", async () => {
  await closedAfterSomeWork();
  writeFileSync(file(), Buffer.alloc(50_000, "noise"));
  writeFileSync(join(folder(), "backups", "2.daily.1804669200000.400.json"), '{"format":"updraft","ver');
  const texts = await (await repaired()).texts();
  expect([texts.length, texts.includes("To edit")]).toEqual([400, true]);
});

test("a backup from before the workspace was replaced is not brought back", async () => {
  await closedAfterSomeWork();
  const device = await open();
  await device.backups.takeBeforeReplacing();
  await device.workspace.database.close();
  expect((await examine(folder())).backups).toEqual([]);
});

test("with no room to keep the damaged file, it is left where it is", async () => {
  await closedAfterSomeWork();
  zeroPage(file(), "task", 3);
  const before = readFileSync(file());
  const repair = await examine(folder(), { copyDatabase: () => Promise.reject(new Error("no space left on device")) });
  await expect(repair.run()).rejects.toThrow("Storage is full");
  expect(readFileSync(file()).equals(before)).toBe(true);
});

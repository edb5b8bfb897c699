import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sql, { raw } from "sql-template-tag";

import { newKeyword, newTask } from "@/core/domain/records/new-records";
import { expectCachesRight } from "@test/support/cache-check";
import { contentsOf } from "@test/support/contents";
import { NOW, openDevice } from "@test/support/workspace";

import { NewerDatabaseError } from "../migrations/migrate";

let folder: string;
let file: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), "updraft-db-"));
  file = join(folder, "tasks.db");
});
afterEach(() => rmSync(folder, { recursive: true }));

test("a reopened database has caught up with the time for which it was closed", async () => {
  const first = await openDevice({ file });
  const saving = first.add("Pay rent @home", { dueAt: "2027-03-10" });
  await first.workspace.database.close();
  const second = await openDevice({ file, now: Date.parse("2027-03-12") });
  expect(await second.rows()).toMatchObject([{ id: await saving, overdue: true, score: 7_000_000 }]);
});

test("a database from a newer version is refused, and its file is untouched", async () => {
  const device = await openDevice({ file });
  await device.add("Keep me");
  await device.connection.exec("PRAGMA user_version = 99");
  await device.workspace.database.close();
  const bytes = readFileSync(file);
  await expect(openDevice({ file })).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(file).equals(bytes)).toBe(true);
  expect(readdirSync(folder)).toEqual(["tasks.db"]);
});

test("wherever in a change the disk fills, nothing of it is left, and the next one works", async () => {
  const device = await openDevice({ file });
  const { workspace, connection } = device;
  await device.add("Already here @home");
  const before = await contentsOf(device);
  const heard = jest.fn();
  workspace.database.subscribe(heard);
  const tasks = Array.from({ length: 40 }, (_, n) => newTask(`t${n}`, `${"word ".repeat(90)} @new #tag${n}`, NOW));
  const save = () =>
    workspace.change("Add", async (change) => {
      await change.create("keyword", [newKeyword("new", true, NOW)]);
      await change.create("task", tasks);
      for (const { id } of tasks) change.log("created", id, { padding: "x".repeat(200) });
    });

  let failures = 0;
  for (let pages = connection.sqlite.pragma("page_count", { simple: true }) as number; ; pages++, failures++) {
    connection.sqlite.pragma(`max_page_count = ${pages}`);
    const outcome = await save().catch((error: Error) => error);
    if (!(outcome instanceof Error)) break;
    expect(outcome).toMatchObject({ name: "StorageError", message: expect.stringContaining("Storage is full") });
    expect(await contentsOf(device)).toEqual(before);
    expect([device.keyword("new"), workspace.history.undoable.length, heard.mock.calls]).toEqual([undefined, 1, []]);
    await expectCachesRight(device);
  }
  expect(failures).toBeGreaterThan(5);
  expect(await device.rows()).toHaveLength(41);
});

test("a write that fails unseen stops the ones behind it, even if SQLite has ended the transaction", async () => {
  const device = await openDevice();
  const saving = device.workspace.database.write(async (tx) => {
    await tx.run(sql`INSERT OR ROLLBACK INTO taskWords VALUES (1, ${"large ".repeat(20_000)}), (2, NULL)`);
    await tx.value(sql`SELECT 1`).catch(() => undefined);
    await tx.run(sql`INSERT INTO taskWords VALUES (3, 'outside the transaction')`);
  });
  await expect(saving).rejects.toMatchObject({ name: "StorageError" });
  expect(await device.workspace.read((db) => db.value(sql`SELECT count(*) FROM taskWords`))).toBe(0);
});

test("reads that wait together share one trip, and none passes a write", async () => {
  const { workspace, connection, add } = await openDevice();
  const count = () => workspace.read((db) => db.value(sql`SELECT count(*) FROM task`));
  const trips = jest.spyOn(connection, "run");
  const [first, second, , third] = await Promise.all([count(), count(), add("One"), count()]);
  expect([first, second, third]).toEqual([0, 0, 1]);
  expect(trips.mock.calls[0][0]).toHaveLength(2);
});

test.each([
  "DELETE FROM task",
  "INSERT INTO taskWords VALUES (9, 'stray') RETURNING 1",
  "WITH doomed AS (SELECT n FROM task) DELETE FROM task WHERE n IN doomed",
  "PRAGMA user_version = 99",
])("a reader has no way to write, and refuses %s", async (statement) => {
  const { workspace, connection, add } = await openDevice();
  await add("Keep me");
  const state = connection.sqlite.prepare("SELECT (SELECT count(*) FROM task, taskWords), * FROM pragma_user_version");
  const before = state.get();
  expect(await workspace.read(async (db) => ["run", "write", "put"].filter((name) => name in db))).toEqual([]);
  await expect(workspace.read((db) => db.value(raw(statement)))).rejects.toThrow("cannot write");
  expect(state.get()).toEqual(before);
});

// The files in test/released were written by the first release. shown.json is what it read from its own database.
import Sqlite from "better-sqlite3";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { completeTasks, insightsQuery, settingsQuery } from "@/core";
import { MIGRATIONS } from "@/core/db/migrations/migrations";
import { rebuildDerived } from "@/core/db/write/rebuild";
import { NO_FILTER } from "@/core/domain/records/filter";
import type { Synced, Table } from "@/core/domain/records/records";
import { expectCachesRight } from "@test/support/cache-check";
import { recordsOf } from "@test/support/contents";
import { exported } from "@test/support/files";
import { importInto } from "@test/support/import";
import { temporaryFolder } from "@test/support/temporary-folder";
import { type Device, openDevice } from "@test/support/workspace";

const released = (name: string) => readFileSync(join(__dirname, "../released", name));
const shown = JSON.parse(String(released("shown.json")));
const folder = temporaryFolder();

function releasedDatabase() {
  const file = join(folder(), "updraft.db");
  writeFileSync(file, gunzipSync(released("device.db.gz")));
  return file;
}

const schemaOf = (sqlite: Sqlite.Database) => sqlite.prepare("SELECT name, sql FROM sqlite_master ORDER BY name").all();

async function expectWhole(device: Device, kept = (record: Synced): object => record) {
  for (const [table, records] of Object.entries<Synced[]>(shown.records)) {
    expect(await recordsOf(device, table as Table)).toMatchObject(records.map(kept));
  }
  expect(await device.rows()).toMatchObject(shown.list);
  expect(await device.ask(insightsQuery(7))).toEqual(shown.insights);
  expect(await device.ask(settingsQuery)).toMatchObject({ theme: "dark", weekStart: 0, learningRate: "high" });
  await expectCachesRight(device);
}

test("the first migration is still the released one", () => {
  const sqlite = new Sqlite(releasedDatabase());
  expect(schemaOf(new Sqlite(":memory:").exec(MIGRATIONS[0].sql))).toEqual(schemaOf(sqlite));
  sqlite.close();
});

test("its database opens whole, with the schema of a new one, and takes changes", async () => {
  const device = await openDevice({ file: releasedDatabase(), name: "new" });
  await expectWhole(device);
  expect(schemaOf(device.connection.sqlite)).toEqual(schemaOf((await openDevice()).connection.sqlite));

  await device.workspace.database.write(rebuildDerived);
  await expectWhole(device);

  await completeTasks(device.workspace, [await device.add("One more @work")]);
  expect(await device.ask(insightsQuery(7))).toMatchObject({ completions: shown.insights.completions + 1 });
});

test("a migration that fails leaves the database as it was", async () => {
  const file = releasedDatabase();
  const sqlite = new Sqlite(file).exec("UPDATE task SET extra = 'not JSON'");
  const before = schemaOf(sqlite);
  await expect(openDevice({ file })).rejects.toMatchObject({ name: "StorageError" });
  expect([sqlite.pragma("user_version", { simple: true }), schemaOf(sqlite)]).toEqual([1, before]);
  sqlite.close();
});

test.each(["export.json", "export.csv"])("its %s restores whole", async (name) => {
  const device = await openDevice({ pro: true, name: "new" });
  const { preview } = await importInto(device, { [name]: released(name) });
  expect(preview.warnings).toEqual([]);
  await expectWhole(device, ({ stamps, base, pending, updatedAt, ...fields }) => fields);
});

test("the columns of its CSV keep their places", async () => {
  const headerOf = (text: string) => text.slice(0, text.indexOf("\r\n")).split(",");
  const columns = headerOf(String(released("export.csv")));
  const { text } = await exported((await openDevice()).workspace, "csv");
  expect(headerOf(text).slice(0, columns.length)).toEqual(columns);
});

test("names that it did not read, or spelled otherwise, get records and keep what they learned", async () => {
  const file = releasedDatabase();
  const dotted = "İş".toLowerCase();
  new Sqlite(file)
    .exec(`UPDATE task SET text = 'Ayşe’s report @İş,@desk,#soon' WHERE text LIKE 'Write the report%'`)
    .exec(`UPDATE keyword SET id = '${dotted}', name = '${dotted}', elevation = 8.5 WHERE id = 'work'`)
    .close();
  const device = await openDevice({ file, name: "new" });
  expect(device.keyword("iş")).toMatchObject({ elevation: 8.5, tracked: true });
  expect(device.keyword("desk")).toMatchObject({ elevation: 5, tracked: true, onlyCarried: false });
  expect(device.keyword(dotted)).toBeUndefined();
  expect(await recordsOf(device, "tag")).toContainEqual(expect.objectContaining({ id: "soon", pending: true }));
  expect(await device.texts(null, { ...NO_FILTER, query: "ayse's", keywordIds: [dotted] })).toHaveLength(1);
  await expectCachesRight(device);

  const restored = await openDevice({ pro: true, name: "other" });
  await importInto(restored, { "export.json": (await exported(device.workspace, "json")).text });
  expect(restored.keyword("iş")).toMatchObject({ elevation: 8.5 });
});

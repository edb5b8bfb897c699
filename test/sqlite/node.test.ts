import { buildSync } from "esbuild";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { promisify } from "node:util";

import { databaseFileAt, openSqlite } from "@/platform/sqlite/node/sqlite";
import { temporaryFolder } from "@test/support/temporary-folder";

import { CONTRACT, runCase } from "./contract";

const folder = temporaryFolder();
const path = () => join(folder(), "updraft.db");

test.each(Object.keys(CONTRACT))("Node's SQLite %s", async (name) => {
  const file = databaseFileAt(path());
  expect(await runCase(name, file)).toEqual(CONTRACT[name]!.expected);
  expect(await runCase(name, { ...file, open: async () => openSqlite(path(), true) })).toEqual(
    CONTRACT[name]!.expected,
  );
});

/** Arguments for a `node` that runs `body` with the test's database open as `db`. */
function program(body: string): string[] {
  const contents = `const db = require("@/platform/sqlite/node/sqlite").openSqlite(process.argv[1]); (async () => { ${body} })()`;
  const stdin = { contents, resolveDir: __dirname };
  const built = buildSync({ stdin, bundle: true, platform: "node", external: ["better-sqlite3"], write: false });
  return ["-e", built.outputFiles[0]!.text, path()];
}

test("processes that create and write one file together lose and double nothing", async () => {
  const counting = program(`
    for (let turn = 0; turn < 20; turn++) {
      await db.exec("BEGIN IMMEDIATE; CREATE TABLE IF NOT EXISTS t (v UNIQUE)");
      const [count] = await db.run([["SELECT count(*) FROM t", []]]);
      await db.run([["INSERT INTO t VALUES (?)", [count]], ["COMMIT", []]]);
    }
    await db.close();`);
  await Promise.all(Array.from({ length: 10 }, () => promisify(execFile)(process.execPath, counting)));
  const db = openSqlite(path());
  expect(await db.run([["SELECT count(*) FROM t", []]])).toEqual([200]);
  await db.close();
});

test("a process that is killed in a write blocks no reader, and leaves only its commits", async () => {
  const writer = spawn(
    process.execPath,
    program(`
      await db.exec("CREATE TABLE t (v); INSERT INTO t VALUES (1); PRAGMA cache_size = 2");
      await db.exec("BEGIN IMMEDIATE; INSERT INTO t VALUES (zeroblob(1000000))");
      console.log("writing");
      process.stdin.resume();`),
  );
  await once(writer.stdout, "data");
  const db = openSqlite(path());
  expect(await db.run([["SELECT count(*) FROM t", []]])).toEqual([1]);
  writer.kill("SIGKILL");
  await once(writer, "exit");
  await db.exec("INSERT INTO t VALUES (2)");
  expect(await db.run([["SELECT group_concat(v) FROM t", []]])).toEqual(["1,2"]);
  await db.close();
});

// What the core relies on from every SQLite adapter. It imports no test runner, so that a browser can run it too.
import type { Connection, SqlValue } from "@/core/db/engine/connection";
import { StorageError } from "@/core/db/engine/storage-error";
import type { DatabaseFile } from "@/core/ports/database-file";

interface Case {
  /** `db` is a new database with one table, `t (v UNIQUE)`. `reopen` closes it, does `between`, and opens it again. */
  run(db: Connection, reopen: (between?: "remove" | "asDamaged") => Promise<Connection>): Promise<unknown>;
  expected: unknown;
}

const value = async (db: Connection, sql: string, ...params: SqlValue[]) => (await db.run([[sql, params]]))[0];
const contents = (db: Connection) => value(db, "SELECT group_concat(v) FROM t");
const INSERT = "INSERT INTO t VALUES (?)";
const failureOf = (work: Promise<unknown>) =>
  work.then(
    () => "none",
    (error: unknown) => new StorageError(error).kind,
  );

const VALUES = [
  null,
  0,
  -1,
  2 ** 31,
  1_804_669_200_123,
  0.1 + 0.2,
  "",
  "007",
  "it's “Grüße” 買い物 👩‍👧",
  "é".repeat(100_000),
];

export const CONTRACT: Record<string, Case> = {
  "gives back each kind of value as it was bound": {
    async run(db) {
      await db.run(VALUES.map((bound) => [INSERT, [bound]]));
      return db.run(VALUES.map((_, index) => ["SELECT v FROM t WHERE rowid = ?", [index + 1]]));
    },
    expected: VALUES,
  },
  "gives null for no row, a number for a wide integer, and bytes that outlast the next statement": {
    async run(db) {
      const selects = ["v FROM t", "9007199254740991", "CAST('é' AS BLOB)", "CAST('ab' AS BLOB)"];
      const [none, wide, ...blobs] = await db.run(selects.map((select) => [`SELECT ${select}`, []]));
      return [none, wide, ...blobs.map((blob) => [...(blob as Uint8Array)].join())];
    },
    expected: [null, Number.MAX_SAFE_INTEGER, "195,169", "97,98"],
  },
  "stores rows in bulk, in the form that it asks for": {
    async run(db) {
      const [first, ...values] = ["a", "👩‍👧", 2.5, "", null, "ß"];
      if (db.canBindMany) await db.run([[INSERT, [first!], { times: values.length, places: [0], values }]]);
      else await value(db, "INSERT INTO t SELECT value FROM json_each(?)", JSON.stringify([first, ...values]));
      return value(db, "SELECT json_group_array(v ORDER BY rowid) FROM t");
    },
    expected: '["a","👩‍👧",2.5,"",null,"ß"]',
  },
  "runs nothing after a statement that fails, and can run that one again": {
    async run(db) {
      const failure = await failureOf(db.run(["a", "a", "b"].map((text) => [INSERT, [text]])));
      await value(db, INSERT, "c");
      return [failure, await contents(db)];
    },
    expected: ["other", "a,c"],
  },
  "keeps what was committed, and nothing that was rolled back or left open": {
    async run(db, reopen) {
      await db.exec("BEGIN; INSERT INTO t VALUES ('kept'); COMMIT; BEGIN; INSERT INTO t VALUES ('undone'); ROLLBACK");
      await db.exec("BEGIN; INSERT INTO t VALUES ('open')");
      return contents(await reopen());
    },
    expected: "kept",
  },
  "runs more kinds of statement than it keeps prepared": {
    async run(db) {
      const results = await db.run(Array.from({ length: 600 }, (_, index) => [`SELECT ${index % 300}`, []]));
      return results.filter((result, index) => result === index % 300).length;
    },
    expected: 600,
  },
  "has pages of 8 kB, and flushes each commit": {
    run: async (db) => [await value(db, "PRAGMA page_size"), await value(db, "PRAGMA synchronous")],
    expected: [8192, 2],
  },
  "writes times and numbers as exports need them": {
    run: async (db) => [
      await value(db, "SELECT datetime(1804669200123 / 1000.0, 'unixepoch', 'subsec')"),
      Number(await value(db, "SELECT printf('%!.17g', ?)", 0.1 + 0.2)),
      await value(db, "SELECT ? ->> 0", "[8200000000000.123]"),
    ],
    expected: ["2027-03-10 09:00:00.123", 0.1 + 0.2, 8200000000000.123],
  },
  "says that it is full, and works again once there is room": {
    async run(db) {
      await db.exec("INSERT INTO t VALUES ('before'); PRAGMA max_page_count = 4");
      const failure = await failureOf(value(db, INSERT, "x".repeat(100_000)));
      await db.exec("PRAGMA max_page_count = 1000; INSERT INTO t VALUES ('later')");
      return [failure, await contents(db)];
    },
    expected: ["full", "before,later"],
  },
  "says that it is damaged, and gives what can still be read": {
    async run(db, reopen) {
      await db.exec("INSERT INTO t VALUES ('sound'); CREATE TABLE other (v)");
      await (await reopen("asDamaged")).exec("UPDATE sqlite_master SET sql = 'CREATE nonsense' WHERE name = 'other'");
      const failure = await failureOf(reopen().then(contents));
      return [failure, await contents(await reopen("asDamaged"))];
    },
    expected: ["damaged", "sound"],
  },
  "starts afresh once the file is removed": {
    run: async (_, reopen) => value(await reopen("remove"), "SELECT count(*) FROM sqlite_master"),
    expected: 0,
  },
};

/** Gives the case's result, and leaves no file. */
export async function runCase(name: string, file: DatabaseFile): Promise<unknown> {
  let db: Connection | undefined = await file.open();
  try {
    await db.exec("CREATE TABLE t (v UNIQUE)");
    return await CONTRACT[name]!.run(db, async (between) => {
      await db?.close();
      db = undefined;
      if (between === "remove") await file.remove();
      return (db = await (between === "asDamaged" ? file.openDamaged() : file.open()));
    });
  } finally {
    await db?.close();
    await file.remove();
  }
}

import Sqlite from "better-sqlite3";
import { mkdirSync, rmSync } from "node:fs";
import { dirname } from "node:path";

import type { AppProcess } from "../app-process";
import type { StandIns } from "./bridge";

type Method = (...values: unknown[]) => unknown;
type Row = unknown[];

const NEEDS_SPACE = /^\s*(COMMIT|VACUUM)/i;
const withBuffers = (row: Row) => row.map((value) => (Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value));

/** expo-sqlite's native module, over real SQLite files. */
export function sqlite({ device: { disk }, bridge, loop, onExit }: AppProcess): StandIns {
  function checkSpace({ name }: Sqlite.Database, sql: string): void {
    const holdsDrafts = name.endsWith("ExpoSQLiteStorage");
    if (disk.full && !holdsDrafts && NEEDS_SPACE.test(sql)) throw new Error("Error code 13: database or disk is full");
  }

  class NativeDatabase {
    readonly connection: Sqlite.Database;
    constructor(path: string) {
      // Unlike expo-sqlite, better-sqlite3 starts in defensive mode.
      this.connection = new Sqlite(path.replace("file://", "")).unsafeMode();
      onExit(() => this.connection.close());
    }
    init() {}
    isInTransaction() {
      return this.connection.inTransaction;
    }
    exec(sql: string) {
      checkSpace(this.connection, sql);
      this.connection.exec(sql);
    }
    prepare(statement: NativeStatement, sql: string) {
      statement.prepared = this.connection.prepare(sql);
    }
    close() {
      this.connection.close();
    }
  }

  class NativeStatement {
    prepared!: Sqlite.Statement<unknown[], Row>;
    private rows: Row[] = [];
    run({ connection }: NativeDatabase, plain: object, blobs: Record<string, ArrayBuffer>, isArray: boolean) {
      checkSpace(connection, this.prepared.source);
      const buffers = Object.entries(blobs).map(([key, blob]) => [key, Buffer.from(blob)]);
      const given = Object.entries({ ...plain, ...Object.fromEntries(buffers) });
      const params = isArray
        ? given.map(([, value]) => value)
        : Object.fromEntries(given.map(([name, value]) => [name.slice(1), value]));
      const { reader } = this.prepared;
      this.rows = reader ? this.prepared.raw().all(params).map(withBuffers) : [];
      const { changes = 0, lastInsertRowid = 0 } = reader ? {} : this.prepared.run(params);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: this.rows.shift() ?? [] };
    }
    step() {
      return this.rows.shift() ?? null;
    }
    getAll() {
      return this.rows.splice(0);
    }
    getColumnNames() {
      return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
    }
    reset() {}
    finalize() {}
  }

  /** The module has each method twice: `runSync` and `runAsync`. */
  function inBothForms<Methods extends object>(methods: Methods): Methods {
    for (const name of Object.getOwnPropertyNames(methods)) {
      const method = Reflect.get(methods, name) as Method;
      Object.assign(methods, {
        [`${name}Sync`]: method,
        async [`${name}Async`](...values: unknown[]) {
          if (disk.latency > 0) await new Promise<void>((resolve) => loop.post(resolve, disk.latency));
          return method.apply(this, values);
        },
      });
    }
    return methods;
  }

  inBothForms(NativeDatabase.prototype);
  inBothForms(NativeStatement.prototype);
  return {
    ExpoSQLite: {
      defaultDatabaseDirectory: disk.databases,
      bundledExtensions: {},
      NativeDatabase: bridge.exposeClass(NativeDatabase),
      NativeStatement: bridge.exposeClass(NativeStatement),
      ...inBothForms({
        ensureDatabasePathExists: (path: string) =>
          void mkdirSync(dirname(path.replace("file://", "")), { recursive: true }),
        deleteDatabase: (path: string) => rmSync(path.replace("file://", "")),
      }),
    },
  };
}

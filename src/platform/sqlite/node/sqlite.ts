import Sqlite from "better-sqlite3";
import { copyFile, rm } from "node:fs/promises";

import type { Bindings, Connection, SqlResult, SqlValue } from "@/core/db/engine/connection";
import { isDamage } from "@/core/db/engine/storage-error";
import type { DatabaseFile } from "@/core/ports/database-file";

import { SALVAGE_PRAGMAS, WAL_PRAGMAS } from "../pragmas";
import { connectionTo, FILE_SUFFIXES, type Prepared } from "../sqlite-connection";

/** How long to wait for another process's write, which may be a large import. */
const BUSY_TIMEOUT_MS = 60_000;

export interface NodeConnection extends Connection {
  sqlite: Sqlite.Database;
}

/** Several processes may have one file open. `canBindMany` makes bulk writes go as in a browser, and not as on a phone. */
export function openSqlite(file = ":memory:", canBindMany = false): NodeConnection {
  const sqlite = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  try {
    configure(sqlite);
  } catch (error) {
    sqlite.close();
    throw error;
  }
  return wrap(sqlite, canBindMany);
}

export function databaseFileAt(path: string): DatabaseFile {
  return {
    open: async () => openSqlite(path),
    openDamaged: async () => wrap(new Sqlite(path).unsafeMode().exec(SALVAGE_PRAGMAS), false),
    async remove() {
      for (const suffix of FILE_SUFFIXES) await rm(path + suffix, { force: true });
    },
  };
}

/** SQLite does the copying if it can, because closing a file by other means drops this process's locks on it. */
export async function copySqliteFile(path: string, destination: string): Promise<void> {
  const sqlite = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  try {
    await sqlite.backup(destination);
  } catch (error) {
    if (!isDamage(error)) throw error;
    await copyFile(path, destination);
  } finally {
    sqlite.close();
  }
}

/** When two processes switch a new file to WAL together, SQLite refuses one at once, whatever its timeout. */
function configure(sqlite: Sqlite.Database): void {
  for (const deadline = performance.now() + BUSY_TIMEOUT_MS; ;) {
    try {
      return void sqlite.exec(WAL_PRAGMAS);
    } catch (error) {
      if ((error as { code?: string }).code !== "SQLITE_BUSY" || performance.now() > deadline) throw error;
    }
  }
}

function wrap(sqlite: Sqlite.Database, canBindMany: boolean): NodeConnection {
  const connection = connectionTo<Bindings>({
    canBindMany,
    prepare: async (sql) => prepared(sqlite.prepare<[SqlValue[]]>(sql)),
    exec: async (sql) => void sqlite.exec(sql),
    close: async () => void sqlite.close(),
  });
  return { ...connection, sqlite };
}

function prepared(statement: Sqlite.Statement<[SqlValue[]]>): Prepared<Bindings> {
  return {
    async execute(params, bindings) {
      if (statement.reader) return (statement.pluck().get(params) ?? null) as SqlResult;
      statement.run(params);
      const { times = 0, places = [], values = [] } = bindings ?? {};
      const row = [...params];
      for (let time = 0, next = 0; time < times; time++) {
        for (const place of places) row[place] = values[next++] ?? null;
        statement.run(row);
      }
      return null;
    },
    // The garbage collector finalizes it.
    finalize: async () => {},
  };
}

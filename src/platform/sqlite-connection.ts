import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";
import type { Connection, SqlValue } from "@/db/connection";

const FILE = "updraft.db";
const MOST_STATEMENTS = 200;
/** A commit is on disk before it is reported, and a large workspace stays in memory. */
const PRAGMAS = "PRAGMA synchronous = FULL; PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY;";

/** Runs a statement to its end, and gives the first value of its result, if it has one. */
export type Execute = (statement: SQLiteStatement, params: SqlValue[], database: SQLiteDatabase) => Promise<SqlValue>;

/** Keeps statements prepared, since each step of one is a round trip to SQLite's thread. */
export async function connect(platformPragmas: string, execute: Execute): Promise<Connection> {
  const database = await openDatabaseAsync(FILE);
  await database.execAsync(platformPragmas + PRAGMAS);
  /** Least recently used first. */
  const prepared = new Map<string, SQLiteStatement>();

  // Finalizing repeats the error of the statement's last run, which its caller has already had.
  const discard = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => {});

  async function value(sql: string, params: SqlValue[] = []): Promise<SqlValue> {
    const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
    prepared.delete(sql);
    let result: SqlValue;
    try {
      result = await execute(statement, params, database);
    } catch (error) {
      await discard(statement);
      throw error;
    }
    prepared.set(sql, statement);
    for (const [oldest, unused] of prepared) {
      if (prepared.size <= MOST_STATEMENTS) break;
      prepared.delete(oldest);
      await discard(unused);
    }
    return result;
  }

  return {
    exec: (sql) => database.execAsync(sql),
    value,
    run: async (sql, params) => void (await value(sql, params)),
    async close() {
      await Promise.all([...prepared.values()].map(discard));
      prepared.clear();
      await database.closeAsync();
    },
  };
}

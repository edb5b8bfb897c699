import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { Connection, SqlValue } from "@/db/connection";

const FILE = "updraft.db";
const MOST_STATEMENTS = 200;
/** A commit is on disk before it is reported, and a large workspace stays in memory. */
const PRAGMAS = "PRAGMA synchronous = FULL; PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY;";

/** Keeps statements prepared, since each step of one is a round trip to SQLite's thread. */
export async function connect(platformPragmas: string): Promise<Connection> {
  const database = await openDatabaseAsync(FILE);
  await database.execAsync(platformPragmas + PRAGMAS);
  /** Least recently used first. */
  const prepared = new Map<string, SQLiteStatement>();

  // Finalizing repeats the error of the statement's last run, which its caller has already had.
  const discard = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => {});

  async function all<T>(sql: string, params: SqlValue[] = []): Promise<T[]> {
    const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
    prepared.delete(sql);
    let rows: T[];
    try {
      rows = await (await statement.executeAsync<T>(params)).getAllAsync();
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
    return rows;
  }

  return {
    exec: (sql) => database.execAsync(sql),
    all,
    run: async (sql, params) => void (await all(sql, params)),
    async close() {
      await Promise.all([...prepared.values()].map(discard));
      prepared.clear();
      await database.closeAsync();
    },
  };
}

import type { Connection, SqlResult, SqlValue, Statement } from "@/db/connection";

export const DATABASE_FILE = "updraft.db";
const MOST_STATEMENTS = 200;
/** A commit is on disk before it is reported, and the indexes of a large workspace stay in memory. */
export const PRAGMAS = "PRAGMA synchronous = FULL; PRAGMA cache_size = -32768; PRAGMA temp_store = MEMORY;";
export const PHONE_PRAGMAS = "PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = 10000000;";

export interface Prepared<Repeats = unknown> {
  /** Runs the statement to its end, and gives the first value of its result, if it has one. */
  execute(params: SqlValue[], repeats?: Repeats): Promise<SqlResult>;
  finalize(): Promise<unknown>;
}

/** An open database, as the platform's SQLite offers it. */
export interface Engine<Repeats> extends Omit<Connection, "run"> {
  prepare(sql: string): Promise<Prepared<Repeats>>;
}

/** Keeps the statements that were used last prepared. */
export async function connect<Repeats>(engine: Engine<Repeats>, platformPragmas: string): Promise<Connection<Repeats>> {
  await engine.exec(platformPragmas + PRAGMAS);
  /** Least recently used first. */
  const prepared = new Map<string, Prepared<Repeats>>();

  // Finalizing repeats the error of the statement's last run, which its caller has already had.
  const discard = (statement: Prepared<Repeats>) => statement.finalize().catch(() => {});

  async function value([sql, params, repeats]: Statement<Repeats>): Promise<SqlResult> {
    const statement = prepared.get(sql) ?? (await engine.prepare(sql));
    prepared.delete(sql);
    let result: SqlResult;
    try {
      result = await statement.execute(params, repeats);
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
    canRepeat: engine.canRepeat,
    exec: engine.exec,
    async run(statements) {
      const results = [];
      for (const statement of statements) results.push(await value(statement));
      return results;
    },
    async close() {
      await Promise.all([...prepared.values()].map(discard));
      prepared.clear();
      await engine.close();
    },
  };
}

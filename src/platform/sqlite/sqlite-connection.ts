import type { Connection, SqlResult, SqlValue, Statement } from "@/core/db/engine/connection";

export const DATABASE_FILE = "updraft.db";
const MOST_STATEMENTS = 200;
/** A commit is on disk before it is reported, and the indexes of a large workspace stay in memory. */
export const PRAGMAS = "PRAGMA synchronous = FULL; PRAGMA cache_size = -32768; PRAGMA temp_store = MEMORY;";
export const PHONE_PRAGMAS = "PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = 10000000;";

export interface Prepared<Bindings = unknown> {
  /** Runs the statement to its end, and gives the first value of its result, if it has one. */
  execute(params: SqlValue[], repeats?: Bindings): Promise<SqlResult>;
  finalize(): Promise<unknown>;
}

/** An open database, as the platform's SQLite offers it. */
export interface Engine<Bindings> extends Omit<Connection, "run"> {
  prepare(sql: string): Promise<Prepared<Bindings>>;
}

/** Keeps the statements that were used last prepared. */
export async function connect<Bindings>(
  engine: Engine<Bindings>,
  platformPragmas: string,
): Promise<Connection<Bindings>> {
  await engine.exec(platformPragmas + PRAGMAS);
  /** Least recently used first. */
  const prepared = new Map<string, Prepared<Bindings>>();

  // Finalizing repeats the error of the statement's last run, which its caller has already had.
  const discard = (statement: Prepared<Bindings>) => statement.finalize().catch(() => {});

  async function value([sql, params, repeats]: Statement<Bindings>): Promise<SqlResult> {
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
    canBindMany: engine.canBindMany,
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

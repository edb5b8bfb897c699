import type { Connection, SqlResult, SqlValue, Statement } from "@/core/db/engine/connection";

export const DATABASE_FILE = "updraft.db";
/** Journals first: one that outlived its database would be replayed into the next. */
export const FILE_SUFFIXES = ["-journal", "-wal", "-shm", ""];
const MOST_STATEMENTS = 200;

export interface Prepared<Bindings = unknown> {
  /** Runs the statement to its end, and gives the first value of its result, if it has one. */
  execute(params: SqlValue[], bindings?: Bindings): Promise<SqlResult>;
  finalize(): Promise<unknown>;
}

/** An open database, as the platform's SQLite offers it. */
export interface Engine<Bindings> extends Omit<Connection, "run"> {
  prepare(sql: string): Promise<Prepared<Bindings>>;
}

/** Closes the database if it cannot be set up, as when it is damaged. */
export async function connect<Bindings>(engine: Engine<Bindings>, pragmas: string): Promise<Connection<Bindings>> {
  try {
    await engine.exec(pragmas);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return connectionTo(engine);
}

/** Keeps the statements that were used last prepared. */
export function connectionTo<Bindings>(engine: Engine<Bindings>): Connection<Bindings> {
  /** Least recently used first. */
  const prepared = new Map<string, Prepared<Bindings>>();

  // Finalizing repeats the error of the statement's last run, which its caller has already had.
  const discard = (statement: Prepared<Bindings>) => statement.finalize().catch(() => {});

  async function value([sql, params, bindings]: Statement<Bindings>): Promise<SqlResult> {
    const statement = prepared.get(sql) ?? (await engine.prepare(sql));
    prepared.delete(sql);
    let result: SqlResult;
    try {
      result = await statement.execute(params, bindings);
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

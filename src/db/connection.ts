import type { Repeats } from "./repeats";

export type SqlValue = string | number | null;

export type SqlResult = SqlValue | Uint8Array;

export type Statement = [sql: string, params: SqlValue[], repeats?: Repeats];

/** One connection to SQLite. `Database` is its only user, and never overlaps two calls. */
export interface Connection {
  /** Whether a statement may have `Repeats`. */
  canRepeat: boolean;
  /** Runs several statements, without parameters. */
  exec(sql: string): Promise<void>;
  /**
   * Runs statements in order, and none after one that fails. Gives the result of each, which has one column and at
   * most one row. Anything larger is read as one JSON text.
   */
  run(statements: readonly Statement[]): Promise<SqlResult[]>;
  close(): Promise<void>;
}

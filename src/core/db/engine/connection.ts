export type SqlValue = string | number | null;

export type SqlResult = SqlValue | Uint8Array;

/** Further runs of a statement, each with the next of the values as its parameters at these places. */
export interface Bindings {
  times: number;
  places: number[];
  values: SqlValue[];
}

export type Statement<Form = Bindings> = [sql: string, params: SqlValue[], bindings?: Form];

/** One connection to SQLite. `Database` is its only user, and never overlaps two calls. */
export interface Connection<Form = Bindings> {
  /** Whether a statement may have `Bindings`. */
  canBindMany: boolean;
  /** Whether other processes may write to the file. */
  isShared?: boolean;
  /** Runs several statements, without parameters. */
  exec(sql: string): Promise<void>;
  /**
   * Runs statements in order, and none after one that fails. Gives the result of each, which has one column and at
   * most one row. Anything larger is read as one JSON text.
   */
  run(statements: readonly Statement<Form>[]): Promise<SqlResult[]>;
  close(): Promise<void>;
}

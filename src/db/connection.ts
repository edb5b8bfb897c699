export type SqlValue = string | number | null;

/** One connection to SQLite. `Database` is its only user, and never overlaps two calls. */
export interface Connection {
  /** Runs several statements, without parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  /** Runs a query that has one column and at most one row. Anything larger is read as one JSON text. */
  value(sql: string, params?: SqlValue[]): Promise<SqlValue>;
  close(): Promise<void>;
}

export type SqlValue = string | number | null;

/** One connection to SQLite. `Database` is its only user, and never overlaps two calls. */
export interface Connection {
  /** Runs several statements, without parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  all<T>(sql: string, params?: SqlValue[]): Promise<T[]>;
  close(): Promise<void>;
}

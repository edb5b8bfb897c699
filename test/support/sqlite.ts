import Sqlite from "better-sqlite3";

import type { Connection, SqlValue } from "@/db/connection";

/** Real SQLite for tests and benchmarks on Node. */
export function openSqlite(file = ":memory:"): Connection & { sqlite: Sqlite.Database } {
  const sqlite = new Sqlite(file);
  const statements = new Map<string, Sqlite.Statement>();
  const prepared = (sql: string) => statements.get(sql) ?? statements.set(sql, sqlite.prepare(sql)).get(sql)!;
  return {
    sqlite,
    exec: async (sql) => void sqlite.exec(sql),
    run: async (batch) =>
      batch.map(([sql, params]) => {
        const statement = prepared(sql);
        if (statement.reader) return (statement.pluck().get(params) ?? null) as SqlValue;
        statement.run(params);
        return null;
      }),
    close: async () => void sqlite.close(),
  };
}

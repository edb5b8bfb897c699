import Sqlite from "better-sqlite3";

import type { Connection, SqlValue, Statement } from "@/core/db/engine/connection";

/** Real SQLite for tests and benchmarks on Node. It works as a phone's connection does, or else as a browser's. */
export function openSqlite(file = ":memory:", canBindMany = false): Connection & { sqlite: Sqlite.Database } {
  const sqlite = new Sqlite(file);
  const statements = new Map<string, Sqlite.Statement>();
  const prepared = (sql: string) => statements.get(sql) ?? statements.set(sql, sqlite.prepare(sql)).get(sql)!;
  function run([sql, params, repeats]: Statement): SqlValue {
    const statement = prepared(sql);
    if (statement.reader) return (statement.pluck().get(params) ?? null) as SqlValue;
    statement.run(params);
    const { times = 0, places = [], values = [] } = repeats ?? {};
    const row = [...params];
    for (let time = 0, next = 0; time < times; time++) {
      for (const place of places) row[place] = values[next++]!;
      statement.run(row);
    }
    return null;
  }
  return {
    sqlite,
    canBindMany,
    exec: async (sql) => void sqlite.exec(sql),
    run: async (batch) => batch.map(run),
    close: async () => void sqlite.close(),
  };
}

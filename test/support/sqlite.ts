import Sqlite from "better-sqlite3";

import type { Connection, SqlValue, Statement } from "@/db/connection";
import { endOfText, IS_NULL, IS_NUMBER } from "@/db/repeats";

/** Real SQLite for tests and benchmarks on Node. It works as a phone's connection does, or else as a browser's. */
export function openSqlite(file = ":memory:", canRepeat = false): Connection & { sqlite: Sqlite.Database } {
  const sqlite = new Sqlite(file);
  const statements = new Map<string, Sqlite.Statement>();
  const prepared = (sql: string) => statements.get(sql) ?? statements.set(sql, sqlite.prepare(sql)).get(sql)!;
  function run([sql, params, repeats]: Statement): SqlValue {
    const statement = prepared(sql);
    if (statement.reader) return (statement.pluck().get(params) ?? null) as SqlValue;
    statement.run(params);
    if (!repeats) return null;
    const { times, places, lengths, numbers, text } = repeats;
    const [row, bytes] = [[...params], Buffer.from(text)];
    for (let time = 0, index = 0, start = 0; time < times; time++) {
      for (const place of places) {
        const [length, number] = [lengths[index]!, numbers[index++]!];
        const end = endOfText(bytes, start, length);
        row[place] = length === IS_NULL ? null : length === IS_NUMBER ? number : bytes.toString("utf8", start, end);
        if (length >= 0) start = end + 1;
      }
      statement.run(row);
    }
    return null;
  }
  return {
    sqlite,
    canRepeat,
    exec: async (sql) => void sqlite.exec(sql),
    run: async (batch) => batch.map(run),
    close: async () => void sqlite.close(),
  };
}

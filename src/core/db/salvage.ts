// Reads what it can of a damaged database into temporary tables of the same names. SQLite looks at those first, so
// ordinary queries then run over the sound rows, and the file itself is not written.
import sql from "sql-template-tag";

import { applyLimit } from "@/core/domain/ranking/keywords";
import { type Instant, type Table, TABLES } from "@/core/domain/records/records";

import type { Connection, SqlResult, SqlValue } from "./engine/connection";
import { Pipeline } from "./engine/pipeline";
import { Reader } from "./engine/reader";
import { isDamage } from "./engine/storage-error";
import { columnNames, recordJson } from "./tables";

const MOST_ROWS = 4096;
/** How far to look when the table's last page is lost. */
const HIGHEST_ROW = 2 ** 24;
/** A gap is crossed a row at a time for this many rows, which is more than a page holds, and then in growing steps. */
const SINGLE_STEPS = 256;

async function value(connection: Connection, query: string, ...params: SqlValue[]): Promise<SqlResult> {
  return (await connection.run([[query, params]]))[0] ?? null;
}

/** Undefined if damage is in the way. Any other failure is thrown, so that it is not taken for lost rows. */
function unlessDamaged<Result>(read: Promise<Result>): Promise<Result | undefined> {
  return read.catch((error: unknown) => {
    if (isDamage(error) || /\bJSON\b|too big/.test(String(error))) return undefined;
    throw error;
  });
}

async function namesFrom(connection: Connection, source: string): Promise<string[]> {
  const names = await unlessDamaged(value(connection, `SELECT json_group_array(name) FROM ${source}`));
  return JSON.parse(String(names ?? "[]")) as string[];
}

/** Null if not even the list of tables can be read. Derived tables come out empty. */
export async function salvage(connection: Connection, now: Instant): Promise<Reader | null> {
  const stored = await namesFrom(connection, "main.sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'");
  if (stored.length === 0) return null;
  for (const name of new Set([...stored, ...TABLES])) {
    const columns = await namesFrom(connection, `pragma_table_info('${name}', 'main')`);
    const table = TABLES.find((candidate) => candidate === name);
    if (table) await salvageRecords(connection, table, columns);
    else await connection.exec(`CREATE TEMP TABLE ${name} (${columns.map(quoted).join()})`);
  }
  await unlessDamaged(
    connection.exec("INSERT INTO temp.localValue SELECT * FROM main.localValue WHERE json_valid(value)"),
  );
  return new Reader(new Pipeline(connection), now, applyLimit([], null));
}

const quoted = (column: string): string => `"${column}"`;

/** The damage may have stopped a migration, so `stored` need not be all of this version's columns. */
async function salvageRecords(connection: Connection, table: Table, stored: readonly string[]): Promise<void> {
  const columns = [...new Set([...stored, ...columnNames(table)])];
  await connection.exec(`CREATE TEMP TABLE ${table} (sourceRow, ${columns.map(quoted).join()})`);
  if (stored.length === 0) return;
  const selected = columns.map((column) => (stored.includes(column) ? "" : "NULL AS ") + quoted(column));
  // Making each record's JSON fails on a row whose text is garbled.
  const copy = `INSERT INTO temp.${table} SELECT * FROM (
    SELECT rowid, ${selected.join()} FROM main.${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?
  ) t WHERE ${recordJson(table).sql} IS NOT NULL`;
  const lastCopied = `SELECT iif(changes(), sourceRow, NULL) FROM temp.${table} ORDER BY rowid DESC LIMIT 1`;
  const highest = await unlessDamaged(value(connection, `SELECT ifnull(max(rowid), 0) FROM main.${table}`));

  for (let next = 1, rows = MOST_ROWS, gap = 0; next <= Number(highest ?? HIGHEST_ROW);) {
    const results = await unlessDamaged(
      connection.run([
        [copy, [next, rows]],
        [lastCopied, []],
      ]),
    );
    if (results?.[1] === null) return;
    if (results) [next, rows, gap] = [Math.max(next, Number(results[1])) + 1, Math.min(2 * rows, MOST_ROWS), 0];
    else if (rows > 1) rows /= 2;
    else {
      const step = 1 + Math.floor(gap / SINGLE_STEPS);
      [next, gap] = [next + step, gap + step];
    }
  }
}

export async function countSalvagedTasks(db: Reader): Promise<number> {
  return (await db.value<number>(sql`SELECT count(*) FROM task WHERE deletedAt IS NULL`)) ?? 0;
}

export function allLocalValues(db: Reader): Promise<[key: string, value: unknown][]> {
  return db.jsonRows(sql`SELECT json_array(key, json(value)) AS item FROM localValue`);
}

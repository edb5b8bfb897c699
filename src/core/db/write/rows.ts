// Any number of rows in one statement. A connection that can repeat a statement binds each row in turn. On a phone
// every binding would cross to native code, so the rows go as one JSON text, which SQLite takes apart.
import { sameValue } from "@/core/domain/merge/stamps";

import type { SqlValue, Statement } from "../engine/connection";
import type { Writer } from "../engine/writer";

/** A column's name, and how to get its value from an item. */
export type Column<Item> = readonly [name: string, valueOf: (item: Item) => unknown];

/** From this many rows on, it pays to look for values that they all share, and to send those once. */
const MANY = 100;
/** For each run of an INSERT SQLite opens all of the table's indexes, which costs as much as storing a row. */
const ROWS_PER_RUN = 8;

export const fieldsOf = <Item>(names: readonly (keyof Item & string)[]): Column<Item>[] =>
  names.map((name) => [name, (item) => item[name]]);

/** For items that are lists of values. */
export const inOrder = (...names: string[]): Column<readonly unknown[]>[] =>
  names.map((name, index) => [name, (item) => item[index]]);

/** The columns in which any of the pairs differ. */
export function differing<Item>(columns: readonly Column<Item>[], pairs: readonly [Item, Item][]): Column<Item>[] {
  return columns.filter(([, valueOf]) => pairs.some(([a, b]) => !sameValue(valueOf(a), valueOf(b))));
}

function varyingOf<Item>(columns: readonly Column<Item>[], items: readonly Item[]): readonly Column<Item>[] {
  if (items.length < MANY) return columns;
  return columns.filter(([, valueOf]) => {
    const shared = valueOf(items[0] as Item);
    return items.some((item) => !sameValue(valueOf(item), shared));
  });
}

function asSqlValue(value: unknown): SqlValue {
  if (typeof value === "string" || typeof value === "number") return value;
  if (typeof value === "boolean") return Number(value);
  return value === null || value === undefined ? null : JSON.stringify(value);
}

/** `sql` has a parameter for each column of `perRun` rows, in order. The items make whole runs. */
function repeated<Item>(sql: string, columns: readonly Column<Item>[], items: readonly Item[], perRun = 1): Statement {
  const firstRun = items.slice(0, perRun);
  const params = firstRun.flatMap((item) => columns.map(([, valueOf]) => asSqlValue(valueOf(item))));
  if (items.length === perRun) return [sql, params];
  const varying = varyingOf(columns, items);
  const places = firstRun.flatMap((_, row) => varying.map((column) => row * columns.length + columns.indexOf(column)));
  const values: SqlValue[] = [];
  for (const item of items.slice(perRun)) for (const column of varying) values.push(asSqlValue(column[1](item)));
  return [sql, params, { times: items.length / perRun - 1, places, values }];
}

/** A query that gives the rows. */
function fromJson<Item>(columns: readonly Column<Item>[], items: readonly Item[]): [sql: string, params: SqlValue[]] {
  const varying = varyingOf(columns, items);
  const picks = columns.map((column) =>
    varying.includes(column) ? `json_extract(item, '$[${varying.indexOf(column)}]')` : "?",
  );
  const shared = columns.flatMap((column) =>
    varying.includes(column) ? [] : [asSqlValue(column[1](items[0] as Item))],
  );
  const rows = JSON.stringify(items.map((item) => varying.map(([, valueOf]) => valueOf(item))));
  // The OFFSET keeps the subquery apart, so that a row is parsed once and not for each column.
  const parsed = "(SELECT jsonb(value) AS item FROM json_each(?) LIMIT -1 OFFSET 0)";
  return [`SELECT ${picks.join(", ")} FROM ${parsed} WHERE true`, [...shared, rows]];
}

const namesOf = <Item>(columns: readonly Column<Item>[]): string[] => columns.map(([name]) => name);

/** `onConflict` follows ON CONFLICT. */
export async function insertRows<Item>(
  db: Writer,
  table: string,
  columns: readonly Column<Item>[],
  items: readonly Item[],
  onConflict?: string,
): Promise<void> {
  if (items.length === 0) return;
  // A failure ends the whole transaction, so SQLite need keep no copy of the pages that each statement changes.
  const insert = (rows: string): string =>
    `INSERT OR FAIL INTO ${table} (${namesOf(columns).join(", ")}) ${rows}${onConflict ? ` ON CONFLICT ${onConflict}` : ""}`;
  if (!db.canBindMany && items.length > 1) {
    const [rows, params] = fromJson(columns, items);
    return db.write([insert(rows), params]);
  }
  const row = `(${columns.map(() => "?").join(", ")})`;
  const inRuns = (some: readonly Item[], perRun: number): Promise<void> =>
    db.write(repeated(insert(`VALUES ${Array(perRun).fill(row).join()}`), columns, some, perRun));
  const inFullRuns = items.length < MANY ? 0 : items.length - (items.length % ROWS_PER_RUN);
  if (inFullRuns > 0) await inRuns(items.slice(0, inFullRuns), ROWS_PER_RUN);
  if (inFullRuns < items.length) await inRuns(items.slice(inFullRuns), 1);
}

/** A row whose key, the first column, is taken overwrites the stored one. */
export function upsertRows<Item>(
  db: Writer,
  table: string,
  columns: readonly Column<Item>[],
  items: readonly Item[],
): Promise<void> {
  const updates = namesOf(columns.slice(1)).map((name) => `${name} = excluded.${name}`);
  return insertRows(db, table, columns, items, `DO UPDATE SET ${updates.join(", ")}`);
}

/** Sets the other columns in the rows that the first names. Indexes on columns left out are not touched. */
export async function updateRows<Item>(
  db: Writer,
  table: string,
  columns: readonly Column<Item>[],
  items: readonly Item[],
): Promise<void> {
  const [key, ...others] = namesOf(columns);
  if (items.length === 0 || others.length === 0) return;
  const update = (valueOf: (name: string) => string): string =>
    `UPDATE OR FAIL ${table} SET ${others.map((name) => `${name} = ${valueOf(name)}`).join(", ")}`;
  if (db.canBindMany || items.length === 1) {
    const keyLast = [...columns.slice(1), ...columns.slice(0, 1)];
    return db.write(repeated(`${update(() => "?")} WHERE ${key} = ?`, keyLast, items));
  }
  const [rows, params] = fromJson(columns, items);
  // Unless they are materialized, SQLite scans the given rows for each row of the table.
  const fresh = `WITH fresh(${namesOf(columns).join(", ")}) AS MATERIALIZED (${rows})`;
  return db.write([
    `${fresh} ${update((name) => `fresh.${name}`)} FROM fresh WHERE ${table}.${key} = +fresh.${key}`,
    params,
  ]);
}

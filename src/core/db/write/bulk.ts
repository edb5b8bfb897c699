// Short cuts for a write of many more rows than its table has, such as a first import.
import sql, { raw } from "sql-template-tag";

import type { Table } from "@/core/domain/records/records";

import { BATCH_SIZE, listOf, type Session } from "../engine/session";
import type { Writer } from "../engine/writer";

const TIMES_THE_TABLE = 4;
/** The indexes to which new rows bring keys in no order. */
const SCATTERED_INDEXES = [
  "taskById",
  "taskByRank",
  "taskByAge",
  "taskByDeadline",
  "eventById",
  "eventByType",
  "eventByTask",
];

/** No table has more rows than this. */
export async function lastRowNumber(db: Session, table: Table | "taskGroup"): Promise<number> {
  return (await db.value<number>(sql`SELECT max(rowid) FROM ${raw(table)}`)) ?? 0;
}

async function isBulkLoad(db: Session, count: number, table: Table): Promise<boolean> {
  return count > BATCH_SIZE && count > TIMES_THE_TABLE * (await lastRowNumber(db, table));
}

/** The items' values that are worth looking up in a column. For a bulk load it is cheaper to read the column. */
export async function valuesToLookUp<Item>(
  db: Session,
  items: readonly Item[],
  valueOf: (item: Item) => string | null,
  [table, column]: [Table, "id" | "parentId" | "taskId"],
): Promise<string[]> {
  const held = (await isBulkLoad(db, items.length, table))
    ? new Set(await db.jsonRows(sql`SELECT json_quote(${raw(column)}) AS item FROM ${raw(table)}`))
    : undefined;
  if (held?.size === 0) return [];
  const values = new Set<string>();
  await db.slicer.each(items, (item) => {
    const value = valueOf(item);
    if (value !== null && (held?.has(value) ?? true)) values.add(value);
  });
  return [...values];
}

function scatteredIndexesOf(db: Session, table: Table): Promise<[name: string, create: string][]> {
  return db.jsonRows(sql`SELECT json_array(name, sql) AS item FROM sqlite_master
    WHERE tbl_name = ${table} AND name IN ${listOf(SCATTERED_INDEXES)}`);
}

/**
 * Runs the writes of `count` new rows. For a bulk load the table's scattered indexes are built after them, which is
 * several times as quick as keeping those up to date. So `write` must not read the table.
 */
export async function loading(db: Writer, table: Table, count: number, write: () => Promise<void>): Promise<void> {
  const indexes = (await isBulkLoad(db, count, table)) ? await scatteredIndexesOf(db, table) : [];
  for (const [name] of indexes) await db.run(raw(`DROP INDEX ${name}`));
  await write();
  for (const [, create] of indexes) await db.run(raw(create));
  if (indexes.length > 0) db.sendWrites();
}

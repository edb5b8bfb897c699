// Short cuts for a write that dwarfs its table, such as a first import.
import sql, { raw } from "sql-template-tag";

import type { Table } from "@/core/domain/records/records";

import type { Database } from "../engine/database";
import { SCATTERED_INDEXES } from "../migrations/schema";
import { BATCH_SIZE, type Session } from "../engine/session";

const TIMES_THE_TABLE = 4;
/** The pages that a phone's write-ahead log holds before they are copied to the database. The first is SQLite's own. */
const LOG_PAGES = { usual: 1000, inBulk: 4000 };

/** No table has more rows than this. */
export async function lastRowNumber(db: Session, table: Table | "taskGroup"): Promise<number> {
  return (await db.value<number>(sql`SELECT max(rowid) FROM ${raw(table)}`)) ?? 0;
}

async function isBulkLoad(db: Session, count: number, table: Table): Promise<boolean> {
  return count > BATCH_SIZE && count > TIMES_THE_TABLE * (await lastRowNumber(db, table));
}

/** The items' values that are worth looking up in a column. If they dwarf the table, it is cheaper to read the column. */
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

/**
 * Runs the writes of `count` new rows. If they dwarf the table, its scattered indexes are built after them, which is
 * several times as quick as keeping those up to date. So `write` must not read the table.
 */
export async function loading(db: Session, table: Table, count: number, write: () => Promise<void>): Promise<void> {
  const indexes = Object.entries((await isBulkLoad(db, count, table)) ? (SCATTERED_INDEXES[table] ?? {}) : {});
  for (const [name] of indexes) await db.run(raw(`DROP INDEX ${name}`));
  await write();
  for (const [, create] of indexes) await db.run(raw(create));
  if (indexes.length > 0) db.sendWrites();
}

/**
 * For a run of large commits, each of which rewrites most index pages: a longer log copies those less often. It is not
 * the rule, because a start after the app was killed reads the whole log.
 */
export async function withLongLog<Result>(database: Database, work: () => Promise<Result>): Promise<Result> {
  const limitTo = (pages: number): Promise<unknown> =>
    database.read((db) => db.value(raw(`PRAGMA wal_autocheckpoint = ${pages}`)));
  await limitTo(LOG_PAGES.inBulk);
  return work().finally(() => limitTo(LOG_PAGES.usual));
}

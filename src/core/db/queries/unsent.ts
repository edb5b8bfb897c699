import sql, { join, raw } from "sql-template-tag";

import { type Instant, type Records, type Table, TABLES } from "@/core/domain/records/records";
import type { Base } from "@/core/domain/merge/stamps";

import { each, listOf, type Session } from "../engine/session";
import type { Writer } from "../engine/writer";
import { recordsWhere } from "../tables";

/** What is left of a record that was purged before its delete reached a server. */
export interface UnsentDelete {
  table: Table;
  id: string;
  deletedAt: Instant;
  rev: string | null;
}

export interface UnsentCounts {
  /** What a person would call changes: activity events travel with them, and are not counted. */
  changes: number;
  rows: number;
}

export async function countUnsent(db: Session): Promise<UnsentCounts> {
  const counts = TABLES.map((table) => `'${table}', (SELECT count(*) FROM ${table} WHERE pending)`);
  const [row] = await db.jsonRows<Record<string, number>>(
    sql`SELECT json_object(${raw(counts.join(", "))}, 'unsentDelete', (SELECT count(*) FROM unsentDelete)) AS item`,
  );
  const rows = Object.values(row ?? {}).reduce((sum, count) => sum + count, 0);
  return { changes: rows - (row?.activityEvent ?? 0) || Math.min(rows, 1), rows };
}

export async function tablesWithUnsent(db: Session): Promise<Table[]> {
  const probes = TABLES.map(
    (table) => sql`SELECT json_quote(${table}) AS item
      WHERE EXISTS (SELECT 1 FROM ${raw(table)} WHERE pending) OR EXISTS (SELECT 1 FROM unsentDelete WHERE tableName = ${table})`,
  );
  return db.jsonRows(join(probes, " UNION ALL "));
}

/** `except` lists ids, each with the `updatedAt` at which it is to be left out. */
export function unsentRecords<T extends Table>(
  db: Session,
  table: T,
  limit: number,
  except: readonly [id: string, updatedAt: Instant][],
): Promise<Records[T][]> {
  const skipped = sql`SELECT value ->> 0, value ->> 1 FROM ${each(except)}`;
  const isWanted = except.length === 0 ? raw("1") : sql`(t.id, t.updatedAt) NOT IN (${skipped})`;
  return recordsWhere(db, table, sql`t.pending AND ${isWanted} LIMIT ${limit}`);
}

const DELETE_JSON = raw("json_object('table', tableName, 'id', id, 'deletedAt', deletedAt, 'rev', rev)");

/** First drops the deletes of records that have since been created again. */
export async function unsentDeletes(db: Writer, table: Table, limit: number): Promise<UnsentDelete[]> {
  await db.run(sql`DELETE FROM unsentDelete AS d
    WHERE tableName = ${table} AND EXISTS (SELECT 1 FROM ${raw(table)} WHERE id = d.id)`);
  return db.jsonRows(sql`SELECT ${DELETE_JSON} AS item FROM unsentDelete WHERE tableName = ${table} LIMIT ${limit}`);
}

export function unsentDeletesById(db: Session, table: Table, ids: readonly string[]): Promise<UnsentDelete[]> {
  return db.jsonRows(
    sql`SELECT ${DELETE_JSON} AS item FROM unsentDelete WHERE tableName = ${table} AND id IN ${listOf(ids)}`,
  );
}

export async function forgetDeletes(db: Writer, table: Table, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await db.run(sql`DELETE FROM unsentDelete WHERE tableName = ${table} AND id IN ${listOf(ids)}`);
}

/**
 * Notes the revisions that the server gave, except on rows that have become local-only. Gives the ids of the records that
 * have changed since they were sent.
 */
export async function markStored(
  db: Writer,
  table: Table,
  sent: readonly [id: string, rev: string, updatedAt: Instant][],
): Promise<string[]> {
  await db.run(sql`UPDATE ${raw(table)} AS t SET rev = s.value ->> 1, pending = t.updatedAt <> s.value ->> 2, base = NULL
    FROM ${each(sent)} s WHERE t.id = s.value ->> 0 AND +t.pending`);
  return db.jsonRows(sql`SELECT json_quote(t.id) AS item
    FROM ${each(sent.map(([id]) => id))} s CROSS JOIN ${raw(table)} t ON t.id = s.value WHERE t.pending`);
}

export async function setBases(db: Writer, table: Table, bases: readonly [id: string, base: Base][]): Promise<void> {
  if (bases.length === 0) return;
  await db.run(
    sql`UPDATE ${raw(table)} AS t SET base = s.value ->> 1 FROM ${each(bases)} s WHERE t.id = s.value ->> 0`,
  );
}

/** The server does not have these, so they are next sent as new. */
export async function markMissing(db: Writer, table: Table, ids: readonly string[]): Promise<void> {
  await db.run(sql`UPDATE ${raw(table)} SET rev = NULL WHERE id IN ${listOf(ids)}`);
  await db.run(sql`UPDATE unsentDelete SET rev = NULL WHERE tableName = ${table} AND id IN ${listOf(ids)}`);
}

/**
 * Marks a range of rows as unknown to the server. `remember` keeps each row's revision and synced stamps in its base,
 * for a server that has only been put back. Running it twice does no harm.
 */
export function markUnsynced(db: Writer, table: Table, after: number, last: number, remember: boolean): Promise<void> {
  const base = remember
    ? "json_set(coalesce(base, json_object('stamps', json(stamps))), '$.rev', rev)"
    : "json_remove(base, '$.rev')";
  const isSynced = remember ? "rev IS NOT NULL" : "(rev IS NOT NULL OR base ->> 'rev' IS NOT NULL)";
  return db.run(sql`UPDATE ${raw(table)} SET base = ${raw(base)}, rev = NULL, pending = 1
    WHERE rowid > ${after} AND rowid <= ${last} AND ${raw(isSynced)}`);
}

export function markDeletesUnsynced(db: Writer): Promise<void> {
  return db.run(sql`UPDATE unsentDelete SET rev = NULL WHERE rev IS NOT NULL`);
}

import sql, { raw, type Sql } from "sql-template-tag";

import type { FieldType } from "@/core/domain/records/field-types";
import { byEachTable, FIELDS, type Records, type Table } from "@/core/domain/records/records";

import { asBoolean, asExactNumber, each, type Session } from "./engine/session";

type Column = readonly [name: string, type: FieldType["type"]];

const BOOKKEEPING: Column[] = [
  ["stamps", "object"],
  ["pending", "boolean"],
  ["rev", "text"],
  ["base", "object"],
  ["extra", "object"],
];

const COLUMNS = byEachTable((table) => [
  ...[...FIELDS[table]].map(([name, { type }]): Column => [name, type]),
  ...BOOKKEEPING,
]);

/** A column as an argument of `json_object`. */
export function jsonValueOf(column: string, type: FieldType["type"]): string {
  if (type === "boolean") return `json(iif(${column} IS NULL, NULL, ${asBoolean(column)}))`;
  if (type === "exact") return asExactNumber(column);
  return type === "object" ? `json(${column})` : column;
}

/** A row of the table called `t` in the query, as a JSON object. */
export function recordJson(table: Table): Sql {
  const pairs = COLUMNS[table].map(([name, type]) => `'${name}', ${jsonValueOf(`t.${name}`, type)}`);
  return raw(`json_object(${pairs.join(", ")})`);
}

/** The records that meet a condition on `t`. It may end in ORDER BY and LIMIT. */
export function recordsWhere<T extends Table>(db: Session, table: T, condition: Sql): Promise<Records[T][]> {
  return db.jsonRows(sql`SELECT ${recordJson(table)} AS item FROM ${raw(table)} t WHERE ${condition}`);
}

/** A condition on `t`. Unlike `IN`, it sorts no list of ids first, which costs as much as finding them. */
export function hasIdIn(table: Table, ids: readonly string[]): Sql {
  return sql`t.rowid IN (SELECT found.rowid FROM ${each(ids)} given CROSS JOIN ${raw(table)} found ON found.id = given.value)`;
}

/** Deleted records are included. */
export async function recordsById<T extends Table>(
  db: Session,
  table: T,
  ids: readonly string[],
): Promise<Records[T][]> {
  return ids.length === 0 ? [] : recordsWhere(db, table, hasIdIn(table, ids));
}

/** The first is `id`. */
export function columnNames<T extends Table>(table: T): (keyof Records[T] & string)[] {
  return COLUMNS[table].map(([name]) => name) as (keyof Records[T] & string)[];
}

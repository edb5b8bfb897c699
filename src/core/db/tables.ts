import sql, { raw, type Sql } from "sql-template-tag";

import type { Records, Synced, Table } from "@/core/domain/records/records";

import { asBoolean, asExactNumber, each, type Session } from "./engine/session";

type ColumnKind = "plain" | "boolean" | "exact" | "json";
type Columns<R> = Record<keyof R, ColumnKind>;

const SYNCED: Columns<Synced> = {
  id: "plain",
  updatedAt: "plain",
  deletedAt: "plain",
  stamps: "json",
  pending: "boolean",
  rev: "plain",
  base: "json",
  extra: "json",
};

export const COLUMNS: { [T in Table]: Columns<Records[T]> } = {
  task: {
    ...SYNCED,
    parentId: "plain",
    text: "plain",
    notes: "plain",
    status: "plain",
    dueAt: "plain",
    snoozedUntil: "plain",
    repeat: "json",
    manualBias: "plain",
    sortKey: "exact",
    movedAt: "plain",
    createdAt: "plain",
    completedAt: "plain",
  },
  keyword: { ...SYNCED, name: "plain", elevation: "plain", tracked: "boolean", createdAt: "plain" },
  tag: { ...SYNCED, name: "plain", createdAt: "plain" },
  savedView: { ...SYNCED, name: "plain", filter: "json", position: "plain", createdAt: "plain" },
  activityEvent: {
    ...SYNCED,
    type: "plain",
    taskId: "plain",
    at: "plain",
    localHour: "plain",
    weekday: "plain",
    detail: "json",
  },
  textCopy: { ...SYNCED, taskId: "plain", field: "plain", value: "plain", createdAt: "plain" },
};

export const TABLES = Object.keys(COLUMNS) as Table[];

const READERS: Record<ColumnKind, (column: string) => string> = {
  plain: (column) => column,
  boolean: asBoolean,
  exact: asExactNumber,
  json: (column) => `json(${column})`,
};

/** A row of the table called `t` in the query, as a JSON object. */
export function recordJson(table: Table): Sql {
  const pairs = Object.entries(COLUMNS[table]).map(([name, kind]) => `'${name}', ${READERS[kind](`t.${name}`)}`);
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
  return Object.keys(COLUMNS[table]) as (keyof Records[T] & string)[];
}

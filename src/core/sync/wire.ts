import * as v from "valibot";

import { COLUMNS, columnNames, TABLES } from "@/core/db/tables";
import type { UnsentDelete } from "@/core/db/queries/unsent";
import { NO_FILTER } from "@/core/domain/records/filter";
import type { Json, JsonObject, Records, Synced, Table } from "@/core/domain/records/records";

/** A row as the server gives it. Its table may be one that only a newer app knows. */
export type ServerRow = JsonObject & { table: string; id: string; rev: string };

/** A row as it is sent. */
export type Upload = JsonObject & { table: Table; id: string; baseRev: string | null };

// The server has checked each field against its type, so only what it treats as opaque is checked here.
const Rows = v.array(
  v.custom<ServerRow>((row) =>
    ["table", "id", "rev"].every((key) => typeof (row as JsonObject | null)?.[key] === "string"),
  ),
);

export const Page = v.object({ changes: Rows, cursor: v.string(), more: v.boolean(), head: v.string() });
export type Page = v.InferOutput<typeof Page>;

export const Receipt = v.object({
  accepted: Rows,
  conflicts: Rows,
  missing: v.array(v.object({ table: v.string(), id: v.string() })),
  head: v.string(),
  cursorBefore: v.string(),
  cursorAfter: v.string(),
});
export type Receipt = v.InferOutput<typeof Receipt>;

const names = v.fallback(v.array(v.string()), () => []);

/** Each gives a usable value for any input. */
const OPAQUE: Record<string, v.GenericSchema> = {
  stamps: v.fallback(v.record(v.string(), v.fallback(v.number(), 0)), () => ({})),
  repeat: v.fallback(v.nullable(v.looseObject({ rule: v.string(), from: v.picklist(["due", "completion"]) })), null),
  filter: v.looseObject({
    query: v.fallback(v.string(), ""),
    keywordIds: names,
    tagIds: names,
    status: v.fallback(v.array(v.picklist(["open", "snoozed", "done"])), () => []),
    due: v.fallback(v.picklist(["any", "overdue", "today", "week", "none"]), NO_FILTER.due),
  }),
};

const TIMES = new Set(["updatedAt", "deletedAt", "createdAt", "completedAt", "snoozedUntil", "movedAt", "at"]);
const NEVER_SENT = new Set(["pending", "rev", "base", "extra"]);

/** The server fills these in, so they are left out of an upload. */
const DEFAULTS: Record<string, Json> = {
  deletedAt: null,
  parentId: null,
  notes: "",
  status: "open",
  dueAt: null,
  snoozedUntil: null,
  repeat: null,
  manualBias: 0,
  movedAt: null,
  completedAt: null,
  detail: null,
};

const FIELDS = Object.fromEntries(
  TABLES.map((table) => [table, columnNames(table).filter((field) => !NEVER_SENT.has(field)) as string[]]),
) as Record<Table, string[]>;

const isTable = (name: string): name is Table => (TABLES as string[]).includes(name);

export function toUpload(table: Table, record: Synced): Upload {
  const row: Upload = { ...record.extra, table, id: record.id, baseRev: record.rev };
  for (const field of FIELDS[table]) {
    const value = record[field as keyof Synced];
    if (value === DEFAULTS[field] || (field === "stamps" && Object.keys(record.stamps).length === 0)) continue;
    row[field] = TIMES.has(field) ? new Date(value as number).toISOString() : value;
  }
  return row;
}

export function toPurgedUpload({ table, id, rev, deletedAt }: UnsentDelete): Upload {
  return { table, id, baseRev: rev, purged: true, deletedAt: new Date(deletedAt).toISOString() };
}

export function fromServer<T extends Table>(table: T, row: ServerRow): Records[T] {
  const record: Record<string, unknown> = { pending: false, rev: row.rev, base: null, extra: null };
  for (const field of FIELDS[table]) {
    const value = row[field] ?? null;
    const opaque = OPAQUE[field];
    if (value === null) record[field] = field === "stamps" ? {} : null;
    else if (TIMES.has(field)) record[field] = Date.parse(value as string);
    else record[field] = opaque ? v.parse(opaque, value) : value;
  }
  for (const field in row) {
    if (field === "table" || field === "purged" || field in COLUMNS[table]) continue;
    record.extra = { ...(record.extra as JsonObject | null), [field]: row[field] };
  }
  return record as unknown as Records[T];
}

/** Rows by table, in their order. Tables that this version does not know are left out. */
export function byTable<Row extends { table: string }>(rows: readonly Row[]): Map<Table, Row[]> {
  const tables = new Map<Table, Row[]>();
  for (const row of rows) {
    const known = tables.get(row.table as Table);
    if (known) known.push(row);
    else if (isTable(row.table)) tables.set(row.table, [row]);
  }
  return tables;
}

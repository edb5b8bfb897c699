import * as v from "valibot";

import type { UnsentDelete } from "@/core/db/queries/unsent";
import { isTable, type JsonObject, type Synced, type Table } from "@/core/domain/records/records";
import { toWire } from "@/core/domain/records/wire-form";

/** A row as the server gives it. Its table may be one that only a newer app knows. */
export type ServerRow = JsonObject & { table: string; id: string; rev: string };

/** A row as it is sent. */
export type Upload = JsonObject & { table: Table; id: string; baseRev: string | null };

// Only the envelope is checked here. `fromWire` checks the fields.
const Rows = v.array(
  v.custom<ServerRow>((row) =>
    ["table", "id", "rev"].every((key) => typeof (row as JsonObject | null)?.[key] === "string"),
  ),
);

export const Page = v.object({
  changes: Rows,
  cursor: v.string(),
  more: v.boolean(),
  head: v.string(),
  /** Changes when the server comes to take other rows than before. The first release gives none. */
  schema: v.optional(v.string()),
});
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

export function toUpload(table: Table, record: Synced): Upload {
  return Object.assign(toWire(table, record), { table, id: record.id, baseRev: record.rev });
}

/**
 * It is based on no revision, so a server that has the row answers with it. The delete is then sent as an ordinary one,
 * and the task gets its 30 days in Recently deleted on the other devices.
 */
export function toPurgedUpload({ table, id, deletedAt }: UnsentDelete): Upload {
  return { table, id, baseRev: null, purged: true, deletedAt: new Date(deletedAt).toISOString() };
}

/** Rows by table, in their order. Tables that this version does not know are left out, and pulled again after an upgrade. */
export function byTable<Row extends { table: string }>(rows: readonly Row[]): Map<Table, Row[]> {
  const tables = new Map<Table, Row[]>();
  for (const row of rows) {
    const known = tables.get(row.table as Table);
    if (known) known.push(row);
    else if (isTable(row.table)) tables.set(row.table, [row]);
  }
  return tables;
}

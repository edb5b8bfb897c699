import sql, { raw, type Sql } from "sql-template-tag";

import { DAY_MS } from "@/domain/due";
import type { Table } from "@/domain/records";

import { TABLES } from "./tables";
import type { Transaction } from "./transaction";

export const KEEP_DELETED_DAYS = 30;

const STILL_CARRIED: Partial<Record<Table, Sql>> = {
  keyword: sql`EXISTS (SELECT 1 FROM groupKeyword WHERE keyword = t.id)`,
  tag: sql`EXISTS (SELECT 1 FROM taskTag WHERE tag = t.id)`,
};

/** Erases what was deleted more than 30 days ago. Of a delete that no server has heard of, the id is kept. */
export async function purgeDeleted(tx: Transaction): Promise<void> {
  for (const table of TABLES) {
    const expired = sql`FROM ${raw(table)} AS t
      WHERE t.deletedAt < ${tx.now - KEEP_DELETED_DAYS * DAY_MS} AND NOT ${STILL_CARRIED[table] ?? raw("0")}`;
    const orphaned = sql`DELETE FROM textCopy WHERE taskId IN (SELECT t.id ${expired})`;
    if ((await tx.value(sql`SELECT 1 ${expired} LIMIT 1`)) === null) continue;
    await tx.run(
      sql`INSERT OR REPLACE INTO unsentDelete SELECT ${table}, t.id, t.deletedAt, t.rev ${expired} AND t.pending`,
    );
    if (table === "task") await tx.run(orphaned);
    await tx.run(sql`DELETE ${expired}`);
    tx.changed.add(table);
  }
}

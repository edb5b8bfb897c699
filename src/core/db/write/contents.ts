import sql, { join, raw } from "sql-template-tag";

import type { Session } from "../engine/session";
import { TABLES } from "@/core/domain/records/records";
import type { Transaction } from "./transaction";

export async function countLiveTasks(db: Session): Promise<number> {
  return (await db.value<number>(sql`SELECT sum(live) FROM taskGroup`)) ?? 0;
}

export interface LiveCounts {
  open: number;
  done: number;
  savedViews: number;
}

export async function countLive(db: Session): Promise<LiveCounts> {
  const [counts] = await db.jsonRows<LiveCounts>(sql`SELECT json_object('open', total(open), 'done', total(live - open),
    'savedViews', (SELECT count(*) FROM savedView WHERE deletedAt IS NULL)) AS item FROM taskGroup`);
  return counts as LiveCounts;
}

export function eraseLocalValues(tx: Transaction, keyPrefix: string): Promise<void> {
  return tx.run(sql`DELETE FROM localValue WHERE instr(key, ${keyPrefix}) = 1`);
}

export async function holdsNoRecords(db: Session): Promise<boolean> {
  const probes = [...TABLES, "unsentDelete"].map((table) => raw(`EXISTS (SELECT 1 FROM ${table})`));
  return (await db.value<number>(sql`SELECT ${join(probes, " OR ")}`)) === 0;
}

/** Leaves no trace to be synced. The device's own values stay. */
export async function eraseRecords(tx: Transaction): Promise<void> {
  const derived = await tx.jsonRows<string>(sql`SELECT json_quote(name) AS item FROM sqlite_master
    WHERE type = 'table' AND name <> 'localValue' AND name NOT LIKE 'sqlite%'`);
  // Records first, because triggers on them write to the tables that are derived from them.
  for (const table of new Set([...TABLES, ...derived])) await tx.run(raw(`DELETE FROM ${table}`));
  for (const table of TABLES) tx.changed.add(table);
  await tx.reloadKeywords();
}

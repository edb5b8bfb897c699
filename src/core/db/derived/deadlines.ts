import sql from "sql-template-tag";

import { zoneSignature } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";

import { IS_OPEN } from "./layers";
import type { LocalValue } from "../engine/local-values";
import type { Reader } from "../engine/reader";
import { batchesOf, each, type Session } from "../engine/session";
import type { Transaction } from "../write/transaction";

/** The time zone in which the deadlines of plain dates were worked out. */
const CACHED_ZONE: LocalValue<string> = { key: "zone", initial: "" };

/** Both directions count, because a device's clock can also go back. */
function staleTaskIds(db: Reader): Promise<string[]> {
  const open = sql`SELECT json_quote(t.id) AS item FROM task t WHERE ${IS_OPEN}`;
  return db.jsonRows(sql`${open} AND t.overdue = 0 AND t.deadline < ${db.now}
    UNION ${open} AND t.overdue = 1 AND t.deadline >= ${db.now}
    UNION ${open} AND t.asleep = 1 AND t.snoozedUntil <= ${db.now}
    UNION ${open} AND t.asleep = 0 AND t.snoozedUntil > ${db.now}`);
}

/** Re-ranks the tasks whose due time or snooze has passed, or whose day moved with the time zone. No record changes. */
export async function catchUpWithClock(tx: Transaction): Promise<void> {
  const [cachedZone, stale] = await Promise.all([tx.local(CACHED_ZONE), staleTaskIds(tx)]);
  const zone = zoneSignature();
  let plainDated: string[] = [];
  if (zone !== cachedZone) {
    await tx.setLocal(CACHED_ZONE, zone);
    plainDated = await tx.jsonRows(sql`SELECT json_quote(id) AS item FROM task WHERE length(dueAt) = 10`);
  }
  for (const ids of batchesOf([...new Set([...stale, ...plainDated])])) await tx.put("task", await tx.get("task", ids));
}

/** When the next task turns overdue or wakes. */
export function nextClockChange(db: Session): Promise<Instant | null> {
  return db.value(sql`SELECT min(at) FROM (
    SELECT min(t.deadline) + 1 AS at FROM task t WHERE ${IS_OPEN} AND t.overdue = 0 AND t.deadline IS NOT NULL
    UNION ALL SELECT min(t.snoozedUntil) FROM task t WHERE ${IS_OPEN} AND t.asleep = 1 AND t.snoozedUntil IS NOT NULL)`);
}

/** For each deadline, the lowest sort key that was seeded from it. A move's key does not count. */
export async function lowestSeededKeys(db: Reader, deadlines: readonly Instant[]): Promise<Map<Instant, number>> {
  if (deadlines.length === 0) return new Map();
  const lowest = await db.jsonRows<[Instant, number | null]>(sql`SELECT json_array(value, (
      SELECT t.sortKey FROM task t INDEXED BY taskByDeadline
      WHERE ${IS_OPEN} AND t.overdue = (value < ${db.now}) AND t.deadline = value AND t.sortKey <= value AND t.movedAt IS NULL
      ORDER BY t.sortKey LIMIT 1)) AS item FROM ${each([...new Set(deadlines)])}`);
  return new Map(lowest.filter((pair): pair is [Instant, number] => pair[1] !== null));
}

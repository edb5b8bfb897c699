import sql from "sql-template-tag";

import type { Elevations } from "@/domain/keywords";
import { type Millionths, type Scored, scoreOf, sixDecimals } from "@/domain/score";

import { fieldsOf, insertRows } from "./rows";
import { listOf, type Session } from "./session";

type GroupKey = [keywords: string[], manualBias: number, overdue: 0 | 1];

export function groupKey({ keywords, manualBias, overdue }: Scored): string {
  return JSON.stringify([[...keywords].sort(), sixDecimals(manualBias), overdue ? 1 : 0] satisfies GroupKey);
}

function fromKey([keywords, manualBias, overdue]: GroupKey): Scored {
  return { keywords, manualBias, overdue: overdue === 1 };
}

export function parseGroupKey(key: string): Scored {
  return fromKey(JSON.parse(key) as GroupKey);
}

/** The groups, called `g`, whose key starts with an empty list of keywords. */
export const HAS_NO_KEYWORD = sql`g.key >= '[[],' AND g.key < '[[]-'`;

/** How many of a group's tasks are on the Task List, open at any level, and not deleted. */
export interface GroupCounts {
  listed: number;
  open: number;
  live: number;
}

const GROUP_COLUMNS = fieldsOf<GroupCounts & { key: string; score: Millionths }>([
  "key",
  "score",
  "listed",
  "open",
  "live",
]);

/** Adds to the counts of groups, making and dropping groups as needed. Gives the id of each by its key. */
export async function adjustGroups(
  db: Session,
  deltas: ReadonlyMap<string, GroupCounts>,
  elevations: Elevations,
): Promise<Map<string, number>> {
  if (deltas.size === 0) return new Map();
  const rows = [...deltas].map(([key, counts]) => ({ key, score: scoreOf(parseGroupKey(key), elevations), ...counts }));
  await db.run(sql`${insertRows("taskGroup", GROUP_COLUMNS, rows)}
    ON CONFLICT DO UPDATE SET listed = listed + excluded.listed, open = open + excluded.open, live = live + excluded.live`);
  const groups = await db.jsonRows<[key: string, id: number, live: number]>(
    sql`SELECT json_array(key, id, live) AS item FROM taskGroup WHERE key IN ${listOf([...deltas.keys()])}`,
  );
  const emptied = groups.filter(([, , live]) => live === 0).map(([, id]) => id);
  if (emptied.length > 0) await db.run(sql`DELETE FROM taskGroup WHERE id IN ${listOf(emptied)}`);
  return new Map(groups.map(([key, id]) => [key, id]));
}

/** A group whose score changed. */
export interface Shift {
  keywords: readonly string[];
  listed: number;
  by: Millionths;
}

export async function rescoreGroups(db: Session, names: readonly string[], elevations: Elevations): Promise<Shift[]> {
  const groups = await db.jsonRows<[id: number, key: GroupKey, score: Millionths, listed: number]>(
    sql`SELECT '[' || id || ',' || key || ',' || score || ',' || listed || ']' AS item FROM taskGroup
      WHERE id IN (SELECT groupId FROM groupKeyword WHERE keyword IN ${listOf(names)})`,
  );
  const shifts: Shift[] = [];
  const scores: Record<number, Millionths> = {};
  for (const [id, key, score, listed] of groups) {
    const by = scoreOf(fromKey(key), elevations) - score;
    if (by === 0) continue;
    shifts.push({ keywords: key[0], listed, by });
    scores[id] = score + by;
  }
  if (shifts.length === 0) return shifts;
  // Unless the list is materialized, SQLite scans all of it for each group.
  await db.run(sql`WITH fresh(id, score) AS MATERIALIZED (
      SELECT CAST(key AS INTEGER), value FROM json_each(${JSON.stringify(scores)}))
    UPDATE taskGroup SET score = fresh.score FROM fresh WHERE taskGroup.id = +fresh.id`);
  return shifts;
}

import sql from "sql-template-tag";

import type { Elevations } from "@/core/domain/ranking/keywords";
import { type Millionths, type Scored, scoreOf, sixDecimals } from "@/core/domain/ranking/score";

import { inOrder, updateRows } from "../write/rows";
import { listOf } from "../engine/session";
import type { Writer } from "../engine/writer";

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

/** Gives whether any score changed. */
export async function rescoreGroups(db: Writer, names: readonly string[], elevations: Elevations): Promise<boolean> {
  const groups = await db.jsonRows<[id: number, key: GroupKey, score: Millionths]>(
    sql`SELECT concat('[', id, ',', key, ',', score, ']') AS item FROM taskGroup
      WHERE id IN (SELECT groupId FROM groupKeyword WHERE keyword IN ${listOf(names)})`,
  );
  const scores: [id: number, score: Millionths][] = [];
  for (const [id, key, stored] of groups) {
    const score = scoreOf(fromKey(key), elevations);
    if (score !== stored) scores.push([id, score]);
  }
  await updateRows(db, "taskGroup", inOrder("id", "score"), scores);
  return scores.length > 0;
}

import sql, { join, raw, type Sql } from "sql-template-tag";

import { dayEnd } from "@/core/domain/dates/due";
import { scoreOf } from "@/core/domain/ranking/score";
import type { Instant, Task } from "@/core/domain/records/records";

import { HAS_NO_KEYWORD } from "../derived/groups";
import { IS_TOP, LAYER } from "../derived/layers";
import { PARKED_GROUPS } from "../derived/parking";
import type { Reader } from "../engine/reader";
import { listOf } from "../engine/session";

const TITLES_LEARNED_FROM = 600;
const NEW_FOR_DAYS = 7;

/** The latest titles that may have a keyword, open or done, newest first. The occurrences of a repeat count once. */
export function recentTitles(db: Reader): Promise<string[]> {
  const layers = Object.values(LAYER).map(
    (layer) => sql`SELECT t.n, t.createdAt FROM task t INDEXED BY taskByAge
      WHERE t.deletedAt IS NULL AND t.layer = ${raw(String(layer))} AND t.groupId NOT IN bare`,
  );
  return db.jsonRows(sql`WITH bare AS (SELECT g.id FROM taskGroup g WHERE ${HAS_NO_KEYWORD})
    SELECT json_quote(t.text) AS item
    FROM (${join(layers, " UNION ALL ")} ORDER BY 2 DESC LIMIT ${TITLES_LEARNED_FROM}) latest CROSS JOIN task t ON t.n = latest.n
    GROUP BY t.text ORDER BY max(t.createdAt) DESC LIMIT -1`);
}

/** FROM and WHERE for the groups that nothing ranks: no tracked keyword, no place given by hand, and not parked. */
function unrankedGroups({ keywords: { elevations } }: Reader): Sql {
  const scores = [false, true].map((overdue) => scoreOf({ keywords: [], manualBias: 0, overdue }, elevations));
  return sql`FROM taskGroup g INDEXED BY groupByScore WHERE g.open > 0 AND g.score IN (${join(scores)})
    AND g.id NOT IN ${PARKED_GROUPS}
    AND NOT EXISTS (SELECT 1 FROM groupKeyword WHERE groupId = g.id AND +keyword IN ${listOf([...elevations.keys()])})`;
}

function unrankedTasks(db: Reader): Sql {
  return sql`FROM task t INDEXED BY taskByAge
    WHERE t.deletedAt IS NULL AND ${IS_TOP} AND NOT t.asleep AND t.groupId IN (SELECT g.id ${unrankedGroups(db)})`;
}

export interface UnrankedCount {
  count: number;
  /** When the newest was added. Null if that is over a week ago. */
  newestAt: Instant | null;
}

export async function countUnranked(db: Reader): Promise<UnrankedCount> {
  const newestAt = sql`SELECT t.createdAt ${unrankedTasks(db)} AND t.createdAt > ${dayEnd(db.now, -NEW_FOR_DAYS)}
    ORDER BY t.createdAt DESC LIMIT 1`;
  const [counted] = await db.jsonRows<UnrankedCount>(sql`
    SELECT json_object('count', size, 'newestAt', iif(size, (${newestAt}), NULL)) AS item
    FROM (SELECT total(g.listed) AS size ${unrankedGroups(db)})`);
  return counted ?? { count: 0, newestAt: null };
}

export function newestUnranked(db: Reader, limit: number): Promise<Pick<Task, "id" | "text">[]> {
  return db.jsonRows(
    sql`SELECT json_object('id', t.id, 'text', t.text) AS item ${unrankedTasks(db)} ORDER BY t.createdAt DESC LIMIT ${limit}`,
  );
}

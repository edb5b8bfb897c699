import sql from "sql-template-tag";

import type { Direction } from "@/core/domain/learning/learn";
import type { Instant } from "@/core/domain/records/records";

import { carriesAnyOf } from "../derived/keywords";
import { IS_NESTED, IS_OPEN, IS_TOP } from "../derived/layers";
import type { Reader } from "../engine/reader";
import { each } from "../engine/session";
import { type Rank, ranksWhere } from "./ranked";

/** The open tasks that were moved after some time, in the lists that a change to these keywords can re-sort. */
export function movedAmong(db: Reader, names: readonly string[], since: Instant = 0): Promise<Rank[]> {
  const parents = sql`SELECT id FROM (SELECT DISTINCT t.parentId AS id FROM task t INDEXED BY taskByMove
      WHERE t.movedAt > ${since} AND ${IS_OPEN} AND t.nested LIMIT -1) parent
    WHERE EXISTS (SELECT 1 FROM task t WHERE t.parentId = parent.id AND t.nested = 1 AND ${IS_NESTED} AND ${carriesAnyOf(names)})`;
  return ranksWhere(db, sql`t.movedAt > ${since} AND (${IS_TOP} OR t.parentId IN (${parents}))`);
}

/** The direction of each task's last move, where the log has it. */
export async function lastDirections(db: Reader, tasks: readonly Rank[]): Promise<Map<string, Direction | null>> {
  return new Map(
    await db.jsonRows<[string, Direction | null]>(sql`SELECT json_array(moved.value ->> 0, (
        SELECT e.detail ->> 'direction' FROM activityEvent e INDEXED BY eventByType
        WHERE e.type = 'moved' AND e.at = moved.value ->> 1 AND e.deletedAt IS NULL AND e.taskId = moved.value ->> 0
        ORDER BY e.rowid DESC LIMIT 1)) AS item
      FROM ${each(tasks.map(({ id, movedAt }) => [id, movedAt]))} moved`),
  );
}

import sql, { raw, type Sql } from "sql-template-tag";

import { dayEnd } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";
import { type Activity, type Candidate, DUE_SOON_DAYS, NO_KEYWORD } from "@/core/domain/today/suggestions";

import { HAS_NO_KEYWORD } from "../derived/groups";
import { IS_DONE, IS_TOP } from "../derived/layers";
import { PARKED_GROUPS } from "../derived/parking";
import type { Reader } from "../engine/reader";
import { asBoolean, each } from "../engine/session";
import { RANK_ORDER } from "./ranked";
import { nextSubtaskOf } from "./task-rows";
import { DATED } from "./today";
import { todayCause } from "./today-rules";

/** Every read here stops at this many tasks, so that suggesting costs the same on any list. */
const REACH = 100;

/** For an open task called `t`. */
function canBeSuggested(now: Instant): Sql {
  return sql`NOT t.asleep AND t.groupId NOT IN ${PARKED_GROUPS} AND ${todayCause(now)} IS NULL
    AND coalesce(t.dismissedAt, 0) <= ${dayEnd(now, -1)}`;
}

const IS_UNDER_RESTING_TASK = sql`EXISTS (
  WITH RECURSIVE above(parentId, nested, rests) AS (
    SELECT t.parentId, t.nested, 0
    UNION ALL SELECT p.parentId, p.nested, p.asleep OR p.groupId IN ${PARKED_GROUPS}
      FROM above CROSS JOIN task p ON above.nested AND p.id = above.parentId)
  SELECT 1 FROM above WHERE rests)`;

/** The row number of the next subtask's next subtask, and so on down, or else the task's own. */
const NEXT_STEP = sql`(
  WITH RECURSIVE step(n, id, depth) AS (
    SELECT t.n, t.id, 0
    UNION ALL SELECT below.n, below.id, depth + 1 FROM step CROSS JOIN task below ON below.n = ${nextSubtaskOf("step.id")})
  SELECT n FROM step ORDER BY depth DESC LIMIT 1)`;

/** The top of the Task List, the newest tasks and those due soon. */
export function suggestionCandidates(db: Reader): Promise<Candidate[]> {
  const { now } = db;
  return db.jsonRows(sql`
    WITH top AS MATERIALIZED (
      SELECT t.n FROM taskGroup g INDEXED BY groupByScore CROSS JOIN task t INDEXED BY taskByRank ON t.groupId = g.id
      WHERE g.open > 0 AND g.id NOT IN ${PARKED_GROUPS} AND ${IS_TOP} AND NOT t.asleep ORDER BY ${RANK_ORDER} LIMIT 1),
    newest AS (
      SELECT t.n FROM task t INDEXED BY taskByAge WHERE t.deletedAt IS NULL AND ${IS_TOP} AND ${canBeSuggested(now)}
      ORDER BY t.createdAt DESC LIMIT ${REACH}),
    dueSoon AS (
      SELECT t.n ${DATED} AND t.deadline > ${dayEnd(now)} AND t.deadline <= ${dayEnd(now, DUE_SOON_DAYS)}
        AND NOT (t.nested AND ${IS_UNDER_RESTING_TASK}) ORDER BY t.overdue, t.deadline LIMIT ${REACH}),
    candidate AS MATERIALIZED (
      SELECT t.n, t.groupId, t.createdAt, t.deadline, ${NEXT_STEP} AS offered
      FROM (SELECT n FROM top UNION SELECT n FROM newest UNION SELECT n FROM dueSoon) found
        CROSS JOIN task t ON t.n = found.n WHERE ${canBeSuggested(now)})
    SELECT json_object('offeredId', t.id, 'keywords', g.key -> 0, 'createdAt', c.createdAt, 'deadline', c.deadline,
      'isTop', ${raw(asBoolean("c.n IN top"))}) AS item
    FROM candidate c CROSS JOIN task t ON t.n = c.offered CROSS JOIN taskGroup g ON g.id = c.groupId
    WHERE ${canBeSuggested(now)}`);
}

/** The latest completions, and how many tasks are open under each of these keywords and under none. */
export async function keywordActivity(db: Reader, names: readonly string[]): Promise<Activity> {
  const openIn = (groups: Sql): Sql =>
    sql`(SELECT min(total(open), ${REACH}) FROM (SELECT g.open ${groups} AND g.open > 0 LIMIT ${REACH}))`;
  const carrying = sql`FROM groupKeyword link CROSS JOIN taskGroup g ON g.id = link.groupId WHERE link.keyword = name.value`;
  const [completions, openCounts] = await Promise.all([
    db.jsonRows<Activity["completions"][number]>(sql`
      SELECT json_object('keywords', g.key -> 0, 'at', t.completedAt) AS item
      FROM task t INDEXED BY taskByCompletion CROSS JOIN taskGroup g ON g.id = t.groupId
      WHERE ${IS_DONE} ORDER BY t.completedAt DESC LIMIT ${REACH}`),
    db.jsonRows<
      [string, number]
    >(sql`SELECT json_array(name.value, ${openIn(carrying)}) AS item FROM ${each(names)} name
      UNION ALL SELECT json_array(${NO_KEYWORD}, ${openIn(sql`FROM taskGroup g WHERE ${HAS_NO_KEYWORD}`)})`),
  ]);
  return { completions, openCounts: new Map(openCounts) };
}

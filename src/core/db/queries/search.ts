import sql, { join, type Sql } from "sql-template-tag";

import { type Conditions, conditionsOf, type ListFilter } from "@/core/domain/records/filter";
import type { Filter, Instant } from "@/core/domain/records/records";
import type { Page, Range, TaskRow } from "@/core/domain/records/task-row";

import { DUE, groupCarries, hasWords, matches } from "./filter";
import { IS_DONE, IS_NESTED, IS_OPEN, IS_TOP } from "../derived/layers";
import { openEndedPage } from "./pages";
import { RANK_ORDER } from "./ranked";
import type { Reader } from "../engine/reader";
import { each } from "../engine/session";
import { taskRows } from "./task-rows";

/** Results come in three parts: open top-level tasks by rank, open subtasks by rank, and done tasks, newest first. */
export interface Search {
  filter: ListFilter;
}

/** How far past the wanted rows a part is walked, before the matches are taken to be scarce there. */
const WALK_BUDGET = 1500;
/** Up to this many candidates, looking at each costs less than a scan of all words. */
const FEW = 6000;

const SUBTASKS = sql`FROM task INDEXED BY taskByParent WHERE parentId IS NOT NULL AND nested = 1 AND layer IS NOT NULL`;

/** One part of the results, before filtering, in the order of an index. */
interface Part {
  rows: Sql;
  order: Sql;
}

function partsOf({ filter }: Search): Part[] {
  const { keywordIds, status } = conditionsOf(filter);
  const ranked = (layer: Sql): Part => ({
    rows: sql`FROM taskGroup g INDEXED BY groupByScore CROSS JOIN task t INDEXED BY taskByRank ON t.groupId = g.id
      WHERE g.open > 0 AND ${groupCarries(keywordIds)} AND ${layer}`,
    order: RANK_ORDER,
  });
  const open = [ranked(IS_TOP), ranked(IS_NESTED)];
  const done = {
    rows: sql`FROM task t INDEXED BY taskByCompletion WHERE ${IS_DONE}`,
    order: sql`t.completedAt DESC, t.n`,
  };
  return [...(status.join() === "done" ? [] : open), ...(status.length === 0 || status.includes("done") ? [done] : [])];
}

/** The same order as that of the parts, for sorting. */
const RESULT_ORDER = sql`t.layer, iif(${IS_DONE}, t.completedAt, NULL) DESC, iif(${IS_DONE}, t.n, NULL), ${RANK_ORDER}`;

/** FROM and WHERE for the matches among the tasks picked by a query that selects `n`. */
function matchesAmong(picked: Sql, { filter }: Search, now: Instant): Sql {
  return sql`FROM (${picked}) candidate CROSS JOIN task t ON t.n = candidate.n CROSS JOIN taskGroup g ON g.id = t.groupId
    WHERE ${matches(filter, now)}`;
}

/** The plan for common matches: the first ones lie near the top. Null if they do not. */
async function walkFromTop(db: Reader, search: Search, wanted: number): Promise<number[] | null> {
  const budget = wanted + WALK_BUDGET;
  let found: number[] = [];
  for (const { rows, order } of partsOf(search)) {
    const top = sql`SELECT t.n ${rows} ORDER BY ${order} LIMIT ${budget}`;
    found = found.concat(
      await db.jsonRows<number>(
        sql`SELECT t.n AS item ${matchesAmong(top, search, db.now)} LIMIT ${wanted - found.length}`,
      ),
    );
    if (found.length === wanted) break;
    if (await db.value(sql`SELECT 1 ${rows} LIMIT 1 OFFSET ${budget}`)) return null;
  }
  return found;
}

/** The indexes that each hold every match, as queries that select `n`. */
function indexedSources({ keywordIds, tagIds, status, due, nested }: Conditions, now: Instant): Sql[] {
  const sources = [
    ...tagIds.map((name) => sql`SELECT task AS n FROM taskTag WHERE tag = ${name}`),
    ...keywordIds.map((name) => sql`SELECT task AS n FROM taskKeyword WHERE keyword = ${name}`),
  ];
  const dated = (condition: Sql): Sql => sql`SELECT t.n FROM task t WHERE t.deadline IS NOT NULL AND ${condition}`;
  if (due.length > 0 && !due.includes("none")) {
    const ranges = due.flatMap((range) =>
      range === "overdue"
        ? [sql`${IS_OPEN} AND t.overdue = 1`]
        : [sql`${IS_OPEN} AND t.overdue IN (0, 1) AND ${DUE[range](now)}`, sql`${IS_DONE} AND ${DUE[range](now)}`],
    );
    const all = join(ranges.map(dated), " UNION ALL ");
    sources.push(due.length === 1 ? all : sql`SELECT DISTINCT n FROM (${all})`);
  }
  if (nested) sources.push(sql`SELECT n ${SUBTASKS}`);
  if (status.join() === "snoozed") {
    sources.push(sql`SELECT t.n FROM task t WHERE t.snoozedUntil IS NOT NULL AND ${IS_OPEN} AND t.asleep = 1`);
  }
  if (status.join() === "done") sources.push(sql`SELECT t.n FROM task t WHERE ${IS_DONE}`);
  return sources;
}

/** The plan for scarce matches, and for counting: the fewest tasks that are sure to hold them all. */
async function candidatesFor(db: Reader, filter: Filter): Promise<Sql> {
  const conditions = conditionsOf(filter);
  const { words } = conditions;
  const sources = indexedSources(conditions, db.now);
  const probes = sources.map((source) => sql`SELECT count(*) AS item FROM (${source} LIMIT ${FEW})`);
  const sizes = probes.length === 0 ? [] : await db.jsonRows<number>(join(probes, " UNION ALL "));
  const smallest = Math.min(...sizes);
  const narrowest = sources[sizes.indexOf(smallest)];
  if (narrowest && (smallest < FEW || words.length === 0)) return narrowest;
  return sql`SELECT task AS n FROM taskWords WHERE ${hasWords(words)}`;
}

/** The total is exact only on the last page: counting would hold up the first rows. */
export async function searchPage(db: Reader, search: Search, range: Range): Promise<Page<TaskRow>> {
  const found = await walkFromTop(db, search, range.offset + range.limit);
  const ordered = found
    ? sql`SELECT value AS n FROM ${each(found)}`
    : sql`SELECT t.n ${matchesAmong(await candidatesFor(db, search.filter), search, db.now)} ORDER BY ${RESULT_ORDER}`;
  return openEndedPage(await taskRows(db, ordered, range), range);
}

export async function countMatches(db: Reader, search: Search): Promise<number> {
  const candidates = await candidatesFor(db, search.filter);
  const { words, keywordIds, tagIds, mentioned, excluded, status, due, parked, nested } = conditionsOf(search.filter);
  const asksMore = [...mentioned, ...excluded, ...status, ...due].length > 0 || (parked ?? nested) !== undefined;
  // Words alone, or one token alone, are counted without reading a task.
  const allMatch = !asksMore && Math.min(words.length, 1) + keywordIds.length + tagIds.length <= 1;
  const rows = allMatch ? sql`FROM (${candidates})` : matchesAmong(candidates, search, db.now);
  return (await db.value<number>(sql`SELECT count(*) ${rows}`)) ?? 0;
}

/** The first matches that have subtasks. */
export function matchingParents(db: Reader, search: Search, limit: number): Promise<TaskRow[]> {
  const parents = sql`SELECT p.n FROM (SELECT DISTINCT parentId ${SUBTASKS}) child CROSS JOIN task p ON p.id = child.parentId`;
  const ordered = sql`SELECT t.n ${matchesAmong(parents, search, db.now)} ORDER BY ${RESULT_ORDER}`;
  return taskRows(db, ordered, { offset: 0, limit });
}

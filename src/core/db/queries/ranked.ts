import sql, { empty, raw, type Sql } from "sql-template-tag";

import { conditionsOf } from "@/core/domain/records/filter";
import type { Direction } from "@/core/domain/learning/learn";
import type { Filter, Instant } from "@/core/domain/records/records";
import type { Place } from "@/core/domain/ranking/order";
import type { Millionths, Scored } from "@/core/domain/ranking/score";
import type { Page, Range, TaskRow } from "@/core/domain/records/task-row";

import { groupMatches, hasWords, matches } from "./filter";
import { parseGroupKey } from "../derived/groups";
import { IS_NESTED, IS_OPEN, IS_TOP } from "../derived/layers";
import type { Reader } from "../engine/reader";
import { asBoolean, asExactNumber, each, listOf } from "../engine/session";
import { taskRows } from "./task-rows";

/** The open tasks under one parent, or at top level, that match a filter. */
export interface RankedList {
  parentId: string | null;
  filter: Filter;
  /** The row numbers of a few tasks, among which all of its tasks are. */
  among?: readonly number[];
}

/** An open task's place in the order. */
export interface Rank extends Place, Scored {
  /** The parent that it shows under. */
  parentId: string | null;
  movedAt: Instant | null;
  asleep: boolean;
}

export const RANK_ORDER = sql`g.score DESC, t.sortKey, t.createdAt DESC, t.id`;
const REVERSE_ORDER = sql`g.score, t.sortKey DESC, t.createdAt, t.id DESC`;
const WITH_GROUP = sql`CROSS JOIN taskGroup g ON g.id = t.groupId`;

/** FROM and WHERE for a list, led by whichever index narrows it most. */
function rowsOf({ parentId, filter, among }: RankedList, now: Instant): Sql {
  const matching = matches(filter, now);
  if (parentId !== null) {
    return sql`FROM task t INDEXED BY taskByParent ${WITH_GROUP}
      WHERE t.parentId = ${parentId} AND t.nested = 1 AND ${IS_NESTED} AND ${matching}`;
  }
  if (among) {
    return sql`FROM ${each(among)} known CROSS JOIN task t ON t.n = known.value ${WITH_GROUP} WHERE ${IS_TOP} AND ${matching}`;
  }
  const [tag] = conditionsOf(filter).tagIds;
  if (tag !== undefined) {
    return sql`FROM taskTag link CROSS JOIN task t ON t.n = link.task ${WITH_GROUP}
      WHERE link.tag = ${tag} AND ${IS_TOP} AND ${matching}`;
  }
  return sql`FROM taskGroup g INDEXED BY groupByScore CROSS JOIN task t INDEXED BY taskByRank ON t.groupId = g.id
    WHERE g.open > 0 AND ${IS_TOP} AND ${matching}`;
}

/** With more matches than this, a walk down the ranking soon meets one. */
const SCARCE = 200;

/** Looks for a list's words once. If few tasks have them, the list need not be walked for each question about it. */
export async function narrowed(db: Reader, list: RankedList): Promise<RankedList> {
  const { words } = conditionsOf(list.filter);
  if (list.parentId !== null || words.length === 0) return list;
  const among = await db.jsonRows<number>(
    sql`SELECT task AS item FROM taskWords WHERE ${hasWords(words)} LIMIT ${SCARCE}`,
  );
  return among.length < SCARCE ? { ...list, among } : list;
}

/** FROM and WHERE for the groups whose `listed` counts add up to this list, if there are such groups. */
function groupsOf({ parentId, filter }: RankedList): Sql | undefined {
  const { words, tagIds, excluded, status, due, nested } = conditionsOf(filter);
  const readsTasks = nested || [...words, ...tagIds, ...due].length > 0 || excluded.some(({ kind }) => kind === "tag");
  if (parentId !== null || readsTasks || status.join() !== "open") return undefined;
  return sql`FROM taskGroup g INDEXED BY groupByScore WHERE g.open > 0 AND ${groupMatches(filter)}`;
}

/** The rows on one side of a rank. The middle condition lets the index seek among equal scores. */
function beyond({ score, sortKey, createdAt, id }: Place, direction: Direction): Sql {
  const [higher, lower, farthest] =
    direction === "up" ? [raw(">"), raw("<"), raw("9e999")] : [raw("<"), raw(">"), raw("-9e999")];
  return sql`g.score ${higher}= ${score} AND t.sortKey ${lower}= iif(g.score = ${score}, ${sortKey}, ${farthest})
    AND (g.score <> ${score} OR (t.sortKey, -t.createdAt, t.id) ${lower} (${sortKey}, ${-createdAt}, ${id}))`;
}

async function countRanked(db: Reader, list: RankedList): Promise<number> {
  const groups = groupsOf(list);
  const query = groups ? sql`SELECT sum(g.listed) ${groups}` : sql`SELECT count(*) ${rowsOf(list, db.now)}`;
  return (await db.value<number>(query)) ?? 0;
}

/** A query for a list's rows in order, and the range to take of it. */
async function seek(
  db: Reader,
  list: RankedList,
  range: Range,
  columns = sql`t.n`,
): Promise<[ordered: Sql, range: Range]> {
  const groups = groupsOf(list);
  // Group counts say at which score the range starts, so the rows above that are never read.
  const [start] =
    groups && range.offset > 0
      ? await db.jsonRows<{ score: Millionths; above: number }>(sql`
          SELECT json_object('score', score, 'above', through - size) AS item FROM (
            SELECT g.score, sum(g.listed) AS size, sum(sum(g.listed)) OVER (ORDER BY g.score DESC) AS through
            ${groups} GROUP BY g.score)
          WHERE through > ${range.offset} ORDER BY score DESC LIMIT 1`)
      : [];
  const ordered = sql`SELECT ${columns} ${rowsOf(list, db.now)} ${start ? sql`AND g.score <= ${start.score}` : empty}
    ORDER BY ${RANK_ORDER}`;
  return [ordered, { ...range, offset: range.offset - (start?.above ?? 0) }];
}

export async function rankedPage(db: Reader, list: RankedList, range: Range): Promise<Page<TaskRow>> {
  const [ordered, rest] = await seek(db, list, range);
  const [rows, counted] = await Promise.all([taskRows(db, ordered, rest), groupsOf(list) && countRanked(db, list)]);
  const isLastPage = rows.length < range.limit && (rows.length > 0 || range.offset === 0);
  const total = counted ?? (isLastPage ? range.offset + rows.length : await countRanked(db, list));
  return { offset: range.offset, rows, total };
}

/** How many rows of the list stand above a rank. */
export async function indexOf(db: Reader, list: RankedList, rank: Rank): Promise<number> {
  const groups = groupsOf(list);
  const above = sql`SELECT count(*) ${rowsOf(list, db.now)} AND ${beyond(rank, "up")}`;
  const query = groups
    ? sql`SELECT (SELECT total(g.listed) ${groups} AND g.score > ${rank.score}) + (${above} AND g.score = ${rank.score})`
    : above;
  return (await db.value<number>(query)) ?? 0;
}

const RANK_JSON =
  raw(`json_object('id', t.id, 'parentId', iif(t.nested, t.parentId, NULL), 'score', g.score, 'key', g.key,
  'sortKey', ${asExactNumber("t.sortKey")}, 'createdAt', t.createdAt, 'movedAt', t.movedAt, 'asleep', ${asBoolean("t.asleep")})`);

/** The ranks of the tasks picked by a query that selects `t.n`. */
async function ranksOf(db: Reader, picked: Sql): Promise<Rank[]> {
  const rows = await db.jsonRows<Omit<Rank, keyof Scored> & { key: string }>(
    sql`SELECT ${RANK_JSON} AS item FROM (${picked}) picked CROSS JOIN task t ON t.n = picked.n ${WITH_GROUP}`,
  );
  return rows.map(({ key, ...rank }) => ({ ...rank, ...parseGroupKey(key) }));
}

/** The open tasks that meet a condition on `t`, in no order. */
export function ranksWhere(db: Reader, condition: Sql): Promise<Rank[]> {
  return ranksOf(db, sql`SELECT t.n FROM task t WHERE ${IS_OPEN} AND ${condition}`);
}

/** The ranks of those tasks that are open, in the order of `ids`. */
export async function ranksById(db: Reader, ids: readonly string[]): Promise<(Rank | undefined)[]> {
  const ranks = new Map((await ranksWhere(db, sql`t.id IN ${listOf(ids)}`)).map((rank) => [rank.id, rank]));
  return ids.map((id) => ranks.get(id));
}

/** The ranks of those tasks that are open and match a filter, in no order. */
export function ranksMatching(db: Reader, ids: readonly string[], filter: Filter): Promise<Rank[]> {
  return ranksOf(
    db,
    sql`SELECT t.n FROM ${each(ids)} wanted CROSS JOIN task t ON t.id = wanted.value ${WITH_GROUP}
      WHERE ${IS_OPEN} AND ${matches(filter, db.now)}`,
  );
}

export async function ranksAt(db: Reader, list: RankedList, range: Range): Promise<Rank[]> {
  const [ordered, { offset, limit }] = await seek(db, list, range);
  return ranksOf(db, sql`${ordered} LIMIT ${limit} OFFSET ${offset}`);
}

/** Cheaper than `ranksAt`, for where only the order matters. */
export async function keywordsAt(db: Reader, list: RankedList, range: Range): Promise<Pick<Rank, "id" | "keywords">[]> {
  const [ordered, { offset, limit }] = await seek(db, list, range, sql`t.id, g.key`);
  return db.jsonRows(
    sql`SELECT json_object('id', id, 'keywords', key -> 0) AS item FROM (${ordered} LIMIT ${limit} OFFSET ${offset})`,
  );
}

export interface Walk {
  direction: Direction;
  /** The rank to start after. Without one, the walk starts at the end of the list that it leads away from. */
  from?: Place;
  limit: number;
  /** Tasks to pass over. */
  without?: readonly string[];
}

/** The next rows of a list in one direction, nearest first. */
export function walk(db: Reader, list: RankedList, { direction, from, limit, without = [] }: Walk): Promise<Rank[]> {
  return ranksOf(
    db,
    sql`SELECT t.n ${rowsOf(list, db.now)} ${from ? sql`AND ${beyond(from, direction)}` : empty}
      AND t.id NOT IN ${listOf(without)} ORDER BY ${direction === "down" ? RANK_ORDER : REVERSE_ORDER} LIMIT ${limit}`,
  );
}

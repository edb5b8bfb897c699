import sql, { raw, type Sql } from "sql-template-tag";

import { DEFAULT_ELEVATION, type StoredKeyword } from "@/core/domain/ranking/keywords";
import type { Task } from "@/core/domain/records/records";

import { IS_OPEN } from "./layers";
import { PARKS } from "./parking";
import { asBoolean, listOf, type Session } from "../engine/session";
import { recordsWhere } from "../tables";

/** The distinct names in a link table, found with one seek each instead of a scan. */
function carriedNames(table: "groupKeyword" | "taskTag", column: "keyword" | "tag"): Sql {
  return raw(`WITH RECURSIVE carried(name) AS (
    SELECT min(${column}) FROM ${table}
    UNION ALL SELECT (SELECT min(${column}) FROM ${table} WHERE ${column} > name) FROM carried WHERE name IS NOT NULL)
    SELECT name FROM carried WHERE name IS NOT NULL`);
}

/** A keyword is live while its record is, and also while a live task carries it. */
export function storedKeywords(db: Session): Promise<StoredKeyword[]> {
  return db.jsonRows(sql`
    SELECT json_object('name', live.name, 'elevation', coalesce(k.elevation, ${DEFAULT_ELEVATION}),
      'storedTracked', ${raw(asBoolean("k.tracked"))}, 'createdAt', coalesce(k.createdAt, 0),
      'parks', json(iif(k.parks IS NULL, NULL, ${raw(asBoolean(PARKS))})),
      'onlyCarried', ${raw(asBoolean("k.id IS NULL OR k.deletedAt IS NOT NULL"))}) AS item
    FROM (SELECT id AS name FROM keyword WHERE deletedAt IS NULL
      UNION SELECT name FROM (${carriedNames("groupKeyword", "keyword")})) live
    LEFT JOIN keyword k ON k.id = live.name ORDER BY k.createdAt, live.name LIMIT -1`);
}

/** The tags that live tasks carry, in alphabetical order. */
export function carriedTags(db: Session): Promise<string[]> {
  return db.jsonRows(sql`SELECT json_quote(name) AS item FROM (${carriedNames("taskTag", "tag")})`);
}

export interface KeywordUse {
  open: number;
  /** Open and done. */
  live: number;
  /** Open tasks that have a bias. */
  biased: number;
}

export async function keywordUse(db: Session): Promise<Map<string, KeywordUse>> {
  return new Map(
    await db.jsonRows<[string, KeywordUse]>(sql`
      SELECT json_array(k.keyword, json_object('open', sum(g.open), 'live', sum(g.live),
        'biased', sum(iif(g.key LIKE '%],0,_]', 0, g.open)))) AS item
      FROM groupKeyword k CROSS JOIN taskGroup g ON g.id = k.groupId GROUP BY k.keyword`),
  );
}

/** The first of these names that an open task carries. It counts nothing, so it costs the same at any size. */
export function withOpenTasks(db: Session, names: readonly string[], limit: number): Promise<string[]> {
  return db.jsonRows(sql`SELECT json_quote(name.value) AS item FROM json_each(${JSON.stringify(names)}) name
    WHERE EXISTS (SELECT 1 FROM groupKeyword k CROSS JOIN taskGroup g ON g.id = k.groupId
      WHERE k.keyword = name.value AND g.open > 0)
    ORDER BY name.key LIMIT ${limit}`);
}

export async function isCarried(db: Session, name: string): Promise<boolean> {
  return (await db.value(sql`SELECT 1 FROM groupKeyword WHERE keyword = ${name} LIMIT 1`)) !== null;
}

/** In the order of the table, so that each batch of them lies on few pages. */
export function idsOfTasksCarrying(db: Session, name: string): Promise<string[]> {
  return db.jsonRows(sql`SELECT json_quote(t.id) AS item
    FROM groupKeyword k CROSS JOIN task t ON t.groupId = k.groupId WHERE k.keyword = ${name} ORDER BY t.n LIMIT -1`);
}

export function biasedTasksCarrying(db: Session, name: string): Promise<Task[]> {
  const carrying = sql`SELECT task FROM taskKeyword WHERE keyword = ${name}`;
  return recordsWhere(db, "task", sql`t.n IN (${carrying}) AND ${IS_OPEN} AND t.manualBias <> 0`);
}

/** For a task called `t`. */
export function carriesAnyOf(names: readonly string[]): Sql {
  return sql`EXISTS (SELECT 1 FROM groupKeyword WHERE keyword IN ${listOf(names)} AND groupId = t.groupId)`;
}

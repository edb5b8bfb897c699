import sql from "sql-template-tag";

import type { Logged } from "@/core/domain/learning/learning-log";
import type { ElevationDetail, MoveDetail } from "@/core/domain/ranking/move-detail";
import type { EventType, Instant } from "@/core/domain/records/records";

import { each, type Session } from "../engine/session";

const eventsOf = (type: EventType) =>
  sql`FROM activityEvent INDEXED BY eventByType WHERE type = ${type} AND deletedAt IS NULL`;

/**
 * The latest moves that say something of keywords, newest first. Events come from other programs too, so those of
 * another shape are passed over.
 */
export function loggedMoves(db: Session, limit: number): Promise<Logged<MoveDetail>[]> {
  return db.jsonRows(sql`SELECT '{"at":' || at || ',"detail":' || detail || '}' AS item ${eventsOf("moved")}
    AND json_type(detail, '$.task.keywords') = 'array' AND json_type(detail, '$.passed') = 'array'
    AND json_type(detail, '$.shortOf') = 'array' AND detail ->> '$.task.overdue' IS NOT 1
    ORDER BY at DESC, rowid DESC LIMIT ${limit}`);
}

const MOST_ELEVATION_EVENTS = 2000;

/** The changes of elevation from some time on, newest first. */
export function loggedElevations(db: Session, since: Instant): Promise<Logged<ElevationDetail>[]> {
  return db.jsonRows(sql`SELECT '{"at":' || at || ',"detail":' || detail || '}' AS item ${eventsOf("elevation")}
    AND at >= ${since} AND json_type(detail, '$.changes') = 'array' ORDER BY at DESC, rowid DESC LIMIT ${MOST_ELEVATION_EVENTS}`);
}

/** Every rename and merge of keywords, oldest first. */
export function loggedRenames(db: Session): Promise<{ at: Instant; from: string; to: string }[]> {
  return db.jsonRows(sql`SELECT json_set(detail -> 'renamed', '$.at', at) AS item ${eventsOf("elevation")}
    AND json_type(detail, '$.renamed') = 'object' ORDER BY at, rowid LIMIT -1`);
}

/** For each span of time, how many tasks were added and how many moves were made. */
export function addsAndMoves(
  db: Session,
  spans: readonly [after: Instant, upTo: Instant][],
): Promise<[added: number, moves: number][]> {
  const count = (type: EventType) =>
    sql`(SELECT count(*) ${eventsOf(type)} AND at > span.value ->> 0 AND at <= span.value ->> 1)`;
  return db.jsonRows(sql`SELECT json_array(${count("created")}, ${count("moved")}) AS item FROM ${each(spans)} span`);
}

import sql from "sql-template-tag";

import { each, type Session } from "../engine/session";

const LAST_CHARACTER = "\u{10FFFF}";

/** In order, so an id that is the prefix itself comes first. Deleted tasks count. */
export function taskIdsStartingWith(db: Session, prefix: string, limit: number): Promise<string[]> {
  return db.jsonRows(sql`SELECT json_quote(id) AS item FROM task
    WHERE id >= ${prefix} AND id < ${prefix + LAST_CHARACTER} ORDER BY id LIMIT ${limit}`);
}

/** It reads every id, so ask only once the prefix has found none as it is. */
export function taskIdsStartingInAnyCase(db: Session, prefix: string, limit: number): Promise<string[]> {
  return db.jsonRows(sql`SELECT json_quote(id) AS item FROM task
    WHERE substr(id, 1, length(${prefix})) = ${prefix} COLLATE NOCASE ORDER BY id LIMIT ${limit}`);
}

/** Each id with the one before it and the one after, which are those that start most like it. */
export function withNeighbours(db: Session, ids: readonly string[]): Promise<[string, ...(string | null)[]][]> {
  return db.jsonRows(sql`SELECT json_array(value,
      (SELECT max(t.id) FROM task t WHERE t.id < value),
      (SELECT min(t.id) FROM task t WHERE t.id > value)) AS item FROM ${each(ids)}`);
}

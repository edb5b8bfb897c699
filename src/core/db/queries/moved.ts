import sql from "sql-template-tag";

import type { Instant } from "@/core/domain/records/records";

import { carriesAnyOf } from "../derived/keywords";
import { type Rank, ranksWhere } from "./ranked";
import type { Reader } from "../engine/reader";

export function movedSince(db: Reader, since: Instant): Promise<Rank[]> {
  return ranksWhere(db, sql`t.movedAt > ${since}`);
}

/** Open tasks that were ever moved and carry one of the keywords. */
export function movedCarrying(db: Reader, names: readonly string[]): Promise<Rank[]> {
  return ranksWhere(db, sql`t.movedAt IS NOT NULL AND ${carriesAnyOf(names)}`);
}

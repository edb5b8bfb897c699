import sql, { join, type Sql } from "sql-template-tag";

import { dayEnd } from "@/core/domain/dates/due";
import { type ListFilter, searchWords, withTypedTokens } from "@/core/domain/records/filter";
import type { DueRange, Instant, StatusChip } from "@/core/domain/records/records";

import { IS_DONE, IS_OPEN } from "../derived/layers";
import { PARKED_GROUPS } from "../derived/parking";
import { allOf } from "../engine/session";

const STATUS: Record<StatusChip, Sql> = {
  open: sql`(${IS_OPEN} AND NOT t.asleep)`,
  snoozed: sql`t.asleep`,
  done: IS_DONE,
};

function dueWithin(days: number, now: Instant): Sql {
  return sql`t.deadline > ${dayEnd(now, -1)} AND t.deadline <= ${dayEnd(now, days - 1)}`;
}

export const DUE: Record<DueRange, (now: Instant) => Sql[]> = {
  any: () => [],
  overdue: () => [sql`t.overdue`],
  today: (now) => [dueWithin(1, now)],
  week: (now) => [dueWithin(7, now)],
  none: () => [sql`t.deadline IS NULL`],
};

/** For a group called `g`. */
export function groupCarries(keywords: readonly string[]): Sql {
  return allOf(
    keywords.map((name) => sql`EXISTS (SELECT 1 FROM groupKeyword WHERE keyword = ${name} AND groupId = g.id)`),
  );
}

/** The part of a filter that a group called `g` can answer. */
export function groupMatches(filter: ListFilter): Sql {
  const { parked } = filter;
  const carries = groupCarries(withTypedTokens(filter).keywordIds);
  if (parked === undefined) return carries;
  return parked ? sql`+g.id IN ${PARKED_GROUPS} AND ${carries}` : sql`g.id NOT IN ${PARKED_GROUPS} AND ${carries}`;
}

/** For a row of `taskWords`. Nothing in a word is a wildcard. */
export function hasWords(words: readonly string[]): Sql {
  return allOf(words.map((word) => sql`instr(words, ${word})`));
}

/** The one meaning of a filter, as a condition on a live task `t` and its group `g`. */
export function matches(filter: ListFilter, now: Instant): Sql {
  const { query, tagIds, status, due } = withTypedTokens(filter);
  const words = searchWords(query);
  return allOf([
    groupMatches(filter),
    ...(status.length === 0
      ? []
      : [
          sql`(${join(
            status.map((chip) => STATUS[chip]),
            " OR ",
          )})`,
        ]),
    ...DUE[due](now),
    ...tagIds.map((name) => sql`EXISTS (SELECT 1 FROM taskTag WHERE tag = ${name} AND task = t.n)`),
    ...(words.length === 0 ? [] : [sql`EXISTS (SELECT 1 FROM taskWords WHERE task = t.n AND ${hasWords(words)})`]),
  ]);
}

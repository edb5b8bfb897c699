import sql, { join, type Sql } from "sql-template-tag";

import { dayEnd } from "@/core/domain/dates/due";
import { conditionsOf, type DueChip, type ListFilter, searchable } from "@/core/domain/records/filter";
import type { Instant, StatusChip } from "@/core/domain/records/records";
import { type TokenName, withSigil } from "@/core/domain/text/tokens";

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

export const DUE: Record<DueChip, (now: Instant) => Sql> = {
  overdue: () => sql`t.overdue`,
  today: (now) => dueWithin(1, now),
  week: (now) => dueWithin(7, now),
  none: () => sql`t.deadline IS NULL`,
};

/** For a group called `g`. */
export function groupCarries(keywords: readonly string[]): Sql {
  return allOf(
    keywords.map((name) => sql`EXISTS (SELECT 1 FROM groupKeyword WHERE keyword = ${name} AND groupId = g.id)`),
  );
}

function carries({ kind, name }: TokenName): Sql {
  return kind === "keyword"
    ? groupCarries([name])
    : sql`EXISTS (SELECT 1 FROM taskTag WHERE tag = ${name} AND task = t.n)`;
}

const lacks = (token: TokenName): Sql => sql`NOT (${carries(token)})`;

/** The part of a filter that a group called `g` can answer. */
export function groupMatches(filter: ListFilter): Sql {
  const { keywordIds, excluded, parked } = conditionsOf(filter);
  const parking = parked ? sql`+g.id IN ${PARKED_GROUPS}` : sql`g.id NOT IN ${PARKED_GROUPS}`;
  return allOf([
    ...(parked === undefined ? [] : [parking]),
    groupCarries(keywordIds),
    ...excluded.filter(({ kind }) => kind === "keyword").map(lacks),
  ]);
}

/** For a row of `taskWords`. Nothing in a word is a wildcard. */
export function hasWords(words: readonly string[]): Sql {
  return allOf(words.map((word) => sql`instr(words, ${word})`));
}

/** GLOB knows no classes of letters, so these are the blocks of Unicode that hold the world's scripts. */
const OUTSIDE_A_NAME = "[^a-z0-9_\u00c0-\u1fff\u3040-\ud7ff-]";

/** Carried, or written whole in the notes, which follow the first line of the words. */
function mentions(token: TokenName): Sql {
  const pattern = `*${OUTSIDE_A_NAME}${searchable(withSigil(token))}${OUTSIDE_A_NAME}*`;
  return sql`(${carries(token)} OR EXISTS (SELECT 1 FROM taskWords
    WHERE task = t.n AND instr(words, char(10)) AND substr(words, instr(words, char(10))) || ' ' GLOB ${pattern}))`;
}

const anyOf = (conditions: Sql[]): Sql[] => (conditions.length === 0 ? [] : [sql`(${join(conditions, " OR ")})`]);

/** The one meaning of a filter, as a condition on a live task `t` and its group `g`. */
export function matches(filter: ListFilter, now: Instant): Sql {
  const { words, tagIds, mentioned, excluded, status, due, nested } = conditionsOf(filter);
  return allOf([
    groupMatches(filter),
    ...(nested === undefined ? [] : [nested ? sql`t.nested` : sql`NOT t.nested`]),
    ...anyOf(status.map((chip) => STATUS[chip])),
    ...anyOf(due.map((range) => DUE[range](now))),
    ...tagIds.map((name) => carries({ kind: "tag", name })),
    ...excluded.filter(({ kind }) => kind === "tag").map(lacks),
    ...(words.length === 0 ? [] : [sql`EXISTS (SELECT 1 FROM taskWords WHERE task = t.n AND ${hasWords(words)})`]),
    ...mentioned.map(mentions),
  ]);
}

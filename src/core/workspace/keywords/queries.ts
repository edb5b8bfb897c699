import { carriedTags, type KeywordUse, keywordUse, withOpenTasks } from "@/core/db/derived/keywords";
import type { LiveKeyword } from "@/core/domain/ranking/keywords";

import type { Query } from "../query";

export type KeywordRow = LiveKeyword & KeywordUse;

const UNUSED: KeywordUse = { open: 0, live: 0, biased: 0 };

/** Every live keyword with its task counts: the tracked first, then by elevation. */
export const keywordRowsQuery: Query<KeywordRow[]> = {
  key: ["keywordRows"],
  topics: ["keyword", "task"],
  run: async (db) => {
    const use = await keywordUse(db);
    return [...db.keywords.byName.values()]
      .map((keyword) => ({ ...keyword, ...(use.get(keyword.name) ?? UNUSED) }))
      .sort((a, b) => Number(b.tracked) - Number(a.tracked) || b.elevation - a.elevation || (a.name < b.name ? -1 : 1));
  },
};

/** The names of the highest tracked keywords that have open tasks. */
export function topKeywordNamesQuery(limit: number): Query<string[]> {
  return {
    key: ["topKeywordNames", limit],
    topics: ["keyword", "task"],
    run: (db) => {
      const highestFirst = [...db.keywords.elevations].sort(([a, x], [b, y]) => y - x || (a < b ? -1 : 1));
      return withOpenTasks(
        db,
        highestFirst.map(([name]) => name),
        limit,
      );
    },
  };
}

export const tagNamesQuery: Query<string[]> = { key: ["tagNames"], topics: ["tag", "task"], run: carriedTags };

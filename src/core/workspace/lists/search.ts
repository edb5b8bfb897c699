import { countMatches, type Search, searchPage } from "@/core/db/queries/search";
import type { Page, Range, TaskRow } from "@/core/domain/records/task-row";

import type { Query } from "../query";

export type { Search };

/** While more rows may follow, the page's total is one past its end. `matchCountQuery` has the real one. */
export function searchQuery(search: Search, range: Range): Query<Page<TaskRow>> {
  return { key: ["search", search, range], topics: ["task"], run: (db) => searchPage(db, search, range) };
}

export function matchCountQuery(search: Search): Query<number> {
  return { key: ["matchCount", search], topics: ["task"], run: (db) => countMatches(db, search) };
}

/** As `searchQuery`, with the exact total. */
export function countedSearchQuery(search: Search, range: Range): Query<Page<TaskRow>> {
  return {
    key: ["countedSearch", search, range],
    topics: ["task"],
    run: async (db) => {
      const total = await countMatches(db, search);
      const rows = total === 0 || range.limit === 0 ? [] : (await searchPage(db, search, range)).rows;
      return { offset: range.offset, rows, total };
    },
  };
}

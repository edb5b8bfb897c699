import { indexOf, type Rank } from "@/core/db/queries/ranked";
import { deadlineOf } from "@/core/domain/dates/due";
import { DEFAULT_ELEVATION, freeSlots } from "@/core/domain/ranking/keywords";
import type { Due, Filter } from "@/core/domain/records/records";
import { scoreOf } from "@/core/domain/ranking/score";

import { siblingsUnder } from "../moves/lists";
import type { Query } from "../query";
import { seedSortKeysInLists } from "./seed-sort-keys";

export interface Unsaved {
  parentId: string | null;
  keywords: readonly string[];
  dueAt: Due;
}

/** Where a task would stand in its list, from 1, if it were added now. */
export function landingQuery({ parentId, keywords, dueAt }: Unsaved, filter?: Filter): Query<number> {
  return {
    key: ["landing", parentId, keywords, dueAt, filter],
    topics: ["task", "keyword"],
    run: async (db) => {
      const fresh = keywords.filter((name) => !db.keywords.byName.has(name)).slice(0, freeSlots(db.keywords));
      const elevations = new Map(db.keywords.elevations);
      for (const name of fresh) elevations.set(name, DEFAULT_ELEVATION);
      const scored = { keywords, manualBias: 0, overdue: deadlineOf(dueAt) < db.now };
      const [sortKey = 0] = await seedSortKeysInLists(db, [{ parentId, dueAt, createdAt: db.now }]);
      const place = { score: scoreOf(scored, elevations), sortKey, createdAt: db.now };
      const rank: Rank = { ...scored, ...place, id: "", parentId, movedAt: null, asleep: false };
      return (await indexOf(db, siblingsUnder(parentId, filter), rank)) + 1;
    },
  };
}

import { countLiveTasks } from "@/core/db/write/contents";
import {
  completedPage,
  deletedIds,
  deletedPage,
  nextWake,
  upcomingPage,
  type UpcomingPage,
} from "@/core/db/queries/day-lists";
import type { DeletedRow, Grouped } from "@/core/domain/dates/day-groups";
import type { Instant } from "@/core/domain/records/records";
import type { Page, Range, TaskRow } from "@/core/domain/records/task-row";

import type { Query } from "../query";

export { KEEP_DELETED_DAYS } from "@/core/domain/dates/retention";
export type { UpcomingPage };

export function upcomingQuery(range: Range): Query<UpcomingPage> {
  return { key: ["upcoming", range], topics: ["task"], run: (db) => upcomingPage(db, range) };
}

export function completedQuery(range: Range): Query<Page<Grouped<TaskRow>>> {
  return { key: ["completed", range], topics: ["task"], run: (db) => completedPage(db, range) };
}

export function deletedQuery(range: Range): Query<Page<Grouped<DeletedRow>>> {
  return { key: ["deleted", range], topics: ["task", "activityEvent"], run: (db) => deletedPage(db, range) };
}

export const deletedIdsQuery: Query<string[]> = {
  key: ["deletedIds"],
  topics: ["task", "activityEvent"],
  run: deletedIds,
};

/** Why the Task List is empty. */
export const offListQuery: Query<{ hasTasks: boolean; nextWake: Instant | null }> = {
  key: ["offList"],
  topics: ["task"],
  run: async (db) => ({ hasTasks: (await countLiveTasks(db)) > 0, nextWake: await nextWake(db) }),
};

import { hasLiveTasks } from "@/core/db/queries/has-tasks";
import type { Query } from "@/core/workspace/query";

/** Whether there are at least this many, open or done. */
export function hasTasksQuery(least: number): Query<boolean> {
  return { key: ["hasTasks", least], topics: ["task"], run: (db) => hasLiveTasks(db, least) };
}

import { keywordActivity, suggestionCandidates } from "@/core/db/queries/suggestions";
import { taskRow } from "@/core/db/queries/task-rows";
import { doneTodayPage, longOverduePage, todayPage, todaySummary, type TodaySummary } from "@/core/db/queries/today";
import type { Page, Range, TaskRow } from "@/core/domain/records/task-row";
import { chooseSuggestions, type SuggestionReason } from "@/core/domain/today/suggestions";

import type { Query } from "../query";
import type { LocalValue } from "../settings";

export { LONG_OVERDUE_DAYS } from "@/core/db/queries/today-rules";
export type { TodaySummary };

/** Today was used more lately than the Task List. */
export const OPENS_ON_TODAY: LocalValue<boolean> = { key: "opensOnToday", initial: false };

export function todayQuery(range: Range): Query<Page<TaskRow>> {
  return { key: ["today", range], topics: ["task"], run: (db) => todayPage(db, range) };
}

export function longOverdueQuery(range: Range): Query<Page<TaskRow>> {
  return { key: ["longOverdue", range], topics: ["task"], run: (db) => longOverduePage(db, range) };
}

export function doneTodayQuery(range: Range): Query<Page<TaskRow>> {
  return { key: ["doneToday", range], topics: ["task"], run: (db) => doneTodayPage(db, range) };
}

export const todaySummaryQuery: Query<TodaySummary> = { key: ["todaySummary"], topics: ["task"], run: todaySummary };

export interface SuggestedTask {
  row: TaskRow;
  reason: SuggestionReason;
}

export const suggestedTasksQuery: Query<SuggestedTask[]> = {
  key: ["suggestedTasks"],
  topics: ["task"],
  run: async (db) => {
    const candidates = await suggestionCandidates(db);
    const activity = await keywordActivity(db, [...new Set(candidates.flatMap(({ keywords }) => keywords))]);
    const suggested = [...chooseSuggestions(candidates, activity, db.now)].map(async ([id, reason]) => {
      const row = await taskRow(db, id);
      return row ? { row, reason } : [];
    });
    return (await Promise.all(suggested)).flat();
  },
};

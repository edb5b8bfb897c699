import { type ExportedTask, exportedTasks } from "@/core/db/queries/export-text";
import { hasMoved } from "@/core/db/queries/has-moved";
import { indexOf, rankedPage, ranksById, ranksMatching } from "@/core/db/queries/ranked";
import type { Reader } from "@/core/db/engine/reader";
import { taskRow, taskRowsById } from "@/core/db/queries/task-rows";
import { doneSubtasks, lineageOf } from "@/core/db/queries/tree";
import { NO_FILTER } from "@/core/domain/records/filter";
import type { Filter, Task } from "@/core/domain/records/records";
import { type Millionths, type ScoreTerms, scoreTerms } from "@/core/domain/ranking/score";
import type { Page, Range, TaskRow } from "@/core/domain/records/task-row";

import { siblingsUnder } from "../moves/lists";
import type { Query } from "../query";

/** A window of the Task List (`parentId` null) or of a task's open subtasks, in ranked order. */
export function rankedQuery(parentId: string | null, range: Range, filter?: Filter): Query<Page<TaskRow>> {
  const list = siblingsUnder(parentId, filter);
  return { key: ["ranked", list, range], topics: ["task"], run: (db) => rankedPage(db, list, range) };
}

export function doneSubtasksQuery(parentId: string, range: Range): Query<Page<TaskRow>> {
  return { key: ["doneSubtasks", parentId, range], topics: ["task"], run: (db) => doneSubtasks(db, parentId, range) };
}

export function taskRowsQuery(ids: readonly string[]): Query<TaskRow[]> {
  return { key: ["taskRows", ids], topics: ["task"], run: (db) => taskRowsById(db, ids) };
}

export function exportedTasksQuery(ids: readonly string[]): Query<ExportedTask[]> {
  return { key: ["exportedTasks", ids], topics: ["task"], run: (db) => exportedTasks(db, ids) };
}

export const hasMovedQuery: Query<boolean> = { key: ["hasMoved"], topics: ["activityEvent"], run: hasMoved };

/** Where a task stands among its siblings, from 1. Null if their list does not show it. */
export async function positionOf(db: Reader, id: string, filter?: Filter): Promise<number | null> {
  const [rank] = await ranksMatching(db, [id], filter ?? NO_FILTER);
  return rank ? (await indexOf(db, siblingsUnder(rank.parentId, filter), rank)) + 1 : null;
}

export interface TaskDetail {
  task: Task;
  row: TaskRow;
  /** The tasks that it shows under, from the top level down. */
  ancestors: Pick<Task, "id" | "text">[];
  /** Why it ranks where it does. Null unless it is open. */
  ranking: { position: number; score: Millionths; terms: ScoreTerms; untracked: string[] } | null;
}

/** Deleted tasks are found too. Null if there is no such task. */
export function taskDetailQuery(id: string): Query<TaskDetail | null> {
  return {
    key: ["task", id],
    topics: ["task", "keyword"],
    run: async (db) => {
      const lineage = await lineageOf(db, id);
      const task = lineage.pop() ?? (await db.get("task", [id]))[0];
      const row = await taskRow(db, id);
      if (!task || !row) return null;
      const [rank] = await ranksById(db, [id]);
      const { elevations } = db.keywords;
      const ranking = rank && {
        position: (await indexOf(db, siblingsUnder(rank.parentId), rank)) + 1,
        score: rank.score,
        terms: scoreTerms(rank, elevations),
        untracked: rank.keywords.filter((name) => !elevations.has(name)),
      };
      return {
        task,
        row,
        ancestors: lineage.map((above) => ({ id: above.id, text: above.text })),
        ranking: ranking ?? null,
      };
    },
  };
}

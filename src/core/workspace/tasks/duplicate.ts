import { loadCalendar } from "@/core/domain/dates/load-calendar";
import { newRecord } from "@/core/domain/records/new-records";
import type { Task } from "@/core/domain/records/records";
import { OUT_OF_TODAY } from "@/core/domain/today/plan";

import { NO_BIAS } from "../moves/bias";
import type { Outcome, Workspace } from "../workspace";
import { reopenLineages } from "./completion";
import { seedSortKeysInLists } from "./seed-sort-keys";
import { taskTrees } from "./task-trees";

const UNTOUCHED = {
  ...OUT_OF_TODAY,
  status: "open",
  completedAt: null,
  snoozedUntil: null,
  dismissedAt: null,
} as const;

/**
 * Copies tasks with their subtasks, all unticked and in the same order. A date or repeat that was completed is not copied:
 * the one has passed, and the other lives on in its next occurrence. `ids` are those of the copies.
 */
export async function duplicateTasks(
  workspace: Workspace,
  ids: readonly string[],
): Promise<Outcome<{ ids: string[] }>> {
  const { successorId } = await loadCalendar();
  return workspace.change("Duplicate", async (change) => {
    const lines = await taskTrees(change.db, ids);
    const sourceIds = new Set(lines.map(({ task }) => task.id));
    const times = workspace.creationTimes(lines.length, change.now);
    const copies = new Map<string | null, Task>();
    const roots: Task[] = [];
    for (const [index, { task, depth }] of lines.entries()) {
      const parentId = depth === 0 ? task.parentId : copies.get(task.parentId)?.id;
      const isEarlierOccurrence = depth > 0 && task.repeat !== null && sourceIds.has(successorId(task.id));
      if (parentId === undefined || isEarlierOccurrence) continue;
      const createdAt = times[index] ?? change.now;
      const copy: Task = {
        ...task,
        ...newRecord(change.newId(), createdAt),
        ...UNTOUCHED,
        ...(task.status === "done" && { dueAt: null, repeat: null }),
        ...(depth === 0 && NO_BIAS),
        parentId,
        createdAt,
      };
      copies.set(task.id, copy);
      if (depth === 0) roots.push(copy);
    }
    // As when a subtask is added, a done parent reopens.
    await reopenLineages(
      change,
      lines.flatMap(({ task, depth }) => (depth === 0 && task.status === "done" ? (task.parentId ?? []) : [])),
    );
    const sortKeys = await seedSortKeysInLists(change.db, roots);
    roots.forEach((root, index) => (root.sortKey = sortKeys[index] ?? root.sortKey));
    await change.create("task", [...copies.values()]);
    for (const { id } of copies.values()) change.log("created", id);
    return { ids: roots.map(({ id }) => id) };
  });
}

import { countInToday } from "@/core/db/queries/today";
import type { Instant, Patch, Task } from "@/core/domain/records/records";
import { OUT_OF_TODAY } from "@/core/domain/today/plan";

import type { Change } from "../change";
import { liveTasks } from "../tasks/find-task";
import type { Outcome, Workspace } from "../workspace";

async function editOpen(change: Change, ids: readonly string[], patchOf: (task: Task) => Patch<Task>) {
  const open = (await liveTasks(change.db, ids)).filter(({ status }) => status === "open");
  await change.edit(
    "task",
    open.map((record) => ({ record, patch: patchOf(record) })),
  );
  return { count: open.length };
}

const isAsleep = ({ snoozedUntil }: Task, now: Instant): boolean => snoozedUntil !== null && snoozedUntil > now;

/** "Do today". It wakes a task that is snoozed. */
export function planForToday(workspace: Workspace, ids: readonly string[]): Promise<Outcome<{ count: number }>> {
  return workspace.change("Do today", (change) =>
    editOpen(change, ids, (task) => ({
      // The task may come from a device whose clock is ahead.
      plannedAt: Math.max(change.now, task.createdAt),
      ...(isAsleep(task, change.now) && { snoozedUntil: null }),
    })),
  );
}

/** Takes out tasks that were chosen or are back from snooze, and out of the suggestions too. One that is due stays, by its date. */
export function removeFromToday(
  workspace: Workspace,
  ids: readonly string[],
): Promise<Outcome<{ count: number; stillDue: number }>> {
  return workspace.change("Remove from Today", async (change) => {
    const before = await countInToday(change.db, ids);
    await editOpen(change, ids, (task) => ({
      ...OUT_OF_TODAY,
      ...((task.plannedAt ?? task.snoozedUntil) !== null && { dismissedAt: change.now }),
      ...(!isAsleep(task, change.now) && { snoozedUntil: null }),
    }));
    const stillDue = await countInToday(change.db, ids);
    return { count: before - stillDue, stillDue };
  });
}

/** Keeps a task out of the suggestions until tomorrow. */
export function dismissSuggestedTask(workspace: Workspace, id: string): Promise<Outcome> {
  return workspace.change("Dismiss suggestion", async (change) => {
    const edits = (await liveTasks(change.db, [id])).map((record) => ({ record, patch: { dismissedAt: change.now } }));
    // Saying "not today" must not bring back a task that was deleted on another device.
    await change.edit("task", edits, "automatic");
  });
}

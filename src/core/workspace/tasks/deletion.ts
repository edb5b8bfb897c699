import { deletedWith, descendantsOf } from "@/core/db/queries/tree";
import { Refusal } from "@/core/domain/refusal";

import { reopenLineages } from "./completion";
import { distinct, liveTasks } from "./find-task";
import { linkTokens } from "./link-tokens";
import type { Outcome, Workspace } from "../workspace";

/** Descendants go too. All wait in Recently deleted until the purge. */
export function deleteTasks(workspace: Workspace, ids: readonly string[]): Promise<Outcome<{ count: number }>> {
  return workspace.change("Delete", async (change) => {
    const tasks = distinct([...(await liveTasks(change.db, ids)), ...(await descendantsOf(change.db, ids))]);
    await change.editAll("task", tasks, { deletedAt: change.now });
    for (const { id, status, createdAt } of tasks) change.log("deleted", id, { status, createdAt });
    return { count: tasks.length };
  });
}

/** Brings a task back, with the descendants that were deleted with it. */
export function restoreTask(workspace: Workspace, id: string): Promise<Outcome<{ count: number }>> {
  return workspace.change("Restore", async (change) => {
    const [task] = await change.db.get("task", [id]);
    if (!task) throw new Refusal("That task has been erased for good.");
    if (task.deletedAt === null) return { count: 0 };
    const tasks = [task, ...(await deletedWith(change.db, task))];
    await linkTokens(
      change,
      tasks.map(({ text }) => text),
    );
    await change.editAll("task", tasks, { deletedAt: null });
    for (const { id, status, createdAt } of tasks) change.log("restored", id, { status, createdAt });
    if (task.status === "open") await reopenLineages(change, [id]);
    return { count: tasks.length };
  });
}

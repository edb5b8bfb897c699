import { batchesOf } from "@/core/db/engine/session";
import { deletedWithDescendants, descendantsOf } from "@/core/db/queries/tree";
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

/** Brings tasks back, with the descendants that were deleted with them. */
export function restoreTasks(workspace: Workspace, ids: readonly string[]): Promise<Outcome<{ count: number }>> {
  return workspace.change("Restore", async (change) => {
    let count = 0;
    for (const batch of batchesOf(ids)) {
      const tasks = await deletedWithDescendants(change.db, batch);
      await linkTokens(
        change,
        tasks.map(({ text }) => text),
      );
      await change.editAll("task", tasks, { deletedAt: null });
      for (const { id, status, createdAt } of tasks) change.log("restored", id, { status, createdAt });
      const chosen = new Set(batch);
      await reopenLineages(
        change,
        tasks.flatMap(({ id, status }) => (status === "open" && chosen.has(id) ? id : [])),
      );
      count += tasks.length;
    }
    if (count === 0 && (await change.db.get("task", ids)).length < ids.length)
      throw new Refusal(
        ids.length === 1 ? "That task has been erased for good." : "Those tasks have been erased for good.",
      );
    return { count };
  });
}

export const restoreTask = (workspace: Workspace, id: string): ReturnType<typeof restoreTasks> =>
  restoreTasks(workspace, [id]);

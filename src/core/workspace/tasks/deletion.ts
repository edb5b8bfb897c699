import { batchesOf } from "@/core/db/engine/session";
import { deletedWithDescendants, descendantsOf } from "@/core/db/queries/tree";
import type { Task } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";

import type { Change } from "../change";
import { readMissedRenames } from "../keywords/new-names";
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

async function revive(change: Change, tasks: readonly Task[]): Promise<void> {
  const withRenames = await readMissedRenames(change.db);
  const texts = new Map(tasks.map(({ id, text, deletedAt }) => [id, withRenames(text, deletedAt ?? 0)]));
  await linkTokens(change, [...texts.values()]);
  await change.editAll("task", tasks, { deletedAt: null });
  const renamedIds = tasks.flatMap(({ id, text }) => (texts.get(id) === text ? [] : id));
  const renamed = await change.db.get("task", renamedIds);
  const edits = renamed.map((record) => ({ record, patch: { text: texts.get(record.id) } }));
  await change.edit("task", edits, "automatic");
}

/** Brings tasks back, with the descendants that were deleted with them. */
export function restoreTasks(workspace: Workspace, ids: readonly string[]): Promise<Outcome<{ count: number }>> {
  return workspace.change("Restore", async (change) => {
    let count = 0;
    for (const batch of batchesOf(ids)) {
      const tasks = await deletedWithDescendants(change.db, batch);
      await revive(change, tasks);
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

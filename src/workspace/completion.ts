import { descendantsOf, doneLineagesOf } from "@/db/tree";

import type { Change } from "./change";
import { distinct, liveTasks } from "./find-task";
import type { Outcome, Workspace } from "./workspace";

/** What becomes of open subtasks. Those that are kept show at top level while their parent is done. */
export type OpenSubtasks = "complete" | "keep";

export function completeTasks(
  workspace: Workspace,
  ids: readonly string[],
  openSubtasks: OpenSubtasks = "complete",
): Promise<Outcome<{ count: number }>> {
  return workspace.change("Complete", async (change) => {
    const chosen = await liveTasks(change.db, ids);
    const below = openSubtasks === "complete" ? await descendantsOf(change.db, ids) : [];
    const open = distinct([...chosen, ...below]).filter(({ status }) => status === "open");
    await change.editAll("task", open, { status: "done", completedAt: change.now });
    for (const { id } of open) change.log("completed", id);
    return { count: open.length };
  });
}

/** How many open tasks lie under these, at any depth: the number to ask about before completing them. */
export function countOpenSubtasks(workspace: Workspace, ids: readonly string[]): Promise<number> {
  return workspace.read(async (db) => (await descendantsOf(db, ids)).filter(({ status }) => status === "open").length);
}

export function reopenTask(workspace: Workspace, id: string): Promise<Outcome> {
  return workspace.change("Reopen", async (change) => {
    await liveTasks(change.db, [id]);
    await reopenLineages(change, [id]);
  });
}

/** Reopens these tasks and every ancestor. */
export async function reopenLineages(change: Change, ids: readonly string[]): Promise<void> {
  const done = await doneLineagesOf(change.db, ids);
  await change.editAll("task", done, { status: "open", completedAt: null });
  for (const { id } of done) change.log("reopened", id);
}

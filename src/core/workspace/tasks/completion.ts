import { descendantsOf, doneLineagesOf } from "@/core/db/queries/tree";
import { dayEnd } from "@/core/domain/dates/due";
import { OUT_OF_TODAY } from "@/core/domain/today/plan";
import type { Due } from "@/core/domain/records/records";

import type { Change } from "../change";
import { distinct, liveTasks } from "./find-task";
import { adjustRepeats } from "../repeats/adjust-repeats";
import { openSuccessors, supersededAmong, type Withdrawn, withdrawSuccessors } from "../repeats/successors";
import type { Outcome, Workspace } from "../workspace";

/** What becomes of open subtasks. Those that are kept show at top level while their parent is done. */
export type OpenSubtasks = "complete" | "keep";

export interface Completed {
  count: number;
  /** When each repeat among them is next due. */
  nextDues: Due[];
  /** Those that were completed along with the chosen tasks. */
  subtaskIds: string[];
}

export function completeTasks(
  workspace: Workspace,
  ids: readonly string[],
  openSubtasks: OpenSubtasks = "complete",
): Promise<Outcome<Completed>> {
  return workspace.change("Complete", async (change) => {
    const chosen = await liveTasks(change.db, ids);
    const below = openSubtasks === "complete" ? await descendantsOf(change.db, ids) : [];
    const open = distinct([...chosen, ...below]).filter(({ status }) => status === "open");
    const nextDues = await openSuccessors(change, open);
    await change.editAll("task", open, { status: "done", completedAt: change.now });
    for (const { id, createdAt } of open) change.log("completed", id, { createdAt });
    const named = new Set(ids);
    return { count: open.length, nextDues, subtaskIds: open.flatMap(({ id }) => (named.has(id) ? [] : id)) };
  });
}

/** How many open tasks lie under these, at any depth: the number to ask about before completing them. */
export function countOpenSubtasks(workspace: Workspace, ids: readonly string[]): Promise<number> {
  return workspace.read(async (db) => (await descendantsOf(db, ids)).filter(({ status }) => status === "open").length);
}

export interface Reopened {
  /** The next occurrences of repeats that were taken back. Completing the task again brings them back. */
  withdrawn: Withdrawn[];
  /** Whether a repeat came back as a one-off, because its next occurrence is already in use. */
  stoppedRepeating: boolean;
}

export function reopenTasks(workspace: Workspace, ids: readonly string[]): Promise<Outcome<Reopened>> {
  return workspace.change("Reopen", async (change) => {
    await liveTasks(change.db, ids);
    const withdrawn = await withdrawSuccessors(change, await doneLineagesOf(change.db, ids));
    return { withdrawn, ...(await reopenLineages(change, ids)) };
  });
}

export const reopenTask = (workspace: Workspace, id: string): ReturnType<typeof reopenTasks> =>
  reopenTasks(workspace, [id]);

/** Reopens these tasks and every ancestor, and leaves their next occurrences. Only those that were completed today go back to Today. */
export async function reopenLineages(
  change: Change,
  ids: readonly string[],
): Promise<Pick<Reopened, "stoppedRepeating">> {
  const done = await doneLineagesOf(change.db, ids);
  const superseded = await supersededAmong(change.db, done);
  await change.edit(
    "task",
    done.map((record) => ({
      record,
      patch: {
        status: "open",
        completedAt: null,
        ...((record.completedAt ?? 0) <= dayEnd(change.now, -1) && OUT_OF_TODAY),
      },
    })),
  );
  await adjustRepeats(change, new Map([...superseded].map((id) => [id, null])));
  for (const { id } of done) change.log("reopened", id);
  return { stoppedRepeating: superseded.size > 0 };
}

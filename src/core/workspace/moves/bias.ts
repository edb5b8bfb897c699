import { movedAmong } from "@/core/db/queries/moved";
import { ranksById } from "@/core/db/queries/ranked";
import { MARGIN } from "@/core/domain/learning/learn";
import { toMillionths } from "@/core/domain/ranking/score";
import type { Patch, Task } from "@/core/domain/records/records";

import type { Change } from "../change";
import { liveTasks } from "../tasks/find-task";
import { seedSortKeysInLists } from "../tasks/seed-sort-keys";
import type { Outcome, Workspace } from "../workspace";
import { holding, idsOf } from "./hold";

export const NO_BIAS: Patch<Task> = { manualBias: 0, movedAt: null };

export interface Restated {
  /** The moved tasks that kept their rows against what the keywords now say. */
  outOfOrder: string[];
}

/** Makes a change that the person stated to some keywords. Moved tasks keep their rows, with the least bias that does it. */
export async function restating(
  change: Change,
  names: readonly string[],
  changeKeywords: () => Promise<void>,
): Promise<Restated> {
  const tasks = await movedAmong(change.db, names);
  await holding(change, { tasks, prefers: "leastBias" }, changeKeywords);
  const after = await ranksById(change.db, idsOf(tasks));
  const sizeOf = (bias = 0): number => Math.abs(toMillionths(bias));
  // A bias within the margin only breaks a tie.
  const outOfOrder = tasks.filter(({ keywords, manualBias }, index) => {
    const unrelatedBias = keywords.some((name) => names.includes(name)) ? 0 : manualBias;
    return sizeOf(after[index]?.manualBias) - sizeOf(unrelatedBias) > MARGIN;
  });
  return { outOfOrder: idsOf(outOfOrder) };
}

/** The tasks stand as if they had never been moved. */
export async function forgetMoves(change: Change, tasks: readonly Task[]): Promise<void> {
  const sortKeys = await seedSortKeysInLists(change.db, tasks);
  await change.edit(
    "task",
    tasks.map((record, index) => ({
      record,
      patch: { ...NO_BIAS, ...(record.movedAt !== null && { sortKey: sortKeys[index] }) },
    })),
  );
}

export function resetBiases(workspace: Workspace, ids: readonly string[]): Promise<Outcome> {
  const label = ids.length === 1 ? "Reset adjustment" : "Reset adjustments";
  return workspace.change(label, async (change) => forgetMoves(change, await liveTasks(change.db, ids)));
}

export const resetBias = (workspace: Workspace, id: string): Promise<Outcome> => resetBiases(workspace, [id]);

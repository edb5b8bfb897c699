import { biasedTasksCarrying } from "@/core/db/derived/keywords";
import { checkedElevation } from "@/core/domain/ranking/keywords";
import type { ElevationChange } from "@/core/domain/learning/learn";
import type { ElevationCause, ElevationDetail } from "@/core/domain/ranking/move-detail";
import { sixDecimals } from "@/core/domain/ranking/score";

import type { Change } from "../change";
import { forgetMoves, type Restated, restating } from "../moves/bias";
import type { Outcome, Workspace } from "../workspace";
import { liveKeyword, saveKeywords } from "./save";

/** Keeps an event's detail within what the server takes, however long the names are. */
const CHANGES_PER_EVENT = 50;

export async function writeElevations(
  change: Change,
  changes: readonly ElevationChange[],
  cause: ElevationCause,
): Promise<void> {
  const real = changes.filter(({ before, after }) => before !== after);
  await saveKeywords(change, new Map(real.map(({ name, after }) => [name, { elevation: after }])));
  for (let start = 0; start < real.length; start += CHANGES_PER_EVENT) {
    const logged = real.slice(start, start + CHANGES_PER_EVENT);
    const detail: ElevationDetail = { cause, changes: logged.map(({ name, before, after }) => [name, before, after]) };
    change.log("elevation", null, detail);
  }
}

export function setElevation(workspace: Workspace, name: string, typed: string | number): Promise<Outcome<Restated>> {
  return workspace.change<Restated>("Set elevation", async (change) => {
    const after = sixDecimals(checkedElevation(typed));
    const before = liveKeyword(change, name).elevation;
    if (after === before) return { outOfOrder: [] };
    return restating(change, [name], () => writeElevations(change, [{ name, before, after }], "hand"));
  });
}

export function resetBiasesOf(workspace: Workspace, name: string): Promise<Outcome<{ count: number }>> {
  return workspace.change("Reset adjustments", async (change) => {
    const tasks = await biasedTasksCarrying(change.db, name);
    await forgetMoves(change, tasks);
    return { count: tasks.length };
  });
}

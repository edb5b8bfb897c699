import { movedAmong } from "@/core/db/queries/moved";
import type { Rank } from "@/core/db/queries/ranked";
import { HOLD_MS } from "@/core/domain/ranking/hold";
import type { ElevationChange } from "@/core/domain/learning/learn";

import type { Change } from "../change";
import { writeElevations } from "../keywords/elevation";
import { barrierAt, type Drop } from "./drop-row";
import { holding } from "./hold";

/** Applies what a drop at some index taught, holding the tasks that were moved before it. */
export async function teach(change: Change, drop: Drop, index: number, changes: ElevationChange[]): Promise<void> {
  const { task } = drop;
  const names = changes.map(({ name }) => name);
  const tasks = (await movedAmong(change.db, names, change.now - HOLD_MS)).filter(({ id }) => id !== task.id);
  const dropped = { task, barrierFor: (held: readonly Rank[]) => barrierAt(change.db, drop, index, held) };
  await holding(change, { tasks, prefers: "fewestWrites", dropped }, () => writeElevations(change, changes, "move"));
}

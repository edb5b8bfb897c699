import type { Shift } from "@/core/db/derived/groups";
import { movedAmong } from "@/core/db/queries/moved";
import type { Rank } from "@/core/db/queries/ranked";
import { HOLD_MS } from "@/core/domain/ranking/hold";
import type { Elevations } from "@/core/domain/ranking/keywords";
import type { ElevationChange } from "@/core/domain/learning/learn";
import type { Lesson } from "@/core/domain/learning/lesson";
import { scoreOf } from "@/core/domain/ranking/score";

import type { Change } from "../change";
import { writeElevations } from "../keywords/elevation";
import { barrierAt, type Drop } from "./drop-row";
import { holding } from "./hold";

/** Applies what a drop at some index taught, holding the tasks that were moved before it. */
export async function teach(change: Change, drop: Drop, index: number, changes: ElevationChange[]): Promise<Lesson> {
  const { task } = drop;
  const names = changes.map(({ name }) => name);
  const tasks = (await movedAmong(change.db, names, change.now - HOLD_MS)).filter(({ id }) => id !== task.id);
  const dropped = { task, barrierFor: (held: readonly Rank[]) => barrierAt(change.db, drop, index, held) };
  let shifts: Shift[] = [];
  await holding(change, { tasks, prefers: "fewestWrites", dropped }, async () => {
    await writeElevations(change, changes, "move");
    shifts = change.db.lastShifts;
  });
  const unmoved = [task, ...tasks].map((rank) => ownShift(rank, change.db.keywords.elevations));
  const followers = changes.map(({ name, before, after }) => {
    const count = (among: readonly Shift[]): number =>
      among.reduce(
        (sum, { keywords, listed, by }) => (by * (after - before) > 0 && keywords.includes(name) ? sum + listed : sum),
        0,
      );
    return { name, count: count(shifts) - count(unmoved) };
  });
  return { changes, followers: followers.filter(({ count }) => count > 0) };
}

function ownShift(rank: Rank, elevations: Elevations): Shift {
  const listed = rank.parentId === null && !rank.asleep ? 1 : 0;
  return { keywords: rank.keywords, listed, by: scoreOf(rank, elevations) - rank.score };
}

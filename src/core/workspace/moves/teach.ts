import type { Shift } from "@/core/db/derived/groups";
import type { Rank } from "@/core/db/queries/ranked";
import type { Elevations } from "@/core/domain/ranking/keywords";
import type { ElevationChange } from "@/core/domain/learning/learn";
import type { Lesson } from "@/core/domain/learning/lesson";
import { scoreOf } from "@/core/domain/ranking/score";

import type { Change } from "../change";
import { writeElevations } from "../keywords/elevation";
import { whileHolding } from "./hold";

/** Applies what a move taught, holding the tasks that were moved before it. */
export async function teach(change: Change, moving: Rank, changes: ElevationChange[]): Promise<Lesson> {
  let shifts: Shift[] = [];
  const held = await whileHolding(change, moving, async () => {
    await writeElevations(change, changes, "move");
    shifts = change.db.lastShifts;
  });
  const unmoved = [moving, ...held].map((rank) => ownShift(rank, change.db.keywords.elevations));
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

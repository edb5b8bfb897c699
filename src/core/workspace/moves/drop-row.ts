import type { Reader } from "@/core/db/engine/reader";
import { type Rank, type RankedList, ranksAt, ranksById, ranksMatching, walk } from "@/core/db/queries/ranked";
import type { Direction } from "@/core/domain/learning/learn";
import { higherOf, lowerOf } from "@/core/domain/ranking/hold";
import { type Gap, isAbove } from "@/core/domain/ranking/order";

import { type Barrier, idsOf } from "./hold";
import { siblingsUnder } from "./lists";

/** A move as the person made it, with ranks from before its lesson. */
export interface Drop {
  /** The list on screen. */
  list: RankedList;
  task: Rank;
  /** The last row that the task passed. */
  passed: Rank;
  direction: Direction;
}

/**
 * The gap that has `index` rows above it in the list as it is now, not counting the dropped task and `leftOut`.
 * If the passed row would be on the wrong side of that, it is the gap just past that row.
 */
export async function gapAt(db: Reader, drop: Drop, index: number, leftOut: readonly Rank[] = []): Promise<Gap> {
  const { list, direction } = drop;
  const offset = Math.max(0, index - 1);
  const [page, [task = drop.task, passed = drop.passed]] = await Promise.all([
    ranksAt(db, list, { offset, limit: leftOut.length + 3 }),
    ranksById(db, [drop.task.id, drop.passed.id]),
  ]);
  const absent = [task, ...leftOut];
  const without = new Set(idsOf(absent));
  const pageStart = offset - absent.filter((row) => page[0] && isAbove(row, page[0])).length;
  const rows = page.filter(({ id }) => !without.has(id));
  const [upper, lower] = [rows[index - 1 - pageStart], rows[index - pageStart]];

  const isPast = direction === "up" ? !upper || isAbove(upper, passed) : !lower || isAbove(passed, lower);
  if (isPast || without.has(passed.id)) return { upper, lower };
  const [beyond] = await walk(db, list, { direction, from: passed, limit: 1, without: [...without] });
  return direction === "up" ? { upper: beyond, lower: passed } : { upper: passed, lower: beyond };
}

/** Keeps the held tasks that are on screen on their side of the drop. `held` is from the top down. */
export async function barrierAt(db: Reader, drop: Drop, index: number, held: readonly Rank[]): Promise<Barrier> {
  const { list, task, passed, direction } = drop;
  const shown = await ranksMatching(db, idsOf(held), list.filter);
  const shownIds = new Set(idsOf(shown));
  const sides = held.map((row) => {
    if (!shownIds.has(row.id)) return "hidden";
    return (row.id === passed.id ? direction === "down" : isAbove(row, passed)) ? "above" : "below";
  });
  const { upper, lower } = await gapAt(db, drop, index - sides.filter((side) => side === "above").length, shown);
  // Under a filter, any slot between the two rows on screen will do.
  const without = [task.id, ...idsOf(held)];
  const [overLower] = lower
    ? await walk(db, siblingsUnder(list.parentId), { direction: "up", from: lower, limit: 1, without })
    : [];
  const [lastAbove, firstBelow] = [sides.lastIndexOf("above"), sides.indexOf("below")];
  return {
    rows: [upper, lower].filter((row) => row !== undefined),
    confine: (slot, heldIndex) => {
      if (heldIndex <= lastAbove) return lower ? higherOf(slot, lowerOf(overLower, upper)) : slot;
      return firstBelow >= 0 && heldIndex >= firstBelow ? lowerOf(slot, upper) : slot;
    },
  };
}

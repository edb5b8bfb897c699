import type { Reader } from "@/core/db/engine/reader";
import { lastDirections } from "@/core/db/queries/moved";
import { type Rank, type RankedList, ranksById, ranksMatching, walk } from "@/core/db/queries/ranked";
import { type Direction, MARGIN } from "@/core/domain/learning/learn";
import { type Claim, HELD_ROWS, settleSlots, type Slot } from "@/core/domain/ranking/hold";
import { type Gap, isAbove, isWithin, type Place, topDown } from "@/core/domain/ranking/order";
import { type Choices, placesWithin } from "@/core/domain/ranking/place";
import { scoreOf } from "@/core/domain/ranking/score";

import type { Change } from "../change";
import { siblingsUnder } from "./lists";
import { putBelow, writePlaces } from "./place";

/** What a task that is being dropped asks of the held tasks in its list. */
export interface Barrier {
  /** The nearest slot that leaves the held task with this index on its side of the drop. */
  confine(slot: Slot, index: number): Slot;
  /** The rows around the drop. A filter can show rows that the list itself hides. */
  rows: Place[];
}

export interface Hold {
  tasks: readonly Rank[];
  /** Within its gap, a task is left as it is if it can be, or takes the smallest bias that keeps it there. */
  prefers: "fewestWrites" | "leastBias";
  /** The task whose move is the cause. It is left out of its list, to be placed afterwards. */
  dropped?: { task: Rank; barrierFor: (held: readonly Rank[]) => Promise<Barrier> };
}

/** A held task as it stood before the change, among the others: the rows that are not held. */
interface HeldRow {
  task: Rank;
  othersAbove: number;
  /** Set if the task must stay on its side of the other row that is next to it. */
  direction?: Direction;
}

interface ListBefore {
  list: RankedList;
  rows: HeldRow[];
  others: Rank[];
  /** The held tasks that are hidden, or too far down for their rows to be held. */
  distant: Rank[];
}

/** The held tasks that share a slot, each with its rank before the change and after it. */
interface Run {
  upper: Slot;
  members: { old: Rank; now: Rank }[];
}

const NO_BARRIER: Barrier = { confine: (slot) => slot, rows: [] };

export const idsOf = (rows: readonly Place[]): string[] => rows.map(({ id }) => id);

/** Makes a change to scores, through which moved tasks keep their rows while the others re-sort around them. */
export async function holding<Result>(change: Change, hold: Hold, rescore: () => Promise<Result>): Promise<Result> {
  const parentIds = [...new Set(hold.tasks.map(({ parentId }) => parentId))];
  const lists = await Promise.all(parentIds.map((parentId) => readList(change.db, parentId, hold)));
  const result = await rescore();
  for (const before of lists) await restoreRows(change, await withOthersRescored(change.db, before), hold);
  return result;
}

async function readList(db: Reader, parentId: string | null, { tasks, dropped }: Hold): Promise<ListBefore> {
  const list = siblingsUnder(parentId);
  const held = tasks.filter((task) => task.parentId === parentId);
  const [top, directions] = await Promise.all([
    walk(db, list, { direction: "down", limit: HELD_ROWS + held.length, without: dropped && [dropped.task.id] }),
    dropped && lastDirections(db, held),
  ]);
  const distant = new Map(held.map((task) => [task.id, task]));
  const rows: HeldRow[] = [];
  const others: Rank[] = [];
  for (const task of top) {
    const direction = directions && (directions.get(task.id) ?? directionOfBias(task));
    if (distant.delete(task.id)) rows.push({ task, othersAbove: others.length, direction });
    else others.push(task);
  }
  return { list, rows, others, distant: [...distant.values()] };
}

/** For a move that is not in the log, such as one that a repeat's earlier occurrence made. */
function directionOfBias({ manualBias }: Rank): Direction | undefined {
  if (manualBias === 0) return undefined;
  return manualBias > 0 ? "up" : "down";
}

/** Others may have left the list, as by parking. The held tasks below them close up. */
async function withOthersRescored(db: Reader, before: ListBefore): Promise<ListBefore> {
  const ranks = new Map(
    (await ranksMatching(db, idsOf(before.others), before.list.filter)).map((row) => [row.id, row]),
  );
  const others: Rank[] = [];
  const leftAbove = [0];
  for (const { id } of before.others) {
    const rank = ranks.get(id);
    if (rank) others.push(rank);
    leftAbove.push(others.length);
  }
  const rows = before.rows.map((row) => ({ ...row, othersAbove: leftAbove[row.othersAbove] ?? 0 }));
  return { ...before, others, rows };
}

async function restoreRows(change: Change, before: ListBefore, { prefers, dropped }: Hold): Promise<void> {
  const { db } = change;
  const { list, others, distant } = before;
  const leavingOut = (held: readonly HeldRow[]): string[] =>
    [...held, ...(dropped ? [dropped] : [])].map(({ task }) => task.id);
  const resorted = await walk(db, list, {
    direction: "down",
    limit: others.length,
    without: [...leavingOut(before.rows), ...idsOf(distant)],
  });
  const rows = [...before.rows, ...(await holdScores(change, before, resorted, prefers))];
  if (rows.length === 0) return;

  const tasks = rows.map(({ task }) => task);
  const [rescored, barrier] = await Promise.all([
    ranksById(db, idsOf(tasks)),
    dropped?.task.parentId === list.parentId ? dropped.barrierFor(tasks) : NO_BARRIER,
  ]);
  const slots = settleSlots(
    claimsOf(rows, others, resorted).map(({ kept, beside, direction }, index) => ({
      kept: barrier.confine(kept, index),
      beside: barrier.confine(beside, index),
      direction,
    })),
  );

  const runs = new Map<string | undefined, Run>();
  tasks.forEach((old, index) => {
    const upper = slots[index];
    const run = runs.get(upper?.id) ?? { upper, members: [] };
    runs.set(upper?.id, run);
    run.members.push({ old, now: rescored[index] ?? old });
  });
  const rowUnder = new Map(resorted.map((row, index) => [resorted[index - 1]?.id, row]));
  const gapUnder = async (upper: Slot): Promise<Gap> => {
    const known = rowUnder.get(upper?.id);
    const next = known
      ? [known]
      : await walk(db, list, { direction: "down", from: upper, limit: 1, without: leavingOut(rows) });
    return { upper, lower: topDown([...next, ...barrier.rows]).find((row) => isWithin(row, { upper })) };
  };
  const placed = await Promise.all(
    [...runs.values()].map(async (run) => {
      const gap = await gapUnder(run.upper);
      const choices = run.members.map(({ old, now }): Choices => {
        if (prefers === "leastBias") return [withoutBias(db, now)];
        // At an end of the list, no row stops a task from drifting out of reach with its keywords.
        const driftsAway = now.score > old.score ? !gap.upper : !gap.lower;
        return driftsAway ? [old, now] : [now, old];
      });
      return { ...run, places: placesWithin(choices, gap) };
    }),
  );
  await writeRuns(change, placed);
}

function withoutBias(db: Reader, task: Rank): Place {
  return { ...task, score: scoreOf({ ...task, manualBias: 0 }, db.keywords.elevations) };
}

/** Keeps the scores of distant tasks. Gives those that this would lift into the held rows, to be held just under them. */
async function holdScores(
  change: Change,
  { list, distant }: ListBefore,
  resorted: readonly Rank[],
  prefers: Hold["prefers"],
): Promise<HeldRow[]> {
  if (distant.length === 0) return [];
  const { db } = change;
  const [first, last] = [resorted[0], resorted.at(-1)];
  const rising = distant.filter((task) => last && isAbove(task, last));
  const [rescored, listed] = await Promise.all([
    ranksById(db, idsOf(distant)),
    ranksMatching(db, idsOf(rising), list.filter),
  ]);
  const stopped = new Set(idsOf(listed));
  // A snoozed task must not wake far above everything else.
  const ceiling = (task: Rank): number =>
    first && prefers === "leastBias" ? Math.max(first.score + MARGIN, withoutBias(db, task).score) : Infinity;
  const places = distant.flatMap((task, index): [Rank, Place][] => {
    const now = rescored[index];
    return now && !stopped.has(task.id) ? [[now, { ...task, score: Math.min(task.score, ceiling(now)) }]] : [];
  });
  await writePlaces(change, places);
  return topDown(rising.filter(({ id }) => stopped.has(id))).map((task) => ({ task, othersAbove: resorted.length }));
}

function claimsOf(rows: readonly HeldRow[], others: readonly Rank[], resorted: readonly Rank[]): Claim[] {
  const indexes = new Map(resorted.map(({ id }, index) => [id, index]));
  return rows.map(({ othersAbove, direction }) => {
    const [over, under] = [others[othersAbove - 1], others[othersAbove]];
    const underIndex = (under && indexes.get(under.id)) ?? othersAbove;
    return { kept: resorted[othersAbove - 1], beside: direction === "up" ? resorted[underIndex - 1] : over, direction };
  });
}

async function writeRuns(change: Change, runs: readonly (Run & { places: (Place | null)[] })[]): Promise<void> {
  const tasks = runs.flatMap(({ upper, members, places }) =>
    members.map(({ now }, index) => ({ task: now, place: places[index], above: members[index - 1]?.now ?? upper })),
  );
  await writePlaces(
    change,
    tasks.flatMap(({ task, place }): [Rank, Place][] => (place ? [[task, place]] : [])),
  );
  for (const { task, place, above } of tasks) if (!place && above) await putBelow(change, task.id, above.id);
}

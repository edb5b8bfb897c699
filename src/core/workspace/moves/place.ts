import { type Rank, type RankedList, ranksById, walk } from "@/core/db/queries/ranked";
import { NO_FILTER } from "@/core/domain/records/filter";
import { type Direction, signOf } from "@/core/domain/learning/learn";
import type { Place } from "@/core/domain/ranking/order";
import { scoreBeside } from "@/core/domain/ranking/place";
import type { Patch, Task } from "@/core/domain/records/records";
import { biasFor } from "@/core/domain/ranking/score";
import { keysBetween, SORT_KEY_STEP } from "@/core/domain/ranking/sort-key";

import type { Change } from "../change";

export interface Spot {
  anchor: Place;
  side: Direction;
}

/** The bias and sort key that put a task directly beside its anchor. Nothing, if the list shows it there already. */
export async function placement(
  change: Change,
  list: RankedList,
  task: Rank,
  { anchor, side }: Spot,
): Promise<Patch<Task>> {
  const [beside] = await walk(change.db, list, { direction: side, from: anchor, limit: 1 });
  if (beside?.id === task.id) return {};

  // Hidden siblings count, so that the task is still beside its anchor when they show.
  const siblingsBeyond = (limit: number): Promise<Rank[]> =>
    walk(
      change.db,
      { parentId: list.parentId, filter: NO_FILTER },
      { direction: side, from: anchor, limit, without: [task.id] },
    );
  const [next] = await siblingsBeyond(1);
  const score = scoreBeside(anchor.score, side, next?.score);
  const manualBias = biasFor(task, score, change.db.keywords.elevations);
  if (score !== anchor.score) return { manualBias };
  return { manualBias, sortKey: await keyBeside(change, { anchor, side }, siblingsBeyond) };
}

/** A sort key next to the anchor's. If no number is left there, the nearest tied siblings are spread out to make room. */
async function keyBeside(
  change: Change,
  { anchor, side }: Spot,
  siblingsBeyond: (limit: number) => Promise<Rank[]>,
): Promise<number> {
  for (let limit = 1; ; limit *= 4) {
    const tied = (await siblingsBeyond(limit)).filter(({ score }) => score === anchor.score);
    const bound = tied.length === limit ? tied.pop() : undefined;
    const farthest = (tied.at(-1) ?? anchor).sortKey - signOf(side) * SORT_KEY_STEP * (tied.length + 2);
    const [key, ...respaced] = keysBetween(anchor.sortKey, bound?.sortKey ?? farthest, tied.length + 1) ?? [];
    if (key === undefined) continue;
    await editAutomatically(change, new Map(tied.map(({ id }, index) => [id, { sortKey: respaced[index] }])));
    return key;
  }
}

/** Puts tasks in new places. One that is there already is not written. */
export function writePlaces(change: Change, places: readonly (readonly [task: Rank, place: Place])[]): Promise<void> {
  const { elevations } = change.db.keywords;
  const patches = places
    .filter(([task, { score, sortKey }]) => task.score !== score || task.sortKey !== sortKey)
    .map(([task, { score, sortKey }]) => [task.id, { manualBias: biasFor(task, score, elevations), sortKey }] as const);
  return editAutomatically(change, new Map(patches));
}

/** Puts a task directly under a sibling, making room if there is none. */
export async function putBelow(change: Change, id: string, anchorId: string): Promise<void> {
  const [task, anchor] = await ranksById(change.db, [id, anchorId]);
  if (!task || !anchor) return;
  const siblings = { parentId: task.parentId, filter: NO_FILTER };
  await editAutomatically(change, new Map([[id, await placement(change, siblings, task, { anchor, side: "down" })]]));
}

async function editAutomatically(change: Change, patches: ReadonlyMap<string, Patch<Task>>): Promise<void> {
  if (patches.size === 0) return;
  const tasks = await change.db.get("task", [...patches.keys()]);
  await change.edit(
    "task",
    tasks.map((record) => ({ record, patch: patches.get(record.id) ?? {} })),
    "automatic",
  );
}

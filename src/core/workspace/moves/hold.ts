import { movedSince } from "@/core/db/queries/moved";
import { type Rank, type RankedList, ranksById, walk } from "@/core/db/queries/ranked";
import { HOLD_MS, MARGIN } from "@/core/domain/learning/learn";
import { biasFor, type Millionths, scoreOf } from "@/core/domain/ranking/score";

import type { Change } from "../change";
import { siblingsUnder } from "./lists";

/** Sets the biases that give these tasks these scores, as writes on the side. */
export async function keepScores(change: Change, scores: ReadonlyMap<Rank, Millionths>): Promise<void> {
  const { elevations } = change.db.keywords;
  const biases = new Map(
    [...scores].flatMap(([rank, score]) =>
      scoreOf(rank, elevations) === score ? [] : [[rank.id, biasFor(rank, score, elevations)] as const],
    ),
  );
  const tasks = await change.db.get("task", [...biases.keys()]);
  await change.edit(
    "task",
    tasks.map((record) => ({ record, patch: { manualBias: biases.get(record.id) } })),
    "automatic",
  );
}

export const scoresOf = (ranks: readonly Rank[]): Map<Rank, Millionths> =>
  new Map(ranks.map((rank) => [rank, rank.score]));

/** The held tasks that head a list, and the row that follows them. */
interface Head {
  list: RankedList;
  members: Rank[];
  next: Rank | undefined;
}

/**
 * Changes elevations while the tasks that were moved in the last month stay put: their scores are kept, and those that
 * head a list stay at its head. `moving` is the task that is being moved, if any. Gives the tasks that were held.
 */
export async function whileHolding(
  change: Change,
  moving: Rank | undefined,
  changeElevations: () => Promise<void>,
): Promise<Rank[]> {
  const held = (await movedSince(change.db, change.now - HOLD_MS)).filter(({ id }) => id !== moving?.id);
  const heads: Head[] = [];
  for (const parentId of new Set([null, moving?.parentId ?? null])) {
    const head = await headOf(change, siblingsUnder(parentId), held, moving);
    if (head.members.length > 0) heads.push(head);
  }
  await changeElevations();
  await keepScores(change, scoresOf(held));
  for (const head of heads) await keepAtHead(change, head, moving);
  return held;
}

async function headOf(
  { db }: Change,
  list: RankedList,
  held: readonly Rank[],
  moving: Rank | undefined,
): Promise<Head> {
  const ids = new Set(held.filter(({ parentId }) => parentId === list.parentId).map(({ id }) => id));
  const top =
    ids.size === 0 ? [] : await walk(db, list, { direction: "down", limit: ids.size + 1, without: moving?.id });
  const next = top.find(({ id }) => !ids.has(id));
  return { list, members: next ? top.slice(0, top.indexOf(next)) : top, next };
}

async function keepAtHead(change: Change, { list, members, next }: Head, moving: Rank | undefined): Promise<void> {
  const ids = new Set(members.map(({ id }) => id));
  const top = await walk(change.db, list, { direction: "down", limit: members.length + 1, without: moving?.id });
  const rival = top.find(({ id }) => !ids.has(id));
  const lowest = members.at(-1)?.score ?? Infinity;
  const wasTiedBefore = rival?.id === next?.id && rival?.score === next?.score;
  if (!rival || rival.score < lowest || wasTiedBefore) return;
  const rise = rival.score + MARGIN - lowest;
  const risen = await ranksById(change.db, [...ids]);
  await keepScores(change, new Map(risen.flatMap((rank) => (rank ? [[rank, rank.score + rise] as const] : []))));
}

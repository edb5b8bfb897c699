import { movedSince } from "@/core/db/queries/moved";
import { indexOf, isAbove, type Rank, type RankedList, rankedPage, ranksById } from "@/core/db/queries/ranked";
import { scoresBetween } from "@/core/domain/ranking/place";
import { type Millionths, toMillionths } from "@/core/domain/ranking/score";

import type { Change } from "../change";
import { keepScores, scoresOf } from "./hold";
import { siblingsUnder } from "./lists";
import { placement } from "./place";

const OUT_OF_THE_WAY = toMillionths(-1e6);

/** Moved tasks that follow one another in a list, and how many other rows stand above them. */
interface Run {
  list: RankedList;
  othersAbove: number;
  tasks: Rank[];
}

/** Changes many elevations at once, while every task that the person moved keeps its place in its list. */
export async function keepingPlaces(change: Change, changeElevations: () => Promise<void>): Promise<void> {
  const moved = await movedSince(change.db, 0);
  const isHidden = ({ parentId, asleep }: Rank): boolean => asleep && parentId === null;
  const shown = moved.filter((rank) => !isHidden(rank));
  const runs = await runsOf(change, shown);

  await changeElevations();
  await keepScores(change, scoresOf(moved.filter(isHidden)));
  // With the moved tasks at the bottom, the rows around each place can be read by their index.
  await keepScores(change, new Map(shown.map((rank) => [rank, OUT_OF_THE_WAY])));
  const gaps = [];
  for (const run of runs) gaps.push({ run, ...(await rowsAround(change, run)) });

  const scores = new Map<string, Millionths | undefined>();
  const ties = gaps.filter(({ run, upper, lower }) => {
    const fitting = scoresBetween(
      run.tasks.map(({ score }) => score),
      upper?.score,
      lower?.score,
    );
    run.tasks.forEach(({ id }, index) => scores.set(id, fitting?.[index]));
    return fitting === null;
  });
  const parked = (await ranksById(change.db, [...scores.keys()])).filter((rank) => rank !== undefined);
  await keepScores(change, new Map(parked.map((rank) => [rank, scores.get(rank.id) ?? rank.score])));
  for (const { run, upper } of ties) if (upper) await lineUpBelow(change, run, upper.id);
}

async function runsOf({ db }: Change, moved: readonly Rank[]): Promise<Run[]> {
  const runs = new Map<string, Run>();
  const seen = new Map<string | null, number>();
  for (const task of [...moved].sort((a, b) => (isAbove(a, b) ? -1 : 1))) {
    const list = siblingsUnder(task.parentId);
    const movedAbove = seen.get(task.parentId) ?? 0;
    seen.set(task.parentId, movedAbove + 1);
    const othersAbove = (await indexOf(db, list, task)) - movedAbove;
    const key = `${othersAbove} ${task.parentId}`;
    runs.set(key, { list, othersAbove, tasks: [...(runs.get(key)?.tasks ?? []), task] });
  }
  return [...runs.values()];
}

async function rowsAround({ db }: Change, { list, othersAbove }: Run): Promise<{ upper?: Rank; lower?: Rank }> {
  const { rows } = await rankedPage(db, list, { offset: Math.max(0, othersAbove - 1), limit: 2 });
  const [first, second] = await ranksById(
    db,
    rows.filter(({ score }) => score !== OUT_OF_THE_WAY).map(({ id }) => id),
  );
  return othersAbove === 0 ? { lower: first } : { upper: first, lower: second };
}

/** For a place between two tied rows, where only sort keys can hold it. */
async function lineUpBelow(change: Change, { list, tasks }: Run, upperId: string): Promise<void> {
  for (const { id } of [...tasks].reverse()) {
    const [task, anchor] = await ranksById(change.db, [id, upperId]);
    if (!task || !anchor) continue;
    const patch = await placement(change, list, task, { anchor, side: "down" });
    await change.edit(
      "task",
      (await change.db.get("task", [id])).map((record) => ({ record, patch })),
      "automatic",
    );
  }
}

import type { Reader } from "@/core/db/engine/reader";
import { ranksById } from "@/core/db/queries/ranked";
import { descendantsOf } from "@/core/db/queries/tree";
import type { Task } from "@/core/domain/records/records";

import { childrenByParent } from "../repeats/next-occurrence";
import { liveTasks } from "./find-task";

export interface TreeLine {
  task: Task;
  /** 0 for a task that was asked for. */
  depth: number;
}

/** Each task followed by all under it: the open ones by rank, then the done. No task comes twice. */
export async function taskTrees(db: Reader, ids: readonly string[]): Promise<TreeLine[]> {
  const below = await descendantsOf(db, ids);
  const ranks = await ranksById(
    db,
    below.map(({ id }) => id),
  );
  const scores = new Map(below.map(({ id }, index) => [id, ranks[index]?.score]));
  const scoreOf = ({ id }: Task): number => scores.get(id) ?? Number.MIN_SAFE_INTEGER;
  const children = childrenByParent(
    below.sort((a, b) => scoreOf(b) - scoreOf(a) || a.sortKey - b.sortKey || b.createdAt - a.createdAt),
  );
  const linesOf = (task: Task, depth: number): TreeLine[] => [
    { task, depth },
    ...(children.get(task.id) ?? []).flatMap((child) => linesOf(child, depth + 1)),
  ];
  return (await liveTasks(db, ids)).filter(({ id }) => !scores.has(id)).flatMap((task) => linesOf(task, 0));
}

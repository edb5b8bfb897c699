import { lowestSeededKeys } from "@/core/db/derived/deadlines";
import type { Reader } from "@/core/db/engine/reader";
import { lastSortKeys } from "@/core/db/queries/sibling-keys";
import { deadlineOf } from "@/core/domain/dates/due";
import type { Task } from "@/core/domain/records/records";
import { datedSortKey, SORT_KEY_STEP, undatedSortKey } from "@/core/domain/ranking/sort-key";

/** The sort keys for tasks that are new or have a new due date. Among equal due dates the given order is kept. */
export async function seedSortKeys(db: Reader, tasks: readonly Pick<Task, "dueAt" | "createdAt">[]): Promise<number[]> {
  const deadlines = tasks.map(({ dueAt }) => (dueAt === null ? null : deadlineOf(dueAt)));
  const lowest = await lowestSeededKeys(
    db,
    deadlines.filter((deadline) => deadline !== null),
  );
  const keys = tasks.map(({ createdAt }) => undatedSortKey(createdAt));
  for (let index = tasks.length - 1; index >= 0; index--) {
    const deadline = deadlines[index] ?? null;
    if (deadline === null) continue;
    const key = datedSortKey(deadline, lowest.get(deadline));
    lowest.set(deadline, key);
    keys[index] = key;
  }
  return keys;
}

/** As `seedSortKeys`, but subtasks are steps: each goes after the siblings that have the same due date, or none like it. */
export async function seedSortKeysInLists(
  db: Reader,
  tasks: readonly Pick<Task, "parentId" | "dueAt" | "createdAt">[],
): Promise<number[]> {
  const tieOf = ({ parentId, dueAt }: Pick<Task, "parentId" | "dueAt">): string => `${parentId} ${dueAt}`;
  const ties = new Map(tasks.filter(({ parentId }) => parentId !== null).map((task) => [tieOf(task), task]));
  const [seeds, stored] = await Promise.all([seedSortKeys(db, tasks), lastSortKeys(db, [...ties.values()])]);
  const lastKeys = new Map([...ties.keys()].map((tie, index) => [tie, stored[index]]));
  return tasks.map((task, index) => {
    const last = lastKeys.get(tieOf(task)) ?? null;
    if (last === null) return seeds[index] ?? undatedSortKey(task.createdAt);
    lastKeys.set(tieOf(task), last + SORT_KEY_STEP);
    return last + SORT_KEY_STEP;
  });
}

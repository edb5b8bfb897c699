import { lowestSeededKeys } from "@/core/db/derived/deadlines";
import type { Reader } from "@/core/db/engine/reader";
import { deadlineOf } from "@/core/domain/dates/due";
import type { Task } from "@/core/domain/records/records";
import { datedSortKey, undatedSortKey } from "@/core/domain/ranking/sort-key";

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

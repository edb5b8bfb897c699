import type { Reader } from "@/core/db/engine/reader";
import { batchesOf } from "@/core/db/engine/session";
import type { Task } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";

export function taskIsGone(): Refusal {
  return new Refusal("That task has been deleted.");
}

/** In the order of `ids`. Refuses only if none of them is left. */
export async function liveTasks(db: Reader, ids: readonly string[]): Promise<Task[]> {
  const found = new Map<string, Task>();
  for (const batch of batchesOf(ids)) {
    for (const task of await db.get("task", batch)) if (task.deletedAt === null) found.set(task.id, task);
  }
  if (found.size === 0 && ids.length > 0) throw taskIsGone();
  return [...new Set(ids)].flatMap((id) => found.get(id) ?? []);
}

export function distinct(tasks: readonly Task[]): Task[] {
  return [...new Map(tasks.map((task) => [task.id, task])).values()];
}

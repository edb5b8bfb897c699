import type { Reader } from "@/db/reader";
import { batchesOf } from "@/db/session";
import type { Task } from "@/domain/records";
import { Refusal } from "@/domain/refusal";

export function taskIsGone(): Refusal {
  return new Refusal("That task has been deleted.");
}

/** Refuses only if none of them is left. */
export async function liveTasks(db: Reader, ids: readonly string[]): Promise<Task[]> {
  const tasks: Task[] = [];
  for (const batch of batchesOf(ids))
    tasks.push(...(await db.get("task", batch)).filter(({ deletedAt }) => deletedAt === null));
  if (tasks.length === 0 && ids.length > 0) throw taskIsGone();
  return tasks;
}

export function distinct(tasks: readonly Task[]): Task[] {
  return [...new Map(tasks.map((task) => [task.id, task])).values()];
}

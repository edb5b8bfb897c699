import type { Reader } from "@/core/db/engine/reader";

import type { Step } from "./steps";

/** A command that wrote more tasks than this is taken for a bulk edit, unread. */
const MOST_TASKS = 200;

/** The text of the one task that a command was about. Its subtasks and its next occurrence do not count as others. */
export async function subjectOf(db: Reader, steps: readonly Step[]): Promise<string | undefined> {
  const ids = steps.flatMap((step) => {
    if (!("table" in step) || step.table !== "task") return [];
    return step.kind === "create" ? step.ids : step.edits.map(({ id }) => id);
  });
  if (ids.length === 0 || ids.length > MOST_TASKS) return undefined;
  const tops = (await db.get("task", ids)).filter(({ parentId }) => parentId === null || !ids.includes(parentId));
  const [text, ...others] = new Set(tops.map((task) => task.text));
  return others.length === 0 ? text : undefined;
}

import type { Due } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { countOf } from "@/core/domain/text/wording";

import type { Workspace } from "../workspace";
import { taskTrees } from "./task-trees";

/** Android cannot hand much more to another app. */
const MOST_TASKS = 1000;

function checkCount({ length }: readonly unknown[]): void {
  if (length === 0) throw new Refusal("There are no tasks in this list.");
  if (length > MOST_TASKS) throw new Refusal(`That is over ${countOf(MOST_TASKS, "task")}. Export them from Settings.`);
}

/** A Markdown checklist of tasks and their subtasks. Notes go only with a single task, so that a list gives none away unseen. */
export function tasksAsText(
  workspace: Workspace,
  ids: readonly string[],
  dueWords: (due: Due) => string,
): Promise<string> {
  return workspace.read(async (db) => {
    checkCount(ids);
    const lines = await taskTrees(db, ids);
    checkCount(lines);
    const checklist = lines.map(({ task: { text, status, dueAt }, depth }) => {
      const due = dueAt !== null && status === "open" ? ` (due ${dueWords(dueAt)})` : "";
      return `${"  ".repeat(depth)}- [${status === "done" ? "x" : " "}] ${text}${due}`;
    });
    const notes = ids.length === 1 && lines[0]?.task.notes;
    return [...checklist, ...(notes ? ["", notes] : [])].join("\n");
  });
}

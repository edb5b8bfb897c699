import { doneSubtasksQuery, findTaskId, rankedQuery, taskDetailQuery, textCopiesQuery } from "@/core";
import { Refusal } from "@/core/domain/refusal";
import { ordinal } from "@/core/domain/text/wording";

import type { Device } from "../device/device";
import { section } from "../terminal/output";
import { taskLines } from "../terminal/task-lines";
import { type Answer, taskData } from "./answer";

const SUBTASKS = { offset: 0, limit: 500 };

/** A task with its notes, its subtasks and the other versions of its text. */
export async function show({ workspace }: Device, { id: prefix }: { id: string }): Promise<Answer> {
  const id = await findTaskId(workspace, prefix);
  const [detail, open, done, copies] = await Promise.all([
    workspace.read(taskDetailQuery(id).run),
    workspace.read(rankedQuery(id, SUBTASKS).run),
    workspace.read(doneSubtasksQuery(id, SUBTASKS).run),
    workspace.read(textCopiesQuery(id).run),
  ]);
  if (!detail) throw new Refusal("That task has been erased for good.");
  const { task, row, ranking } = detail;
  const subtasks = [...open.rows, ...done.rows].map((subtask) => ({ ...subtask, parent: null }));
  return {
    async lines() {
      const place = ranking && row.asleepUntil === null ? `${ordinal(ranking.position)} in its list` : undefined;
      const [own = "", ...below] = await taskLines(workspace, [
        { ...row, hasNotes: false, reason: place },
        ...subtasks,
      ]);
      return [
        own,
        ...section("Notes", task.notes ? [task.notes] : []),
        ...section("Subtasks", below),
        ...copies.flatMap(({ field, value }) => section(`Another version of the ${field}`, [value])),
      ];
    },
    data: async () => ({
      tasks: await taskData(workspace, [row, ...subtasks]),
      otherVersions: copies.map(({ field, value }) => ({ field, value })),
    }),
  };
}

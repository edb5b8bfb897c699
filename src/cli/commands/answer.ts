import { exportedTasksQuery, type OutcomeWords, taskRowsQuery, type Workspace } from "@/core";
import { toPoints } from "@/core/domain/ranking/score";

import type { Line } from "../terminal/output";
import { type ListedTask, taskLines } from "../terminal/task-lines";

/** What a command found or did, for a person or for a program. */
export interface Answer {
  /** What was done. */
  message?: string;
  lines(): Promise<Line[]>;
  data(): Promise<{ tasks?: object[]; keywords?: object[]; [more: string]: unknown }>;
}

/** The export's fields, with `score`. */
export async function taskData(workspace: Workspace, tasks: readonly ListedTask[]): Promise<object[]> {
  const exported = await workspace.read(exportedTasksQuery(tasks.map(({ id }) => id)).run);
  const byId = new Map(exported.map((task) => [task.id, task]));
  return tasks.map(({ id, score, reason }) => ({
    ...byId.get(id),
    score: score === null ? null : toPoints(score),
    ...(reason && { reason }),
  }));
}

export function listing(workspace: Workspace, tasks: readonly ListedTask[]): Answer {
  return {
    lines: () => taskLines(workspace, tasks),
    data: async () => ({ tasks: await taskData(workspace, tasks) }),
  };
}

/** Also tells a program what the change replaced, so that it can put that back. */
export const withWas = (answer: Answer, was: object): Answer => ({
  ...answer,
  data: async () => ({ ...(await answer.data()), was }),
});

/** Says what was done, and shows those tasks as they are now. */
export async function changed(
  workspace: Workspace,
  ids: readonly string[],
  words: string | OutcomeWords,
): Promise<Answer> {
  const message = typeof words === "string" ? words : [words.message, words.detail].filter(Boolean).join(". ");
  return { ...listing(workspace, await workspace.read(taskRowsQuery(ids).run)), message };
}

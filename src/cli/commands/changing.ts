import {
  completeTasks,
  deleteTasks,
  didTo,
  exportedTasksQuery,
  findTaskId,
  findTaskIds,
  KEEP_DELETED_DAYS,
  moveBeside,
  type Moved,
  movedInWords,
  moveToEnd,
  moveUnder,
  moveWithoutLesson,
  nudgeTask,
  reopenedInWords,
  reopenTasks,
  restoreTasks,
  withNextDues,
  type Workspace,
} from "@/core";
import { dayOf } from "@/core/domain/dates/due";
import { Refusal } from "@/core/domain/refusal";

import type { Device } from "../device/device";
import { type Answer, changed, withWas } from "./answer";
import type { Place } from "./choices";

interface Tasks {
  ids: string[];
}

export async function done({ workspace }: Device, input: Tasks & { keepSubtasks?: boolean }): Promise<Answer> {
  const ids = await findTaskIds(workspace, input.ids);
  const { count, nextDues, subtaskIds } = await completeTasks(workspace, ids, input.keepSubtasks ? "keep" : "complete");
  const words = withNextDues(didTo(count, "Completed"), nextDues, dayOf(workspace.now()));
  return changed(workspace, [...ids, ...subtaskIds], count === 0 ? "Already done" : words);
}

export async function reopen({ workspace }: Device, input: Tasks): Promise<Answer> {
  const ids = await findTaskIds(workspace, input.ids);
  const reopened = await reopenTasks(workspace, ids);
  return changed(workspace, ids, reopened.entry ? reopenedInWords(reopened, dayOf(workspace.now())) : "Already open");
}

export async function remove({ workspace }: Device, input: Tasks): Promise<Answer> {
  const ids = await findTaskIds(workspace, input.ids);
  const { count } = await deleteTasks(workspace, ids);
  return changed(workspace, ids, `${didTo(count, "Deleted")}. You can restore for ${KEEP_DELETED_DAYS} days`);
}

export async function restore({ workspace }: Device, input: Tasks): Promise<Answer> {
  const ids = await findTaskIds(workspace, input.ids);
  const { count } = await restoreTasks(workspace, ids);
  return changed(workspace, ids, count === 0 ? "Not deleted" : didTo(count, "Restored"));
}

export interface Moving {
  id: string;
  to: Place;
  other?: string;
  onlyThis?: boolean;
}

export async function move({ workspace }: Device, { id: prefix, to, other, onlyThis }: Moving): Promise<Answer> {
  const id = await findTaskId(workspace, prefix);
  if (["above", "below", "under"].includes(to) !== (other !== undefined))
    throw new Refusal(other === undefined ? `Name the task to move it ${to}.` : `“${to}” takes no other task.`);
  const otherId = other === undefined ? null : await findTaskId(workspace, other);
  if (to === "under" || to === "out") {
    const [before] = await workspace.read(exportedTasksQuery([id]).run);
    const { count } = await moveUnder(workspace, [id], otherId);
    const answer = await changed(workspace, [id], count === 0 ? "Already there" : "Moved");
    return withWas(answer, { parentId: before?.parentId });
  }
  const moved = await moveInList(workspace, id, to, otherId ?? id);
  const kept = onlyThis && moved.lesson ? await moveWithoutLesson(workspace, moved) : null;
  return changed(workspace, [id], movedInWords(kept ?? moved));
}

function moveInList(
  workspace: Workspace,
  id: string,
  to: Exclude<Place, "under" | "out">,
  otherId: string,
): Promise<Moved> {
  if (to === "above" || to === "below") return moveBeside(workspace, id, to, otherId);
  if (to === "up" || to === "down") return nudgeTask(workspace, { id, direction: to });
  return moveToEnd(workspace, id, to === "top" ? "up" : "down");
}

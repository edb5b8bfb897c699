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
  setElevation,
  withNextDues,
  type Workspace,
} from "@/core";
import { dayOf } from "@/core/domain/dates/due";
import { Refusal } from "@/core/domain/refusal";
import { checkedName } from "@/core/domain/text/tokens";

import type { Device } from "../device/device";
import { type Answer, changed, withWas } from "./answer";
import type { Place } from "./choices";
import { keywords } from "./reading";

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
  const before = workspace.database.keywords.elevations;
  const moved = await moveInList(workspace, id, to, otherId ?? id);
  const kept = onlyThis && moved.lesson ? await moveWithoutLesson(workspace, moved) : null;
  const taught = [...before].filter(([name, was]) => workspace.database.keywords.elevations.get(name) !== was);
  const answer = await changed(workspace, [id], movedInWords(kept ?? moved));
  return withWas(answer, { elevations: Object.fromEntries(taught) });
}

export async function elevate(device: Device, input: { keyword: string; elevation: string | number }): Promise<Answer> {
  const name = checkedName(input.keyword, "keyword");
  const was = device.workspace.database.keywords.elevations.get(name);
  if (was === undefined) throw new Refusal(`@${name} is not a tracked keyword.`);
  await setElevation(device.workspace, name, input.elevation);
  const answer = { ...(await keywords(device)), message: `@${name} was at ${was.toFixed(2)}` };
  return withWas(answer, { elevations: { [name]: was } });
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

import { matchingParents, searchPage } from "@/core/db/queries/search";
import { descendantsOf, lineageOf } from "@/core/db/queries/tree";
import { NO_FILTER } from "@/core/domain/records/filter";
import type { Filter, Task } from "@/core/domain/records/records";
import type { TaskRow } from "@/core/domain/records/task-row";
import { Refusal } from "@/core/domain/refusal";
import { checkDepth } from "@/core/domain/records/task-input";

import { NO_BIAS } from "../moves/bias";
import { reopenLineages } from "./completion";
import { liveTasks, taskIsGone } from "./find-task";
import type { Outcome, Workspace } from "../workspace";

/** Open tasks with these words that the given ones could move under. Those that have subtasks come first. */
export function findParents(
  workspace: Workspace,
  ids: readonly string[],
  query: string,
  limit: number,
): Promise<TaskRow[]> {
  return workspace.read(async (db) => {
    const filter: Filter = { ...NO_FILTER, query, status: ["open", "snoozed"] };
    const moved = new Set([...ids, ...(await descendantsOf(db, ids)).map(({ id }) => id)]);
    const enough = limit + moved.size;
    const parents = await matchingParents(db, { filter }, enough);
    const { rows } = await searchPage(db, { filter }, { offset: 0, limit: enough });
    const others = rows.filter(({ subtasks }) => subtasks.total === 0);
    return [...parents, ...others].filter(({ id }) => !moved.has(id)).slice(0, limit);
  });
}

/** Moves tasks, with all under them, to another parent or to the top level. A place chosen among the old siblings is dropped. */
export function moveUnder(
  workspace: Workspace,
  ids: readonly string[],
  parentId: string | null,
): Promise<Outcome<{ count: number }>> {
  return workspace.change("Move under", async (change) => {
    const { db } = change;
    const tasks = (await liveTasks(db, ids)).filter((task) => task.parentId !== parentId);
    if (parentId !== null && tasks.some(({ status }) => status === "open")) await reopenLineages(change, [parentId]);
    const lineage = parentId === null ? [] : await lineageOf(db, parentId);
    if (parentId !== null && lineage.length === 0) throw taskIsGone();

    const movedIds = new Set(tasks.map(({ id }) => id));
    if (lineage.some(({ id }) => movedIds.has(id)))
      throw new Refusal("A task cannot go under itself or its own subtask.");
    if (parentId !== null) checkDepth(lineage.length + heightOf(movedIds, await descendantsOf(db, [...movedIds])));

    // Read again, because reopening the new parent may have reopened one of them.
    const edits = (await db.get("task", [...movedIds])).map((record) => ({
      record,
      patch: { parentId, ...(record.movedAt !== null && NO_BIAS) },
    }));
    await change.edit("task", edits);
    return { count: edits.length };
  });
}

/** How many levels the moved tasks take up. One that lies under another is moved out from under it. */
function heightOf(movedIds: ReadonlySet<string>, descendants: readonly Task[]): number {
  let height = 0;
  for (let level = movedIds; level.size > 0; height++) {
    const parents = level;
    level = new Set(
      descendants.filter(({ id, parentId }) => !movedIds.has(id) && parents.has(parentId ?? "")).map(({ id }) => id),
    );
  }
  return height;
}

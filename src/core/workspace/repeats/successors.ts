import type { Reader } from "@/core/db/engine/reader";
import { descendantsOf } from "@/core/db/queries/tree";
import { type Calendar, loadCalendar } from "@/core/domain/dates/load-calendar";
import type { Due, Task } from "@/core/domain/records/records";
import { sameValue, stampName } from "@/core/domain/merge/stamps";

import type { Change } from "../change";
import { distinct } from "../tasks/find-task";
import { advancedTree, childrenByParent, withSortKeys } from "./next-occurrence";
import { COPIED_FIELDS, isUntouched } from "./own-edits";
import { copyOfTask, storeCopies } from "./store-copies";

const idsOf = (tasks: readonly Task[]): string[] => tasks.map(({ id }) => id);
const byId = (tasks: readonly Task[]): Map<string, Task> => new Map(tasks.map((task) => [task.id, task]));
const isLive = ({ deletedAt }: Task): boolean => deletedAt === null;

/**
 * Opens the next occurrence of each repeat among tasks that are about to be completed, and gives their due dates.
 * A repeating subtask that is completed along with its parent has no next occurrence of its own.
 */
export async function openSuccessors(change: Change, completed: readonly Task[]): Promise<Due[]> {
  const completedIds = new Set(idsOf(completed));
  const repeating = completed.filter(({ repeat, parentId }) => repeat && !completedIds.has(parentId ?? ""));
  if (repeating.length === 0) return [];
  const calendar = await loadCalendar();
  const continued = await alreadyContinued(change.db, calendar, repeating);
  const children = childrenByParent(await descendantsOf(change.db, idsOf(repeating)));
  const { successorId } = calendar;
  const withdrawn = byId(await change.db.get("task", idsOf(repeating).map(successorId)));

  const trees = repeating.flatMap((task) => {
    if (continued.has(task.id)) return [];
    const earlier = withdrawn.get(successorId(task.id));
    const resumed = earlier && calendar.resumedOccurrence(task, earlier, change.now);
    const occurrence = resumed ?? calendar.nextOccurrence(task, change.now);
    return occurrence ? [advancedTree(calendar, task, children, occurrence, change.now)] : [];
  });
  if (trees.length === 0) return [];

  const reparented = trees.flatMap((tree) =>
    tree.map((task, index) => (index === 0 ? task : { ...task, parentId: successorId(task.parentId ?? "") })),
  );
  const copies = (await withSortKeys(change.db, distinct(reparented))).map((source) => ({
    source,
    copy: copyOfTask(source, successorId(source.id), change.now),
  }));
  await storeCopies(change, copies);

  const made = trees.map((tree) => idsOf(tree).map(successorId));
  const asMade = byId(await withDescendants(change.db, made.flat()));
  change.spareOnUndo((db) => changedOccurrences(db, made, asMade));
  return trees.flatMap(([task]) => task?.dueAt ?? []);
}

/** The tasks that have a later occurrence already, however many deleted ones lie between. */
async function alreadyContinued(db: Reader, { successorId }: Calendar, tasks: readonly Task[]): Promise<Set<string>> {
  const continued = new Set<string>();
  let origins = new Map(tasks.map(({ id }) => [successorId(id), id]));
  while (origins.size > 0) {
    const further = new Map<string, string>();
    for (const later of await db.get("task", [...origins.keys()])) {
      const origin = origins.get(later.id) ?? "";
      if (isLive(later)) continued.add(origin);
      else further.set(successorId(later.id), origin);
    }
    origins = further;
  }
  return continued;
}

async function withDescendants(db: Reader, ids: readonly string[]): Promise<Task[]> {
  return [...(await db.get("task", ids)), ...(await descendantsOf(db, ids))];
}

/** The ids in those occurrences that were changed, or gained a subtask, after they were made. A move in the list does not count. */
async function changedOccurrences(
  db: Reader,
  occurrences: readonly string[][],
  asMade: ReadonlyMap<string, Task>,
): Promise<string[]> {
  const compared = COPIED_FIELDS.filter((field) => stampName(field) !== "rank");
  const changed = new Set(
    (await withDescendants(db, occurrences.flat())).flatMap((task) => {
      const before = asMade.get(task.id);
      if (!before) return task.parentId ?? [];
      return compared.every((field) => sameValue(before[field], task[field])) ? [] : task.id;
    }),
  );
  return occurrences.filter((ids) => ids.some((id) => changed.has(id))).flat();
}

/** The ids of those that have a later occurrence. Reopened, they are one-offs, since only one is open at a time. */
export async function supersededAmong(db: Reader, tasks: readonly Task[]): Promise<Set<string>> {
  const repeating = tasks.filter(({ repeat }) => repeat !== null);
  return repeating.length === 0 ? new Set() : alreadyContinued(db, await loadCalendar(), repeating);
}

export type Withdrawn = Pick<Task, "text" | "dueAt">;

/** Withdraws the untouched successors of tasks that are about to be reopened. */
export async function withdrawSuccessors(change: Change, reopened: readonly Task[]): Promise<Withdrawn[]> {
  const repeating = reopened.filter(({ repeat }) => repeat !== null);
  const withdrawn: Withdrawn[] = [];
  if (repeating.length === 0) return withdrawn;
  const { db } = change;
  const calendar = await loadCalendar();
  const { successorId } = calendar;
  for (const task of repeating) {
    const [successor] = (await db.get("task", [successorId(task.id)])).filter(isLive);
    if (!successor) continue;
    const subtasks = await descendantsOf(db, [successor.id]);
    const tree = [successor, ...subtasks];
    const copied = new Set(idsOf(await descendantsOf(db, [task.id])).map(successorId));
    const wasAdded = ({ id, createdAt }: Task): boolean => createdAt > successor.createdAt && !copied.has(id);
    if (!tree.every(isUntouched) || subtasks.some(wasAdded)) continue;
    await change.editAll("task", tree, { deletedAt: change.now });
    for (const { id, status } of tree) change.log("deleted", id, { status, withdrawn: true });
    withdrawn.push({ text: successor.text, dueAt: successor.dueAt });
  }
  return withdrawn;
}

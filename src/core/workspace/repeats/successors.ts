import type { Reader } from "@/core/db/engine/reader";
import { descendantsOf } from "@/core/db/queries/tree";
import { type Calendar, loadCalendar } from "@/core/domain/dates/load-calendar";
import { newDerivedRecord } from "@/core/domain/records/new-records";
import type { Due, Synced, Task } from "@/core/domain/records/records";
import { sameValue } from "@/core/domain/merge/stamps";

import type { Change } from "../change";
import { distinct } from "../tasks/find-task";
import { childrenByParent, nextRound, withSortKeys } from "./rounds";

const idsOf = (tasks: readonly Task[]): string[] => tasks.map(({ id }) => id);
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

  const rounds = repeating.flatMap((task) => {
    const occurrence = continued.has(task.id) ? null : calendar.nextOccurrence(task, change.now);
    if (!occurrence) return [];
    const copies = nextRound(calendar, task, children, occurrence, change.now).map((each): Task => ({
      ...each,
      ...newDerivedRecord(calendar.successorId(each.id), change.now),
      parentId: each.id === task.id ? each.parentId : calendar.successorId(each.parentId ?? ""),
      extra: each.extra,
      createdAt: change.now,
    }));
    return { copies, dueAt: occurrence.dueAt };
  });

  const made = rounds.map(({ copies }) => copies);
  await store(change, await withSortKeys(change, distinct(made.flat())));
  if (made.length > 0) change.spareOnUndo((db) => changedRounds(db, made));
  return rounds.map(({ dueAt }) => dueAt);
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

/** A copy that was withdrawn or deleted before comes back as new. One that is live is left as it is. */
async function store(change: Change, copies: readonly Task[]): Promise<void> {
  const stored = new Map((await change.db.get("task", idsOf(copies))).map((task) => [task.id, task]));
  const fresh = copies.filter(({ id }) => !stored.has(id));
  const revived = copies.flatMap((copy) => {
    const record = stored.get(copy.id);
    if (!record || isLive(record)) return [];
    // Made at the stamp of this very write, so that `isUntouched` holds for it.
    const createdAt = Math.max(change.now, record.updatedAt + 1);
    return { record, patch: { ...contentOf(copy), createdAt, deletedAt: null } };
  });
  await change.create("task", fresh);
  await change.edit("task", revived);
  for (const { id } of fresh) change.log("created", id);
  for (const { record, patch } of revived)
    change.log("restored", record.id, { status: "open", createdAt: patch.createdAt });
}

function contentOf(task: Task): Omit<Task, keyof Synced | "createdAt"> {
  const { id, updatedAt, deletedAt, stamps, pending, rev, base, extra, createdAt, ...content } = task;
  return content;
}

/** The ids in those rounds that no longer read as they were made. Their place in the list does not count. */
async function changedRounds(db: Reader, rounds: readonly Task[][]): Promise<string[]> {
  const made = idsOf(rounds.flat());
  const current = [...(await db.get("task", made)), ...(await descendantsOf(db, made))];
  const byId = new Map(current.map((task) => [task.id, task]));
  const isCopy = new Set(made);
  const gainedSubtask = new Set(current.filter(({ id }) => !isCopy.has(id)).map(({ parentId }) => parentId));
  const gist = (task: Task): unknown =>
    (["text", "notes", "status", "dueAt", "snoozedUntil", "repeat", "parentId"] as const).map((field) => task[field]);
  const differs = (copy: Task): boolean =>
    gainedSubtask.has(copy.id) || !sameValue(gist(byId.get(copy.id) ?? copy), gist(copy));
  return idsOf(rounds.filter((round) => round.some(differs)).flat());
}

function isUntouched({ stamps, createdAt }: Task): boolean {
  return Object.entries(stamps).every(([field, at]) => field === "deletedAt" || at <= createdAt);
}

/**
 * Withdraws the untouched successors of tasks that are about to be reopened. Gives the ids of those whose repeat has
 * moved on without them: they must come back as one-off tasks, since only one occurrence is open at a time.
 */
export async function withdrawSuccessors(change: Change, reopened: readonly Task[]): Promise<Set<string>> {
  const repeating = reopened.filter(({ repeat }) => repeat !== null);
  if (repeating.length === 0) return new Set();
  const { db } = change;
  const calendar = await loadCalendar();
  const { successorId } = calendar;
  for (const task of repeating) {
    const [successor] = (await db.get("task", [successorId(task.id)])).filter(isLive);
    if (!successor) continue;
    const subtasks = await descendantsOf(db, [successor.id]);
    const round = [successor, ...subtasks];
    const wasAdded = ({ createdAt, stamps }: Task): boolean => createdAt > successor.createdAt && !stamps.createdAt;
    if (!round.every(isUntouched) || subtasks.some(wasAdded)) continue;
    await change.editAll("task", round, { deletedAt: change.now });
    for (const { id, status } of round) change.log("deleted", id, { status, withdrawn: true });
  }
  return alreadyContinued(db, calendar, repeating);
}

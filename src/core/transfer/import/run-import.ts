import type { RecordKeys } from "@/core/db/write/load";
import type { Reader } from "@/core/db/engine/reader";
import { batchesOf } from "@/core/db/engine/session";
import { newEvent } from "@/core/domain/records/new-records";
import type { ActivityEvent, Due, Instant, Task } from "@/core/domain/records/records";
import { SORT_KEY_STEP, undatedSortKey } from "@/core/domain/ranking/sort-key";
import type { Change } from "@/core/workspace/change";
import { linkKeywords, linkTags } from "@/core/workspace/tasks/link-tokens";
import { seedSortKeys } from "@/core/workspace/tasks/seed-sort-keys";
import type { Outcome, Workspace } from "@/core/workspace/workspace";

import { addMissing, addMissingTasks, progressOf } from "./add-missing";
import type { Job } from "../job";
import { type Choices, chosenText, namesOfKind, trackedNames } from "./names";
import { restore } from "./own/restore";
import type { Incoming } from "./prepare";
import type { Preview } from "./preview";
import { updateTasks } from "./update-tasks";

/** One transaction and one undo step. If the job is cancelled, it rejects with `Cancelled` and nothing is stored. */
export function runImport(
  workspace: Workspace,
  preview: Preview,
  choices: Choices,
  job: Job,
): Promise<Outcome<{ arrived: number }>> {
  return workspace.change("Import", async (change) => {
    const { backup, census } = preview;
    change.beginImport();
    const tracked = trackedNames(preview, choices, change.db.keywords);
    const arrived = await (backup
      ? restore(change, backup, census, tracked, job)
      : addTasks(change, preview, choices, job));
    job.throwIfCancelled();
    return { arrived };
  });
}

/** A done task's place in the history. An open one needs none. */
interface Completion extends RecordKeys<"activityEvent"> {
  at: Instant;
  task: Incoming;
}

async function addTasks(change: Change, preview: Preview, choices: Choices, job: Job): Promise<number> {
  const { adding: tasks, census, differing } = preview;
  const { db, now } = change;
  await linkTags(change, namesOfKind(census, choices, "tag"));
  await linkKeywords(change, namesOfKind(census, choices, "keyword"), trackedNames(preview, choices, db.keywords));
  await updateTasks(change, differing, choices, job);
  const nextSortKey = await sortKeysInOrder(db, tasks, job);
  // As for any record with a derived id, this stamp alone says that it should exist.
  const stamps = { deletedAt: now };
  // Lets sync tell what is edited after the import.
  const base = { stamps };
  const recordOf = (task: Incoming): Task => ({
    id: task.id,
    parentId: task.parentId,
    text: chosenText(task, choices),
    notes: task.notes,
    status: task.status,
    dueAt: task.dueAt,
    snoozedUntil: task.snoozedUntil,
    repeat: task.repeat,
    manualBias: task.manualBias,
    sortKey: nextSortKey(task.dueAt),
    movedAt: null,
    plannedAt: null,
    todayPlace: null,
    dismissedAt: null,
    remindBefore: task.remindBefore,
    createdAt: task.createdAt,
    completedAt: task.completedAt,
    updatedAt: now,
    deletedAt: null,
    stamps,
    pending: true,
    rev: null,
    base,
    extra: null,
  });
  const completions: Completion[] = [];
  await job.each(tasks, (task) => {
    const { id, completedAt: at, isTimeless } = task;
    if (at === null || isTimeless) return;
    completions.push({ id: `${id}.d`, type: "completed", taskId: id, at, deletedAt: null, task });
  });
  const { ofTasks, ofEvents } = progressOf(job, tasks.length, completions.length);
  const { arrived, staying } = await addMissingTasks(change, { items: tasks, make: recordOf, onStored: ofTasks });

  const history = completions.filter(({ taskId }) => !staying.has(taskId));
  const eventOf = ({ id, type, taskId, at, task }: Completion): ActivityEvent =>
    Object.assign(newEvent(id, type, taskId, at, { createdAt: task.createdAt }), { updatedAt: now, stamps });
  await addMissing(change, "activityEvent", { items: history, make: eventOf, onStored: ofEvents });
  return arrived;
}

/** Called for each task in turn, the result gives keys that keep the written order among ties. */
async function sortKeysInOrder(db: Reader, tasks: readonly Incoming[], job: Job): Promise<(due: Due | null) => number> {
  const counts = new Map<Due, number>();
  await job.each(tasks, ({ dueAt }) => dueAt !== null && counts.set(dueAt, (counts.get(dueAt) ?? 0) + 1));
  const next = new Map<Due, number>();
  for (const batch of batchesOf([...counts])) {
    const lastKeys = await seedSortKeys(
      db,
      batch.map(([dueAt]) => ({ dueAt, createdAt: db.now })),
    );
    batch.forEach(([dueAt, count], index) => next.set(dueAt, (lastKeys[index] ?? 0) - (count - 1) * SORT_KEY_STEP));
    job.throwIfCancelled();
  }
  let undated = undatedSortKey(db.now);
  return (due) => {
    if (due === null) return undated++;
    const key = next.get(due) ?? 0;
    next.set(due, key + SORT_KEY_STEP);
    return key;
  };
}

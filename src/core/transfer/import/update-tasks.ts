import { batchesOf } from "@/core/db/engine/session";
import { scheduledOn } from "@/core/domain/dates/repeat/schedule";
import { withWakeUpFollowing } from "@/core/domain/dates/repeat/wake-up";
import { editStamp, TYPED_FIELDS } from "@/core/domain/merge/stamps";
import type { Patch, Task } from "@/core/domain/records/records";
import { findTokens, SIGILS } from "@/core/domain/text/tokens";
import type { Change, Edit } from "@/core/workspace/change";
import { keepCopies } from "@/core/workspace/tasks/edit-tasks";
import { linkTokens } from "@/core/workspace/tasks/link-tokens";
import { seedSortKeys } from "@/core/workspace/tasks/seed-sort-keys";

import type { Job } from "../job";
import { type Choices, chosenText } from "./names";
import type { Differing } from "./plan";

/** Writes the file's changes to the tasks that take them. The writes are automatic, so an edit on another device wins. */
export async function updateTasks(
  change: Change,
  differing: readonly Differing[],
  choices: Choices,
  job: Job,
): Promise<void> {
  const { db, now } = change;
  for (const batch of batchesOf(differing.filter(({ decision }) => decision === "update"))) {
    const stored = new Map(
      (
        await db.get(
          "task",
          batch.map(({ here }) => here.id),
        )
      ).map((task) => [task.id, task]),
    );
    const edits: Edit<Task>[] = [];
    for (const { record, here, fields } of batch) {
      const task = stored.get(here.id);
      if (!task || task.deletedAt !== null) continue;
      const patch: Patch<Task> = Object.fromEntries(fields.map((field) => [field, record[field]]));
      if (patch.text !== undefined) patch.text = withSigilsOf(task.text, chosenText(record, choices));
      if (patch.status !== undefined && patch.status !== task.status) {
        patch.completedAt = patch.status === "done" ? now : null;
        change.log(patch.status === "done" ? "completed" : "reopened", task.id, { createdAt: task.createdAt });
      }
      await keepCopies(
        change,
        task,
        TYPED_FIELDS.filter((field) => field in patch && editStamp(task, field) > 0),
      );
      // The file's date is the series' own, and no move of one occurrence.
      if (patch.dueAt !== undefined && patch.repeat === undefined && task.repeat)
        patch.repeat = scheduledOn(task.repeat, null);
      edits.push({ record: task, patch: withWakeUpFollowing(task, patch, now) });
    }
    await linkTokens(
      change,
      edits.flatMap(({ patch }) => patch.text ?? []),
    );
    const redated = edits.filter(({ patch }) => patch.dueAt !== undefined);
    const sortKeys = await seedSortKeys(
      db,
      redated.map(({ record, patch }) => ({ ...record, ...patch })),
    );
    redated.forEach(({ patch }, index) => (patch.sortKey = sortKeys[index]));
    await change.edit("task", edits, "automatic");
    await job.yieldIfDue();
  }
}

/** A name that the task has stays the keyword or tag that it is, whatever this preview chose for its group. */
function withSigilsOf(old: string, text: string): string {
  const kinds = new Map(findTokens(old).map(({ name, kind }) => [name, kind]));
  return findTokens(text).reduce(
    (result, { name, kind, start }) =>
      result.slice(0, start) + SIGILS[kinds.get(name) ?? kind] + result.slice(start + 1),
    text,
  );
}

import { editStamp, TYPED_FIELDS } from "@/core/domain/merge/stamps";
import { newDerivedRecord } from "@/core/domain/records/new-records";
import type { Instant, Task } from "@/core/domain/records/records";

import type { Change } from "../change";
import { keepCopies } from "../tasks/edit-tasks";
import { withoutOwnEdits } from "./own-edits";

export interface Copy {
  source: Task;
  /** Has an id derived from the source's. */
  copy: Task;
}

export function copyOfTask(source: Task, id: string, now: Instant): Task {
  return { ...source, ...newDerivedRecord(id, now), extra: source.extra, createdAt: now };
}

/** Stores the tasks of a new occurrence. One that was withdrawn or deleted comes back, and one that is live stays as it is. */
export async function storeCopies(change: Change, copies: readonly Copy[]): Promise<void> {
  const ids = copies.map(({ copy }) => copy.id);
  const stored = new Map((await change.db.get("task", ids)).map((task) => [task.id, task]));
  const fresh = copies.map(({ copy }) => copy).filter(({ id }) => !stored.has(id));
  await change.create("task", fresh);
  for (const { id } of fresh) change.log("created", id);
  for (const each of copies) {
    const record = stored.get(each.copy.id);
    if (record && record.deletedAt !== null) await revive(change, record, each);
  }
}

/**
 * What a person changed on the task stays: that may have been on another device, while this one withdrew it. The rest
 * is copied by an automatic write, so that it also loses to such a change that has yet to arrive.
 */
async function revive(change: Change, deleted: Task, { source, copy }: Copy): Promise<void> {
  const inherited = withoutOwnEdits(deleted, copy);
  const retyped = TYPED_FIELDS.filter(
    (field) =>
      !(field in inherited) && copy[field] !== deleted[field] && editStamp(source, field) > editStamp(deleted, field),
  );
  await keepCopies(change, deleted, retyped);
  await change.editAll("task", [deleted], {
    ...Object.fromEntries(retyped.map((field) => [field, copy[field]])),
    ...(copy.repeat && { status: "open", completedAt: null }),
    deletedAt: null,
  });
  for (const record of await change.db.get("task", [copy.id])) {
    // A successor's date follows from the time at which it was made, so the two change together.
    const createdAt = (inherited.dueAt ?? record.dueAt) === record.dueAt ? record.createdAt : copy.createdAt;
    await change.edit("task", [{ record, patch: { ...inherited, createdAt } }], "automatic");
    change.log("restored", record.id, { status: inherited.status ?? record.status, createdAt });
  }
}

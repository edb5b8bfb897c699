import { livenessOf, withLoggedDelete } from "@/db/presence";
import type { Records, Table, Task } from "@/domain/records";
import { editStamp, stampName } from "@/domain/stamps";
import type { Change } from "@/workspace/change";

import { CARRIED_FIELDS } from "./prepare";

export interface Brought<R> {
  added: R[];
  revived: R[];
}

/** Stores the records that are not here, and brings back those that were deleted. A live record is left as it is. */
export async function bring<T extends Table>(
  change: Change,
  table: T,
  records: readonly Records[T][],
  mayRevive = true,
): Promise<Brought<Records[T]>> {
  const idsOf = (some: readonly Records[T][]): string[] => some.map(({ id }) => id);
  const isLive = await livenessOf(change.db, table, idsOf(records));
  const added = records.filter(({ id }) => !isLive.has(id));
  const revived = records.filter(({ id, deletedAt }) => mayRevive && deletedAt === null && isLive.get(id) === false);
  await change.create(table, added);
  await change.editAll<Table>(table, await change.db.get(table, idsOf(revived)), { deletedAt: null });
  return { added, revived };
}

/** A task that comes back keeps what a person edited. The rest is as the file and its preview have it now. */
export async function bringTasks(change: Change, tasks: readonly Task[]): Promise<Brought<Task>> {
  const brought = await bring(change, "task", tasks);
  if (brought.revived.length === 0) return brought;
  const fromFile = new Map(brought.revived.map((task) => [task.id, task]));
  const ids = [...fromFile.keys()];
  const edits = (await change.db.get("task", ids)).map((record) => {
    const unedited = CARRIED_FIELDS.filter((field) => editStamp(record, stampName(field)) === 0);
    return { record, patch: Object.fromEntries(unedited.map((field) => [field, fromFile.get(record.id)?.[field]])) };
  });
  await change.edit("task", edits, "aside");
  for (const id of await withLoggedDelete(change.db, ids)) change.log("restored", id);
  return brought;
}

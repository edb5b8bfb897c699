import { livenessOf, withLoggedDelete } from "@/db/presence";
import { batchesOf } from "@/db/session";
import type { PutOptions } from "@/db/transaction";
import type { Records, Table, Task } from "@/domain/records";
import { editStamp, stampName } from "@/domain/stamps";
import type { Change } from "@/workspace/change";

import type { Job } from "../job";
import { CARRIED_FIELDS } from "./prepare";

interface Brought<R> {
  /** How many are live now, and were not. */
  arrived: number;
  revived: R[];
  /** The ids of those that are left as they are here. */
  staying: Set<string | null>;
}

interface Bringing extends Pick<PutOptions, "onStored"> {
  mayRevive?: boolean;
}

const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

/** Stores the records that are not here, and brings back those that were deleted. A live record is left as it is. */
export async function bring<T extends Table>(
  change: Change,
  table: T,
  records: readonly Records[T][],
  { mayRevive = true, onStored }: Bringing = {},
): Promise<Brought<Records[T]>> {
  const isLive = await livenessOf(change.db, table, idsOf(records));
  const [added, revived, staying] = [[] as Records[T][], [] as Records[T][], new Set<string>()];
  await change.db.turns.each(records, (record) => {
    const here = isLive.get(record.id);
    if (here === undefined) added.push(record);
    else if (!here && mayRevive && record.deletedAt === null) revived.push(record);
    else staying.add(record.id);
  });
  onStored?.(staying.size);
  await change.create(table, added, onStored);
  for (const batch of batchesOf(revived)) {
    await change.editAll<Table>(table, await change.db.get(table, idsOf(batch)), { deletedAt: null });
    onStored?.(batch.length);
  }
  return { arrived: revived.length + added.filter(({ deletedAt }) => deletedAt === null).length, revived, staying };
}

/** A task that comes back keeps what a person edited. The rest is as the file and its preview have it now. */
export async function bringTasks(change: Change, tasks: readonly Task[], bringing: Bringing): Promise<Brought<Task>> {
  const brought = await bring(change, "task", tasks, bringing);
  for (const batch of batchesOf(brought.revived)) {
    const fromFile = new Map(batch.map((task) => [task.id, task]));
    const ids = [...fromFile.keys()];
    const edits = (await change.db.get("task", ids)).map((record) => {
      const unedited = CARRIED_FIELDS.filter((field) => editStamp(record, stampName(field)) === 0);
      return { record, patch: Object.fromEntries(unedited.map((field) => [field, fromFile.get(record.id)?.[field]])) };
    });
    await change.edit("task", edits, "aside");
    for (const id of await withLoggedDelete(change.db, ids)) change.log("restored", id);
    bringing.onStored?.(0);
  }
  return brought;
}

/** An event takes about this share of a task's time to store. */
const EVENT_COST = 0.6;

/** Reports how far the storing of so many tasks and events is, and stops it if the job is cancelled. */
export function progressOf(job: Job, tasks: number, events: number): Record<"ofTasks" | "ofEvents", Bringing> {
  const total = Math.max(1, tasks + events * EVENT_COST);
  let done = 0;
  const costing = (cost: number): Bringing => ({
    onStored(count) {
      job.onProgress(Math.min(1, (done += count * cost) / total));
      job.throwIfCancelled();
    },
  });
  return { ofTasks: costing(1), ofEvents: costing(EVENT_COST) };
}

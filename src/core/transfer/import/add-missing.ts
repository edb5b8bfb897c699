import type { Load, RecordKeys } from "@/core/db/write/load";
import { livenessOf, withdrawnIds, withLoggedDelete } from "@/core/db/derived/liveness";
import { batchesOf } from "@/core/db/engine/session";
import type { Table } from "@/core/domain/records/records";
import { editStamp, stampName } from "@/core/domain/merge/stamps";
import { isLocalOnly, reinstated } from "@/core/domain/merge/withdrawn";
import type { Change } from "@/core/workspace/change";

import type { Job } from "../job";
import { CARRIED_FIELDS } from "./prepare";

interface Added<Item> {
  /** How many are live now, and were not. */
  arrived: number;
  revived: Item[];
  /** The ids of those that are left as they are here. */
  staying: Set<string | null>;
}

const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

/** Stores the records that are not here, and brings back those that were deleted. A live record is left as it is. */
export async function addMissing<T extends Table, Item extends RecordKeys<T>>(
  change: Change,
  table: T,
  load: Load<T, Item>,
  mayRevive = true,
): Promise<Added<Item>> {
  const isLive = await livenessOf(change.db, table, load.items);
  const withdrawn = new Set(await withdrawnIds(change.db, table));
  const [added, addedAgain, revived, staying] = [[] as Item[], [] as Item[], [] as Item[], new Set<string>()];
  await change.db.slicer.each(load.items, (item) => {
    // Looking up an id costs as much as making it, even in an empty map.
    const here = isLive.size === 0 ? undefined : isLive.get(item.id);
    if (here === undefined) (withdrawn.size > 0 && withdrawn.has(item.id) ? addedAgain : added).push(item);
    else if (!here && mayRevive && item.deletedAt === null) revived.push(item);
    else staying.add(item.id);
  });
  load.onStored?.(staying.size);
  await change.createAll(table, { ...load, items: added });
  for (const batch of batchesOf(addedAgain)) {
    const stored = new Map((await change.db.get(table, idsOf(batch))).map((record) => [record.id, record]));
    const records = batch.flatMap((item) => {
      const gone = stored.get(item.id);
      // A file's delete must not reach an account.
      return gone && (item.deletedAt === null || isLocalOnly(gone)) ? [reinstated(gone, load.make(item))] : [];
    });
    await change.createAgain(table, records);
    load.onStored?.(batch.length);
  }
  for (const batch of batchesOf(revived)) {
    await change.editAll<Table>(table, await change.db.get(table, idsOf(batch)), { deletedAt: null });
    load.onStored?.(batch.length);
  }
  const arrived = revived.length + added.concat(addedAgain).filter(({ deletedAt }) => deletedAt === null).length;
  return { arrived, revived, staying };
}

/** A task that comes back keeps what a person edited. The rest is as the file and its preview have it now. */
export async function addMissingTasks<Item extends RecordKeys<"task">>(
  change: Change,
  load: Load<"task", Item>,
): Promise<Added<Item>> {
  const added = await addMissing(change, "task", load);
  for (const batch of batchesOf(added.revived)) {
    const fromFile = new Map(batch.map((item) => [item.id, load.make(item)]));
    const ids = [...fromFile.keys()];
    const edits = (await change.db.get("task", ids)).map((record) => {
      const unedited = CARRIED_FIELDS.filter((field) => editStamp(record, stampName(field)) === 0);
      return { record, patch: Object.fromEntries(unedited.map((field) => [field, fromFile.get(record.id)?.[field]])) };
    });
    await change.edit("task", edits, "automatic");
    await logRestored(change, ids);
    load.onStored?.(0);
  }
  return added;
}

export async function logRestored(change: Change, taskIds: readonly string[]): Promise<void> {
  for (const id of await withLoggedDelete(change.db, taskIds)) change.log("restored", id);
}

type OnStored = (count: number) => void;

/** An event takes about this share of a task's time to store. */
const EVENT_COST = 0.6;

/** Reports how far the storing of so many tasks and events is, and stops it if the job is cancelled. */
export function progressOf(job: Job, tasks: number, events: number): Record<"ofTasks" | "ofEvents", OnStored> {
  const total = Math.max(1, tasks + events * EVENT_COST);
  let done = 0;
  const costing = (cost: number) => (count: number) => {
    job.onProgress(Math.min(1, (done += count * cost) / total));
    job.throwIfCancelled();
  };
  return { ofTasks: costing(1), ofEvents: costing(EVENT_COST) };
}

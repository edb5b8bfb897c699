import { batchesOf } from "@/core/db/engine/session";
import { type Load, loadOf, type RecordKeys } from "@/core/db/write/load";
import type { Keywords } from "@/core/domain/ranking/keywords";
import { type Table, TABLES, type TextCopy } from "@/core/domain/records/records";
import type { Settings } from "@/core/domain/records/settings";
import { normalName } from "@/core/domain/text/tokens";
import type { Change } from "@/core/workspace/change";
import { type ReceivedTask, reconcileRestored } from "@/core/workspace/repeats/reconcile";
import { linkKeywords, linkTags, linkTokens } from "@/core/workspace/tasks/link-tokens";
import { CHOSEN_SETTINGS, readSettings } from "@/core/workspace/settings";

import { addMissing, logRestored, progressOf } from "../add-missing";
import type { Job } from "@/core/transfer/job";
import { type Census, namesFrom } from "../names";
import type { Backup, Bare } from "./backup";
import { findMerges, restoredRecord, type RestoreMerge } from "./merge-restored";

export interface BackupPreview extends Pick<Backup, "records" | "settings"> {
  /** The ids of the tasks that are live here, and differ from the file. */
  merging: ReadonlySet<string>;
}

/** Those whose records belong to no task. A table that is added is one of them. */
export const STANDALONE_TABLES = TABLES.filter((table) => !["task", "activityEvent", "textCopy"].includes(table));

type Restorable<T extends Table> = Bare<T> & RecordKeys<T>;

const isLive = ({ deletedAt }: { deletedAt: number | null }): boolean => deletedAt === null;

/** Adds what is missing, revives what was deleted, and merges the rest field by field. Gives how many tasks arrived. */
export async function restore(
  change: Change,
  backup: BackupPreview,
  census: Census,
  tracked: readonly string[],
  job: Job,
): Promise<number> {
  const records = {
    ...backup.records,
    keyword: withTracking(withRespelled(backup.records.keyword), tracked, change.db.keywords),
  };
  // What the file has in Recently deleted stays on this device, with its history: an account may have it live.
  const deletedTasks = new Set<unknown>(records.task.flatMap((task) => (isLive(task) ? [] : task.id)));
  const load = <T extends Table>(table: T, items: readonly Bare<T>[]): Load<T, Restorable<T>> => ({
    items: items as Restorable<T>[],
    make: (item) => restoredRecord(table, item, isLive(item) && !("taskId" in item && deletedTasks.has(item.taskId))),
  });

  for (const table of STANDALONE_TABLES) {
    await addMissing(change, table, load(table, records[table]));
    await merge(change, table, records[table]);
  }
  // A title that was changed in a spreadsheet may have names that no row has.
  const without = (names: string[], known: readonly { id: string }[]): string[] => {
    const ids = new Set(known.map(({ id }) => id));
    return names.filter((name) => !ids.has(name));
  };
  await linkKeywords(change, without(namesFrom(census, ["keyword"]), records.keyword));
  await linkTags(change, without(namesFrom(census, ["tag"]), records.tag));

  const { ofTasks, ofEvents } = progressOf(job, records.task.length, records.activityEvent.length);
  const { arrived, revived, staying } = await addMissing(change, "task", {
    ...load("task", records.task),
    onStored: ofTasks,
  });
  // The file's history of these tasks would not match them.
  const unmatched = new Set(staying);
  const merging = backup.merging.size === 0 ? [] : records.task.filter(({ id }) => backup.merging.has(id));
  const changed: ReceivedTask[] = [];
  const losingTexts: TextCopy[] = [];
  for (const batch of batchesOf([...revived, ...merging])) {
    const merges = await merge(change, "task", batch);
    const ids = batch.map(({ id }) => id);
    const stored = new Map((await change.db.get("task", ids)).map((task) => [task.id, task]));
    for (const { record, patch, file, copies } of merges) {
      losingTexts.push(...copies);
      const merged = stored.get(record.id);
      if (merged && Object.keys(patch).length > 0) changed.push({ local: record, remote: file, merged });
    }
    for (const task of batch) {
      if (isLive(task) && stored.get(task.id)?.status === task.status) unmatched.delete(task.id);
      else unmatched.add(task.id);
    }
    await job.yieldIfDue();
  }
  await keepLosingTexts(change, [...losingTexts, ...(await reconcileRestored(change, changed))]);
  await logRestored(
    change,
    revived.map(({ id }) => id),
  );

  const history = load(
    "activityEvent",
    records.activityEvent.filter(({ taskId }) => !unmatched.has(taskId)),
  );
  await addMissing(change, "activityEvent", { ...history, onStored: ofEvents }, revived.length > 0);
  await addMissing(change, "textCopy", load("textCopy", records.textCopy), revived.length > 0);
  await restoreSettings(change, backup.settings);
  return arrived;
}

async function merge<T extends Table>(
  change: Change,
  table: T,
  records: readonly Bare<T>[],
): Promise<RestoreMerge<T>[]> {
  const merges = await findMerges(change.db, table, records);
  if (merges.length === 0) return merges;
  if (table === "task")
    await linkTokens(
      change,
      merges.flatMap(({ patch }) => (patch as { text?: string }).text ?? []),
    );
  await change.edit(table, merges, "automatic");
  return merges;
}

/** A repeat's successor may have inherited the very text that lost on it. */
async function keepLosingTexts(change: Change, copies: readonly TextCopy[]): Promise<void> {
  const distinct = new Map(copies.map((copy) => [copy.id, copy]));
  for (const batch of batchesOf([...distinct.values()])) {
    const ids = batch.map(({ taskId }) => taskId);
    const tasks = new Map((await change.db.get("task", ids)).map((task) => [task.id, task]));
    const lost = batch.filter(({ taskId, field, value }) => tasks.get(taskId)?.[field] !== value);
    await addMissing(change, "textCopy", loadOf<"textCopy">(lost));
  }
}

/** A keyword that version 0.1.0 spelled otherwise hands what it learned to its present name. */
function withRespelled(keywords: readonly Bare<"keyword">[]): Bare<"keyword">[] {
  const ids = new Set(keywords.map(({ id }) => id));
  return keywords.flatMap((keyword) => {
    const name = normalName(keyword.id);
    return ids.has(name) ? keyword : [keyword, { ...keyword, id: name, name }];
  });
}

/**
 * On the free plan the oldest tracked keywords count, so those that would take the slot of a chosen one come untracked.
 * That gets no stamp, so an account that tracks them goes on doing so.
 */
function withTracking(
  keywords: readonly Bare<"keyword">[],
  chosen: readonly string[],
  here: Keywords,
): Bare<"keyword">[] {
  const names = new Set(chosen);
  const counting = [
    ...keywords.filter(({ id }) => names.has(id)),
    ...[...here.byName.values()].filter(({ tracked }) => tracked),
  ];
  const newest =
    counting.length < (here.limit ?? Infinity) ? Infinity : Math.max(...counting.map(({ createdAt }) => createdAt));
  return keywords.map((keyword) => {
    const isInTheWay =
      isLive(keyword) && keyword.createdAt <= newest && !names.has(keyword.id) && !here.byName.has(keyword.id);
    return isInTheWay ? { ...keyword, tracked: false } : keyword;
  });
}

/** What the person has chosen on this device stands. */
async function restoreSettings({ db }: Change, settings: Partial<Settings>): Promise<void> {
  const [chosen, present] = await Promise.all([db.local(CHOSEN_SETTINGS), readSettings(db)]);
  const fresh = Object.entries(settings).filter(
    ([name, value]) => !(name in chosen) && value !== present[name as keyof Settings],
  );
  if (fresh.length > 0) await db.setLocal(CHOSEN_SETTINGS, { ...Object.fromEntries(fresh), ...chosen });
}

import { type Load, loadOf, type RecordKeys } from "@/core/db/write/load";
import { DEFAULT_ELEVATION } from "@/core/domain/ranking/keywords";
import { newRecord } from "@/core/domain/records/new-records";
import { type Keyword, type Records, type Table, TABLES } from "@/core/domain/records/records";
import type { Settings } from "@/core/domain/records/settings";
import { editStampName } from "@/core/domain/merge/stamps";
import type { Change } from "@/core/workspace/change";
import { linkKeywords, linkTags } from "@/core/workspace/tasks/link-tokens";
import { CHOSEN_SETTINGS, readSettings } from "@/core/workspace/settings";

import { addMissing, addMissingTasks, progressOf } from "../add-missing";
import type { Job } from "@/core/transfer/job";
import { type Census, namesFrom } from "../names";
import type { Backup, Bare } from "./backup";

/** Those that need no more than to be stored. A table that is added is one of them. */
const PLAIN_TABLES = TABLES.filter((table) => !["task", "keyword", "activityEvent", "textCopy"].includes(table));

/** With no stamp, nothing in an old export outranks an edit or a delete made since. */
function unsynced<T extends Table>(record: Bare<T>): Records[T] {
  return Object.assign(newRecord("", 0), record) as unknown as Records[T];
}

function asLoad<T extends Table>(items: readonly (Bare<T> & RecordKeys<T>)[]): Load<T, Bare<T> & RecordKeys<T>> {
  return { items, make: unsynced };
}

/** Gives how many tasks arrived. */
export async function restore(
  change: Change,
  { records, settings }: Pick<Backup, "records" | "settings">,
  census: Census,
  job: Job,
): Promise<number> {
  await restoreKeywords(change, records.keyword);
  for (const table of PLAIN_TABLES) await addMissing(change, table, asLoad<typeof table>(records[table]));
  // A title that was changed in a spreadsheet may have names that no row has.
  const without = (names: string[], known: readonly { id: string }[]): string[] => {
    const ids = new Set(known.map(({ id }) => id));
    return names.filter((name) => !ids.has(name));
  };
  await linkKeywords(change, without(namesFrom(census, ["keyword"]), records.keyword));
  await linkTags(change, without(namesFrom(census, ["tag"]), records.tag));

  const { ofTasks, ofEvents } = progressOf(job, records.task.length, records.activityEvent.length);
  const { arrived, revived, staying } = await addMissingTasks(change, {
    ...asLoad<"task">(records.task),
    onStored: ofTasks,
  });
  // The history of a task that stays as it is here would no longer match it.
  const history = asLoad<"activityEvent">(records.activityEvent.filter(({ taskId }) => !staying.has(taskId)));
  await addMissing(change, "activityEvent", { ...history, onStored: ofEvents }, revived.length > 0);
  const copies = records.textCopy.filter(({ taskId }) => !staying.has(taskId));
  await addMissing(change, "textCopy", asLoad<"textCopy">(copies));
  await restoreSettings(change, settings);
  return arrived;
}

/** A learned elevation is written on the side, so that it beats a fresh 5.0, here or on another device, and no edit. */
async function restoreKeywords(change: Change, keywords: readonly Bare<"keyword">[]): Promise<void> {
  const records = keywords.map((keyword): Keyword => {
    const stamps: Keyword["stamps"] =
      keyword.elevation === DEFAULT_ELEVATION ? {} : { elevation: 1, [editStampName("elevation")]: 0 };
    return { ...unsynced<"keyword">(keyword), stamps };
  });
  await addMissing(change, "keyword", loadOf<"keyword">(records));
  const fromFile = new Map(keywords.map((keyword) => [keyword.id, keyword.elevation]));
  const unlearned = (await change.db.get("keyword", [...fromFile.keys()])).filter(({ stamps }) => !stamps.elevation);
  const edits = unlearned.map((record) => ({ record, patch: { elevation: fromFile.get(record.id) } }));
  await change.edit("keyword", edits, "automatic");
}

/** What the person has chosen on this device stands. */
async function restoreSettings({ db }: Change, settings: Partial<Settings>): Promise<void> {
  const [chosen, present] = await Promise.all([db.local(CHOSEN_SETTINGS), readSettings(db)]);
  const fresh = Object.entries(settings).filter(
    ([name, value]) => !(name in chosen) && value !== present[name as keyof Settings],
  );
  if (fresh.length > 0) await db.setLocal(CHOSEN_SETTINGS, { ...Object.fromEntries(fresh), ...chosen });
}

// How a record from one of our own exports meets the record that is here under its id.
import type { Reader } from "@/core/db/engine/reader";
import { liveCopiesOfAll } from "@/core/db/queries/text-copies";
import { stampLead } from "@/core/domain/merge/merge";
import { editStamp, sameValue, stampName, TYPED_FIELDS } from "@/core/domain/merge/stamps";
import { copyOf } from "@/core/domain/merge/text-copy";
import {
  FIELDS,
  type Patch,
  type Records,
  type Synced,
  type Table,
  type Task,
  type TextCopy,
} from "@/core/domain/records/records";
import type { Edit } from "@/core/workspace/change";

import type { Bare } from "./backup";

/** The file's winning fields with their stamps, and copies of the text that loses on either side. */
export type RestoreMerge<T extends Table> = Required<Edit<Records[T]>> & { file: Records[T]; copies: TextCopy[] };

const NEVER_TAKEN = ["createdAt", "updatedAt", "deletedAt"];

/**
 * A file of version 0.1.0 does not say which fields were edited. Each that may have been gets a stamp in January 1970,
 * which beats a value that nobody set and loses to any real edit. Text that loses then leaves a copy.
 */
function assumedStamps(table: Table, record: Record<string, unknown>): Synced["stamps"] {
  const stamps: Synced["stamps"] = {};
  if (table === "activityEvent" || (table !== "keyword" && record.updatedAt === record.createdAt)) return stamps;
  FIELDS[table].forEach((field, name) => {
    // A keyword may have been untracked from the start, for want of a free slot.
    const isSet = field.default !== undefined && field.default !== record[name] && name !== "tracked";
    if ((isSet || name === "text") && name !== "deletedAt")
      stamps[stampName(name)] = Math.ceil(Number(record.updatedAt) / 1000);
  });
  return stamps;
}

/** The base lets sync tell what was edited after the restore. */
export function restoredRecord<T extends Table>(table: T, record: Bare<T>, pending = true): Records[T] {
  const stamps = record.stamps ?? assumedStamps(table, record);
  const base = table === "activityEvent" || !pending ? null : { stamps };
  return Object.assign({ pending, rev: null, base, extra: null }, record, { stamps }) as unknown as Records[T];
}

function winningFields<T extends Table>(
  table: T,
  here: Records[T],
  file: Records[T],
  isOlderGuess: boolean,
): Patch<Records[T]> {
  const patch: Record<string, unknown> = {};
  FIELDS[table].forEach((field, name) => {
    const [ours, theirs] = [here[name as keyof Synced], file[name as keyof Synced]];
    if (
      sameValue(ours, theirs) ||
      NEVER_TAKEN.includes(name) ||
      (isOlderGuess && (table !== "keyword" || ours !== field.default))
    )
      return;
    if (stampLead(file, here, stampName(name)) > 0) patch[name] = theirs;
  });
  return patch as Patch<Records[T]>;
}

function losingText(here: Task, file: Task, patch: object): TextCopy[] {
  return TYPED_FIELDS.flatMap((field) => {
    const loser = field in patch ? here : file;
    if (here[field] === file[field] || loser[field] === "") return [];
    return copyOf(
      here.id,
      { field, value: loser[field], typedAt: Math.max(editStamp(loser, field), loser.createdAt) },
      "restoredText",
    );
  });
}

const textKey = ({ taskId, field, value }: TextCopy): string => `${field} ${taskId} ${value}`;

/** For those of the records that are live here and would change something. */
export async function findMerges<T extends Table>(
  db: Reader,
  table: T,
  records: readonly Bare<T>[],
): Promise<RestoreMerge<T>[]> {
  const byId = new Map<string, Bare<T>>(records.map((record) => [record.id, record]));
  const ids = [...byId.keys()];
  const copied = new Set(table === "task" ? (await liveCopiesOfAll(db, ids)).map(textKey) : []);
  return (await db.get(table, ids)).flatMap((here) => {
    if (here.deletedAt !== null) return [];
    const bare = byId.get(here.id) as Bare<T>;
    const file = restoredRecord(table, bare);
    const patch = winningFields(table, here, file, bare.stamps === null && file.updatedAt <= here.updatedAt);
    const lost = table === "task" ? losingText(here as Task, file as Task, patch) : [];
    const copies = lost.filter((copy) => !copied.has(textKey(copy)));
    return copies.length + Object.keys(patch).length === 0
      ? []
      : { record: here, patch, stamps: file.stamps, file, copies };
  });
}

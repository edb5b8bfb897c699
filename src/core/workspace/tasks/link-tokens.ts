import { DEFAULT_ELEVATION, freeSlots } from "@/core/domain/ranking/keywords";
import { isLocalOnly, isWithdrawn } from "@/core/domain/merge/withdrawn";
import { newKeyword, newTag } from "@/core/domain/records/new-records";
import { namesIn } from "@/core/domain/text/tokens";

import type { Change } from "../change";

export interface Linked {
  /** New keywords that found no free slot. */
  untracked: string[];
}

/** Makes or revives the keywords and tags that the texts name. Call it before the tasks are stored. */
export async function linkTokens(change: Change, texts: readonly string[]): Promise<Linked> {
  const names = texts.map(namesIn);
  await linkTags(change, [...new Set(names.flatMap(({ tag }) => tag))]);
  return linkKeywords(change, [...new Set(names.flatMap(({ keyword }) => keyword))]);
}

/** Earlier names of those `wanted` get the free slots first. */
export async function linkKeywords(change: Change, names: readonly string[], wanted = names): Promise<Linked> {
  const { db, now } = change;
  const fresh = names.filter((name) => !db.keywords.byName.has(name));
  const tracked = new Set(wanted.filter((name) => !db.keywords.byName.has(name)).slice(0, freeSlots(db.keywords)));
  const deleted = await db.get("keyword", fresh);
  const known = new Set(deleted.map(({ name }) => name));
  await change.edit(
    "keyword",
    deleted.map((record) => ({
      record,
      patch: {
        deletedAt: null,
        // A reset is an edit, which would beat the elevation of an account that never deleted the keyword.
        elevation: isLocalOnly(record) || isWithdrawn(record) ? record.elevation : DEFAULT_ELEVATION,
        tracked: tracked.has(record.name),
        parks: null,
      },
    })),
  );
  await change.create(
    "keyword",
    fresh.filter((name) => !known.has(name)).map((name) => newKeyword(name, tracked.has(name), now)),
  );
  return { untracked: fresh.filter((name) => !tracked.has(name)) };
}

export async function linkTags(change: Change, names: readonly string[]): Promise<void> {
  const stored = await change.db.get("tag", names);
  const known = new Set(stored.map(({ name }) => name));
  await change.editAll("tag", stored, { deletedAt: null });
  await change.create(
    "tag",
    names.filter((name) => !known.has(name)).map((name) => newTag(name, change.now)),
  );
}

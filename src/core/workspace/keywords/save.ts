import type { LiveKeyword } from "@/core/domain/ranking/keywords";
import { newKeyword } from "@/core/domain/records/new-records";
import type { Keyword, Patch } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";

import type { Change } from "../change";

export function liveKeyword({ db }: Change, name: string): LiveKeyword {
  const keyword = db.keywords.byName.get(name);
  if (!keyword) throw new Refusal(`@${name} no longer exists.`);
  return keyword;
}

/** Edits keywords by name. One that has no record yet gets one first, so that the edit is stamped like any other. */
export async function saveKeywords(change: Change, patches: ReadonlyMap<string, Patch<Keyword>>): Promise<void> {
  const stored = await change.db.get("keyword", [...patches.keys()]);
  const known = new Set(stored.map(({ name }) => name));
  const made = [...patches.keys()]
    .filter((name) => !known.has(name))
    .map((name) => newKeyword(name, false, change.now));
  await change.create("keyword", made);
  await change.edit(
    "keyword",
    [...stored, ...made].map((record) => ({ record, patch: patches.get(record.name) ?? {} })),
  );
}

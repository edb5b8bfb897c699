import sql from "sql-template-tag";

import { applyPatch } from "@/core/domain/merge/stamps";
import { freeSlots } from "@/core/domain/ranking/keywords";
import { newKeyword, newTag } from "@/core/domain/records/new-records";
import { normalName } from "@/core/domain/text/tokens";

import { carriedTags } from "../derived/keywords";
import { recordsWhere } from "../tables";
import type { Transaction } from "./transaction";

/**
 * Makes records for the keywords and tags that version 0.1.0 did not read in a text, or spelled otherwise. A respelled
 * keyword takes over what the old one learned. The old record stays, for devices that still run that version.
 */
export async function recordMissingNames(tx: Transaction): Promise<void> {
  const tags = await withoutRecord(tx, "tag", await carriedTags(tx));
  await tx.put(
    "tag",
    tags.map((name) => newTag(name, tx.now)),
  );

  const carried = [...tx.keywords.byName.values()].flatMap(({ name, onlyCarried }) => (onlyCarried ? name : []));
  const names = await withoutRecord(tx, "keyword", carried);
  if (names.length === 0) return;
  const live = await recordsWhere(tx, "keyword", sql`t.deletedAt IS NULL`);
  const respelled = new Map(live.map((record) => [normalName(record.name), record]));
  let slots = freeSlots(tx.keywords) - names.filter((name) => respelled.get(name)?.tracked).length;
  const keywords = names.map((name) => {
    const old = respelled.get(name);
    if (!old) return newKeyword(name, slots-- > 0, tx.now);
    const { elevation, tracked, parks, createdAt } = old;
    return applyPatch(newKeyword(name, tracked, tx.now), { elevation, parks, createdAt }, "automatic", tx.now);
  });
  await tx.put("keyword", keywords);
}

async function withoutRecord(tx: Transaction, table: "keyword" | "tag", names: string[]): Promise<string[]> {
  const recorded = new Set((await tx.get(table, names)).map(({ id }) => id));
  return names.filter((name) => !recorded.has(name));
}

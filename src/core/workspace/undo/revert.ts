import { batchesOf } from "@/core/db/engine/session";
import type { Synced } from "@/core/domain/records/records";
import { sameValue, stampName } from "@/core/domain/merge/stamps";

import type { Change } from "../change";
import type { Fields, Step } from "./steps";
import { importedToKeep, reinstateImported, withdrawImported } from "./undo-import";

/** Takes steps back with ordinary new writes, so an undo syncs. Gives how many edits it had to leave, in whole or part. */
export async function revert(change: Change, steps: readonly Step[]): Promise<number> {
  let skipped = 0;
  let spared = new Set<string>();
  const imported = steps.find((step) => step.kind === "import");
  for (const step of [...steps].reverse()) {
    if (step.kind === "withdraw") {
      await reinstateImported(change, step);
      continue;
    }
    if (step.kind === "import") {
      const kept = await importedToKeep(change, step, steps);
      spared = new Set([...kept, ...step.inAccount]);
      skipped += kept.size;
      continue;
    }
    if (step.kind === "spare") {
      spared = new Set(await step.pick(change.db));
      skipped += spared.size;
      continue;
    }
    if (step.kind === "create") {
      for (const ids of batchesOf(step.ids.filter((id) => !spared.has(id)))) {
        const live = (await change.db.get(step.table, ids)).filter(({ deletedAt }) => deletedAt === null);
        await change.editAll(step.table, live, { deletedAt: change.now });
      }
      continue;
    }
    for (const batch of batchesOf(step.edits.filter(({ id }) => !spared.has(id)))) {
      const stored = await change.db.get(
        step.table,
        batch.map(({ id }) => id),
      );
      const records = new Map(stored.map((record) => [record.id, record]));
      const edits = batch.flatMap(({ id, before, after, stamps }) => {
        const record = records.get(id);
        const patch = record ? stillRevertible(record, before, after) : {};
        if (Object.keys(patch).length < Object.keys(before).length) skipped++;
        return record ? { record, patch, stamps } : [];
      });
      await change.edit(step.table, edits, imported ? "automatic" : step.kind);
    }
  }
  if (imported) await withdrawImported(change, imported, steps, spared);
  await change.finish();
  return skipped;
}

/** The old values of the fields that still hold what was written. Fields that share a stamp go back together or not at all. */
function stillRevertible(record: Synced, before: Fields, after: Fields): Fields {
  const holds = (field: string): boolean =>
    field === "deletedAt"
      ? (record.deletedAt === null) === (after.deletedAt === null)
      : sameValue(record[field as keyof Synced], after[field]);
  if (record.deletedAt !== null && !("deletedAt" in after)) return {};
  const overwritten = Object.keys(after)
    .filter((field) => !holds(field))
    .map(stampName);
  return Object.fromEntries(Object.entries(before).filter(([field]) => !overwritten.includes(stampName(field))));
}

import type { Database } from "@/core/db/engine/database";
import { recordMissingNames } from "@/core/db/write/missing-names";
import { carriedThoughDeleted, copiesOfPurgedTasks } from "@/core/db/write/purge";
import type { Reader } from "@/core/db/engine/reader";
import { DAY_MS } from "@/core/domain/dates/due";
import type { Keyword, Tag, TextCopy } from "@/core/domain/records/records";
import { applyPatch } from "@/core/domain/merge/stamps";
import { reconcileSuccessors } from "@/core/workspace/repeats/reconcile";

/** Long enough for every part of a rename to arrive, and well within the 30 days before the server's purge. */
const CARRIED_FOR_MS = 7 * DAY_MS;

async function findLeftovers(db: Reader): Promise<[Keyword[], Tag[], TextCopy[]]> {
  const before = db.now - CARRIED_FOR_MS;
  return [
    await carriedThoughDeleted(db, "keyword", before),
    await carriedThoughDeleted(db, "tag", before),
    await copiesOfPurgedTasks(db),
  ];
}

/**
 * Settles what a purge would leave different from device to device. A deleted keyword or tag that a task still carries
 * is revived, so that it keeps its elevation, and copies of a purged task's text are deleted.
 * A repeat's successor is brought in line with its merged predecessor.
 * Only a device that has just pulled everything can tell. Gives whether it wrote anything.
 */
export function tidy(database: Database): Promise<boolean> {
  return database.write(async (tx) => {
    await reconcileSuccessors(tx);
    await recordMissingNames(tx);
    const [keywords, tags, copies] = await findLeftovers(tx);
    await tx.put(
      "keyword",
      keywords.map((record) => applyPatch(record, { deletedAt: null }, "edit", tx.now)),
    );
    await tx.put(
      "tag",
      tags.map((record) => applyPatch(record, { deletedAt: null }, "edit", tx.now)),
    );
    await tx.put(
      "textCopy",
      copies.map((record) => applyPatch(record, { deletedAt: tx.now }, "edit", tx.now)),
    );
    return tx.changed.size > 0;
  });
}

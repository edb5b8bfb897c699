import { purgeSyncedUpTo, revsOfSyncedDeletes } from "@/core/db/write/purge";
import { parseIsoInstant } from "@/core/domain/dates/iso-instant";

import { LINK } from "./state";
import type { SyncRun } from "./sync-run";
import { Page } from "./wire";

/**
 * Erases the deleted rows that the server has purged. A purge changes no revision, so no pull reports it. But it goes in
 * the order of revisions, so a binary search with pulls of one row finds how far it has come.
 */
export async function followServerPurge({ database, call }: SyncRun): Promise<void> {
  const [revs, { head }] = await database.read((db) => Promise.all([revsOfSyncedDeletes(db), db.local(LINK)]));
  async function isPurged(rev: string): Promise<boolean> {
    const since = new Date((parseIsoInstant(rev) ?? 1) - 1).toISOString();
    const [row] = (await call({ path: "/sync", query: { since, head: head ?? undefined, limit: 1 }, answer: Page }))
      .changes;
    return row?.rev === rev && row.purged === true;
  }

  let lastPurged: string | undefined;
  // The oldest first, since most days the answer for that one is no.
  for (let [low, high, index] = [0, revs.length, 0]; low < high; index = (low + high) >> 1) {
    const rev = revs[index] as string;
    if (await isPurged(rev)) [lastPurged, low] = [rev, index + 1];
    else high = index;
  }
  if (lastPurged) await database.write((tx) => purgeSyncedUpTo(tx, lastPurged));
}

import { isRejection, Unreachable } from "@/core/account/http";
import { countUnsent, tablesWithUnsent } from "@/core/db/queries/unsent";

import { type Batch, BATCH, batchAfter, closeBatch, openBatch, markRefused } from "./batch";
import { type RequestBody, wrap } from "./request-body";
import { Interrupted, type SyncRun } from "./sync-run";
import { LINK } from "./state";
import { Receipt } from "./wire";

/** Time for a request to leave before the thread is busy with the next. */
const HEAD_START_MS = 4;

const rowLimit = ({ batchSizes }: SyncRun): number => Math.min(batchSizes.batch.rows, batchSizes.packing.rows);

/** Sends all unsent changes. Gives whether the answers showed that there is nothing to pull. */
export async function push(run: SyncRun): Promise<boolean> {
  const { database, signal } = run;
  let isLevel = false;
  let done = 0;
  let total: number | null = null;
  let ahead: RequestBody | null = null;
  while (!signal.aborted) {
    const limit = rowLimit(run);
    const { parcel, isRepeat }: Due = ahead ? { parcel: ahead, isRepeat: false } : await due(run, limit);
    if (!parcel) return isLevel;
    const batch: Batch = parcel.batch;
    if (batch.changes.length >= limit) total ??= done + (await database.read(countUnsent)).rows;
    if (total !== null) run.report({ step: "sending", done, total });
    const [receipt, next]: [Receipt | null, RequestBody | null] = await Promise.all([
      send(run, parcel),
      total === null ? null : prepareAfter(run, batch),
    ]);
    // The link may have just turned out slower than the next batch needs.
    ahead = receipt && next && next.batch.changes.length <= run.batchSizes.batch.rows ? next : null;
    if (!receipt) continue;
    await database.write(async (tx) => {
      // The answer to a repeat tells how things stood at the first attempt.
      isLevel = (await closeBatch(tx, batch, receipt)) && !isRepeat;
      if (ahead) await tx.setLocal(BATCH, ahead.batch);
    });
    done += receipt.accepted.length;
  }
  throw new Interrupted();
}

interface Due {
  parcel: RequestBody | null;
  isRepeat: boolean;
}

/** The batch that was never answered, or else a new one. */
async function due({ database, newId, now, batchSizes }: SyncRun, limit: number): Promise<Due> {
  const [kept, hasUnsent] = await database.read(
    async (db) => [await db.local(BATCH), (await tablesWithUnsent(db)).length > 0] as const,
  );
  if (kept || !hasUnsent) return { parcel: kept && (await wrap(kept)), isRepeat: true };
  const batch = await database.write(async (tx) => {
    const opened = await openBatch(tx, newId(), limit);
    batchSizes.packing.took(opened?.changes.length ?? 0, now() - tx.now);
    return opened;
  });
  return { parcel: batch && (await wrap(batch)), isRepeat: false };
}

/** Makes the next batch while the server works on this one. */
async function prepareAfter(run: SyncRun, sent: Batch): Promise<RequestBody | null> {
  await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
  const batch = await run.database.read(async (db) => {
    const next = await batchAfter(db, sent, run.newId(), rowLimit(run));
    run.batchSizes.packing.took(next?.changes.length ?? 0, run.now() - db.now);
    return next;
  });
  return batch && wrap(batch);
}

/** Null if a change was refused and has been set aside. */
async function send(run: SyncRun, { batch, isSmall, seal }: RequestBody): Promise<Receipt | null> {
  const { database, batchSizes, now } = run;
  const body = seal((await database.read((db) => db.local(LINK))).head);
  const began = now();
  try {
    const receipt = await run.call({ method: "post", path: "/sync", ...body, answer: Receipt });
    if (!isSmall || batch.changes.length >= batchSizes.batch.rows)
      batchSizes.batch.took(batch.changes.length, now() - began);
    return receipt;
  } catch (error) {
    if (isRejection(error, "invalid_row")) {
      const refused = batch.changes[error.problem.index ?? -1];
      if (!refused) throw error;
      await database.write((tx) => markRefused(tx, refused, error.message));
      return null;
    }
    // Nothing of it was stored, and a delete made from now on must not wait behind it.
    if (isRejection(error, "storage_limit")) await database.write((tx) => tx.setLocal(BATCH, null));
    if (error instanceof Unreachable && error.tooMuch && !isSmall && batch.changes.length > 1) {
      batchSizes.batch.failedWith(batch.changes.length);
      const smaller = { batchId: run.newId(), changes: batch.changes.slice(0, batchSizes.batch.rows) };
      await database.write((tx) => tx.setLocal(BATCH, smaller));
    }
    throw error;
  }
}

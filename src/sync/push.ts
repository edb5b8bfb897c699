import { isRejection, Unreachable } from "@/account/http";
import { countUnsent, tablesWithUnsent } from "@/db/unsent";

import { type Batch, BATCH, batchAfter, closeBatch, openBatch, setAsideChange } from "./batch";
import { type Parcel, wrap } from "./parcel";
import { Interrupted, type Round } from "./round";
import { LINK } from "./state";
import { Receipt } from "./wire";

/** Time for a request to leave before the thread is busy with the next. */
const HEAD_START_MS = 4;

const rowLimit = ({ strides }: Round): number => Math.min(strides.batch.rows, strides.packing.rows);

/** Sends all unsent changes. Gives whether the answers showed that there is nothing to pull. */
export async function push(round: Round): Promise<boolean> {
  const { database, signal } = round;
  let isLevel = false;
  let done = 0;
  let total: number | null = null;
  let ahead: Parcel | null = null;
  while (!signal.aborted) {
    const limit = rowLimit(round);
    const { parcel, isRepeat }: Due = ahead ? { parcel: ahead, isRepeat: false } : await due(round, limit);
    if (!parcel) return isLevel;
    const batch: Batch = parcel.batch;
    if (batch.changes.length >= limit) total ??= done + (await database.read(countUnsent)).rows;
    if (total !== null) round.report({ step: "sending", done, total });
    const [receipt, next]: [Receipt | null, Parcel | null] = await Promise.all([
      send(round, parcel),
      total === null ? null : prepareAfter(round, batch),
    ]);
    // The link may have just turned out slower than the next batch needs.
    ahead = receipt && next && next.batch.changes.length <= round.strides.batch.rows ? next : null;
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
  parcel: Parcel | null;
  isRepeat: boolean;
}

/** The batch that was never answered, or else a new one. */
async function due({ database, newId, now, strides }: Round, limit: number): Promise<Due> {
  const [kept, hasUnsent] = await database.read(
    async (db) => [await db.local(BATCH), (await tablesWithUnsent(db)).length > 0] as const,
  );
  if (kept || !hasUnsent) return { parcel: kept && (await wrap(kept)), isRepeat: true };
  const batch = await database.write(async (tx) => {
    const opened = await openBatch(tx, newId(), limit);
    strides.packing.took(opened?.changes.length ?? 0, now() - tx.now);
    return opened;
  });
  return { parcel: batch && (await wrap(batch)), isRepeat: false };
}

/** Makes the next batch while the server works on this one. */
async function prepareAfter(round: Round, sent: Batch): Promise<Parcel | null> {
  await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
  const batch = await round.database.read(async (db) => {
    const next = await batchAfter(db, sent, round.newId(), rowLimit(round));
    round.strides.packing.took(next?.changes.length ?? 0, round.now() - db.now);
    return next;
  });
  return batch && wrap(batch);
}

/** Null if a change was refused and has been set aside. */
async function send(round: Round, { batch, isSmall, seal }: Parcel): Promise<Receipt | null> {
  const { database, strides, now } = round;
  const body = seal((await database.read((db) => db.local(LINK))).head);
  const began = now();
  try {
    const receipt = await round.call({ method: "post", path: "/sync", ...body, answer: Receipt });
    if (!isSmall || batch.changes.length >= strides.batch.rows) strides.batch.took(batch.changes.length, now() - began);
    return receipt;
  } catch (error) {
    if (isRejection(error, "invalid_row")) {
      const refused = batch.changes[error.problem.index ?? -1];
      if (!refused) throw error;
      await database.write((tx) => setAsideChange(tx, refused, error.message));
      return null;
    }
    // Nothing of it was stored, and a delete made from now on must not wait behind it.
    if (isRejection(error, "storage_limit")) await database.write((tx) => tx.setLocal(BATCH, null));
    if (error instanceof Unreachable && error.tooMuch && !isSmall && batch.changes.length > 1) {
      strides.batch.failedWith(batch.changes.length);
      const smaller = { batchId: round.newId(), changes: batch.changes.slice(0, strides.batch.rows) };
      await database.write((tx) => tx.setLocal(BATCH, smaller));
    }
    throw error;
  }
}

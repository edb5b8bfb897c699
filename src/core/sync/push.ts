import { type Call, isRejection, Unreachable } from "@/core/account/http";
import { countUnsent, tablesWithUnsent } from "@/core/db/queries/unsent";

import { type Batch, BATCH, closeBatch, markRefused, openBatch } from "./batch";
import { LINK } from "./state";
import { Interrupted, type SyncRun } from "./sync-run";
import { Receipt } from "./wire";

/** A batch this small fails for other reasons than its size. It is neither compressed nor split. */
const SMALL_BYTES = 8 * 1024;

/** Sends all unsent changes. Gives whether the answers showed that there is nothing to pull. */
export async function push(run: SyncRun): Promise<boolean> {
  const { database, signal, batchSizes } = run;
  let isUpToDate = false;
  let done = 0;
  let total: number | null = null;
  while (!signal.aborted) {
    const limit = Math.min(batchSizes.batch.rows, batchSizes.packing.rows);
    const [unanswered, tables] = await database.read((db) => Promise.all([db.local(BATCH), tablesWithUnsent(db)]));
    const batch = unanswered ?? (tables.length > 0 ? await newBatch(run, limit) : null);
    if (!batch) return isUpToDate;
    if (batch.changes.length >= limit) total ??= done + (await database.read(countUnsent)).rows;
    if (total !== null) run.report({ step: "sending", done, total });
    const receipt = await send(run, batch);
    if (!receipt) continue;
    // The answer to a batch that was sent again tells how things stood at the first attempt.
    isUpToDate = (await database.write((tx) => closeBatch(tx, batch, receipt, run.history))) && !unanswered;
    done += receipt.accepted.length;
  }
  throw new Interrupted();
}

function newBatch({ database, newId, now, batchSizes }: SyncRun, limit: number): Promise<Batch | null> {
  return database.write(async (tx) => {
    const batch = await openBatch(tx, newId(), limit);
    batchSizes.packing.took(batch?.changes.length ?? 0, now() - tx.now);
    return batch;
  });
}

async function bodyOf(json: object): Promise<Pick<Call<unknown>, "json" | "gzipped">> {
  const text = JSON.stringify(json);
  if (text.length <= SMALL_BYTES) return { json };
  // Import uses it too, and what two lazy parts both import statically is loaded at start.
  const { gzipSync, strToU8 } = await import("fflate");
  return { gzipped: gzipSync(strToU8(text), { level: 1 }) as Uint8Array<ArrayBuffer> };
}

/** Null if the server refused a change, which later batches then leave out. */
async function send(run: SyncRun, batch: Batch): Promise<Receipt | null> {
  const { database, batchSizes, now } = run;
  const { head } = await database.read((db) => db.local(LINK));
  const body = await bodyOf({ ...batch, head: head ?? undefined });
  const [rows, isLarge, began] = [batch.changes.length, body.gzipped !== undefined, now()];
  try {
    const receipt = await run.call({ method: "post", path: "/sync", ...body, answer: Receipt });
    if (isLarge || rows >= batchSizes.batch.rows) batchSizes.batch.took(rows, now() - began);
    return receipt;
  } catch (error) {
    if (isRejection(error, "invalid_row")) {
      await database.write((tx) => markRefused(tx, batch, error));
      return null;
    }
    // Nothing of it was stored, and a delete made from now on must not wait behind it.
    if (isRejection(error, "storage_limit")) await database.write((tx) => tx.setLocal(BATCH, null));
    if (error instanceof Unreachable && error.tooMuch && isLarge && rows > 1) {
      batchSizes.batch.failedWith(rows);
      const smaller = { batchId: run.newId(), changes: batch.changes.slice(0, batchSizes.batch.rows) };
      await database.write((tx) => tx.setLocal(BATCH, smaller));
    }
    throw error;
  }
}

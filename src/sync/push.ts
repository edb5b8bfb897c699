import { type Call, isRejection, Unreachable } from "@/account/http";
import { nextTurn } from "@/db/turns";
import { countUnsent, tablesWithUnsent } from "@/db/unsent";

import { type Batch, BATCH, closeBatch, openBatch, setAsideChange } from "./batch";
import { Interrupted, type Round } from "./round";
import { LINK } from "./state";
import { Receipt } from "./wire";

/** A batch this small fails for other reasons than its size. It is neither compressed nor split. */
const SMALL_BYTES = 8 * 1024;
const GZIP_STEP_BYTES = 256 * 1024;

/** Sends all unsent changes. Gives whether the answers showed that there is nothing to pull. */
export async function push(round: Round): Promise<boolean> {
  const { database, strides, signal } = round;
  let isLevel = false;
  let done = 0;
  let total: number | null = null;
  while (!signal.aborted) {
    const [kept, hasUnsent] = await database.read(
      async (db) => [await db.local(BATCH), (await tablesWithUnsent(db)).length > 0] as const,
    );
    const limit = Math.min(strides.batch.rows, strides.packing.rows);
    const batch = kept ?? (hasUnsent ? await pack(round, limit) : null);
    if (!batch) return isLevel;
    if (batch.changes.length >= limit) total ??= done + (await database.read(countUnsent)).rows;
    if (total !== null) round.report({ step: "sending", done, total });
    const receipt = await send(round, batch);
    if (!receipt) continue;
    // The answer to a repeat tells how things stood at the first attempt.
    isLevel = (await database.write((tx) => closeBatch(tx, batch, receipt))) && !kept;
    done += receipt.accepted.length;
  }
  throw new Interrupted();
}

function pack({ database, newId, now, strides }: Round, limit: number): Promise<Batch | null> {
  return database.write(async (tx) => {
    const batch = await openBatch(tx, newId(), limit);
    strides.packing.took(batch?.changes.length ?? 0, now() - tx.now);
    return batch;
  });
}

/** Null if a change was refused and has been set aside. */
async function send(round: Round, batch: Batch): Promise<Receipt | null> {
  const { database, strides, now } = round;
  const { head } = await database.read((db) => db.local(LINK));
  const json = { ...batch, head: head ?? undefined };
  const text = JSON.stringify(json);
  const isSmall = text.length <= SMALL_BYTES;
  const body: Pick<Call<Receipt>, "json" | "gzipped"> = isSmall ? { json } : { gzipped: await gzip(text) };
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

/** In steps, with a pause after each, since it runs on the thread that takes input. */
async function gzip(text: string): Promise<Uint8Array<ArrayBuffer>> {
  // Import uses it too, and what two lazy parts both import statically is loaded at start.
  const { Gzip, strToU8 } = await import("fflate");
  const bytes = strToU8(text);
  const parts: Uint8Array[] = [];
  const stream = new Gzip({ level: 1 }, (part) => parts.push(part));
  for (let start = 0; start < bytes.length; start += GZIP_STEP_BYTES) {
    if (start > 0) await nextTurn();
    stream.push(bytes.subarray(start, start + GZIP_STEP_BYTES), start + GZIP_STEP_BYTES >= bytes.length);
  }
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  parts.reduce((offset, part) => (whole.set(part, offset), offset + part.length), 0);
  return whole;
}

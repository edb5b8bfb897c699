import type { Call } from "@/core/account/http";
import type { Database } from "@/core/db/engine/database";
import type { Transaction } from "@/core/db/write/transaction";
import { yieldToEventLoop } from "@/core/db/engine/time-slicer";
import type { Instant } from "@/core/domain/records/records";
import type { History } from "@/core/workspace/undo/history";

import { type Link, LINK } from "./state";
import type { Progress } from "./status";
import { BatchSize } from "./batch-size";

/** What a device has learned of its own speed and its link's. */
export class BatchSizes {
  /** Rows in one piece of work, which the screen's reads and the person's edits wait behind, for each kind of work. */
  readonly storing = new BatchSize({ initialRows: 400, minRows: 400, maxRows: 2000, targetMs: 80 });
  readonly marking = new BatchSize({ initialRows: 1000, minRows: 100, maxRows: 20_000, targetMs: 60 });
  readonly packing = new BatchSize({ initialRows: 500, minRows: 400, maxRows: 2000, targetMs: 60 });
  /** Rows in one request, which has to fit the timeout. */
  readonly page = new BatchSize({ initialRows: 2000, minRows: 1, maxRows: 2000, targetMs: 4000 });
  readonly batch = new BatchSize({ initialRows: 1000, minRows: 1, maxRows: 2000, targetMs: 4000 });
}

/** What the steps of one sync share. */
export interface SyncRun {
  database: Database;
  history: History;
  now: () => Instant;
  newId: () => string;
  /** Set when the sync is to end at its next pause. */
  signal: AbortSignal;
  batchSizes: BatchSizes;
  call: <Answer>(call: Call<Answer>) => Promise<Answer>;
  /** How many rows the account holds. */
  countRows: () => Promise<number>;
  report: (progress: Progress) => void;
}

export class Interrupted extends Error {
  override readonly name = "Interrupted";
}

/** Some rows, and what to do with a range of them. */
export interface Rows {
  count: number;
  work: (tx: Transaction, start: number, end: number) => Promise<void>;
}

/**
 * Works through rows in pieces that are short enough to leave the app usable. A commit rewrites every index page that
 * its rows touched, which is most of them, so pieces share a transaction until something else waits for the database.
 */
export async function inPieces(
  { database, now, signal }: SyncRun,
  batchSize: BatchSize,
  lists: readonly Rows[],
): Promise<void> {
  const left = lists.filter(({ count }) => count > 0);
  let start = 0;
  async function doPiece(tx: Transaction, { count, work }: Rows): Promise<void> {
    const [end, began] = [Math.min(count, start + batchSize.rows), now()];
    await work(tx, start, end);
    await tx.written();
    batchSize.took(end - start, now() - began);
    start = end < count ? end : 0;
    if (end === count) left.shift();
  }

  while (left.length > 0) {
    if (signal.aborted) throw new Interrupted();
    await database.write(async (tx) => {
      do await doPiece(tx, left[0] as Rows);
      while (left.length > 0 && !database.isAwaited && !signal.aborted);
    });
    if (left.length > 0) await yieldToEventLoop();
  }
}

export async function updateLink(tx: Transaction, changes: Partial<Link>): Promise<void> {
  await tx.setLocal(LINK, { ...(await tx.local(LINK)), ...changes });
}

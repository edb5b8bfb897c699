import type { Call } from "@/account/http";
import type { Database } from "@/db/database";
import type { Transaction } from "@/db/transaction";
import { nextTurn } from "@/db/turns";
import type { Instant } from "@/domain/records";

import { type Link, LINK } from "./state";
import type { Progress } from "./status";
import { Stride } from "./stride";

/** What a device has learned of its own speed and its link's. */
export class Strides {
  /** Rows in one piece of work, which the screen's reads and the person's edits wait behind, for each kind of work. */
  readonly storing = new Stride(400, 2000, 80, 400);
  readonly marking = new Stride(1000, 20_000, 60, 100);
  readonly packing = new Stride(500, 2000, 60, 400);
  /** Rows in one request, which has to fit the timeout. */
  readonly page = new Stride(2000, 2000, 4000);
  readonly batch = new Stride(1000, 2000, 4000);
}

/** What the steps of one sync share. */
export interface Round {
  database: Database;
  now: () => Instant;
  newId: () => string;
  /** Set when the sync is to end at its next pause. */
  signal: AbortSignal;
  strides: Strides;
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
  { database, now, signal }: Round,
  stride: Stride,
  lists: readonly Rows[],
): Promise<void> {
  const left = lists.filter(({ count }) => count > 0);
  let start = 0;
  async function doPiece(tx: Transaction, { count, work }: Rows): Promise<void> {
    const [end, began] = [Math.min(count, start + stride.rows), now()];
    await work(tx, start, end);
    await tx.written();
    stride.took(end - start, now() - began);
    start = end < count ? end : 0;
    if (end === count) left.shift();
  }

  while (left.length > 0) {
    if (signal.aborted) throw new Interrupted();
    await database.write(async (tx) => {
      do await doPiece(tx, left[0] as Rows);
      while (left.length > 0 && !database.isAwaited && !signal.aborted);
    });
    if (left.length > 0) await nextTurn();
  }
}

export async function updateLink(tx: Transaction, changes: Partial<Link>): Promise<void> {
  await tx.setLocal(LINK, { ...(await tx.local(LINK)), ...changes });
}

import type { Call } from "@/account/http";
import type { Database } from "@/db/database";
import type { Transaction } from "@/db/transaction";
import type { Instant } from "@/domain/records";

import { type Link, LINK } from "./state";
import type { Progress } from "./status";
import { breathe, Stride } from "./stride";

/** What a device has learned of its own speed and its link's. */
export class Strides {
  /**
   * Rows in one transaction, which the screen's reads and the person's edits wait behind, for each kind of work.
   * Each commit also costs a flush and a redraw, so much smaller ones would only make a slow device slower.
   */
  readonly storing = new Stride(400, 2000, 150, 400);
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

/** Works through `count` rows in transactions that are short enough to leave the app usable. */
export async function inPieces(
  { database, now, signal }: Round,
  stride: Stride,
  count: number,
  work: (tx: Transaction, start: number, end: number) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < count;) {
    if (start > 0) await breathe();
    if (signal.aborted) throw new Interrupted();
    const end = Math.min(count, start + stride.rows);
    // Timed from the start of the transaction, so that waiting behind the screen's reads does not count.
    const began = await database.write((tx) => work(tx, start, end).then(() => tx.now));
    stride.took(end - start, now() - began);
    start = end;
  }
}

export async function updateLink(tx: Transaction, changes: Partial<Link>): Promise<void> {
  await tx.setLocal(LINK, { ...(await tx.local(LINK)), ...changes });
}

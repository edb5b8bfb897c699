import type { LocalValue } from "@/core/db/engine/local-values";
import type { Reader } from "@/core/db/engine/reader";
import type { Transaction } from "@/core/db/write/transaction";
import {
  forgetDeletes,
  markMissing,
  markStored,
  setBases,
  tablesWithUnsent,
  unsentDeletes,
  unsentRecords,
} from "@/core/db/queries/unsent";
import type { Synced, Table } from "@/core/domain/records/records";
import { type Base, baseOf, type Typed } from "@/core/domain/merge/stamps";

import { receive } from "./receive";
import { updateLink } from "./sync-run";
import { LINK, REFUSED_ROWS } from "./state";
import { byTable, type Receipt, toPurgedUpload, toUpload, type Upload } from "./wire";

export interface Batch {
  batchId: string;
  changes: Upload[];
}

/** The batch that has been sent and not answered. It is sent again unchanged, so that it is stored once. */
export const BATCH: LocalValue<Batch | null> = { key: "sync.batch", initial: null };

/** Long notes end a batch early, far below the server's limit of 16 MB. */
const MOST_CHARACTERS = 1_000_000;

/** A batch's changes as they are gathered. */
class Gathering {
  readonly changes: Upload[] = [];
  private characters = 0;

  get isTooLong(): boolean {
    return this.characters > MOST_CHARACTERS;
  }

  add(table: Table, records: readonly Synced[]): void {
    for (const record of records) {
      if (this.isTooLong) return;
      const { text = "", notes = "", value = "" } = record as Typed & { value?: string };
      this.characters += text.length + notes.length + value.length;
      this.changes.push(toUpload(table, record));
    }
  }
}

/** Gathers unsent changes, and keeps them as the batch. Null if there are none. */
export async function openBatch(tx: Transaction, batchId: string, limit: number): Promise<Batch | null> {
  const refusedRows = await tx.local(REFUSED_ROWS);
  const gathering = new Gathering();
  const { changes } = gathering;
  for (const table of await tablesWithUnsent(tx)) {
    if (changes.length >= limit || gathering.isTooLong) break;
    const refused = refusedRows
      .filter((row) => row.table === table)
      .map(({ id, updatedAt }): [string, number] => [id, updatedAt]);
    gathering.add(table, await unsentRecords(tx, table, limit - changes.length, refused));
    changes.push(...(await unsentDeletes(tx, table, limit - changes.length)).map(toPurgedUpload));
  }
  if (changes.length === 0) return null;
  await tx.setLocal(BATCH, { batchId, changes });
  return { batchId, changes };
}

/**
 * The records that come after those of a batch that is still on its way, in the same table. It has none of that batch's,
 * whose revisions are about to change. Null where `openBatch` must do it.
 */
export async function batchAfter(db: Reader, sent: Batch, batchId: string, limit: number): Promise<Batch | null> {
  const table = sent.changes.at(-1)?.table;
  if (!table || (await db.local(REFUSED_ROWS)).length > 0) return null;
  const onTheirWay = new Set(sent.changes.flatMap((change) => (change.table === table ? change.id : [])));
  const following = await unsentRecords(db, table, limit, [], onTheirWay.size);
  const gathering = new Gathering();
  gathering.add(
    table,
    following.filter(({ id }) => !onTheirWay.has(id)),
  );
  return gathering.changes.length > 0 ? { batchId, changes: gathering.changes } : null;
}

/** Takes in the server's answer. Gives whether the device now has all that the server has. */
export async function closeBatch(tx: Transaction, batch: Batch, receipt: Receipt): Promise<boolean> {
  const sentByTable = byTable(batch.changes);
  for (const [table, accepted] of byTable(receipt.accepted)) {
    const sent = new Map(sentByTable.get(table)?.map((change) => [change.id, change]));
    const isPurged = ({ id }: { id: string }): boolean => sent.get(id)?.purged === true;
    await forgetDeletes(
      tx,
      table,
      accepted.filter(isPurged).map(({ id }) => id),
    );
    const changedSince = await markStored(
      tx,
      table,
      accepted.map(({ id, rev }) => [id, rev, Date.parse(sent.get(id)?.updatedAt as string) || 0]),
    );
    await setBases(
      tx,
      table,
      changedSince.map((id): [string, Base] => [id, baseOf({ stamps: {}, ...(sent.get(id) as Partial<Synced>) })]),
    );
  }
  for (const [table, missing] of byTable(receipt.missing)) {
    await markMissing(
      tx,
      table,
      missing.map(({ id }) => id),
    );
  }
  await receive(tx, receipt.conflicts);
  await tx.setLocal(BATCH, null);

  const { cursor } = await tx.local(LINK);
  const isLevel = cursor === receipt.cursorBefore;
  await updateLink(tx, { head: receipt.head, cursor: isLevel ? receipt.cursorAfter : cursor });
  return isLevel;
}

/** The server wrote nothing of the batch because of one change, so the rest can go without it. */
export async function markRefused(
  tx: Transaction,
  { table, id, purged, updatedAt }: Upload,
  reason: string,
): Promise<void> {
  await tx.setLocal(BATCH, null);
  // A server can hold no row under an id or a time that it refuses, so there is nothing there to delete.
  if (purged === true) return forgetDeletes(tx, table, [id]);
  const others = (await tx.local(REFUSED_ROWS)).filter((row) => row.table !== table || row.id !== id);
  await tx.setLocal(REFUSED_ROWS, [...others, { table, id, updatedAt: Date.parse(updatedAt as string), reason }]);
}

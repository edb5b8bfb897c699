import type { Rejection } from "@/core/account/http";
import type { LocalValue } from "@/core/db/engine/local-values";
import { sendHistoryOf } from "@/core/db/write/local-only";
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
import { parseIsoInstant } from "@/core/domain/dates/iso-instant";
import { FIELDS, type Instant, type Synced } from "@/core/domain/records/records";
import { type Base, baseOf, type Typed } from "@/core/domain/merge/stamps";
import type { History } from "@/core/workspace/undo/history";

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

function typedLength(record: Synced): number {
  const { text = "", notes = "", value = "" } = record as Typed & { value?: string };
  return text.length + notes.length + value.length;
}

/** 0 for a purged row, which has none. */
const updatedAtOf = (sent: Upload | undefined): Instant => parseIsoInstant(String(sent?.updatedAt)) ?? 0;

/** Gathers unsent changes, and keeps them as the batch. Null if there are none. */
export async function openBatch(tx: Transaction, batchId: string, limit: number): Promise<Batch | null> {
  const refusedRows = await tx.local(REFUSED_ROWS);
  const changes: Upload[] = [];
  const restored: string[] = [];
  let characters = 0;
  for (const table of await tablesWithUnsent(tx)) {
    if (changes.length >= limit || characters > MOST_CHARACTERS) break;
    const refused = refusedRows
      .filter((row) => row.table === table)
      .map(({ id, updatedAt }): [string, number] => [id, updatedAt]);
    for (const record of await unsentRecords(tx, table, limit - changes.length, refused)) {
      if (characters > MOST_CHARACTERS) break;
      characters += typedLength(record);
      changes.push(toUpload(table, record));
      // Only a task with a base can have been restored, and so have local-only history to send.
      if (table === "task" && record.rev === null && record.base !== null) restored.push(record.id);
    }
    changes.push(...(await unsentDeletes(tx, table, limit - changes.length)).map(toPurgedUpload));
  }
  if (changes.length === 0) return null;
  await sendHistoryOf(tx, restored);
  await tx.setLocal(BATCH, { batchId, changes });
  return { batchId, changes };
}

/** Takes in the server's answer. Gives whether the device now has all that the server has. */
export async function closeBatch(tx: Transaction, batch: Batch, receipt: Receipt, history: History): Promise<boolean> {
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
      accepted.map(({ id, rev }) => [id, rev, updatedAtOf(sent.get(id))]),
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
  await receive(tx, receipt.conflicts, history);
  await tx.setLocal(BATCH, null);

  const { cursor } = await tx.local(LINK);
  const isUpToDate = cursor === receipt.cursorBefore;
  await updateLink(tx, { head: receipt.head, cursor: isUpToDate ? receipt.cursorAfter : cursor });
  return isUpToDate;
}

/** The change that the server named. If it does not know that table or choice, it would refuse all others with it too. */
function refusedChanges({ changes }: Batch, { problem: { index = -1, field } }: Rejection): Upload[] {
  const named = changes[index];
  if (!named) return [];
  if (!field || (field !== "table" && FIELDS[named.table].get(field)?.type !== "choice")) return [named];
  return changes.filter((change) => change.table === named.table && change[field] === named[field]);
}

/** The server wrote nothing of the batch because of one change, so the rest can go without it. */
export async function markRefused(tx: Transaction, batch: Batch, rejection: Rejection): Promise<void> {
  const changes = refusedChanges(batch, rejection);
  const table = changes[0]?.table;
  if (!table) throw rejection;
  await tx.setLocal(BATCH, null);
  // A server can hold no row under an id or a time that it refuses, so there is nothing there to delete.
  await forgetDeletes(
    tx,
    table,
    changes.flatMap(({ id, purged }) => (purged ? id : [])),
  );
  const ids = new Set(changes.map(({ id }) => id));
  const others = (await tx.local(REFUSED_ROWS)).filter((row) => row.table !== table || !ids.has(row.id));
  const verdict = { table, reason: rejection.message, schema: rejection.problem.schema };
  const refused = changes.flatMap((sent) =>
    sent.purged ? [] : { ...verdict, id: sent.id, updatedAt: updatedAtOf(sent) },
  );
  await tx.setLocal(REFUSED_ROWS, [...others, ...refused]);
}

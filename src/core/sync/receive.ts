import { purgeCutoff, purgeDeleted } from "@/core/db/write/purge";
import type { Transaction } from "@/core/db/write/transaction";
import { forgetDeletes, type UnsentDelete, unsentDeletesById } from "@/core/db/queries/unsent";
import { derivedId } from "@/core/domain/merge/derived-id";
import { type LostText, mergeRecords, outlivesPurge } from "@/core/domain/merge/merge";
import { newRecord } from "@/core/domain/records/new-records";
import {
  DEFAULTS,
  type Instant,
  type Records,
  type Synced,
  type Table,
  type TextCopy,
} from "@/core/domain/records/records";
import { fromWire } from "@/core/domain/records/wire-form";

import { byTable, type ServerRow } from "./wire";

/** Takes in rows from the server, from a pull or from a push's conflicts. */
export async function receive(tx: Transaction, rows: readonly ServerRow[]): Promise<void> {
  const copies: TextCopy[] = [];
  let dropsAny = false;
  for (const [table, received] of byTable(rows)) {
    const ids = received.map(({ id }) => id);
    const stored = new Map((await tx.get(table, ids)).map((record) => [record.id, record]));
    const deletes = new Map((await unsentDeletesById(tx, table, ids)).map((unsent) => [unsent.id, unsent]));
    const records: Records[Table][] = [];
    for (const row of received) {
      const local = stored.get(row.id);
      if (row.purged === true) {
        if (local) records.push(afterPurge(local, row.rev, tx.now));
        dropsAny ||= local !== undefined;
      } else if (local?.rev !== row.rev) {
        const remote = fromWire(table, row, row.rev);
        const unsent = local ?? withDelete(remote, deletes.get(row.id));
        const { record, lost } = unsent?.pending ? mergeRecords(unsent, remote, tx.now) : { record: remote, lost: [] };
        records.push(record);
        for (const text of lost) copies.push(copyOf(row.id, text));
      }
    }
    await tx.put(table, records);
    await forgetDeletes(tx, table, [...deletes.keys()]);
  }
  await keepCopies(tx, copies);
  if (dropsAny) await purgeDeleted(tx);
}

/** A record that is to be dropped is marked as deleted long ago, for the device's own purge to erase. */
function afterPurge<R extends Synced>(local: R, rev: string, now: Instant): R {
  if (outlivesPurge(local, rev)) return { ...local, rev, base: null };
  return { ...local, rev, base: null, pending: false, deletedAt: purgeCutoff(now) - 1 };
}

/** Stands in for a record that was purged here before its delete was sent. */
function withDelete<R extends Synced>(remote: R, unsent: UnsentDelete | undefined): R | undefined {
  if (!unsent) return undefined;
  const { deletedAt, rev } = unsent;
  const base = rev === remote.rev ? { stamps: remote.stamps } : null;
  return { ...remote, deletedAt, updatedAt: deletedAt, stamps: { ...remote.stamps, deletedAt }, pending: true, base };
}

/** The id is derived, so devices that settle the same clash make the same copy. */
function copyOf(taskId: string, { field, value, typedAt }: LostText): TextCopy {
  const id = derivedId(JSON.stringify(["textCopy", taskId, field, value, typedAt]));
  return { ...newRecord(id, typedAt), ...DEFAULTS.textCopy, taskId, field, value, createdAt: typedAt };
}

/** A copy that exists already may have been dismissed, and stays so. */
async function keepCopies(tx: Transaction, copies: readonly TextCopy[]): Promise<void> {
  const stored = await tx.get(
    "textCopy",
    copies.map(({ id }) => id),
  );
  const known = new Set(stored.map(({ id }) => id));
  await tx.put(
    "textCopy",
    copies.filter(({ id }) => !known.has(id)),
  );
}

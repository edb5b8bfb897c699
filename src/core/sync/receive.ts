import { dropHistoryOf } from "@/core/db/write/local-only";
import { purgeById } from "@/core/db/write/purge";
import type { Transaction } from "@/core/db/write/transaction";
import { forgetDeletes, type UnsentDelete, unsentDeletesById } from "@/core/db/queries/unsent";
import { parseIsoInstant } from "@/core/domain/dates/iso-instant";
import { mergeRecords, outlivesPurge } from "@/core/domain/merge/merge";
import { copyOf } from "@/core/domain/merge/text-copy";
import { isLocalOnly, isWithdrawn, WITHDRAWN_AT } from "@/core/domain/merge/withdrawn";
import type { Records, Synced, Table, TextCopy } from "@/core/domain/records/records";
import { fromWire } from "@/core/domain/records/wire-form";
import { noteReceivedRepeats, type ReceivedTask } from "@/core/workspace/repeats/reconcile";
import type { History } from "@/core/workspace/undo/history";

import { LINK } from "./state";
import { byTable, type ServerRow } from "./wire";

/** Takes in rows from the server, from a pull or from a push's conflicts. */
export async function receive(tx: Transaction, rows: readonly ServerRow[], history: History): Promise<void> {
  const isJoining = rows.length > 0 && (await tx.local(LINK)).isJoining === true;
  const copies: TextCopy[] = [];
  const dropped: ServerRow[] = [];
  const replacedTasks: string[] = [];
  const changedTasks: ReceivedTask[] = [];
  for (const [table, received] of byTable(rows)) {
    const ids = received.map(({ id }) => id);
    const stored = new Map((await tx.get(table, ids)).map((record) => [record.id, record]));
    const deletes = new Map((await unsentDeletesById(tx, table, ids)).map((unsent) => [unsent.id, unsent]));
    const records: Records[Table][] = [];
    for (const row of received) {
      const { id, rev } = row;
      const local = stored.get(id);
      // A task that was deleted outside the account may have been purged here since.
      if (table === "task" && (local ? isLocalOnly(local) : isJoining)) replacedTasks.push(id);
      if (row.purged === true) {
        if (!local) continue;
        const stays = outlivesPurge(local, { rev, deletedAt: parseIsoInstant(String(row.deletedAt)) ?? 0 }, isJoining);
        // Deleting it first takes it out of all that is derived.
        records.push({ ...local, rev, base: null, ...(!stays && { pending: false, deletedAt: WITHDRAWN_AT }) });
        if (!stays) dropped.push(row);
      } else if (local?.rev !== rev) {
        const remote = fromWire(table, row, rev);
        const unsent = local ?? withDelete(remote, deletes.get(id));
        const { record, lost } = unsent?.pending ? mergeRecords(unsent, remote, tx.now) : { record: remote, lost: [] };
        if (unsent?.pending && remote.deletedAt === null) history.foundInAccount(id);
        records.push(record);
        if (table === "task" && local && !isLocalOnly(local))
          changedTasks.push({ local, remote, merged: record } as ReceivedTask);
        for (const text of lost) copies.push(copyOf(id, text));
      }
    }
    await tx.put(table, records);
    await forgetDeletes(tx, table, [...deletes.keys()]);
  }
  await dropHistoryOf(tx, replacedTasks);
  await keepCopies(tx, [...copies, ...(await noteReceivedRepeats(tx, changedTasks))]);
  for (const [table, gone] of byTable(dropped))
    await purgeById(
      tx,
      table,
      gone.map(({ id }) => id),
    );
}

/** Stands in for a record that was purged here before its delete was sent. */
function withDelete<R extends Synced>(remote: R, unsent: UnsentDelete | undefined): R | undefined {
  if (!unsent) return undefined;
  const { deletedAt, rev } = unsent;
  const base = rev === remote.rev ? { stamps: remote.stamps } : null;
  return { ...remote, deletedAt, updatedAt: deletedAt, stamps: { ...remote.stamps, deletedAt }, pending: true, base };
}

/** A copy that exists already may have been dismissed, and stays so. */
async function keepCopies(tx: Transaction, copies: readonly TextCopy[]): Promise<void> {
  const stored = await tx.get(
    "textCopy",
    copies.map(({ id }) => id),
  );
  const known = new Set(stored.filter((copy) => !isLocalOnly(copy) && !isWithdrawn(copy)).map(({ id }) => id));
  await tx.put(
    "textCopy",
    copies.filter(({ id }) => !known.has(id)),
  );
}

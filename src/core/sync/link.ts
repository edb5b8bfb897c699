import { ownerOf, SIGNED_IN } from "@/core/account/state";
import { eraseRecords, holdsNoRecords } from "@/core/db/write/contents";
import { keepDeletedLocal, unsentDeleteKeys } from "@/core/db/write/local-only";
import { TABLES } from "@/core/domain/records/records";
import type { Transaction } from "@/core/db/write/transaction";
import { lastRowNumber } from "@/core/db/write/bulk";
import { markDeletesUnsynced, markUnsynced } from "@/core/db/queries/unsent";
import type { Workspace } from "@/core/workspace/workspace";

import { BATCH } from "./batch";
import { inPieces, type SyncRun, updateLink } from "./sync-run";
import { DELETES_BEFORE_LEAVING, LAST_SYNCED, type Link, LINK, REFUSED_ROWS } from "./state";

/** The answers to the merge prompt that lead to a sync. Neither removes anything from the server. */
export type MergeChoice = "merge" | "use-account";

/** Lets the workspace sync with the signed-in account. With the account that it last synced with, it carries on. */
export async function approveLink(tx: Transaction, workspace: Workspace, choice: MergeChoice): Promise<void> {
  const who = await tx.local(SIGNED_IN);
  if (!who || who.approved) return;
  await tx.setLocal(SIGNED_IN, { ...who, approved: true });
  if (choice === "use-account") {
    await eraseRecords(tx);
    tx.afterCommit.push(() => workspace.history.clear());
  }
  if (choice === "use-account" || (await tx.local(LINK)).owner !== ownerOf(who)) {
    await tx.setLocal(LAST_SYNCED, null);
    await tx.setLocal(DELETES_BEFORE_LEAVING, []);
    await restartLink(tx, { owner: ownerOf(who), stage: "new-owner" });
  } else tx.afterCommit.push(() => workspace.history.rejoinedAccount());
  await beginJoining(tx);
}

/** Whether the link is to another account than the signed-in one. A server that has moved still has the same accounts. */
export async function isLinkedElsewhere(db: Pick<Transaction, "local">): Promise<boolean> {
  const [who, { owner }] = await Promise.all([db.local(SIGNED_IN), db.local(LINK)]);
  return who !== null && owner !== null && !owner.endsWith(ownerOf({ ...who, address: "" }));
}

/** Joining deletes nothing from an account, and sends it nothing that was deleted outside it. */
export async function beginJoining(tx: Transaction): Promise<void> {
  const { stage, cursor } = await tx.local(LINK);
  const keptAny = await keepDeletedLocal(tx, await tx.local(DELETES_BEFORE_LEAVING), stage !== "new-owner");
  await tx.setLocal(DELETES_BEFORE_LEAVING, []);
  // A pull from the beginning brings the account's version of those rows.
  await updateLink(tx, { isJoining: !(await holdsNoRecords(tx)), cursor: keptAny ? null : cursor });
}

/** Call it before anything that may sign the person out. */
export async function prepareToLeave(tx: Transaction): Promise<void> {
  if ((await tx.local(SIGNED_IN))?.approved) await tx.setLocal(DELETES_BEFORE_LEAVING, await unsentDeleteKeys(tx));
}

/** Forgets the cursor, the head and the batch. */
export async function restartLink(tx: Transaction, start: Partial<Link> & Pick<Link, "stage">): Promise<void> {
  await updateLink(tx, { cursor: null, head: null, received: 0, ...start });
  await tx.setLocal(BATCH, null);
  await tx.setLocal(REFUSED_ROWS, []);
}

/** Marks every record as unsent. The first pull then clears those that the server turns out to have. */
export async function detach(run: SyncRun, stage: Link["stage"]): Promise<void> {
  for (const table of TABLES) {
    const last = await run.database.read((db) => lastRowNumber(db, table));
    if (last > run.batchSizes.marking.rows) run.report({ step: "preparing", done: 0, total: null });
    await inPieces(run, run.batchSizes.marking, [
      { count: last, work: (tx, start, end) => markUnsynced(tx, table, start, end, stage === "put-back") },
    ]);
  }
  await run.database.write(async (tx) => {
    await markDeletesUnsynced(tx);
    await updateLink(tx, { stage: "first-pull" });
  });
}

import { ownerOf, SIGNED_IN } from "@/account/state";
import { eraseRecords } from "@/db/contents";
import { TABLES } from "@/db/tables";
import type { Transaction } from "@/db/transaction";
import { lastRowNumber } from "@/db/bulk";
import { markDeletesUnsynced, markUnsynced } from "@/db/unsent";
import type { Workspace } from "@/workspace/workspace";

import { BATCH } from "./batch";
import { inPieces, type Round, updateLink } from "./round";
import { LAST_SYNCED, type Link, LINK, SET_ASIDE } from "./state";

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
  } else if ((await tx.local(LINK)).owner === ownerOf(who)) return;
  await tx.setLocal(LAST_SYNCED, null);
  await restartLink(tx, { owner: ownerOf(who), stage: "new-owner" });
}

/** Forgets the cursor, the head and the batch. */
export async function restartLink(tx: Transaction, start: Partial<Link> & Pick<Link, "stage">): Promise<void> {
  await updateLink(tx, { cursor: null, head: null, received: 0, ...start });
  await tx.setLocal(BATCH, null);
  await tx.setLocal(SET_ASIDE, []);
}

/** Marks every record as unsent. The first pull then clears those that the server turns out to have. */
export async function detach(round: Round, stage: Link["stage"]): Promise<void> {
  for (const table of TABLES) {
    const last = await round.database.read((db) => lastRowNumber(db, table));
    if (last > round.strides.marking.rows) round.report({ step: "preparing", done: 0, total: null });
    await inPieces(round, round.strides.marking, [
      { count: last, work: (tx, start, end) => markUnsynced(tx, table, start, end, stage === "put-back") },
    ]);
  }
  await round.database.write(async (tx) => {
    await markDeletesUnsynced(tx);
    await updateLink(tx, { stage: "first-pull" });
  });
}

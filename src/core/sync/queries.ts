import { SIGNED_IN } from "@/core/account/state";
import { TABLES } from "@/core/domain/records/records";
import { countLiveTasks } from "@/core/db/write/contents";
import { topicOf } from "@/core/db/write/transaction";
import { countUnsent } from "@/core/db/queries/unsent";
import { localValueQuery, type Query } from "@/core/workspace/query";

import { LAST_SYNCED, LINK, REFUSED_ROWS, type RefusedRow } from "./state";

export const signedInQuery = localValueQuery(SIGNED_IN);
export const lastSyncedQuery = localValueQuery(LAST_SYNCED);

export interface Backlog {
  /** How many changes wait to be sent. */
  changes: number;
  /** Those among them that the server refused, each with its text or name if it has one. */
  refused: (RefusedRow & { label: string | null })[];
}

export const backlogQuery: Query<Backlog> = {
  key: ["syncBacklog"],
  topics: [...TABLES, topicOf(LINK), topicOf(REFUSED_ROWS)],
  run: async (db) => {
    const refused: Backlog["refused"] = [];
    for (const row of await db.local(REFUSED_ROWS)) {
      const [record] = await db.get(row.table, [row.id]);
      if (!record?.pending || record.updatedAt !== row.updatedAt) continue;
      const { text, name } = record as { text?: string; name?: string };
      refused.push({ ...row, label: text ?? name ?? null });
    }
    return { changes: (await countUnsent(db)).changes, refused };
  },
};

/** What clearing this device would lose. */
export interface OnlyHere {
  tasks: number;
  /** Null unless an account is known to have the rest. */
  unsentChanges: number | null;
}

export const onlyHereQuery: Query<OnlyHere> = {
  key: ["onlyHere"],
  topics: [...TABLES, topicOf(LINK), topicOf(SIGNED_IN)],
  run: async (db) => {
    const [tasks, { changes }, { stage }, who] = await Promise.all([
      countLiveTasks(db),
      countUnsent(db),
      db.local(LINK),
      db.local(SIGNED_IN),
    ]);
    // Once signed out, the device cannot tell whether its last account still exists.
    return { tasks, unsentChanges: who?.approved && !who.deleted && stage === "linked" ? changes : null };
  },
};

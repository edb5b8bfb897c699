import { SIGNED_IN } from "@/account/state";
import { TABLES } from "@/db/tables";
import { topicOf } from "@/db/transaction";
import { countUnsent } from "@/db/unsent";
import { localValueQuery, type Query } from "@/workspace/query";

import { LAST_SYNCED, LINK, SET_ASIDE, type SetAside } from "./state";

export const signedInQuery = localValueQuery(SIGNED_IN);
export const lastSyncedQuery = localValueQuery(LAST_SYNCED);

export interface Backlog {
  /** How many changes wait to be sent. */
  changes: number;
  /** Those among them that the server refused, each with its text or name if it has one. */
  refused: (SetAside & { label: string | null })[];
}

export const backlogQuery: Query<Backlog> = {
  key: ["syncBacklog"],
  topics: [...TABLES, topicOf(LINK), topicOf(SET_ASIDE)],
  run: async (db) => {
    const refused: Backlog["refused"] = [];
    for (const row of await db.local(SET_ASIDE)) {
      const [record] = await db.get(row.table, [row.id]);
      if (!record?.pending || record.updatedAt !== row.updatedAt) continue;
      const { text, name } = record as { text?: string; name?: string };
      refused.push({ ...row, label: text ?? name ?? null });
    }
    return { changes: (await countUnsent(db)).changes, refused };
  },
};

import { SIGNED_IN } from "@/core/account/state";
import { TABLES } from "@/core/domain/records/records";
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

// What sync makes up for after an upgrade of this app or of the server.
import type { Database } from "@/core/db/engine/database";
import { TABLES } from "@/core/domain/records/records";

import { beginJoining } from "./link";
import { LAST_SYNCED, LINK, PULLED_TABLES, REFUSED_ROWS, type RefusedRow } from "./state";
import { updateLink } from "./sync-run";

/** Version 0.1.0 may have left a merge agreed to and not carried out, with every deleted row waiting to be sent. */
export async function resumeOldMerge(database: Database): Promise<void> {
  const [link, syncedAt] = await database.read((db) => Promise.all([db.local(LINK), db.local(LAST_SYNCED)]));
  if (link.isJoining === undefined && link.stage !== "linked" && syncedAt === null) await database.write(beginJoining);
}

/** A pull passes over the rows of a table that the app does not know, so with a new table it starts from the beginning. */
export async function rewindForNewTables(database: Database): Promise<void> {
  const pulled = await database.read((db) => db.local(PULLED_TABLES));
  if (TABLES.every((table) => pulled.includes(table))) return;
  await database.write(async (tx) => {
    await updateLink(tx, { cursor: null });
    await tx.setLocal(PULLED_TABLES, TABLES);
  });
}

/** Puts back in the outbox the rows that a server with another schema refused. Gives whether there were any. */
export async function retryRefusedByOthers(database: Database, schema: string | undefined): Promise<boolean> {
  const stands = (row: RefusedRow): boolean => row.schema === schema;
  if ((await database.read((db) => db.local(REFUSED_ROWS))).every(stands)) return false;
  await database.write(async (tx) => tx.setLocal(REFUSED_ROWS, (await tx.local(REFUSED_ROWS)).filter(stands)));
  return true;
}

// What sync makes up for once this app, or the server, knows more kinds of row than it did.
import type { Database } from "@/core/db/engine/database";
import { TABLES } from "@/core/domain/records/records";

import { PULLED_TABLES, REFUSED_ROWS, type RefusedRow } from "./state";
import { updateLink } from "./sync-run";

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

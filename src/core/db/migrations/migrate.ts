import sql, { raw } from "sql-template-tag";

import { TABLES } from "@/core/domain/records/records";
import type { Instant } from "@/core/domain/records/values";
import { withExtraAdopted } from "@/core/domain/records/wire-form";

import type { Connection } from "../engine/connection";
import { inTransaction } from "../engine/pipeline";
import { batchesOf, Session } from "../engine/session";
import { recordMissingNames } from "../write/missing-names";
import { rebuildDerived } from "../write/rebuild";
import { readKeywords, Transaction } from "../write/transaction";
import { MIGRATIONS } from "./migrations";

export class NewerDatabaseError extends Error {
  override readonly name = "NewerDatabaseError";

  constructor() {
    super(
      "Your tasks were saved by a newer version of Updraft. Update the app to open them. Nothing has been changed.",
    );
  }
}

/** Runs before an existing database is migrated, and is given its version. If it fails, nothing is migrated. */
export type BeforeMigrating = (version: number) => Promise<void>;

function checkedVersion(stored: unknown): number {
  if (Number(stored) > MIGRATIONS.length) throw new NewerDatabaseError();
  return Number(stored);
}

/** Brings the database up to this version in one transaction. */
export async function migrate(connection: Connection, now: Instant, beforeMigrating?: BeforeMigrating): Promise<void> {
  const found = checkedVersion((await connection.run([["PRAGMA user_version", []]]))[0]);
  if (found === MIGRATIONS.length) return;
  if (found > 0) await beforeMigrating?.(found);
  await inTransaction(connection, async (pipeline) => {
    // Another process may have migrated the file while this one waited for the lock.
    const due = MIGRATIONS.slice(checkedVersion(await pipeline.read(["PRAGMA user_version", []])));
    await connection.exec([...due.map((step) => step.sql), `PRAGMA user_version = ${MIGRATIONS.length};`].join("\n"));
    if (found === 0) return;
    const tx = new Transaction(pipeline, now, await readKeywords(new Session(pipeline)));
    if (due.some((step) => step.rebuildsDerived)) {
      await rebuildDerived(tx);
      await recordMissingNames(tx);
    }
    await adoptExtra(tx);
  });
}

/** A field may have arrived from another device before this one had a column for it. */
async function adoptExtra(tx: Transaction): Promise<void> {
  for (const table of TABLES) {
    const ids = await tx.jsonRows<string>(
      sql`SELECT json_quote(id) AS item FROM ${raw(table)} WHERE extra IS NOT NULL`,
    );
    for (const batch of batchesOf(ids)) {
      const adopted = (await tx.get(table, batch)).map((record) => withExtraAdopted(table, record));
      await tx.put(table, adopted);
    }
  }
}

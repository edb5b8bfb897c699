import type { Connection } from "./connection";
import { FIRST_SCHEMA } from "./schema";

/** A database's `user_version` is the number of these that it has had. */
const MIGRATIONS = [FIRST_SCHEMA];

export class NewerDatabaseError extends Error {
  override readonly name = "NewerDatabaseError";

  constructor() {
    super(
      "Your tasks were saved by a newer version of Updraft. Update the app to open them. Nothing has been changed.",
    );
  }
}

export async function inTransaction<Result>(connection: Connection, work: () => Promise<Result>): Promise<Result> {
  await connection.run("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.run("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and then refuses to do so again.
    await connection.run("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

export async function migrate(connection: Connection): Promise<void> {
  const version = Number(await connection.value("PRAGMA user_version"));
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  if (version === MIGRATIONS.length) return;
  // It takes effect only in a file that is still empty. In a browser each page read or written is a costly call.
  await connection.exec("PRAGMA page_size = 8192");
  const script = `${MIGRATIONS.slice(version).join("\n")} PRAGMA user_version = ${MIGRATIONS.length};`;
  await inTransaction(connection, () => connection.exec(script));
}

import type { Connection } from "../engine/connection";
import { inTransaction } from "../engine/pipeline";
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

export async function migrate(connection: Connection): Promise<void> {
  const version = Number((await connection.run([["PRAGMA user_version", []]]))[0]);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  if (version === MIGRATIONS.length) return;
  // It takes effect only in a file that is still empty. In a browser each page read or written is a costly call.
  await connection.exec("PRAGMA page_size = 8192");
  await inTransaction(connection, async (pipeline) => {
    await pipeline.read([`PRAGMA user_version = ${MIGRATIONS.length}`, []]);
    await connection.exec(MIGRATIONS.slice(version).join("\n"));
  });
}

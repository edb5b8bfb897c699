import type { Connection } from "./connection";

/** SQLite could not do what it was asked. The message is written for the person, and holds none of their text. */
export class StorageError extends Error {
  override readonly name = "StorageError";

  constructor(cause: unknown) {
    super(
      /\bfull\b|quota|no space/i.test(String(cause))
        ? "Storage is full, so that was not saved. Free some space and try again."
        : "That could not be saved or read. Check that this device has free space, and try again.",
      { cause },
    );
  }
}

export function reportingStorageErrors(connection: Connection): Connection {
  const fail = (cause: unknown): never => {
    throw new StorageError(cause);
  };
  return {
    canBindMany: connection.canBindMany,
    exec: (sql) => connection.exec(sql).catch(fail),
    run: (statements) => connection.run(statements).catch(fail),
    close: () => connection.close(),
  };
}

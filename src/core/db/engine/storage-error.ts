import type { Connection } from "./connection";

const MESSAGES = {
  full: "Storage is full, so that was not saved. Free some space and try again.",
  damaged: "The file that holds your tasks is damaged. Repair it in Settings.",
  other: "That could not be saved or read. Check that this device has free space, and try again.",
};

/** Only SQLite's words reach us from every adapter, and not its codes. */
function kindOf(cause: unknown): keyof typeof MESSAGES {
  if (/disk image is malformed|malformed database schema|not a database|unsupported file format/.test(String(cause)))
    return "damaged";
  return /\bfull\b|quota|no space|enough space/i.test(String(cause)) ? "full" : "other";
}

/** SQLite could not do what it was asked. The message is written for the person, and holds none of their text. */
export class StorageError extends Error {
  override readonly name = "StorageError";
  readonly kind: keyof typeof MESSAGES;

  constructor(cause: unknown) {
    const kind = kindOf(cause);
    super(MESSAGES[kind], { cause });
    this.kind = kind;
  }
}

/** Takes a `StorageError`, or an adapter's own error. */
export function isDamage(error: unknown): boolean {
  return (error instanceof StorageError ? error.kind : kindOf(error)) === "damaged";
}

export function reportingStorageErrors(connection: Connection): Connection {
  return onFailure(connection, (cause) => {
    throw new StorageError(cause);
  });
}

function onFailure(connection: Connection, fail: (cause: unknown) => never): Connection {
  return {
    canBindMany: connection.canBindMany,
    isShared: connection.isShared,
    exec: (sql) => connection.exec(sql).catch(fail),
    run: (statements) => connection.run(statements).catch(fail),
    close: () => connection.close(),
  };
}

/** `damageFound` resolves when any statement first meets damage, and otherwise never. */
export function watchingForDamage(connection: Connection): { connection: Connection; damageFound: Promise<void> } {
  let announce: () => void;
  const damageFound = new Promise<void>((resolve) => (announce = resolve));
  const watched = onFailure(connection, (cause) => {
    if (isDamage(cause)) announce();
    throw cause;
  });
  return { connection: watched, damageFound };
}

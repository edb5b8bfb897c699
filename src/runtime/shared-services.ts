import { databaseFile } from "@/platform/sqlite/sqlite";

import { createServices, type Services } from "./services";

export interface Held {
  services: Services;
  release(): Promise<void>;
}

let shared: { opening: Promise<Services>; holders: number } | undefined;
let closing: Promise<unknown> = Promise.resolve();

async function open(): Promise<Services> {
  await closing;
  const connection = await databaseFile.open();
  return createServices(connection).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
}

/**
 * The screens and the background task may each start first, and overlap. They share one set of services, so that the
 * database has one queue, and the last to let go closes it.
 */
export async function holdServices(): Promise<Held> {
  const held = (shared ??= { opening: open(), holders: 0 });
  held.holders++;
  const services = await held.opening.catch((error: unknown) => {
    if (shared === held) shared = undefined;
    throw error;
  });
  return {
    services,
    async release() {
      if (--held.holders === 0 && shared === held) await withDatabaseClosed(async () => {});
    },
  };
}

/** Closes the services, whoever holds them, and lets nobody open them until the work is done. */
export function withDatabaseClosed<Result>(work: () => Promise<Result>): Promise<Result> {
  const opened = shared?.opening.catch(() => undefined);
  shared = undefined;
  const done = closing.then(async () => (await opened)?.close()).then(work);
  closing = done.catch(() => undefined);
  return done;
}

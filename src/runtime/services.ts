import type { QueryClient } from "@tanstack/react-query";
import { nanoid } from "nanoid";

import { Entitlements } from "@/billing/entitlements";
import { localBilling } from "@/billing/local-billing";
import type { Connection } from "@/db/connection";
import { settingsQuery } from "@/workspace/settings";
import { Workspace } from "@/workspace/workspace";

import { keepUpWithClock } from "./clock";
import { keepCheckingEntitlement } from "./entitlement-checks";
import { createQueryCache, queryOptionsOf } from "./query-cache";
import { SyncService } from "./sync-service";

export { NewerDatabaseError } from "@/db/migrations";

/** Everything that the screens use, built once. */
export interface Services {
  workspace: Workspace;
  queryCache: QueryClient;
  entitlements: Entitlements;
  sync: SyncService;
  /** Stops all background work, finishes the queued writes and closes the database. */
  close(): Promise<void>;
}

export async function createServices(connection: Connection): Promise<Services> {
  const workspace = await Workspace.open({ connection, now: () => Date.now(), newId: nanoid });
  const queryCache = createQueryCache(workspace);
  // Loaded first, so that the first frame has the right theme.
  await queryCache.fetchQuery(queryOptionsOf(workspace, settingsQuery));

  const entitlements = await Entitlements.open(workspace, localBilling(workspace));
  const sync = new SyncService(workspace, entitlements);

  const stops = [
    keepCheckingEntitlement(entitlements),
    keepUpWithClock(workspace, () => void queryCache.invalidateQueries()),
  ];

  return {
    workspace,
    queryCache,
    entitlements,
    sync,
    close: async () => {
      for (const stop of stops) stop();
      await sync.stop();
      await workspace.database.close();
      queryCache.clear();
    },
  };
}

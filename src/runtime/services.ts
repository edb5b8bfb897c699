import type { QueryClient } from "@tanstack/react-query";
import { nanoid } from "nanoid";

import { Entitlements } from "@/billing/entitlements";
import { localBilling } from "@/billing/local-billing";
import type { Connection } from "@/db/connection";
import { notifier } from "@/platform/notifier";
import { Reminders } from "@/workspace/reminders";
import { settingsQuery } from "@/workspace/settings";
import { attentionCountsQuery, rankedQuery } from "@/workspace/task-queries";
import { Workspace } from "@/workspace/workspace";

import { keepUpWithClock } from "./clock";
import { keepCheckingEntitlement } from "./entitlement-checks";
import { createQueryCache, queryOptionsOf } from "./query-cache";
import { keepRemindersScheduled } from "./reminder-upkeep";
import { SyncService } from "./sync-service";
import { FIRST_RANGE } from "./use-paged";

export { NewerDatabaseError } from "@/db/migrations";

/** Everything that the screens use, built once. */
export interface Services {
  workspace: Workspace;
  queryCache: QueryClient;
  entitlements: Entitlements;
  reminders: Reminders;
  sync: SyncService;
  /** Stops all background work, finishes the queued writes and closes the database. */
  close(): Promise<void>;
}

export async function createServices(connection: Connection): Promise<Services> {
  const workspace = await Workspace.open({ connection, now: () => Date.now(), newId: nanoid });
  const queryCache = createQueryCache(workspace);
  // With these at hand, the first frame has the right theme and a whole Task List.
  const [entitlements] = await Promise.all([
    Entitlements.open(workspace, localBilling(workspace)),
    queryCache.fetchQuery(queryOptionsOf(workspace, settingsQuery)),
    queryCache.prefetchQuery(queryOptionsOf(workspace, rankedQuery(null, FIRST_RANGE))),
    queryCache.prefetchQuery(queryOptionsOf(workspace, attentionCountsQuery)),
  ]);
  const sync = new SyncService(workspace, entitlements);
  const reminders = new Reminders(workspace, notifier);

  const stops = [
    keepRemindersScheduled(workspace, reminders),
    keepCheckingEntitlement(entitlements),
    keepUpWithClock(workspace, () => void queryCache.invalidateQueries()),
  ];

  return {
    workspace,
    queryCache,
    entitlements,
    reminders,
    sync,
    close: async () => {
      for (const stop of stops) stop();
      await sync.stop();
      await workspace.database.close();
      queryCache.clear();
    },
  };
}

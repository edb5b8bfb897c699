import type { QueryClient } from "@tanstack/react-query";
import { nanoid } from "nanoid";

import {
  localValueQuery,
  OPENS_ON_TODAY,
  openUpdraft,
  type Ports,
  rankedQuery,
  setDeviceWeekStart,
  settingsQuery,
  todaySummaryQuery,
  type Updraft,
} from "@/core";
import { now } from "@/platform/lifecycle/clock";
import { lifecycle } from "@/platform/lifecycle/lifecycle";
import { deviceWeekStart } from "@/platform/locale/week-start";
import { notifier } from "@/platform/notifications/notifier";
import { databaseFile } from "@/platform/sqlite/sqlite";
import { backupMirror } from "@/platform/storage/backup-mirror";
import { backupStore } from "@/platform/storage/backup-store";
import { persistence } from "@/platform/storage/persistence";

import { reportError } from "./monitoring";
import { FIRST_RANGE } from "./page-window";
import { BACKUPS_KEY, createQueryCache, PERSISTENCE_KEY, queryOptionsOf } from "./query-cache";

/** The core, with the cache of what the screens have read from it. */
export interface Services extends Updraft {
  queryCache: QueryClient;
  /** Asks the system never to evict the app's data, and gives its answer. */
  askToPersist(): Promise<boolean>;
}

export const storagePorts = { databaseFile, backupStore, now, newId: nanoid };

export async function createServices(connection: Ports["connection"]): Promise<Services> {
  const updraft = await openUpdraft({
    ...storagePorts,
    connection,
    lifecycle,
    notifier,
    backupMirror,
    loadSyncPorts: async () => (await import("./sync-ports")).syncPorts,
    reportError,
  });
  const { workspace } = updraft;
  // A full disk must not keep people from reading their tasks.
  await setDeviceWeekStart(workspace, deviceWeekStart()).catch(() => undefined);
  const queryCache = createQueryCache(workspace);
  // With these at hand, the first frame has the right theme and a whole Task List.
  await Promise.all([
    queryCache.fetchQuery(queryOptionsOf(workspace, settingsQuery)),
    queryCache.prefetchQuery(queryOptionsOf(workspace, rankedQuery(null, FIRST_RANGE))),
    queryCache.prefetchQuery(queryOptionsOf(workspace, todaySummaryQuery)),
    queryCache.prefetchQuery(queryOptionsOf(workspace, localValueQuery(OPENS_ON_TODAY))),
  ]);
  updraft.startUpkeep(() => void queryCache.invalidateQueries());
  updraft.backups.subscribe(() => void queryCache.invalidateQueries({ queryKey: BACKUPS_KEY }));

  async function askToPersist(): Promise<boolean> {
    const isGranted = await persistence.request().catch(() => false);
    void queryCache.invalidateQueries({ queryKey: PERSISTENCE_KEY });
    return isGranted;
  }
  // Some browsers put the request to the person, so it waits until there is a task worth keeping.
  const stopWaiting = workspace.database.subscribe((changed) => {
    if (!changed.has("task")) return;
    stopWaiting();
    void askToPersist();
  });

  return {
    ...updraft,
    queryCache,
    askToPersist,
    close: async () => {
      await updraft.close();
      queryCache.clear();
    },
  };
}

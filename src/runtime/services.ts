import type { QueryClient } from "@tanstack/react-query";
import { nanoid } from "nanoid";

import {
  attentionCountsQuery,
  openUpdraft,
  type Ports,
  rankedQuery,
  setDeviceWeekStart,
  settingsQuery,
  type Updraft,
} from "@/core";
import { now } from "@/platform/lifecycle/clock";
import { lifecycle } from "@/platform/lifecycle/lifecycle";
import { deviceWeekStart } from "@/platform/locale/week-start";
import { notifier } from "@/platform/notifications/notifier";
import { backupMirror } from "@/platform/storage/backup-mirror";
import { backupStore } from "@/platform/storage/backup-store";

import { reportError } from "./monitoring";
import { FIRST_RANGE } from "./page-window";
import { createQueryCache, queryOptionsOf } from "./query-cache";

/** The core, with the cache of what the screens have read from it. */
export interface Services extends Updraft {
  queryCache: QueryClient;
}

export async function createServices(connection: Ports["connection"]): Promise<Services> {
  const updraft = await openUpdraft({
    connection,
    now,
    newId: nanoid,
    lifecycle,
    notifier,
    backupStore,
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
    queryCache.prefetchQuery(queryOptionsOf(workspace, attentionCountsQuery)),
  ]);
  updraft.startUpkeep(() => void queryCache.invalidateQueries());

  return {
    ...updraft,
    queryCache,
    close: async () => {
      await updraft.close();
      queryCache.clear();
    },
  };
}

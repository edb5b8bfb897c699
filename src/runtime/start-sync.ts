import { createHttp } from "@/account/http";
import type { Entitlements } from "@/billing/entitlements";
import { defaultServer } from "@/platform/default-server";
import { network } from "@/platform/network";
import { presence } from "@/platform/presence";
import { secrets } from "@/platform/secrets";
import { SyncClient } from "@/sync/client";
import { Scheduler } from "@/sync/scheduler";
import type { StatusStore } from "@/sync/status";
import type { Workspace } from "@/workspace/workspace";

import { reportError } from "./monitoring";

export interface RunningSync {
  client: SyncClient;
  scheduler: Scheduler;
  stop(): Promise<void>;
}

export function startSync(workspace: Workspace, entitlements: Entitlements, status: StatusStore): RunningSync {
  const client = new SyncClient({
    workspace,
    entitlements,
    status,
    secrets,
    http: createHttp((...request) => fetch(...request)),
    defaultAddress: defaultServer,
    onFault: (error) => reportError(error, "sync"),
  });
  const scheduler = new Scheduler({
    sync: async () => (status.current.isPaused ? { outcome: "off" } : client.sync()),
    database: workspace.database,
    network,
    presence,
  });
  const stopListening = entitlements.onSyncPurchase(() => scheduler.soon());
  return {
    client,
    scheduler,
    stop() {
      stopListening();
      scheduler.stop();
      return client.interrupt();
    },
  };
}

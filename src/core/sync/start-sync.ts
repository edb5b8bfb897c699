import { createHttp } from "@/core/account/http";
import type { Entitlements } from "@/core/billing/entitlements";
import { SyncClient } from "./client";
import { Scheduler } from "./scheduler";
import type { StatusStore } from "./status";
import type { Ports, SyncPorts } from "@/core/ports";
import type { Workspace } from "@/core/workspace/workspace";

export interface RunningSync {
  client: SyncClient;
  scheduler: Scheduler;
  stop(): Promise<void>;
}

export function startSync(
  workspace: Workspace,
  entitlements: Entitlements,
  status: StatusStore,
  ports: Ports & SyncPorts,
): RunningSync {
  const { fetch, network, secrets, defaultServer, lifecycle, reportError } = ports;
  const client = new SyncClient({
    workspace,
    entitlements,
    status,
    secrets,
    http: createHttp(fetch),
    defaultAddress: defaultServer,
    onFault: (error) => reportError(error, "sync"),
  });
  const scheduler = new Scheduler({
    sync: async () => (status.current.isPaused ? { outcome: "off" } : client.sync()),
    database: workspace.database,
    network,
    lifecycle,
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

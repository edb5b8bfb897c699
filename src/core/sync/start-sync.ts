import { createHttp } from "@/core/account/http";
import type { Backups } from "@/core/backups/backups";
import type { Entitlements } from "@/core/billing/entitlements";
import { SyncClient } from "./client";
import type { Result } from "./engine";
import { Scheduler } from "./scheduler";
import type { StatusStore } from "./status";
import type { Ports, SyncPorts } from "@/core/ports";
import type { Workspace } from "@/core/workspace/workspace";

export interface RunningSync {
  client: SyncClient;
  syncOnce(): Promise<Result>;
  stop(): Promise<void>;
}

export function startSync(
  workspace: Workspace,
  entitlements: Entitlements,
  backups: Backups,
  status: StatusStore,
  ports: Ports & SyncPorts,
  isScheduled: boolean,
): RunningSync {
  const { fetch, network, secrets, defaultServer, lifecycle, reportError } = ports;
  const client = new SyncClient({
    workspace,
    entitlements,
    backups,
    status,
    secrets,
    http: createHttp(fetch),
    defaultAddress: defaultServer,
    onFault: (error) => reportError(error, "sync"),
  });
  const sync = async (): Promise<Result> => (status.current.isPaused ? { outcome: "off" } : client.sync());
  if (!isScheduled) return { client, syncOnce: sync, stop: () => client.interrupt() };

  const scheduler = new Scheduler({ sync, database: workspace.database, network, lifecycle });
  const stopListening = entitlements.onSyncPurchase(() => scheduler.soon());
  return {
    client,
    syncOnce: () => scheduler.now(),
    stop() {
      stopListening();
      scheduler.stop();
      return client.interrupt();
    },
  };
}

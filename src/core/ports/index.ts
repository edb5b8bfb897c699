import type { Connection } from "@/core/db/engine/connection";
import type { Instant } from "@/core/domain/records/records";

import type { BackupMirror, BackupStore } from "./backups";
import type { Lifecycle } from "./lifecycle";
import type { Network } from "./network";
import type { Notifier } from "./notifier";
import type { Secrets } from "./secrets";

/** What only sync needs. */
export interface SyncPorts {
  fetch: typeof fetch;
  network: Network;
  secrets: Secrets;
  /** The server's address until the person sets another. Empty if there is none. */
  defaultServer: () => Promise<string>;
}

/** Everything that the core takes from the device that it runs on. */
export interface Ports {
  connection: Connection;
  now: () => Instant;
  newId: () => string;
  lifecycle: Lifecycle;
  notifier: Notifier;
  backupStore: BackupStore;
  backupMirror?: BackupMirror;
  /** Called once there is an account, so that a start without one loads none of it. */
  loadSyncPorts: () => Promise<SyncPorts>;
  /** Hears of a fault in work that nobody is waiting for. */
  reportError: (error: unknown, source: "sync" | "reminders" | "backup") => void;
}

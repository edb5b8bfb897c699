import { randomUUID } from "node:crypto";
import { dirname, join } from "node:path";

import type { Ports } from "@/core";
import { openSqlite } from "@/platform/sqlite/node/sqlite";
import { backupStoreAt } from "@/platform/storage/node/backup-store";

const neverHappens = () => () => undefined;

/** What the core needs to run on Node: real SQLite in `file`, always in sight, with no notifications and no server. */
export function nodePorts(file = ":memory:", canBindMany = false) {
  return {
    connection: openSqlite(file, canBindMany),
    now: Date.now,
    newId: randomUUID,
    lifecycle: { isVisible: () => true, onVisibilityChange: neverHappens, onInput: neverHappens },
    notifier: {
      needsOpenApp: false,
      permission: async () => "refused",
      ask: async () => "refused",
      schedule: async () => undefined,
      shown: async () => [],
      dismiss: async () => undefined,
      onResponse: neverHappens,
    },
    backupStore: backupStoreAt(join(dirname(file), "backups"), file),
    loadSyncPorts: () => Promise.reject(new Error("This device has no server.")),
    reportError(error) {
      throw error;
    },
  } satisfies Ports;
}

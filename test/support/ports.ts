import { randomUUID } from "node:crypto";
import { dirname, join } from "node:path";

import type { Ports } from "@/core";
import { unattended } from "@/platform/lifecycle/node/unattended";
import { openSqlite } from "@/platform/sqlite/node/sqlite";
import { backupStoreAt } from "@/platform/storage/node/backup-store";

/** What the core needs to run on Node: real SQLite in `file`, always in sight, with no notifications and no server. */
export function nodePorts(file = ":memory:", canBindMany = false) {
  return {
    connection: openSqlite(file, canBindMany),
    now: Date.now,
    newId: randomUUID,
    ...unattended,
    backupStore: backupStoreAt(join(dirname(file), "backups"), file),
    loadSyncPorts: () => Promise.reject(new Error("This device has no server.")),
    reportError(error) {
      throw error;
    },
  } satisfies Ports;
}

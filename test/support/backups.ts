import { join } from "node:path";

import { Backups } from "@/core/backups/backups";
import type { StoredBackup } from "@/core/backups/stored-backup";
import { backupStoreAt } from "@/platform/storage/node/backup-store";

import { importInto } from "./import";
import type { Device } from "./workspace";

/** The device with its backups, in a real folder under `folder`. */
export function withBackups<Base extends Device>(device: Base, folder: string) {
  const { connection, workspace } = device;
  const faults: unknown[] = [];
  const backupStore = backupStoreAt(join(folder, "backups"), connection.sqlite.name);
  const ports = { connection, backupStore, now: workspace.now, reportError: (error: unknown) => faults.push(error) };
  const backups = new Backups(workspace, ports);
  return {
    ...device,
    backups,
    ports,
    faults,
    listed: async () => (await backups.list()).map(({ reason, tasks }) => `${reason} ${tasks}`),
    async restore(backup: StoredBackup) {
      const { file } = await backups.openToRestore(backup);
      return importInto(device, { [file.name]: await file.read(0, file.size) });
    },
  };
}

import Sqlite from "better-sqlite3";
import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { Backups } from "@/core/backups/backups";
import { Repair } from "@/core/backups/repair";
import type { StoredBackup } from "@/core/backups/stored-backup";
import type { BackupStore } from "@/core/ports/backups";
import { databaseFileAt } from "@/platform/sqlite/node/sqlite";
import { backupStoreAt } from "@/platform/storage/node/backup-store";

import { importInto } from "./import";
import { type Device, NOW } from "./workspace";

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

/** For the closed `updraft.db` in `folder`. `faults` replace parts of its backup store. */
export function examine(folder: string, faults: Partial<BackupStore> = {}) {
  const file = join(folder, "updraft.db");
  const backupStore = { ...backupStoreAt(join(folder, "backups"), file), ...faults };
  return Repair.examine({ databaseFile: databaseFileAt(file), backupStore, now: () => NOW, newId: randomUUID });
}

/** Damages one leaf page of a table or index in a closed database. Gives how many rows it held. */
export function zeroPage(file: string, name: string, index: number): number {
  const sqlite = new Sqlite(file);
  const leaves = sqlite.prepare("SELECT * FROM dbstat WHERE name = ? AND pagetype = 'leaf' ORDER BY path").all(name);
  sqlite.close();
  const { pgoffset, pgsize, ncell } = leaves.at(index) as Record<string, number>;
  writeFileSync(file, readFileSync(file).fill(0, pgoffset, pgoffset + pgsize));
  return ncell;
}

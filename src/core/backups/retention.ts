import { type BackupStore, UNFINISHED_SUFFIX } from "@/core/ports/backups";

import { type BackupReason, listBackups, type StoredBackup } from "./stored-backup";

const MOST_KEPT: Record<BackupReason, number> = { daily: 7, replaced: 3, salvaged: 3, upgraded: 1, damaged: 3 };
const SHARE_OF_STORAGE = 0.1;
const MOST_BYTES = 500_000_000;

/** The bytes that all backups together may take: a share of the space that would be free without them. */
export async function backupBudget(store: BackupStore): Promise<number> {
  const used = (await store.list()).reduce((sum, { size }) => sum + size, 0);
  return Math.min(MOST_BYTES, SHARE_OF_STORAGE * (used + (await store.freeBytes())));
}

/** `backups` are newest first. The newest of each kind may be the only copy of something, and ignores the budget. */
export function expiredBackups(backups: readonly StoredBackup[], budget: number): StoredBackup[] {
  const newer = ({ serial }: StoredBackup, reason: BackupReason): number =>
    backups.filter((other) => other.reason === reason && other.serial > serial).length;
  // After a week of use, an upgrade is known to have worked.
  const isOutdated = (backup: StoredBackup): boolean =>
    newer(backup, backup.reason) >= MOST_KEPT[backup.reason] ||
    (backup.reason === "upgraded" && newer(backup, "daily") >= MOST_KEPT.daily);

  const current = backups.filter((backup) => !isOutdated(backup));
  const newest = current.filter((backup) => newer(backup, backup.reason) === 0);
  let room = budget - newest.reduce((sum, { size }) => sum + size, 0);
  const kept = current.filter((backup) => newest.includes(backup) || (room -= backup.size) >= 0);
  return backups.filter((backup) => !kept.includes(backup));
}

export async function pruneBackups(store: BackupStore): Promise<void> {
  const unfinished = (await store.list()).filter(({ name }) => name.endsWith(UNFINISHED_SUFFIX));
  const expired = expiredBackups(await listBackups(store), await backupBudget(store));
  for (const { name } of [...unfinished, ...expired]) await store.remove(name);
}

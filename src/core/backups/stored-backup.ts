import { derivedId } from "@/core/domain/merge/derived-id";
import type { Instant } from "@/core/domain/records/records";
import type { BackupStore } from "@/core/ports/backups";

/** Why a backup was taken, with its kind of file: our JSON export, or a copy of the database. */
export const EXTENSIONS = {
  daily: "json",
  replaced: "json",
  salvaged: "json",
  upgraded: "db",
  damaged: "db",
} as const;

export type BackupReason = keyof typeof EXTENSIONS;

/** These are kept in the file's name, so that they can be read when the database cannot. */
export interface BackupFacts {
  reason: BackupReason;
  at: Instant;
  /** Not counting deleted ones. Zero for a copy of the database. */
  tasks: number;
  /** Stands for the account that the workspace had last synced with. */
  account: string | null;
}

export interface StoredBackup extends BackupFacts {
  name: string;
  size: number;
  /** Rises with each backup, whatever the clock does. */
  serial: number;
}

const NAME = /^(\d+)\.([a-z]+)\.(\d+)\.(\d+)\.(?:([\w-]+)\.)?(?:json|db)$/;

/** An owner holds a server's address, which cannot go in a file's name. */
export const accountKey = (owner: string | null): string | null => owner && derivedId(owner);

export const isRestorable = ({ reason }: BackupFacts): boolean => EXTENSIONS[reason] === "json";

/** Newest first. */
export async function listBackups(store: BackupStore): Promise<StoredBackup[]> {
  const backups = (await store.list()).flatMap(({ name, size }) => {
    const [, serial, reason = "", at, tasks, account = null] = NAME.exec(name) ?? [];
    if (!(reason in EXTENSIONS)) return [];
    const facts = { reason: reason as BackupReason, at: Number(at), tasks: Number(tasks), account };
    return { ...facts, name, size, serial: Number(serial) };
  });
  return backups.sort((a, b) => b.serial - a.serial);
}

export async function nextName(store: BackupStore, { reason, at, tasks, account }: BackupFacts): Promise<string> {
  const serial = ((await listBackups(store))[0]?.serial ?? 0) + 1;
  return [serial, reason, Math.floor(at), tasks, ...(account ? [account] : []), EXTENSIONS[reason]].join(".");
}

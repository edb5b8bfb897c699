import { ownerOf, SIGNED_IN } from "@/core/account/state";
import { isDamage } from "@/core/db/engine/storage-error";
import { countLiveTasks, holdsNoRecords } from "@/core/db/write/contents";
import { dayOf } from "@/core/domain/dates/due";
import { Refusal } from "@/core/domain/refusal";
import type { Ports } from "@/core/ports";
import type { BackupMirror, BackupStore } from "@/core/ports/backups";
import type { Files } from "@/core/ports/files";
import type { IncomingFile } from "@/core/ports/picker";
import { LINK } from "@/core/sync/state";
import { changesRecords, overSnapshot } from "@/core/transfer/export/snapshot";
import type { ExportJob } from "@/core/transfer/export/writer";
import { type LocalValue, setLocalValue } from "@/core/workspace/settings";
import type { Workspace } from "@/core/workspace/workspace";

import { openBackup, saveBackup, storeDatabase, storeExport } from "./backup-files";
import { backupBudget, pruneBackups } from "./retention";
import { accountKey, type BackupFacts, type BackupReason, listBackups, type StoredBackup } from "./stored-backup";

export type BackupPorts = Pick<Ports, "connection" | "backupStore" | "backupMirror" | "now" | "reportError">;

/** A backup that is ready to be imported, which merges it into the workspace and deletes nothing. */
export interface BackupToRestore {
  file: IncomingFile;
  /** The signed-in address, if the backup is not of that account. The person must agree to its tasks going there. */
  joins: string | null;
}

/** Whether the newest daily backup has every change. */
const IS_BACKED_UP: LocalValue<boolean> = { key: "backups.isCurrent", initial: false };
/** The day's backup is written again after a minute, or a large one after ten minutes for each megabyte. */
const REFRESH = { leastMs: 60_000, msPerByte: 0.6 };

class Interrupted extends Error {}

/** A migration is one transaction, so a disk with no room for the copy must not keep a person from their tasks. */
export async function copyBeforeMigrating({ connection, backupStore, now, reportError }: BackupPorts): Promise<void> {
  try {
    // The latest commits may be only in the write-ahead log.
    await connection.exec("PRAGMA wal_checkpoint(TRUNCATE)");
    await storeDatabase(backupStore, "upgraded", now());
    await pruneBackups(backupStore);
  } catch (error) {
    reportError(error, "backup");
  }
}

/** The backups on this device. */
export class Backups {
  /** Why the last daily backup failed, in words for the person. */
  failure: string | null = null;
  private readonly store: BackupStore;
  private readonly listeners = new Set<() => void>();
  private queue: Promise<unknown> = Promise.resolve();
  /** Rises with whatever a daily backup gives way to. */
  private interruptions = 0;
  private mayBeBackedUp = true;

  constructor(
    private readonly workspace: Workspace,
    private readonly ports: BackupPorts,
  ) {
    this.store = ports.backupStore;
    workspace.database.subscribe((topics) => changesRecords(topics) && this.noteChange());
  }

  /** Newest first. */
  list(): Promise<StoredBackup[]> {
    return listBackups(this.store);
  }

  async describeMirror(): ReturnType<BackupMirror["describe"]> {
    return this.ports.backupMirror?.describe() ?? null;
  }

  /** The listener hears when the list or `failure` may have changed. Gives the function that ends the subscription. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /**
   * Call it, outside any transaction, before a step that replaces the workspace. If it rejects, with a `Refusal` or a
   * `StorageError`, there is no backup and the step must not go ahead.
   */
  takeBeforeReplacing(): Promise<void> {
    this.interruptions++;
    return this.enqueue(async () => {
      if (await this.workspace.read(holdsNoRecords)) return;
      try {
        const facts = await this.factsNow("replaced");
        await overSnapshot(this.workspace, (read) => storeExport(this.store, facts, read));
        await pruneBackups(this.store);
      } catch (error) {
        if (isDamage(error)) throw error;
        this.ports.reportError(error, "backup");
        throw new Refusal("No backup could be made, so nothing was changed. Free some space and try again.");
      }
    });
  }

  /** Takes the day's backup if it is due. It gives way to any edit. False if changes are left for a later call. */
  takeDaily(): Promise<boolean> {
    return this.enqueue(async () => {
      let isCurrent = false;
      try {
        isCurrent = await this.storeDaily();
        this.failure = null;
        await this.updateMirror().catch((error: unknown) => this.ports.reportError(error, "backup"));
      } catch (error) {
        if (error instanceof Interrupted) return false;
        this.ports.reportError(error, "backup");
        const isExplained = error instanceof Refusal || isDamage(error);
        this.failure = isExplained ? (error as Error).message : "Check that this device has free space.";
      }
      return isCurrent;
    });
  }

  /** Refuses another account's backup while somebody is signed in, since what is restored is synced. */
  async openToRestore(backup: StoredBackup): Promise<BackupToRestore> {
    const who = await this.workspace.read((db) => db.local(SIGNED_IN));
    const joins = who && backup.account !== accountKey(ownerOf(who)) ? who.email : null;
    if (joins && backup.account !== null)
      throw new Refusal(
        `This backup is of another account, and its tasks would go to ${joins}. Sign out to restore it.`,
      );
    return { file: await openBackup(this.store, backup), joins };
  }

  /** Gives the file's name, or null if the person backed out. */
  save(backup: StoredBackup, files: Files): Promise<string | null> {
    return saveBackup(this.store, files, backup);
  }

  remove({ name }: StoredBackup): Promise<void> {
    return this.enqueue(() => this.store.remove(name));
  }

  /** Those with the serving process go too. Erase the records first, or the next daily backup will hold them again. */
  removeAll(): Promise<void> {
    this.interruptions++;
    return this.enqueue(async () => {
      for (const { name } of await this.store.list()) await this.store.remove(name);
      await this.ports.backupMirror?.removeAll();
    });
  }

  /** Abandons a daily backup that is under way, and waits for other work. */
  async stop(): Promise<void> {
    this.interruptions++;
    await this.queue;
  }

  private noteChange(): void {
    this.interruptions++;
    if (!this.mayBeBackedUp) return;
    this.mayBeBackedUp = false;
    setLocalValue(this.workspace, IS_BACKED_UP, false).catch(() => (this.mayBeBackedUp = true));
  }

  private async storeDaily(): Promise<boolean> {
    const { workspace, store, interruptions } = this;
    const isInterrupted = (): boolean => this.interruptions !== interruptions;
    const read: ExportJob["read"] = (query) =>
      workspace.read((db) => (isInterrupted() ? Promise.reject(new Interrupted()) : query(db)));

    const latest = await this.latestDaily();
    const facts = await this.factsNow("daily");
    // Backups of an emptied workspace would push out those that could bring it back.
    if (facts.tasks === 0 || (latest && (await read((db) => db.local(IS_BACKED_UP))))) return true;
    const todays = latest && dayOf(latest.at) === dayOf(facts.at) && latest.account === facts.account ? latest : null;
    if (todays && !mayRefresh(todays, facts)) return false;

    await storeExport(store, facts, read, await backupBudget(store));
    if (todays) await store.remove(todays.name);
    await pruneBackups(store);
    return workspace.database.write(async (tx) => {
      if (isInterrupted()) return false;
      await tx.setLocal(IS_BACKED_UP, true);
      return (this.mayBeBackedUp = true);
    });
  }

  private async updateMirror(): Promise<void> {
    const latest = await this.latestDaily();
    await this.ports.backupMirror?.update(latest ? { name: latest.name, day: dayOf(latest.at) } : null);
  }

  private async latestDaily(): Promise<StoredBackup | undefined> {
    return (await this.list()).find(({ reason }) => reason === "daily");
  }

  private factsNow(reason: BackupReason): Promise<BackupFacts> {
    return this.workspace.read(async (db) => {
      const [tasks, { owner }] = await Promise.all([countLiveTasks(db), db.local(LINK)]);
      return { reason, at: db.now, tasks, account: accountKey(owner) };
    });
  }

  private enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(job).finally(() => this.listeners.forEach((listener) => listener()));
    this.queue = result.catch(() => undefined);
    return result;
  }
}

/** A backup never gives way to one with fewer tasks: it may be what undoes a mistake. */
function mayRefresh(todays: StoredBackup, { at, tasks }: BackupFacts): boolean {
  const wait = Math.max(REFRESH.leastMs, todays.size * REFRESH.msPerByte);
  return tasks >= todays.tasks && Math.abs(at - todays.at) >= wait;
}

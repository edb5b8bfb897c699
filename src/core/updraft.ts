import { Backups, copyBeforeMigrating } from "./backups/backups";
import { Entitlements } from "./billing/entitlements";
import { localBilling } from "./billing/local-billing";
import { clearDevice } from "./clear-device";
import { watchingForDamage } from "./db/engine/storage-error";
import type { Ports } from "./ports";
import { SyncService } from "./sync/sync-service";
import { keepUpWithClock } from "./upkeep/clock";
import { keepBackingUp } from "./upkeep/daily-backups";
import { keepCheckingEntitlement } from "./upkeep/entitlement-checks";
import { keepRemindersScheduled } from "./upkeep/reminder-upkeep";
import { Reminders } from "./workspace/reminders/reminders";
import { catchUp } from "./workspace/upkeep";
import { Workspace } from "./workspace/workspace";

/** One device's tasks, with the services around them. */
export interface Updraft {
  workspace: Workspace;
  entitlements: Entitlements;
  reminders: Reminders;
  sync: SyncService;
  backups: Backups;
  /** Resolves if the database turns out to be damaged. */
  damageFound: Promise<void>;
  /** Starts the timers of a program that stays open: re-ranking, purging, reminders, entitlement checks, backups and sync. */
  startUpkeep(onNewDay: () => void): void;
  /** Syncs, re-ranks, plans reminders and backs up once, as when the system wakes the app in the background. */
  refresh(): Promise<void>;
  /** Signs out, and erases every record and backup on this device. Settings, purchases and the account stay as they are. */
  clearDevice(): Promise<void>;
  /** Stops all background work, finishes the queued writes and closes the database. */
  close(): Promise<void>;
}

/** Opens the database, migrating it if need be. Nothing runs by itself until `startUpkeep`. */
export async function openUpdraft(ports: Ports): Promise<Updraft> {
  const { connection, damageFound } = watchingForDamage(ports.connection);
  const workspace = await Workspace.open({ ...ports, connection, beforeMigrating: () => copyBeforeMigrating(ports) });
  const entitlements = await Entitlements.open(workspace, localBilling(workspace));
  const backups = new Backups(workspace, ports);
  const sync = new SyncService(workspace, entitlements, backups, ports);
  const reminders = new Reminders(workspace, ports.notifier);
  let stops: (() => void)[] = [];

  return {
    workspace,
    entitlements,
    reminders,
    sync,
    backups,
    damageFound,
    startUpkeep(onNewDay) {
      sync.startSchedule();
      stops = [
        keepRemindersScheduled(workspace, reminders, ports),
        keepCheckingEntitlement(entitlements, ports.lifecycle),
        keepUpWithClock(workspace, ports.lifecycle, onNewDay),
        keepBackingUp(workspace, backups, ports.lifecycle),
      ];
    },
    async refresh() {
      await sync.syncOnce();
      await catchUp(workspace);
      await reminders.refresh();
      await backups.takeDaily();
    },
    clearDevice: () => clearDevice(workspace, sync, backups),
    async close() {
      for (const stop of stops) stop();
      await sync.stop();
      await backups.stop();
      await workspace.database.close();
    },
  };
}

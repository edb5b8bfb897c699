import { setTimeout as sleep } from "node:timers/promises";

import {
  backlogQuery,
  type LocalValue,
  localValueQuery,
  setLocalValue,
  signedInQuery,
  summarizeSync,
  type SyncSummary,
  type Trouble,
  type Updraft,
} from "@/core";
import type { Instant } from "@/core/domain/records/records";
import { tryLock } from "@/platform/sqlite/node/process-lock";

import { withProgress } from "../terminal/progress";

interface Device extends Pick<Updraft, "sync" | "workspace"> {
  remark(words: string): void;
}

/** The last sync that any command tried. */
const LAST_TRY: LocalValue<{ at: Instant; isSynced: boolean }> = {
  key: "cli.lastSyncTry",
  initial: { at: 0, isSynced: false },
};

const LAST_LOGOUT_RETRY: LocalValue<Instant> = { key: "cli.lastLogoutRetry", initial: 0 };

/** A silent server holds up the command that retries, so few do. */
const LOGOUT_RETRY_MS = 3_600_000;
const FRESH_MS = 5000;
/** With the time that it takes to give up, this is under a second. */
const PATIENCE_MS = 800;
const LOCK_POLL_MS = 20;

const NO_ANSWER: Trouble = { kind: "unreachable", message: "The server cannot be reached." };

/** One command's syncs. Commands take turns, and none waits long for a server that has not answered. */
export class SyncTurns {
  private isServerUp = false;
  private hasFailed = false;

  constructor(private readonly lockFile: string) {}

  readonly fetch: typeof fetch = async (request, init) => {
    const response = await fetch(request, init);
    this.isServerUp = true;
    return response;
  };

  async beforeReading(device: Device): Promise<void> {
    const { workspace } = device;
    const isStale = async (): Promise<boolean> => Math.abs(workspace.now() - (await lastTry(device)).at) > FRESH_MS;
    await ((await device.sync.isSignedIn()) ? this.syncBriefly(device, isStale) : retryLogout(device));
  }

  async afterWriting(device: Device): Promise<void> {
    await this.syncBriefly(device, async () => (await device.workspace.read(backlogQuery.run)).changes > 0);
  }

  /** For work on the account, which waits for its turn however long that takes. */
  async inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const release = await this.lock(async () => true);
    return work().finally(release);
  }

  /** Call it in a turn. Null if nobody is signed in. */
  async sync(device: Device, how: "syncOnce" | "syncNow"): Promise<SyncSummary | null> {
    const { sync, workspace } = device;
    const { outcome } = await withProgress("Syncing", (show) => {
      const unsubscribe = sync.status.subscribe(() => {
        const { progress } = sync.status.current;
        if (progress) show(progress.total ? progress.done / progress.total : null);
      });
      return sync[how]().finally(unsubscribe);
    });
    // A full disk must not keep people from reading their tasks.
    await setLocalValue(workspace, LAST_TRY, { at: workspace.now(), isSynced: outcome === "synced" }).catch(() => {});
    return summarize(device, outcome === "interrupted" ? NO_ANSWER : null);
  }

  private async syncBriefly(device: Device, isNeeded: () => Promise<boolean>): Promise<void> {
    if (this.hasFailed || !(await device.sync.isSignedIn()) || !(await isNeeded())) return;
    const began = Date.now();
    const release = await this.lock(async () => {
      const { at, isSynced } = await lastTry(device);
      this.isServerUp ||= isSynced && at >= began;
      return this.isServerUp || Date.now() < began + PATIENCE_MS;
    });
    const client = await device.sync.client();
    const timer = setTimeout(() => void (this.isServerUp || client.interrupt()), began + PATIENCE_MS - Date.now());
    try {
      // The command before this one may have done it for both.
      if (release && !(await isNeeded())) return;
      const summary = await (release ? this.sync(device, "syncOnce") : summarize(device, NO_ANSWER));
      this.hasFailed = device.sync.status.current.syncedAt === null;
      if (summary?.message) device.remark(`Not synced. ${summary.message}`);
    } finally {
      clearTimeout(timer);
      release?.();
    }
  }

  private async lock(mayWait: () => Promise<boolean>): Promise<(() => void) | null> {
    for (;;) {
      const release = tryLock(this.lockFile);
      if (release || !(await mayWait())) return release;
      await sleep(LOCK_POLL_MS);
    }
  }
}

/** Ends a session whose server could not be reached at `logout`. */
async function retryLogout({ workspace, sync }: Device): Promise<void> {
  if (!(await sync.hasWork())) return;
  const triedAt = await workspace.read(localValueQuery(LAST_LOGOUT_RETRY).run);
  if (Math.abs(workspace.now() - triedAt) < LOGOUT_RETRY_MS) return;
  await setLocalValue(workspace, LAST_LOGOUT_RETRY, workspace.now()).catch(() => {});
  await sync.syncOnce();
}

const lastTry = ({ workspace }: Device) => workspace.read(localValueQuery(LAST_TRY).run);

async function summarize({ workspace, sync }: Device, trouble: Trouble | null): Promise<SyncSummary | null> {
  const [who, backlog] = await Promise.all([workspace.read(signedInQuery.run), workspace.read(backlogQuery.run)]);
  const status = sync.status.current;
  return who && summarizeSync(who, { ...status, trouble: trouble ?? status.trouble }, backlog);
}

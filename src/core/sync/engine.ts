import type { Account } from "@/core/account/account";
import { isRejection, Rejection, Unreachable } from "@/core/account/http";
import { SessionEnded } from "@/core/account/session";
import type { SignedIn } from "@/core/account/state";
import { StorageError } from "@/core/db/engine/storage-error";
import type { Instant } from "@/core/domain/records/records";
import { setLocalValue } from "@/core/workspace/settings";
import type { Workspace } from "@/core/workspace/workspace";

import { detach, restartLink } from "./link";
import { pull } from "./pull";
import { push } from "./push";
import { followServerPurge } from "./server-purge";
import { type SyncRun, BatchSizes, updateLink } from "./sync-run";
import { LAST_SYNCED, LINK } from "./state";
import type { StatusStore, Trouble } from "./status";
import { tidy } from "./tidy";
import { resumeOldMerge, rewindForNewTables } from "./upgrades";

/** `waiting` is for Pro+Sync or for the merge prompt's answer. `off` lasts until somebody signs in. */
export type Result =
  | { outcome: "synced"; received: boolean }
  | { outcome: "failed"; retryAfterMs: number }
  | { outcome: "waiting" | "off" | "interrupted" };

export interface EngineParts {
  workspace: Workspace;
  account: Account;
  status: StatusStore;
  /** Hears of errors that no network or server explains. */
  onFault: (error: unknown) => void;
}

/** Polling costs no writes: the time of the last sync is stored, and `tidy` runs, this often at most. */
const UPKEEP_MS = 60_000;
const PURGE_CHECK_MS = 6 * 3_600_000;

/** Runs one sync at a time. When to run is the scheduler's business. */
export class Engine {
  private readonly batchSizes = new BatchSizes();
  private queue: Promise<unknown> = Promise.resolve();
  private halting = new AbortController();
  private lastUpkeep: Instant = 0;
  private lastPurgeCheck: Instant = 0;

  constructor(private readonly parts: EngineParts) {}

  /** Never throws: what went wrong is in the status. */
  sync(): Promise<Result> {
    const { signal } = this.halting;
    return this.enqueue(() => this.attempt(signal));
  }

  /** Ends the syncs that are running or waiting, and keeps new ones back until `work` is done. */
  halted<Outcome>(work: () => Promise<Outcome>): Promise<Outcome> {
    this.halting.abort();
    this.halting = new AbortController();
    return this.enqueue(work);
  }

  private enqueue<Outcome>(job: () => Promise<Outcome>): Promise<Outcome> {
    const outcome = this.queue.then(job);
    this.queue = outcome.catch(() => undefined);
    return outcome;
  }

  private async attempt(signal: AbortSignal): Promise<Result> {
    const { status } = this.parts;
    try {
      const result = signal.aborted ? ({ outcome: "interrupted" } as const) : await this.run(signal);
      status.update({ progress: null, trouble: null });
      return result;
    } catch (error) {
      const isOver = signal.aborted || error instanceof SessionEnded;
      status.update({ progress: null, trouble: isOver ? null : this.troubleOf(error) });
      if (isOver) return { outcome: signal.aborted ? "interrupted" : "off" };
      return {
        outcome: "failed",
        retryAfterMs: error instanceof Rejection ? (error.problem.retryAfter ?? 0) * 1000 : 0,
      };
    }
  }

  private async run(signal: AbortSignal): Promise<Result> {
    const { account, workspace, status } = this.parts;
    let who = await account.current();
    if (!who || who.expired) return { outcome: "off" };
    who = await account.reportPurchase(who, { signal });
    if (!who.proSync || !who.approved) who = await account.check(who, signal);
    if (!who.proSync || !who.approved) return { outcome: "waiting" };

    const run = this.runFor(who, signal);
    try {
      const received = await this.exchange(run).catch(async (error: unknown) => {
        // A full account takes no more, and still has news from the other devices.
        if (isRejection(error, "storage_limit")) await pull(run);
        if (!isRejection(error, "unknown_head")) throw error;
        await workspace.database.write((tx) => restartLink(tx, { stage: "put-back" }));
        return this.exchange(run);
      });
      await account.noteProSync(who, true);
      status.update({ syncedAt: workspace.now() });
      return { outcome: "synced", received };
    } catch (error) {
      if (!(error instanceof Rejection && error.status === 402)) throw error;
      await account.noteProSync(who, false);
      return { outcome: "waiting" };
    }
  }

  /** Gives whether anything new arrived. */
  private async exchange(run: SyncRun): Promise<boolean> {
    const { workspace, status } = this.parts;
    await rewindForNewTables(workspace.database);
    await resumeOldMerge(workspace.database);
    const { stage, isJoining } = await workspace.read((db) => db.local(LINK));
    if (stage === "new-owner" || stage === "put-back") await detach(run, stage);
    if (stage === "linked" && (await push(run)) && !isJoining) return false;

    const received = await pull(run);
    const isUpkeepDue = status.current.syncedAt === null || Math.abs(run.now() - this.lastUpkeep) >= UPKEEP_MS;
    if (isUpkeepDue && Math.abs(run.now() - this.lastPurgeCheck) >= PURGE_CHECK_MS) {
      await followServerPurge(run);
      this.lastPurgeCheck = run.now();
    }
    const tidied = (received || isUpkeepDue) && (await tidy(workspace.database));
    if (stage !== "linked" || received || tidied) await push(run);
    if (isJoining) await workspace.database.write((tx) => updateLink(tx, { isJoining: false }));
    if (isUpkeepDue) {
      await setLocalValue(workspace, LAST_SYNCED, run.now());
      this.lastUpkeep = run.now();
    }
    return received;
  }

  private runFor(who: SignedIn, signal: AbortSignal): SyncRun {
    const { account, workspace, status } = this.parts;
    return {
      database: workspace.database,
      history: workspace.history,
      now: workspace.now,
      newId: workspace.newId,
      signal,
      batchSizes: this.batchSizes,
      call: (call) => account.call({ ...call, signal }, who),
      countRows: async () => (await account.usage(signal)).rows,
      report: (progress) => status.update({ progress, trouble: null }),
    };
  }

  private troubleOf(error: unknown): Trouble {
    const isPassing = error instanceof Rejection && (error.status >= 500 || error.status === 429);
    if (isPassing || error instanceof Unreachable) return { kind: "unreachable", message: error.message };
    if (error instanceof Rejection || error instanceof StorageError) return { kind: "stopped", message: error.message };
    this.parts.onFault(error);
    return { kind: "stopped", message: "Sync ran into a fault. Your tasks are safe on this device." };
  }
}

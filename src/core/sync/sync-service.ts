import { HAS_SESSIONS_TO_END, SIGNED_IN } from "@/core/account/state";
import type { Backups } from "@/core/backups/backups";
import type { Entitlements } from "@/core/billing/entitlements";
import type { SyncClient } from "./client";
import type { Result } from "./engine";
import { StatusStore } from "./status";
import type { Ports } from "@/core/ports";
import type { Workspace } from "@/core/workspace/workspace";

import type { RunningSync } from "./start-sync";

/** Long enough for the first screen's reads to be ahead in the database's queue. */
const START_MS = 300;
const LOAD_RETRY_MS = 30_000;

/** The part of sync that is always there. The rest loads once there is an account, or somebody opens Account. */
export class SyncService {
  readonly status = new StatusStore();
  private running: Promise<RunningSync> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isScheduled = false;
  private isStopped = false;

  constructor(
    private readonly workspace: Workspace,
    private readonly entitlements: Entitlements,
    private readonly backups: Backups,
    private readonly ports: Ports,
  ) {}

  /** From now on sync runs by itself. Call it before anything else here. */
  startSchedule(): void {
    this.isScheduled = true;
    this.timer = setTimeout(() => this.startIfNeeded(), START_MS);
  }

  async client(): Promise<SyncClient> {
    return (await this.load()).client;
  }

  /** One whole sync, as for a background task. With no account it loads nothing. */
  async syncOnce(): Promise<Result> {
    return (await this.hasWork()) ? (await this.load()).syncOnce() : { outcome: "off" };
  }

  /** What the button does: it also ends a pause, and retries records that the server refused. */
  async syncNow(): Promise<Result> {
    this.status.update({ isPaused: false });
    await (await this.client()).retryRefused();
    return this.syncOnce();
  }

  async pause(): Promise<void> {
    this.status.update({ isPaused: true });
    await (await this.client()).interrupt();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    await (await this.running?.catch(() => undefined))?.stop();
  }

  async isSignedIn(): Promise<boolean> {
    return (await this.workspace.read((db) => db.local(SIGNED_IN))) !== null;
  }

  /** Whether somebody is signed in, or a server has yet to hear of a sign-out. */
  async hasWork(): Promise<boolean> {
    return (await this.isSignedIn()) || this.workspace.read((db) => db.local(HAS_SESSIONS_TO_END));
  }

  private startIfNeeded(): void {
    this.hasWork()
      .then((hasWork) => (hasWork ? this.load() : undefined))
      .catch(() => {
        if (!this.isStopped) this.timer = setTimeout(() => this.startIfNeeded(), LOAD_RETRY_MS);
      });
  }

  private load(): Promise<RunningSync> {
    if (this.isStopped) return Promise.reject(new Error("The app is closing"));
    this.running ??= Promise.all([import("./start-sync"), this.ports.loadSyncPorts()]).then(
      ([{ startSync }, syncPorts]) =>
        startSync(
          this.workspace,
          this.entitlements,
          this.backups,
          this.status,
          { ...this.ports, ...syncPorts },
          this.isScheduled,
        ),
      (error: unknown) => {
        this.running = undefined;
        throw error;
      },
    );
    return this.running;
  }
}

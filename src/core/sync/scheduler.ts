import { SIGNED_IN } from "@/core/account/state";
import type { Database } from "@/core/db/engine/database";
import { topicOf } from "@/core/db/write/transaction";
import { type Instant, TABLES } from "@/core/domain/records/records";
import type { Network } from "@/core/ports/network";
import type { Lifecycle } from "@/core/ports/lifecycle";

import type { Result } from "./engine";
import { LINK } from "./state";

const AFTER_EDIT_MS = 400;
const IN_USE_MS = 3000;
const IDLE_MS = 30_000;
const OUT_OF_SIGHT_MS = 300_000;
/** This long without input or news from another device, and the app counts as left idle. */
const IDLE_AFTER_MS = 120_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

export interface SchedulerParts {
  sync: () => Promise<Result>;
  database: Pick<Database, "subscribe">;
  network: Network;
  lifecycle: Lifecycle;
}

/** Decides when to sync: at once, a moment after an edit, on a timer, and with backoff after a failure. */
export class Scheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private dueAt: Instant = Infinity;
  private usedAt: Instant = Date.now();
  private failures = 0;
  private last: Result["outcome"] = "synced";
  private running = 0;
  private isStopped = false;
  private readonly stops: (() => void)[];

  constructor(private readonly parts: SchedulerParts) {
    const { database, network, lifecycle } = parts;
    this.stops = [
      network.onReturn(() => this.soon()),
      // On leaving too, so that the last edit does not wait for a timer that the system has frozen.
      lifecycle.onVisibilityChange(() => this.soon()),
      lifecycle.onInput(() => this.used(IN_USE_MS)),
      database.subscribe((changed) => {
        if (changed.has(topicOf(SIGNED_IN))) this.soon();
        else if (!changed.has(topicOf(LINK)) && TABLES.some((table) => changed.has(table))) this.used(AFTER_EDIT_MS);
      }),
    ];
    this.soon();
  }

  /** Syncs without waiting out a backoff. */
  soon(): void {
    this.failures = 0;
    this.usedAt = Date.now();
    this.within(0);
  }

  async now(): Promise<Result> {
    this.cancel();
    this.running++;
    const result = await this.parts.sync().finally(() => this.running--);
    // What asked for a sync meanwhile waits out the backoff as well.
    if (result.outcome === "failed") this.cancel();
    this.last = result.outcome;
    this.failures = result.outcome === "failed" ? this.failures + 1 : 0;
    if (result.outcome === "synced" && result.received) this.usedAt = Date.now();
    const asked = this.dueAt - Date.now();
    this.cancel();
    this.within(Math.min(asked, this.pauseAfter(result)));
    return result;
  }

  stop(): void {
    this.isStopped = true;
    this.cancel();
    for (const stop of this.stops) stop();
  }

  private used(syncWithinMs: number): void {
    this.usedAt = Date.now();
    if (this.last === "synced" || this.running > 0) this.within(syncWithinMs);
  }

  private pauseAfter(result: Result): number {
    if (result.outcome === "off") return Infinity;
    if (!this.parts.lifecycle.isVisible()) return OUT_OF_SIGHT_MS;
    if (result.outcome === "failed") {
      // Spread, so that devices do not all come back at once after an outage.
      const backoff =
        Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1)) * (0.75 + Math.random() / 4);
      return Math.max(backoff, Math.min(result.retryAfterMs, OUT_OF_SIGHT_MS));
    }
    return result.outcome === "waiting" || Date.now() - this.usedAt > IDLE_AFTER_MS ? IDLE_MS : IN_USE_MS;
  }

  /** A sync that is due sooner stays as it is. One that falls due while another runs starts when that one ends. */
  private within(ms: number): void {
    if (this.isStopped || Date.now() + ms >= this.dueAt) return;
    this.cancel();
    this.dueAt = Date.now() + ms;
    this.timer = setTimeout(() => this.running === 0 && void this.now(), Math.max(0, ms));
  }

  private cancel(): void {
    clearTimeout(this.timer);
    this.dueAt = Infinity;
  }
}

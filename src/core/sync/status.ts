import type { Instant } from "@/core/domain/records/records";

/** Of a sync that takes several requests. `total` is in rows, and null if it is not known. */
export interface Progress {
  step: "preparing" | "receiving" | "sending";
  done: number;
  total: number | null;
}

export interface Trouble {
  /** `unreachable` passes by itself. `stopped` needs the person or the server's operator. */
  kind: "unreachable" | "stopped";
  message: string;
}

export interface SyncStatus {
  progress: Progress | null;
  /** Why the last attempt failed. */
  trouble: Trouble | null;
  /** Null until a sync has finished since launch. */
  syncedAt: Instant | null;
  /** By the person, until they resume or the app starts again. */
  isPaused: boolean;
}

export const IDLE: SyncStatus = { progress: null, trouble: null, syncedAt: null, isPaused: false };

export class StatusStore {
  current = IDLE;
  private readonly listeners = new Set<() => void>();

  update(changes: Partial<SyncStatus>): void {
    this.current = { ...this.current, ...changes };
    for (const listener of this.listeners) listener();
  }

  /** Gives the function that ends the subscription. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };
}

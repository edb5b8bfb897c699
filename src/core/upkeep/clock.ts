import type { Lifecycle } from "@/core/ports/lifecycle";
import { dayOf, zoneSignature } from "@/core/domain/dates/due";
import { catchUp, nextCatchUp } from "@/core/workspace/upkeep";
import type { Workspace } from "@/core/workspace/workspace";

import { purge } from "./purge";

/** Timers stop while a device sleeps, and nothing announces a new time zone, so the clock is read at least this often. */
const LONGEST_WAIT_MS = 30_000;
const SHORTEST_WAIT_MS = 250;

/** Re-ranks the list when a due time or a snooze passes, and purges once a day. Gives the function that stops it. */
export function keepUpWithClock(workspace: Workspace, lifecycle: Lifecycle, onNewDay: () => void): () => void {
  const localDay = (): string => dayOf(workspace.now()) + zoneSignature();
  let day = localDay();
  let purgedOn = "";
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function wait(ms: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void tick(), Math.max(SHORTEST_WAIT_MS, Math.min(ms, LONGEST_WAIT_MS)));
  }

  async function tick(): Promise<void> {
    try {
      await catchUp(workspace);
      if (day !== localDay()) onNewDay();
      day = localDay();
      if (purgedOn !== day) await purge(workspace);
      purgedOn = day;
      wait((await nextCatchUp(workspace)) - workspace.now());
    } catch {
      // Storage is failing, which the person hears of when they next save. No edit depends on this.
      wait(LONGEST_WAIT_MS);
    }
  }

  // A changed task may be the next to fall due. Waiting a moment leaves the queue to the screen's own reads.
  const unsubscribe = workspace.database.subscribe((changed) => changed.has("task") && wait(2 * SHORTEST_WAIT_MS));
  const stopWatching = lifecycle.onVisibilityChange(() => lifecycle.isVisible() && void tick());
  wait(2 * SHORTEST_WAIT_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
    stopWatching();
  };
}

import type { Backups } from "@/core/backups/backups";
import type { Lifecycle } from "@/core/ports/lifecycle";
import { changesRecords } from "@/core/transfer/export/snapshot";
import type { Workspace } from "@/core/workspace/workspace";

/** A backup waits this long after the start, an edit or any input, so that it competes with none of them. */
const QUIET_MS = 5000;
const NOT_DUE_MS = 60_000;
const AFTER_FAILURE_MS = 30 * 60_000;

/** Takes the daily backup at a quiet moment, or as the person leaves. Gives the function that stops it. */
export function keepBackingUp(workspace: Workspace, backups: Backups, lifecycle: Lifecycle): () => void {
  /** Set while there may be something to back up. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function wait(ms: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void attempt(), ms);
  }

  async function attempt(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const isCurrent = await backups.takeDaily();
    if (backups.failure) wait(AFTER_FAILURE_MS);
    else if (!isCurrent && timer === undefined) wait(NOT_DUE_MS);
  }

  const isWaiting = (): boolean => timer !== undefined && !backups.failure;
  const stops = [
    workspace.database.subscribe((topics) => changesRecords(topics) && !backups.failure && wait(QUIET_MS)),
    lifecycle.onInput(() => isWaiting() && wait(QUIET_MS)),
    lifecycle.onVisibilityChange(() => isWaiting() && !lifecycle.isVisible() && void attempt()),
  ];
  wait(QUIET_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}

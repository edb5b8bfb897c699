import type { Ports } from "@/core/ports";
import { topicOf } from "@/core/db/write/transaction";
import { type Reminders, REMINDERS_ON } from "@/core/workspace/reminders/reminders";
import { CHOSEN_SETTINGS } from "@/core/workspace/settings";
import type { Workspace } from "@/core/workspace/workspace";

/** A burst of changes is planned once, after the screen's own reads. */
const SETTLE_MS = 700;
const TOPICS = ["task", topicOf(REMINDERS_ON), topicOf(CHOSEN_SETTINGS)] as const;

/**
 * Plans reminders again after launch, after tasks change (by an edit, a sync, the clock or a new time zone), and when
 * the app is left or returned to. Gives the function that stops it.
 */
export function keepRemindersScheduled(
  workspace: Workspace,
  reminders: Reminders,
  { lifecycle, reportError }: Ports,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function refresh(): void {
    clearTimeout(timer);
    timer = undefined;
    reminders.refresh().catch((error: unknown) => isStopped || reportError(error, "reminders"));
  }

  function refreshSoon(): void {
    // Timers stop in the background, and the app may never be woken.
    if (!lifecycle.isVisible()) refresh();
    else timer ??= setTimeout(refresh, SETTLE_MS);
  }

  const unsubscribe = workspace.database.subscribe((changed) => {
    if (TOPICS.some((topic) => changed.has(topic))) refreshSoon();
  });
  const stopWatching = lifecycle.onVisibilityChange(refreshSoon);
  timer = setTimeout(refresh, 2 * SETTLE_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
    stopWatching();
  };
}

import { AppState } from "react-native";

import { topicOf } from "@/db/transaction";
import { type Reminders, REMINDERS_ON } from "@/workspace/reminders";
import type { Workspace } from "@/workspace/workspace";

import { reportError } from "./monitoring";

/** A burst of changes is planned once, after the screen's own reads. */
const SETTLE_MS = 700;

/**
 * Plans reminders again after launch, after tasks change (by an edit, a sync, the clock or a new time zone), and when
 * the app is left or returned to. Gives the function that stops it.
 */
export function keepRemindersScheduled(workspace: Workspace, reminders: Reminders): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function refresh(): void {
    clearTimeout(timer);
    timer = undefined;
    reminders.refresh().catch((error: unknown) => isStopped || reportError(error, "reminders"));
  }

  function refreshSoon(): void {
    // Timers stop in the background, and the app may never be woken.
    if (AppState.currentState === "background") refresh();
    else timer ??= setTimeout(refresh, SETTLE_MS);
  }

  const unsubscribe = workspace.database.subscribe((changed) => {
    if (changed.has("task") || changed.has(topicOf(REMINDERS_ON))) refreshSoon();
  });
  const appState = AppState.addEventListener("change", refreshSoon);
  timer = setTimeout(refresh, 2 * SETTLE_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
    appState?.remove();
  };
}

import { reloadAppAsync } from "expo";

import { Refusal } from "@/core/domain/refusal";
import { monitor } from "@/platform/monitoring/monitor";
import type { ErrorSource } from "@/platform/monitoring/monitor.types";

export const startMonitoring = monitor.start;

/** Reports an error without its message. A `Refusal` is the app working as meant, and is passed over. */
export function reportError(error: unknown, source: ErrorSource): void {
  if (!(error instanceof Refusal)) monitor.report(error, source);
}

/** Starts afresh on the Task List, since the screen that failed might fail again. */
export function reloadApp(): void {
  if (process.env.EXPO_OS === "web") location.assign("/");
  else void reloadAppAsync();
}

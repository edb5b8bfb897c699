import type { Lifecycle } from "@/core/ports/lifecycle";
import type { Entitlements } from "@/core/billing/entitlements";

/** Long enough for the first screen's reads to be ahead in the database's queue. */
const FIRST_CHECK_MS = 1000;
const CHECK_EVERY_MS = 60 * 60 * 1000;

/** Asks Billing after launch, on return to the foreground and every hour. Gives the function that stops it. */
export function keepCheckingEntitlement(entitlements: Entitlements, lifecycle: Lifecycle): () => void {
  // It rejects only if storage is failing, which the person hears of when they next save.
  const check = (): void => void entitlements.refresh().catch(() => undefined);
  const first = setTimeout(check, FIRST_CHECK_MS);
  const hourly = setInterval(check, CHECK_EVERY_MS);
  const stopWatching = lifecycle.onVisibilityChange(() => lifecycle.isVisible() && check());
  return () => {
    clearTimeout(first);
    clearInterval(hourly);
    stopWatching();
  };
}

import { AppState } from "react-native";

import type { Entitlements } from "@/billing/entitlements";

/** Long enough for the first screen's reads to be ahead in the database's queue. */
const FIRST_CHECK_MS = 1000;
const CHECK_EVERY_MS = 60 * 60 * 1000;

/** Asks Billing after launch, on return to the foreground and every hour. Gives the function that stops it. */
export function keepCheckingEntitlement(entitlements: Entitlements): () => void {
  // It rejects only if storage is failing, which the person hears of when they next save.
  const check = (): void => void entitlements.refresh().catch(() => undefined);
  const first = setTimeout(check, FIRST_CHECK_MS);
  const hourly = setInterval(check, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener("change", (state) => state === "active" && check());
  return () => {
    clearTimeout(first);
    clearInterval(hourly);
    foreground?.remove();
  };
}

import { useSyncExternalStore } from "react";

import type { Entitlement } from "@/billing/entitlement";

import { useServices } from "./provider";

export function useEntitlement(): Entitlement {
  const { entitlements } = useServices();
  return useSyncExternalStore(
    (onChange) => entitlements.subscribe(onChange),
    () => entitlements.current,
  );
}

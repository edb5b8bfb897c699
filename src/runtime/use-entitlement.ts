import type { Entitlement } from "@/core";
import { useStore } from "@/use-store";

import { useServices } from "./provider";

export function useEntitlement(): Entitlement {
  const { entitlements } = useServices();
  return useStore(
    (onChange) => entitlements.subscribe(onChange),
    () => entitlements.current,
  );
}

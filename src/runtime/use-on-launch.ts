import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "./provider";
import type { Services } from "./services";

const launched = new WeakSet<Services>();

/** Calls back when the app has opened, and not when the router merely mounts the root layout again. */
export function useOnLaunch(onLaunch: () => void): void {
  const services = useServices();
  const [isLaunch] = useState(() => !launched.has(services));
  const mounted = useEffectEvent(() => {
    launched.add(services);
    if (isLaunch) onLaunch();
  });
  useEffect(() => mounted(), []);
}

import { router, useGlobalSearchParams, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useOnLaunch } from "@/runtime/use-on-launch";
import { isInstalled } from "@/runtime/installed";
import { useWorkspace } from "@/runtime/provider";
import { useLiveQuery } from "@/runtime/use-live-query";
import { localValueQuery, OPENS_ON_TODAY, setLocalValue } from "@/core";

/** An installed app opens on Tasks or Today, whichever was used last. A link, or a browser's tab, goes where it says. */
export function LastListMemory() {
  const workspace = useWorkspace();
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const opensOnToday = useLiveQuery(localValueQuery(OPENS_ON_TODAY)).data;

  useOnLaunch(() => {
    if (opensOnToday && isInstalled() && pathname === "/" && Object.keys(params).length === 0)
      router.navigate("/today");
  });

  const remember = useEffectEvent((isToday: boolean) => {
    // If storage is failing, the person hears of it when they next save.
    if (isInstalled()) setLocalValue(workspace, OPENS_ON_TODAY, isToday).catch(() => undefined);
  });
  useEffect(() => {
    if (pathname === "/" || pathname === "/today") remember(pathname === "/today");
  }, [pathname]);
  return null;
}

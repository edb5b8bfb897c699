import { type Href, router, useSegments } from "expo-router";
import { useEffect } from "react";

let waiting: Href | undefined;

/**
 * Goes to a screen of `app/(tabs)`, closing any task or paywall in front of them. From there `router.navigate` would
 * mount a second copy of all the screens.
 */
export function goTo(href: Href): void {
  if (!router.canDismiss()) return router.navigate(href);
  waiting = href;
  router.dismissAll();
}

function goOn(): void {
  const href = waiting;
  waiting = undefined;
  if (href) setTimeout(() => router.navigate(href));
}

/** For the shell. Closing and going on in one step would drop a screen from the browser's history. */
export function useGoToAfterClosing(): void {
  const isCovered = useSegments()[0] !== "(tabs)";
  useEffect(() => {
    if (!isCovered) goOn();
  }, [isCovered]);
}

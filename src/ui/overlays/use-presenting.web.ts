import { useEffect, useEffectEvent } from "react";

/** The parts of the Navigation and CloseWatcher APIs that are used here. Older browsers have neither. */
const browser = globalThis as {
  navigation?: EventTarget;
  CloseWatcher?: new () => EventTarget & { destroy(): void };
};
type NavigateEvent = Event & { navigationType?: string; userInitiated?: boolean };

const open: (() => void)[] = [];

browser.navigation?.addEventListener("navigate", (event: NavigateEvent) => {
  if (event.navigationType !== "traverse" || !event.userInitiated || open.length === 0) return;
  event.preventDefault();
  // A browser lets a page hold Back only once for each touch or key. Nothing may stay open over another screen.
  for (const close of event.cancelable ? open.slice(-1) : [...open]) close();
});

// The modal closes itself when Escape is released, and the watcher would close a second one.
const keepEscape = (event: KeyboardEvent) => event.key === "Escape" && event.preventDefault();

/** Makes the browser's Back, and Android's, close the topmost sheet instead of leaving the screen under it. */
export function usePresenting(onClose: () => void): boolean {
  const requestClose = useEffectEvent(onClose);
  useEffect(() => {
    const close = () => requestClose();
    open.push(close);
    const watcher = browser.CloseWatcher && new browser.CloseWatcher();
    watcher?.addEventListener("close", close);
    addEventListener("keydown", keepEscape, true);
    return () => {
      open.splice(open.indexOf(close), 1);
      watcher?.destroy();
      if (open.length === 0) removeEventListener("keydown", keepEscape, true);
    };
  }, []);
  return true;
}

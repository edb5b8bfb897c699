import { useLayoutEffect, useState } from "react";

const DISMISSAL_MS = 120;

let dismissal: Promise<void> | null = null;

function noteDismissal(): void {
  const ending: Promise<void> = new Promise<void>((resolve) => setTimeout(resolve, DISMISSAL_MS)).then(() => {
    if (dismissal === ending) dismissal = null;
  });
  dismissal = ending;
}

/**
 * Whether a sheet may be on screen yet. iOS drops a modal that is presented while another is still being dismissed, as
 * when a menu leads to a question, and React Native neither waits nor tries again.
 */
export function usePresenting(_onClose: () => void): boolean {
  const [isClear, setClear] = useState(process.env.EXPO_OS !== "ios");
  useLayoutEffect(() => {
    if (process.env.EXPO_OS !== "ios") return;
    const show = () => setClear(true);
    if (dismissal) void dismissal.then(show);
    else show();
    return noteDismissal;
  }, []);
  return isClear;
}

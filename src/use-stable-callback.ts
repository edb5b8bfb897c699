import { useCallback, useLayoutEffect, useRef } from "react";

/**
 * One function for a component's whole life, which calls the latest `handler`: whatever holds it need not render again.
 * For events only. React's `useEffectEvent` may not be passed on, and is a new function each time.
 */
export function useStableCallback<Given extends unknown[]>(
  handler: (...given: Given) => void,
): (...given: Given) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...given) => latest.current(...given), []);
}

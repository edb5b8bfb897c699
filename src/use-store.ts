import { useCallback, useSyncExternalStore } from "react";

type Subscribe = (onChange: () => void) => () => void;

/**
 * `useSyncExternalStore` for screens that can be hidden. A hidden `Activity` unsubscribes, and when it shows again
 * React does not always look for what changed meanwhile.
 */
export function useStore<Value>(subscribe: Subscribe, read: () => Value): Value {
  const subscribeAndCatchUp = useCallback<Subscribe>(
    (onChange) => {
      onChange();
      return subscribe(onChange);
    },
    [subscribe],
  );
  return useSyncExternalStore(subscribeAndCatchUp, read);
}

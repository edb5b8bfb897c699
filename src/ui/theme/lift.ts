import { createContext, use } from "react";

export const LiftContext = createContext<(() => void) | undefined>(undefined);

/** What a row of a phone's sortable list calls on a long press. In a browser the list listens by itself. */
export function useLift(): (() => void) | undefined {
  return use(LiftContext);
}

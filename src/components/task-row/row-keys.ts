import type { ViewProps } from "react-native";
import type { RowKeyHandlers } from "./row-keys.types";

/** A new object each time would render the whole row again. */
const NO_KEYS = {};

/** Keys are for browsers. A phone's rows offer the same through their menu and accessibility actions. */
export function useRowKeys(_handlers: RowKeyHandlers): ViewProps {
  return NO_KEYS;
}

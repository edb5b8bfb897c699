import { useHistoryStart } from "@/components/navigation/go-back";
import { useGoToAfterClosing } from "@/components/navigation/go-to";

/** Serves `goBack` and `goTo`. It stands apart because it renders at each change of address. */
export function NavigationWatcher() {
  useHistoryStart();
  useGoToAfterClosing();
  return null;
}

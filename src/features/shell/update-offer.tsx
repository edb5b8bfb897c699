import { useEffect } from "react";
import { watchForUpdates } from "@/runtime/use-startup";
import { useToast } from "@/ui";

/** Offers a new version to somebody at work. If they decline, it takes over at the next start. */
export function UpdateOffer() {
  const toast = useToast();
  useEffect(
    () =>
      watchForUpdates((apply) => {
        const actions = [{ label: "Update", onPress: apply }];
        toast.show("A new version of Updraft is ready.", { key: "update", duration: Infinity, actions });
      }),
    [toast],
  );
  return null;
}

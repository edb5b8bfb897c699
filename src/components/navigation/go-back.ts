import { router } from "expo-router";

/** Leaves the current screen, also when it was the first one opened. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

import { router, useNavigation } from "expo-router";
import { useEffect } from "react";

/** Phones and older browsers have no Navigation API. */
const { navigation } = globalThis as { navigation?: Navigation };

let firstEntry: string | undefined;

/** For the shell. After a reload the router knows only the history from this entry on. */
export function useHistoryStart(): void {
  useEffect(() => {
    firstEntry = navigation?.currentEntry?.key;
  }, []);
}

function followsForgottenScreen(): boolean {
  const entry = navigation?.currentEntry;
  return !!entry && entry.key === firstEntry && !!navigation.entries()[entry.index - 1]?.sameDocument;
}

/** Returns to the screen that led here, or calls `otherwise` if this was the first one opened. */
export function goBackOr(otherwise: () => void): void {
  if (followsForgottenScreen()) history.back();
  else if (router.canGoBack()) router.back();
  else otherwise();
}

/** Leaves the current screen, also when it was the first one opened. */
export function goBack(): void {
  goBackOr(() => router.replace("/"));
}

/** `goBack` for the end of a save, by when the person may have left the screen already. */
export function useClose(): () => void {
  const screen = useNavigation();
  return () => void (screen.isFocused() && goBack());
}

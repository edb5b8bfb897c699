import type { ReactElement } from "react";
import { useDragHint } from "./drag-hint";
import { useEvictionWarning } from "./eviction-warning";
import { useTodayLine } from "./today-line";
import { useParkingOffer, useQuickStartOffer, useSortOutOffer } from "./use-offers";

interface Banner {
  aboveList: ReactElement | null;
  aboveField: ReactElement | null;
  /** A line that closes the list, for what did not get to be the banner. */
  lastLine: ReactElement | null;
}

/** The one banner of the Task List. A question goes before what is due next, since one tap ends it for good. */
export function useBanner(taskCount: number, onSortOut: () => void): Banner {
  const first = [useEvictionWarning(), useParkingOffer(), useQuickStartOffer(), useTodayLine()].find(Boolean);
  const sortOut = useSortOutOffer(onSortOut);
  const hint = useDragHint(taskCount);
  if (first) return { aboveList: first, aboveField: null, lastLine: sortOut.count ?? hint };
  if (sortOut.news) return { aboveList: sortOut.news, aboveField: null, lastLine: null };
  return { aboveList: null, aboveField: hint, lastLine: sortOut.count };
}

import { useLayoutEffect, useRef } from "react";
import type { ListViewport } from "./list-viewport";

/** A lesson has re-sorted the list by then. */
const WATCHED_MS = 1000;

/** Scrolls along with a dropped row when rows of other heights come above it. Gives the function to call with its index. */
export function useDropKeptStill(viewport: ListViewport, scrollTo: (offset: number) => void): (index: number) => void {
  const dropped = useRef<{ index: number; until: number; top?: number }>(null);
  // Rows are measured in their own layout effects, which run before this one.
  useLayoutEffect(() => {
    const row = dropped.current;
    if (!row || performance.now() > row.until) return;
    const top = viewport.layoutOf(row.index).offset - viewport.correction();
    const shift = top - (row.top ?? top);
    dropped.current = { ...row, top };
    if (Math.abs(shift) >= 1) scrollTo(viewport.offsetAfter(shift));
  });
  return (index) => void (dropped.current = { index, until: performance.now() + WATCHED_MS });
}

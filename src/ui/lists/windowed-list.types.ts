import type { ReactElement, ReactNode, Ref } from "react";

/** Row indexes from `start` up to, but not including, `end`. */
export interface RowRange {
  start: number;
  end: number;
}

export interface WindowedListHandle {
  scrollToIndex(index: number): void;
  /** These are in a browser only. */
  isInView?(index: number): boolean;
  keepStill?(index: number): void;
}

export interface WindowedListProps {
  /** The accessible name of the list. */
  label: string;
  count: number;
  /** Return null for a row that is not loaded yet: a blank of the estimated height holds its place. */
  renderRow: (index: number) => ReactNode;
  /** Keeps a row's state and focus when its index changes. Return undefined for a row that is not loaded. */
  rowKey?: (index: number) => string | undefined;
  /** The rows that are drawn or about to be, and so should be loaded. */
  onRangeChange?: (range: RowRange) => void;
  estimatedRowHeight?: number;
  /** These scroll with the rows. */
  header?: ReactElement | null;
  footer?: ReactElement | null;
  ref?: Ref<WindowedListHandle>;
}

export const DEFAULT_ROW_HEIGHT = 56;
/** Rows kept ready beyond each edge of the view. */
export const OVERSCAN = 8;

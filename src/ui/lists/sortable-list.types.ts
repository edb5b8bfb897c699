import type { Ref } from "react";
import type { WindowedListProps } from "./windowed-list.types";

export interface SortableListHandle {
  isInView(index: number): boolean;
  scrollToIndex(index: number): void;
}

export interface SortableListProps extends Omit<WindowedListProps, "ref" | "rowKey"> {
  /** Undefined for a row that is not loaded. */
  rowKey: (index: number) => string | undefined;
  /** Such a row cannot be lifted. */
  isFixed?: (index: number) => boolean;
  /** Its rows have a `Grip`, and cannot be swiped. */
  hasGrips?: boolean;
  onLift: (index: number) => void;
  /** Ends every lift. The two are equal if the row was put back. */
  onDrop: (from: number, to: number) => void;
  ref?: Ref<SortableListHandle>;
}

export const LONG_PRESS_MS = 280;

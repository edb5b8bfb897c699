import type { ReactNode } from "react";

export interface SwipeAction {
  /** Drawn behind the row, at the edge that the swipe uncovers. */
  content: ReactNode;
  color: string;
  onSwipe: () => void;
}

export interface SwipeableProps {
  right?: SwipeAction;
  left?: SwipeAction;
  /** The row is about to go, and lingers for a moment as it looks now. */
  leaving?: boolean;
  /** Names the gesture for native tests. */
  children: ReactNode;
}

/** How far a row must be pulled for its action to happen on release. */
export const SWIPE_DISTANCE = 72;

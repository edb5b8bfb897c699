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
  /** Names the gesture for native tests. */
  testID?: string;
  children: ReactNode;
}

/** How far a row must be pulled for its action to happen on release. */
export const SWIPE_DISTANCE = 72;

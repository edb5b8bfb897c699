import { type Direction, MARGIN, signOf } from "../learning/learn";
import type { Millionths } from "./score";

/** The score for a task put on one side of its anchor, short of the next sibling on that side. */
export function scoreBeside(anchor: Millionths, side: Direction, nextSibling: Millionths | undefined): Millionths {
  const halfGap = nextSibling === undefined ? MARGIN : Math.floor(Math.abs(nextSibling - anchor) / 2);
  return anchor + signOf(side) * Math.min(MARGIN, halfGap);
}

export interface Gap {
  direction: Direction;
  /** Where the task was dropped. All indexes leave the moved task out. */
  dropIndex: number;
  /** Where the two rows around the gap stand after the lesson. */
  passedIndex: number;
  shortOfIndex: number;
}

/** A lesson can pull the rows around a gap apart. The task follows the one it passed, unless the other is nearer. */
export function followsRowItStoppedShortOf({ direction, dropIndex, passedIndex, shortOfIndex }: Gap): boolean {
  const [besidePassed, besideOther] =
    direction === "up" ? [passedIndex, shortOfIndex + 1] : [passedIndex + 1, shortOfIndex];
  const keepsSide = (passedIndex - shortOfIndex) * signOf(direction) > 0;
  return keepsSide && Math.abs(besideOther - dropIndex) < Math.abs(besidePassed - dropIndex);
}

/**
 * Scores for a run of tasks that must stay between two rows, in order, and each as near its old score as that allows.
 * Null if there is no room between the rows.
 */
export function scoresBetween(old: readonly Millionths[], upper = Infinity, lower = -Infinity): Millionths[] | null {
  const spacing = Math.min(MARGIN / 10, Math.floor((upper - lower) / (old.length + 1)));
  if (spacing === 0) return null;
  return old.map((score, index) =>
    Math.min(upper - spacing * (index + 1), Math.max(lower + spacing * (old.length - index), score)),
  );
}

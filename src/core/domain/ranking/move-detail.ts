import type { Direction } from "../learning/learn";

export const LOGGED_PASSED = 10;
export const LOGGED_SHORT_OF = 5;
export const LOGGED_KEYWORDS = 6;

export type LoggedRow = { keywords: string[]; overdue: boolean };

/**
 * The `detail` of a `moved` event. Both lists of rows start at the gap in which the task was dropped.
 * A move that no fit should use has only its direction.
 */
export type MoveDetail = { direction: Direction; task: LoggedRow; passed: LoggedRow[]; shortOf: LoggedRow[] };

/** `order` is the quick start, and `fit` an accepted suggestion. */
export type ElevationCause = "move" | "hand" | "order" | "fit" | "rename" | "merge";

/** The `detail` of an `elevation` event. */
export type ElevationDetail = {
  cause: ElevationCause;
  changes: [name: string, before: number, after: number][];
  /** Lets history and past moves follow a keyword to its new name. */
  renamed?: { from: string; to: string };
};

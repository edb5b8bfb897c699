import { type Evidence, fitElevations, JUDGED_MOVES } from "./fit";
import { type Elevations, MAX_ELEVATION } from "../ranking/keywords";
import type { ElevationChange } from "./learn";

/** A suggestion waits for this many moves since the last one was accepted or turned down. */
export const MOVES_BETWEEN_SUGGESTIONS = 8;
/** How much of the log loss a fit must save to count as clearly better. */
const CLEAR_GAIN = 0.03;

export interface Suggestion {
  /** Highest first, by the suggested elevation. */
  changes: ElevationChange[];
  /** The moves that it was judged on, and the share of their comparisons that each set of elevations gets right. */
  judgedMoves: number;
  agreement: { before: number; after: number };
}

/** The fitted elevations, if they predict the latest moves clearly better than today's. */
export function suggest(current: Elevations, evidence: Evidence): Suggestion | null {
  const { elevations, before, after } = fitElevations(current, evidence);
  if (after.loss >= before.loss * (1 - CLEAR_GAIN) || after.agreement <= before.agreement) return null;
  return {
    changes: [...elevations]
      .map(([name, fitted]) => ({ name, before: current.get(name) ?? fitted, after: fitted }))
      .sort((a, b) => b.after - a.after),
    judgedMoves: Math.min(JUDGED_MOVES, evidence.moves.length),
    agreement: { before: before.agreement, after: after.agreement },
  };
}

/** The quick start's elevation for the keyword put at an index: evenly spread around 5, further out the more there are. */
export function elevationByOrder(index: number, count: number): number {
  return Math.round((10 * MAX_ELEVATION * (count - index)) / (count + 1)) / 10;
}

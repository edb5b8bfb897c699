import { type Elevations, MAX_ELEVATION } from "../ranking/keywords";
import { type Millionths, type Scored, sixDecimals, toPoints, trackedOf } from "../ranking/score";

export type Direction = "up" | "down";

/** How far a moved task is put from its anchor, and what is added to the score difference in a lesson. */
export const MARGIN: Millionths = 100_000;

export interface ElevationChange {
  name: string;
  before: number;
  after: number;
}

type Row = Pick<Scored, "keywords"> & { score: Millionths };

export const signOf = (direction: Direction): 1 | -1 => (direction === "up" ? 1 : -1);
export const opposite = (direction: Direction): Direction => (direction === "up" ? "down" : "up");

/** What moving a task past another row teaches. Empty if the scores already agree with the move. */
export function learn(
  moved: Row,
  passed: Row,
  direction: Direction,
  rate: number,
  elevations: Elevations,
): ElevationChange[] {
  const own = trackedOf(moved, elevations);
  const theirs = trackedOf(passed, elevations);
  const onlyTheirs = theirs.filter((name) => !own.includes(name));
  const opposition = (passed.score - moved.score) * signOf(direction);
  const haveSameKeywords = onlyTheirs.length === 0 && theirs.length === own.length;
  if (own.length === 0 || opposition < 0 || (opposition === 0 && haveSameKeywords)) return [];

  const gain = signOf(direction) * rate * toPoints(opposition + MARGIN);
  const shifted = (name: string, by: number): ElevationChange => {
    const before = elevations.get(name) ?? 0;
    return { name, before, after: sixDecimals(Math.min(MAX_ELEVATION, Math.max(0, before + by))) };
  };
  return [...own.map((name) => shifted(name, gain)), ...onlyTheirs.map((name) => shifted(name, -gain / 2))].filter(
    ({ before, after }) => before !== after,
  );
}

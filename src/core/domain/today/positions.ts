/**
 * Today is sorted by position, and tasks with none follow by score. A task due at a time today has that instant as its
 * position until it is dragged, so a new appointment falls into time order however the rest has been arranged.
 */
export interface Positioned {
  id: string;
  position: number | null;
}

const AFTER_ANY_TIME = 1e14;
const STEP = 4096;

/** The positions to store so that the rows keep this order, in which the one at `dropped` has just been put. */
export function positionsAfterDrop(rows: readonly Positioned[], dropped: number): Map<string, number> {
  const written = new Map<string, number>();
  let previous = -Infinity;
  for (const [index, { id, position }] of rows.entries()) {
    if (index > dropped && (position === null || position > previous)) break;
    if (index < dropped && position !== null) {
      previous = position;
      continue;
    }
    previous = between(previous, index < dropped ? null : (rows[index + 1]?.position ?? null));
    written.set(id, previous);
  }
  return written;
}

/** Always above `lower`. Where that leaves no room under `upper`, the next row has to move too. */
function between(lower: number, upper: number | null): number {
  if (upper === null) return Math.max(lower, AFTER_ANY_TIME) + STEP;
  return Math.max(lower + 1, upper - STEP, Math.floor((lower + upper) / 2));
}

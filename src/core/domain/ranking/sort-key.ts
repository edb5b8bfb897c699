import type { Instant } from "../records/records";

const UNDATED_ORIGIN = 1e13;
export const SORT_KEY_STEP = 100;
/** Keys keep two decimals: with thirteen whole digits, that is all a double carries through text unchanged. */
const RESOLUTION = 100;

/** Seeds follow the tie order of untouched tasks: earlier due first, then undated, and the newer first among equals. */
export function undatedSortKey(createdAt: Instant): number {
  return UNDATED_ORIGIN - createdAt;
}

export function datedSortKey(deadline: Instant, lowestWithSameDeadline: number | undefined): number {
  return lowestWithSameDeadline === undefined ? deadline : lowestWithSameDeadline - SORT_KEY_STEP;
}

/** `count` keys spread evenly from one key towards another, or null if they do not fit strictly between the two. */
export function keysBetween(from: number, to: number, count: number): number[] | null {
  const step = (to - from) / (count + 1);
  const keys = Array.from(
    { length: count },
    (_, index) => Math.round((from + step * (index + 1)) * RESOLUTION) / RESOLUTION,
  );
  const fits = [...keys, to].every((key, index) => (key - (keys[index - 1] ?? from)) * step > 0);
  return fits ? keys : null;
}

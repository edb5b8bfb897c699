// How long deleted records are kept by a device that has only its own clock to go by.
import type { Instant } from "../records/values";
import { DAY_MS } from "./due";

export const KEEP_DELETED_DAYS = 30;

/** A longer gap between two readings may be a wrong clock, and counts for only this much. */
const LONGEST_GAP_MS = 7 * DAY_MS;

export interface Retention {
  /** Deletes from before this time have been kept long enough. */
  cutoff: Instant;
  /** The readings that still matter. */
  readings: Instant[];
}

/** `readings` are of the clock, in the order in which they were taken. */
export function retentionAfter(readings: readonly Instant[]): Retention {
  const kept: Instant[] = [];
  let [cutoff, left] = [Infinity, KEEP_DELETED_DAYS * DAY_MS];
  for (const reading of [...readings].reverse()) {
    left -= Math.max(0, Math.min((kept[0] ?? reading) - reading, LONGEST_GAP_MS));
    cutoff = Math.min(cutoff, reading - left);
    kept.unshift(reading);
    if (left <= 0) break;
  }
  return { cutoff, readings: kept };
}

const DAY_MS = 86_400_000;
/** Twice the 32 spans that Hermes caches, further apart than the 19 days that it joins, and all before 2038. */
const FAR_DATES = Array.from({ length: 64 }, (_, step) => Date.UTC(2032, 0) + step * 32 * DAY_MS);
const RECHECK_MS = 1000;

let checkedAt = 0;

/**
 * The present, with local dates brought into the phone's present zone. Hermes caches zone offsets, and React Native
 * never clears them (facebook/hermes#1751). Reading many other dates pushes them out, so Hermes asks the system again.
 */
export function now(): number {
  const instant = Date.now();
  if (Math.abs(instant - checkedAt) >= RECHECK_MS) {
    checkedAt = instant;
    for (const date of FAR_DATES) new Date(date).getTimezoneOffset();
  }
  return instant;
}

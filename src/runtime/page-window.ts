import type { Range } from "@/core/domain/records/task-row";

/** The window moves in steps of this many rows, and reaches at least half a step past what is drawn. */
const STEP = 20;

export const FIRST_RANGE: Range = { offset: 0, limit: 3 * STEP };

/** The rows to keep loaded. That is `current` itself while it covers what is drawn. */
export function windowAround({ start, end }: { start: number; end: number }, current: Range): Range {
  const [first, last] = [Math.max(0, start - STEP / 2), end + STEP / 2];
  if (first >= current.offset && last <= current.offset + current.limit) return current;
  const offset = Math.max(0, Math.floor(first / STEP - 1) * STEP);
  return { offset, limit: Math.ceil((last - offset) / STEP + 1) * STEP };
}

import { DAY_MS } from "../dates/due";
import type { Direction } from "../learning/learn";
import { isAbove, type Place } from "./order";

/** How long a moved task keeps its row through later lessons. */
export const HOLD_MS = 30 * DAY_MS;

/** Rows are held this far down a list, and one further for each held task. Below that, scores are held. */
export const HELD_ROWS = 200;

/** A slot among the rows that are not held, named by the one just above it. Undefined is the top of the list. */
export type Slot = Place | undefined;

export const higherOf = (a: Slot, b: Slot): Slot => a && b && (isAbove(a, b) ? a : b);
export const lowerOf = (a: Slot, b: Slot): Slot => (!a || (b && isAbove(a, b)) ? b : a);

export interface Claim {
  /** The slot that leaves the task on its row. */
  kept: Slot;
  /** The slot that keeps it on its side of the row that it was moved past. */
  beside: Slot;
  direction: Direction | undefined;
}

/**
 * A slot for each held task, from the top down. A task leaves its row only in the direction of its last move, and
 * never passes another held task.
 */
export function settleSlots(claims: readonly Claim[]): Slot[] {
  const slots: Slot[] = [];
  for (const { kept, beside, direction } of claims) {
    slots.push(direction === "up" ? lowerOf(higherOf(kept, beside), slots.at(-1)) : kept);
  }
  for (const [index, { kept, beside, direction }] of [...claims.entries()].reverse()) {
    if (direction !== "down") continue;
    const wanted = lowerOf(kept, beside);
    slots[index] = index + 1 < slots.length ? higherOf(wanted, slots[index + 1]) : wanted;
  }
  return slots;
}

import { type Direction, MARGIN, signOf } from "../learning/learn";
import { type Gap, isWithin, type Place } from "./order";
import type { Millionths } from "./score";
import { keysBetween, SORT_KEY_STEP } from "./sort-key";

/** The score for a task put on one side of its anchor, short of the next sibling on that side. */
export function scoreBeside(anchor: Millionths, side: Direction, nextSibling: Millionths | undefined): Millionths {
  const halfGap = nextSibling === undefined ? MARGIN : Math.floor(Math.abs(nextSibling - anchor) / 2);
  return anchor + signOf(side) * Math.min(MARGIN, halfGap);
}

/** The places that one task could take, the best first. */
export type Choices = readonly [Place, ...Place[]];

/**
 * Places a run of tasks in a gap, in order. As many as can take their first choice, then their next, and the rest come
 * as near to their first as they can. Null where no sort key is left between two tied rows.
 */
export function placesWithin(run: readonly Choices[], { upper, lower }: Gap, choice = 0): (Place | null)[] {
  if (run.every((choices) => choices.length <= choice)) {
    const wanted = run.map(([first]) => first);
    return spreadWithin(wanted, { upper, lower });
  }
  const places: (Place | null)[] = [];
  let above = upper;
  const fitting = run.flatMap(({ [choice]: place }, index) =>
    place && isWithin(place, { upper, lower }) ? { place, index } : [],
  );
  for (const { place, index } of mostInOrder(fitting)) {
    places.push(...placesWithin(run.slice(places.length, index), { upper: above, lower: place }, choice + 1), place);
    above = place;
  }
  return [...places, ...placesWithin(run.slice(places.length), { upper: above, lower }, choice + 1)];
}

/** A longest subsequence whose places run from the top down, by patience sorting. */
function mostInOrder<Item extends { place: Place }>(items: readonly Item[]): Item[] {
  const ends: Item[] = [];
  const previous = new Map<Item, Item | undefined>();
  for (const item of items) {
    let length = ends.length;
    while (!isWithin(item.place, { upper: ends[length - 1]?.place })) length--;
    previous.set(item, ends[length - 1]);
    ends[length] = item;
  }
  const longest: Item[] = [];
  for (let item = ends.at(-1); item; item = previous.get(item)) longest.push(item);
  return longest.reverse();
}

/** However long the run, it reaches no more than the margin past the row that it is pressed against. */
function spreadWithin(wanted: readonly Place[], { upper, lower }: Gap): (Place | null)[] {
  const floor = lower?.score ?? -Infinity;
  let score = upper?.score ?? Infinity;
  const spacing = Math.floor(Math.min(MARGIN / wanted.length, (score - floor) / (wanted.length + 1)));
  if (upper && spacing === 0) {
    const end = lower?.score === score ? lower.sortKey : upper.sortKey + SORT_KEY_STEP * (wanted.length + 1);
    const keys = keysBetween(upper.sortKey, end, wanted.length);
    return wanted.map((place, index) => keys && { ...place, score, sortKey: keys[index] ?? end });
  }
  return wanted.map((place, index) => {
    score = Math.min(score - spacing, Math.max(floor + spacing * (wanted.length - index), place.score));
    return { ...place, score };
  });
}

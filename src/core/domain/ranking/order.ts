import type { Instant } from "../records/records";
import type { Millionths } from "./score";

/** All that decides where a task stands among its siblings. */
export interface Place {
  id: string;
  score: Millionths;
  sortKey: number;
  createdAt: Instant;
}

export function isAbove(a: Place, b: Place): boolean {
  const difference = b.score - a.score || a.sortKey - b.sortKey || b.createdAt - a.createdAt;
  return difference === 0 ? a.id < b.id : difference < 0;
}

export function topDown<Row extends Place>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => (isAbove(a, b) ? -1 : 1));
}

/** The space between two rows. One that is missing stands for that end of the list. */
export interface Gap {
  upper?: Place;
  lower?: Place;
}

export function isWithin(place: Place, { upper, lower }: Gap): boolean {
  return (!upper || isAbove(upper, place)) && (!lower || isAbove(place, lower));
}

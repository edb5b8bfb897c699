import { RECORDS } from "../records/declaration";
import type { Instant, Keyword } from "../records/records";
import { Refusal } from "../refusal";
import { normalName } from "../text/tokens";

export const FREE_KEYWORD_LIMIT = 10;
export const DEFAULT_ELEVATION = RECORDS.keyword.fields.elevation.default;
export const MAX_ELEVATION = RECORDS.keyword.fields.elevation.max;

export interface StoredKeyword {
  name: string;
  elevation: number;
  storedTracked: boolean;
  /** Whether it folds its tasks away. Null until the person has decided. */
  parks: boolean | null;
  createdAt: Instant;
  /** Its record is deleted or has not arrived, and it is live only because a task carries it. */
  onlyCarried: boolean;
}

export interface LiveKeyword extends StoredKeyword {
  /** Whether it counts now. After a lapse this can be false while `storedTracked` is true. */
  tracked: boolean;
}

/** The elevation of each keyword that counts. */
export type Elevations = ReadonlyMap<string, number>;

export interface Keywords {
  /** Every live keyword, oldest first. */
  byName: ReadonlyMap<string, LiveKeyword>;
  elevations: Elevations;
  /** How many may be tracked; null on Pro. */
  limit: number | null;
}

/** Of the keywords stored as tracked, the oldest count, up to the limit. So a lapse needs no write. */
export function applyLimit(oldestFirst: readonly StoredKeyword[], limit: number | null): Keywords {
  const byName = new Map<string, LiveKeyword>();
  const elevations = new Map<string, number>();
  for (const keyword of oldestFirst) {
    // No text can name a keyword in a spelling that only version 0.1.0 makes, so it must not hold a slot.
    if (keyword.name !== normalName(keyword.name)) continue;
    const tracked = keyword.storedTracked && elevations.size < (limit ?? Infinity);
    if (tracked) elevations.set(keyword.name, keyword.elevation);
    byName.set(keyword.name, { ...keyword, tracked });
  }
  return { byName, elevations, limit };
}

/** The keywords once these records are stored. Null if that may change which of them are live, or their order. */
export function withEdits({ byName, limit }: Keywords, records: readonly Keyword[]): Keywords | null {
  const edited = new Map<string, StoredKeyword>(byName);
  for (const { id, elevation, tracked, parks, createdAt, deletedAt } of records) {
    const known = byName.get(id);
    if (!known || known.onlyCarried || deletedAt !== null || createdAt !== known.createdAt) return null;
    edited.set(id, { ...known, elevation, storedTracked: tracked, parks: parks && !tracked });
  }
  return applyLimit([...edited.values()], limit);
}

/** The tracked first, then by elevation. */
export function namesByElevation({ byName }: Keywords): string[] {
  return [...byName.values()]
    .sort((a, b) => Number(b.tracked) - Number(a.tracked) || b.elevation - a.elevation)
    .map(({ name }) => name);
}

export function freeSlots({ elevations, limit }: Keywords): number {
  return (limit ?? Infinity) - elevations.size;
}

/** Reads an elevation as typed, with a decimal point or comma. */
export function checkedElevation(typed: string | number): number {
  const isNumeral = typeof typed === "number" || /^\s*(\d+[.,]?\d*|[.,]\d+)\s*$/.test(typed);
  const elevation = isNumeral ? Number(String(typed).replace(",", ".")) : NaN;
  if (elevation >= 0 && elevation <= MAX_ELEVATION) return elevation;
  throw new Refusal(`An elevation is a number from 0 to ${MAX_ELEVATION}.`, "elevation");
}

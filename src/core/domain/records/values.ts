// The kinds of value that records hold. An object may gain keys, which every version carries along. The first release
// resets a key whose value it does not know, so a new meaning takes a new key.
import { parseIsoInstant } from "../dates/iso-instant";

/** Milliseconds since 1970. Records use ISO strings only on the wire and in exports. */
export type Instant = number;

/** An ISO instant in UTC, or a plain date (`2027-03-15`) that means that day in every time zone. */
export type Due = string;

const PLAIN_DATE_LENGTH = 10;

export function isDue(text: string): boolean {
  return parseIsoInstant(text.length === PLAIN_DATE_LENGTH ? `${text}T00:00:00.000Z` : text) !== undefined;
}

export type Json = string | number | boolean | null | Json[] | { [key: string]: Json };
export type JsonObject = Record<string, Json>;

export const isJsonObject = (value: unknown): value is JsonObject =>
  typeof value === "object" && value !== null && !Array.isArray(value);

const isText = (value: unknown): value is string => typeof value === "string";
const isListOf = (list: unknown, isItem: (item: unknown) => boolean): boolean =>
  Array.isArray(list) && list.every(isItem);
const textsIn = (list: Json | undefined): string[] => (Array.isArray(list) ? list.filter(isText) : []);

export type Repeat = {
  /** An RFC 5545 recurrence rule, without the `RRULE:` prefix. */
  rule: string;
  from: "due" | "completion";
  /** The snooze that the repeat gave this occurrence. It is no person's snooze, so its end is not announced. */
  wakesAt?: Instant;
  /** The date that the series gave this occurrence. Later ones count from it, wherever this one is moved. */
  scheduledFor?: Due;
  /** `scheduledFor` as the clock showed it where it was set, such as `2027-03-16T20:00`. Absent for a plain date. */
  localTime?: string;
};

export function usableRepeat(given: JsonObject): Repeat | undefined {
  const { rule, from, wakesAt = 0 } = given;
  const isUsable = isText(rule) && (from === "due" || from === "completion") && typeof wakesAt === "number";
  if (!isUsable) return undefined;
  const { scheduledFor, localTime, ...unscheduled } = given;
  if (!isText(scheduledFor) || !isDue(scheduledFor)) return unscheduled as Repeat;
  const isWhole = localTime === undefined || (isText(localTime) && isDue(`${localTime}:00.000Z`));
  return (isWhole ? given : { ...unscheduled, scheduledFor }) as Repeat;
}

/** Where a drag in Today put a task, when, and the due date that it had then. */
export type TodayPlace = { position: number; at: Instant; dueAt: Due | null };

export function usableTodayPlace(given: JsonObject): TodayPlace | undefined {
  const { position, at, dueAt } = given;
  const isUsable = Number.isSafeInteger(position) && typeof at === "number" && (dueAt === null || isText(dueAt));
  return isUsable ? (given as TodayPlace) : undefined;
}

const STATUS_CHIPS = ["open", "snoozed", "done"] as const;
const DUE_RANGES = ["any", "overdue", "today", "week", "none"] as const;
export type StatusChip = (typeof STATUS_CHIPS)[number];
export type DueRange = (typeof DUE_RANGES)[number];

/** Words, keywords and tags must all match. Any one status matches, and no status means every status. */
export type Filter = {
  query: string;
  keywordIds: string[];
  tagIds: string[];
  status: StatusChip[];
  due: DueRange;
  /** Further ranges, of which any one will do in place of `due`. */
  alsoDue?: DueRange[];
  withoutKeywordIds?: string[];
  withoutTagIds?: string[];
  /** Those of its keywords and tags, with their sigils, that were typed. They match in notes too. */
  alsoInNotes?: string[];
};

const knownAmong = <Known extends string>(list: Json | undefined, known: readonly Known[]): Known[] =>
  textsIn(list).flatMap((text) => known.filter((each) => each === text));

export function usableFilter(given: JsonObject): Filter {
  return {
    ...given,
    query: isText(given.query) ? given.query : "",
    keywordIds: textsIn(given.keywordIds),
    tagIds: textsIn(given.tagIds),
    status: knownAmong(given.status, STATUS_CHIPS),
    due: DUE_RANGES.find((known) => known === given.due) ?? "any",
    ...("alsoDue" in given && { alsoDue: knownAmong(given.alsoDue, DUE_RANGES) }),
    ...("withoutKeywordIds" in given && { withoutKeywordIds: textsIn(given.withoutKeywordIds) }),
    ...("withoutTagIds" in given && { withoutTagIds: textsIn(given.withoutTagIds) }),
    ...("alsoInNotes" in given && { alsoInNotes: textsIn(given.alsoInNotes) }),
  };
}

const isLoggedRow = (row: unknown): boolean => isJsonObject(row) && isListOf(row.keywords, isText);
const isElevationChange = (change: unknown): boolean =>
  Array.isArray(change) && change.map((part) => typeof part).join() === "string,number,number";

/** Checks the parts of an event's detail that the keywords' history and suggestions take apart. */
export function usableDetail(given: JsonObject): JsonObject | undefined {
  const { task = { keywords: [] }, passed = [], shortOf = [], changes = [], renamed = {} } = given;
  const isUsable =
    isLoggedRow(task) &&
    isListOf(passed, isLoggedRow) &&
    isListOf(shortOf, isLoggedRow) &&
    isListOf(changes, isElevationChange) &&
    isJsonObject(renamed) &&
    Object.values(renamed).every((part) => typeof part !== "object");
  return isUsable ? given : undefined;
}

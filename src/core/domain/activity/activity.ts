import type { ActivityEvent, EventType, Instant } from "../records/records";

/** The events that open or close a task. */
export const LIFE_EVENTS = ["created", "completed", "reopened", "deleted", "restored"] as const satisfies EventType[];

export type LifeEvent = Pick<ActivityEvent, "id" | "type" | "at" | "localHour" | "weekday" | "detail">;

/** In every time zone, a day starts on a quarter of an hour. */
export const SLOT_MS = 15 * 60_000;

/**
 * A date that a file gave with no time is stored as the start of that day, and says nothing of when the person works.
 * The event keeps no zone, so any exact quarter in the day's first hour is taken for that.
 */
export function hasTimeOfDay({ at, localHour }: LifeEvent): boolean {
  return localHour !== 0 || at % SLOT_MS !== 0;
}

/** What one task's events add to Insights. While it is open, the task itself adds one from its `createdAt`. */
export interface Life {
  /** The changes in the number of open tasks. */
  workload: { at: Instant; by: number }[];
  /** The completion that stands. A task has one at most, and keeps it when it is deleted. */
  completion: LifeEvent | undefined;
}

/** When an event says that its task was created. Events come from other programs too, so a detail may be anything. */
function creationIn({ type, at, detail }: LifeEvent): Instant[] {
  if (type === "created") return [at];
  return Number.isSafeInteger(detail?.createdAt) ? [detail?.createdAt as Instant] : [];
}

/** In order of time. An import logs no creation, so a history that begins by closing an open task implies one. */
function historyOf(events: readonly LifeEvent[]): LifeEvent[] {
  const byTime = (a: LifeEvent, b: LifeEvent): number => a.at - b.at || (a.id < b.id ? -1 : 1);
  const sorted = [...events].sort(byTime);
  const [first] = sorted;
  const closes = first?.type === "completed" || (first?.type === "deleted" && first.detail?.status === "open");
  if (!closes || sorted.some(({ type }) => type === "created")) return sorted;
  return [...creationIn(first).map((at): LifeEvent => ({ ...first, type: "created", at })), ...sorted].sort(byTime);
}

/**
 * The order in which the events arrived makes no difference, and neither does an event that two devices both logged.
 * Opposite events in one millisecond cancel, since nothing says which came first.
 */
export function lifeOf(events: readonly LifeEvent[]): Life {
  const sorted = historyOf(events);
  const life: Life = { workload: [], completion: undefined };
  let [exists, wasOpen, arrivals, completions] = [false, false, 0, 0];
  let latestCompletion: LifeEvent | undefined;
  for (const [index, event] of sorted.entries()) {
    if (event.type === "completed") latestCompletion = event;
    completions += Number(event.type === "completed") - Number(event.type === "reopened");
    arrivals += Number(event.type === "created" || event.type === "restored") - Number(event.type === "deleted");
    if (sorted[index + 1]?.at === event.at) continue;

    if (arrivals !== 0) exists = arrivals > 0;
    if (completions !== 0) life.completion = completions > 0 ? latestCompletion : undefined;
    const isOpen = exists && !life.completion;
    if (isOpen !== wasOpen) life.workload.push({ at: event.at, by: isOpen ? 1 : -1 });
    [wasOpen, arrivals, completions] = [isOpen, 0, 0];
  }
  // A withdrawn occurrence can come back with a new `createdAt`, so the last creation is the one that the task holds.
  const countedFrom = sorted.flatMap(creationIn).at(-1) ?? life.workload[0]?.at;
  if (wasOpen && countedFrom !== undefined) life.workload.push({ at: countedFrom, by: -1 });
  return life;
}

import type { ActivityEvent, EventType, Instant } from "./records";

/** The events that open or close a task. */
export const LIFE_EVENTS = ["created", "completed", "reopened", "deleted", "restored"] as const satisfies EventType[];

export type LifeEvent = Pick<ActivityEvent, "id" | "type" | "at" | "localHour" | "weekday">;

/** What one task adds to Insights. */
export interface Life {
  /** Each time that it joined (1) or left (-1) the open tasks. */
  workload: { at: Instant; by: number }[];
  /** The completion that stands. A task has one at most, and keeps it when it is deleted. */
  completion: LifeEvent | undefined;
}

/**
 * The order in which the events arrived makes no difference, and neither does an event that two devices both logged.
 * Opposite events in one millisecond cancel, since nothing says which came first.
 */
export function lifeOf(events: readonly LifeEvent[]): Life {
  const sorted = [...events].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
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
  return life;
}

export type Calendar = typeof import("./calendar");

export function loadCalendar(): Promise<Calendar> {
  return import("./calendar");
}

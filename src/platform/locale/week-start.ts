import { getCalendars } from "expo-localization";

import type { WeekStart } from "@/core/domain/records/settings";

export function deviceWeekStart(): WeekStart | null {
  // Here Sunday is 1.
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? ((firstWeekday - 1) as WeekStart) : null;
}

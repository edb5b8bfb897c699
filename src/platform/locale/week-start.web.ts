import type { WeekStart } from "@/core/domain/records/settings";

/** Not every browser has this. Here Sunday is 7. */
type WithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export function deviceWeekStart(): WeekStart | null {
  const locale: WithWeekInfo = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  const firstDay = locale.getWeekInfo?.().firstDay;
  return firstDay ? ((firstDay % 7) as WeekStart) : null;
}

import type { WeekStart } from "../records/settings";

export const PERIODS = [7, 30, 90] as const;
export type Period = (typeof PERIODS)[number];

/** Fewer completions than this show no pattern. */
export const FEWEST_COMPLETIONS = 5;

export interface DayFigures {
  /** A plain date. */
  day: string;
  completed: number;
  /** At the end of the day, subtasks and snoozed tasks included. */
  open: number;
}

export interface Insights {
  /** The days of the period, ending with today. */
  days: DayFigures[];
  /** Completions by weekday (0 is Sunday) and hour, as the clock showed where each was made. */
  hours: number[][];
  /** All of them, including those with no time of day, which `hours` leaves out. */
  completions: number;
}

export interface Peak {
  weekday: number;
  hour: number;
  count: number;
}

export function weekdaysFrom(weekStart: WeekStart): number[] {
  return Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);
}

/** The busiest hour of each weekday, in the week's order. Of equal hours, the earlier. */
export function dailyPeaks(hours: Insights["hours"], weekStart: WeekStart): Peak[] {
  return weekdaysFrom(weekStart).map((weekday) => {
    const counts = hours[weekday] ?? [];
    const count = Math.max(...counts);
    return { weekday, hour: counts.indexOf(count), count };
  });
}

/** The busiest hour of the week. Of equal hours, the one on the busier weekday, and then the earlier. */
export function peakOf(hours: Insights["hours"], weekStart: WeekStart): Peak {
  const dayTotal = ({ weekday }: Peak): number => sum(hours[weekday] ?? []);
  return dailyPeaks(hours, weekStart).reduce((best, peak) =>
    (peak.count - best.count || dayTotal(peak) - dayTotal(best)) > 0 ? peak : best,
  );
}

export function sum(counts: readonly number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}

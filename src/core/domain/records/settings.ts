export const LEARNING_RATES = { low: 0.1, normal: 0.25, high: 0.5 } as const;

export const WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"] as const;

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** 0 is Sunday. */
export type WeekStart = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Settings belong to the device: they are exported, but not synced. */
export interface Settings {
  learningRate: keyof typeof LEARNING_RATES;
  weekStart: WeekStart;
  theme: "system" | "light" | "dark";
  /** When a task with a date and no time reminds. */
  reminderHour: number;
}

export const DEFAULT_SETTINGS: Settings = { learningRate: "normal", weekStart: 1, theme: "system", reminderHour: 9 };

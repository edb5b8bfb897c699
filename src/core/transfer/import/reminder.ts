import { isLeadTime, leadTimeInWords, MINUTES_IN } from "@/core/domain/dates/lead-time";

import { type Item, note } from "./source";

/** Other apps count back from a plain date's midnight, so their 15 hours before is the day before. */
export const inWholeDays = (minutes: number): number => Math.ceil(minutes / MINUTES_IN.day) * MINUTES_IN.day;

/** A task holds one reminder, `lead` minutes before it is due. Any other goes into its notes, with the file's `minutes`. */
export function addReminder(item: Item, lead: number, minutes: number, written: string): void {
  if (minutes === 0) return;
  if (item.remindBefore === null && isLeadTime(lead)) item.remindBefore = lead;
  else note(item, "Reminder", minutes > 0 ? `${leadTimeInWords(minutes)} before` : written);
}

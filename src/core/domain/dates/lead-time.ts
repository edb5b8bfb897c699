// How long before its due date a task reminds, in minutes.
import { RECORDS } from "../records/declaration";
import { Refusal } from "../refusal";
import { countOf } from "../text/wording";

export const MINUTES_IN = { minute: 1, hour: 60, day: 1440 } as const;
export type LeadUnit = keyof typeof MINUTES_IN;

const LONGEST = RECORDS.task.fields.remindBefore.max;

export const isLeadTime = (minutes: number): boolean => Number.isInteger(minutes) && minutes >= 1 && minutes <= LONGEST;

export const LEAD_TIME_LIMITS = `Enter a whole number, for up to ${leadTimeInWords(LONGEST)}.`;

export function checkedLeadTime(minutes: number | null): number | null {
  if (minutes === null || isLeadTime(minutes)) return minutes;
  throw new Refusal(LEAD_TIME_LIMITS, "remindBefore");
}

export function inLargestUnit(minutes: number): { count: number; unit: LeadUnit } {
  const unit = (["day", "hour"] as const).find((each) => minutes % MINUTES_IN[each] === 0) ?? "minute";
  return { count: minutes / MINUTES_IN[unit], unit };
}

/** "90 minutes", "2 days". */
export function leadTimeInWords(minutes: number): string {
  const { count, unit } = inLargestUnit(minutes);
  return countOf(count, unit);
}

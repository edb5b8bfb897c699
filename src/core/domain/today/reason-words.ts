import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { parseDue } from "../dates/due";
import { dayWords } from "../dates/words";
import type { Instant } from "../records/records";
import type { SuggestionReason } from "./suggestions";

function when(at: Instant, today: string): string {
  const days = differenceInCalendarDays(at, parseDue(today));
  if (Math.abs(days) <= 1) return dayWords(new Date(at), today).toLowerCase();
  if (days > 0) return `in ${days} days`;
  return days > -14 ? `${-days} days ago` : dayWords(new Date(at), today);
}

export function reasonInWords(reason: SuggestionReason, today: string): string {
  switch (reason.kind) {
    case "due":
      return `Due ${when(reason.deadline, today)}`;
    case "added":
      return `Added ${when(reason.createdAt, today)}`;
    case "momentum":
      return `You have been finishing @${reason.keyword} tasks`;
    case "top":
      return "Top of your list";
  }
}

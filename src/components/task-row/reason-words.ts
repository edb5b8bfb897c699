import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { parseDue } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";
import type { SuggestionReason } from "@/core/domain/today/suggestions";
import type { Glyph } from "@/ui";
import { dayWords } from "../date-words";

function when(at: Instant, today: string): string {
  const days = differenceInCalendarDays(at, parseDue(today));
  if (Math.abs(days) <= 1) return dayWords(new Date(at), today).toLowerCase();
  if (days > 0) return `in ${days} days`;
  return days > -14 ? `${-days} days ago` : dayWords(new Date(at), today);
}

export function reasonInWords(reason: SuggestionReason, today: string): { icon: Glyph; text: string } {
  switch (reason.kind) {
    case "due":
      return { icon: Calendar, text: `Due ${when(reason.deadline, today)}` };
    case "added":
      return { icon: Clock, text: `Added ${when(reason.createdAt, today)}` };
    case "momentum":
      return { icon: TrendingUp, text: `You have been finishing @${reason.keyword} tasks` };
    case "top":
      return { icon: ArrowUpToLine, text: "Top of your list" };
  }
}

import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import { dayEnd, dayOf, isPlainDate, onDay, parseDue } from "@/core/domain/dates/due";
import type { Due } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { useDialog, type Glyph } from "@/ui";
import { ComingWeeks } from "../lists/coming-weeks";
import { timeWords } from "@/core/domain/dates/words";
import { useDateQuestion } from "./use-date-question";

export const NO_DUE_DATE = "none";

interface DueQuestion {
  title?: string;
  /** Another day keeps this one's time of day. */
  current?: Due | null;
  /** Offers `NO_DUE_DATE` as an answer. */
  removable?: boolean;
}

/** Asks for a due date. Resolves to null if the person closes it. */
export function useDuePicker(): (question?: DueQuestion) => Promise<Due | null> {
  const workspace = useWorkspace();
  const dialog = useDialog();
  const askDate = useDateQuestion();
  return async ({ title = "Due date", current = null, removable = false } = {}) => {
    const dayIn = (days: number) => dayOf(dayEnd(workspace.now(), days));
    const quick = (label: string, icon: Glyph, days: number) => {
      const value = onDay(current, dayIn(days));
      return { label, icon, value, detail: isPlainDate(value) ? undefined : timeWords(parseDue(value)) };
    };
    const chosen = await askDate({
      title,
      meaning: (typed) => (isPlainDate(typed) ? onDay(current, typed) : typed),
      options: [
        quick("Today", Sun, 0),
        quick("Tomorrow", Sunrise, 1),
        (answer) => (
          <ComingWeeks
            first={dayIn(0)}
            chosen={current ? dayOf(parseDue(current)) : undefined}
            onPick={(day) => answer(onDay(current, day))}
          />
        ),
        { label: "Pick a date and time…", icon: CalendarClock, value: "custom" },
        ...(removable ? [{ label: "No due date", icon: CalendarX, value: NO_DUE_DATE }] : []),
      ],
    });
    return chosen === "custom" ? dialog.pickDate({ title, initialValue: current ?? dayIn(0) }) : chosen;
  };
}

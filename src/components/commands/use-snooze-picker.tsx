import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Clock from "lucide-react-native/icons/clock";
import Sunrise from "lucide-react-native/icons/sunrise";
import { dayEnd, dayOf, parseDue } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";
import { morningOf, snoozeChoices, wakingOf } from "@/core/domain/dates/snooze";
import { checkedSnooze } from "@/core/domain/records/task-input";
import { useWorkspace } from "@/runtime/provider";
import { useDialog, type Glyph } from "@/ui";
import { readSettings } from "@/core";
import { ComingWeeks } from "../lists/coming-weeks";
import { instantWords, timeWords } from "@/core/domain/dates/words";
import { useDateQuestion } from "./use-date-question";

const ICONS: Record<string, Glyph> = { "Later today": Clock, Tomorrow: Sunrise, "Next week": CalendarRange };

/** Asks until when to snooze. Resolves to null if the person closes it. */
export function useSnoozePicker(): (current?: Instant | null) => Promise<Instant | null> {
  const workspace = useWorkspace();
  const dialog = useDialog();
  const askDate = useDateQuestion();
  return async (current) => {
    const { weekStart } = await workspace.read(readSettings);
    const now = workspace.now();
    const choices = snoozeChoices(now, weekStart).map(({ label, until }) => ({
      label,
      icon: ICONS[label],
      detail: label === "Next week" ? instantWords(until, dayOf(now)) : timeWords(new Date(until)),
      value: new Date(until).toISOString(),
    }));
    const custom = { label: "Pick a date…", icon: CalendarClock, value: "custom" };
    const chosen = await askDate({
      title: "Snooze until",
      meaning(typed) {
        checkedSnooze(wakingOf(typed), workspace.now());
        return new Date(wakingOf(typed)).toISOString();
      },
      options: [
        ...choices,
        (answer) => (
          <ComingWeeks first={dayOf(dayEnd(now, 1))} chosen={current ? dayOf(current) : undefined} onPick={answer} />
        ),
        custom,
      ],
    });
    if (chosen !== "custom") return chosen === null ? null : wakingOf(chosen);
    const picked = await dialog.pickDate({
      title: "Snooze until",
      time: "required",
      confirmLabel: "Snooze",
      initialValue: new Date(current && current > now ? current : morningOf(dayEnd(now, 1))).toISOString(),
      validate: (value) => void checkedSnooze(parseDue(value).getTime(), workspace.now()),
    });
    return picked === null ? null : parseDue(picked).getTime();
  };
}

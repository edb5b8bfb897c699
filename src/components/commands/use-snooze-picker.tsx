import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Clock from "lucide-react-native/icons/clock";
import Sunrise from "lucide-react-native/icons/sunrise";
import { dayEnd, dayOf, parseDue } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";
import { morningOf, snoozeChoices } from "@/core/domain/dates/snooze";
import { checkedSnooze } from "@/core/domain/records/task-input";
import { useWorkspace } from "@/runtime/provider";
import { useDialog, type Glyph } from "@/ui";
import { readSettings } from "@/core";
import { ComingWeeks } from "../lists/coming-weeks";
import { instantWords, timeWords } from "@/core/domain/dates/words";

const ICONS: Record<string, Glyph> = { "Later today": Clock, Tomorrow: Sunrise, "Next week": CalendarRange };

/** Asks until when to snooze. Resolves to null if the person closes it. */
export function useSnoozePicker(): (current?: Instant | null) => Promise<Instant | null> {
  const workspace = useWorkspace();
  const dialog = useDialog();
  return async (current) => {
    const { weekStart } = await workspace.read(readSettings);
    const now = workspace.now();
    const choices = snoozeChoices(now, weekStart).map(({ label, until }) => ({
      label,
      icon: ICONS[label],
      detail: label === "Next week" ? instantWords(until, dayOf(now)) : timeWords(new Date(until)),
      value: until,
    }));
    const custom = { label: "Pick a date…", icon: CalendarClock, value: "custom" as const };
    const chosen = await dialog.choose<Instant | "custom">({
      title: "Snooze until",
      options: [
        ...choices,
        (answer) => (
          <ComingWeeks
            first={dayOf(dayEnd(now, 1))}
            chosen={current ? dayOf(current) : undefined}
            onPick={(day) => answer(morningOf(parseDue(day)))}
          />
        ),
        custom,
      ],
    });
    if (chosen !== "custom") return chosen;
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

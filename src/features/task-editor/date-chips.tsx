import Calendar from "lucide-react-native/icons/calendar";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import { StyleSheet, View } from "react-native";
import { dueWords, instantWords, timeWords } from "@/components/date-words";
import { useSnoozePicker } from "@/components/use-snooze-picker";
import { dayEnd, dayOf, isPlainDate, onDay, parseDue } from "@/domain/due";
import type { Due } from "@/domain/records";
import { useToday } from "@/runtime/use-workspace-state";
import { Chip, type Dialogs, FieldError, type Glyph, space, useDialog } from "@/ui";
import type { TaskDetail } from "@/workspace/task-queries";
import type { TaskForm } from "./use-task-form";

/** Another day keeps the time of day. Resolves to null if the person closes it. */
async function pickDue(dialog: Dialogs, current: Due | null, today: string): Promise<Due | null> {
  const quick = (label: string, icon: Glyph, day: string) => {
    const value = onDay(current, day);
    return { label, icon, value, detail: isPlainDate(value) ? undefined : timeWords(parseDue(value)) };
  };
  const chosen = await dialog.choose({
    title: "Due date",
    options: [
      quick("Today", Sun, today),
      quick("Tomorrow", Sunrise, dayOf(dayEnd(parseDue(today), 1))),
      { label: "Pick a date and time…", icon: CalendarClock, value: "custom" },
    ],
  });
  return chosen === "custom" ? dialog.pickDate({ title: "Due date", initialValue: current ?? today }) : chosen;
}

export function DateChips({ detail: { task, row }, form }: { detail: TaskDetail; form: TaskForm }) {
  const dialog = useDialog();
  const today = useToday();
  const pickSnooze = useSnoozePicker();
  const { dueAt, snoozedUntil } = form.values;
  // A snooze that has ended is still stored, and is no longer news.
  const asleepUntil = snoozedUntil === task.snoozedUntil ? row.asleepUntil : snoozedUntil;
  const due = dueAt && dueWords(dueAt, today);
  const wakes = asleepUntil !== null && instantWords(asleepUntil, today);
  const error = form.errors.dueAt ?? form.errors.snoozedUntil;

  async function changeDue(): Promise<void> {
    const picked = await pickDue(dialog, dueAt, today);
    if (picked !== null) form.commit({ dueAt: picked });
  }

  async function changeSnooze(): Promise<void> {
    const picked = await pickSnooze(asleepUntil);
    if (picked !== null) form.commit({ snoozedUntil: picked });
  }

  return (
    <View>
      <View style={styles.chips}>
        <Chip
          icon={Calendar}
          label={due ?? "Due date"}
          aria-label={due ? `${row.overdue ? "Overdue since" : "Due"} ${due}` : undefined}
          tone={row.overdue ? "danger" : due ? "accent" : "neutral"}
          onPress={() => void changeDue()}
          onRemove={due ? () => form.commit({ dueAt: null }) : undefined}
          removeLabel="Remove due date"
        />
        {task.status === "open" && (
          <Chip
            icon={Moon}
            label={wakes ? `Until ${wakes}` : "Snooze"}
            aria-label={wakes ? `Snoozed until ${wakes}` : undefined}
            tone={wakes ? "accent" : "neutral"}
            onPress={() => void changeSnooze()}
            onRemove={wakes ? () => form.commit({ snoozedUntil: null }) : undefined}
            removeLabel="Remove snooze"
          />
        )}
      </View>
      {!!error && <FieldError>{error}</FieldError>}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm } });

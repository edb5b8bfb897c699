import Calendar from "lucide-react-native/icons/calendar";
import Moon from "lucide-react-native/icons/moon";
import { StyleSheet, View } from "react-native";
import { dueWords, instantWords } from "@/core/domain/dates/words";
import { useDuePicker } from "@/components/commands/use-due-picker";
import { useSnoozePicker } from "@/components/commands/use-snooze-picker";
import { useToday } from "@/runtime/use-workspace-state";
import { Chip, FieldError, space } from "@/ui";
import type { TaskDetail } from "@/core";
import { ReminderChip } from "./reminder-chip";
import { RepeatChip } from "./repeat-chip";
import { ScheduleNote } from "./schedule-note";
import { TodayChip } from "./today-chip";
import type { TaskForm } from "./use-task-form";

export function DateChips({ detail: { task, row }, form }: { detail: TaskDetail; form: TaskForm }) {
  const pickDue = useDuePicker();
  const today = useToday();
  const pickSnooze = useSnoozePicker();
  const { dueAt, snoozedUntil } = form.values;
  // A snooze that has ended is still stored, and is no longer news.
  const asleepUntil = snoozedUntil === task.snoozedUntil ? row.asleepUntil : snoozedUntil;
  const due = dueAt && dueWords(dueAt, today);
  const wakes = asleepUntil !== null && instantWords(asleepUntil, today);
  const error = form.errors.dueAt ?? form.errors.snoozedUntil;

  async function changeDue(): Promise<void> {
    const picked = await pickDue({ current: dueAt });
    if (picked !== null) form.commit({ dueAt: picked });
  }

  async function changeSnooze(): Promise<void> {
    const picked = await pickSnooze(asleepUntil);
    if (picked !== null) form.commit({ snoozedUntil: picked });
  }

  return (
    <View>
      <View style={styles.chips}>
        {task.status === "open" && <TodayChip row={row} />}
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
        {task.status === "open" && <RepeatChip task={task} />}
        {task.status === "open" && dueAt !== null && <ReminderChip dueAt={dueAt} form={form} />}
      </View>
      {task.status === "open" && <ScheduleNote task={task} />}
      {!!error && <FieldError>{error}</FieldError>}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm } });

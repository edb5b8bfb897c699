import Bell from "lucide-react-native/icons/bell";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { instantWords } from "@/core/domain/dates/words";
import { isPlainDate } from "@/core/domain/dates/due";
import { leadTimeInWords, MINUTES_IN } from "@/core/domain/dates/lead-time";
import { reminderTime } from "@/core/domain/dates/reminders";
import type { Due } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { useSettings } from "@/runtime/use-live-query";
import { useToday } from "@/runtime/use-workspace-state";
import { Chip, type MenuItem, useMenu } from "@/ui";
import { ReminderSheet } from "./reminder-sheet";
import type { TaskForm } from "./use-task-form";

const BEFORE_A_TIME = [10, 30, MINUTES_IN.hour, MINUTES_IN.day];
const BEFORE_A_DAY = [1, 2, 7].map((days) => days * MINUTES_IN.day);

export function ReminderChip({ dueAt, form }: { dueAt: Due; form: TaskForm }) {
  const workspace = useWorkspace();
  const today = useToday();
  const { reminderHour } = useSettings();
  const openMenu = useMenu();
  const [isCustomising, setCustomising] = useState(false);
  const { remindBefore } = form.values;
  const usual = isPlainDate(dueAt) ? BEFORE_A_DAY : BEFORE_A_TIME;
  const words = remindBefore !== null && `${leadTimeInWords(remindBefore)} before`;

  function ringWords(minutes: number): string {
    const at = reminderTime(dueAt, reminderHour, minutes);
    return at > workspace.now() ? instantWords(at, today) : "Already past";
  }

  function save(minutes: number | null): void {
    setCustomising(false);
    form.commit({ remindBefore: minutes });
  }

  function choose(): void {
    const items = usual.map((minutes): MenuItem => ({
      label: `${leadTimeInWords(minutes)} before`,
      detail: ringWords(minutes),
      icon: Bell,
      selected: minutes === remindBefore,
      onPress: () => save(minutes),
    }));
    const selected = remindBefore !== null && !usual.includes(remindBefore);
    const custom = { label: "Custom…", icon: SlidersHorizontal, selected, onPress: () => setCustomising(true) };
    void openMenu("Remind me before", [...items, custom]);
  }

  return (
    <>
      <Chip
        icon={Bell}
        label={words || "Remind me before"}
        aria-label={words ? `Reminds ${words}` : undefined}
        tone={words ? "accent" : "neutral"}
        onPress={choose}
        onRemove={words ? () => save(null) : undefined}
        removeLabel="Remove reminder"
      />
      {isCustomising && (
        <ReminderSheet
          initial={remindBefore ?? Math.min(...usual)}
          ringWords={ringWords}
          onSave={save}
          onClose={() => setCustomising(false)}
        />
      )}
    </>
  );
}

import { useState } from "react";
import { StyleSheet } from "react-native";
import { countLines } from "@/domain/outline";
import type { TypedDate } from "@/domain/typed-date/read";
import { useWorkspace } from "@/runtime/provider";
import { useCalendar } from "@/runtime/use-calendar";
import { useSettings } from "@/runtime/use-live-query";
import { Text, useTheme } from "@/ui";
import type { TaskInput } from "@/workspace/add-tasks";
import { writesDayFirst } from "./date-words";
import type { Span } from "./token-text";

export interface TypedDateField {
  reading: TypedDate | null;
  /** The highlight on the phrase. */
  spans: Span[];
  /** Keeps the phrase as words. */
  dismiss(): void;
  /** What to save for a line: exactly what its chip shows, or would have shown had the screen kept up. */
  take(line: string): Pick<TaskInput, "text" | "dueAt" | "repeat">;
}

/** Reads a due date or repeat from quick-add's text, on each key and without the database. */
export function useTypedDate(text: string, focused: boolean): TypedDateField {
  const workspace = useWorkspace();
  const calendar = useCalendar(focused || text !== "");
  const { weekStart } = useSettings();
  const { colors } = useTheme();
  const [dismissed, setDismissed] = useState<string | null>(null);
  if (dismissed !== null && !text.includes(dismissed)) setDismissed(null);

  const read = (line: string): TypedDate | null => {
    if (!calendar || line === "" || countLines(line) > 1) return null;
    const found = calendar.readTypedDate(line, { now: workspace.now(), dayFirst: writesDayFirst(), weekStart });
    return found && line.slice(found.start, found.end) !== dismissed ? found : null;
  };
  const reading = read(text);

  const highlight = (phrase: string) => (
    <Text key="date" variant="inherit" color="accent" style={[styles.phrase, { backgroundColor: colors.softAccent }]}>
      {phrase}
    </Text>
  );

  return {
    reading,
    spans: reading ? [{ start: reading.start, end: reading.end, render: highlight }] : [],
    dismiss: () => setDismissed(reading && text.slice(reading.start, reading.end)),
    take(line) {
      const taken = line === text ? reading : read(line);
      setDismissed(null);
      return taken ? { text: taken.title, dueAt: taken.dueAt, repeat: taken.repeat } : { text: line };
    },
  };
}

const styles = StyleSheet.create({ phrase: { borderRadius: 3 } });

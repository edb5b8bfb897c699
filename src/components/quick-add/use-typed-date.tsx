import { useState } from "react";
import { StyleSheet } from "react-native";
import { loadCalendar, type Calendar } from "@/core/domain/dates/load-calendar";
import { countLines } from "@/core/domain/text/outline";
import type { TypedDate } from "@/core/domain/dates/typed/read";
import { useWorkspace } from "@/runtime/provider";
import { useCalendar } from "@/runtime/use-calendar";
import { useSettings } from "@/runtime/use-live-query";
import { Text, useTheme } from "@/ui";
import type { TaskInput } from "@/core";
import { writesDayFirst } from "../date-words";
import type { Span } from "../task-row/token-text";

export interface TypedDateField {
  reading: TypedDate | null;
  /** The highlight on the phrase. */
  spans: Span[];
  /** Keeps the phrase as words. */
  dismiss(): void;
  /** What to save for a line: exactly what its chip shows, or would have shown had the screen kept up. */
  take(line: string): Promise<Pick<TaskInput, "text" | "dueAt" | "repeat">>;
}

/** A line that beats the date reader's code waits this long for it. Past that, saving its words matters more. */
const LONGEST_WAIT_MS = 2000;

function calendarSoon(): Promise<Calendar | undefined> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(undefined), LONGEST_WAIT_MS);
    loadCalendar().then(resolve, () => resolve(undefined));
  });
}

/** Reads a due date or repeat from quick-add's text, on each key and without the database. */
export function useTypedDate(text: string, focused: boolean): TypedDateField {
  const workspace = useWorkspace();
  const calendar = useCalendar(focused || text !== "");
  const { weekStart } = useSettings();
  const { colors } = useTheme();
  const [dismissed, setDismissed] = useState<string | null>(null);
  if (dismissed !== null && !text.includes(dismissed)) setDismissed(null);

  const read = (line: string, reader: Calendar | undefined): TypedDate | null => {
    if (!reader || line === "" || countLines(line) > 1) return null;
    const found = reader.readTypedDate(line, { now: workspace.now(), dayFirst: writesDayFirst(), weekStart });
    return found && line.slice(found.start, found.end) !== dismissed ? found : null;
  };
  const reading = read(text, calendar);

  const highlight = (phrase: string) => (
    <Text key="date" variant="inherit" color="accent" style={[styles.phrase, { backgroundColor: colors.softAccent }]}>
      {phrase}
    </Text>
  );

  return {
    reading,
    spans: reading ? [{ start: reading.start, end: reading.end, render: highlight }] : [],
    dismiss: () => setDismissed(reading && text.slice(reading.start, reading.end)),
    async take(line) {
      setDismissed(null);
      const taken = calendar && line === text ? reading : read(line, calendar ?? (await calendarSoon()));
      return taken ? { text: taken.title, dueAt: taken.dueAt, repeat: taken.repeat } : { text: line };
    },
  };
}

const styles = StyleSheet.create({ phrase: { borderRadius: 3 } });

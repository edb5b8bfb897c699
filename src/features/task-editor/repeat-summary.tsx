import { View } from "react-native";
import { fullDueWords } from "@/core/domain/dates/words";
import { parseDue } from "@/core/domain/dates/due";
import type { Calendar } from "@/core/domain/dates/load-calendar";
import type { Repeat } from "@/core/domain/records/records";
import { parseRule } from "@/core/domain/dates/repeat/rule";
import { repeatInWords } from "@/core/domain/dates/repeat/words";
import { useCalendar } from "@/runtime/use-calendar";
import { useToday } from "@/runtime/use-workspace-state";
import { makeStyles, radius, space, Text } from "@/ui";

const SHOWN = 3;

/** The first few due days, if each is completed on time. */
function comingDays(calendar: Calendar, repeat: Repeat, day: string, isDated: boolean, today: string): string[] {
  const rule = parseRule(repeat.rule);
  const first = isDated ? day : rule && calendar.firstDayOf(rule, day);
  const days: string[] = [];
  let next = first === null ? null : { dueAt: first, repeat };
  while (next && days.length < SHOWN) {
    days.push(next.dueAt);
    next = calendar.nextOccurrence(next, parseDue(next.dueAt > today ? next.dueAt : today).getTime());
  }
  return days;
}

/** The rule in words, and the days that it gives. It takes the sheet's first focus, so that no keyboard opens unasked. */
export function RepeatSummary({ repeat, day, isDated }: { repeat?: Repeat; day: string; isDated: boolean }) {
  const styles = useStyles();
  const calendar = useCalendar(true);
  const today = useToday();
  const days = calendar && repeat ? comingDays(calendar, repeat, day, isDated, today) : [];
  return (
    <View aria-live="polite" tabIndex={-1} style={styles.summary}>
      <Text weight="semibold" color="accent">
        {repeat ? repeatInWords(repeat) : "…"}
      </Text>
      <Text variant="caption">{days.map((each) => fullDueWords(each, today)).join("  ·  ") || " "}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  summary: {
    gap: 2,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.softAccent,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));

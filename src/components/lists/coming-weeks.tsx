import { useState, type KeyboardEvent } from "react";
import { View } from "react-native";
import { parseDue, shiftDay } from "@/core/domain/dates/due";
import { useSettings } from "@/runtime/use-live-query";
import { makeStyles, radius, space, TARGET, Text, Touchable } from "@/ui";
import { formatter } from "@/core/domain/dates/words";

const WEEKS = [0, 1, 2, 3];
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const STEPS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 };

const weekdayName = formatter({ weekday: "short" });
const monthName = formatter({ month: "short" });
const fullName = formatter({ weekday: "long", day: "numeric", month: "long" });

interface ComingWeeksProps {
  /** The earliest day on offer. Days are plain dates. */
  first: string;
  chosen?: string;
  onPick: (day: string) => void;
}

/** Four weeks of days, each one tap away. Later days and times are left to the system's picker. */
export function ComingWeeks({ first, chosen, onPick }: ComingWeeksProps) {
  const styles = useStyles();
  const { weekStart } = useSettings();
  const start = shiftDay(first, -((parseDue(first).getDay() - weekStart + 7) % 7));
  const dayAt = (week: number, weekday: number) => shiftDay(start, 7 * week + weekday);
  const [tabStop, setTabStop] = useState(first);

  const cell = (day: string) => {
    const date = parseDue(day);
    const isChosen = day === chosen;
    return (
      <Touchable
        aria-label={fullName(date)}
        aria-current={isChosen || undefined}
        {...(process.env.EXPO_OS === "web" && { tabIndex: day === tabStop ? 0 : -1, onFocus: () => setTabStop(day) })}
        feedback={isChosen ? "fade" : "tint"}
        onPress={() => onPick(day)}
        style={[styles.day, isChosen && styles.chosen]}
      >
        {(day === first || date.getDate() === 1) && (
          <Text variant="tiny" color={isChosen ? "onAccent" : "accent"} allowFontScaling={false} style={styles.month}>
            {monthName(date)}
          </Text>
        )}
        <Text color={isChosen ? "onAccent" : "text"} numeric maxFontSizeMultiplier={1.4} style={styles.number}>
          {date.getDate()}
        </Text>
      </Touchable>
    );
  };

  return (
    <View
      role="group"
      aria-label="The coming weeks"
      style={styles.weeks}
      {...(process.env.EXPO_OS === "web" && { onKeyDown: moveFocusByDays })}
    >
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="tiny" color="dim" center maxFontSizeMultiplier={1.2} style={styles.name}>
            {weekdayName(parseDue(dayAt(0, weekday)))}
          </Text>
        ))}
      </View>
      {WEEKS.map((week) => (
        <View key={week} style={styles.week}>
          {WEEKDAYS.map((weekday) => dayAt(week, weekday)).map((day) => (
            <View key={day} style={styles.place}>
              {day >= first && cell(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Past the first or the last day, the key is left to the choices around the weeks. */
function moveFocusByDays(event: KeyboardEvent<HTMLElement>) {
  const step = STEPS[event.key];
  const days = [...event.currentTarget.querySelectorAll("button")];
  const next = step && days[days.indexOf(event.target as HTMLButtonElement) + step];
  if (!next) return;
  event.preventDefault();
  event.stopPropagation();
  next.focus();
}

const useStyles = makeStyles(({ colors }) => ({
  weeks: {
    marginVertical: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  week: { flexDirection: "row" },
  name: { flex: 1, marginBottom: space.xs },
  place: { flex: 1 },
  day: { minHeight: TARGET, alignItems: "center", justifyContent: "center", borderRadius: radius.md },
  number: { marginVertical: 11 },
  month: { position: "absolute", top: 0 },
  chosen: { backgroundColor: colors.accent },
}));

import { StyleSheet, View } from "react-native";
import { parseDue } from "@/core/domain/dates/due";
import { useSettings } from "@/runtime/use-live-query";
import { Text } from "@/ui";
import { shortDay, weekdayName } from "./words";

const LABEL_WIDTH = 48;

/** Names each day of a week. Of a longer period it names the days on which weeks start, as many as fit. */
export function DayAxis({ days, width }: { days: readonly { day: string }[]; width: number }) {
  const { weekStart } = useSettings();
  const step = width / days.length;
  const all = days.map(({ day }, index) => ({
    day,
    weekday: parseDue(day).getDay(),
    left: (index + 0.5) * step - LABEL_WIDTH / 2,
  }));
  const isWeek = days.length <= 7;
  const weekWidth = all[0]?.weekday === all[1]?.weekday ? step : 7 * step;
  const everyNth = Math.ceil(LABEL_WIDTH / weekWidth);
  const labels = isWeek
    ? all
    : all
        .filter(({ weekday, left }) => weekday === weekStart && left >= 0 && left + LABEL_WIDTH <= width)
        .filter((_, week) => week % everyNth === 0);
  return (
    <View style={styles.axis}>
      {labels.map(({ day, weekday, left }) => (
        <Text key={day} variant="tiny" color="dim" center maxFontSizeMultiplier={1.2} style={[styles.label, { left }]}>
          {isWeek ? weekdayName(weekday).slice(0, 3) : shortDay(day)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 22 },
  label: { position: "absolute", top: 6, width: LABEL_WIDTH },
});

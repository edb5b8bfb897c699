import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { dailyPeaks, weekdaysFrom, type Insights } from "@/core/domain/activity/insights";
import { withCommas } from "@/core/domain/text/wording";
import { useSettings } from "@/runtime/use-live-query";
import { Text, useTheme } from "@/ui";
import { ChartCard } from "./chart-card";
import { hourWords, weekdayName } from "./words";

const NAMES_WIDTH = 30;
const GAP = 2;

export function Heatmap({ hours }: Pick<Insights, "hours">) {
  const { colors } = useTheme();
  const { weekStart } = useSettings();
  const weekdays = weekdaysFrom(weekStart);
  const most = Math.max(...hours.flat());
  const peaks = dailyPeaks(hours, weekStart).filter(({ count }) => count > 0);
  const hoursOf = (weekday: number) =>
    hours[weekday]
      ?.flatMap((count, hour) => (count > 0 ? `${withCommas(count)} at ${hourWords(hour)}` : []))
      .join(", ");
  return (
    <ChartCard
      title="When you finish things"
      note="All time, by weekday and hour"
      description={`Heatmap of completions. Busiest hours: ${peaks.map(({ weekday, hour }) => `${weekdayName(weekday)} ${hourWords(hour)}`).join(", ")}.`}
      numbers={() => weekdays.map((weekday) => [weekdayName(weekday), hoursOf(weekday) || "None"])}
    >
      {(width) => {
        const across = (width - NAMES_WIDTH + GAP) / 24;
        const down = Math.min(24, Math.max(17, across));
        return (
          <View style={[styles.row, styles.map]}>
            <View style={styles.names}>
              {weekdays.map((weekday) => (
                <Text
                  key={weekday}
                  variant="tiny"
                  color="dim"
                  allowFontScaling={false}
                  style={{ lineHeight: down - GAP, marginBottom: GAP }}
                >
                  {weekdayName(weekday).slice(0, 3)}
                </Text>
              ))}
            </View>
            <View>
              <Svg width={24 * across - GAP} height={7 * down}>
                {weekdays.flatMap((weekday, row) =>
                  (hours[weekday] ?? []).map((count, hour) => (
                    <Rect
                      key={weekday * 24 + hour}
                      x={hour * across}
                      y={row * down}
                      width={across - GAP}
                      height={down - GAP}
                      rx={3}
                      fill={count > 0 ? colors.accent : colors.line}
                      fillOpacity={count > 0 ? 0.15 + (0.85 * count) / most : 0.55}
                    />
                  )),
                )}
              </Svg>
              <View style={styles.row}>
                {[0, 6, 12, 18].map((hour) => (
                  <Text key={hour} variant="tiny" color="dim" maxFontSizeMultiplier={1.4} style={styles.hour}>
                    {hourWords(hour)}
                  </Text>
                ))}
              </View>
            </View>
          </View>
        );
      }}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  map: { marginTop: 6 },
  names: { width: NAMES_WIDTH },
  hour: { flex: 1, marginTop: 4 },
});

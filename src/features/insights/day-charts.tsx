import type { ReactNode } from "react";
import { View } from "react-native";
import { BarChart, LineChart } from "react-native-gifted-charts";
import { sum, type DayFigures } from "@/core/domain/activity/insights";
import { countOf, withCommas } from "@/core/domain/text/wording";
import { makeStyles, space, Text, useTheme } from "@/ui";
import { ChartCard } from "./chart-card";
import { DayAxis } from "./day-axis";
import { scaleFor } from "./scale";
import { longDay } from "./words";

const HEIGHT = 112;
/** The charts draw this much room above their top value. */
const HEADROOM = 10;

/** The library draws the bars and the line. `Plot` draws the axes, in the app's own type. */
const BARE = {
  height: HEIGHT,
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisExtraHeight: HEADROOM,
  endSpacing: 0,
  disableScroll: true,
  // The line chart starts timers for this long even when it is not animated, and never clears them.
  animationDuration: 0,
} as const;

type Days = { days: readonly DayFigures[] };

export function CompletedChart({ days }: Days) {
  const counts = days.map(({ completed }) => completed);
  const [total, most] = [sum(counts), Math.max(...counts)];
  const best = days[counts.lastIndexOf(most)];
  const bestWords = best && most > 0 ? ` The most was ${withCommas(most)}, on ${longDay(best.day)}.` : "";
  return (
    <ChartCard
      title="Completed per day"
      figure={withCommas(total)}
      note={`in ${days.length} days`}
      description={`Bar chart: ${countOf(total, "task")} completed in the last ${days.length} days.${bestWords}`}
      numbers={() => days.map(({ day, completed }) => [longDay(day), withCommas(completed)])}
    >
      {(width) => <Bars days={days} values={counts} width={width} />}
    </ChartCard>
  );
}

/** One bar for each day, or for each week that starts on it. */
export function Bars({ days, values, width }: Pick<PlotProps, "days" | "width"> & { values: readonly number[] }) {
  const { colors } = useTheme();
  const { top } = scaleFor(0, Math.max(...values));
  return (
    <Plot days={days} width={width} bottom={0} top={top}>
      {(plotWidth, step) => {
        const barWidth = Math.min(step * 0.7, 44);
        return (
          <View style={{ paddingLeft: (step - barWidth) / 2 }}>
            <BarChart
              {...BARE}
              data={values.map((value) => ({ value }))}
              width={plotWidth}
              maxValue={top}
              barWidth={barWidth}
              spacing={step - barWidth}
              initialSpacing={0}
              frontColor={colors.accent}
              barBorderTopLeftRadius={Math.min(5, barWidth / 3)}
              barBorderTopRightRadius={Math.min(5, barWidth / 3)}
              disablePress
            />
          </View>
        );
      }}
    </Plot>
  );
}

export function WorkloadChart({ days }: Days) {
  const { colors } = useTheme();
  const counts = days.map(({ open }) => open);
  const [first = 0, last = 0] = [counts[0], counts.at(-1)];
  const [least, most] = [Math.min(...counts), Math.max(...counts)];
  const { bottom, top } = scaleFor(least, most);
  const change =
    last === first ? "the same as" : `${withCommas(Math.abs(last - first))} ${last > first ? "more" : "fewer"} than`;
  const note = `now, ${change} on ${longDay(days[0]?.day ?? "")}`;
  return (
    <ChartCard
      title="Open tasks"
      figure={withCommas(last)}
      note={note}
      description={`Line chart: ${countOf(last, "open task")} ${note}. The fewest was ${withCommas(least)} and the most ${withCommas(most)}.`}
      numbers={() => days.map(({ day, open }) => [longDay(day), withCommas(open)])}
    >
      {(width) => (
        <Plot days={days} width={width} bottom={bottom} top={top}>
          {(plotWidth, step) => (
            <LineChart
              {...BARE}
              data={counts.map((count) => ({ value: count - bottom }))}
              width={plotWidth}
              maxValue={top - bottom}
              spacing={step}
              initialSpacing={step / 2}
              color={colors.accent}
              thickness={2}
              hideDataPoints
              areaChart
              startFillColor={colors.accent}
              endFillColor={colors.accent}
              startOpacity={0.22}
              endOpacity={0}
            />
          )}
        </Plot>
      )}
    </ChartCard>
  );
}

interface PlotProps {
  days: readonly { day: string }[];
  width: number;
  bottom: number;
  top: number;
  /** `step` is the width of one day. */
  children: (width: number, step: number) => ReactNode;
}

function Plot({ days, width, bottom, top, children }: PlotProps) {
  const styles = useStyles();
  const plotWidth = width - space.sm - 8 * withCommas(top).length;
  return (
    <View>
      {[top, (top + bottom) / 2, bottom].map((value, index) => (
        <View key={value} style={[styles.level, { top: HEADROOM + (index * HEIGHT) / 2 - 7 }]}>
          <View style={[styles.rule, { width: plotWidth }]} />
          <Text variant="tiny" color="dim" numeric allowFontScaling={false}>
            {withCommas(value)}
          </Text>
        </View>
      ))}
      <View style={[styles.plot, { width: plotWidth }]}>{children(plotWidth, plotWidth / days.length)}</View>
      <DayAxis days={days} width={plotWidth} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plot: { height: HEIGHT + HEADROOM },
  level: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  rule: { height: 1, backgroundColor: colors.line },
}));

import { View } from "react-native";
import Svg, { Line, Polyline } from "react-native-svg";
import { dayWords } from "@/core/domain/dates/words";
import { MAX_ELEVATION } from "@/core/domain/ranking/keywords";
import type { HistoryEntry } from "@/core/domain/learning/learning-log";
import { describeShift } from "@/core/domain/learning/lesson";
import type { ElevationCause } from "@/core/domain/ranking/move-detail";
import { countOf } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useToday } from "@/runtime/use-workspace-state";
import { elevationColor, Empty, Failed, fillsLine, Loading, makeStyles, Sheet, space, Text, useTheme } from "@/ui";
import { keywordHistoryQuery } from "@/core";

const CAUSES: Partial<Record<ElevationCause, string>> = {
  move: "A move",
  hand: "Set by hand",
  order: "Put in order",
  fit: "Suggestion",
};
const LISTED = 30;
const CHART_HEIGHT = 96;

export function HistorySheet({ name, onClose }: { name: string; onClose: () => void }) {
  const styles = useStyles();
  const today = useToday();
  const { data: history, error } = useLiveQuery(keywordHistoryQuery(name));
  return (
    <Sheet title={`History of @${name}`} onClose={onClose}>
      {error && <Failed message={error.message} />}
      {!history && !error && <Loading />}
      {history?.length === 0 && <Empty message={`Nothing has changed yet. Drag a task with @${name} to teach it.`} />}
      {history && history.length > 0 && (
        <>
          <HistoryLine history={history} />
          <View role="list" aria-label="Changes, newest first" tabIndex={0} style={styles.entries}>
            {history.slice(0, LISTED).map((entry, index) => (
              <View key={index} role="listitem" accessible style={styles.entry}>
                <Text variant="label" weight="regular" style={styles.cause}>
                  {CAUSES[entry.cause] ?? "Changed"}
                  <Text variant="inherit" color="dim">{` · ${dayWords(new Date(entry.at), today)}`}</Text>
                </Text>
                <Text variant="label" numeric>
                  {describeShift(entry)}
                </Text>
              </View>
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

/** One step to the right for each change, on the whole scale from 0 to 10. */
function HistoryLine({ history }: { history: HistoryEntry[] }) {
  const { colors } = useTheme();
  const values = [...history.map(({ after }) => after), history.at(-1)?.before ?? 0].reverse();
  const [first = 0, last = 0] = [values[0], values.at(-1)];
  const points = values.map((value, index) => `${index},${MAX_ELEVATION - value}`).join(" ");
  const stroke = { vectorEffect: "non-scaling-stroke", fill: "none" } as const;
  return (
    <View
      role="img"
      accessible
      aria-label={`From ${first.toFixed(1)} to ${last.toFixed(1)} in ${countOf(history.length, "change")}`}
    >
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 -0.3 ${history.length} ${MAX_ELEVATION + 0.6}`}
        preserveAspectRatio="none"
      >
        {[0, MAX_ELEVATION / 2, MAX_ELEVATION].map((y) => (
          <Line key={y} x1={0} x2={history.length} y1={y} y2={y} stroke={colors.line} {...stroke} />
        ))}
        <Polyline
          points={points}
          stroke={colors[elevationColor(last)]}
          strokeWidth={2}
          strokeLinejoin="round"
          {...stroke}
        />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  entries: { outlineOffset: space.xs },
  entry: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  cause: fillsLine,
}));

import { MAX_ELEVATION } from "@/core/domain/ranking/keywords";
import { toPoints, type Millionths } from "@/core/domain/ranking/score";
import { elevationColor, makeStyles, PlainView, radius, Text, useTheme } from "@/ui";

/** A score, small, over a bar in the colour that it would have as an elevation. */
export function ScoreMark({ score }: { score: Millionths }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const points = toPoints(score);
  const share = Math.min(1, Math.max(0, points / MAX_ELEVATION));
  return (
    <PlainView style={styles.mark}>
      <Text variant="tiny" weight="regular" color="dim" numeric style={styles.number}>
        {points
          .toFixed(1)
          .replace(/^-(0\.0)$/, "$1")
          .replace("-", "−")}
      </Text>
      <PlainView style={styles.track}>
        <PlainView
          style={[styles.fill, { width: `${share * 100}%`, backgroundColor: colors[elevationColor(points)] }]}
        />
      </PlainView>
    </PlainView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { minWidth: 28, gap: 3 },
  number: { fontSize: 12, textAlign: "right" },
  track: { height: 3, borderRadius: radius.pill, backgroundColor: colors.line },
  fill: { height: 3, borderRadius: radius.pill },
}));

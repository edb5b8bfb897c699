import ChartColumn from "lucide-react-native/icons/chart-column";
import Table from "lucide-react-native/icons/table-2";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Card, IconButton, makeStyles, MAX_CONTENT_WIDTH, SectionTitle, space, Text } from "@/ui";

interface ChartCardProps {
  title: string;
  /** The figure that matters most, and dim words after it. */
  figure?: string;
  note: string;
  /** How to read the chart. */
  footnote?: string;
  /** What a screen reader says in place of the picture. */
  description: string;
  /** Every number in the picture, as a name and a value. */
  numbers: () => [name: string, value: string][];
  children: (width: number) => ReactNode;
}

/** A chart, which a button turns into the same numbers as text. */
export function ChartCard({ title, figure, note, footnote, description, numbers, children }: ChartCardProps) {
  const styles = useStyles();
  const [asText, setAsText] = useState(false);
  const [measured, setMeasured] = useState(0);
  const likely = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * (space.gutter + space.lg + 1);
  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.words}>
          <SectionTitle>{title}</SectionTitle>
          <Text variant="caption" color="dim">
            {!!figure && <Text variant="heading" numeric>{`${figure} `}</Text>}
            {note}
          </Text>
        </View>
        <IconButton
          label={`Show ${title} as ${asText ? "a chart" : "numbers"}`}
          icon={asText ? ChartColumn : Table}
          size={18}
          onPress={() => setAsText(!asText)}
          style={styles.toggle}
        />
      </View>
      {asText ? (
        <View role="list" aria-label={title}>
          {numbers().map(([name, value]) => (
            <View key={name} role="listitem" accessible style={styles.number}>
              <Text variant="label" weight="regular" color="dim">
                {name}
              </Text>
              <Text variant="label" numeric style={styles.value}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <View
          role="img"
          accessible
          aria-label={description}
          onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}
        >
          <View aria-hidden {...(process.env.EXPO_OS === "web" && { inert: true })} style={styles.picture}>
            {children(measured || likely)}
          </View>
        </View>
      )}
      {!!footnote && (
        <Text variant="caption" color="dim">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  top: { flexDirection: "row", alignItems: "flex-start" },
  words: { flex: 1, gap: 2 },
  toggle: { marginTop: -10, marginRight: -10 },
  picture: { pointerEvents: "none", overflow: "hidden" },
  number: { flexDirection: "row", gap: space.lg, paddingVertical: 6, borderTopWidth: 1, borderColor: colors.line },
  value: { flex: 1, textAlign: "right" },
}));

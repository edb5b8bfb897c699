import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { showToken } from "@/components/navigation/show-token";
import { MAX_ELEVATION } from "@/core/domain/ranking/keywords";
import { countOf, withCommas } from "@/core/domain/text/wording";
import { elevationColor, FieldError, IconButton, Menu, type MenuItem, ProgressBar, space, Text, Touchable } from "@/ui";
import type { KeywordRow } from "@/core";
import { ElevationField, useElevationForm } from "./elevation-field";
import { Trend, trendWords } from "./trend";

export const KEYWORD_ROW_HEIGHT = 68;

export function describeUse({ open, live }: KeywordRow): string {
  if (open > 0) return countOf(open, "task");
  return live > 0 ? `${withCommas(live)} completed` : "no tasks";
}

interface KeywordRowProps {
  keyword: KeywordRow;
  /** Its rise or fall in the last week. */
  trend: number;
  menuFor: (keyword: KeywordRow) => MenuItem[];
}

export function KeywordRowView({ keyword, trend, menuFor }: KeywordRowProps) {
  const { name, elevation, tracked } = keyword;
  const form = useElevationForm(keyword);
  const use = describeUse(keyword) + (keyword.parks ? " · parked" : "");

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[`@${name}`, use, tracked ? "tracked" : "untracked", trendWords(trend)].filter(Boolean).join(", ")}
        accessibilityHint="Shows its tasks"
        onPress={() => showToken({ kind: "keyword", name })}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.line}>
        <View aria-hidden style={styles.words}>
          <Text weight="medium" color={tracked ? "text" : "dim"} style={styles.name}>
            @{name}
          </Text>
          <Text variant="caption" color="dim" numeric>
            {use}
          </Text>
        </View>
        <Trend change={trend} />
        <ElevationField keyword={keyword} form={form} />
        {form.isChanged ? (
          <IconButton label={`Save elevation of ${name}`} icon={Check} color="accent" onPress={form.save} />
        ) : (
          <Menu label={`Options for @${name}`} title={`@${name}`} items={() => menuFor(keyword)} />
        )}
      </View>
      <View style={styles.below}>
        <ProgressBar value={elevation / MAX_ELEVATION} color={tracked ? elevationColor(elevation) : "outline"} />
        {!!form.error && <FieldError>{form.error}</FieldError>}
      </View>
    </View>
  );
}

// The whole row is one button, which lies behind the words and the controls.
const styles = StyleSheet.create({
  row: { minHeight: KEYWORD_ROW_HEIGHT, paddingTop: space.xs, paddingBottom: 14, paddingLeft: space.gutter },
  line: { flexDirection: "row", alignItems: "center", paddingRight: space.sm, pointerEvents: "box-none" },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: space.sm,
    pointerEvents: "none",
  },
  name: { flexShrink: 1, maxWidth: "100%" },
  below: { gap: space.sm, paddingRight: space.gutter, pointerEvents: "none" },
});

import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Star from "lucide-react-native/icons/star";
import { View } from "react-native";
import { dueWords } from "@/components/date-words";
import { findTokens, withoutTokens } from "@/core/domain/text/tokens";
import { countOf, withCommas } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useToday } from "@/runtime/use-workspace-state";
import { Icon, makeStyles, radius, space, TARGET, Text, Touchable } from "@/ui";
import { todaySummaryQuery, type TodaySummary } from "@/core";

function wordsOf({ total, overdue, next }: TodaySummary, today: string) {
  const others = total - Number(!!next?.inToday);
  const othersOverdue = overdue - Number(!!next?.overdue);
  const details: { text: string; isLate?: boolean }[] = [];
  if (next?.dueAt) details.push({ text: dueWords(next.dueAt, today), isLate: next.overdue });
  if (next && others > 0) details.push({ text: `${withCommas(others)}${next.inToday ? " more" : ""} in Today` });
  if (othersOverdue > 0) details.push({ text: `${withCommas(othersOverdue)} overdue`, isLate: true });
  const title = next
    ? withoutTokens(next.text, findTokens(next.text)) || next.text
    : `${countOf(total, "task")} in Today`;
  return { title, details };
}

/** The score knows nothing of when, so this names what is due next however low it ranks, and leads to Today. */
export function TodayLine() {
  const styles = useStyles();
  const today = useToday();
  const summary = useLiveQuery(todaySummaryQuery).data;
  if (!summary || (summary.total === 0 && !summary.next)) return null;
  const { title, details } = wordsOf(summary, today);

  return (
    <Touchable
      aria-label={[summary.next ? `Due next: ${title}` : title, ...details.map(({ text }) => text)].join(", ")}
      accessibilityHint="Opens Today"
      feedback="fade"
      onPress={() => router.navigate("/today")}
      style={styles.line}
    >
      <Icon icon={Star} size={18} color="accent" />
      <View style={styles.words}>
        <Text variant="label" weight="semibold" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="accent">
            {details.map(({ text, isLate }, index) => (
              <Text key={text} variant="inherit" color={isLate ? "danger" : "accent"}>
                {index > 0 && " · "}
                {text}
              </Text>
            ))}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={16} color="accent" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: space.md,
    marginBottom: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.softAccent,
  },
  words: { flex: 1, paddingLeft: 15, paddingRight: space.sm },
  title: { textAlign: "left" },
}));

import ChevronRight from "lucide-react-native/icons/chevron-right";
import Star from "lucide-react-native/icons/star";
import { View } from "react-native";
import { dueWords } from "@/core/domain/dates/words";
import { goTo } from "@/components/navigation/go-to";
import { readableText } from "@/core/domain/text/shown-links";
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
    ? readableText(withoutTokens(next.text, findTokens(next.text)) || next.text)
    : `${countOf(total, "task")} in Today`;
  return { title, details };
}

/** The score knows nothing of when, so this names what is due next however low it ranks, and leads to Today. */
export function useTodayLine() {
  const summary = useLiveQuery(todaySummaryQuery).data;
  return summary && (summary.total > 0 || summary.next) ? <TodayLine summary={summary} /> : null;
}

function TodayLine({ summary }: { summary: TodaySummary }) {
  const styles = useStyles();
  const today = useToday();
  const { title, details } = wordsOf(summary, today);

  return (
    <Touchable
      aria-label={[summary.next ? `Due next: ${title}` : title, ...details.map(({ text }) => text)].join(", ")}
      accessibilityHint="Opens Today"
      feedback="fade"
      onPress={() => goTo("/today")}
      style={styles.line}
    >
      <Icon icon={Star} size={18} color="attention" />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" weight="medium" color="attention">
            {details.map(({ text, isLate }, index) => (
              <Text key={text} variant="inherit" color={isLate ? "danger" : "attention"}>
                {index > 0 && " · "}
                {text}
              </Text>
            ))}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={16} color="attention" />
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
    backgroundColor: colors.softAttention,
  },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.md,
    paddingLeft: 15,
    paddingRight: space.sm,
  },
  title: { maxWidth: "100%", marginRight: "auto" },
}));

import AlarmClock from "lucide-react-native/icons/alarm-clock";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { View } from "react-native";
import { RescheduleButton } from "@/components/commands/reschedule-button";
import { TaskRowView } from "@/components/task-row/task-row-view";
import { useMoves } from "@/components/commands/use-moves";
import { withCommas } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Button, Heading, Icon, makeStyles, radius, space, TARGET, Text, Touchable } from "@/ui";
import { ATTENTION_KINDS, attentionCountsQuery, type AttentionKind, attentionRowsQuery } from "@/core";

const WORDS: Record<AttentionKind, { counted: string; heading: string }> = {
  overdue: { counted: "overdue", heading: "Overdue" },
  today: { counted: "due today", heading: "Due today" },
  tomorrow: { counted: "due tomorrow", heading: "Due tomorrow" },
  woken: { counted: "back from snooze", heading: "Back from snooze" },
  noKeyword: { counted: "without a keyword", heading: "Without a keyword" },
};

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

/** Counts what a low score could bury, and opens in place into those tasks. */
export function AttentionStrip() {
  const styles = useStyles();
  const [expanded, setExpanded] = useState(false);
  const counts = useLiveQuery(attentionCountsQuery).data;
  const kinds = ATTENTION_KINDS.filter((kind) => counts && counts[kind] > 0);
  if (!counts || kinds.length === 0) return null;

  return (
    <View style={[styles.strip, expanded && styles.opened]}>
      <Touchable aria-expanded={expanded} feedback="fade" onPress={() => setExpanded(!expanded)} style={styles.summary}>
        <Icon icon={AlarmClock} size={16} color="accent" />
        <Text variant="label" color="accent" style={styles.words}>
          {kinds.map((kind) => `${withCommas(counts[kind])} ${WORDS[kind].counted}`).join(" · ")}
        </Text>
        <Icon icon={expanded ? ChevronDown : ChevronRight} size={16} color="accent" />
      </Touchable>
      {expanded && kinds.map((kind) => <Section key={kind} kind={kind} count={counts[kind]} />)}
    </View>
  );
}

function Section({ kind, count }: { kind: AttentionKind; count: number }) {
  const styles = useStyles();
  const moves = useMoves();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const rows = useLiveQuery(attentionRowsQuery(kind, { offset: 0, limit }), { keepPrevious: true }).data ?? [];
  return (
    <View>
      <View style={styles.sectionTop}>
        <Heading
          variant="caption"
          weight="semibold"
          color={kind === "overdue" ? "danger" : "dim"}
          style={styles.heading}
        >
          {WORDS[kind].heading}
        </Heading>
        {kind === "overdue" && <RescheduleButton />}
      </View>
      <View role="list" aria-label={WORDS[kind].heading}>
        {rows.map((row) => (
          <View key={row.id} role="listitem">
            <TaskRowView row={row} showParent moves={row.parent ? undefined : moves} />
          </View>
        ))}
      </View>
      {count > limit && (
        <Button
          variant="plain"
          label={`Show more (${withCommas(count - limit)})`}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { marginHorizontal: space.lg, marginBottom: space.xs, borderRadius: radius.md },
  opened: {
    marginBottom: space.md,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.line}`,
    overflow: "hidden",
  },
  summary: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.softAccent,
  },
  words: { flex: 1 },
  sectionTop: {
    minHeight: 36,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  heading: { paddingHorizontal: space.gutter },
}));

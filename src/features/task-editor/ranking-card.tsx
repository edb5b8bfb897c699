import type { ReactNode } from "react";
import { View } from "react-native";
import { TokenText } from "@/components/task-row/token-text";
import { useCommand } from "@/components/commands/use-command";
import { toPoints } from "@/core/domain/ranking/score";
import { ordinal } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { useKeywords } from "@/runtime/use-workspace-state";
import { Button, Card, makeStyles, space, Text } from "@/ui";
import { resetBias, type TaskDetail } from "@/core";

/** One to three decimals: enough to show what a drag did. */
const figure = (points: number): string =>
  // Rounded in whole millionths, or 6.4875 + 2 would read 6.487 + 2 = 8.488.
  (Math.round(Math.round(points * 1e6) / 1000) / 1000)
    .toFixed(3)
    .replace(/0{1,2}$/, "")
    .replace("-", "−");
const signed = (points: number): string => (points > 0 ? "+" : "") + figure(points);
const named = (keywords: readonly string[]): string => keywords.map((name) => `@${name}`).join(" ");

interface RankingCardProps {
  detail: TaskDetail;
  ranking: NonNullable<TaskDetail["ranking"]>;
}

/** The score, term by term. */
export function RankingCard({ detail: { task, row }, ranking }: RankingCardProps) {
  const styles = useStyles();
  const workspace = useWorkspace();
  const { run } = useCommand();
  const { position, score, terms, untracked } = ranking;
  const { lead, elevation, others, othersBonus, overdueBonus, manualBias } = terms;
  const isHidden = row.parent === null && row.asleepUntil !== null;
  const { byName } = useKeywords();
  const isParked = row.parent === null && untracked.some((name) => byName.get(name)?.parks);
  const place = isParked
    ? "parked"
    : `${ordinal(position)}${row.parent ? " subtask" : ""}${isHidden ? " when it wakes" : ""}`;

  return (
    <Card title="Why it ranks here" style={styles.card}>
      <Term label={lead === null ? "No tracked keyword" : `@${lead} elevation`} value={figure(elevation)} />
      {others.length > 0 && <Term label={`Also ${named(others)}`} value={signed(othersBonus)} />}
      {untracked.length > 0 && <Term label={`Untracked ${named(untracked)}`} value={figure(0)} />}
      {overdueBonus > 0 && <Term label="Overdue" value={signed(overdueBonus)} />}
      <Term label="Your adjustment" value={manualBias === 0 ? "none" : signed(manualBias)}>
        {manualBias !== 0 && (
          <Button
            variant="plain"
            label="Reset"
            aria-label="Reset your adjustment"
            onPress={() => void run(resetBias(workspace, task.id), "Adjustment reset")}
            style={styles.reset}
          />
        )}
      </Term>
      <View style={[styles.term, styles.total]}>
        <Text variant="label" weight="bold" style={styles.label}>
          Score{" "}
          <Text variant="inherit" weight="regular" color="dim">
            · {place}
          </Text>
        </Text>
        <Text variant="label" weight="bold" numeric>
          {figure(toPoints(score))}
        </Text>
      </View>
      {lead === null && untracked.length === 0 && row.parent === null && (
        <Text variant="caption" color="dim">
          Write an @keyword in the text, and the task ranks by itself.
        </Text>
      )}
    </Card>
  );
}

function Term({ label, value, children }: { label: string; value: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.term}>
      <TokenText inert text={label} variant="label" weight="regular" style={styles.label} />
      {children}
      <Text variant="label" weight="semibold" numeric>
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { marginHorizontal: space.gutter, marginTop: space.lg },
  term: { flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { flex: 1 },
  reset: { marginVertical: -space.md, paddingHorizontal: space.sm },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import { ScoreMark } from "@/components/task-row/score-mark";
import { TokenText } from "@/components/task-row/token-text";
import { useCommand } from "@/components/commands/use-command";
import { toPoints } from "@/core/domain/ranking/score";
import { ordinal } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { Button, Disclosure, makeStyles, space, Text } from "@/ui";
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

interface ScoreDetailsProps {
  detail: TaskDetail;
  ranking: NonNullable<TaskDetail["ranking"]>;
}

/** The score on one quiet line, which opens to add it up term by term. */
export function ScoreDetails({ detail: { task, row }, ranking }: ScoreDetailsProps) {
  const styles = useStyles();
  const workspace = useWorkspace();
  const { run } = useCommand();
  const { position, score, terms, untracked } = ranking;
  const { lead, elevation, others, othersBonus, overdueBonus, manualBias } = terms;
  const isHidden = row.parent === null && row.asleepUntil !== null;
  const summary = (
    <>
      <Text variant="label" weight="regular" color="dim" style={styles.label}>
        Why it ranks here
      </Text>
      <ScoreMark score={score} />
    </>
  );

  return (
    <Disclosure summary={summary}>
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
        <Text variant="label" style={styles.label}>
          {isHidden ? `Score · ${ordinal(position)} when it wakes` : "Score"}
        </Text>
        <Text variant="label" numeric>
          {figure(toPoints(score))}
        </Text>
      </View>
      {lead === null && untracked.length === 0 && row.parent === null && (
        <Text variant="caption" color="dim">
          Write an @keyword in the text, and the task ranks by itself.
        </Text>
      )}
    </Disclosure>
  );
}

function Term({ label, value, children }: { label: string; value: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.term}>
      <TokenText inert text={label} variant="label" weight="regular" style={styles.label} />
      {children}
      <Text variant="label" weight="regular" numeric>
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  term: { flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { flex: 1 },
  reset: { marginVertical: -space.md, paddingHorizontal: space.sm },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useCommand } from "@/components/commands/use-command";
import { MAX_ELEVATION } from "@/core/domain/ranking/keywords";
import type { Suggestion } from "@/core/domain/learning/refit";
import { countOf } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Button, Card, elevationColor, fillsLine, ProgressBar, Sheet, space, Text, useToast } from "@/ui";
import { acceptSuggestion, declineSuggestion, suggestionQuery } from "@/core";
import { Trend } from "./trend";

/** A keyword whose elevation would change by this much is named as out of place. */
const NOTABLE = 1;
const PREVIEWED = 100;
const percent = (share: number) => `${Math.round(100 * share)}%`;

export function SuggestionCard() {
  const { data: suggestion } = useLiveQuery(suggestionQuery);
  // The preview keeps what was opened, so what is accepted is what was seen.
  const [reviewing, setReviewing] = useState<Suggestion | null>(null);
  const notable = suggestion?.changes.filter(({ before, after }) => Math.abs(after - before) >= NOTABLE).length ?? 0;
  return (
    <>
      {suggestion && (
        <Card title={`From your last ${suggestion.judgedMoves} moves`} style={styles.card}>
          <Text>
            {notable > 0
              ? `${countOf(notable, "keyword looks", "keywords look")} out of place.`
              : "Your keywords could fit your moves better."}
          </Text>
          <Button label="Review the suggestion" onPress={() => setReviewing(suggestion)} style={styles.review} />
        </Card>
      )}
      {reviewing && <Preview suggestion={reviewing} onClose={() => setReviewing(null)} />}
    </>
  );
}

function Preview({ suggestion, onClose }: { suggestion: Suggestion; onClose: () => void }) {
  const workspace = useWorkspace();
  const toast = useToast();
  const { run, explain } = useCommand();
  const { changes, judgedMoves, agreement } = suggestion;

  const accept = () =>
    void run(acceptSuggestion(workspace, suggestion), "Elevations updated").then((done) => done && onClose());
  const decline = () => void declineSuggestion(workspace).then(onClose, (error) => toast.error(explain(error)));
  const footer = (
    <>
      <Button variant="quiet" label="Not now" onPress={decline} />
      <Button variant="primary" label="Accept" onPress={accept} />
    </>
  );

  return (
    <Sheet title="Suggested elevations" footer={footer} onClose={onClose}>
      <Text color="dim">
        These agree with {percent(agreement.after)} of the choices in your last {judgedMoves} moves, and today's with{" "}
        {percent(agreement.before)}. Tasks that you dragged keep their places.
      </Text>
      <View role="list" aria-label="Before and after" tabIndex={0} style={styles.changes}>
        {changes.slice(0, PREVIEWED).map(({ name, before, after }) => (
          <View key={name} role="listitem" accessible style={styles.change}>
            <View style={styles.words}>
              <Text weight="semibold" color={elevationColor(after)} style={styles.name}>
                @{name}
              </Text>
              <Trend change={after - before} />
              <Text variant="label" weight="regular" color="dim" numeric>
                {before.toFixed(1)} →{" "}
                <Text variant="label" weight="bold">
                  {after.toFixed(1)}
                </Text>
              </Text>
            </View>
            <ProgressBar value={after / MAX_ELEVATION} color={elevationColor(after)} />
          </View>
        ))}
      </View>
      {changes.length > PREVIEWED && (
        <Text color="dim">And {countOf(changes.length - PREVIEWED, "lower keyword")}.</Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.sm },
  review: { alignSelf: "flex-start" },
  changes: { gap: space.md, outlineOffset: space.xs },
  change: { gap: 6 },
  words: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.md },
  name: fillsLine,
});

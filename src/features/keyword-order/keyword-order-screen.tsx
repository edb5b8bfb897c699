import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { goBack } from "@/components/navigation/go-back";
import { useCommand } from "@/components/commands/use-command";
import { useFollowOffer } from "@/components/commands/use-follow-offer";
import { elevationByOrder } from "@/core/domain/learning/refit";
import { useWorkspace } from "@/runtime/provider";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Button, Empty, Failed, Loading, Screen, SortableList, space, Text } from "@/ui";
import { type KeywordRow, keywordRowsQuery, orderKeywords } from "@/core";
import { OrderRow } from "./order-row";

/** More than this is a chore, and the rest are learned from moves as usual. */
const MOST = 20;

/** The tracked keywords that are used most, highest first. */
function startingOrder(keywords: readonly KeywordRow[]): string[] {
  return keywords
    .filter(({ tracked }) => tracked)
    .sort((a, b) => b.open - a.open)
    .slice(0, MOST)
    .sort((a, b) => b.elevation - a.elevation)
    .map(({ name }) => name);
}

export function KeywordOrderScreen() {
  const workspace = useWorkspace();
  const { run } = useCommand();
  const withOffer = useFollowOffer();
  const { data: keywords, error, refetch } = useLiveQuery(keywordRowsQuery);
  const [chosen, setChosen] = useState<string[] | null>(null);
  const names = chosen ?? startingOrder(keywords ?? []);

  const move = (from: number, to: number) => {
    const others = names.filter((_, index) => index !== from);
    if (to >= 0 && to < names.length)
      setChosen([...others.slice(0, to), ...names.slice(from, from + 1), ...others.slice(to)]);
  };
  const save = () =>
    void run(orderKeywords(workspace, names), withOffer("Your list now ranks by this order")).then(
      (done) => done && goBack(),
    );

  return (
    <Screen
      compact
      title="What matters most?"
      footer={
        names.length > 1 && <Button variant="primary" label="Use this order" onPress={save} style={styles.save} />
      }
    >
      {error && <Failed message={error.message} onRetry={() => void refetch()} />}
      {!keywords && !error && <Loading />}
      {keywords && names.length < 2 && (
        <Empty icon={ArrowDownUp} message="Write two or more @keywords in your tasks, then put them in order here." />
      )}
      {names.length > 1 && (
        <SortableList
          label="Keywords, most important first"
          count={names.length}
          hasGrips
          header={
            <Text color="dim" style={styles.help}>
              Drag the most important keywords to the top. Roughly is enough: your moves refine it.
            </Text>
          }
          rowKey={(index) => names[index]}
          renderRow={(index) => (
            <OrderRow
              name={names[index] ?? ""}
              elevation={elevationByOrder(index, names.length)}
              onStep={(step) => move(index, index + step)}
            />
          )}
          onLift={() => setChosen(names)}
          onDrop={move}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  save: { marginHorizontal: space.gutter, marginVertical: space.md },
});

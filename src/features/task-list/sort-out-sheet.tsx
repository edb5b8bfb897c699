import { View } from "react-native";
import { useBulkActions } from "@/components/commands/use-bulk-actions";
import { useCommand } from "@/components/commands/use-command";
import { TokenText } from "@/components/task-row/token-text";
import { useWorkspace } from "@/runtime/provider";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Button, Chip, Failed, makeStyles, Sheet, space, Text } from "@/ui";
import { addToken, tokenEditInWords, unrankedQuery } from "@/core";

/** More follow as these are sorted out. */
const SHOWN = 20;

/** Gives each task that nothing ranks a keyword, in one tap. */
export function SortOutSheet({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const workspace = useWorkspace();
  const { run } = useCommand();
  const bulk = useBulkActions();
  const { data: tasks, error, refetch } = useLiveQuery(unrankedQuery(SHOWN));
  const give = (id: string, name: string) =>
    void run(addToken(workspace, [id], { kind: "keyword", name }), (edited) =>
      tokenEditInWords(`@${name} added to`, edited),
    );

  return (
    <Sheet title="Sort out" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      {error && <Failed message={error.message} onRetry={() => void refetch()} />}
      <Text variant="label" weight="regular" color="dim">
        {tasks?.length === 0
          ? "All sorted. Every task has its place."
          : "Without a tracked keyword, a task sinks to the end of the list. Pick one for each."}
      </Text>
      <View role="list" aria-label="Not ranked yet">
        {tasks?.map(({ id, text, chips }) => (
          <View key={id} role="listitem" style={styles.task}>
            <TokenText inert text={text} numberOfLines={2} />
            <View style={styles.chips}>
              {chips.map((name) => (
                <Chip
                  key={name}
                  label={`@${name}`}
                  aria-label={`@${name} for ${text}`}
                  onPress={() => give(id, name)}
                />
              ))}
              <Chip
                label="Other…"
                aria-label={`Other keyword for ${text}`}
                tone="neutral"
                onPress={() => void bulk.addToken([id])}
              />
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  task: { paddingTop: space.md, paddingBottom: space.xs, borderTopWidth: 1, borderColor: colors.line },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
}));

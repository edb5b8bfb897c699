import { StyleSheet, View } from "react-native";
import { useCommand } from "@/components/commands/use-command";
import { useKeywordLimit } from "@/components/commands/use-keyword-limit";
import { useWorkspace } from "@/runtime/provider";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Button, Card, space, Text } from "@/ui";
import { dismissCopy, restoreCopy, textCopiesQuery } from "@/core";

/** The versions of the text or the notes that another edit replaced. */
export function TextCopies({ taskId, saveForm }: { taskId: string; saveForm: () => Promise<boolean> }) {
  const workspace = useWorkspace();
  const { run } = useCommand();
  const limit = useKeywordLimit();
  const { data: copies = [] } = useLiveQuery(textCopiesQuery(taskId));

  async function restore(id: string): Promise<void> {
    // Saved first, what is in the form becomes the version that is kept.
    if (!(await saveForm())) return;
    limit.offer((await run(restoreCopy(workspace, id), "Version restored"))?.untracked ?? []);
  }

  return copies.map(({ id, field, value }) => (
    <Card key={id} title={`Another version of the ${field}`} style={styles.card}>
      <Text selectable>{value}</Text>
      <Text variant="caption" color="dim">
        Two edits crossed, and this one was set aside. Restoring it swaps the two.
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="quiet"
          label="Dismiss"
          onPress={() => void run(dismissCopy(workspace, id), "Version dismissed")}
        />
        <Button label="Restore" onPress={() => void restore(id)} />
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { marginVertical: space.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: space.sm },
});

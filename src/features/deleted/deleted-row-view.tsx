import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import ListTree from "lucide-react-native/icons/list-tree";
import { StyleSheet, View } from "react-native";
import { TaskFacts, type Fact } from "@/components/task-row/task-facts";
import { TokenText } from "@/components/task-row/token-text";
import type { DeletedRow } from "@/core/domain/dates/day-groups";
import { countOf } from "@/core/domain/text/wording";
import { Button, Checkbox, space } from "@/ui";

interface DeletedRowProps {
  row: DeletedRow;
  isSelected: boolean;
  onSelect(isSelected: boolean): void;
  onRestore(): void;
}

export function DeletedRowView({
  row: { text, parentText, subtasks },
  isSelected,
  onSelect,
  onRestore,
}: DeletedRowProps) {
  const facts: Fact[] = [];
  const withIt = `with ${countOf(subtasks, "subtask")}`;
  if (parentText !== null) facts.push({ icon: CornerDownRight, text: parentText, spoken: `under ${parentText}` });
  if (subtasks > 0) facts.push({ icon: ListTree, text: withIt, spoken: withIt });
  return (
    <View style={styles.row}>
      <Checkbox shape="square" label={`Select ${text}`} checked={isSelected} onChange={onSelect} />
      <View style={styles.body}>
        <TokenText text={text} color="dim" inert />
        <TaskFacts facts={facts} />
      </View>
      <Button variant="plain" label="Restore" aria-label={`Restore ${text}`} onPress={onRestore} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", paddingHorizontal: space.sm },
  body: { flex: 1, paddingVertical: 11, paddingLeft: 3 },
});

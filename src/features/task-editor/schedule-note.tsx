import { StyleSheet, View } from "react-native";
import { useCommand } from "@/components/commands/use-command";
import { fullDueWords } from "@/core/domain/dates/words";
import { isOffSchedule, scheduledDue } from "@/core/domain/dates/repeat/schedule";
import type { Task } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { useToday } from "@/runtime/use-workspace-state";
import { Button, fillsLine, space, Text } from "@/ui";
import { moveSeries } from "@/core";

/** For an occurrence that was moved: says that its series was not, and offers to move that too. */
export function ScheduleNote({ task }: { task: Task }) {
  const workspace = useWorkspace();
  const today = useToday();
  const { run } = useCommand();
  const scheduled = scheduledDue(task);
  if (scheduled === null || !isOffSchedule(task)) return null;
  return (
    <View style={styles.note}>
      <Text variant="caption" color="dim" style={styles.words}>
        Only this one moved, from {fullDueWords(scheduled, today)}.
      </Text>
      <Button
        variant="plain"
        label="Move later ones too"
        onPress={() => void run(moveSeries(workspace, task.id), "Later ones moved too")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  words: { ...fillsLine, flexBasis: 140 },
});

import CirclePlus from "lucide-react-native/icons/circle-plus";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useCommand } from "@/components/commands/use-command";
import { useTaskActions } from "@/components/commands/use-task-actions";
import { GroupHeading } from "@/components/lists/day-list";
import { SelectableRows } from "@/components/lists/selectable-rows";
import { TaskRowView } from "@/components/task-row/task-row-view";
import { useWorkspace } from "@/runtime/provider";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Failed, IconButton, space } from "@/ui";
import { dismissSuggestedTask, suggestedTasksQuery } from "@/core";

export function Suggestions() {
  const workspace = useWorkspace();
  const { run } = useCommand();
  const { plan } = useTaskActions();
  const { data: suggested = [], error, refetch } = useLiveQuery(suggestedTasksQuery);
  if (error) return <Failed message={error.message} onRetry={() => void refetch()} />;
  if (suggested.length === 0) return null;

  const dismiss = (id: string) => void run(dismissSuggestedTask(workspace, id), "Dismissed for today");
  return (
    <SelectableRows readRows={async () => suggested.map(({ row }) => row)}>
      <GroupHeading title="Suggested" />
      <View role="list" aria-label="Suggested">
        {suggested.map(({ row, reason }) => (
          <View key={row.id} role="listitem">
            <TaskRowView
              row={row}
              showParent
              reason={reason}
              trailing={
                <View style={styles.answers}>
                  <IconButton
                    label={`Dismiss ${row.text}`}
                    icon={X}
                    size={16}
                    color="outline"
                    onPress={() => dismiss(row.id)}
                  />
                  <IconButton
                    label={`Do today: ${row.text}`}
                    icon={CirclePlus}
                    size={22}
                    color="accent"
                    onPress={() => void plan([row.id])}
                  />
                </View>
              }
            />
          </View>
        ))}
      </View>
    </SelectableRows>
  );
}

const styles = StyleSheet.create({ answers: { flexDirection: "row", marginHorizontal: -space.xs } });

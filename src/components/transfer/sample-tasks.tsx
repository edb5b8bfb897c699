import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";

import { shortened } from "@/core/domain/text/wording";
import { deadlineOf } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";
import type { TaskRow } from "@/core/domain/records/task-row";
import { useWorkspace } from "@/runtime/provider";
import { useToday } from "@/runtime/use-workspace-state";
import { type Choices, chosenText, type Incoming, priorityOf } from "@/core/transfer/import";
import { Icon, makeStyles, radius, space, Text } from "@/ui";

import { factsOf, TaskFacts } from "../task-row/task-facts";
import { TokenText } from "../task-row/token-text";

/** The first few tasks, as the list will show them. */
export function SampleTasks({ tasks, choices }: { tasks: readonly Incoming[]; choices: Choices }) {
  const styles = useStyles();
  const today = useToday();
  const now = useWorkspace().now();
  if (tasks.length === 0) return null;
  return (
    <View role="list" aria-label="First tasks" style={styles.list}>
      {tasks.map((task, index) => (
        <View key={task.id} role="listitem" style={[styles.row, index > 0 && styles.divided]}>
          <Icon icon={task.status === "done" ? CircleCheck : Circle} size={22} color="outline" strokeWidth={1.5} />
          <View style={styles.words}>
            <TokenText inert numberOfLines={3} text={chosenText(task, choices)} />
            <TaskFacts facts={factsOf(rowOf(task, now), today, {})} />
            {detailsOf(task) !== "" && (
              <Text variant="caption" color="dim" numberOfLines={2}>
                {detailsOf(task)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

/** What the list does not show, and a change of columns can alter. */
function detailsOf({ manualBias, notes }: Incoming): string {
  const priority = priorityOf(manualBias);
  return [priority === "none" ? "" : `Priority: ${priority}`, shortened(notes.replace(/\n+/g, " · "))]
    .filter(Boolean)
    .join(" · ");
}

function rowOf(task: Incoming, now: Instant): TaskRow {
  const { status, dueAt, snoozedUntil } = task;
  return {
    ...task,
    parent: null,
    hasNotes: false,
    overdue: status === "open" && dueAt !== null && deadlineOf(dueAt) < now,
    asleepUntil: snoozedUntil !== null && snoozedUntil > now ? snoozedUntil : null,
    score: null,
    subtasks: { done: 0, total: 0 },
    nextSubtask: null,
    inToday: null,
    hasOverdueSubtask: false,
  };
}

const useStyles = makeStyles(({ colors }) => ({
  list: {
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  row: { flexDirection: "row", gap: space.md, paddingVertical: 10 },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  words: { flex: 1 },
}));

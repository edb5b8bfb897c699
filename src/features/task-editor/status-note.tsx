import CircleCheck from "lucide-react-native/icons/circle-check";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { instantWords } from "@/core/domain/dates/words";
import type { Task } from "@/core/domain/records/records";
import { useToday } from "@/runtime/use-workspace-state";
import { Icon, makeStyles, radius, space, Text } from "@/ui";

/** Says that the task is deleted or done, and since when. */
export function StatusNote({ task: { deletedAt, completedAt } }: { task: Task }) {
  const styles = useStyles();
  const today = useToday();
  const since = deletedAt ?? completedAt;
  if (since === null) return null;
  const isDeleted = deletedAt !== null;
  const color = isDeleted ? "danger" : "accent";
  return (
    <View style={[styles.note, isDeleted && styles.deleted]}>
      <Icon icon={isDeleted ? Trash : CircleCheck} size={16} color={color} />
      <Text variant="label" color={color} style={styles.words}>
        {isDeleted ? "In Recently deleted" : "Completed"} · {instantWords(since, today)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.md,
    backgroundColor: colors.softAccent,
  },
  deleted: { backgroundColor: colors.softDanger },
  words: { flex: 1 },
}));

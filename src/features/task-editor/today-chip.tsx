import Star from "lucide-react-native/icons/star";
import { useTaskActions } from "@/components/commands/use-task-actions";
import type { TaskRow } from "@/core/domain/records/task-row";
import { Chip } from "@/ui";

export function TodayChip({ row: { id, inToday } }: { row: TaskRow }) {
  const { plan, unplan } = useTaskActions();
  const isPlanned = inToday === "planned";
  return (
    <Chip icon={Star} label="Do today" selected={isPlanned} onPress={() => void (isPlanned ? unplan : plan)([id])} />
  );
}

import CircleCheck from "lucide-react-native/icons/circle-check";
import { DayList } from "@/components/lists/day-list";
import { TaskRowView } from "@/components/task-row/task-row-view";
import { useTaskActions } from "@/components/commands/use-task-actions";
import type { TaskRow } from "@/core/domain/records/task-row";
import { countOf } from "@/core/domain/text/wording";
import { usePaged } from "@/runtime/use-paged";
import { Button, Empty, Screen } from "@/ui";
import { completedQuery } from "@/core";

export function CompletedScreen() {
  const paged = usePaged(completedQuery);
  return (
    <Screen title="Completed" subtitle={paged.total ? countOf(paged.total, "task") : undefined}>
      <DayList
        label="Completed"
        paged={paged}
        renderRow={(row) => <CompletedRow row={row} />}
        empty={
          <Empty icon={CircleCheck} title="Nothing completed yet" message="Tick a task off, and it is kept here." />
        }
      />
    </Screen>
  );
}

function CompletedRow({ row }: { row: TaskRow }) {
  const { reopen } = useTaskActions();
  const button = (
    <Button variant="plain" label="Reopen" aria-label={`Reopen ${row.text}`} onPress={() => void reopen(row.id)} />
  );
  return <TaskRowView row={row} showParent trailing={button} />;
}

import Bookmark from "lucide-react-native/icons/bookmark";
import { GroupHeading } from "@/components/lists/day-list";
import { SelectableRows } from "@/components/lists/selectable-rows";
import { TaskRowView } from "@/components/task-row/task-row-view";
import { useDragOrder } from "@/components/lists/use-drag-order";
import { useMoves } from "@/components/commands/use-moves";
import type { Filter } from "@/core/domain/records/records";
import type { TaskRow } from "@/core/domain/records/task-row";
import { usePaged } from "@/runtime/use-paged";
import { Empty, Failed, Loading, SortableList } from "@/ui";
import { searchQuery } from "@/core";

/** The heading that a row is under. Open top-level tasks come first, under none. */
function groupOf(row: TaskRow): string | null {
  if (row.status === "done") return "Done";
  return row.parent === null ? null : "Subtasks";
}

/** What Search shows, in the same order. Its open top-level tasks are a ranked list in which moves teach. */
export function ViewTasks({ filter }: { filter: Filter }) {
  const paged = usePaged((range) => searchQuery({ filter }, range));
  const moves = useMoves(filter);
  const { total, rowAt, onLift, onDrop } = useDragOrder(paged, moves);
  const groupAt = (index: number) => {
    const row = rowAt(index);
    return index < 0 ? null : row && groupOf(row);
  };
  const isFixed = (index: number) => !!groupAt(index);
  const lastRankedUpTo = (index: number) => {
    let last = index;
    while (isFixed(last)) last--;
    return last;
  };

  if (paged.error) return <Failed message={paged.error.message} onRetry={paged.retry} />;
  if (paged.total === undefined) return <Loading />;
  if (total === 0) {
    return (
      <Empty icon={Bookmark} title="Nothing here now" message="Tasks show here as soon as they match this view." />
    );
  }
  return (
    <SelectableRows
      readRows={paged.readRows}
      filter={filter}
      startsSection={(row, above) => groupOf(row) !== groupOf(above)}
    >
      <SortableList
        label="Tasks"
        count={total}
        rowKey={(index) => rowAt(index)?.id}
        renderRow={(index) => {
          const row = rowAt(index);
          if (!row) return null;
          const [group, above] = [groupOf(row), groupAt(index - 1)];
          return (
            <>
              {group !== null && above !== undefined && above !== group && <GroupHeading title={group} />}
              <TaskRowView row={row} showParent moves={group === null ? moves : undefined} />
            </>
          );
        }}
        onRangeChange={paged.onRangeChange}
        isFixed={isFixed}
        onLift={onLift}
        onDrop={(from, to) => onDrop(from, lastRankedUpTo(to))}
      />
    </SelectableRows>
  );
}

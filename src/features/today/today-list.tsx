import type { ReactElement } from "react";
import { useCommand } from "@/components/commands/use-command";
import { SelectableRows } from "@/components/lists/selectable-rows";
import { useDragOrder } from "@/components/lists/use-drag-order";
import { TaskRowView } from "@/components/task-row/task-row-view";
import type { RowMoves } from "@/components/task-row/use-row-actions";
import type { TaskRow } from "@/core/domain/records/task-row";
import { ordinal } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import type { Paged } from "@/runtime/use-paged";
import { Failed, Loading, SortableList } from "@/ui";
import { moveInToday, type TodayTarget } from "@/core";

function useTodayMoves(): RowMoves {
  const workspace = useWorkspace();
  const { run } = useCommand();
  const move = (id: string, target: TodayTarget) =>
    run(moveInToday(workspace, id, target), ({ position }) => `${ordinal(position)} in Today`);
  return {
    past: (id, passedId, direction) => move(id, { direction, passedId }),
    nudge: (id, direction) => move(id, { direction }),
    toTop: (id) => move(id, "top"),
  };
}

export function TodayList({ paged, footer }: { paged: Paged<TaskRow>; footer: ReactElement }) {
  const moves = useTodayMoves();
  const { total, rowAt, ...dragging } = useDragOrder(paged, moves);

  if (paged.error) return <Failed message={paged.error.message} onRetry={paged.retry} />;
  if (paged.total === undefined) return <Loading />;
  return (
    <SelectableRows readRows={paged.readRows}>
      <SortableList
        label="Today"
        count={total}
        estimatedRowHeight={72}
        footer={footer}
        rowKey={(index) => rowAt(index)?.id}
        renderRow={(index) => {
          const row = rowAt(index);
          return row && <TaskRowView row={row} showParent onToday moves={moves} />;
        }}
        onRangeChange={paged.onRangeChange}
        {...dragging}
      />
    </SelectableRows>
  );
}

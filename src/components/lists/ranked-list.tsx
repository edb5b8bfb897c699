import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from "react";
import type { Filter } from "@/core/domain/records/records";
import type { TaskRow } from "@/core/domain/records/task-row";
import { usePaged, type Paged } from "@/runtime/use-paged";
import { Failed, Loading, SortableList, type SortableListHandle } from "@/ui";
import { rankedQuery } from "@/core";
import { SelectableRows } from "./selectable-rows";
import { TaskRowView } from "../task-row/task-row-view";
import { useDragOrder } from "./use-drag-order";
import { useMoves } from "../commands/use-moves";

export interface RankedListHandle {
  isInView(index: number): boolean;
  /** Scrolls to a task and tints it for a moment. */
  show(id: string, index: number): void;
}

export interface RankedListProps {
  /** From `useRanked`. */
  paged: Paged<TaskRow>;
  /** The one that the rows were read with. */
  filter?: Filter;
  /** The accessible name. */
  label: string;
  /** These scroll with the rows. */
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onOpen?: (id: string) => void;
  ref?: Ref<RankedListHandle>;
}

const HIGHLIGHT_MS = 2500;

/** With no filter, the Task List (`parentId` null) hides snoozed tasks and a list of subtasks hides nothing. */
export function useRanked(parentId: string | null, filter?: Filter): Paged<TaskRow> {
  return usePaged((range) => rankedQuery(parentId, range, filter));
}

/** Open tasks in ranked order, where a drag teaches. Give it a `key` that changes with the parent and the filter. */
export function RankedList({ paged, filter, label, header, footer, onOpen, ref }: RankedListProps) {
  const list = useRef<SortableListHandle>(null);
  const moves = useMoves(filter);
  const { total, rowAt, ...dragging } = useDragOrder(paged, moves);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);

  useImperativeHandle(ref, () => ({
    isInView: (index) => list.current?.isInView(index) ?? true,
    show: (id, index) => {
      setHighlightedId(id);
      list.current?.scrollToIndex(index);
    },
  }));
  useEffect(() => {
    if (highlightedId === null) return;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  if (paged.error) return <Failed message={paged.error.message} onRetry={paged.retry} />;
  if (paged.total === undefined) return <Loading />;
  return (
    <SelectableRows readRows={paged.readRows}>
      <SortableList
        ref={list}
        label={label}
        count={total}
        header={header}
        footer={footer}
        rowKey={(index) => rowAt(index)?.id}
        renderRow={(index) => {
          const row = rowAt(index);
          return row && <TaskRowView row={row} moves={moves} highlighted={row.id === highlightedId} onOpen={onOpen} />;
        }}
        onRangeChange={paged.onRangeChange}
        {...dragging}
      />
    </SelectableRows>
  );
}

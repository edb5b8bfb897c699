import { useImperativeHandle, useRef } from "react";
import { VirtualizedList } from "react-native";
import { MeasuredRow } from "./measured-row";
import { useSteadyList } from "./use-steady-list";
import type { WindowedListProps } from "./windowed-list.types";

export function WindowedList({ renderRow, ref, ...props }: WindowedListProps) {
  const list = useRef<VirtualizedList<number>>(null);
  const { viewport, blank, listProps } = useSteadyList(props);
  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => list.current?.scrollToOffset(viewport.aimAt(index)),
  }));

  return (
    <VirtualizedList<number>
      {...listProps}
      ref={list}
      data={props.count}
      getItemCount={() => props.count}
      getItem={(_, index) => index}
      renderItem={({ index }) => {
        const row = renderRow(index);
        if (!row) return blank(index);
        return (
          <MeasuredRow viewport={viewport} index={index}>
            {row}
          </MeasuredRow>
        );
      }}
    />
  );
}

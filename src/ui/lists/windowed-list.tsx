import { useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { View, VirtualizedList, type ViewToken } from "react-native";
import { DEFAULT_ROW_HEIGHT, OVERSCAN, type WindowedListProps } from "./windowed-list.types";

export function WindowedList({ label, count, renderRow, rowKey, onRangeChange, ref, ...props }: WindowedListProps) {
  const { estimatedRowHeight = DEFAULT_ROW_HEIGHT, header, footer } = props;
  const list = useRef<VirtualizedList<number>>(null);
  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => list.current?.scrollToIndex({ index, viewPosition: 0.5 }),
  }));

  // The list refuses a viewability callback that changes between renders.
  const latest = useRef({ count, onRangeChange });
  useLayoutEffect(() => {
    latest.current = { count, onRangeChange };
  });
  const [reportRange] = useState(() => ({ viewableItems }: { viewableItems: ViewToken<number>[] }) => {
    const first = viewableItems[0]?.item;
    if (first === undefined) return;
    const end = Math.min(latest.current.count, first + viewableItems.length + 2 * OVERSCAN);
    latest.current.onRangeChange?.({ start: Math.max(0, first - 2 * OVERSCAN), end });
  });

  return (
    <VirtualizedList<number>
      ref={list}
      role="list"
      aria-label={label}
      data={count}
      getItemCount={() => count}
      getItem={(_, index) => index}
      keyExtractor={(index) => rowKey?.(index) ?? `#${index}`}
      renderItem={({ index }) => {
        const row = renderRow(index);
        return row ? <View role="listitem">{row}</View> : <View style={{ height: estimatedRowHeight }} />;
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={20}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onViewableItemsChanged={reportRange}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength })
      }
    />
  );
}

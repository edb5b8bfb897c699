import { useEffect, useEffectEvent, useState } from "react";
import { View, type LayoutChangeEvent, type ScrollViewProps } from "react-native";
import { ListViewport } from "./list-viewport";
import { SteadyScrollView } from "./steady-scroll-view";
import { DEFAULT_ROW_HEIGHT, OVERSCAN, type RowRange, type WindowedListProps } from "./windowed-list.types";

/** One screen of rows is drawn on either side of the view. */
export const SCREENS_DRAWN = 3;

/** What the phone's two lists share: the props of a `VirtualizedList` whose rows are loaded a window at a time. */
export function useSteadyList(
  props: Omit<WindowedListProps, "ref" | "renderRow">,
  onScroll?: (inView: RowRange) => void,
) {
  const { label, count, rowKey, onRangeChange, header, footer, estimatedRowHeight = DEFAULT_ROW_HEIGHT } = props;
  const [viewport] = useState(() => new ListViewport(estimatedRowHeight));

  const reportRange = () => {
    const { start, end } = viewport.rowsInView();
    const margin = Math.max(2 * OVERSCAN, end - start);
    const last = Math.min(end, count);
    onRangeChange?.({ start: Math.max(0, last - (end - start) - margin), end: Math.min(count, last + margin) });
  };
  // A list that has shrunk may end above the rows that are loaded.
  const reportRangeOfNewCount = useEffectEvent(reportRange);
  useEffect(() => reportRangeOfNewCount(), [count]);

  const onViewChange = (cause: "scroll" | "layout") => {
    reportRange();
    if (cause === "scroll") onScroll?.(viewport.rowsInView());
  };
  const measureHeader = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) viewport.headerMeasured(layout.height);
  };

  return {
    viewport,
    /** Holds the place of a row that is not loaded. */
    blank: (index: number) => <View style={{ height: viewport.layoutOf(index).length }} />,
    listProps: {
      role: "list",
      "aria-label": label,
      keyExtractor: (_: unknown, index: number) => rowKey?.(index) ?? `#${index}`,
      getItemLayout: (_: unknown, index: number) => viewport.layoutOf(index),
      renderScrollComponent: (scrollProps: ScrollViewProps) => (
        <SteadyScrollView {...scrollProps} viewport={viewport} onViewChange={onViewChange} />
      ),
      ListHeaderComponent: <View onLayout={measureHeader}>{header}</View>,
      ListFooterComponent: footer,
      // About a screenful, since the first row waits for all of these.
      initialNumToRender: 12,
      windowSize: SCREENS_DRAWN,
      keyboardShouldPersistTaps: "handled",
      keyboardDismissMode: "on-drag",
    } as const,
  };
}

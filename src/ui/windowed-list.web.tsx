import { useVirtualizer, type Virtualizer } from "@tanstack/react-virtual";
import {
  memo,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { CSSProperties, ReactNode } from "react";
import { View } from "react-native";
import { DEFAULT_ROW_HEIGHT, OVERSCAN, type WindowedListProps } from "./windowed-list.types";

export function WindowedList({ label, count, renderRow, rowKey, onRangeChange, ref, ...props }: WindowedListProps) {
  "use no memo"; // The virtualizer is one mutable object.
  const { estimatedRowHeight = DEFAULT_ROW_HEIGHT, header, footer } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  // A list that is just filling draws the rows in view first, and those beyond in a later frame.
  const overscan = useDeferredValue(count > 0, false) ? OVERSCAN : 0;
  // eslint-disable-next-line react-hooks/incompatible-library -- opted out of the compiler above
  const virtualizer = useVirtualizer({
    count,
    getScrollElement: () => scroller.current,
    estimateSize: () => estimatedRowHeight,
    overscan,
    // The rows beyond the view cover for a frame, so rendering need not hold up the one that scrolls.
    useFlushSync: false,
    scrollMargin: headerHeight,
    initialRect: { width: innerWidth, height: innerHeight },
  });
  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => virtualizer.scrollToIndex(index),
    isInView: (index) => {
      const row = scroller.current?.querySelector(`[aria-posinset="${index + 1}"]`)?.getBoundingClientRect();
      const view = scroller.current?.getBoundingClientRect();
      // The margin leaves room for a toast that is about to take the bottom of the view.
      return !!row && !!view && row.top >= view.top - 1 && row.top + 2 * DEFAULT_ROW_HEIGHT <= view.bottom;
    },
  }));

  const rows = virtualizer.getVirtualItems();
  const start = rows[0]?.index ?? 0;
  const end = start + rows.length;
  const reportRange = useEffectEvent(() => onRangeChange?.({ start, end }));
  useEffect(() => {
    if (end > start) reportRange();
  }, [start, end]);

  const paddingTop = (rows[0]?.start ?? headerHeight) - headerHeight;
  return (
    <div ref={scroller} tabIndex={0} style={scrollerStyle}>
      <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      <div role="list" aria-label={label} style={{ ...listStyle, height: virtualizer.getTotalSize(), paddingTop }}>
        {rows.map(({ index, size }) => (
          <Slot key={rowKey?.(index) ?? `#${index}`} {...{ index, size, count, renderRow, virtualizer }} />
        ))}
      </div>
      <View>{footer}</View>
    </div>
  );
}

interface RowProps {
  index: number;
  count: number;
  virtualizer: Virtualizer<HTMLDivElement, Element>;
  children: ReactNode;
}

type SlotProps = Omit<RowProps, "children"> & Pick<WindowedListProps, "renderRow"> & { size: number };

/** Scrolling changes none of these props for a row that stays, so only the rows that arrive are rendered. */
const Slot = memo(function Slot({ index, size, count, renderRow, virtualizer }: SlotProps) {
  const row = renderRow(index);
  return row ? <Row {...{ index, count, virtualizer }}>{row}</Row> : <div aria-hidden style={{ height: size }} />;
});

/** Rows lie in normal flow and report their heights by index, so one that grows or moves never overlaps another. */
function Row({ index, count, virtualizer, children }: RowProps) {
  const element = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry?.contentRect.height) virtualizer.resizeItem(index, entry.contentRect.height);
    });
    if (element.current) observer.observe(element.current);
    return () => observer.disconnect();
  }, [index, virtualizer]);
  return (
    <div ref={element} role="listitem" aria-posinset={index + 1} aria-setsize={count} style={rowStyle}>
      {children}
    </div>
  );
}

const scrollerStyle: CSSProperties = {
  flex: "1 1 auto",
  minHeight: 0,
  overflow: "hidden auto",
  overflowAnchor: "none",
};
const listStyle: CSSProperties = { boxSizing: "border-box" };
const rowStyle: CSSProperties = { display: "flex", flexDirection: "column" };

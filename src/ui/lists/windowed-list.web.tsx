import {
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { CSSProperties } from "react";
import { View } from "react-native";
import { RowWindow, type Drawn } from "./row-window.web";
import { DEFAULT_ROW_HEIGHT, type WindowedListProps } from "./windowed-list.types";

/** Rows lie in normal flow, so one that grows or moves never overlaps another. */
export function WindowedList({ label, count, renderRow, rowKey, onRangeChange, ref, ...props }: WindowedListProps) {
  const { estimatedRowHeight: estimate = DEFAULT_ROW_HEIGHT, header, footer } = props;
  const list = useRef<HTMLDivElement>(null);
  // The first frame has the rows in view. Those beyond follow, in slices that leave room for frames and input.
  const [wanted, setWanted] = useState<Drawn>({ start: 0, end: Math.ceil(innerHeight / estimate), top: 0 });
  const [rows] = useState(
    () =>
      new RowWindow(estimate, (next, isUrgent) =>
        isUrgent ? setWanted(next) : startTransition(() => setWanted(next)),
      ),
  );
  const [start, end] = [Math.min(wanted.start, count), Math.min(wanted.end, count)];

  useLayoutEffect(() => {
    if (list.current) rows.show(list.current, count, { start, end, top: wanted.top });
  });
  useLayoutEffect(() => rows.watch(), [rows]);

  const reportRange = useEffectEvent(() => onRangeChange?.({ start, end }));
  useEffect(() => {
    if (end > start) reportRange();
  }, [start, end]);

  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => rows.reveal(index),
    isInView: (index) => rows.isInView(index),
    keepStill: (index) => rows.keepStill(index),
  }));

  return (
    <div tabIndex={0} style={scrollerStyle}>
      <View>{header}</View>
      <div
        ref={list}
        role="list"
        aria-label={label}
        style={{ paddingTop: wanted.top, paddingBottom: (count - end) * estimate }}
      >
        {Array.from({ length: end - start }, (_, place) => start + place).map((index) => (
          <Slot key={rowKey?.(index) ?? `#${index}`} {...{ index, count, renderRow, estimate }} />
        ))}
      </div>
      <View>{footer}</View>
    </div>
  );
}

type SlotProps = Pick<WindowedListProps, "count" | "renderRow"> & { index: number; estimate: number };

/** Scrolling changes none of these props for a row that stays, so only the rows that arrive are rendered. */
const Slot = memo(function Slot({ index, count, renderRow, estimate }: SlotProps) {
  const row = renderRow(index);
  if (!row) return <div aria-hidden style={{ height: estimate }} />;
  return (
    <div role="listitem" aria-posinset={index + 1} aria-setsize={count} className="view">
      {row}
    </div>
  );
});

const scrollerStyle: CSSProperties = {
  position: "relative",
  flex: "1 1 auto",
  minHeight: 0,
  overflow: "hidden auto",
  overflowAnchor: "none",
  willChange: "scroll-position",
};

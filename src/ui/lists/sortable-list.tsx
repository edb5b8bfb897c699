import { useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { View, type FlatList, type ScrollView, type ViewToken } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { LinearTransition } from "react-native-reanimated";
import ReorderableList, { useIsActive, useReorderableDrag } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { haptics } from "../theme/haptics";
import { useFieldInView } from "../layout/keyboard";
import { LiftContext } from "../theme/lift";
import { useReducedMotion } from "../theme/reduced-motion";
import { LONG_PRESS_MS, type SortableListProps } from "./sortable-list.types";
import { makeStyles, radius } from "../theme/theme";
import { DEFAULT_ROW_HEIGHT, OVERSCAN } from "./windowed-list.types";

/** The list is told of this many more rows each time its end comes near, and never of 100,000 at once. */
const GROWTH = 200;
/** A list of rows of unknown heights can only get somewhere by drawing the rows on the way. */
const FARTHEST_SCROLL = 400;
const SETTLE_MS = 200;
const glide = LinearTransition.duration(SETTLE_MS);

export function SortableList({ label, count, renderRow, rowKey, onLift, onDrop, ref, ...props }: SortableListProps) {
  const { estimatedRowHeight = DEFAULT_ROW_HEIGHT, header, footer, onRangeChange, isFixed } = props;
  const list = useRef<FlatList<number>>(null);
  const inView = useRef({ first: 0, last: Infinity });
  const [reach, setReach] = useState(GROWTH);
  const reducedMotion = useReducedMotion();
  // Until the long press, a vertical pan scrolls and a horizontal one swipes the row.
  // The pan covers the whole list and cancels every touch under it, so it would take a text field's own long press.
  const [isOffRows, setOffRows] = useState(false);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(LONG_PRESS_MS + 20)
        .enabled(!isOffRows),
    [isOffRows],
  );
  const offRows = (part: ReactNode) => <View onTouchStart={() => setOffRows(true)}>{part}</View>;
  useEffect(() => {
    if (!isOffRows) return;
    // Once switched off, a gesture stays out of the touch that is under way.
    const timer = setTimeout(() => setOffRows(false), LONG_PRESS_MS);
    return () => clearTimeout(timer);
  }, [isOffRows]);
  useFieldInView(() => list.current?.getScrollResponder() as ScrollView | null | undefined);

  useImperativeHandle(ref, () => ({
    isInView: (index) =>
      index >= inView.current.first && (index <= inView.current.last || inView.current.last >= count - 2),
    scrollToIndex: (index) => {
      if (index > inView.current.first + FARTHEST_SCROLL) return false;
      setReach((known) => Math.max(known, index + GROWTH));
      requestAnimationFrame(() => list.current?.scrollToIndex({ index, viewPosition: 0.5 }));
      return true;
    },
  }));

  // The list refuses a viewability callback that changes between renders.
  const latestOnRangeChange = useRef(onRangeChange);
  useLayoutEffect(() => {
    latestOnRangeChange.current = onRangeChange;
  });
  const [reportRange] = useState(() => ({ viewableItems }: { viewableItems: ViewToken<number>[] }) => {
    const first = viewableItems[0]?.item;
    if (first === undefined) return;
    const last = first + viewableItems.length - 1;
    inView.current = { first, last };
    setReach((known) => (last + GROWTH / 2 > known ? known + GROWTH : known));
    latestOnRangeChange.current?.({ start: Math.max(0, first - 2 * OVERSCAN), end: last + 2 * OVERSCAN });
  });

  // The list reports only a drop in a new place, and only once the row has settled there.
  const afterRelease = (from: number, to: number) => {
    haptics.drop();
    if (from === to) onDrop(from, to);
  };

  return (
    <ReorderableList<number>
      ref={list}
      role="list"
      aria-label={label}
      data={Array.from({ length: Math.min(count, reach) }, (_, index) => index)}
      keyExtractor={(index) => rowKey(index) ?? `#${index}`}
      renderItem={({ index }) => {
        const row = renderRow(index);
        if (!row) return <View style={{ height: estimatedRowHeight }} />;
        if (isFixed?.(index)) return <View role="listitem">{row}</View>;
        return <Row onLift={() => onLift(index)}>{row}</Row>;
      }}
      panGesture={pan}
      shouldUpdateActiveItem
      cellAnimations={{ opacity: 1 }}
      animationDuration={reducedMotion ? 1 : SETTLE_MS}
      itemLayoutAnimation={reducedMotion ? undefined : glide}
      onDragEnd={({ from, to }) => {
        "worklet";
        scheduleOnRN(afterRelease, from, to);
      }}
      onReorder={({ from, to }) => onDrop(from, to)}
      ListHeaderComponent={offRows(header)}
      ListFooterComponent={offRows(footer)}
      initialNumToRender={20}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onViewableItemsChanged={reportRange}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => index < count && list.current?.scrollToIndex({ index, viewPosition: 0.5 }), 50);
      }}
    />
  );
}

function Row({ onLift, children }: { onLift: () => void; children: ReactNode }) {
  const styles = useStyles();
  const drag = useReorderableDrag();
  const lift = () => {
    haptics.lift();
    onLift();
    drag();
  };
  return (
    <View role="listitem" style={useIsActive() && styles.lifted}>
      <LiftContext value={lift}>{children}</LiftContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  lifted: { backgroundColor: colors.card, borderRadius: radius.md, boxShadow: shadow },
}));

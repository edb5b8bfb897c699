import { useImperativeHandle, useRef, useState, type ComponentProps } from "react";
import type { FlatList, ScrollView } from "react-native";
import { LinearTransition } from "react-native-reanimated";
import ReorderableList, { useIsActive, useReorderableDrag } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { useStableCallback } from "@/use-stable-callback";
import { haptics } from "../theme/haptics";
import { useFieldInView } from "../layout/keyboard";
import { LiftContext } from "../theme/lift";
import { useReducedMotion } from "../theme/reduced-motion";
import { makeStyles, radius } from "../theme/theme";
import { MeasuredRow } from "./measured-row";
import type { SortableListProps } from "./sortable-list.types";
import { useDragPan } from "./use-drag-pan";
import { useDropKeptStill } from "./use-drop-kept-still";
import { SCREENS_DRAWN, useSteadyList } from "./use-steady-list";
import type { RowRange } from "./windowed-list.types";

const SETTLE_MS = 200;
/** After a row has settled, and before a long press can lift the next. */
const REPORT_DUE_MS = 270;
const glide = LinearTransition.duration(SETTLE_MS);

/** The library makes a call to the UI thread for each row that goes. For more than these, a new list is quicker. */
const MOST_ROWS_REMOVED = 1000;

export function SortableList(props: SortableListProps) {
  const [{ count, key }, setKnown] = useState({ count: props.count, key: 0 });
  if (count !== props.count)
    setKnown({ count: props.count, key: key + Number(count - props.count > MOST_ROWS_REMOVED) });
  return <List key={key} {...props} />;
}

function List({ renderRow, isFixed, hasGrips, onLift, onDrop, header, footer, ref, ...props }: SortableListProps) {
  const list = useRef<FlatList<undefined>>(null);
  const reducedMotion = useReducedMotion();
  const { pan, offRows } = useDragPan(hasGrips);
  const revealField = useFieldInView(() => list.current?.getScrollResponder() as ScrollView | null | undefined);

  // A row that glided while the scroll position is corrected at once would wobble.
  const [isScrolling, setScrolling] = useState(false);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  // A lifted row is drawn only as long as the place that it came from is.
  const lifted = useRef<number>(null);
  const [screensDragged, setScreensDragged] = useState(0);
  const onScroll = ({ start, end }: RowRange) => {
    setScrolling(true);
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => setScrolling(false), 2 * SETTLE_MS);
    if (lifted.current === null) return;
    setScreensDragged(Math.ceil(Math.max(0, start - lifted.current, lifted.current - end) / (end - start)));
  };

  const { viewport, blank, listProps } = useSteadyList(
    { ...props, header: offRows(header), footer: offRows(footer) },
    onScroll,
  );
  useImperativeHandle(ref, () => ({
    isInView: (index) => viewport.isInView(index),
    scrollToIndex: (index) => list.current?.scrollToOffset(viewport.aimAt(index)),
  }));

  const keepStill = useDropKeptStill(viewport, (offset) =>
    list.current?.scrollToOffset({ offset, animated: !reducedMotion }),
  );
  const lift = (index: number) => {
    lifted.current = index;
    onLift(index);
  };
  const drop = (from: number, to: number) => {
    if (lifted.current === null) return;
    lifted.current = null;
    setScreensDragged(0);
    keepStill(to);
    onDrop(from, to);
  };
  // The list reports a drop once the row has glided into a new place, and so never one that is let go exactly there.
  // It then leaves its cells displaced too, which new keys put right.
  const [redraws, setRedraws] = useState(0);
  const afterRelease = (from: number, to: number) => {
    haptics.drop();
    if (from === to) return drop(from, to);
    setTimeout(() => {
      if (lifted.current !== from) return;
      setRedraws((count) => count + 1);
      drop(from, to);
    }, REPORT_DUE_MS);
  };

  return (
    <ReorderableList<undefined>
      {...listProps}
      ref={list}
      data={new Array<undefined>(props.count)}
      keyExtractor={(item, index) => `${redraws} ${listProps.keyExtractor(item, index)}`}
      renderItem={({ index }) => {
        const row = renderRow(index);
        if (!row) return blank(index);
        const rowProps = { viewport, index, children: row };
        return isFixed?.(index) ? <MeasuredRow {...rowProps} /> : <Row {...rowProps} onLift={() => lift(index)} />;
      }}
      windowSize={SCREENS_DRAWN * (1 + screensDragged)}
      onLayout={revealField}
      onContentSizeChange={revealField}
      panGesture={pan}
      shouldUpdateActiveItem
      cellAnimations={{ opacity: 1 }}
      animationDuration={reducedMotion ? 1 : SETTLE_MS}
      itemLayoutAnimation={reducedMotion || isScrolling ? undefined : glide}
      onDragEnd={({ from, to }) => {
        "worklet";
        scheduleOnRN(afterRelease, from, to);
      }}
      onReorder={({ from, to }) => drop(from, to)}
    />
  );
}

function Row({ onLift, children, ...props }: ComponentProps<typeof MeasuredRow> & { onLift: () => void }) {
  const styles = useStyles();
  const drag = useReorderableDrag();
  // Each row's text holds this, and would otherwise render again whenever the list does.
  const lift = useStableCallback(() => {
    haptics.lift();
    onLift();
    drag();
  });
  return (
    <MeasuredRow {...props} style={useIsActive() && styles.lifted}>
      <LiftContext value={lift}>{children}</LiftContext>
    </MeasuredRow>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  lifted: { backgroundColor: colors.card, borderRadius: radius.md, boxShadow: shadow },
}));

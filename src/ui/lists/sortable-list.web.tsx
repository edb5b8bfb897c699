import { useImperativeHandle, useRef, useState, type CSSProperties, type ReactNode } from "react";
import { GlidingRows } from "./gliding-rows.web";
import { haptics } from "../theme/haptics";
import { useReducedMotion } from "../theme/reduced-motion";
import { RowDragging } from "./row-dragging.web";
import type { SortableListProps } from "./sortable-list.types";
import { radius, useTheme } from "../theme/theme";
import { WindowedList } from "./windowed-list";
import type { WindowedListHandle } from "./windowed-list.types";

interface Drag {
  key: string | undefined;
  from: number;
  to: number;
  height: number;
  row: ReactNode;
}

export function SortableList({ renderRow, rowKey, isFixed, onLift, onDrop, ref, ...props }: SortableListProps) {
  const { colors, shadow } = useTheme();
  const still = useReducedMotion();
  const list = useRef<WindowedListHandle>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  const dropped = useRef<{ key: string | undefined; index: number }>(null);
  const keepDropStill = () => {
    const row = dropped.current;
    if (row && rowKey(row.index) === row.key) list.current?.keepStill?.(row.index);
  };

  useImperativeHandle(ref, () => ({
    isInView: (index) => list.current?.isInView?.(index) ?? false,
    scrollToIndex: (index) => {
      list.current?.scrollToIndex(index);
      return true;
    },
  }));

  return (
    <RowDragging
      onLift={(from, height) => {
        haptics.lift();
        setDrag({ key: rowKey(from), from, to: from, height, row: renderRow(from) });
        onLift(from);
      }}
      onOver={(to) => setDrag((now) => now && { ...now, to })}
      onDrop={(from, to) => {
        dropped.current = { key: drag?.key, index: to };
        setDrag(null);
        haptics.drop();
        onDrop(from, to);
      }}
      lifted={
        drag && (
          <div inert data-row={drag.key} style={{ ...liftedStyle, background: colors.card, boxShadow: shadow }}>
            {drag.row}
          </div>
        )
      }
    >
      {(overlay) => (
        <GlidingRows
          count={props.count}
          rowKey={rowKey}
          still={still}
          dragging={drag !== null}
          onResorted={keepDropStill}
        >
          <WindowedList
            {...props}
            ref={list}
            rowKey={rowKey}
            renderRow={(index) => {
              const [key, row] = [rowKey(index), renderRow(index)];
              if (key === undefined || !row) return null;
              const style = drag ? styleIn(drag, index, still) : undefined;
              return (
                <div data-row={key} data-index={index} data-fixed={isFixed?.(index) || undefined} style={style}>
                  {row}
                </div>
              );
            }}
          />
          {overlay}
        </GlidingRows>
      )}
    </RowDragging>
  );
}

/** A row steps aside to open the gap. */
function styleIn({ from, to, height }: Drag, index: number, still: boolean): CSSProperties {
  if (index === from) return { opacity: 0 };
  const isPassed = index > from ? index <= to : index >= to;
  return {
    transform: isPassed ? `translateY(${index > from ? -height : height}px)` : undefined,
    transition: still ? undefined : "transform 160ms ease-out",
  };
}

const liftedStyle: CSSProperties = { borderRadius: radius.md, overflow: "hidden", cursor: "grabbing" };

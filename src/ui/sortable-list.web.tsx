import {
  closestCenter,
  DndContext,
  DragOverlay,
  MouseSensor,
  TouchSensor,
  useDraggable,
  useDroppable,
  useSensor,
  useSensors,
  type Announcements,
  type Modifier,
} from "@dnd-kit/core";
import { useImperativeHandle, useRef, useState, type CSSProperties, type ReactNode } from "react";
import { GlidingRows } from "./gliding-rows.web";
import { haptics } from "./haptics";
import { useReducedMotion } from "./reduced-motion";
import { LONG_PRESS_MS, type SortableListProps } from "./sortable-list.types";
import { radius, useTheme } from "./theme";
import { WindowedList } from "./windowed-list";
import { DEFAULT_ROW_HEIGHT, type WindowedListHandle } from "./windowed-list.types";

interface Drag {
  key: string;
  from: number;
  to: number;
  height: number;
  row: ReactNode;
}

const MOUSE = { activationConstraint: { distance: { y: 5 } } };
const TOUCH = { activationConstraint: { delay: LONG_PRESS_MS, tolerance: 8 } };
const AUTO_SCROLL = { threshold: { x: 0, y: 0.12 }, acceleration: 14 };
const upAndDownOnly: Modifier[] = [({ transform }) => ({ ...transform, x: 0 })];

// The app announces a move's result itself, and rows move by key without being picked up.
const silent = () => undefined;
const announcements: Announcements = {
  onDragStart: silent,
  onDragOver: silent,
  onDragEnd: silent,
  onDragCancel: silent,
};

export function SortableList({ renderRow, rowKey, order, onLift, onDrop, ref, ...props }: SortableListProps) {
  const { colors, shadow } = useTheme();
  const reducedMotion = useReducedMotion();
  const list = useRef<WindowedListHandle>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  const [accessibility] = useState(() => ({ announcements, container: document.createElement("div") }));
  const sensors = useSensors(useSensor(MouseSensor, MOUSE), useSensor(TouchSensor, TOUCH));

  useImperativeHandle(ref, () => ({
    isInView: (index) => list.current?.isInView?.(index) ?? false,
    scrollToIndex: (index) => {
      list.current?.scrollToIndex(index);
      return true;
    },
  }));

  const finish = (to: number | undefined) => {
    setDrag(null);
    if (!drag) return;
    haptics.drop();
    onDrop(drag.from, to ?? drag.from);
  };

  return (
    <DndContext
      sensors={sensors}
      modifiers={upAndDownOnly}
      collisionDetection={closestCenter}
      autoScroll={AUTO_SCROLL}
      accessibility={accessibility}
      onDragStart={({ active, activatorEvent }) => {
        const from = indexIn(active.data.current) ?? 0;
        const height = (activatorEvent.target as Element).closest("[data-row]")?.clientHeight ?? DEFAULT_ROW_HEIGHT;
        haptics.lift();
        setDrag({ key: String(active.id), from, to: from, height, row: renderRow(from) });
        onLift(from);
      }}
      onDragOver={({ over }) => setDrag((now) => now && { ...now, to: indexIn(over?.data.current) ?? now.to })}
      onDragEnd={({ over }) => finish(indexIn(over?.data.current) ?? drag?.to)}
      onDragCancel={() => finish(undefined)}
    >
      <GlidingRows order={`${order.join()} ${drag === null}`} still={reducedMotion} dragging={drag !== null}>
        <WindowedList
          {...props}
          ref={list}
          rowKey={rowKey}
          renderRow={(index) => {
            const [key, row] = [rowKey(index), renderRow(index)];
            if (key === undefined || !row) return null;
            return (
              <Row
                id={key}
                index={index}
                shift={drag && shiftOf(index, drag)}
                lifted={key === drag?.key}
                still={reducedMotion}
              >
                {row}
              </Row>
            );
          }}
        />
        <DragOverlay dropAnimation={null}>
          {drag && (
            <div inert data-row={drag.key} style={{ ...liftedStyle, background: colors.card, boxShadow: shadow }}>
              {drag.row}
            </div>
          )}
        </DragOverlay>
      </GlidingRows>
    </DndContext>
  );
}

function indexIn(data: Record<string, unknown> | undefined): number | undefined {
  return typeof data?.index === "number" ? data.index : undefined;
}

/** How far a row steps aside to open the gap. */
function shiftOf(index: number, { from, to, height }: Drag): number {
  if (index > from && index <= to) return -height;
  return index < from && index >= to ? height : 0;
}

interface RowProps {
  id: string;
  index: number;
  /** Null while nothing is dragged. */
  shift: number | null;
  lifted: boolean;
  still: boolean;
  children: ReactNode;
}

function Row({ id, index, shift, lifted, still, children }: RowProps) {
  const { listeners, setNodeRef } = useDraggable({ id, data: { index } });
  const stepAside: CSSProperties | undefined =
    shift === null
      ? undefined
      : {
          transform: `translateY(${shift}px)`,
          transition: still ? undefined : "transform 160ms ease-out",
          opacity: lifted ? 0 : 1,
        };
  // The outer box stays put, so that where a row can be dropped does not depend on where it has stepped to.
  return (
    <div ref={setNodeRef} style={slotStyle} {...listeners}>
      {shift !== null && <DropTarget id={id} index={index} />}
      <div data-row={id} style={stepAside}>
        {children}
      </div>
    </div>
  );
}

/** Only there during a drag, because each target that comes or goes makes dnd-kit render again. */
function DropTarget({ id, index }: Pick<RowProps, "id" | "index">) {
  const { setNodeRef } = useDroppable({ id, data: { index } });
  return <div ref={setNodeRef} style={targetStyle} />;
}

const targetStyle: CSSProperties = { position: "absolute", inset: 0, pointerEvents: "none" };
const slotStyle: CSSProperties = {
  position: "relative",
  userSelect: "none",
  WebkitUserSelect: "none",
  WebkitTouchCallout: "none",
};
const liftedStyle: CSSProperties = { borderRadius: radius.md, overflow: "hidden", cursor: "grabbing" };

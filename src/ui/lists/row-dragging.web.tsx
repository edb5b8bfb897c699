import {
  DndContext,
  DragOverlay,
  MouseSensor,
  TouchSensor,
  useDraggable,
  useSensor,
  useSensors,
  type Announcements,
  type DragMoveEvent,
  type Modifier,
  type TouchSensorOptions,
} from "@dnd-kit/core";
import { useRef, useState, type CSSProperties, type ReactNode, type SyntheticEvent } from "react";
import { LONG_PRESS_MS } from "./sortable-list.types";

interface Props {
  onLift: (index: number, height: number) => void;
  onOver: (index: number) => void;
  onDrop: (from: number, to: number) => void;
  /** What follows the pointer. */
  lifted: ReactNode;
  /** Each row is an element with a `data-index`, in a box of its own that stays put while the row steps aside. */
  children: (overlay: ReactNode) => ReactNode;
}

const MOUSE = { activationConstraint: { distance: { y: 5 } } };
const TOUCH: TouchSensorOptions = {
  activationConstraint: { delay: LONG_PRESS_MS, tolerance: 8 },
  bypassActivationConstraint: ({ event }) => !!(event.target as Element).closest("[data-testid=grip]"),
};
const AUTO_SCROLL = { threshold: { x: 0, y: 0.12 }, acceleration: 14 };
const ROW = "[data-index]:not([data-fixed])";
const upAndDownOnly: Modifier[] = [({ transform }) => ({ ...transform, x: 0 })];

// The app announces a move's result itself, and rows move by key without being picked up.
const silent = () => undefined;
const announcements: Announcements = {
  onDragStart: silent,
  onDragOver: silent,
  onDragEnd: silent,
  onDragCancel: silent,
};

/** One draggable stands for whichever row is pressed, so that a row holds nothing of dnd-kit's and no drag renders it. */
export function RowDragging({ onLift, onOver, onDrop, lifted, children }: Props) {
  const [accessibility] = useState(() => ({ announcements, container: document.createElement("div") }));
  const sensors = useSensors(useSensor(MouseSensor, MOUSE), useSensor(TouchSensor, TOUCH));
  const pressed = useRef<HTMLElement>(null);
  const drag = useRef<{ list: Element; from: number; to: number }>(null);

  const follow = ({ active }: DragMoveEvent) => {
    const held = active.rect.current.translated;
    const to = held && drag.current && nearestRow(drag.current.list, held.top + held.height / 2);
    if (!drag.current || typeof to !== "number" || to === drag.current.to) return;
    drag.current.to = to;
    onOver(to);
  };

  const finish = (isCancelled: boolean) => {
    if (drag.current) onDrop(drag.current.from, isCancelled ? drag.current.from : drag.current.to);
    drag.current = null;
  };

  return (
    <DndContext
      sensors={sensors}
      modifiers={upAndDownOnly}
      autoScroll={AUTO_SCROLL}
      accessibility={accessibility}
      onDragStart={() => {
        const row = pressed.current;
        const list = row?.closest("[role=list]");
        if (!row || !list) return;
        const from = Number(row.dataset.index);
        drag.current = { list, from, to: from };
        onLift(from, row.offsetHeight);
      }}
      onDragMove={follow}
      onDragEnd={({ activatorEvent }) => finish(activatorEvent instanceof MouseEvent && isOverSidebar())}
      onDragCancel={() => finish(true)}
    >
      <AnyRow onPress={(row) => (pressed.current = row)}>
        {children(<DragOverlay dropAnimation={null}>{lifted}</DragOverlay>)}
      </AnyRow>
    </DndContext>
  );
}

/** A row that is let go there was meant for a place in it, and must not move to whichever row is level with that. */
function isOverSidebar(): boolean {
  const bar = document.querySelector("[role=navigation]:hover");
  return !!bar && bar.clientHeight > bar.clientWidth;
}

function nearestRow(list: Element, y: number): number | undefined {
  let nearest: { distance: number; index?: number } = { distance: Infinity };
  for (const row of list.querySelectorAll<HTMLElement>(ROW)) {
    const { top, height } = (row.parentElement ?? row).getBoundingClientRect();
    const distance = Math.abs(top + height / 2 - y);
    if (distance < nearest.distance) nearest = { distance, index: Number(row.dataset.index) };
  }
  return nearest.index;
}

function AnyRow({ onPress, children }: { onPress: (row: HTMLElement) => void; children: ReactNode }) {
  const { listeners, setNodeRef, isDragging } = useDraggable({ id: "row" });
  const press = (name: string) => (event: SyntheticEvent) => {
    const row = (event.target as Element).closest<HTMLElement>(ROW);
    if (!row || isDragging || !event.currentTarget.contains(row)) return;
    onPress(row);
    setNodeRef(row.parentElement);
    listeners?.[name]?.(event);
  };
  return (
    <div style={noBox} onMouseDown={press("onMouseDown")} onTouchStart={press("onTouchStart")}>
      {children}
    </div>
  );
}

const noBox: CSSProperties = { display: "contents" };

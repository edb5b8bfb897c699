import { useState } from "react";
import type { Page, TaskRow } from "@/core/domain/records/task-row";
import { useReadsOnScreen } from "@/runtime/use-live-query";
import type { Paged } from "@/runtime/use-paged";
import type { RowMoves } from "../task-row/use-row-actions";

type Held = Page<TaskRow | undefined> & { lifted?: TaskRow; isDropped?: boolean };

/** How long the list stays as it was dropped before a lesson re-sorts it, so that cause and effect are seen apart. */
const BEAT_MS = 350;

export interface DragOrder {
  total: number;
  rowAt: (index: number) => TaskRow | undefined;
  onLift: (index: number) => void;
  onDrop: (from: number, to: number) => void;
}

/**
 * The rows as a drag sees them. From the lift on they are held still, whatever arrives, and after the drop they show
 * the dropped order until the committed one has been read and, if that differs, a beat has passed.
 */
export function useDragOrder(paged: Paged<TaskRow>, moves: Pick<RowMoves, "past">): DragOrder {
  const readsOnScreen = useReadsOnScreen();
  const [held, setHeld] = useState<Held | null>(null);
  const { page } = paged;
  if (held?.isDropped && held.rows.every((row, place) => row?.id === paged.rowAt(held.offset + place)?.id))
    setHeld(null);
  const latest = new Map(held?.isDropped ? page?.rows.map((row) => [row.id, row]) : []);
  const heldIds = new Set(held?.rows.map((row) => row?.id));

  const rowAt = (index: number): TaskRow | undefined => {
    const [still, live] = [held?.rows[index - held.offset], paged.rowAt(index)];
    if (still) return latest.get(still.id) ?? still;
    return heldIds.has(live?.id) ? undefined : live;
  };

  const onDrop = (from: number, to: number): void => {
    const [moved, passed] = [held?.lifted ?? rowAt(from), rowAt(to)];
    if (!page || !moved || !passed || from === to) return setHeld(null);
    const step = Math.sign(to - from);
    const isBetween = (index: number) => index >= Math.min(from, to) && index <= Math.max(from, to);
    const droppedAt = (index: number) => (index === to ? moved : rowAt(isBetween(index) ? index + step : index));
    const rows = page.rows.map((_, place) => droppedAt(page.offset + place));
    const shown = { ...page, rows, isDropped: true };
    setHeld(shown);
    const beat = new Promise((resolve) => setTimeout(resolve, BEAT_MS));
    const committed = moves.past(moved.id, passed.id, step < 0 ? "up" : "down").then(readsOnScreen);
    void Promise.all([committed, beat]).then(() => setHeld((now) => (now === shown ? null : now)));
  };

  return {
    total: (held ?? page)?.total ?? 0,
    rowAt,
    onLift: (index) => setHeld(page ? { ...(held ?? page), lifted: rowAt(index), isDropped: false } : null),
    onDrop,
  };
}

import { use, useLayoutEffect, useRef, type KeyboardEvent, type MouseEvent } from "react";
import type { ViewProps } from "react-native";
import { keyOf } from "../lists/key-of";
import { focusRow, rowBeside } from "./row-focus";
import type { RowKeyHandlers } from "./row-keys.types";
import { ListIdsContext, useSelection } from "../lists/selection";
import type { RowActionName } from "./use-row-actions";

const STEPS: Record<string, 1 | -1 | undefined> = { ArrowDown: 1, j: 1, ArrowUp: -1, k: -1 };
const ACTIONS: Record<string, RowActionName | undefined> = {
  x: "toggle",
  s: "snooze",
  Delete: "remove",
  Backspace: "remove",
};

/** The keys that act on the row that has the focus, and its right-click. */
export function useRowKeys({ id, perform, showMenu }: RowKeyHandlers): ViewProps {
  const ref = useRef<HTMLElement>(null);
  const selection = useSelection();
  const list = use(ListIdsContext);

  // A row that leaves while the keyboard is on it hands the focus on.
  useLayoutEffect(() => {
    const row = ref.current;
    return () => {
      if (!row?.querySelector(":focus-visible")) return;
      const heirs = [rowBeside(row, 1), rowBeside(row, -1)];
      queueMicrotask(() => !row.isConnected && focusRow(heirs.find((heir) => heir?.isConnected)));
    };
  }, []);

  const onKeyDown = (event: KeyboardEvent<HTMLElement>) => {
    const { altKey, shiftKey, currentTarget: row } = event;
    const key = keyOf(event);
    const [step, action] = [STEPS[key], ACTIONS[key]];
    if (event.ctrlKey || event.metaKey) {
      if (key !== "a") return;
      void selection.selectAll(list);
    } else if (step && altKey) {
      void perform(step < 0 ? "up" : "down")?.then(() =>
        requestAnimationFrame(() => row.scrollIntoView({ block: "nearest" })),
      );
    } else if (step) {
      const next = rowBeside(row, step);
      if (shiftKey) {
        const nextId = next?.dataset.task ?? id;
        const isGoingBack = nextId !== id && selection.ids.has(id) && selection.ids.has(nextId);
        selection.toggle(id, list, !isGoingBack);
        selection.toggle(nextId, list, true);
      }
      focusRow(next);
    } else if (selection.ids.size > 0 || altKey) return;
    else if (key === "m") showMenu();
    else if (key === "t") void (perform("plan") ?? perform("unplan"));
    else if (action) void perform(action);
    else return;
    event.preventDefault();
  };

  const onContextMenu = (event: MouseEvent) => {
    event.preventDefault();
    // On a touch screen this is the long press that lifts the row.
    if ((event.nativeEvent as PointerEvent).pointerType !== "touch") showMenu({ x: event.clientX, y: event.clientY });
  };

  return { ref, "data-task": id, onKeyDown, onContextMenu } as ViewProps;
}

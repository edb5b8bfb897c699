import { use, type KeyboardEvent, type MouseEvent } from "react";
import type { ViewProps } from "react-native";
import { keyOf } from "../lists/key-of";
import { focusRow, isInView, rowBeside, rowsNear } from "./row-focus";
import type { RowKeyHandlers } from "./row-keys.types";
import { ListIdsContext, useSelection } from "../lists/selection";
import type { RowActionName } from "./use-row-actions";

const STEPS: Record<string, 1 | -1 | undefined> = { ArrowDown: 1, j: 1, ArrowUp: -1, k: -1 };
const ACTIONS: Record<string, RowActionName | undefined> = {
  x: "toggle",
  s: "snooze",
  d: "due",
  l: "keyword",
  Delete: "remove",
  Backspace: "remove",
};

/** The keys that act on the row that has the focus, and its right-click. */
export function useRowKeys({ id, perform, showMenu }: RowKeyHandlers): ViewProps {
  const selection = useSelection();
  const list = use(ListIdsContext);

  // Once the row has been scrolled away, arrows go on from what is in view, and a key that would act only shows it.
  const onKeyDownCapture = (event: KeyboardEvent<HTMLElement>) => {
    const { altKey, ctrlKey, metaKey, shiftKey, currentTarget: row } = event;
    const key = keyOf(event);
    const isForRow = key in STEPS || key in ACTIONS || ["m", "t", "Enter", " "].includes(key);
    if (!isForRow || altKey || ctrlKey || metaKey || shiftKey || selection.ids.size > 0 || isInView(row)) return;
    const inView = rowsNear(row).filter(isInView);
    const isAbove = !!inView[0] && row.getBoundingClientRect().top < inView[0].getBoundingClientRect().top;
    focusRow((key in STEPS && inView.at(isAbove ? 0 : -1)) || row);
    event.preventDefault();
    event.stopPropagation();
  };

  const onKeyDown = (event: KeyboardEvent<HTMLElement>) => {
    const { altKey, shiftKey, currentTarget: row } = event;
    const key = keyOf(event);
    const [step, action] = [STEPS[key], ACTIONS[key]];
    if (event.ctrlKey || event.metaKey) {
      if (key !== "a") return;
      void selection.selectAll(list, id);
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
    } else if (selection.ids.size > 0 || altKey || event.repeat) return;
    else if (key === "m") showMenu();
    else if (key === "t") void (perform("plan") ?? perform("unplan"));
    else if (key === "d") void (perform("day") ?? perform("due"));
    else if (action) void perform(action);
    else return;
    event.preventDefault();
  };

  const onContextMenu = (event: MouseEvent) => {
    event.preventDefault();
    // On a touch screen this is the long press that lifts the row.
    if ((event.nativeEvent as PointerEvent).pointerType !== "touch") showMenu({ x: event.clientX, y: event.clientY });
  };

  return { "data-task": id, onKeyDownCapture, onKeyDown, onContextMenu } as ViewProps;
}

import { useSegments } from "expo-router";
import { useEffect, useState } from "react";
import { goBack } from "@/components/navigation/go-back";
import { goTo } from "@/components/navigation/go-to";
import { useAddressedTaskId } from "@/components/navigation/use-open-task";
import {
  buttonOf,
  focusRow,
  isInView,
  PANE,
  rowAround,
  rowsNear,
  shownElements,
} from "@/components/task-row/row-focus";
import { useSelection } from "@/components/lists/selection";
import { useMenu } from "@/ui";
import { destinations } from "../navigation/destinations";
import { fieldNamed, focusField } from "./focus-field";
import { FocusKeeper } from "./focus-keeper";
import { KeyList } from "./key-list";
import { useKeyDown, type Field, type KeyPress } from "./use-key-down";
import { useUndoKeys } from "./use-undo-keys";

function goToField(label: string, address: string): void {
  if (!fieldNamed(label)) goTo(address);
  void focusField(label);
}

/** The keys that work anywhere in the web app. Those of a row are in components/task-row/row-keys. */
export function AppKeys() {
  const openMenu = useMenu();
  const selection = useSelection();
  const [first] = useSegments();
  const openId = useAddressedTaskId();
  const [showsKeys, setShowsKeys] = useState(false);
  const [focus] = useState(() => new FocusKeeper());
  useEffect(() => focus.watch(), [focus]);
  useUndoKeys();

  /** With no rows to go to, the arrows scroll the page as usual. */
  function enterList(): boolean {
    const from = [document.activeElement, ...shownElements(PANE)].find((each) => rowsNear(each).length > 0);
    if (!from) return false;
    const rows = rowsNear(from);
    const last = focus.lastRowNear(from);
    focusRow([...(last ? [last] : []), ...rows].find(isInView) ?? rows[0]);
    return true;
  }

  /** A row knows its list, so the key is handed on to one. The browser would select every word of the page. */
  function selectAll(): boolean {
    if (!enterList()) return false;
    const key = new KeyboardEvent("keydown", { key: "a", ctrlKey: true, bubbles: true, cancelable: true });
    rowAround(document.activeElement)?.dispatchEvent(key);
    return true;
  }

  function edit(): void {
    const row = rowAround(document.activeElement);
    if (row && row.dataset.task !== openId) {
      // A click would only change the selection.
      if (selection.ids.size > 0) return;
      focusField("Task text", undefined, fieldNamed("Task text"));
      buttonOf(row)?.click();
    } else if (openId) focusField("Task text");
  }

  function escape(): void {
    if (selection.ids.size > 0) selection.clear();
    else if (first !== undefined && first !== "(tabs)") goBack();
  }

  function leaveField(field: Field, key: string): boolean {
    const [firstResult] = key === "ArrowDown" && field === fieldNamed("Search") ? rowsNear(field) : [];
    focusRow(firstResult);
    if (key === "Escape") {
      field.blur();
      focus.restore();
    }
    return !!firstResult;
  }

  const screens = Object.values(destinations)
    .filter((destination) => destination !== destinations.more)
    .map(({ label, icon, href }) => ({ label, icon, onPress: () => goTo(href) }));

  const plainKeys: Record<string, (() => void) | undefined> = {
    n: () => goToField("Add a task", "/"),
    "/": () => goToField("Search", "/search"),
    e: edit,
    g: () => void openMenu("Go to", screens),
    "?": () => setShowsKeys(true),
    Escape: escape,
  };

  useKeyDown(({ key, command, field, isHeld }: KeyPress) => {
    if (command) return key === "a" && !field && selectAll();
    if (field) return leaveField(field, key);
    if (["j", "k", "ArrowDown", "ArrowUp"].includes(key)) return enterList();
    if (!isHeld) plainKeys[key]?.();
    return key in plainKeys;
  });

  return showsKeys && <KeyList onClose={() => setShowsKeys(false)} />;
}

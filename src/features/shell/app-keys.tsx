import { router, useSegments } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { goBack } from "@/components/navigation/go-back";
import { focusRow, rowAround, rowsNear, shownElement } from "@/components/task-row/row-focus";
import { useSelection } from "@/components/lists/selection";
import { useCommand } from "@/components/commands/use-command";
import { useMenu } from "@/ui";
import { destinations } from "./destinations";
import { KeyList } from "./key-list";
import { useKeyDown, type KeyPress } from "./use-key-down";

const WAIT_FRAMES = 90;

/** Focuses something that a screen is about to show. */
function focusWhenShown(
  find: () => HTMLElement | undefined,
  focus = (found: HTMLElement) => found.focus(),
  frames = WAIT_FRAMES,
): void {
  const found = find();
  if (found) focus(found);
  else if (frames > 0) requestAnimationFrame(() => focusWhenShown(find, focus, frames - 1));
}

function goToField(label: string, address: string): void {
  const find = () => shownElement(`:is(input, textarea)[aria-label="${label}"]`);
  if (!find()) router.navigate(address);
  focusWhenShown(find);
}

/** The keys that work anywhere in the web app. Those of a row are in components/row-keys. */
export function AppKeys() {
  const { undo, redo } = useCommand();
  const openMenu = useMenu();
  const selection = useSelection();
  const [first] = useSegments();
  const [showsKeys, setShowsKeys] = useState(false);
  const lastTask = useRef<string | undefined>(undefined);

  useEffect(() => {
    const remember = ({ target }: FocusEvent) => {
      const row = rowAround(target as Element);
      if (row?.closest("main")) lastTask.current = row.dataset.task;
    };
    document.addEventListener("focusin", remember);
    return () => document.removeEventListener("focusin", remember);
  }, []);

  const lastRow = () => rowsNear(null).find((row) => row.dataset.task === lastTask.current);

  function enterList(): void {
    const rows = rowsNear(document.activeElement);
    const top = rows[0]?.closest("[role=list]")?.parentElement?.getBoundingClientRect().top ?? 0;
    const last = lastRow();
    focusRow(last && rows.includes(last) ? last : rows.find((row) => row.getBoundingClientRect().top >= top - 1));
  }

  function escape(): void {
    if (selection.ids.size > 0) return selection.clear();
    if (first === undefined || first === "(tabs)") return;
    goBack();
    focusWhenShown(lastRow, focusRow);
  }

  const screens = Object.values(destinations)
    .filter((destination) => destination !== destinations.more)
    .map(({ label, icon, href }) => ({ label, icon, onPress: () => router.navigate(href) }));

  const plainKeys: Record<string, (() => void) | undefined> = {
    n: () => goToField("Add a task", "/"),
    "/": () => goToField("Search", "/search"),
    e: () => shownElement('[aria-label="Task text"]')?.focus(),
    g: () => void openMenu("Go to", screens),
    "?": () => setShowsKeys(true),
    j: enterList,
    k: enterList,
    ArrowDown: enterList,
    ArrowUp: enterList,
    Escape: escape,
  };

  useKeyDown(({ key, shift, command, field }: KeyPress) => {
    // In a field that holds text, undo belongs to the text.
    if (command && (key === "z" || key === "y") && !field?.value) {
      void (shift || key === "y" ? redo() : undo());
      return true;
    }
    if (field && key === "Escape") field.blur();
    const action = field || command ? undefined : plainKeys[key];
    // With no rows to go to, the arrows scroll the page as usual.
    if (!action || (action === enterList && rowsNear(document.activeElement).length === 0)) return false;
    action();
    return true;
  });

  return showsKeys && <KeyList onClose={() => setShowsKeys(false)} />;
}

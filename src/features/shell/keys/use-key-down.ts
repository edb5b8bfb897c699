import { useEffect, useEffectEvent } from "react";
import { keyOf } from "@/components/lists/key-of";

export type Field = HTMLInputElement | HTMLTextAreaElement;

export interface KeyPress {
  /** Letters are in lower case. */
  key: string;
  shift: boolean;
  /** Ctrl, or ⌘. */
  command: boolean;
  /** The field that has the focus, if one does. */
  field: Field | null;
  /** The key is repeating. Nothing that changes tasks should repeat with it. */
  isHeld: boolean;
}

/** Hears the keys that nothing nearer has used, while no dialog is open. The handler returns true if it used one. */
export function useKeyDown(handle: (press: KeyPress) => boolean): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.defaultPrevented || event.isComposing || document.querySelector("[aria-modal]")) return;
    // AltGr, which some keyboards need for "/" or "?", arrives as Ctrl and Alt together.
    const altGraph = event.getModifierState("AltGraph");
    if (event.altKey && !altGraph) return;
    const field = (event.target as Element).closest<HTMLInputElement>("input, textarea, select");
    const command = (event.ctrlKey || event.metaKey) && !altGraph;
    if (handle({ key: keyOf(event), shift: event.shiftKey, command, field, isHeld: event.repeat }))
      event.preventDefault();
  });

  useEffect(() => {
    if (process.env.EXPO_OS !== "web") return;
    // On React's own root, this runs after its handlers, and also for the keys that a field keeps from rising further.
    const root = document.getElementById("root");
    const outsideRoot = (event: KeyboardEvent) => !root?.contains(event.target as Node) && onKeyDown(event);
    const insideRoot = (event: KeyboardEvent) => onKeyDown(event);
    root?.addEventListener("keydown", insideRoot);
    document.addEventListener("keydown", outsideRoot);
    return () => {
      root?.removeEventListener("keydown", insideRoot);
      document.removeEventListener("keydown", outsideRoot);
    };
  }, []);
}

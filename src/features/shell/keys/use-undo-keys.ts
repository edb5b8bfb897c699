import { useEffect, useRef } from "react";
import { useCommand } from "@/components/commands/use-command";
import { useKeyDown, type Field } from "./use-key-down";

/** Ctrl+Z and redo. In a field they belong to the text, unless there is none and the person did not just remove it. */
export function useUndoKeys(): void {
  const { undo, redo } = useCommand();
  const emptiedByHand = useRef<Field | null>(null);

  useEffect(() => {
    const note = ({ target }: Event) => {
      emptiedByHand.current = (target as Field).value === "" ? (target as Field) : null;
    };
    addEventListener("input", note, true);
    return () => removeEventListener("input", note, true);
  }, []);

  useKeyDown(({ key, shift, command, field, isHeld }) => {
    if (!command || (key !== "z" && key !== "y")) return false;
    if (field && (field.value !== "" || field === emptiedByHand.current)) return false;
    if (!isHeld) void (shift || key === "y" ? redo() : undo());
    return true;
  });
}

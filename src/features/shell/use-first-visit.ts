import { useLayoutEffect, useRef, useState } from "react";
import { firstVisit, returnToQuickAdd } from "@/runtime/first-visit";
import type { Startup } from "@/runtime/use-startup";
import { focusField } from "./keys/focus-field";

/**
 * Takes over from a first visit's plain quick-add, between two keys. Gives all that was typed there, for a start that
 * did not succeed.
 */
export function useFirstVisit(stage: Startup["stage"]): string {
  const [typed, setTyped] = useState("");
  // Held until this tab has the database, since the tab that has it now writes to the same draft.
  const halfTyped = useRef("");

  useLayoutEffect(() => {
    if (stage === "opening") return;
    const field = firstVisit.closeField();
    if (field) halfTyped.current = field.text;
    if (stage !== "ready")
      return setTyped([...firstVisit.entries().map(({ text }) => text), halfTyped.current].join("\n").trim());
    firstVisit.end();
    if (halfTyped.current) returnToQuickAdd(halfTyped.current);
    halfTyped.current = "";
    if (field?.selection) focusField("Add a task", field.selection);
  }, [stage]);
  return typed;
}

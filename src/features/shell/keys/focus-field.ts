import { shownElements } from "@/components/task-row/row-focus";
import type { Selection } from "@/runtime/first-visit";
import type { Field } from "./use-key-down";

const WAIT_FRAMES = 90;

export function fieldNamed(label: string): Field | undefined {
  return shownElements(`:is(input, textarea)[aria-label="${label}"]`)[0] as Field | undefined;
}

/**
 * Puts the caret in a field, by default at the end. If its screen is only about to show, what is typed meanwhile is
 * kept for it. `leaving` is a field of the same name that it will replace.
 */
export function focusField(label: string, selection?: Selection, leaving?: Field): void {
  const wanted = () => (fieldNamed(label) === leaving ? undefined : fieldNamed(label));
  let typed = "";
  let frame = 0;

  function finish(field: Field | undefined): void {
    removeEventListener("keydown", keepKey, true);
    cancelAnimationFrame(frame);
    if (!field) return;
    field.focus();
    const [start, end] = selection ?? [field.value.length, field.value.length];
    field.setSelectionRange(start, end);
    // The one way to type that both React and the field's own undo hear of.
    if (typed !== "") document.execCommand("insertText", false, typed);
  }

  function keepKey(event: KeyboardEvent): void {
    event.stopPropagation();
    const field = wanted();
    if (field) return finish(field);
    if (event.ctrlKey || event.metaKey) return;
    if (event.key.length === 1) typed += event.key;
    event.preventDefault();
  }

  function look(framesLeft: number): void {
    const field = wanted();
    if (field || framesLeft === 0) finish(field);
    else frame = requestAnimationFrame(() => look(framesLeft - 1));
  }

  addEventListener("keydown", keepKey, true);
  look(WAIT_FRAMES);
}

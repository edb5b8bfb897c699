import type { FirstVisit, Selection } from "./first-visit.types";
import { forgetEntry, noteOpened, readEntries } from "./stored";

const shownField = () => document.querySelector<HTMLTextAreaElement>("#first-visit textarea");

export const firstVisit: FirstVisit = {
  onTyping(callback) {
    const field = shownField();
    if (!field) return;
    if (field.value !== "" || readEntries().length > 0) callback();
    else field.addEventListener("input", callback, { once: true });
  },
  closeField() {
    const field = shownField();
    if (!field) return null;
    const selection: Selection | null =
      document.activeElement === field ? [field.selectionStart, field.selectionEnd] : null;
    field.closest("#first-visit")?.remove();
    return { text: field.value, selection };
  },
  end: noteOpened,
  entries: readEntries,
  forget: forgetEntry,
};

import { loadCalendar } from "@/core/domain/dates/load-calendar";
import { firstVisit } from "@/platform/first-visit/first-visit";

import { QUICK_ADD_DRAFT, readDraft, writeDraft } from "./use-draft";

export { firstVisit };
export type { EarlyEntry, Selection } from "@/platform/first-visit/first-visit.types";

// The date reader then arrives with SQLite, and not after it.
firstVisit.onTyping(() => void loadCalendar().catch(() => undefined));

/** Puts text in the Task List's quick-add, above whatever else is there. */
export function returnToQuickAdd(text: string): void {
  const draft = readDraft(QUICK_ADD_DRAFT);
  if (text.trim() !== "" && text !== draft) writeDraft(QUICK_ADD_DRAFT, draft === "" ? text : `${text}\n${draft}`);
}

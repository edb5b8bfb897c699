import { useRef, useState } from "react";
import { readDraft, useDraft, writeDraft } from "@/runtime/use-draft";
import { type Draft, draftKey, LAST_EDITED_KEY, NO_DRAFT, parseDraft, serialise } from "./draft";

export interface TaskDraft {
  draft: Draft;
  /** For a save or an undo, which outlasts the render that began it, and even the screen. */
  latest(): Draft;
  write(draft: Draft): void;
}

/** An editor's own draft also has what is no edit yet, such as a space at the end. It yields to another editor's. */
const newer = (own: Draft, stored: string): Draft => (serialise(own) === stored ? own : parseDraft(stored));

/** A task's draft, shared by all of its editors: one that was closed may still be saving when the next opens. */
export function useTaskDraft(id: string): TaskDraft {
  const key = draftKey(id);
  const [stored, store] = useDraft(key);
  const [own, setOwn] = useState(NO_DRAFT);
  const written = useRef(own);
  return {
    draft: newer(own, stored),
    latest: () => newer(written.current, readDraft(key)),
    write(draft) {
      const text = serialise(draft);
      written.current = draft;
      setOwn(draft);
      store(text);
      if (text !== "") writeDraft(LAST_EDITED_KEY, id);
    },
  };
}

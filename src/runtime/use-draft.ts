import { useEffect, useState } from "react";
import { drafts } from "@/platform/storage/drafts";

const emptyFields = new Set<() => void>();

/** Forgets every draft, also those in fields that are mounted. */
export async function clearDrafts(): Promise<void> {
  await drafts.clear();
  for (const empty of emptyFields) empty();
}

/**
 * State for half-typed text that outlasts a reload, an update and a move to another tab. It forgets text that is
 * only `prefilled`, which nobody typed.
 */
export function useDraft(key: string, prefilled = ""): [text: string, setText: (text: string) => void] {
  const [draft, setDraft] = useState(() => ({ key, text: drafts.read(key) ?? "" }));
  useEffect(() => {
    const empty = () => setDraft({ key, text: "" });
    emptyFields.add(empty);
    return () => void emptyFields.delete(empty);
  }, [key]);
  const setText = (text: string) => {
    drafts.write(key, text.trim() === prefilled.trim() ? null : text);
    setDraft({ key, text });
  };
  return [draft.key === key ? draft.text : (drafts.read(key) ?? ""), setText];
}

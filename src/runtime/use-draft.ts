import { useState } from "react";
import { drafts } from "@/platform/storage/drafts";
import { useStore } from "@/use-store";

export { QUICK_ADD_DRAFT } from "@/platform/storage/drafts.types";

/** Every field with the same key shows this one text, which holds even if it cannot be stored. */
const texts = new Map<string, string>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function readDraft(key: string): string {
  const text = texts.get(key) ?? drafts.read(key) ?? "";
  texts.set(key, text);
  return text;
}

export function writeDraft(key: string, text: string): void {
  if (text === readDraft(key)) return;
  texts.set(key, text);
  drafts.write(key, text || null);
  for (const listener of listeners) listener();
}

/** Forgets every draft, also those in fields that are mounted. */
export async function clearDrafts(): Promise<void> {
  await drafts.clear();
  texts.clear();
  for (const listener of listeners) listener();
}

/**
 * State for half-typed text that outlasts a reload, an update and a move to another tab. It forgets text that is
 * only `prefilled`, which nobody typed.
 */
export function useDraft(key: string, prefilled = ""): [text: string, setText: (text: string) => void] {
  const typed = useStore(subscribe, () => readDraft(key));
  const [untyped, setUntyped] = useState("");
  const setText = (text: string) => {
    const isTyped = text.trim() !== "" && text.trim() !== prefilled.trim();
    setUntyped(isTyped ? "" : text);
    writeDraft(key, isTyped ? text : "");
  };
  return [typed || untyped, setText];
}

// Beside a list, the editor can hold an unsaved edit of the very task that is ticked there.
import { useEffect, useEffectEvent } from "react";
import type { Task } from "@/core/domain/records/records";

const editors = new Set<(ids: readonly string[]) => Promise<unknown>>();

/** Saves what is typed on these tasks or their subtasks, so that a repeat's next occurrence is copied with it. */
export function saveOpenEdits(ids: readonly string[]): Promise<unknown> {
  return Promise.all([...editors].map((saveIfAmong) => saveIfAmong(ids)));
}

export function useOpenEdit({ id, parentId }: Task, save: () => Promise<unknown>): void {
  // A subtask may lie at any depth under one of them.
  const saveIfAmong = useEffectEvent(
    async (ids: readonly string[]) => (parentId !== null || ids.includes(id)) && save(),
  );
  useEffect(() => {
    const editor = (ids: readonly string[]) => saveIfAmong(ids);
    editors.add(editor);
    return () => void editors.delete(editor);
  }, []);
}

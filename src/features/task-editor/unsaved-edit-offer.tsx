import { router } from "expo-router";
import { useOnLaunch } from "@/runtime/use-on-launch";
import { useOpenTaskId } from "@/components/navigation/use-open-task";
import { useWorkspace } from "@/runtime/provider";
import { readDraft, writeDraft } from "@/runtime/use-draft";
import { type ToastAction, useToast } from "@/ui";
import { draftKey, LAST_EDITED_KEY, parseDraft, unsavedFields } from "./draft";

export const unsavedToastKey = (id: string): string => `unsaved-edit ${id}`;

export function openTaskAction(id: string): ToastAction {
  return { label: "Open task", onPress: () => router.navigate({ pathname: "/task/[id]", params: { id } }) };
}

/** At start, points to an edit that was under way when the app was last closed. */
export function UnsavedEditOffer() {
  const workspace = useWorkspace();
  const toast = useToast();
  const openId = useOpenTaskId();

  async function offer(): Promise<void> {
    const id = readDraft(LAST_EDITED_KEY);
    const stored = readDraft(draftKey(id));
    if (stored === "" || id === openId) return;
    const [task] = await workspace.read((db) => db.get("task", [id]));
    if (!task || unsavedFields(parseDraft(stored), task).length === 0) return writeDraft(draftKey(id), "");
    const options = { key: unsavedToastKey(id), duration: Infinity, actions: [openTaskAction(id)] };
    toast.show("You were editing a task, and that edit is not saved yet.", options);
  }
  // If the task cannot be read now, its draft still waits in the editor.
  useOnLaunch(() => void offer().catch(() => undefined));
  return null;
}

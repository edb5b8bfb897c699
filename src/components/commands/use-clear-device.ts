import { type OnlyHere, onlyHereQuery } from "@/core";
import { countOf } from "@/core/domain/text/wording";
import { removeCachedExports } from "@/runtime/device-files";
import { useServices } from "@/runtime/provider";
import { clearDrafts } from "@/runtime/use-draft";
import { useDialog, useToast } from "@/ui";

import { useCommand } from "./use-command";

function warningOf({ tasks, unsentChanges }: OnlyHere): string {
  if (unsentChanges === 0) return "Everything has been sent, and your account keeps its tasks.";
  if (unsentChanges === null)
    return tasks === 0
      ? ""
      : `This device is not syncing, so it may have the only copy of its ${countOf(tasks, "task")}, or changes that have not been sent. To keep them, export first.`;
  const have = unsentChanges === 1 ? "has" : "have";
  return `${countOf(unsentChanges, "change")} ${have} not been sent to your account, and will be lost.`;
}

/** Asks, and then removes every task, draft and backup from this device. */
export function useClearDevice(): () => Promise<void> {
  const { workspace, clearDevice } = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const { explain } = useCommand();

  async function askAndClear(): Promise<void> {
    const warning = warningOf(await workspace.read(onlyHereQuery.run));
    const isSure = await dialog.confirm({
      title: "Remove everything from this device?",
      message:
        `${warning}\n\nTasks, Recently deleted, history, drafts and backups are erased here. This cannot be undone.`.trim(),
      confirmLabel: "Remove everything",
      destructive: true,
    });
    if (!isSure) return;
    await clearDevice();
    await clearDrafts();
    removeCachedExports();
    toast.show("Everything was removed from this device.");
  }

  return () => askAndClear().catch((error: unknown) => void toast.error(explain(error)));
}

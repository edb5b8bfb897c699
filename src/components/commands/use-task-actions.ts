import CheckCheck from "lucide-react-native/icons/check-check";
import Check from "lucide-react-native/icons/check";
import { dayOf } from "@/core/domain/dates/due";
import { countOf } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { haptics, useDialog } from "@/ui";
import {
  completeTasks,
  countOpenSubtasks,
  deleteTasks,
  didTo,
  type OpenSubtasks,
  planForToday,
  removeFromToday,
  reopenedInWords,
  reopenTask,
  restoreTasks,
  skipOccurrence,
  snoozedInWords,
  snoozeTasks,
  withNextDues,
} from "@/core";
import { saveOpenEdits } from "./open-edits";
import { useCommand } from "./use-command";
import { useSnoozePicker } from "./use-snooze-picker";

/** Each asks what it needs to, reports with a toast that offers Undo, and resolves to whether it was done. */
export interface TaskActions {
  complete(ids: readonly string[]): Promise<boolean>;
  reopen(id: string): Promise<boolean>;
  plan(ids: readonly string[]): Promise<boolean>;
  unplan(ids: readonly string[]): Promise<boolean>;
  snooze(ids: readonly string[]): Promise<boolean>;
  wake(ids: readonly string[]): Promise<boolean>;
  skip(id: string): Promise<boolean>;
  remove(ids: readonly string[]): Promise<boolean>;
  restore(ids: readonly string[]): Promise<boolean>;
}

export function useTaskActions(): TaskActions {
  const workspace = useWorkspace();
  const dialog = useDialog();
  const { run } = useCommand();
  const pickSnooze = useSnoozePicker();
  const today = (): string => dayOf(workspace.now());

  async function askAboutSubtasks(ids: readonly string[]): Promise<OpenSubtasks | null> {
    const open = await countOpenSubtasks(workspace, ids).catch(() => 0);
    if (open === 0) return "keep";
    return dialog.choose<OpenSubtasks>({
      title: `Complete ${countOf(open, "open subtask")} too?`,
      message: "Subtasks that stay open move to your task list.",
      options: [
        { label: "Complete all", icon: CheckCheck, value: "complete" },
        { label: ids.length === 1 ? "Only this task" : "Only the selected tasks", icon: Check, value: "keep" },
      ],
    });
  }

  return {
    async complete(ids) {
      const openSubtasks = await askAboutSubtasks(ids);
      if (openSubtasks === null) return false;
      await saveOpenEdits(ids);
      const done = await run(completeTasks(workspace, ids, openSubtasks), ({ count, nextDues }) =>
        count > 0 ? withNextDues(didTo(count, "Completed"), nextDues, today()) : null,
      );
      if (done) haptics.success();
      return !!done;
    },
    reopen: async (id) => !!(await run(reopenTask(workspace, id), (reopened) => reopenedInWords(reopened, today()))),
    plan: async (ids) =>
      !!(await run(planForToday(workspace, ids), ({ count }) => `${didTo(count, "Added")} to Today`)),
    unplan: async (ids) =>
      !!(await run(removeFromToday(workspace, ids), ({ count, stillDue }) => ({
        message: count === 0 ? "Still in Today" : `${didTo(count, "Removed")} from Today`,
        detail: stillDue > 0 ? "A task that is due stays until it is rescheduled or snoozed" : undefined,
      }))),
    async snooze(ids) {
      const until = await pickSnooze();
      if (until === null) return false;
      return !!(await run(snoozeTasks(workspace, ids, until), snoozedInWords(ids.length, until, today())));
    },
    wake: async (ids) => !!(await run(snoozeTasks(workspace, ids, null), snoozedInWords(ids.length, null, today()))),
    skip: async (id) =>
      !!(await run(skipOccurrence(workspace, id), ({ nextDue }) => withNextDues("Skipped", [nextDue], today()))),
    async remove(ids) {
      const confirmed = await dialog.confirm({
        title: ids.length === 1 ? "Delete this task?" : `Delete ${countOf(ids.length, "task")}?`,
        message: "Any subtasks go too. You can restore them from Recently deleted for 30 days.",
        confirmLabel: "Delete",
        destructive: true,
      });
      return confirmed && !!(await run(deleteTasks(workspace, ids), ({ count }) => didTo(count, "Deleted")));
    },
    restore: async (ids) => !!(await run(restoreTasks(workspace, ids), ({ count }) => didTo(count, "Restored"))),
  };
}

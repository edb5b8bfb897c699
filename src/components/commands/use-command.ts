import { Refusal } from "@/core/domain/refusal";
import { countOf, shortened } from "@/core/domain/text/wording";
import { reportError } from "@/runtime/monitoring";
import { useWorkspace } from "@/runtime/provider";
import { useToast, type ToastAction, type Toaster } from "@/ui";
import type { Entry, Outcome, Reverted, Workspace } from "@/core";

/** What a toast says of a command that worked. Undo is added to its actions. Null says nothing. */
export type Report =
  string | { message: string; detail?: string; actions?: readonly ToastAction[]; duration?: number } | null;

export interface Commands {
  /** Waits for a command, and shows its report or its error. Resolves to undefined if it failed. */
  run<Result extends Outcome | null>(
    command: Promise<Result>,
    report?: Report | ((result: Result) => Report),
  ): Promise<Result | undefined>;
  announce(outcome: Outcome | null, report: Report): void;
  /** The words for a failed command, for a form that shows them beside its field. It also reports the error. */
  explain(error: unknown): string;
  undo(entry?: Entry): Promise<void>;
  redo(): Promise<void>;
}

export function useCommand(): Commands {
  return commandsOf(useWorkspace(), useToast());
}

// Outside the hook: the compiler gives up on functions that call each other, and every row would then render anew.
function commandsOf(workspace: Workspace, toast: Toaster): Commands {
  function explain(error: unknown): string {
    reportError(error, "command");
    const isForPeople = error instanceof Refusal || (error instanceof Error && error.name === "StorageError");
    return isForPeople ? error.message : "Something went wrong, and nothing was changed. Please try again.";
  }

  function showReverted(reverted: Reverted | null, verb: "Undone" | "Redone", back: ToastAction): void {
    if (!reverted) return toast.show(`Nothing to ${verb === "Undone" ? "undo" : "redo"}`);
    const left = reverted.skipped > 0 ? `. ${countOf(reverted.skipped, "later change")} kept.` : "";
    const task = reverted.task === undefined ? "" : ` “${shortened(reverted.task)}”`;
    toast.show(`${verb}: ${reverted.label.toLowerCase()}${task}${left}`, { actions: [back] });
  }

  const fail = (error: unknown): undefined => void toast.error(explain(error));

  function undo(entry?: Entry): Promise<void> {
    const back = { label: "Redo", onPress: () => void redo() };
    return workspace.undo(entry).then((reverted) => showReverted(reverted, "Undone", back), fail);
  }

  function redo(): Promise<void> {
    const back = { label: "Undo", onPress: () => void undo() };
    return workspace.redo().then((reverted) => showReverted(reverted, "Redone", back), fail);
  }

  function announce(outcome: Outcome | null, report: Report): void {
    if (report === null) return;
    const { message, detail, duration, actions = [] } = typeof report === "string" ? { message: report } : report;
    const entry = outcome?.entry;
    toast.show(message, {
      detail,
      duration,
      actions: entry ? [...actions, { label: "Undo", onPress: () => void undo(entry) }] : actions,
    });
  }

  return {
    run: (command, report = null) =>
      command.then((result) => {
        announce(result, typeof report === "function" ? report(result) : report);
        return result;
      }, fail),
    announce,
    explain,
    undo,
    redo,
  };
}

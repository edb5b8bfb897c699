import { useEffect, useRef, useState } from "react";
import { useOpenEdit } from "@/components/commands/open-edits";
import { useCommand } from "@/components/commands/use-command";
import { useKeywordLimit } from "@/components/commands/use-keyword-limit";
import { type DateOffer, useTypedDates } from "@/components/quick-add/use-typed-dates";
import type { Task } from "@/core/domain/records/records";
import { ordinal } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { useToast } from "@/ui";
import type { TaskEdit } from "@/core";
import * as drafts from "./draft";
import { type Errors, errorsIn, saveDraft } from "./save-draft";
import { openTaskAction, unsavedToastKey } from "./unsaved-edit-offer";
import { useOnLeave } from "./use-on-leave";
import { useTaskDraft } from "./use-task-draft";

export interface TaskForm {
  values: drafts.Values;
  errors: Errors;
  hasUnsaved: boolean;
  /** A date newly typed into the title. Saving moves it out of there. */
  dateOffer: DateOffer | undefined;
  change(edit: TaskEdit): void;
  /** Changes and saves at once, as a picker does. */
  commit(edit: TaskEdit): void;
  /** Gives whether everything is saved. */
  save(): Promise<boolean>;
  /** Gives the function that brings the edit back, and its editor with it. */
  discard(): () => void;
}

/** Every keystroke goes to a draft, which lasts until it is saved or discarded. `reload` reads the task again. */
export function useTaskForm(task: Task, reload: () => Promise<unknown>): TaskForm {
  const workspace = useWorkspace();
  const toast = useToast();
  const { announce, explain } = useCommand();
  const limit = useKeywordLimit();
  const { draft, latest, write } = useTaskDraft(task.id);
  const [errors, setErrors] = useState(() => errorsIn(draft, explain));
  const saving = useRef<Promise<unknown>>(Promise.resolve());
  const toastKey = unsavedToastKey(task.id);
  const values = drafts.valuesOf(draft, task);
  const readsDates = task.status === "open" && task.deletedAt === null;
  const typedDates = useTypedDates(readsDates && values.text !== task.text ? [values.text] : [], false, task);

  function change(edit: TaskEdit): void {
    write(drafts.withEdit(latest(), task, edit));
    setErrors((current) => Object.fromEntries(Object.entries(current).filter(([field]) => !(field in edit))));
  }

  /** A date from the picker wins, and the words then stay. */
  function takeTypedDate(): void {
    const unsaved = drafts.only(latest().typed, drafts.unsavedFields(latest(), task));
    if (!readsDates || unsaved.text === undefined || "dueAt" in unsaved) return;
    const read = typedDates.taskOf(unsaved.text);
    if (read.dueAt) change(read);
  }

  async function saveNow(): Promise<string | undefined> {
    if (drafts.serialise(latest()) === "") return void setErrors({});
    const attempt = await saveDraft(workspace, task.id, latest(), explain);
    // Until the task is read again, a field that let go of its edit would show the old value.
    await reload();
    write(drafts.withSaved(latest(), attempt.saved));
    setErrors(attempt.errors);
    if (attempt.outcome) {
      toast.dismiss(toastKey);
      const { position } = attempt.outcome;
      const detail = position === null ? undefined : `It ranks by its keywords again, and is now ${ordinal(position)}`;
      announce(attempt.outcome, { message: "Changes saved", detail });
      limit.offer(attempt.outcome.untracked);
    }
    return Object.values(attempt.errors)[0];
  }

  /** One save at a time. Gives why something is still unsaved. */
  function save(): Promise<string | undefined> {
    takeTypedDate();
    const problem = saving.current.then(saveNow);
    saving.current = problem;
    return problem;
  }

  useEffect(() => toast.dismiss(toastKey), [toast, toastKey]);
  useOpenEdit(task, save);
  useOnLeave(async () => {
    const problem = await save();
    if (problem)
      toast.error(`Your edit is not saved yet. ${problem}`, { key: toastKey, actions: [openTaskAction(task.id)] });
  });

  return {
    values,
    dateOffer: typedDates.offers[0],
    errors,
    hasUnsaved: drafts.unsavedFields(draft, task).length > 0,
    change,
    commit: (edit) => {
      change(edit);
      void save();
    },
    save: async () => (await save()) === undefined,
    discard: () => {
      const discarded = latest();
      write(drafts.NO_DRAFT);
      setErrors({});
      toast.dismiss(toastKey);
      return () => {
        write(drafts.withRestored(latest(), discarded));
        openTaskAction(task.id).onPress();
      };
    },
  };
}

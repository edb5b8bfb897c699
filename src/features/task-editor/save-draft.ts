import { Refusal } from "@/core/domain/refusal";
import { checkedNotes, checkedText } from "@/core/domain/records/task-input";
import { type Edited, editTask, type Outcome, type TaskEdit, type Workspace } from "@/core";
import { type Draft, type Field, fieldsOf, only, unsavedFields } from "./draft";

/** `form` is for a failure that belongs to no field. */
export type Errors = Partial<Record<Field | "form", string>>;

export interface Attempt {
  /** The entries that the task now holds. */
  saved: TaskEdit;
  errors: Errors;
  outcome?: Outcome<Edited>;
}

type Explain = (error: unknown) => string;

/** Why the text of a draft from an earlier visit could not be saved. */
export function errorsIn({ typed }: Draft, explain: Explain): Errors {
  const errors: Errors = {};
  for (const [field, check] of [
    ["text", checkedText],
    ["notes", checkedNotes],
  ] as const) {
    try {
      if (typed[field] !== undefined) check(typed[field]);
    } catch (error) {
      errors[field] = explain(error);
    }
  }
  return errors;
}

/** Saves each field that can be saved, so that one bad field does not hold back the others. It never throws. */
export async function saveDraft(workspace: Workspace, id: string, draft: Draft, explain: Explain): Promise<Attempt> {
  const errors: Errors = {};
  const accepted = (fields: Field[]): Field[] => fields.filter((field) => !errors[field]);

  async function attempt(): Promise<Attempt> {
    const [task] = await workspace.read((db) => db.get("task", [id]));
    const fields = task ? accepted(unsavedFields(draft, task)) : [];
    const saved = only(draft.typed, accepted(fieldsOf(draft.typed)));
    if (fields.length === 0) return { saved, errors };
    // Saving would bring the task back, which is for the person to decide.
    if (task?.deletedAt !== null) throw new Refusal("The task has been deleted. Restore it to keep your edit.");
    try {
      return { saved, errors, outcome: await editTask(workspace, id, only(draft.typed, fields), draft.loaded) };
    } catch (error) {
      const refused = fields.find((field) => error instanceof Refusal && error.field === field);
      if (!refused) throw error;
      errors[refused] = explain(error);
      return attempt();
    }
  }

  return attempt().catch((error) => ({ saved: {}, errors: { ...errors, form: explain(error) } }));
}

import type { Task } from "@/core/domain/records/records";
import { sameValue } from "@/core/domain/merge/stamps";
import type { TaskEdit } from "@/core";

export type Values = Required<TaskEdit>;
export type Field = keyof Values;

/** What was entered in the form, and what each of those fields held when the person began on it. */
export interface Draft {
  typed: TaskEdit;
  loaded: TaskEdit;
}

export const NO_DRAFT: Draft = { typed: {}, loaded: {} };

export const draftKey = (id: string): string => `task.${id}`;
/** Holds the id of the task that was typed in last. */
export const LAST_EDITED_KEY = "task-last-edited";

export const fieldsOf = (edit: TaskEdit): Field[] => Object.keys(edit) as Field[];

export function only(edit: TaskEdit, fields: readonly Field[]): TaskEdit {
  return Object.fromEntries(fields.map((field) => [field, edit[field]]));
}

/** Saving trims the text, so spaces at its ends are no edit. */
function agree(field: Field, a: TaskEdit, b: TaskEdit): boolean {
  return field === "text" ? a.text?.trim() === b.text?.trim() : sameValue(a[field], b[field]);
}

function editedFields({ typed, loaded }: Draft): Field[] {
  return fieldsOf(typed).filter((field) => !agree(field, typed, loaded));
}

export function unsavedFields(draft: Draft, task: Task): Field[] {
  return editedFields(draft).filter((field) => !agree(field, draft.typed, task));
}

/** The form follows the task in every field that holds no unsaved edit. */
export function valuesOf(draft: Draft, task: Task): Values {
  const unsaved = unsavedFields(draft, task);
  const own = fieldsOf(draft.typed).filter((field) => unsaved.includes(field) || agree(field, draft.typed, task));
  return { ...task, ...only(draft.typed, own) };
}

export function withEdit(draft: Draft, task: Task, edit: TaskEdit): Draft {
  const unsaved = unsavedFields(draft, task);
  const begun = fieldsOf(edit).filter((field) => !unsaved.includes(field));
  return { typed: { ...draft.typed, ...edit }, loaded: { ...draft.loaded, ...only(task, begun) } };
}

/** What was typed while the save ran stays unsaved. */
export function withSaved(draft: Draft, saved: TaskEdit): Draft {
  return { ...draft, loaded: { ...draft.loaded, ...saved } };
}

/** What has been typed since the discard is newer, and stays. */
export function withRestored(draft: Draft, { typed, loaded }: Draft): Draft {
  const since = editedFields(draft);
  return { typed: { ...typed, ...only(draft.typed, since) }, loaded: { ...loaded, ...only(draft.loaded, since) } };
}

export function serialise(draft: Draft): string {
  const fields = editedFields(draft);
  if (fields.length === 0) return "";
  return JSON.stringify({ typed: only(draft.typed, fields), loaded: only(draft.loaded, fields) } satisfies Draft);
}

export function parseDraft(stored: string): Draft {
  return stored === "" ? NO_DRAFT : (JSON.parse(stored) as Draft);
}

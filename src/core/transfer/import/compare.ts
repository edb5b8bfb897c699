// How a record of a file differs from a task that is here, and what that most likely means.
import { dayOf, isPlainDate } from "@/core/domain/dates/due";
import { normalRule } from "@/core/domain/dates/repeat/rule";
import { editStamp, stampName } from "@/core/domain/merge/stamps";
import type { Task } from "@/core/domain/records/records";

import { priorityOf } from "../priority";
import { withoutNotionLinks } from "./formats/notion";
import type { Incoming } from "./prepare";

/** `update` changes the task here, `add` makes another, and `keep` leaves the record out. */
export type Decision = "update" | "add" | "keep";

const COMPARED = ["text", "notes", "status", "dueAt", "repeat", "manualBias"] as const;
export type ComparedField = (typeof COMPARED)[number];
type Compared = Pick<Task, ComparedField>;

const LABEL = /(?:^|\s)(?:[@#]|\+(?=\p{L}))\S+/gu;
const LABELLED_LINE = /^([^:\n]{1,60}): (.*)$/;
const DERIVED_ID = /^[\da-f]{24}$/;

/** A task's text without its keywords and tags, which the choices of a preview can change. */
export const bareTitle = (text: string): string => text.replace(LABEL, "").replace(/\s+/g, " ").trim().toLowerCase();
const labelsOf = (text: string): string[] =>
  (text.match(LABEL) ?? []).map((label) => label.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ""));
const hasOtherLabel = (text: string, other: string): boolean =>
  labelsOf(text).some((label) => !labelsOf(other).includes(label));

/** A field in the precision that other apps' files keep. Empty if it has its default. */
function valueOf(task: Compared, field: ComparedField): string {
  const { dueAt, repeat } = task;
  switch (field) {
    case "text":
      return [bareTitle(task.text), ...labelsOf(task.text).sort()].join("\n");
    case "notes":
      return task.notes.trim();
    case "status":
      return task.status;
    case "dueAt":
      return dueAt === null || isPlainDate(dueAt) ? (dueAt ?? "") : dueAt.slice(0, "2027-03-10T09:00".length);
    case "repeat":
      return repeat && task.status === "open" ? `${normalRule(repeat.rule)} ${repeat.from}` : "";
    case "manualBias":
      return priorityOf(task.manualBias).replace("none", "");
  }
}

/** Equal for a record and a task that say the same. Priority is left out, since every drag changes it. */
export const fingerprintOf = (task: Compared): string =>
  COMPARED.map((field) => (field === "manualBias" ? "" : valueOf(task, field))).join("\n");

const isEdited = (task: Task, field: ComparedField): boolean => editStamp(task, stampName(field)) > 0;

/** Whether both have a line such as "Client: …" in their notes, with different values. */
export function notesContradict(record: Compared, task: Compared): boolean {
  const lines = withoutNotionLinks(task.notes).split("\n");
  const labels = new Set(lines.map((line) => LABELLED_LINE.exec(line)?.[1]));
  return record.notes.split("\n").some((line) => {
    const label = LABELLED_LINE.exec(line)?.[1];
    return label !== undefined && !/^(?:Status|Progress)$/.test(label) && labels.has(label) && !lines.includes(line);
  });
}

export interface Difference {
  /** What an update would write. */
  fields: ComparedField[];
  suggested: Decision;
}

/** Null if the record adds nothing. `isSameTask` if an id links the two, and not only their title. */
export function compare(record: Incoming, task: Task, isSameTask: boolean): Difference | null {
  // What was changed here since an import differs from the file as a matter of course. Renaming a keyword counts too.
  const isExpected = (field: ComparedField): boolean =>
    isSameTask
      ? isEdited(task, field) ||
        (field === "text" && "text" in task.stamps && bareTitle(record.text) === bareTitle(task.text))
      : field === "manualBias" && isEdited(task, field);
  const differing = COMPARED.filter(
    (field) => record[field] !== task[field] && !isExpected(field) && valueOf(record, field) !== valueOf(task, field),
  ).filter((field) => field !== "repeat" || record.status === task.status);
  if (differing.length === 0) return null;

  // These need not mean a change: the file may have no such column, or be older than the tick here.
  const isInconclusive = (field: ComparedField): boolean =>
    valueOf(record, field) === "" ||
    (field === "text" && bareTitle(record.text) === bareTitle(task.text) && !hasOtherLabel(record.text, task.text)) ||
    (field === "status" && isEdited(task, field)) ||
    (field === "dueAt" && isSameTask && record.origin?.isDueRelative === true);
  const changed = differing.filter((field) => !isInconclusive(field));
  const isAnother = !isSameTask && looksLikeAnother(record, task, changed);
  return {
    fields: changed.length > 0 ? changed : differing,
    suggested: isAnother ? "add" : changed.length > 0 ? "update" : "keep",
  };
}

/** Where an update would overwrite what a person wrote here, adding is the choice that loses nothing. */
function looksLikeAnother(record: Incoming, task: Task, changed: readonly ComparedField[]): boolean {
  if (changed.some((field) => isEdited(task, field))) return true;
  if (record.origin?.hasCreationDate)
    return dayOf(record.createdAt) !== dayOf(task.createdAt) || notesContradict(record, task);
  const isShared = (field: ComparedField): boolean =>
    valueOf(task, field) !== "" && valueOf(task, field) === valueOf(record, field);
  return (
    notesContradict(record, task) ||
    (hasOtherLabel(record.text, task.text) && hasOtherLabel(task.text, record.text)) ||
    (task.status === "done" &&
      record.status === "open" &&
      !isShared("dueAt") &&
      (changed.includes("dueAt") || !isShared("notes"))) ||
    (task.status === "done" && changed.includes("dueAt")) ||
    (!DERIVED_ID.test(task.id) && changed.some((field) => field !== "status" && valueOf(task, field) !== ""))
  );
}

import type { ActivityEvent, Keyword, SavedView, Tag, Task, TextCopy } from "./records";

/** Updraft's own files, for writing and for reading. docs/import-and-export.md describes them. */
export const FORMAT_NAME = "updraft";
export const FORMAT_VERSION = 1;
/** Follows a task's id in iCalendar, so that our import knows its own tasks again. */
export const OWN_UID_SUFFIX = "@updraft";

/** A `time` is an Instant that is written in ISO form. An `exact` number keeps all 17 digits. */
export type FieldType = "text" | "number" | "exact" | "boolean" | "time" | "json";

type SyncBookkeeping = "stamps" | "pending" | "rev" | "base" | "extra";
/** A field that is added to a record fails to compile until it is exported too. */
type Fields<R> = Record<Exclude<keyof R, SyncBookkeeping>, FieldType>;

const DATED = { createdAt: "time", updatedAt: "time", deletedAt: "time" } as const;

/** The fields of each kind of record, in the order in which both are written. */
export const EXPORTED = {
  task: {
    id: "text",
    text: "text",
    notes: "text",
    status: "text",
    dueAt: "text",
    snoozedUntil: "time",
    completedAt: "time",
    parentId: "text",
    repeat: "json",
    manualBias: "number",
    sortKey: "exact",
    movedAt: "time",
    ...DATED,
  } satisfies Fields<Task>,
  keyword: { id: "text", name: "text", elevation: "number", tracked: "boolean", ...DATED } satisfies Fields<Keyword>,
  tag: { id: "text", name: "text", ...DATED } satisfies Fields<Tag>,
  taskKeyword: { taskId: "text", keywordId: "text" },
  taskTag: { taskId: "text", tagId: "text" },
  savedView: { id: "text", name: "text", filter: "json", position: "number", ...DATED } satisfies Fields<SavedView>,
  textCopy: { id: "text", taskId: "text", field: "text", value: "text", ...DATED } satisfies Fields<TextCopy>,
  // An event is never edited, and one that an undo withdrew is left out.
  activityEvent: {
    id: "text",
    type: "text",
    taskId: "text",
    at: "time",
    localHour: "number",
    weekday: "number",
    detail: "json",
  } satisfies Fields<Omit<ActivityEvent, "updatedAt" | "deletedAt">>,
} as const satisfies Record<string, Record<string, FieldType>>;

export type RecordKind = keyof typeof EXPORTED;
export const RECORD_KINDS = Object.keys(EXPORTED) as RecordKind[];

export const JSON_ARRAYS = {
  task: "tasks",
  keyword: "keywords",
  tag: "tags",
  taskKeyword: "taskKeywords",
  taskTag: "taskTags",
  savedView: "savedViews",
  textCopy: "textCopies",
  activityEvent: "activityEvents",
} as const satisfies Record<RecordKind, string>;

export const CSV_COLUMNS = ["kind", ...new Set(Object.values(EXPORTED).flatMap((fields) => Object.keys(fields)))];

/** A spreadsheet runs a cell that starts with one of these, so the CSV puts an apostrophe before it. */
export const FORMULA_STARTS = "=+-@\t\r＝＋－＠";
/** Looked past at the start of a cell: some spreadsheets trim spaces, and a typed apostrophe must stay apart from ours. */
export const FORMULA_PADDING = "' \n";

/** The text of a CSV cell as it was typed. */
export function unescapeFormula(cell: string): string {
  if (!cell.startsWith("'")) return cell;
  const first = [...cell].find((character) => !FORMULA_PADDING.includes(character));
  return first !== undefined && FORMULA_STARTS.includes(first) ? cell.slice(1) : cell;
}

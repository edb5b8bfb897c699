import { RECORDS } from "./declaration";
import { type Field, id, object } from "./field-types";
import { byEachTable, FIELDS, type Table } from "./records";

/** Updraft's own files, for writing and for reading. docs/import-and-export.md describes them. */
export const FORMAT_NAME = "updraft";
export const FORMAT_VERSION = 1;
/** Follows a task's id in iCalendar, so that our import knows its own tasks again. */
export const OWN_UID_SUFFIX = "@updraft";

export type RecordKind = Table | "taskKeyword" | "taskTag";

/** The fields of each kind of record, in the order in which both are written. */
export const EXPORTED: Record<RecordKind, ReadonlyMap<string, Field>> = {
  // With its stamps, a restored record merges as the exported one would have.
  ...byEachTable((table) => new Map([...FIELDS[table], ["stamps", object(2048, (stamps) => stamps)]])),
  // An event is never edited, and one that an undo withdrew is left out.
  activityEvent: new Map(Object.entries<Field>({ id, ...RECORDS.activityEvent.fields })),
  taskKeyword: new Map(Object.entries({ taskId: id, keywordId: id })),
  taskTag: new Map(Object.entries({ taskId: id, tagId: id })),
};

export const RECORD_KINDS = Object.keys(EXPORTED) as RecordKind[];

export const JSON_ARRAYS: Record<RecordKind, string> = {
  ...byEachTable((table) => RECORDS[table].plural),
  taskKeyword: "taskKeywords",
  taskTag: "taskTags",
};

/** A spreadsheet's formulas name columns by their place, so these keep theirs and any others follow. */
const FIRST_COLUMNS =
  "kind,id,text,notes,status,dueAt,snoozedUntil,completedAt,parentId,repeat,manualBias,sortKey,movedAt,createdAt,updatedAt," +
  "deletedAt,name,elevation,tracked,taskId,keywordId,tagId,filter,position,field,value,type,at,localHour,weekday,detail";

export const CSV_COLUMNS = [
  ...new Set([...FIRST_COLUMNS.split(","), ...Object.values(EXPORTED).flatMap((fields) => [...fields.keys()])]),
];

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

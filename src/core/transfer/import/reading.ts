// How a file was read, and how a person corrects that. Both are plain data, so any front end can show and send them.
import type { Field } from "./table/fields";

/** The kinds that one text can be mistaken for. */
export const TEXT_KINDS = {
  table: "Table",
  list: "List or checklist",
  todoTxt: "todo.txt",
  taskPaper: "TaskPaper",
} as const;
export type TextKind = keyof typeof TEXT_KINDS;

/** `appExport` is a file that names its app by its structure. `skipped` is one that is left out. */
export type FileKind = TextKind | "appExport" | "skipped";

/** Which number is the highest priority. */
export type PriorityOrder = "smallest" | "largest";

export interface Column {
  /** As written, or "Column B" if it has none. */
  heading: string;
  /** Its first value. */
  example: string;
  field: Field;
}

export interface TableReading {
  hasHeadings: boolean;
  columns: Column[];
  /** Null unless priorities are numbers. */
  highestPriority: PriorityOrder | null;
  /** The statuses that only the person can tell the meaning of, such as "Shipped". The commonest come first. */
  statuses: { word: string; isDone: boolean }[];
  /** The index of a column whose dates may be the due dates that the table lacks. */
  unusedDates: number | null;
  /** The index of a column whose ticks may be the status that the table lacks. */
  unusedTicks: number | null;
}

export interface FileReading {
  name: string;
  isSheet: boolean;
  kind: FileKind;
  /** What it can be read as, each with its name. */
  kinds: { kind: FileKind; name: string }[];
  /** Nothing in the file says where its tasks are, so the person should check. */
  isGuess: boolean;
  /** Why it is skipped, unless the person chose that. */
  skipReason: string | null;
  table: TableReading | null;
}

/** Whatever is left out is detected. */
export interface Correction {
  kind?: FileKind;
  hasHeadings?: boolean;
  /** By the column's index. */
  fields?: Record<number, Field>;
  highestPriority?: PriorityOrder;
  /** The statuses that also mean done, in either case. */
  doneWords?: string[];
}

/** By the file's index in the preview's `files`. */
export type Corrections = Record<number, Correction>;

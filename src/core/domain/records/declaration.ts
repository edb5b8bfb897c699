// Every synced record, declared once. Types, columns, defaults, limits, the wire form, export, restore and the server's
// checks all follow from this. docs/architecture.md says how to add a field.
import {
  boolean,
  choice,
  due,
  exactNumber,
  type Field,
  id,
  name,
  nullable,
  number,
  object,
  text,
  time,
  whole,
} from "./field-types";
import { usableDetail, usableFilter, usableRepeat, usableTodayPlace } from "./values";

export interface Declaration {
  /** Names the array in a JSON export and, in snake case, the server's table. */
  plural: string;
  /** For messages. */
  noun: string;
  /** Besides `id`, `updatedAt` and `deletedAt`. */
  fields: Record<string, Field>;
}

const KB = 1024;
const notes = text(0, 5000);

export const RECORDS = {
  task: {
    plural: "tasks",
    noun: "Task",
    fields: {
      text: text(1, 500),
      notes: { ...notes, default: "" },
      status: { ...choice("open", "done"), default: "open" },
      dueAt: nullable(due),
      snoozedUntil: nullable(time),
      completedAt: { ...nullable(time), stamp: "status" },
      parentId: nullable(id),
      repeat: nullable(object(2 * KB, usableRepeat)),
      manualBias: { ...number(), default: 0, stamp: "rank", maxInFile: 1e6 },
      sortKey: { ...exactNumber, stamp: "rank", maxInFile: 1e15 },
      /** When the person last put this task in a place of their choice. */
      movedAt: { ...nullable(time), stamp: "rank" },
      /** When the person chose Do today. */
      plannedAt: nullable(time),
      todayPlace: nullable(object(KB, usableTodayPlace)),
      /** When the person last turned it down as a suggestion. */
      dismissedAt: nullable(time),
      /** Minutes before the due date, up to a year, at which a further reminder rings. */
      remindBefore: nullable(whole(1, 365 * 24 * 60)),
      createdAt: time,
    },
  },
  /** A keyword's id is its name, so two offline devices that type the same word make the same record. */
  keyword: {
    plural: "keywords",
    noun: "Keyword",
    fields: {
      name,
      elevation: { ...number(0, 10), default: 5 },
      tracked: { ...boolean, default: true },
      /** Whether it folds its tasks away, while it is untracked. Null until the person has decided. */
      parks: nullable(boolean),
      createdAt: time,
    },
  },
  /** A tag's id is its name, as a keyword's is. */
  tag: { plural: "tags", noun: "Tag", fields: { name, createdAt: time } },
  savedView: {
    plural: "savedViews",
    noun: "Saved view",
    fields: {
      name: text(1, 60),
      filter: object(16 * KB, usableFilter),
      position: { ...number(), default: 0, maxInFile: 1e15 },
      createdAt: time,
    },
  },
  /** Events hold no task text, and outlive their task. An undo withdraws its events by deleting them. */
  activityEvent: {
    plural: "activityEvents",
    noun: "History event",
    fields: {
      type: choice("created", "completed", "reopened", "moved", "snoozed", "deleted", "restored", "elevation"),
      taskId: nullable(id),
      at: time,
      localHour: whole(0, 23),
      /** 0 is Sunday. */
      weekday: whole(0, 6),
      detail: nullable(object(16 * KB, usableDetail)),
    },
  },
  /** Text or notes that lost a clash, kept so that the person can restore them. */
  textCopy: {
    plural: "textCopies",
    noun: "Text copy",
    fields: { taskId: id, field: choice("text", "notes"), value: notes, createdAt: time },
  },
} satisfies Record<string, Declaration>;

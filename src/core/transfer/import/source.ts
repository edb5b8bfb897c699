import type { Due, Instant, Repeat } from "@/core/domain/records/records";

import { BIAS } from "../priority";
import { DateReader, dueOf, instantOf, type WrittenDate } from "./input/dates";
import { importedRule } from "./input/rules";
import type { ImportFile, Input } from "./input/text";
import { type Zone, zoneFinder } from "./input/zones";
import type { Job } from "../job";
import type { FileReading } from "./reading";
import { MAX_TASKS, tooManyTasks } from "./refusals";

/** The ways in which other apps group tasks. Each becomes keywords or tags as a whole. */
export type Group = "Projects" | "Lists" | "Folders" | "Sections" | "Contexts" | "Labels" | "Tags" | "Categories";

/** What a task's id is derived from. */
export interface IdParts {
  code: string;
  uid: string;
  identity: string;
  title: string;
}

/** A task from another app: the one shape that every reader gives. */
export interface Item {
  source: Source;
  /** Its row, line or place in the file. */
  place: number;
  /** The other app's lasting id for it, if it has one. */
  uid: string;
  /** What tells it from other tasks where there is no such id. It is text as written, so every device derives the same id. */
  identity: string;
  /** Stands in for the title in the id. It is set where the id covers the whole record, so that an equal id means no change. */
  idTitle: string | null;
  /** How version 0.1.0 identified it, if that differs. */
  releasedId: IdParts | null;
  /** The id by which its subtasks refer to it. */
  ref: string;
  /** The parent, or its `ref`. */
  parent: Item | string | null;
  title: string;
  notes: string[];
  labels: [group: Group, name: string][];
  isDone: boolean;
  createdAt: Instant | null;
  completedAt: Instant | null;
  dueAt: Due | null;
  /** Its due date depends on when and where the file is read, as "4 Jan" and "tomorrow" do. */
  isDueRelative: boolean;
  hiddenUntil: Instant | null;
  repeat: Repeat | null;
  /** In minutes. */
  remindBefore: number | null;
  bias: number;
}

export interface Format {
  name: string;
  /** Starts the ids of its tasks, so it must never change. */
  code: string;
  /** What `place` counts. */
  unit: "Row" | "Line" | "Task";
  /** The groups that are written inside titles, by the character that starts them. */
  inline?: Record<string, Group>;
  /** Whether a parent may be in another file. */
  spansFiles?: boolean;
}

export interface Warning {
  file: string;
  /** Such as "Row 12". Empty if it concerns the whole file. */
  place: string;
  message: string;
}

/** A record of a file that becomes no task. */
export interface Omission {
  file: string;
  place: string;
  /** What it is, in the singular, such as "deleted task". */
  kind: string;
  /** The start of its text. */
  text: string;
}

const QUOTED_LENGTH = 40;

export const quoted = (text: string): string =>
  `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;

/** One file as it is being read, and what a reader has found in it. */
export class Source implements Input {
  format: Format = { name: "", code: "", unit: "Row" };
  readonly items: Item[] = [];
  readonly warnings: (Warning & { order: number })[] = [];
  readonly omissions: Omission[] = [];
  /** How many records went into the notes of another. */
  comments = 0;
  readonly reading: FileReading;
  readonly dates: DateReader;
  readonly zoneNamed = zoneFinder();
  private readonly rules = new Map<string, string | null>();

  constructor(
    readonly file: ImportFile,
    readonly job: Job,
    readonly now: Instant,
    dayFirst: boolean,
    readonly onRead: (bytes: number) => void,
  ) {
    this.dates = new DateReader(dayFirst, now);
    const { name, sheet } = file;
    this.reading = {
      name,
      isSheet: !!sheet,
      kind: "appExport",
      kinds: [],
      isGuess: false,
      skipReason: null,
      table: null,
    };
  }

  add(place: number, title: string): Item {
    if (this.items.length >= MAX_TASKS) throw tooManyTasks();
    const item: Item = {
      source: this,
      place,
      uid: "",
      identity: "",
      idTitle: null,
      releasedId: null,
      ref: "",
      parent: null,
      title,
      notes: [],
      labels: [],
      isDone: false,
      createdAt: null,
      completedAt: null,
      dueAt: null,
      isDueRelative: false,
      hiddenUntil: null,
      repeat: null,
      remindBefore: null,
      bias: BIAS.none,
    };
    this.items.push(item);
    return item;
  }

  warn(order: number, message: string, unit: string = this.format.unit): void {
    this.warnings.push({ file: this.file.name, place: `${unit} ${order}`, message, order });
  }

  leaveOut(kind: string, order?: number, text = "", unit: string = this.format.unit): void {
    const place = order === undefined ? "" : `${unit} ${order}`;
    this.omissions.push({ file: this.file.name, place, kind, text: text && quoted(text) });
  }

  /** Leaves out a record that may have been meant as a task, with a warning. */
  reject(order: number, kind: string, message: string, unit?: string): void {
    this.leaveOut(kind, order, "", unit);
    this.warn(order, message, unit);
  }

  /** Adds a record to the notes of a task, and so to what its id covers. */
  addComment(item: Item, text: string): void {
    this.comments++;
    item.identity += `\n${text}`;
    note(item, "", text);
  }

  /** Leaves out the whole file. */
  skip(skipReason: string | null): void {
    this.items.length = this.warnings.length = this.omissions.length = this.comments = 0;
    this.dates.ambiguous = null;
    Object.assign(this.reading, { kind: "skipped", skipReason, isGuess: false, table: null });
  }

  /** Warns of a value that could not be used, and keeps it in the notes. */
  unreadable(item: Item, field: string, text: string): null {
    this.warn(item.place, `${field} ${quoted(text)} could not be read, and goes into the notes.`);
    note(item, field, text);
    return null;
  }

  date(item: Item, field: string, text: string): WrittenDate | null {
    return text === "" ? null : (this.dates.read(text) ?? this.unreadable(item, field, text));
  }

  due(item: Item, field: string, text: string, zone?: Zone | null): Due | null {
    const date = this.date(item, field, text);
    item.isDueRelative ||= date !== null && !/^\d{4}|[a-z].*\d{4}/i.test(text);
    return date && dueOf(date, zone);
  }

  time(item: Item, field: string, text: string, zone?: Zone | null): Instant | null {
    const date = this.date(item, field, text);
    return date && instantOf(date, zone);
  }

  /** `rule` is in the form of RFC 5545, and `written` is how the file put it. */
  repeat(item: Item, rule: string, from: Repeat["from"] = "due", written = rule): Repeat | null {
    if (written === "") return null;
    if (!this.rules.has(rule)) this.rules.set(rule, importedRule(rule));
    const normal = this.rules.get(rule);
    return normal ? { rule: normal, from } : this.unreadable(item, "Repeat", written);
  }
}

/** Adds a value that has no field here to the notes. */
export function note(item: Item, field: string, value: string): void {
  if (value !== "") item.notes.push(field === "" ? value : `${field}: ${value}`);
}

export function label(item: Item, group: Group, names: readonly string[]): void {
  for (const name of names) {
    if (name.trim() === "") continue;
    const added: Item["labels"][number] = [group, name.trim()];
    // Most tasks have a label or two, and a push would leave room for 16 more in each.
    if (item.labels.length < 4) item.labels = item.labels.concat([added]);
    else item.labels.push(added);
  }
}

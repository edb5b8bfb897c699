import type { Due, Instant, Repeat } from "@/core/domain/records/records";
import { normalRule } from "@/core/domain/dates/repeat/rule";
import type { IncomingFile } from "@/core/ports/picker";

import { BIAS } from "../priority";
import { DateReader, dueOf, instantOf, type WrittenDate } from "./input/dates";
import type { Input } from "./input/text";
import { type Zone, zoneFinder } from "./input/zones";
import type { Job } from "../job";
import { MAX_TASKS, tooManyTasks } from "./refusals";

/** The ways in which other apps group tasks. Each becomes keywords or tags as a whole. */
export type Group = "Projects" | "Lists" | "Folders" | "Sections" | "Contexts" | "Labels" | "Tags" | "Categories";

/** A task from another app: the one shape that every reader gives. */
export interface Item {
  source: Source;
  /** Its row, line or place in the file. */
  place: number;
  /** The other app's lasting id for it, if it has one. */
  uid: string;
  /** What tells it from other tasks where there is no such id. Only text of the file, so no device reads it otherwise. */
  identity: string;
  /** What its subtasks call it. */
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
  hiddenUntil: Instant | null;
  repeat: Repeat | null;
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

const QUOTED_LENGTH = 40;

export const quoted = (text: string): string =>
  `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;

/** One file as it is being read, and what a reader has found in it. */
export class Source implements Input {
  format: Format = { name: "", code: "", unit: "Row" };
  readonly items: Item[] = [];
  readonly warnings: (Warning & { order: number })[] = [];
  /** How many records of each kind are no tasks to bring, by their name in the singular. */
  readonly leftOut = new Map<string, number>();
  readonly dates: DateReader;
  readonly zoneNamed = zoneFinder();
  private readonly rules = new Map<string, string | null>();

  constructor(
    readonly file: IncomingFile,
    readonly job: Job,
    readonly now: Instant,
    dayFirst: boolean,
    readonly onRead: (bytes: number) => void,
  ) {
    this.dates = new DateReader(dayFirst, now);
  }

  add(place: number, title: string): Item {
    if (this.items.length >= MAX_TASKS) throw tooManyTasks();
    const item: Item = {
      source: this,
      place,
      uid: "",
      identity: "",
      ref: "",
      parent: null,
      title,
      notes: [],
      labels: [],
      isDone: false,
      createdAt: null,
      completedAt: null,
      dueAt: null,
      hiddenUntil: null,
      repeat: null,
      bias: BIAS.none,
    };
    this.items.push(item);
    return item;
  }

  warn(order: number, message: string, unit: string = this.format.unit): void {
    this.warnings.push({ file: this.file.name, place: `${unit} ${order}`, message, order });
  }

  leaveOut(kind: string): void {
    this.leftOut.set(kind, (this.leftOut.get(kind) ?? 0) + 1);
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
    return date && dueOf(date, zone);
  }

  time(item: Item, field: string, text: string, zone?: Zone | null): Instant | null {
    const date = this.date(item, field, text);
    return date && instantOf(date, zone);
  }

  /** `rule` is in the form of RFC 5545, and `written` is how the file put it. */
  repeat(item: Item, rule: string, from: Repeat["from"] = "due", written = rule): Repeat | null {
    if (written === "") return null;
    if (!this.rules.has(rule)) this.rules.set(rule, normalRule(rule));
    const normal = this.rules.get(rule);
    return normal ? { rule: normal, from } : this.unreadable(item, "Repeat", written);
  }
}

/** Keeps what has no field here. */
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

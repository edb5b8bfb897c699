/** Milliseconds since 1970. Records use ISO strings only on the wire and in exports. */
export type Instant = number;

/** An ISO instant in UTC, or a plain date (`2027-03-15`) that means that day in every time zone. */
export type Due = string;

export type Json = string | number | boolean | null | Json[] | { [key: string]: Json };
export type JsonObject = Record<string, Json>;

/** What every record carries so that it can sync. */
export interface Synced {
  id: string;
  /** Rises with every write, and is never earlier than one of the record's stamps. */
  updatedAt: Instant;
  deletedAt: Instant | null;
  /** When each field, or set of fields, was last edited. A field that is as it was created has no stamp. */
  stamps: Record<string, Instant>;
  /** Changed here since the server last confirmed it. */
  pending: boolean;
  /** The server's revision that this record is based on. */
  rev: string | null;
  /** What sync remembers of that revision, to tell a clash. */
  base: JsonObject | null;
  /** Fields from a newer version of the app, carried along untouched. */
  extra: JsonObject | null;
}

export type Repeat = {
  /** An RFC 5545 recurrence rule, without the `RRULE:` prefix. */
  rule: string;
  from: "due" | "completion";
  /** The snooze that the repeat gave this occurrence. It is no person's snooze, so its end is not announced. */
  wakesAt?: Instant;
};

export interface Task extends Synced {
  parentId: string | null;
  text: string;
  notes: string;
  status: "open" | "done";
  dueAt: Due | null;
  snoozedUntil: Instant | null;
  repeat: Repeat | null;
  manualBias: number;
  sortKey: number;
  /** When the person last put this task in a place of their choice. */
  movedAt: Instant | null;
  createdAt: Instant;
  completedAt: Instant | null;
}

/** A keyword's id is its name, so two offline devices that type the same word make the same record. */
export interface Keyword extends Synced {
  name: string;
  elevation: number;
  tracked: boolean;
  createdAt: Instant;
}

/** A tag's id is its name, as a keyword's is. */
export interface Tag extends Synced {
  name: string;
  createdAt: Instant;
}

export type StatusChip = "open" | "snoozed" | "done";
export type DueRange = "any" | "overdue" | "today" | "week" | "none";

/** Words, keywords and tags must all match. Any one status matches, and no status means every status. */
export type Filter = {
  query: string;
  keywordIds: string[];
  tagIds: string[];
  status: StatusChip[];
  due: DueRange;
};

export interface SavedView extends Synced {
  name: string;
  filter: Filter;
  position: number;
  createdAt: Instant;
}

export type EventType =
  "created" | "completed" | "reopened" | "moved" | "snoozed" | "deleted" | "restored" | "elevation";

/** Events hold no task text, and outlive their task. An undo withdraws its events by deleting them. */
export interface ActivityEvent extends Synced {
  type: EventType;
  taskId: string | null;
  at: Instant;
  localHour: number;
  /** 0 is Sunday. */
  weekday: number;
  detail: JsonObject | null;
}

/** Text or notes that lost a clash, kept so that the person can restore them. */
export interface TextCopy extends Synced {
  taskId: string;
  field: "text" | "notes";
  value: string;
  createdAt: Instant;
}

export interface Records {
  task: Task;
  keyword: Keyword;
  tag: Tag;
  savedView: SavedView;
  activityEvent: ActivityEvent;
  textCopy: TextCopy;
}

export type Table = keyof Records;

/** The fields of a record that an edit can set. */
export type Patch<R extends Synced> = Partial<Omit<R, Exclude<keyof Synced, "deletedAt">>>;

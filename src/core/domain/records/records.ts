import { RECORDS } from "./declaration";
import { type Field, id, nullable, time, type ValueOf } from "./field-types";
import type { Instant, JsonObject } from "./values";

export type * from "./values";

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
  /** From a newer version of the app, carried along as it came: unknown fields, and unknown values of known ones. */
  extra: JsonObject | null;
}

export type Table = keyof typeof RECORDS;

type Declared<T extends Table> = (typeof RECORDS)[T]["fields"];
type Values<Fields> = { [Name in keyof Fields]: ValueOf<Fields[Name]> };

export type Records = { [T in Table]: Synced & Values<Declared<T>> };

export type Task = Records["task"];
export type Keyword = Records["keyword"];
export type Tag = Records["tag"];
export type SavedView = Records["savedView"];
export type ActivityEvent = Records["activityEvent"];
export type TextCopy = Records["textCopy"];
export type EventType = ActivityEvent["type"];

/** The fields of a record that an edit can set. */
export type Patch<R extends Synced> = Partial<Omit<R, Exclude<keyof Synced, "deletedAt">>>;

export const TABLES = Object.keys(RECORDS) as Table[];

export const isTable = (name: string): name is Table => (TABLES as string[]).includes(name);

export function byEachTable<Value>(make: (table: Table) => Value): Record<Table, Value> {
  return Object.fromEntries(TABLES.map((table) => [table, make(table)])) as Record<Table, Value>;
}

/** All fields of each table but for sync's bookkeeping. The first is `id`. */
export const FIELDS = byEachTable<ReadonlyMap<string, Field>>(
  (table) =>
    new Map(Object.entries<Field>({ id, ...RECORDS[table].fields, updatedAt: time, deletedAt: nullable(time) })),
);

type WithDefault<Fields> = {
  [Name in keyof Fields as Fields[Name] extends { default: unknown } ? Name : never]: Fields[Name];
};

export const DEFAULTS = byEachTable((table) => {
  const fields = Object.entries<Field>(RECORDS[table].fields).filter(([, field]) => field.default !== undefined);
  return Object.fromEntries(fields.map(([name, field]) => [name, field.default]));
}) as { [T in Table]: Values<WithDefault<Declared<T>>> };

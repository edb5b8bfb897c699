// A record as JSON for other devices. Whatever a newer version wrote survives the way in and out again.
import { parseIsoInstant } from "../dates/iso-instant";
import { type Base, sameValue, stampName } from "../merge/stamps";
import type { Field } from "./field-types";
import { FIELDS, type Records, type Synced, type Table } from "./records";
import { isDue, isJsonObject, type Json, type JsonObject } from "./values";

/** Parts of a row that are no fields. */
const ENVELOPE = new Set(["table", "rev", "purged", "stamps"]);

/** A server checks only the fields that it knows, so every value's type is checked here. Undefined if it is unusable. */
function readValue(field: Field, value: Json): Json | undefined {
  switch (field.type) {
    case "text":
    case "name":
      return typeof value === "string" ? value : undefined;
    case "choice":
      return field.choices.find((choice) => choice === value);
    case "number":
    case "exact":
    case "whole":
      return typeof value === "number" ? value : undefined;
    case "boolean":
      return typeof value === "boolean" ? value : undefined;
    case "time":
      return typeof value === "string" ? parseIsoInstant(value) : undefined;
    case "due":
      return typeof value === "string" && isDue(value) ? value : undefined;
    case "object":
      return isJsonObject(value) ? field.usable(value) : undefined;
  }
}

function readStamps(given: Json | undefined): Synced["stamps"] {
  const stamps: Synced["stamps"] = {};
  if (isJsonObject(given)) for (const name in given) stamps[name] = typeof given[name] === "number" ? given[name] : 0;
  return stamps;
}

/** The record is as the server has it: not pending, and based on `rev`. */
export function fromWire<T extends Table>(table: T, row: JsonObject, rev: string | null): Records[T] {
  const record: Record<string, unknown> = { stamps: readStamps(row.stamps), pending: false, rev, base: null };
  const unknown: [string, Json | undefined][] = [];
  FIELDS[table].forEach((field, name) => {
    const given = row[name] ?? null;
    const usable = given === null ? undefined : readValue(field, given);
    record[name] = usable ?? (field.default === undefined ? given : field.default);
    const isUnderstood = field.type === "object" ? sameValue(usable, given) : usable !== undefined;
    if (given !== null && !isUnderstood) unknown.push([name, given]);
  });
  for (const name in row) if (!FIELDS[table].has(name) && !ENVELOPE.has(name)) unknown.push([name, row[name]]);
  record.extra = unknown.length === 0 ? null : Object.fromEntries(unknown);
  return record as unknown as Records[T];
}

/**
 * A field that nobody has set is left out. One that was set back to its default is spelled out, because a server keeps
 * the stored value of a newer field that a row leaves out.
 */
export function toWire(table: Table, record: Synced): JsonObject {
  const { stamps, extra } = record;
  // Undoing a restore takes away the stamps that it brought.
  const syncedStamps = (record.base as Base | null)?.stamps ?? stamps;
  const wasSet = (name: string): boolean => name in stamps || name in syncedStamps;
  const row: JsonObject = Object.keys(stamps).length === 0 ? {} : { stamps };
  FIELDS[table].forEach((field, name) => {
    const value = record[name as keyof Synced];
    if (value === field.default && !wasSet(stampName(name))) return;
    row[name] = field.type === "time" && value !== null ? new Date(value as number).toISOString() : value;
  });
  return extra ? { ...row, ...extra } : row;
}

/** Takes into a record's fields whatever in its `extra` this version has come to understand. It is no edit. */
export function withExtraAdopted<T extends Table>(table: T, record: Records[T]): Records[T] {
  return { ...fromWire(table, toWire(table, record), record.rev), pending: record.pending, base: record.base };
}

// Our own files are input like any other. Each check gives the value to store, or undefined if there is none.
import { parseIsoInstant } from "@/core/domain/dates/iso-instant";
import { parseRule } from "@/core/domain/dates/repeat/rule";
import { editStampName, sameValue, stampName } from "@/core/domain/merge/stamps";
import type { Field } from "@/core/domain/records/field-types";
import {
  byEachTable,
  FIELDS,
  type Instant,
  type JsonObject,
  type Synced,
  type Table,
} from "@/core/domain/records/records";
import { characterCount, MAX_TEXT, storable } from "@/core/domain/records/task-input";
import { isJsonObject } from "@/core/domain/records/values";
import { namesIn } from "@/core/domain/text/tokens";

import { columnName } from "../input/csv";
import { type DateReader, dueOf, instantOf } from "../input/dates";
import { isYes } from "../input/json";

export type Check = (value: unknown, dates: DateReader) => unknown;

const MAX_OBJECT_DEPTH = 16;

export const isBlank = (value: unknown): boolean => value == null || value === "";

const orElse =
  (check: Check, fallback: unknown): Check =>
  (value, dates) =>
    isBlank(value) ? fallback : check(value, dates);

function text(limit: number, mayBeBlank = false): (value: unknown) => string | undefined {
  return (value) => {
    if (typeof value !== "string" && typeof value !== "number") return undefined;
    const clean = storable(String(value));
    const fits = clean.length <= limit || characterCount(clean) <= limit;
    return fits && (mayBeBlank || clean.trim() !== "") ? clean : undefined;
  };
}

/** A spreadsheet may have given it a decimal comma. */
function number(lowest: number, highest: number, isWhole = false): Check {
  return (value) => {
    const typed =
      typeof value === "string" &&
      value.normalize("NFKC").trim().replace(/^'/, "").replace(",", ".").replace("\u2212", "-");
    const read = typed ? Number(typed) : value;
    const fits = typeof read === "number" && read >= lowest && read <= highest;
    return fits && (!isWhole || Number.isInteger(read)) ? read : undefined;
  };
}

function oneOf(choices: readonly string[]): Check {
  return (value) => {
    if (typeof value !== "string") return undefined;
    return choices.includes(value) ? value : choices.find((one) => one === columnName(value));
  };
}

const time: Check = (value, dates) => {
  if (typeof value !== "string") return undefined;
  const asWritten = parseIsoInstant(value);
  if (asWritten !== undefined && asWritten > 0) return asWritten;
  const date = dates.read(value);
  // We write UTC, which a spreadsheet shows without saying so.
  return date ? instantOf({ ...date, offset: date.offset ?? 0 }) : undefined;
};

const due: Check = (value, dates) => {
  const date = typeof value === "string" ? dates.read(value) : null;
  return date ? dueOf(date, () => 0) : undefined;
};

const name: Check = (value) => {
  const given = text(MAX_TEXT)(value)?.trim();
  const [read] = namesIn(`#${given ?? ""}`).tag;
  return read === given?.toLowerCase().normalize("NFC") ? read : undefined;
};

const yesOrNo: Check = (value) =>
  isYes(value)
    ? true
    : /^(?:false|no|n|0|falsch|faux|falso)$/i.test(text(10)(value) ?? "") || value === false
      ? false
      : undefined;

function isStorable(value: unknown, depth = 0): boolean {
  if (typeof value === "string") return storable(value) === value;
  if (typeof value === "number") return Number.isFinite(value);
  if (typeof value !== "object" || value === null) return true;
  return (
    depth < MAX_OBJECT_DEPTH &&
    Object.entries(value).every(([key, part]) => isStorable(key) && isStorable(part, depth + 1))
  );
}

/** In a CSV an object comes as text. */
function parsed(given: unknown): unknown {
  try {
    return typeof given === "string" && given !== "" ? JSON.parse(given) : given;
  } catch {
    return undefined;
  }
}

function object(given: unknown, maxBytes: number): JsonObject | undefined {
  const value = parsed(given);
  if (!isJsonObject(value) || !isStorable(value)) return undefined;
  const json = JSON.stringify(value);
  const fits = json.length * 3 <= maxBytes || new TextEncoder().encode(json).length <= maxBytes;
  return fits ? (value as JsonObject) : undefined;
}

/** Sync carries along a rule that this version cannot follow, but in a file it is a mistake to report. */
function hasUnreadableRule({ rule }: JsonObject): boolean {
  return typeof rule === "string" && (/[^ -~]|["\\]/.test(rule) || !parseRule(rule));
}

function checkOf(field: Field): Check {
  switch (field.type) {
    case "text":
      return text(field.max, field.min === 0);
    case "choice":
      return oneOf(field.choices);
    case "number":
    case "exact":
    case "whole": {
      const { min, max, maxInFile = Infinity } = field;
      return number(Math.max(min, -maxInFile), Math.min(max, maxInFile), field.type === "whole");
    }
    case "object":
      return (value) => {
        const given = object(value, field.maxBytes);
        return given && sameValue(field.usable(given), given) && !hasUnreadableRule(given) ? given : undefined;
      };
    default:
      return { name, time, due, boolean: yesOrNo }[field.type];
  }
}

/** The fields of each table, each with its check. */
export const CHECKS = byEachTable((table) =>
  [...FIELDS[table]].map(([fieldName, field]): [string, Check] => {
    // A record with no time of its last change takes that of its creation, and a task its sort key from that.
    const fallback = fieldName === "updatedAt" || fieldName === "sortKey" ? null : field.default;
    return [fieldName, fallback === undefined ? checkOf(field) : orElse(checkOf(field), fallback)];
  }),
);

const STAMP_NAMES = byEachTable(
  (table) => new Set([...FIELDS[table].keys()].map(stampName).flatMap((stamp) => [stamp, editStampName(stamp)])),
);

/** No stamp is later than `updatedAt`, so that the next edit outranks them all. Null if the file has none to use. */
export function checkedStamps(table: Table, given: unknown, updatedAt: Instant): Synced["stamps"] | null {
  const written = parsed(given);
  if (!isJsonObject(written)) return null;
  const stamps: Synced["stamps"] = {};
  for (const key in written) {
    const stamp = written[key];
    if (STAMP_NAMES[table].has(key) && Number.isSafeInteger(stamp)) stamps[key] = Math.min(stamp as number, updatedAt);
  }
  return stamps;
}

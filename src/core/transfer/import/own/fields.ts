// Our own files are input like any other. Each check gives the value to store, or undefined if there is none.
import type { EXPORTED } from "@/core/domain/records/export-format";
import { MAX_ELEVATION } from "@/core/domain/ranking/keywords";
import type { EventType, Filter, JsonObject, Repeat, Table } from "@/core/domain/records/records";
import { parseRule } from "@/core/domain/dates/repeat/rule";
import { characterCount, MAX_NOTES, MAX_TEXT, storable } from "@/core/domain/records/task-input";
import { namesIn } from "@/core/domain/text/tokens";
import { MAX_VIEW_NAME } from "@/core/workspace/views/views";

import { columnName } from "../input/csv";
import { type DateReader, dueOf, instantOf } from "../input/dates";
import { isObject, isYes } from "../input/json";

export type Check = (value: unknown, dates: DateReader) => unknown;

// The sync server's limits.
const MAX_ID = 128;
const MAX_OBJECT_BYTES = 16 * 1024;
const MAX_OBJECT_DEPTH = 16;

/** Beyond these, scores and sort keys are no longer exact. */
const MAX_BIAS = 1e6;
const MAX_KEY = 1e15;
const OUR_TIME = /^[2-8]\d{3}-\d\d-(?:[01]\d|2[0-8])T\d\d:\d\d:\d\d\.\d{3}Z$/;
const EVENT_TYPES = Object.keys({
  created: 0,
  completed: 0,
  reopened: 0,
  moved: 0,
  snoozed: 0,
  deleted: 0,
  restored: 0,
  elevation: 0,
} satisfies Record<EventType, 0>);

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

function oneOf(...choices: string[]): Check {
  return (value) => {
    if (typeof value !== "string") return undefined;
    return choices.includes(value) ? value : choices.find((one) => one === columnName(value));
  };
}

const time: Check = (value, dates) => {
  if (typeof value !== "string") return undefined;
  if (OUR_TIME.test(value)) return Date.parse(value) || undefined;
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

/** In a CSV it comes as text. */
function object(given: unknown): JsonObject | undefined {
  let value = given;
  try {
    if (typeof given === "string") value = JSON.parse(given);
  } catch {
    return undefined;
  }
  if (!isObject(value) || !isStorable(value)) return undefined;
  const json = JSON.stringify(value);
  const fits = json.length * 3 <= MAX_OBJECT_BYTES || new TextEncoder().encode(json).length <= MAX_OBJECT_BYTES;
  return fits ? (value as JsonObject) : undefined;
}

function repeat(value: unknown): Repeat | undefined {
  const { rule, from, wakesAt } = object(value) ?? {};
  if (typeof rule !== "string" || /[^ -~]|["\\]/.test(rule) || !parseRule(rule)) return undefined;
  if (from !== "due" && from !== "completion") return undefined;
  return typeof wakesAt === "number" ? { rule, from, wakesAt } : { rule, from };
}

const isListOf = (list: unknown, isSound: (item: unknown) => boolean): boolean =>
  Array.isArray(list) && list.every(isSound);
const isText = (value: unknown): boolean => typeof value === "string";
const isLoggedRow = (row: unknown): boolean => isObject(row) && isListOf(row.keywords, isText);
const isChange = (change: unknown): boolean =>
  Array.isArray(change) && change.map((part) => typeof part).join() === "string,number,number";

function filter(value: unknown): Filter | undefined {
  const given = object(value);
  const isSound =
    isText(given?.query) &&
    isListOf(given?.keywordIds, isText) &&
    isListOf(given?.tagIds, isText) &&
    isListOf(given?.status, (status) => ["open", "snoozed", "done"].some((known) => known === status)) &&
    ["any", "overdue", "today", "week", "none"].some((known) => known === given?.due);
  return isSound ? (given as Filter) : undefined;
}

/** The parts that the keywords' history and suggestions take apart. Any others are carried along. */
function detail(value: unknown): JsonObject | undefined {
  const given = object(value);
  const { task = { keywords: [] }, passed = [], shortOf = [], changes = [], renamed = {} } = given ?? {};
  const isSound =
    isLoggedRow(task) &&
    isListOf(passed, isLoggedRow) &&
    isListOf(shortOf, isLoggedRow) &&
    isListOf(changes, isChange) &&
    isObject(renamed) &&
    Object.values(renamed).every((part) => typeof part !== "object");
  return isSound ? given : undefined;
}

const id = text(MAX_ID);
const maybeTime = orElse(time, null);
const DATED = { createdAt: time, updatedAt: maybeTime, deletedAt: maybeTime };

export const CHECKS = {
  task: {
    id,
    text: text(MAX_TEXT),
    notes: orElse(text(MAX_NOTES, true), ""),
    status: orElse(oneOf("open", "done"), "open"),
    dueAt: orElse(due, null),
    snoozedUntil: maybeTime,
    completedAt: maybeTime,
    parentId: orElse(id, null),
    repeat: orElse(repeat, null),
    manualBias: orElse(number(-MAX_BIAS, MAX_BIAS), 0),
    sortKey: orElse(number(-MAX_KEY, MAX_KEY), null),
    movedAt: maybeTime,
    ...DATED,
  },
  keyword: { id: name, name, elevation: number(0, MAX_ELEVATION), tracked: yesOrNo, ...DATED },
  tag: { id: name, name, ...DATED },
  savedView: { id, name: text(MAX_VIEW_NAME), filter, position: orElse(number(-MAX_KEY, MAX_KEY), 0), ...DATED },
  textCopy: { id, taskId: id, field: oneOf("text", "notes"), value: orElse(text(MAX_NOTES, true), ""), ...DATED },
  activityEvent: {
    id,
    type: oneOf(...EVENT_TYPES),
    taskId: orElse(id, null),
    at: time,
    localHour: number(0, 23, true),
    weekday: number(0, 6, true),
    detail: orElse(detail, null),
  },
} satisfies { [T in Table]: Record<keyof (typeof EXPORTED)[T], Check> };

import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { formatRule, parseRule } from "@/core/domain/dates/repeat/rule";
import { scheduledOn } from "@/core/domain/dates/repeat/schedule";
import { DAY_MS, dayEnd, dayOf, isPlainDate, parseDue, shiftDay } from "@/core/domain/dates/due";
import { OWN_UID_SUFFIX } from "@/core/domain/records/export-format";
import { type Calendar, loadCalendar } from "@/core/domain/dates/load-calendar";
import type { Instant } from "@/core/domain/records/records";

import { BIAS } from "@/core/transfer/priority";
import { dueOf, instantOf } from "../input/dates";
import { definedZone, eachComponent, type Ical } from "../input/icalendar";
import { textOf } from "../input/json";
import { shiftedRule } from "../input/shift-rule";
import type { Zone } from "../input/zones";
import { MAX_TASKS, tooManyTasks } from "../refusals";
import { addReminder, inWholeDays } from "../reminder";
import { type Item, label, note, quoted, type Source } from "../source";

const READ =
  /^(?:UID|SUMMARY|DESCRIPTION|COMMENT|LOCATION|URL|STATUS|COMPLETED|PERCENT-COMPLETE|CREATED|DUE|DTSTART|DURATION|RRULE|EXDATE|RDATE|EXRULE|RECURRENCE-ID|PRIORITY|RELATED-TO|CATEGORIES|X-UPDRAFT-[A-Z-]+)(?=[:;])/i;
/** These are read as written: the library would pad or reject a value that is a little off. */
const VERBATIM =
  /^(?:COMPLETED|CREATED|DUE|DTSTART|RECURRENCE-ID|RRULE|EXDATE|RDATE|EXRULE|TRIGGER|PRIORITY|PERCENT-COMPLETE)$/;
/** As many as fit in a stored rule. */
const MAX_EXCEPT_DAYS = 80;
const NOTED = { DESCRIPTION: "", COMMENT: "", LOCATION: "Location", URL: "Link" };

interface Property {
  parameters: Record<string, unknown>;
  values: string[];
}

/** A VTODO's own properties, by name. */
class Todo extends Map<string, Property[]> {
  text(name: string): string {
    return this.get(name)?.[0]?.values[0]?.trim() ?? "";
  }
}

/** An occurrence of a repeat that has a VTODO of its own. */
interface Exception {
  at: Instant;
  item: Item;
}

export async function readIcalendar(source: Source): Promise<void> {
  source.format = { name: "iCalendar", code: "ic", unit: "Task", spansFiles: true };
  const { default: ical } = await import("ical.js");
  const todos: string[] = [];
  const definitions = new Map<string, string[]>();
  let list = "";
  await eachComponent(source, (kind, lines) => {
    if (kind === "VTODO" && todos.push(lines.join("\n")) > MAX_TASKS) throw tooManyTasks();
    if (kind === "VEVENT" || kind === "VJOURNAL") {
      const summary = lines.find((line) => /^SUMMARY[:;]/i.test(line))?.replace(/^[^:]*:/, "");
      source.leaveOut(kind === "VEVENT" ? "calendar event" : "journal page", undefined, summary);
    }
    if (kind === "VTIMEZONE") {
      const trimmed = lines.map((line) => line.trim());
      definitions.set(trimmed.find((line) => /^TZID:/i.test(line))?.slice("TZID:".length) ?? "", trimmed);
    }
    if (kind === "") list = /^X-WR-CALNAME(?:;[^:]*)?:(.*)/i.exec(lines[0] ?? "")?.[1] ?? list;
  });

  const zones = new Map<string, Zone | null>();
  const zoneOf = (id: string): Zone | null => {
    if (!zones.has(id)) {
      const named = source.zoneNamed(id) ?? source.zoneNamed(id.split("/").slice(-2).join("/"));
      const lines = definitions.get(id);
      zones.set(id, named ?? (lines ? definedZone(ical, lines) : null));
    }
    return zones.get(id) ?? null;
  };

  const exceptions = new Map<string, Exception[]>();
  const parents = new Map<string, Item>();
  await source.job.each(todos, (lines, index) => {
    const item = source.add(index + 1, "");
    const todo = parseTodo(ical, item, lines.split("\n"));
    const at = readTodo(ical, item, todo, zoneOf);
    label(item, "Lists", [list]);
    for (const { parameters, values } of todo.get("RELATED-TO") ?? []) {
      const [relation, uid = ""] = [textOf(parameters.reltype).toUpperCase(), values[0]?.trim()];
      if (relation === "" || relation === "PARENT") item.parent = uid || null;
      if (relation === "CHILD") parents.set(uid, item);
    }
    if (at === null) return;
    const uid = todo.text("UID");
    // Our own export follows a series with its open occurrence, if that was moved. Here the two are one task.
    const series = source.items.at(-2);
    const isOwnSeries = uid.endsWith(OWN_UID_SUFFIX) && series?.ref === uid;
    if (isOwnSeries && takeMove(series, { at, item })) source.items.pop();
    else if (!exceptions.get(uid)?.push({ at, item })) exceptions.set(uid, [{ at, item }]);
  });

  const calendar = source.items.some(({ repeat }) => repeat) ? await loadCalendar() : null;
  await source.job.each(source.items, (item) => {
    item.parent ??= parents.get(item.ref) ?? null;
    if (!calendar) return;
    countFromDue(calendar, item);
    passExceptions(calendar, item, exceptions.get(item.ref) ?? []);
  });
}

function parseTodo(ical: Ical, item: Item, lines: readonly string[]): Todo {
  const todo = new Todo();
  let isInAlarm = false;
  for (const line of lines) {
    if (/^(?:BEGIN|END):/i.test(line)) isInAlarm = /^B/i.test(line);
    const name = (isInAlarm ? /^TRIGGER(?=[:;])/i : READ).exec(line)?.[0].toUpperCase();
    if (!name) continue;
    try {
      const isVerbatim = VERBATIM.test(name);
      const [, parameters, , ...values] = ical.parse.property(
        isVerbatim ? `X-${line.replace(/;VALUE=[\w-]+/i, "")}` : line,
      ) as [string, Property["parameters"], string, ...unknown[]];
      const property = { parameters, values: values.map(textOf) };
      if (!todo.get(name)?.push(property)) todo.set(name, [property]);
    } catch {
      item.source.unreadable(item, "Line", line);
    }
  }
  return todo;
}

/** Gives the time of the occurrence that this VTODO stands in for, if it does. */
function readTodo(ical: Ical, item: Item, todo: Todo, zoneOf: (id: string) => Zone | null): Instant | null {
  const { source } = item;
  const when = (name: string, field: string, text = todo.text(name), property = todo.get(name)?.[0]) => {
    const date = source.date(item, field, text);
    const zoneId = date?.hasTime ? textOf(property?.parameters.tzid) : "";
    const zone = zoneId ? zoneOf(zoneId) : null;
    if (zoneId && !zone)
      source.warn(item.place, `The time zone ${quoted(zoneId)} is unknown, so this device’s is used.`);
    return date && { due: dueOf(date, zone), at: instantOf(date, zone) };
  };

  const [uid, occurrence] = [todo.text("UID"), todo.text("RECURRENCE-ID")];
  const isOwn = uid.endsWith(OWN_UID_SUFFIX);
  item.title = todo.text("SUMMARY");
  item.uid = item.ref = occurrence ? `${uid} ${occurrence}` : uid;
  item.identity = todo.text("CREATED");
  for (const [name, field] of Object.entries(NOTED)) {
    for (const { values } of todo.get(name) ?? []) note(item, field, values.join(", "));
  }
  // Our own export repeats there what its titles say.
  if (!isOwn) for (const { values } of todo.get("CATEGORIES") ?? []) label(item, "Categories", values);

  const status = todo.text("STATUS").toUpperCase();
  const looksDone = todo.text("COMPLETED") !== "" || todo.text("PERCENT-COMPLETE") === "100";
  item.isDone = status === "" ? looksDone : status === "COMPLETED" || status === "CANCELLED";
  if (status === "CANCELLED") note(item, "Status", "cancelled");
  item.createdAt = when("CREATED", "Created")?.at ?? null;
  item.completedAt = when("COMPLETED", "Completed")?.at ?? null;
  const priority = Number(todo.text("PRIORITY"));
  item.bias = !(priority >= 1) ? BIAS.none : priority < 5 ? BIAS.high : priority === 5 ? BIAS.medium : BIAS.low;
  const from = todo.text("X-UPDRAFT-REPEAT-FROM").toUpperCase() === "COMPLETION" ? "completion" : "due";
  const rule = todo.text("RRULE") + (todo.has("X-UPDRAFT-WORKDAYS") ? ";X-WORKDAYS=1" : "");
  item.repeat = occurrence ? null : source.repeat(item, rule, from);
  for (const name of ["RDATE", "EXRULE"]) {
    for (const { values } of todo.get(name) ?? []) source.unreadable(item, name, values.join());
  }

  const [start, due] = [when("DTSTART", "Start date"), when("DUE", "Due date")];
  const duration = todo.text("DURATION");
  item.dueAt = due?.due ?? (start && duration ? dueAfter(ical, item, start, duration) : null);
  // A repeat counts from its start, and some apps write the due date there again.
  if (item.repeat && !isOwn) item.dueAt ??= start?.due ?? null;
  if (item.repeat && isOwn && due && start?.at !== due.at) {
    // Our own repeats start at midnight. They are due at the day's last second if they have no time, and never at the first.
    item.dueAt = todo.text("DUE").endsWith("T235959")
      ? dayOf(due.at)
      : new Date(due.at - (due.at % 60_000)).toISOString();
  } else if (start && start.due !== item.dueAt) item.hiddenUntil = start.at;

  const excepted = (todo.get("EXDATE") ?? []).flatMap((property) =>
    property.values
      .join()
      .split(",")
      .flatMap((text) => when("EXDATE", "Excepted date", text.trim(), property)?.at ?? []),
  );
  // An EXDATE names an occurrence by its start, and a repeat here goes by its due day.
  const lead = start && item.dueAt ? differenceInCalendarDays(parseDue(item.dueAt), start.at) : 0;
  exceptDays(
    item,
    excepted.map((at) => shiftDay(dayOf(at), lead)),
  );
  readAlarms(ical, item, todo.get("TRIGGER") ?? [], start?.at ?? null);
  return when("RECURRENCE-ID", "Occurrence")?.at ?? null;
}

function exceptDays(item: Item, days: readonly string[]): void {
  const { repeat, dueAt, source } = item;
  const rule = days.length > 0 && repeat && parseRule(repeat.rule);
  if (!rule || dueAt === null) return;
  const [first, today] = [dayOf(parseDue(dueAt)), dayOf(source.now)];
  const coming = [...new Set(days)].filter((day) => day === first || (day > first && day >= today)).sort();
  item.repeat = { ...repeat, rule: formatRule({ ...rule, exceptDays: coming.slice(0, MAX_EXCEPT_DAYS) }) };
  if (coming.length > MAX_EXCEPT_DAYS)
    source.unreadable(item, "Excepted dates", coming.slice(MAX_EXCEPT_DAYS).join(", "));
}

/** An alarm is set for a time, or counts from the start or the due date. A task holds one, so the others go into its notes. */
function readAlarms(ical: Ical, item: Item, triggers: readonly Property[], start: Instant | null): void {
  if (item.isDone) return;
  const due = item.dueAt === null ? NaN : parseDue(item.dueAt).getTime();
  for (const { parameters, values } of triggers) {
    const text = values.join().trim();
    const date = item.source.dates.read(text);
    const from = textOf(parameters.related).toUpperCase() === "END" ? due : (start ?? due);
    const minutes = Math.round((due - (date ? instantOf(date) : from + lengthOf(ical, text))) / 60_000);
    const inDays = isPlainDate(item.dueAt ?? "") && !item.uid.endsWith(OWN_UID_SUFFIX);
    addReminder(item, inDays ? inWholeDays(minutes) : minutes, minutes, text);
  }
}

/** A duration in milliseconds, or NaN. */
function lengthOf(ical: Ical, duration: string): number {
  try {
    return ical.Duration.fromString(duration).toSeconds() * 1000;
  } catch {
    return NaN;
  }
}

function dueAfter(ical: Ical, item: Item, start: { due: string; at: Instant }, duration: string): string | null {
  try {
    const length = lengthOf(ical, duration);
    const isDays = start.due.length === 10 && !duration.includes("T");
    const end = isDays ? shiftDay(start.due, length / DAY_MS) : new Date(start.at + length).toISOString();
    return item.source.due(item, "Due date", end);
  } catch {
    return item.source.unreadable(item, "Duration", duration);
  }
}

/** Gives the series the exception's due date, if that is all that the exception changes of its first occurrence. */
function takeMove(series: Item, { at, item }: Exception): boolean {
  const { repeat, dueAt } = series;
  const isSame = item.title === series.title && item.notes.join() === series.notes.join() && !item.isDone;
  if (!repeat || dueAt === null || dayOf(parseDue(dueAt)) !== dayOf(at) || !isSame) return false;
  series.repeat = scheduledOn(repeat, dueAt);
  series.dueAt = item.dueAt ?? dueAt;
  return true;
}

/** An RRULE names the days on which a task starts, though some apps name its due days, as a repeat here does. */
function countFromDue({ firstDayOf }: Calendar, item: Item): void {
  const { repeat, dueAt, hiddenUntil: start } = item;
  const rule = repeat && parseRule(repeat.rule);
  if (!rule || dueAt === null || start === null) return;
  const lead = differenceInCalendarDays(parseDue(dueAt), start);
  if (lead <= 0 || firstDayOf(rule, dayOf(start)) !== dayOf(start)) return;
  const dueDay = dayOf(parseDue(dueAt));
  const shifted = shiftedRule(rule, lead) ?? (firstDayOf(rule, dueDay) === dueDay ? rule : null);
  item.repeat = shifted
    ? { ...repeat, rule: formatRule(shifted) }
    : item.source.unreadable(item, "Repeat", repeat.rule);
}

/** The series keeps its first due date while occurrences are finished, moved or left out, so it is moved on past those. */
function passExceptions({ nextOccurrence }: Calendar, series: Item, exceptions: Exception[]): void {
  const first = series.dueAt === null ? null : parseDue(series.dueAt);
  const isFirstExcepted = first && series.repeat && parseRule(series.repeat.rule)?.exceptDays.includes(dayOf(first));
  const all = isFirstExcepted ? [...exceptions, { at: first.getTime(), item: series }] : exceptions;
  for (const { at, item } of all.sort((a, b) => a.at - b.at)) {
    if (!series.repeat || series.dueAt === null) return;
    const due = parseDue(series.dueAt).getTime();
    if (item.isDone ? at < due : at !== due) continue;
    const next = nextOccurrence(series, dayEnd(at));
    series.isDone ||= next === null;
    series.dueAt = next?.dueAt ?? series.dueAt;
    series.repeat = next && { rule: next.repeat.rule, from: next.repeat.from };
  }
}

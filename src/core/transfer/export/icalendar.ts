import { lightFormat } from "date-fns/lightFormat";
import type ICAL from "ical.js";

import type { ShownTask } from "@/core/db/queries/export-tasks";
import { dayOf, deadlineOf, isPlainDate, parseDue } from "@/core/domain/dates/due";
import { inLargestUnit } from "@/core/domain/dates/lead-time";
import { OWN_UID_SUFFIX } from "@/core/domain/records/export-format";
import type { Instant } from "@/core/domain/records/records";
import { formatRule, parseRule, withClampSpelledOut } from "@/core/domain/dates/repeat/rule";
import { isOffSchedule, scheduledHere } from "@/core/domain/dates/repeat/schedule";
import { namesIn } from "@/core/domain/text/tokens";

import { priorityOf } from "../priority";
import { writeEachTask } from "./each-task";
import type { ExportWriter } from "./writer";

const PRIORITIES = { high: 1, medium: 5, low: 9, none: 0 };

const lines = (all: readonly (string | false | null)[]): string => `${all.filter(Boolean).join("\r\n")}\r\n`;
const inUtc = (at: Instant): string => new Date(at).toISOString().replace(/[-:]|\.\d+/g, "");
const asDay = (day: string): string => `;VALUE=DATE:${day.replaceAll("-", "")}`;

export const icalendarWriter: ExportWriter = {
  extension: "ics",
  mimeType: "text/calendar",
  async run(job) {
    const { default: ical } = await import("ical.js");
    job.write(lines(["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Updraft//Updraft//EN"]));
    await writeEachTask(job, (task) => todosOf(ical, task, job.exportedAt));
    job.write(lines(["END:VCALENDAR"]));
  },
};

/** A series starts on its schedule. If its open occurrence was moved, a second VTODO overrides that one (RFC 5545, 3.8.4.4). */
function todosOf(ical: typeof ICAL, task: ShownTask, now: Instant): string {
  const scheduled = task.status === "open" && task.repeat?.from === "due" ? scheduledHere(task) : null;
  if (scheduled === null) return todoOf(ical, task, now);
  const series = todoOf(ical, { ...task, dueAt: scheduled }, now);
  const start = `${lightFormat(parseDue(scheduled), "yyyyMMdd")}T000000`;
  return isOffSchedule(task)
    ? series + todoOf(ical, { ...task, repeat: null, snoozedUntil: null }, now, start)
    : series;
}

function todoOf(
  { stringify, design, helpers }: typeof ICAL,
  task: ShownTask,
  now: Instant,
  overrides?: string,
): string {
  const text = (name: string, ...values: string[]): string | false =>
    values.join("") !== "" &&
    stringify.property(
      [name, {}, "text", ...values.map((value) => value.replace(/\r\n?/g, "\n"))],
      design.icalendar,
      false,
    );
  const { keyword, tag } = namesIn(task.text);
  const priority = PRIORITIES[priorityOf(task.manualBias)];
  return lines([
    "BEGIN:VTODO",
    text("uid", task.id + OWN_UID_SUFFIX),
    overrides !== undefined && `RECURRENCE-ID:${overrides}`,
    `DTSTAMP:${inUtc(task.updatedAt)}`,
    `CREATED:${inUtc(task.createdAt)}`,
    text("summary", task.text),
    text("description", task.notes),
    text("categories", ...new Set([...keyword, ...tag])),
    `STATUS:${task.status === "done" ? "COMPLETED" : "NEEDS-ACTION"}`,
    task.completedAt !== null && `COMPLETED:${inUtc(task.completedAt)}`,
    priority > 0 && `PRIORITY:${priority}`,
    task.parentId && text("related-to", task.parentId + OWN_UID_SUFFIX),
    ...(repeatLines(task, now) ?? dateLines(task, now)).map((line) => helpers.foldline(line)),
    ...alarmLines(task, text("description", task.text)),
    "END:VTODO",
  ]);
}

function alarmLines({ dueAt, remindBefore, status }: ShownTask, description: string | false): (string | false)[] {
  if (dueAt === null || remindBefore === null || status === "done") return [];
  const { count, unit } = inLargestUnit(remindBefore);
  const duration = { day: `P${count}D`, hour: `PT${count}H`, minute: `PT${count}M` }[unit];
  return ["BEGIN:VALARM", "ACTION:DISPLAY", description, `TRIGGER;RELATED=END:-${duration}`, "END:VALARM"];
}

/** A start must be of the due date's kind, and before it. */
function dateLines({ dueAt, snoozedUntil }: ShownTask, now: Instant): string[] {
  const isDay = dueAt !== null && isPlainDate(dueAt);
  const due = dueAt === null ? [] : [`DUE${isDay ? asDay(dueAt) : `:${inUtc(parseDue(dueAt).getTime())}`}`];
  if (snoozedUntil === null || snoozedUntil <= now || (dueAt !== null && snoozedUntil >= deadlineOf(dueAt))) return due;
  return [`DTSTART${isDay ? asDay(dayOf(snoozedUntil)) : `:${inUtc(snoozedUntil)}`}`, ...due];
}

/**
 * A rule needs a DTSTART that it falls on, and DUE must be later and of the same kind (RFC 5545, 3.8.2.3). So an
 * occurrence starts at midnight, and one with no time is due at the day's last second. The times are in no zone, so
 * that they stay on the clock when the clocks change.
 */
function repeatLines({ repeat, dueAt, status }: ShownTask, now: Instant): string[] | null {
  const parsed = repeat && status === "open" ? parseRule(repeat.rule) : null;
  if (!parsed) return null;
  const rule = formatRule(withClampSpelledOut({ ...parsed, usualTime: null, exceptDays: [], countsWorkdays: false }));
  const due = parseDue(dueAt ?? dayOf(now));
  const day = lightFormat(due, "yyyyMMdd");
  const time =
    dueAt === null || isPlainDate(dueAt) ? "235959" : lightFormat(due, "HHmm'00'").replace("000000", "000001");
  return [
    `DTSTART:${day}T000000`,
    ...(dueAt === null ? [] : [`DUE:${day}T${time}`]),
    `RRULE:${rule.replace(/UNTIL=\d+/, "$&T235959")}`,
    ...parsed.exceptDays.map((except) => `EXDATE:${except.replaceAll("-", "")}T000000`),
    ...(parsed.countsWorkdays ? ["X-UPDRAFT-WORKDAYS:TRUE"] : []),
    ...(repeat?.from === "completion" ? ["X-UPDRAFT-REPEAT-FROM:COMPLETION"] : []),
  ];
}

import { lightFormat } from "date-fns/lightFormat";

import type { ShownTask } from "@/core/db/queries/export-tasks";
import { dayOf, isPlainDate, parseDue } from "@/core/domain/dates/due";
import type { Repeat } from "@/core/domain/records/records";
import { namesItsDays, parseRule } from "@/core/domain/dates/repeat/rule";

import { priorityOf } from "../priority";
import { escapeTitle } from "../todo-txt-words";
import { writeEachTask } from "./each-task";
import type { ExportWriter } from "./writer";

const LETTERS = { high: "A", medium: "B", low: "C", none: "" };

export const todoTxtWriter: ExportWriter = {
  extension: "txt",
  mimeType: "text/plain",
  run: (job) => writeEachTask(job, (task) => lineOf(task, job.exportedAt)),
};

function lineOf(task: ShownTask, now: number): string {
  const { dueAt, snoozedUntil, completedAt, createdAt } = task;
  const isDone = task.status === "done";
  const letter = LETTERS[priorityOf(task.manualBias)];
  const extras = {
    due: dueAt && dayOf(parseDue(dueAt)),
    time: dueAt && !isPlainDate(dueAt) && lightFormat(parseDue(dueAt), "HHmm"),
    t: snoozedUntil !== null && snoozedUntil > now && dayOf(snoozedUntil),
    ...(task.repeat && !isDone && repeatExtras(task.repeat)),
    pri: isDone && letter,
    id: task.hasSubtasks && escaped(task.id),
    p: escaped(task.parentId ?? ""),
    note: escaped(task.notes),
  };
  const words = [
    isDone ? `x ${dayOf(completedAt ?? createdAt)}` : letter && `(${letter})`,
    // Besides dating the task, this keeps a title that starts with "x" or "(A)" a title.
    dayOf(createdAt),
    escapeTitle(task.text.replace(/[\r\n]+/g, " ")),
    ...Object.entries(extras).map(([key, value]) => value && `${key}:${value}`),
  ];
  return `${words.filter(Boolean).join(" ")}\n`;
}

const escaped = (value: string): string => value.replace(/[\s%:]/g, encodeURIComponent);

/** `rec:` is what other apps know. A rule that says more is written out beside it. */
function repeatExtras({ rule: text, from }: Repeat): Record<string, string> {
  const rule = parseRule(text);
  if (!rule) return {};
  const { interval, unit, countsWorkdays, months, exceptDays, count, until } = rule;
  const isPlain =
    (countsWorkdays || !namesItsDays(rule)) &&
    months.length + exceptDays.length === 0 &&
    count === null &&
    until === null;
  return {
    rec: `${from === "due" ? "+" : ""}${interval}${countsWorkdays ? "b" : unit.charAt(0)}`,
    rrule: isPlain ? "" : text,
  };
}

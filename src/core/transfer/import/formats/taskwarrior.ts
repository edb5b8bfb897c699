import { dayEnd } from "@/core/domain/dates/due";
import { loadCalendar } from "@/core/domain/dates/load-calendar";

import { BIAS } from "@/core/transfer/priority";
import { dayOrInstant, instantOf } from "../input/dates";
import { type Fields, fieldsOf, isObject, listOf, textOf } from "../input/json";
import { type Item, label, note, type Source } from "../source";
import { ruleOfPeriod } from "../input/rules";

const PRIORITIES = new Map(Object.entries({ H: BIAS.high, M: BIAS.medium, L: BIAS.low }));
/** Read below, or Taskwarrior's own bookkeeping. Any other field goes into the notes. */
const KNOWN = new Set(
  `id uuid description status entry modified end due wait priority project tags annotations depends recur rtype parent
  mask imask urgency template last`.split(/\s+/),
);

export const isTaskwarriorTask = (record: unknown): boolean =>
  isObject(record) && "description" in record && ("uuid" in record || "entry" in record || "status" in record);

const statusOf = (task: Fields): string => textOf(task.status).trim().toLowerCase();

/** A repeat is a hidden template and its occurrences. The earliest open one is imported, or else the template. */
interface Series {
  imported?: Fields;
  lastDue: string;
}

export async function readTaskwarrior(source: Source, records: readonly unknown[]): Promise<void> {
  source.format = { name: "Taskwarrior", code: "tw", unit: "Task" };
  const series = new Map<string, Series>();
  const blockers = new Map<string, string>();
  await source.job.each(records, (record) => {
    const task = fieldsOf(record);
    for (const uuid of blockersOf(task)) blockers.set(uuid, uuid);
    const key = seriesOf(task);
    if (key === "") return;
    const known = series.get(key) ?? { lastDue: "" };
    series.set(key, known);
    const [status, due] = [statusOf(task), textOf(task.due)];
    if (status !== "recurring" && due > known.lastDue) known.lastDue = due;
    if (status === "completed" || status === "deleted") return;
    const { imported } = known;
    if (!imported || (status !== "recurring" && (statusOf(imported) === "recurring" || due < textOf(imported.due)))) {
      known.imported = task;
    }
  });
  if (blockers.size > 0) {
    await source.job.each(records.map(fieldsOf), ({ uuid, description }) => {
      if (blockers.has(textOf(uuid))) blockers.set(textOf(uuid), textOf(description));
    });
  }
  const calendar = series.size > 0 ? await loadCalendar() : null;

  await source.job.each(records, (record, index) => {
    const task = fieldsOf(record);
    const status = statusOf(task);
    if (status === "deleted") return source.leaveOut("deleted task", index + 1, textOf(task.description));
    const key = status === "completed" ? "" : seriesOf(task);
    const repeating = series.get(key);
    if (repeating && repeating.imported !== task)
      return source.leaveOut("extra repeat record", index + 1, textOf(task.description));

    const item = readTask(source, task, index + 1);
    item.uid = key || textOf(task.uuid);
    for (const uuid of blockersOf(task)) note(item, "Depends on", blockers.get(uuid) ?? uuid);
    const lastOccurrence = status === "recurring" && source.dates.read(repeating?.lastDue ?? "");
    if (lastOccurrence)
      item.dueAt = calendar?.nextOccurrence(item, dayEnd(instantOf(lastOccurrence)))?.dueAt ?? item.dueAt;
  });
}

function seriesOf(task: Fields): string {
  return textOf(task.recur && (task.parent || (statusOf(task) === "recurring" ? task.uuid : "")));
}

function blockersOf({ depends }: Fields): string[] {
  return depends ? listOf(depends).flatMap((uuids) => textOf(uuids).split(",")) : [];
}

function readTask(source: Source, task: Fields, place: number): Item {
  const item = source.add(place, textOf(task.description));
  item.identity = textOf(task.entry);
  for (const annotation of listOf(task.annotations)) {
    note(item, "", textOf(isObject(annotation) ? annotation.description : annotation));
  }
  item.isDone = statusOf(task) === "completed";
  item.createdAt = source.time(item, "Created", textOf(task.entry));
  item.completedAt = source.time(item, "Completed", textOf(task.end));
  item.hiddenUntil = source.time(item, "Wait", textOf(task.wait));
  const due = source.time(item, "Due date", textOf(task.due));
  item.dueAt = due === null ? null : dayOrInstant(due);
  label(item, "Projects", [textOf(task.project)]);
  for (const tags of listOf(task.tags)) label(item, "Tags", textOf(tags).split(","));

  const priority = textOf(task.priority);
  item.bias = PRIORITIES.get(priority.trim().toUpperCase()) ?? BIAS.none;
  if (item.bias === BIAS.none) note(item, "Priority", priority);
  if (task.recur && !item.isDone) {
    const until = source.dates.read(textOf(task.until)) ? `;UNTIL=${textOf(task.until)}` : "";
    item.repeat = source.repeat(item, ruleOfPeriod(textOf(task.recur)) + until, "due", textOf(task.recur));
  }
  for (const field in task) {
    if (KNOWN.has(field)) continue;
    note(item, field, textOf(task[field]).replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)\d\dZ$/, "$1-$2-$3 $4:$5 UTC"));
  }
  return item;
}

import { DAY_MS, dayOf, parseDue } from "@/core/domain/dates/due";
import { type Calendar, loadCalendar } from "@/core/domain/dates/load-calendar";
import type { Due } from "@/core/domain/records/records";
import { BIAS } from "@/core/transfer/priority";

import { dayOrInstant, instantOf, writtenDay } from "../input/dates";
import { type Fields, fieldsOf, isYes, listOf, textOf } from "../input/json";
import { type Item, label, note, type Source } from "../source";

export const isGoogleTasks = (root: Fields): boolean => textOf(root.kind).toLowerCase() === "tasks#tasklists";

const isCompleted = (task: Fields): boolean => textOf(task.status).trim().toLowerCase() === "completed";

/** Newer files keep every date that a task has had, and mark the one in force. */
function writtenDue(task: Fields): string {
  const times = listOf(task.scheduled_time).map(fieldsOf);
  return textOf((times.find(({ current }) => isYes(current)) ?? times.at(-1))?.start ?? task.due);
}

/** A repeat is a rule in its list's `recurrences`, and a record for each occurrence, past and future. */
interface Series {
  earliestOpen?: Fields;
  latest: Fields;
}

export async function readGoogleTasks(source: Source, root: Fields): Promise<void> {
  source.format = { name: "Google Tasks", code: "gt", unit: "Task" };
  const calendar = await loadCalendar();
  let place = 0;
  for (const list of listOf(root.items).map(fieldsOf)) {
    const tasks = listOf(list.items).map(fieldsOf);
    const rules = new Map(listOf(list.recurrences).map((rule) => [textOf(fieldsOf(rule).id), fieldsOf(rule)]));
    const allSeries = await seriesIn(source, tasks);
    await source.job.each(tasks, (task) => {
      place++;
      if (isYes(task.deleted)) return source.leaveOut("deleted task", place, textOf(task.title));
      const seriesId = isCompleted(task) ? "" : textOf(task.task_recurrence_id);
      if (seriesId !== "" && allSeries.get(seriesId)?.earliestOpen !== task) {
        return source.leaveOut("extra repeat record", place, textOf(task.title));
      }
      const item = readTask(source, task, place, list);
      if (seriesId !== "") makeSeries(item, seriesId, rules.get(seriesId));
    });
    await source.job.each([...rules], ([seriesId, rule]) => {
      const series = allSeries.get(seriesId);
      if (!series?.earliestOpen) addNextOccurrence(source, calendar, rule, series?.latest, ++place, list);
    });
  }
}

async function seriesIn(source: Source, tasks: readonly Fields[]): Promise<Map<string, Series>> {
  const all = new Map<string, Series>();
  await source.job.each(tasks, (task) => {
    const id = textOf(task.task_recurrence_id);
    if (id === "") return;
    const series = all.get(id) ?? { latest: task };
    all.set(id, series);
    const due = writtenDue(task);
    if (due > writtenDue(series.latest)) series.latest = task;
    if (isCompleted(task) || isYes(task.deleted)) return;
    if (!series.earliestOpen || due < writtenDue(series.earliestOpen)) series.earliestOpen = task;
  });
  return all;
}

function readTask(source: Source, task: Fields, place: number, list: Fields): Item {
  const item = source.add(place, textOf(task.title));
  item.uid = item.ref = textOf(task.id);
  item.identity = textOf(task.created);
  item.parent = textOf(task.parent) || null;
  note(item, "", textOf(task.notes));
  for (const link of listOf(task.links).map(fieldsOf)) note(item, textOf(link.description), textOf(link.link));
  label(item, "Lists", [textOf(list.title)]);
  item.isDone = isCompleted(task);
  item.createdAt = source.time(item, "Created", textOf(task.created));
  item.completedAt = source.time(item, "Completed", textOf(task.completed));
  item.bias = isYes(task.starred) ? BIAS.high : BIAS.none;
  item.dueAt = readDue(item, writtenDue(task));
  return item;
}

/** Midnight stands for the date alone: in UTC, as written, or in the device's zone. */
function readDue(item: Item, text: string): Due | null {
  const due = item.source.date(item, "Due date", text);
  const midnight = due && [due.wall, due.wall - (due.offset ?? 0)].find((at) => at % DAY_MS === 0);
  return due && (midnight ? writtenDay(midnight) : dayOrInstant(instantOf(due)));
}

/** The task takes the id of its series, so that a later export finds it again. */
function makeSeries(item: Item, seriesId: string, recurrence: Fields | undefined): void {
  const { source, uid, identity, title } = item;
  item.releasedId = { code: source.format.code, uid, identity, title };
  Object.assign(item, { uid: seriesId, identity: "", idTitle: "" });
  if (!recurrence) return source.warn(item.place, "It repeats, but the file does not say how. It comes once.");
  if (isYes(recurrence.stopped)) return;
  const schedule = fieldsOf(recurrence.schedule);
  item.repeat = source.repeat(item, ruleOf(schedule), "due", textOf(schedule));
}

/** Empty unless every part of the schedule is understood, since Google documents none of them. */
function ruleOf(schedule: Fields): string {
  const [interval, end] = [fieldsOf(schedule.interval), fieldsOf(schedule.end_condition)];
  const unit = ["daily", "weekly", "monthly", "yearly"].find((name) => name in interval);
  if (!unit || Object.keys(end).some((key) => key !== "date_boundary")) return "";
  const weekdays = unit === "weekly" ? listOf(fieldsOf(interval.weekly).day_of_week) : [];
  // A day of the month follows from the due date. "The last day" or "the second Monday" does not.
  if (unit !== "weekly" && /week|last|:\[?-\d|[a-z]day"/i.test(textOf(interval[unit]))) return "";
  return [
    `FREQ=${unit}`,
    `INTERVAL=${textOf(interval.interval_multiplier ?? 1)}`,
    `BYDAY=${weekdays.map((day) => textOf(day).slice(0, 2)).join()}`,
    `UNTIL=${textOf(end.date_boundary).slice(0, 10).replaceAll("-", "")}`,
  ].join(";");
}

/** For a rule that has no open occurrence in the file, as a birthday may not until next year. */
function addNextOccurrence(
  source: Source,
  calendar: Calendar,
  rule: Fields,
  latest: Fields | undefined,
  place: number,
  list: Fields,
): void {
  const title = textOf(rule.title ?? latest?.title);
  const schedule = fieldsOf(rule.schedule);
  const lastDay = textOf(fieldsOf(schedule.end_condition).date_boundary);
  if (isYes(rule.stopped) || isYes(latest?.deleted) || (lastDay !== "" && lastDay < dayOf(source.now))) {
    return source.leaveOut("ended repeat", place, title);
  }
  const due = latest ? writtenDue(latest) : schedule.first_instance_date;
  const item = readTask(source, { title, notes: latest?.notes, created: rule.created, due }, place, list);
  makeSeries(item, textOf(rule.id), rule);
  if (!latest || item.dueAt === null) return;
  item.dueAt = calendar.nextOccurrence(item, parseDue(item.dueAt).getTime())?.dueAt ?? null;
  if (item.dueAt !== null || !item.repeat) return;
  source.items.pop();
  source.leaveOut("ended repeat", place, title);
}

import { dayOf } from "@/core/domain/dates/due";

import { BIAS } from "@/core/transfer/priority";
import { type Fields, fieldsOf, listOf, textOf } from "../input/json";
import { label, note, type Source } from "../source";

const PRIORITIES = new Map(Object.entries({ 0: BIAS.high, 1: BIAS.medium, 2: BIAS.low }));
const CANCELLED = "2";
const MINUTE_MS = 60_000;

export const isTasksOrg = (root: Fields): boolean => Array.isArray(fieldsOf(root.data).tasks);

/** The file also holds preferences and accounts, which are never looked at. */
export function readTasksOrg(source: Source, root: Fields): Promise<void> {
  source.format = { name: "Tasks.org", code: "to", unit: "Task" };
  const data = fieldsOf(root.data);
  const namesBy = (list: unknown, key: string): Map<string, string> =>
    new Map(listOf(list).map((record) => [textOf(fieldsOf(record)[key]), textOf(fieldsOf(record).name)]));
  const lists = namesBy(data.caldavCalendars, "uuid");
  const places = namesBy(data.places, "uid");

  return source.job.each(listOf(data.tasks), (record, index) => {
    const entry = fieldsOf(record);
    const task = fieldsOf(entry.task);
    if (Number(textOf(task.deletionDate)) > 0) return source.leaveOut("deleted task", index + 1, textOf(task.title));
    const item = source.add(index + 1, textOf(task.title));
    const time = (field: string, value: unknown) => source.time(item, field, textOf(value).replace(/^0$/, ""));
    const each = (list: unknown, key: string): string[] => listOf(list).map((part) => textOf(fieldsOf(part)[key]));

    item.uid = textOf(task.remoteId);
    item.identity = textOf(task.creationDate);
    note(item, "", textOf(task.notes));
    for (const message of each(entry.comments, "message")) note(item, "", message);
    for (const place of each(entry.geofences, "place")) note(item, "Place", places.get(place) ?? "");
    const estimate = Number(textOf(task.estimatedSeconds));
    if (estimate > 0) note(item, "Estimate", `${Math.round(estimate / 60)} min`);

    item.createdAt = time("Created", task.creationDate);
    item.completedAt = time("Completed", task.completionDate);
    item.isDone = Number(textOf(task.completionDate)) > 0 || textOf(task.status) === CANCELLED;
    if (textOf(task.status) === CANCELLED) note(item, "Status", "cancelled");
    // Stray seconds mark a date as having a time of day.
    const [due, hidden] = [time("Due date", task.dueDate), time("Start date", task.hideUntil)];
    if (due !== null) item.dueAt = due % MINUTE_MS ? new Date(due - (due % MINUTE_MS)).toISOString() : dayOf(due);
    if (hidden !== null) item.hiddenUntil = hidden - (hidden % MINUTE_MS);
    const rule = textOf(task.recurrence);
    const fromCompletion = textOf(task.repeatFrom) === "1" || rule.includes("FROM=COMPLETION");
    item.repeat = source.repeat(item, rule, fromCompletion ? "completion" : "due");
    item.bias = PRIORITIES.get(textOf(task.priority)) ?? BIAS.none;

    const memberships = listOf(entry.caldavTasks).map(fieldsOf);
    const membership = memberships.find(({ deleted }) => !deleted) ?? {};
    item.ref = textOf(membership.remoteId);
    item.parent = textOf(membership.remoteParent) || null;
    label(item, "Lists", [lists.get(textOf(membership.calendar)) ?? ""]);
    label(item, "Tags", each(entry.tags, "name"));
  });
}

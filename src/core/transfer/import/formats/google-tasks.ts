import { DAY_MS } from "@/core/domain/dates/due";

import { BIAS } from "@/core/transfer/priority";
import { dueOf, writtenDay } from "../input/dates";
import { type Fields, fieldsOf, isYes, listOf, textOf } from "../input/json";
import { label, note, type Source } from "../source";

export const isGoogleTasks = (root: Fields): boolean => textOf(root.kind).toLowerCase() === "tasks#tasklists";

export async function readGoogleTasks(source: Source, root: Fields): Promise<void> {
  source.format = { name: "Google Tasks", code: "gt", unit: "Task" };
  let place = 0;
  for (const list of listOf(root.items).map(fieldsOf)) {
    await source.job.each(listOf(list.items), (record) => {
      const task = fieldsOf(record);
      place++;
      if (isYes(task.deleted)) return source.leaveOut("deleted task");
      const item = source.add(place, textOf(task.title));
      item.uid = item.ref = textOf(task.id);
      item.identity = textOf(task.created);
      item.parent = textOf(task.parent) || null;
      note(item, "", textOf(task.notes));
      for (const link of listOf(task.links).map(fieldsOf)) note(item, textOf(link.description), textOf(link.link));
      label(item, "Lists", [textOf(list.title)]);
      item.isDone = textOf(task.status).trim().toLowerCase() === "completed";
      item.createdAt = source.time(item, "Created", textOf(task.created));
      item.completedAt = source.time(item, "Completed", textOf(task.completed));
      item.bias = isYes(task.starred) ? BIAS.high : BIAS.none;
      // Midnight in UTC stands for that date in every zone.
      const due = source.date(item, "Due date", textOf(task.due));
      const midnight = due && [due.wall, due.wall - (due.offset ?? 0)].find((at) => at % DAY_MS === 0);
      item.dueAt = due && (midnight ? writtenDay(midnight) : dueOf(due));
    });
  }
}

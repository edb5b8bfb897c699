import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { addDays } from "date-fns/addDays";

import { isPlainDate, parseDue } from "./due";
import { leadTimeInWords, MINUTES_IN } from "./lead-time";
import { editStamp } from "../merge/stamps";
import type { Due, Instant, Task } from "../records/records";
import { countOf } from "../text/wording";

/** iOS keeps the 64 soonest notifications of an app, and drops the rest. */
export const MOST_REMINDERS = 60;
/** More tasks than this at one moment ring once, together. */
const MOST_AT_ONCE = 3;
/** Such a reminder carries the ids of this many, and is taken down once it is true of none of them. */
export const MOST_FOLLOWED = 20;

export interface Reminder {
  /** Starts with `at`, and is the same for as long as the reminder is. */
  id: string;
  at: Instant;
  /** Null for several tasks at once. */
  taskId: string | null;
  /** For several tasks at once. */
  groupedIds?: string[];
  title: string;
  body: string;
}

export type ShownReminder = Pick<Reminder, "id" | "taskId" | "groupedIds">;

export type Reminded = Pick<Task, "id" | "text" | "dueAt" | "remindBefore">;

/** A plain date counts from `hour` on its day. Whole days before are calendar days, which a clock change leaves alone. */
export function reminderTime(due: Due, hour: number, minutesBefore = 0): Instant {
  const date = parseDue(due);
  const at = isPlainDate(due) ? date.setHours(hour) : date.getTime();
  const days = minutesBefore / MINUTES_IN.day;
  return days > 0 && Number.isInteger(days) ? addDays(at, -days).getTime() : at - minutesBefore * 60_000;
}

/** Whether a reminder that has rung is no longer true: its task is done, gone, snoozed since, or due at another time. */
export function isOutdated({ id }: ShownReminder, task: Task | undefined, hour: number, now: Instant): boolean {
  if (task?.status !== "open" || task.deletedAt !== null) return true;
  const at = parseInt(id, 10);
  const { dueAt, snoozedUntil, remindBefore } = task;
  if ((snoozedUntil ?? now) > now && editStamp(task, "snoozedUntil") >= at) return true;
  const dueTimes = dueAt === null ? [] : [0, remindBefore ?? 0].map((minutes) => reminderTime(dueAt, hour, minutes));
  const isForLaterOccurrence = task.repeat?.from === "due" && at > (dueTimes[0] ?? at);
  return at !== snoozedUntil && !dueTimes.includes(at) && !isForLaterOccurrence;
}

/** The open tasks that share a deadline, the time of an early reminder, or the end of a person's snooze. */
export interface Moment {
  kind: "due" | "early" | "wake";
  at: Instant;
  count: number;
  /** The first `MOST_FOLLOWED` of them. */
  tasks: Reminded[];
}

function joined(moments: readonly Moment[]): Moment[] {
  const byTime = new Map<string, Moment>();
  for (const moment of moments) {
    const key = `${moment.kind} ${moment.at}`;
    const { count = 0, tasks = [] } = byTime.get(key) ?? {};
    byTime.set(key, {
      ...moment,
      count: count + moment.count,
      tasks: [...tasks, ...moment.tasks].slice(0, MOST_FOLLOWED),
    });
  }
  return [...byTime.values()];
}

function timeOf({ kind, at, tasks: [task] }: Moment, hour: number): Instant {
  if (kind === "wake" || !task?.dueAt) return at;
  return reminderTime(task.dueAt, hour, kind === "early" ? (task.remindBefore ?? 0) : 0);
}

function reasonOf(kind: Moment["kind"], { dueAt, remindBefore }: Reminded, at: Instant): string {
  if (kind === "wake" || dueAt === null) return "Back from snooze";
  if (!isPlainDate(dueAt)) return kind === "due" ? "Due now" : `Due in ${leadTimeInWords(remindBefore ?? 0)}`;
  const days = differenceInCalendarDays(parseDue(dueAt), at);
  return ["Due today", "Due tomorrow"][days] ?? `Due in ${days} days`;
}

/** What should ring after `now`, soonest first. `hour` is that of reminders on plain dates. */
export function planReminders(moments: readonly Moment[], hour: number, now: Instant): Reminder[] {
  const reminders = new Map<string, Reminder>();
  // A task that wakes just as its due date rings does so once, as due.
  const wakesFirst = joined(moments).sort((a, b) => Number(b.kind === "wake") - Number(a.kind === "wake"));
  for (const moment of wakesFirst) {
    const { kind, tasks } = moment;
    const at = timeOf(moment, hour);
    if (at <= now || !tasks[0]) continue;
    if (moment.count > MOST_AT_ONCE) {
      const reason = kind === "early" ? "Due soon" : reasonOf(kind, tasks[0], at);
      const id = `${at} ${reason}`;
      const title = `${countOf(moment.count, "task")} ${reason.toLowerCase()}`;
      const body = [...tasks.slice(0, MOST_AT_ONCE).map(({ text }) => text), "…"].join("\n");
      reminders.set(id, { id, at, taskId: null, groupedIds: tasks.map((task) => task.id), title, body });
      continue;
    }
    for (const task of tasks) {
      const id = `${at} ${task.id}`;
      reminders.set(id, { id, at, taskId: task.id, title: task.text, body: reasonOf(kind, task, at) });
    }
  }
  return [...reminders.values()].sort((a, b) => a.at - b.at).slice(0, MOST_REMINDERS);
}

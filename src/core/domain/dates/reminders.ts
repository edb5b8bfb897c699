import { isPlainDate, parseDue } from "./due";
import { editStamp } from "../merge/stamps";
import type { Instant, Task } from "../records/records";
import { morningOf } from "./snooze";
import { countOf } from "../text/wording";

/** iOS keeps the 64 soonest notifications of an app, and drops the rest. */
export const MOST_REMINDERS = 60;
/** More tasks than this at one moment ring once, together. */
export const MOST_AT_ONCE = 3;

export interface Reminder {
  /** Starts with `at`, and is the same for as long as the reminder is. */
  id: string;
  at: Instant;
  /** Null for several tasks at once. */
  taskId: string | null;
  title: string;
  body: string;
}

export type ShownReminder = Pick<Reminder, "id" | "taskId">;

/** Whether a reminder that has rung is no longer true: its task is done, gone, snoozed since, or due at another time. */
export function isOutdated({ id }: ShownReminder, task: Task | undefined, now: Instant): boolean {
  if (task?.status !== "open" || task.deletedAt !== null) return true;
  const at = parseInt(id, 10);
  const { dueAt, snoozedUntil } = task;
  if ((snoozedUntil ?? now) > now && editStamp(task, "snoozedUntil") >= at) return true;
  return (
    at !== snoozedUntil &&
    (dueAt === null || at !== (isPlainDate(dueAt) ? morningOf(parseDue(dueAt)) : +parseDue(dueAt)))
  );
}

/** The open tasks that share a deadline, or the end of a person's snooze. */
export interface Moment {
  kind: "due" | "wake";
  at: Instant;
  count: number;
  /** The first `MOST_AT_ONCE` of them. */
  tasks: Pick<Task, "id" | "text" | "dueAt">[];
}

const hasNoTime = ({ kind, tasks }: Moment): boolean => kind === "due" && isPlainDate(tasks[0]?.dueAt ?? "");

function reasonOf(moment: Moment): string {
  if (moment.kind === "wake") return "Back from snooze";
  return hasNoTime(moment) ? "Due today" : "Due now";
}

/** What should ring after `now`, soonest first: at a due time, in the morning of a plain date, and when a snooze ends. */
export function planReminders(moments: readonly Moment[], now: Instant): Reminder[] {
  const reminders = new Map<string, Reminder>();
  // A task that wakes just as it falls due rings once, as due.
  const wakesFirst = [...moments].sort((a, b) => Number(a.kind === "due") - Number(b.kind === "due"));
  for (const moment of wakesFirst) {
    const at = hasNoTime(moment) ? morningOf(moment.at) : moment.at;
    if (at <= now) continue;
    const reason = reasonOf(moment);
    if (moment.count > MOST_AT_ONCE) {
      const id = `${at} ${reason}`;
      const title = `${countOf(moment.count, "task")} ${reason.toLowerCase()}`;
      const body = [...moment.tasks.map(({ text }) => text), "…"].join("\n");
      reminders.set(id, { id, at, taskId: null, title, body });
      continue;
    }
    for (const { id: taskId, text } of moment.tasks) {
      const id = `${at} ${taskId}`;
      reminders.set(id, { id, at, taskId, title: text, body: reason });
    }
  }
  return [...reminders.values()].sort((a, b) => a.at - b.at).slice(0, MOST_REMINDERS);
}

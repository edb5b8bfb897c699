import { type Calendar, loadCalendar } from "@/core/domain/dates/load-calendar";
import type { DateConventions } from "@/core/domain/dates/typed/days";
import type { DateChoice, TypedDate, TypedLine } from "@/core/domain/dates/typed/read";
import type { When } from "@/core/domain/dates/typed/resolve";
import type { Due, Task } from "@/core/domain/records/records";
import { checkedDue } from "@/core/domain/records/task-input";
import { Refusal } from "@/core/domain/refusal";
import { shortened } from "@/core/domain/text/wording";

import type { Workspace } from "../workspace";

export type { DateChoice, DateConventions, TypedDate, TypedLine };

const ISO_START = /^\d{4}-\d\d-\d\d(T|$)/;

/**
 * Reads a typed line, date and repeat included, without the database. Its `task` is for `addTask`, `addOutline` or,
 * given the `edited` task, for `editTask`. In that task's title, only a new phrase counts.
 */
export type LineReader = (
  line: string,
  options?: { choice?: DateChoice; edited?: Pick<Task, "text" | "dueAt"> },
) => TypedLine;

export type TaskOfLine = (line: string) => TypedLine["task"];

export async function loadLineReader(workspace: Workspace, conventions: DateConventions): Promise<LineReader> {
  return lineReader(await loadCalendar(), workspace, conventions);
}

/** Reads words that say nothing but when, such as `friday 3pm`, or an ISO date or time. */
export async function readWhen(workspace: Workspace, conventions: DateConventions, typed: string): Promise<When> {
  const words = typed.trim();
  if (ISO_START.test(words)) return { dueAt: checkedDue(words) as Due, repeat: null };
  const when = (await loadCalendar()).readDateText(words, { ...conventions, now: workspace.now() }, 0);
  if (when) return when;
  throw new Refusal(`“${shortened(words)}” is not a date. Try tomorrow, friday 3pm, in 2 hours or 2027-03-31.`);
}

/** For a caller that holds the calendar's code already and cannot wait, such as a field between two keys. */
export function lineReader(calendar: Calendar, workspace: Workspace, conventions: DateConventions): LineReader {
  return (line, { choice, edited } = {}) => {
    const circumstances = { ...conventions, now: workspace.now(), currentDue: edited?.dueAt };
    const read = calendar.readTypedLine(line, circumstances, choice);
    const phrases = read.date?.ranges.map(({ start, end }) => line.slice(start, end)) ?? [line];
    const isOld = edited && phrases.every((phrase) => edited.text.includes(phrase));
    if (isOld) return calendar.readTypedLine(line, circumstances, "text");
    // A new date alone moves this occurrence, and leaves the repeat.
    const { repeat, ...redated } = read.task;
    return edited && !repeat ? { ...read, task: redated } : read;
  };
}

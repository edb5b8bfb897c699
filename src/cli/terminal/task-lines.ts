import { shortIds, type TaskEdit, type Workspace } from "@/core";
import { dayOf, parseDue } from "@/core/domain/dates/due";
import { repeatInWords } from "@/core/domain/dates/repeat/words";
import { dayWords, dueWords, instantWords } from "@/core/domain/dates/words";
import { toPoints } from "@/core/domain/ranking/score";
import type { Task } from "@/core/domain/records/records";
import type { TaskRow } from "@/core/domain/records/task-row";
import { shortened } from "@/core/domain/text/wording";

import { aligned, type Line, type Span } from "./output";

export type ListedTask = TaskRow & { reason?: string };

/** A line for each task, in columns: its short id, score, due date and text, then its small print. */
export async function taskLines(workspace: Workspace, tasks: readonly ListedTask[]): Promise<Line[]> {
  const today = dayOf(workspace.now());
  const ids = await shortIds(
    workspace,
    tasks.map(({ id }) => id),
  );
  const starts = aligned(
    tasks.map((task): Span[] => [{ text: ids.get(task.id) ?? task.id, style: "cyan" }, score(task), due(task, today)]),
    [1],
  );
  return tasks.map((task, index) => {
    const facts = factsOf(task, today).join(", ");
    const rest: Span[] = [task.text.replace(/\n/g, " "), facts && { text: `  (${facts})`, style: "dim" }];
    return { columns: starts[index] ?? [], rest };
  });
}

/** What an edit wrote over. A terminal has no Undo, so this is what a slip is mended from. */
export function replacedLines({ text, dueAt, repeat }: Task, edit: TaskEdit, today: string): Line[] {
  return [
    edit.text !== undefined && edit.text !== text && `The text was: ${text}`,
    dueAt !== null && edit.dueAt !== undefined && edit.dueAt !== dueAt && `The due date was: ${dueWords(dueAt, today)}`,
    repeat && edit.repeat !== undefined && `The repeat was: ${repeatInWords(repeat)}`,
  ].flatMap((words): Line[] => (words ? [{ text: words, style: "dim" }] : []));
}

function score({ score, status, deletedAt }: TaskRow): Span {
  return { text: deletedAt !== null ? "deleted" : score === null ? status : toPoints(score).toFixed(1), style: "dim" };
}

function due({ dueAt, overdue, status }: TaskRow, today: string): Span {
  if (dueAt === null) return "";
  const isToday = status === "open" && dayOf(parseDue(dueAt)) === today;
  return { text: dueWords(dueAt, today), style: overdue ? "red" : isToday ? "yellow" : undefined };
}

function factsOf(task: ListedTask, today: string): string[] {
  const { parent, repeat, asleepUntil, subtasks } = task;
  return [
    task.reason,
    task.overdue && "overdue",
    task.inToday === "planned" && "in Today",
    parent && `under ${shortened(parent.text)}`,
    repeat && task.status === "open" && repeatInWords(repeat),
    asleepUntil !== null &&
      (asleepUntil === repeat?.wakesAt
        ? `off the list until ${dayWords(new Date(asleepUntil), today)}`
        : `snoozed until ${instantWords(asleepUntil, today)}`),
    subtasks.total > 0 && `${subtasks.done}/${subtasks.total} subtasks`,
    task.hasNotes && "notes",
  ].flatMap((fact) => (fact ? fact.charAt(0).toLowerCase() + fact.slice(1) : []));
}

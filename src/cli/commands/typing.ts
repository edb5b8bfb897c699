// The commands that read what a person typed, dates included.
import {
  addOutline,
  addTask,
  type DateConventions,
  didTo,
  editTask,
  exportedTasksQuery,
  findTaskId,
  findTaskIds,
  type LineReader,
  loadLineReader,
  planForToday,
  readWhen,
  removeFromToday,
  settingsQuery,
  snoozedInWords,
  snoozeTasks,
  taskDetailQuery,
  type TaskEdit,
  type TypedLine,
  untrackedInWords,
} from "@/core";
import { dayOf } from "@/core/domain/dates/due";
import { wakingOf } from "@/core/domain/dates/snooze";
import { writesDayFirst } from "@/core/domain/dates/words";
import type { Instant, Repeat } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { entryOf } from "@/core/domain/text/entry";
import { ordinal } from "@/core/domain/text/wording";

import type { Device } from "../device/device";
import { replacedLines } from "../terminal/task-lines";
import { type Answer, changed, withWas } from "./answer";

/** Stands for no date. */
const NONE = /^\s*(none|never|)\s*$/i;
const TASKWARRIOR_ATTRIBUTE = /(?<!\S)(due|project|priority|recur|scheduled|wait):\S+/;

async function conventionsOf({ workspace }: Device): Promise<DateConventions> {
  return { dayFirst: writesDayFirst(), weekStart: (await workspace.read(settingsQuery.run)).weekStart };
}

async function readerFor(
  device: Device,
  asTyped = false,
): Promise<(...line: Parameters<LineReader>) => TypedLine["task"]> {
  if (asTyped) return (text) => ({ text });
  const read = await loadLineReader(device.workspace, await conventionsOf(device));
  let hasRemarked = false;
  return (line, options) => {
    const { task, hasUnsupportedRepeat } = read(line, options);
    if (hasUnsupportedRepeat) device.remark(`Updraft cannot keep that repeat, so this stays as typed: ${line}`);
    hasRemarked ||= remarkOnAttribute(device, task.text);
    return task;
  };
}

async function dueFields(device: Device, due: string | undefined): Promise<Pick<TaskEdit, "dueAt" | "repeat">> {
  if (due === undefined) return {};
  return NONE.test(due) ? { dueAt: null } : whenOf(device, due);
}

/** Here the words can only be a time, so a bare length, such as `3 days` or `2h`, counts from now. */
async function whenOf(device: Device, typed: string): ReturnType<typeof readWhen> {
  const words = typed.replace(/^(for )?(?=(\d+|an?) ?(min|hour|day|week|month)|\d+[mhdw]$)/i, "in ");
  return readWhen(device.workspace, await conventionsOf(device), words);
}

function remarkOnAttribute({ remark }: Device, text: string): boolean {
  const [attribute] = TASKWARRIOR_ATTRIBUTE.exec(text) ?? [];
  if (attribute)
    remark(`“${attribute}” is only text here. Updraft reads a line such as: Pay rent @home #bills friday 3pm`);
  return !!attribute;
}

function remarkOnUntracked({ remark }: Device, { untracked }: { untracked: readonly string[] }): void {
  const words = untrackedInWords(untracked);
  if (words) remark(words.message);
}

export interface Adding {
  /** A line, or a list. */
  text: string;
  notes?: string;
  due?: string;
  under?: string;
  today?: boolean;
  asTyped?: boolean;
}

export async function add(device: Device, adding: Adding): Promise<Answer> {
  const { workspace } = device;
  const { text, notes, due, under, today: forToday, asTyped } = adding;
  const parentId = under === undefined ? null : await findTaskId(workspace, under);
  const taskOf = await readerFor(device, asTyped || due !== undefined);
  const defaults = { ...(await dueFields(device, due)), forToday };
  const { list, lines } = entryOf(text, "");
  if (list !== null) {
    if (notes) throw new Refusal("Notes go with one open task, and not with a list.");
    if (defaults.repeat) throw new Refusal("In a list, write each repeat in its own line.");
    const added = await addOutline(workspace, list, parentId, "", (line) => taskOf(line), defaults);
    remarkOnUntracked(device, added);
    return changed(workspace, added.ids, didTo(added.ids.length, "Added"));
  }
  const added = await addTask(workspace, { ...taskOf(lines[0]?.trim() ?? ""), notes, parentId, ...defaults }, {});
  remarkOnUntracked(device, added);
  return changed(
    workspace,
    [added.id],
    added.position && !added.waits ? `Added in ${ordinal(added.position)} place` : "Added",
  );
}

export interface Editing {
  id: string;
  text?: string;
  notes?: string;
  due?: string;
  repeat?: Repeat | null;
  today?: boolean;
  asTyped?: boolean;
}

/** What the `kept` fields held stays with the task as another version. */
export async function edit(device: Device, editing: Editing, kept: readonly ("text" | "notes")[]): Promise<Answer> {
  const { workspace } = device;
  const { text, notes, due, repeat, today, asTyped } = editing;
  if ([text, notes, due, repeat, today].every((value) => value === undefined))
    throw new Refusal("Say what to change: the text, notes, due date or repeat, or whether to do it today.");
  const id = await findTaskId(workspace, editing.id);
  const before = (await workspace.read(taskDetailQuery(id).run))?.task;
  if (before?.deletedAt !== null) throw new Refusal("That task has been deleted. Restore it first.");

  const fields: TaskEdit = { notes };
  if (text !== undefined)
    Object.assign(fields, (await readerFor(device, asTyped || due !== undefined))(text, { edited: before }));
  Object.assign(fields, await dueFields(device, due));
  // A new date alone moves this occurrence, and leaves the repeat.
  fields.repeat = repeat === undefined ? (fields.repeat ?? undefined) : repeat;
  remarkOnUntracked(device, await editTask(workspace, id, fields, before, kept));
  if (today) await planForToday(workspace, [id]);
  if (today === false && (await removeFromToday(workspace, [id])).stillDue > 0)
    device.remark("A task that is due stays in Today until it is rescheduled or snoozed.");

  const answer = await changed(workspace, [id], "Saved");
  const was = { text: before.text, due: before.dueAt ?? "none", repeat: before.repeat };
  return {
    ...withWas(answer, was),
    lines: async () => [...(await answer.lines()), ...replacedLines(before, fields, dayOf(workspace.now()))],
  };
}

export async function snooze(device: Device, input: { ids: string[]; until: string }): Promise<Answer> {
  const { workspace } = device;
  const ids = await findTaskIds(workspace, input.ids);
  const until = NONE.test(input.until) ? null : await wakingTime(device, input.until);
  const before = await workspace.read(exportedTasksQuery(ids).run);
  await snoozeTasks(workspace, ids, until);
  const was = before.map(({ id, snoozedUntil }) => ({ id, until: snoozedUntil ?? "none" }));
  return withWas(await changed(workspace, ids, snoozedInWords(ids.length, until, dayOf(workspace.now()))), was);
}

async function wakingTime(device: Device, typed: string): Promise<Instant> {
  const { dueAt, repeat } = await whenOf(device, typed.replace(/^(until|till|to) /i, ""));
  if (repeat) throw new Refusal("A snooze ends once. Give a day or a time.");
  return wakingOf(dueAt);
}

import { lineageOf } from "@/core/db/queries/tree";
import { newTask } from "@/core/domain/records/new-records";
import { parseOutline } from "@/core/domain/text/outline";
import type { Filter, Instant, Task } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { checkedRepeat } from "@/core/domain/dates/repeat/checked";
import { scheduledOn } from "@/core/domain/dates/repeat/schedule";
import { startsLater, withWakeUp } from "@/core/domain/dates/repeat/wake-up";
import { checkDepth, checkedDue, checkedNotes, checkedText } from "@/core/domain/records/task-input";
import { findTokens } from "@/core/domain/text/tokens";

import type { Change } from "../change";
import { reopenLineages } from "./completion";
import { taskIsGone } from "./find-task";
import { type Linked, linkTokens } from "./link-tokens";
import { seedSortKeysInLists } from "./seed-sort-keys";
import type { TaskOfLine } from "./typed-lines";
import { positionOf } from "../lists/task-queries";
import type { Outcome, Workspace } from "../workspace";

export type TaskInput = Pick<Task, "text"> &
  Partial<Pick<Task, "parentId" | "notes" | "dueAt" | "repeat">> & { forToday?: boolean };

/** What a list gives to a task that is added to it, so that it shows there. A typed date comes first. */
export type TaskDefaults = Pick<TaskInput, "forToday" | "dueAt">;

export interface AddedTask extends Linked {
  id: string;
  /** Where it landed in the list that was asked about, from 1. Null if that does not show it, or none was. */
  position: number | null;
  /** It is a repeat that starts later, so only Upcoming shows it for now. */
  waits: boolean;
}

export function addTask(
  workspace: Workspace,
  input: TaskInput,
  list?: { filter?: Filter },
): Promise<Outcome<AddedTask>> {
  return workspace.change("Add task", async (change) => {
    const { parentId = null, notes = "", dueAt = null, repeat = null } = input;
    const [createdAt = change.now] = workspace.creationTimes(1, change.now);
    const task: Task = {
      ...newTask(change.newId(), checkedText(input.text), createdAt),
      parentId,
      plannedAt: input.forToday ? createdAt : null,
      notes: checkedNotes(notes),
      dueAt: checkedDue(dueAt),
      repeat: checkedRepeat(repeat),
    };
    checkDepth((await openParent(change, parentId)) + 1);
    const linked = await insertTasks(change, [task]);
    const position = list ? await positionOf(change.db, task.id, list.filter) : null;
    return { id: task.id, ...linked, position, waits: asFirstOccurrence(task, change.now).snoozedUntil !== null };
  });
}

const asWritten: TaskOfLine = (text) => ({ text });

/**
 * One task for each pasted line, in the written order. All arrive, or none. Lines that are not nested start
 * with `start` unless they have its tokens, so that a filtered list shows them all. `taskOf` reads the dates of
 * lines that are not ticked, and `defaults` are for those that are not nested.
 */
export function addOutline(
  workspace: Workspace,
  pasted: string,
  parentId: string | null = null,
  start = "",
  taskOf: TaskOfLine = asWritten,
  defaults: TaskDefaults = {},
): Promise<Outcome<Linked & { ids: string[] }>> {
  return workspace.change("Add tasks", async (change) => {
    const items = parseOutline(pasted);
    if (items.length === 0) checkedText("");
    const baseDepth = await openParent(change, parentId);
    const times = workspace.creationTimes(items.length, change.now);
    const lineage: Task[] = [];
    const tasks = items.map(({ text: written, depth, done, line }, index) => {
      const task = onLine(line, () => {
        checkDepth(baseDepth + depth);
        const { text, dueAt = null, repeat = null } = (done ? asWritten : taskOf)(written);
        const title = checkedText(depth === 1 ? withTokensOf(start, text) : text);
        const blank = newTask(change.newId(), title, times[index] ?? change.now);
        return { ...blank, dueAt: checkedDue(dueAt), repeat: checkedRepeat(repeat) };
      });
      lineage.length = depth - 1;
      task.parentId = lineage.at(-1)?.id ?? parentId;
      if (defaults.forToday && depth === 1) task.plannedAt = task.createdAt;
      if (depth === 1) task.dueAt ??= checkedDue(defaults.dueAt ?? null);
      lineage.push(task);
      // An unticked line keeps all above it open, as adding a subtask does.
      for (const member of done ? [task] : lineage) {
        member.status = done ? "done" : "open";
        member.completedAt = done ? change.now : null;
      }
      return task;
    });
    return { ids: tasks.map(({ id }) => id), ...(await insertTasks(change, tasks)) };
  });
}

function withTokensOf(start: string, text: string): string {
  if (start === "") return text;
  const own = findTokens(text);
  const lacking = findTokens(start).filter(
    ({ kind, name }) => !own.some((has) => has.kind === kind && has.name === name),
  );
  return [...lacking.map((token) => start.slice(token.start, token.end)), text].join(" ");
}

function onLine<Result>(line: number, check: () => Result): Result {
  try {
    return check();
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(`Line ${line}: ${error.message}`, error.field) : error;
  }
}

/** Gives its depth once it is reopened: an open task under a done one shows at top level only until then. */
async function openParent(change: Change, id: string | null): Promise<number> {
  if (id === null) return 0;
  await reopenLineages(change, [id]);
  const { length } = await lineageOf(change.db, id);
  if (length === 0) throw taskIsGone();
  return length;
}

function asFirstOccurrence(task: Task, now: Instant): Task {
  if (task.repeat === null) return task;
  const repeat = scheduledOn(task.repeat, task.dueAt);
  const sleeps = task.plannedAt === null && startsLater(task, now);
  return { ...task, ...(sleeps ? withWakeUp(repeat, task.dueAt, now) : { repeat }) };
}

/** Stores new tasks with their sort keys, keywords, tags and events. */
async function insertTasks(change: Change, tasks: readonly Task[]): Promise<Linked> {
  const linked = await linkTokens(
    change,
    tasks.map(({ text }) => text),
  );
  const sortKeys = await seedSortKeysInLists(change.db, tasks);
  await change.create(
    "task",
    tasks.map((task, index) => ({ ...asFirstOccurrence(task, change.now), sortKey: sortKeys[index] ?? task.sortKey })),
  );
  for (const { id, status } of tasks) {
    change.log("created", id);
    if (status === "done") change.log("completed", id);
  }
  return linked;
}

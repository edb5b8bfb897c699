import { descendantsOf } from "@/core/db/queries/tree";
import { dayOf, isPlainDate, onDay, parseDue } from "@/core/domain/dates/due";
import { loadCalendar } from "@/core/domain/dates/load-calendar";
import type { Due, Repeat, Task } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { repeatMovedTo } from "@/core/domain/dates/repeat/form";
import { haveSamePattern, scheduledDue, scheduledOn } from "@/core/domain/dates/repeat/schedule";
import { parseRule } from "@/core/domain/dates/repeat/rule";
import { OUT_OF_TODAY } from "@/core/domain/today/plan";

import { applyTaskEdits } from "../tasks/edit-tasks";
import { liveTasks, taskIsGone } from "../tasks/find-task";
import type { Outcome, Workspace } from "../workspace";
import { adjustRepeats } from "./adjust-repeats";
import { advancedTree, childrenByParent, withSortKeys } from "./next-occurrence";
import { copyOfTask, storeCopies } from "./store-copies";

/** Null stops the repeat, and leaves a one-off task. A task with no due date gets the rule's first day. */
export function setRepeat(workspace: Workspace, id: string, repeat: Repeat | null): Promise<Outcome> {
  return workspace.change(repeat ? "Repeat" : "Stop repeating", async (change) => {
    const [record] = await liveTasks(change.db, [id]);
    if (!record) throw taskIsGone();
    const rule = repeat && parseRule(repeat.rule);
    const dueAt = record.dueAt ?? (rule && (await loadCalendar()).firstDayOf(rule, dayOf(change.now)));
    const scheduled = repeat && scheduledOn(repeat, scheduledDueUnder(repeat, record));
    await applyTaskEdits(change, [{ record, patch: { repeat: scheduled, dueAt } }]);
  });
}

/** A new ending leaves the schedule alone. A new pattern starts on the due day, at the series' time if the task has none. */
function scheduledDueUnder(repeat: Repeat, task: Task): Due | null {
  if (task.repeat && haveSamePattern(task.repeat, repeat)) return scheduledDue(task);
  return task.dueAt && isPlainDate(task.dueAt) ? onDay(scheduledDue(task), task.dueAt) : task.dueAt;
}

/** Makes the later occurrences follow the day and time that this one was moved to. */
export function moveSeries(workspace: Workspace, id: string): Promise<Outcome> {
  return workspace.change("Move later ones", async (change) => {
    const [record] = await liveTasks(change.db, [id]);
    if (!record?.repeat || record.dueAt === null) throw new Refusal("Only a repeat with a due date can be moved.");
    const day = dayOf(parseDue(record.dueAt));
    const isSameDay = day === dayOf(parseDue(scheduledDue(record) ?? day));
    const repeat = scheduledOn(isSameDay ? record.repeat : repeatMovedTo(record.repeat, day), record.dueAt);
    await applyTaskEdits(change, [{ record, patch: { repeat } }]);
  });
}

/**
 * Moves a task on to its next occurrence, without completing it. Its finished subtasks leave it and stay in Completed,
 * and open copies take their place.
 */
export function skipOccurrence(workspace: Workspace, id: string): Promise<Outcome<{ nextDue: Due }>> {
  return workspace.change("Skip", async (change) => {
    const [task] = await liveTasks(change.db, [id]);
    if (task?.status !== "open" || task.repeat === null) throw new Refusal("Only an open repeat can be skipped.");
    const calendar = await loadCalendar();
    const occurrence = calendar.nextOccurrence(task, change.now, "skipped");
    if (!occurrence) throw new Refusal("This is the last time, so there is nothing to skip to.");

    const subtasks = await descendantsOf(change.db, [id]);
    const records = new Map([task, ...subtasks].map((record) => [record.id, record]));
    const isDone = (each: string | null): boolean => records.get(each ?? "")?.status === "done";
    // Not the id that completing gives a subtask's copy: that one belongs under another parent.
    const nextId = (each: string): string => (isDone(each) ? calendar.successorId(`skipped:${each}`) : each);
    const advanced = advancedTree(calendar, task, childrenByParent(subtasks), occurrence, change.now);
    const tree = await withSortKeys(change.db, advanced);

    const movedOn = tree.flatMap(({ id: each, dueAt, snoozedUntil, sortKey }) => {
      const record = records.get(each);
      return record && !isDone(each) ? { record, patch: { ...OUT_OF_TODAY, dueAt, snoozedUntil, sortKey } } : [];
    });
    await change.edit("task", movedOn);
    await adjustRepeats(change, new Map(tree.filter((each) => !isDone(each.id)).map((each) => [each.id, each.repeat])));
    const finished = subtasks.filter((each) => isDone(each.id) && !isDone(each.parentId));
    await change.editAll("task", finished, { parentId: null });
    const copies = tree
      .filter((source) => isDone(source.id))
      .map((source) => ({
        source,
        copy: { ...copyOfTask(source, nextId(source.id), change.now), parentId: nextId(source.parentId ?? id) },
      }));
    await storeCopies(change, copies);
    return { nextDue: occurrence.dueAt };
  });
}

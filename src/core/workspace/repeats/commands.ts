import { descendantsOf } from "@/core/db/queries/tree";
import { dayOf } from "@/core/domain/dates/due";
import { loadCalendar } from "@/core/domain/dates/load-calendar";
import type { Due, Repeat } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { parseRule } from "@/core/domain/dates/repeat/rule";
import { OUT_OF_TODAY } from "@/core/domain/today/plan";

import { applyTaskEdits } from "../tasks/edit-tasks";
import { liveTasks, taskIsGone } from "../tasks/find-task";
import type { Outcome, Workspace } from "../workspace";
import { childrenByParent, nextRound, withSortKeys } from "./rounds";

/** Null stops the repeat, and leaves a one-off task. A task with no due date gets the rule's first day. */
export function setRepeat(workspace: Workspace, id: string, repeat: Repeat | null): Promise<Outcome> {
  return workspace.change(repeat ? "Repeat" : "Stop repeating", async (change) => {
    const [record] = await liveTasks(change.db, [id]);
    if (!record) throw taskIsGone();
    const rule = repeat && parseRule(repeat.rule);
    const dueAt = record.dueAt ?? (rule && (await loadCalendar()).firstDayOf(rule, dayOf(change.now)));
    await applyTaskEdits(change, [{ record, patch: { repeat, dueAt } }]);
  });
}

/** Moves a task on to its next occurrence. Nothing goes to Completed. */
export function skipOccurrence(workspace: Workspace, id: string): Promise<Outcome<{ nextDue: Due }>> {
  return workspace.change("Skip", async (change) => {
    const [task] = await liveTasks(change.db, [id]);
    if (task?.status !== "open" || task.repeat === null) throw new Refusal("Only an open repeat can be skipped.");
    const calendar = await loadCalendar();
    const occurrence = calendar.nextOccurrence(task, change.now, "skipped");
    if (!occurrence) throw new Refusal("This is the last time, so there is nothing to skip to.");

    const subtasks = await descendantsOf(change.db, [id]);
    const records = new Map([task, ...subtasks].map((record) => [record.id, record]));
    const round = await withSortKeys(
      change,
      nextRound(calendar, task, childrenByParent(subtasks), occurrence, change.now),
    );
    await change.edit(
      "task",
      round.flatMap(({ id: each, dueAt, snoozedUntil, repeat, status, completedAt, sortKey }) => {
        const record = records.get(each);
        if (record?.status === "done") change.log("reopened", each);
        return record
          ? { record, patch: { ...OUT_OF_TODAY, dueAt, snoozedUntil, repeat, status, completedAt, sortKey } }
          : [];
      }),
    );
    return { nextDue: occurrence.dueAt };
  });
}

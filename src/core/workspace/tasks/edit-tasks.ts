import { ranksById } from "@/core/db/queries/ranked";
import { deadlineOf } from "@/core/domain/dates/due";
import { checkedLeadTime } from "@/core/domain/dates/lead-time";
import { newRecord } from "@/core/domain/records/new-records";
import type { Instant, Patch, Repeat, Task, TextCopy } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { checkedRepeat } from "@/core/domain/dates/repeat/checked";
import { withScheduleKept } from "@/core/domain/dates/repeat/schedule";
import { withWakeUpFollowing } from "@/core/domain/dates/repeat/wake-up";
import { changedFields } from "@/core/domain/merge/stamps";
import { checkedDue, checkedNotes, checkedSnooze, checkedText } from "@/core/domain/records/task-input";
import { OUT_OF_TODAY } from "@/core/domain/today/plan";
import { namesIn } from "@/core/domain/text/tokens";

import type { Change, Edit } from "../change";
import { positionOf } from "../lists/task-queries";
import { NO_BIAS } from "../moves/bias";
import { holding } from "../moves/hold";
import { adjustRepeats } from "../repeats/adjust-repeats";
import { liveTasks, taskIsGone } from "./find-task";
import { type Linked, linkTokens } from "./link-tokens";
import { seedSortKeysInLists } from "./seed-sort-keys";
import type { Outcome, Workspace } from "../workspace";

export type TaskEdit = Partial<Pick<Task, "text" | "notes" | "dueAt" | "snoozedUntil" | "repeat" | "remindBefore">>;

export interface Edited extends Linked {
  /** Where a moved task went because its keywords changed, from 1. Null for any other edit. */
  position: number | null;
}

/**
 * Saves only the fields given. `loaded` is the text that the form started from: if that has changed since, the
 * version about to be overwritten is kept as a copy, as those of `alwaysKept` are. Saving a task that was deleted
 * meanwhile brings it back.
 */
export function editTask(
  workspace: Workspace,
  id: string,
  edit: TaskEdit,
  loaded: Pick<TaskEdit, "text" | "notes"> = {},
  alwaysKept: readonly TextCopy["field"][] = [],
): Promise<Outcome<Edited>> {
  return workspace.change("Edit task", async (change) => {
    const [record] = await change.db.get("task", [id]);
    if (!record) throw taskIsGone();
    const written = checkedPatch(record, edit, change.now);
    const clashing = (["text", "notes"] as const).filter(
      (field) => field in written && (alwaysKept.includes(field) || (loaded[field] ?? record[field]) !== record[field]),
    );
    await keepCopies(change, record, clashing);
    const linked = await applyTaskEdits(change, [{ record, patch: edit }]);
    return { ...linked, position: written.movedAt === null ? await positionOf(change.db, id) : null };
  });
}

/** Keeps what these fields hold now, before it is overwritten. */
export function keepCopies(change: Change, task: Task, fields: readonly TextCopy["field"][]): Promise<void> {
  const copies = fields
    .filter((field) => task[field] !== "")
    .map((field): TextCopy => ({
      ...newRecord(change.newId(), change.now),
      taskId: task.id,
      field,
      value: task[field],
      createdAt: change.now,
    }));
  return change.create("textCopy", copies);
}

/** Null wakes them. */
export function snoozeTasks(workspace: Workspace, ids: readonly string[], until: Instant | null): Promise<Outcome> {
  return workspace.change(until === null ? "Wake" : "Snooze", async (change) => {
    const tasks = (await liveTasks(change.db, ids)).filter(({ status }) => status === "open");
    if (tasks.length === 0 && ids.length > 0) throw new Refusal("That task is already done.");
    await applyTaskEdits(
      change,
      tasks.map((record) => ({ record, patch: { snoozedUntil: until } })),
    );
  });
}

/** Checks what a person changed, and writes it with all that follows from it. */
export async function applyTaskEdits(
  change: Change,
  requested: readonly { record: Task; patch: TaskEdit }[],
): Promise<Linked> {
  const adjusted = new Map<string, Repeat>();
  const edits = requested.map(({ record, patch: edit }): Edit<Task> => {
    const checked = checkedPatch(record, edit, change.now);
    const isNewRule = checked.repeat !== undefined;
    const { repeat, ...patch } = withScheduleKept(record, withWakeUpFollowing(record, checked, change.now), isNewRule);
    if (repeat && !isNewRule) adjusted.set(record.id, repeat);
    if (checked.snoozedUntil) change.log("snoozed", record.id);
    return { record, patch: isNewRule ? { ...patch, repeat } : patch };
  });
  const linked = await linkTokens(
    change,
    edits.flatMap(({ record, patch }) => patch.text ?? (record.deletedAt === null ? [] : record.text)),
  );
  await writeInPlace(change, edits);
  await adjustRepeats(change, adjusted);
  for (const { record, patch } of edits) {
    if (record.deletedAt !== null && Object.keys(patch).length > 0)
      change.log("restored", record.id, { status: record.status, createdAt: record.createdAt });
  }
  return linked;
}

/** With a new due date a task takes its place among its equals anew, unless it was moved: then it keeps its row. */
async function writeInPlace(change: Change, edits: readonly Edit<Task>[]): Promise<void> {
  const staysMoved = ({ record, patch }: Edit<Task>): boolean => record.movedAt !== null && patch.movedAt !== null;
  const unsettled = edits.filter(({ patch }) => patch.dueAt !== undefined || patch.movedAt === null);
  const reseeded = unsettled.filter((edit) => !staysMoved(edit));
  const sortKeys = await seedSortKeysInLists(
    change.db,
    reseeded.map(({ record, patch }) => ({ ...record, ...patch })),
  );
  reseeded.forEach(({ patch }, index) => (patch.sortKey = sortKeys[index]));

  const isOverdue = ({ dueAt }: Patch<Task>): boolean => !!dueAt && deadlineOf(dueAt) < change.now;
  const rescoredIds = unsettled
    .filter((edit) => staysMoved(edit) && isOverdue(edit.record) !== isOverdue(edit.patch))
    .map(({ record }) => record.id);
  const ranks = rescoredIds.length > 0 ? await ranksById(change.db, rescoredIds) : [];
  const tasks = ranks.filter((rank) => rank !== undefined);
  await holding(change, { tasks, prefers: "leastBias" }, () => change.edit("task", edits));
}

function checkedPatch(task: Task, edit: TaskEdit, now: Instant): Patch<Task> {
  const { text, notes, dueAt, snoozedUntil, repeat, remindBefore } = changedFields(task, edit);
  const patch = changedFields(task, {
    text: text === undefined ? text : checkedText(text),
    notes: notes === undefined ? notes : checkedNotes(notes),
    dueAt: dueAt === undefined ? dueAt : checkedDue(dueAt),
    snoozedUntil: snoozedUntil === undefined ? snoozedUntil : checkedSnooze(snoozedUntil, now),
    repeat: repeat && checkedRepeat(repeat),
    remindBefore: remindBefore === undefined ? remindBefore : checkedLeadTime(remindBefore),
    ...(snoozedUntil ? OUT_OF_TODAY : {}),
  });
  // The bias made up for the old keywords. Added to new ones, it would throw the task far from where it was put.
  const keywordsOf = (words: string): string => namesIn(words).keyword.sort().join(" ");
  const losesBias =
    task.movedAt !== null && patch.text !== undefined && keywordsOf(patch.text) !== keywordsOf(task.text);
  return losesBias ? { ...patch, ...NO_BIAS } : patch;
}

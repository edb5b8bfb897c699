import { IS_DONE, IS_OPEN, IS_TOP } from "@/core/db/derived/layers";
import { dismissSuggestedTask, moveInToday, parkKeyword, planForToday, removeFromToday } from "@/core";
import { DAY_MS, dayOf } from "@/core/domain/dates/due";
import { NO_FILTER } from "@/core/domain/records/filter";
import { addOutline, addTask } from "@/core/workspace/tasks/add-tasks";
import { addToken, removeToken, rescheduleOverdue, setDueDates } from "@/core/workspace/tasks/bulk-edits";
import { completeTasks, reopenTask } from "@/core/workspace/tasks/completion";
import { deleteTasks, restoreTask } from "@/core/workspace/tasks/deletion";
import { resetBias } from "@/core/workspace/moves/bias";
import { editTask, snoozeTasks } from "@/core/workspace/tasks/edit-tasks";
import { resetBiasesOf, setElevation } from "@/core/workspace/keywords/elevation";
import { deleteKeyword, renameKeyword } from "@/core/workspace/keywords/rename";
import { trackKeywords, untrackKeyword } from "@/core/workspace/keywords/tracking";
import { moveTask, moveToEnd, nudgeTask } from "@/core/workspace/moves/move";
import { moveUnder } from "@/core/workspace/tasks/reparent";
import { setRepeat, skipOccurrence } from "@/core/workspace/repeats/commands";
import { dismissCopy, restoreCopy } from "@/core/workspace/tasks/text-copies";
import { deleteView, moveView, renameView, saveView } from "@/core/workspace/views/views";
import type { Device } from "@test/support/workspace";

import type { Random } from "../../bench/workspaces/random";

const KEYWORDS = ["home", "work", "health", "garden", "taxes", "дача", "car", "kids", "trip", "books", "bank", "gym"];
const TAGS = ["errand", "call", "deep", "quick"];

/** Every typed text carries one of these, so that it can be found again after renames and merges. */
export const MARK = /~\d+~/;

/** Every kind of edit that a person can make, each with its weight. One may be refused, or change nothing. */
export function editsFor({ workspace, connection, clock }: Device, random: Random, newMark: () => string) {
  const among = (query: string) => random.pick(connection.sqlite.prepare(query).pluck().all() as string[]) ?? "none";
  // Mostly the same few tasks on every device, so that edits collide.
  const taskWhere = (condition: string) =>
    random.chance(0.7)
      ? among(`SELECT id FROM task t WHERE ${condition} ORDER BY createdAt, id LIMIT 6`)
      : among(`SELECT id FROM task t WHERE ${condition} ORDER BY createdAt DESC, id LIMIT 60`);
  const open = () => taskWhere(IS_OPEN.sql);
  const listed = () => taskWhere(`${IS_TOP.sql} AND NOT asleep`);
  const repeating = () => taskWhere(`${IS_OPEN.sql} AND repeat IS NOT NULL`);
  const several = () => [...new Set(Array.from({ length: 2 + random.below(4) }, open))];
  const keyword = () => among("SELECT id FROM keyword WHERE deletedAt IS NULL ORDER BY id");
  const view = () => among("SELECT id FROM savedView WHERE deletedAt IS NULL ORDER BY id LIMIT 4");
  const copy = () => among("SELECT id FROM textCopy WHERE deletedAt IS NULL ORDER BY createdAt DESC, id LIMIT 10");
  const direction = () => random.pick(["up", "down"] as const);
  const tokens = (sigil: string, names: string[], most: number) =>
    Array.from({ length: random.below(most + 1) }, () => sigil + random.pick(names));
  const text = () => ["Task", newMark(), ...tokens("@", KEYWORDS, 2), ...tokens("#", TAGS, 1)].join(" ");
  const token = () =>
    random.chance(0.7)
      ? { kind: "keyword" as const, name: keyword() }
      : { kind: "tag" as const, name: random.pick(TAGS) };
  const soon = () => clock.now + 1 + random.below(5 * DAY_MS);
  const due = () => random.pick([null, dayOf(soon()), new Date(soon() - 2 * DAY_MS).toISOString()]);
  const repeat = () => ({
    rule: random.pick(["FREQ=DAILY", "FREQ=WEEKLY"]),
    from: random.pick(["due", "completion"] as const),
  });

  return {
    add: [8, () => addTask(workspace, { text: text(), dueAt: due() })],
    addSubtask: [3, () => addTask(workspace, { text: text(), parentId: open() })],
    paste: [1, () => addOutline(workspace, `${text()}\n  ${text()}\n${text()}`)],
    text: [14, () => editTask(workspace, open(), { text: text() })],
    saveOverChange: [1, () => editTask(workspace, open(), { text: text() }, { text: "as the editor loaded it" })],
    notes: [10, () => editTask(workspace, open(), { notes: random.chance(0.9) ? `Line\n${newMark()}` : "" })],
    due: [5, () => editTask(workspace, open(), { dueAt: due() })],
    remind: [1, () => editTask(workspace, open(), { remindBefore: random.pick([null, 15, 1440]) })],
    snooze: [3, () => snoozeTasks(workspace, [open()], random.chance(0.7) ? soon() : null)],
    complete: [4, () => completeTasks(workspace, [open()], random.pick(["complete", "keep"] as const))],
    reopen: [3, () => reopenTask(workspace, taskWhere(IS_DONE.sql))],
    delete: [3, () => deleteTasks(workspace, [open()])],
    restore: [2, () => restoreTask(workspace, taskWhere("deletedAt IS NOT NULL"))],
    move: [6, () => moveTask(workspace, { id: listed(), passedId: listed(), direction: direction() })],
    moveToEnd: [1, () => moveToEnd(workspace, listed(), direction())],
    nudge: [1, () => nudgeTask(workspace, { id: listed(), direction: direction() })],
    resetBias: [1, () => resetBias(workspace, open())],
    plan: [2, () => planForToday(workspace, several())],
    unplan: [1, () => removeFromToday(workspace, [open()])],
    moveInToday: [
      1.5,
      () => moveInToday(workspace, taskWhere(`${IS_OPEN.sql} AND plannedAt`), { direction: direction() }),
    ],
    dismiss: [1, () => dismissSuggestedTask(workspace, open())],
    park: [0.5, () => parkKeyword(workspace, keyword())],
    repeat: [3, () => setRepeat(workspace, open(), random.chance(0.8) ? repeat() : null)],
    completeRepeat: [2, () => completeTasks(workspace, [repeating()])],
    skip: [1, () => skipOccurrence(workspace, repeating())],
    bulkComplete: [0.3, () => completeTasks(workspace, several())],
    bulkSnooze: [0.5, () => snoozeTasks(workspace, several(), soon())],
    bulkDelete: [0.3, () => deleteTasks(workspace, several())],
    bulkDue: [0.5, () => setDueDates(workspace, several(), due())],
    bulkAddToken: [1, () => addToken(workspace, several(), token())],
    bulkRemoveToken: [1, () => removeToken(workspace, several(), token())],
    rescheduleOverdue: [0.2, () => rescheduleOverdue(workspace, dayOf(soon()))],
    reparent: [
      5,
      () => moveUnder(workspace, random.chance(0.8) ? [open()] : several(), random.chance(0.7) ? open() : null),
    ],
    elevation: [3, () => setElevation(workspace, keyword(), random.below(101) / 10)],
    renameOrMerge: [1.5, () => renameKeyword(workspace, keyword(), random.pick(KEYWORDS))],
    deleteKeyword: [1, () => deleteKeyword(workspace, keyword())],
    track: [1, () => trackKeywords(workspace, [keyword()])],
    untrack: [0.7, () => untrackKeyword(workspace, keyword())],
    resetBiases: [0.3, () => resetBiasesOf(workspace, keyword())],
    saveView: [1, () => saveView(workspace, `View ${newMark()}`, { ...NO_FILTER, keywordIds: [keyword()] })],
    renameView: [1, () => renameView(workspace, view(), `View ${newMark()}`)],
    moveView: [1, () => moveView(workspace, view(), random.below(4))],
    deleteView: [0.5, () => deleteView(workspace, view())],
    restoreCopy: [1, () => restoreCopy(workspace, copy())],
    dismissCopy: [1, () => dismissCopy(workspace, copy())],
    undo: [6, () => workspace.undo()],
    redo: [2, () => workspace.redo()],
  } satisfies Record<string, [weight: number, edit: () => Promise<unknown>]>;
}

import { overdueTaskIds } from "@/core/db/queries/overdue";
import { indexOf, ranksMatching } from "@/core/db/queries/ranked";
import { longOverdueIds } from "@/core/db/queries/today";
import { batchesOf } from "@/core/db/engine/session";
import { dayOf, deadlineOf, isPlainDate, onDay, parseDue } from "@/core/domain/dates/due";
import { topDown } from "@/core/domain/ranking/order";
import type { Due, Instant, Task } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { characterCount, checkedDue, MAX_TEXT } from "@/core/domain/records/task-input";
import {
  checkedName,
  findTokens,
  namesIn,
  SIGILS,
  type TokenKind,
  type TokenName,
  withoutTokens,
} from "@/core/domain/text/tokens";

import type { Change } from "../change";
import { siblingsUnder } from "../moves/lists";
import { applyTaskEdits, type TaskEdit } from "./edit-tasks";
import { liveTasks } from "./find-task";
import type { Linked } from "./link-tokens";
import type { Outcome, Workspace } from "../workspace";

export type { TokenName };
export type BulkEdited = Outcome<Linked & { count: number }>;

/** Gives nothing for a task that stays as it is. */
type EditOf = (task: Task) => TaskEdit | undefined;

async function editEach(change: Change, ids: readonly string[], editOf: EditOf) {
  const result = { untracked: [] as string[], count: 0 };
  // Last batch first, since tasks that get a due date go above those that already have it.
  for (const batch of batchesOf(ids).reverse()) {
    const edits = (await liveTasks(change.db, batch)).flatMap((record) => {
      const patch = editOf(record);
      return patch ? { record, patch } : [];
    });
    result.untracked.push(...(await applyTaskEdits(change, edits)).untracked);
    result.count += edits.length;
  }
  return result;
}

/** A new day keeps each task's time of day, unless that would leave it overdue on a day that is not over. */
function redated(task: Task, due: Due | null, now: Instant): Due | null {
  if (due === null || !isPlainDate(due)) return due;
  const timed = onDay(task.dueAt, due);
  return deadlineOf(timed) < now && deadlineOf(due) >= now ? due : timed;
}

function redate(change: Change, ids: readonly string[], due: Due | null): ReturnType<typeof editEach> {
  const checked = checkedDue(due);
  return editEach(change, ids, (task) => ({ dueAt: redated(task, checked, change.now) }));
}

/** Null takes their due dates away. */
export function setDueDates(workspace: Workspace, ids: readonly string[], due: Due | null): Promise<BulkEdited> {
  return workspace.change("Set due date", (change) => redate(change, ids, due));
}

/** Upcoming shows a task when it is due or when it wakes, whichever is sooner. That one moves, and the other if it would be sooner. */
function onAnotherDay(task: Task, to: Due, now: Instant): TaskEdit {
  const { dueAt, snoozedUntil, repeat } = task;
  const due = { dueAt: redated(task, to, now) };
  // A repeat's own sleep follows its due date.
  if (snoozedUntil === null || snoozedUntil <= now || snoozedUntil === repeat?.wakesAt) return due;
  const wakesAt = parseDue(isPlainDate(to) ? onDay(new Date(snoozedUntil).toISOString(), to) : to).getTime();
  const snooze = { snoozedUntil: wakesAt > now ? wakesAt : null };
  const deadline = dueAt === null ? Infinity : deadlineOf(dueAt);
  if (deadline < snoozedUntil) return dayOf(snoozedUntil) < dayOf(wakesAt) ? { ...due, ...snooze } : due;
  return deadline < wakesAt || (wakesAt <= now && dueAt === null) ? { ...due, ...snooze } : snooze;
}

export function moveToDay(workspace: Workspace, ids: readonly string[], to: Due): Promise<BulkEdited> {
  return workspace.change("Move to another day", (change) =>
    editEach(change, ids, (task) => onAnotherDay(task, checkedDue(to) ?? to, change.now)),
  );
}

/** `long` takes only the tasks that Today folds away. */
export function rescheduleOverdue(workspace: Workspace, due: Due, which: "all" | "long" = "all"): Promise<BulkEdited> {
  const idsIn = which === "all" ? overdueTaskIds : longOverdueIds;
  return workspace.change("Reschedule", async (change) => redate(change, await idsIn(change.db), due));
}

/** `position` is where the highest of the tasks now stands in the Task List, from 1, if a keyword changed. */
export type TokenEdited = BulkEdited & { position: number | null };

async function editTokens(change: Change, ids: readonly string[], kind: TokenKind, editOf: EditOf) {
  const edited = await editEach(change, ids, editOf);
  const list = siblingsUnder(null);
  const ranks = kind === "keyword" && edited.count > 0 ? await ranksMatching(change.db, ids, list.filter) : [];
  const [highest] = topDown(ranks.filter(({ parentId }) => parentId === null));
  return { ...edited, position: highest ? (await indexOf(change.db, list, highest)) + 1 : null };
}

/** Writes the keyword or tag at the end of each task that lacks it. */
export function addToken(
  workspace: Workspace,
  ids: readonly string[],
  { kind, name: typed }: TokenName,
): Promise<TokenEdited> {
  return workspace.change(`Add ${kind}`, (change) => {
    const name = checkedName(typed, kind);
    return editTokens(change, ids, kind, ({ text }) => {
      if (namesIn(text)[kind].includes(name)) return undefined;
      const longer = `${text} ${SIGILS[kind]}${name}`;
      if (characterCount(longer) <= MAX_TEXT) return { text: longer };
      throw new Refusal(`That would make a task longer than ${MAX_TEXT} characters, so none was changed.`, "name");
    });
  });
}

/** A task that is nothing but the token keeps the word, without its sigil. */
export function removeToken(
  workspace: Workspace,
  ids: readonly string[],
  { kind, name }: TokenName,
): Promise<TokenEdited> {
  return workspace.change(`Remove ${kind}`, (change) =>
    editTokens(change, ids, kind, ({ text }) => {
      const tokens = findTokens(text).filter((token) => token.kind === kind && token.name === name);
      return tokens.length === 0 ? undefined : { text: withoutTokens(text, tokens) || name };
    }),
  );
}

/** The keywords and tags that these tasks carry, the most common first. */
export function tokensCarriedBy(
  workspace: Workspace,
  ids: readonly string[],
): Promise<(TokenName & { count: number })[]> {
  return workspace.read(async (db) => {
    const found = new Map<string, TokenName & { count: number }>();
    for (const { text } of await liveTasks(db, ids)) {
      for (const [key, { kind, name }] of new Map(
        findTokens(text).map((token) => [SIGILS[token.kind] + token.name, token]),
      )) {
        found.set(key, { kind, name, count: (found.get(key)?.count ?? 0) + 1 });
      }
    }
    return [...found.values()].sort((a, b) => b.count - a.count);
  });
}

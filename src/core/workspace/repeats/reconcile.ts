// Sync merges each task by itself, but a successor is copied from its predecessor as one device saw it. So when a
// finished occurrence turns out to differ from that, its successor is worked out again.
import type { LocalValue } from "@/core/db/engine/local-values";
import type { Reader } from "@/core/db/engine/reader";
import { liveCopiesOf } from "@/core/db/queries/text-copies";
import type { Transaction } from "@/core/db/write/transaction";
import { DAY_MS } from "@/core/domain/dates/due";
import { type Calendar, loadCalendar } from "@/core/domain/dates/load-calendar";
import type { Occurrence } from "@/core/domain/dates/repeat/occurrences";
import { type Dated, haveSamePattern, isOffSchedule, scheduledDue } from "@/core/domain/dates/repeat/schedule";
import { derivedId } from "@/core/domain/merge/derived-id";
import { applyPatch, type Base, changedFields, editStamp, TYPED_FIELDS } from "@/core/domain/merge/stamps";
import { copyOf } from "@/core/domain/merge/text-copy";
import type { Task, TextCopy } from "@/core/domain/records/records";

import type { Change, Edit } from "../change";
import { withSortKeys } from "./next-occurrence";
import { type CopiedField, wasCopiedAgain, wasEdited, withoutOwnEdits } from "./own-edits";

const INHERITED = ["text", "notes", "remindBefore"] as const;
/** How long a successor that has not arrived is waited for. It may be in a later batch than its predecessor. */
const LONGEST_WAIT_MS = 7 * DAY_MS;

/** What a finished occurrence has yet to pass on. */
interface Correction {
  id: string;
  fields: (typeof INHERITED)[number][];
  /** Hashes of the texts that the two devices' successors started with. */
  copiedTexts: string[];
  changesSchedule: boolean;
  /** The successor's date is wrong only if version 0.1.0 made it. */
  mayBeMiscounted: boolean;
}

const CORRECTIONS: LocalValue<Correction[]> = { key: "successorCorrections", initial: [] };

export interface ReceivedTask {
  local: Task;
  remote: Task;
  merged: Task;
}

/** Notes which successors `reconcileSuccessors` must look at. Gives the text copies that should be kept. */
export async function noteReceivedRepeats(tx: Transaction, received: readonly ReceivedTask[]): Promise<TextCopy[]> {
  const corrections = received.flatMap((task) => correctionFrom(task) ?? []);
  if (corrections.length > 0) await tx.setLocal(CORRECTIONS, [...(await tx.local(CORRECTIONS)), ...corrections]);
  return received.flatMap(overwrittenTexts);
}

function correctionFrom(received: ReceivedTask): Correction | undefined {
  const { local, remote, merged } = received;
  if (merged.status !== "done") return undefined;
  // Such an edit may have been sent already, and merged by version 0.1.0, which passes nothing on.
  const wasEditedWhileOpen = (field: CopiedField): boolean => local.status === "open" && wasEdited(local, field);
  const hasNewRule = editStamp(local, "repeat") !== editStamp(remote, "repeat");
  const wasCompletedTwice = local.status === remote.status && local.completedAt !== remote.completedAt;
  // Version 0.1.0 counts the next date from where the occurrence was moved to.
  const wasMoved = local.status === "open" && isOffSchedule(merged) && scheduledDue(merged) === scheduledDue(remote);
  const changesSchedule = merged.repeat
    ? hasNewRule || wasCompletedTwice
    : (hasNewRule || wasEditedWhileOpen("repeat")) && wasStopped(received);
  const mayBeMiscounted = merged.repeat !== null && (wasMoved || wasEditedWhileOpen("repeat"));

  const mayHaveSuccessor = merged.repeat !== null || changesSchedule || (merged.parentId !== null && local.pending);
  const fields = INHERITED.filter((field) => {
    if (!mayHaveSuccessor) return false;
    if (local[field] === remote[field]) return wasEditedWhileOpen(field);
    const author = lastToEdit(received, field);
    return author.status === "open" || editStamp(author, field) < editStamp(author, "status");
  });
  if (fields.length === 0 && !changesSchedule && !mayBeMiscounted) return undefined;
  const copiedTexts = fields.flatMap((field) => [local, remote].map((side) => derivedId(String(side[field]))));
  return { id: merged.id, fields, copiedTexts, changesSchedule, mayBeMiscounted };
}

const lastToEdit = ({ local, remote }: ReceivedTask, field: CopiedField): Task =>
  editStamp(local, field) > editStamp(remote, field) ? local : remote;

/**
 * Whether a person took the repeat away before seeing the task finished. Reopen takes it away too, and that does not end
 * the series: by an automatic write, or in version 0.1.0 by the edit that sets the status.
 */
function wasStopped(received: ReceivedTask): boolean {
  const { local, remote } = received;
  const ruler = lastToEdit(received, "repeat");
  const [stoppedAt, statusAt] = [editStamp(ruler, "repeat"), editStamp(ruler, "status")];
  if (ruler.stamps.repeat !== stoppedAt) return false;
  if (ruler.status === "open") return stoppedAt > statusAt;
  const wasUnseen = local.pending && (local.base as Base | null)?.stamps.status !== local.stamps.status;
  return stoppedAt < statusAt && local.status === "done" && (wasUnseen || local.completedAt === remote.completedAt);
}

/** Version 0.1.0 writes over what was typed on a withdrawn successor when it brings that back. */
function overwrittenTexts({ local, merged }: ReceivedTask): TextCopy[] {
  return TYPED_FIELDS.filter(
    (field) =>
      local[field] !== merged[field] && local[field] !== "" && wasEdited(local, field) && wasCopiedAgain(merged, field),
  ).map((field) => copyOf(local.id, { field, value: local[field], typedAt: editStamp(local, field) }));
}

/** For a device that has just pulled everything. Its writes are automatic, so any edit of the successor wins. */
export async function reconcileSuccessors(tx: Transaction): Promise<void> {
  const corrections = await tx.local(CORRECTIONS);
  if (corrections.length === 0) return;
  const calendar = await loadCalendar();
  const waiting: Correction[] = [];
  for (const correction of corrections) {
    const [finished] = await tx.get("task", [correction.id]);
    if (finished?.status !== "done") continue;
    const later = await laterOccurrences(tx, calendar, finished);
    if (later.length > 0) await correct(tx, calendar, correction, finished, later);
    else if (finished.repeat && finished.updatedAt > tx.now - LONGEST_WAIT_MS) waiting.push(correction);
  }
  if (waiting.length < corrections.length) await tx.setLocal(CORRECTIONS, waiting);
}

/** The same for what a restore has merged, at once and as part of its undo step. Gives the texts that it replaced. */
export async function reconcileRestored(change: Change, restored: readonly ReceivedTask[]): Promise<TextCopy[]> {
  const replaced: TextCopy[] = [];
  for (const task of restored) {
    const correction = correctionFrom(task);
    if (!correction) continue;
    const calendar = await loadCalendar();
    const later = await laterOccurrences(change.db, calendar, task.merged);
    const edit = await correctingEdit(change.db, calendar, correction, task.merged, later);
    if (!edit) continue;
    await change.edit("task", [edit], "automatic");
    const { record, patch } = edit;
    for (const field of TYPED_FIELDS.filter((each) => each in patch && record[each] !== ""))
      replaced.push(copyOf(record.id, { field, value: record[field], typedAt: record.createdAt }, "restoredText"));
  }
  return replaced;
}

async function laterOccurrences(db: Reader, calendar: Calendar, { id }: Task): Promise<Task[]> {
  const [next] = await db.get("task", [calendar.successorId(id)]);
  if (!next) return [];
  return next.status === "open" ? [next] : [next, ...(await laterOccurrences(db, calendar, next))];
}

async function correct(
  tx: Transaction,
  calendar: Calendar,
  correction: Correction,
  finished: Task,
  later: readonly Task[],
): Promise<void> {
  const edit = await correctingEdit(tx, calendar, correction, finished, later);
  if (!edit) return;
  const { record: open, patch } = edit;
  if (Object.keys(patch).length > 0) await tx.put("task", [applyPatch(open, patch, "automatic", tx.now)]);

  // Two successors that began with different texts looked like a clash, though nobody typed on either.
  const inherited = correction.fields.filter((field) => isUnedited(later, field));
  const needless = (await liveCopiesOf(tx, open.id))
    .filter(({ field, value }) => inherited.includes(field) && correction.copiedTexts.includes(derivedId(value)))
    .map((record) => applyPatch(record, { deletedAt: tx.now }, "edit", tx.now));
  await tx.put("textCopy", needless);
}

const isUnedited = (tasks: readonly Task[], field: CopiedField): boolean =>
  !tasks.some((task) => wasEdited(task, field));

/** Of the open occurrence, if there is one. */
async function correctingEdit(
  db: Reader,
  calendar: Calendar,
  { fields, changesSchedule, mayBeMiscounted }: Correction,
  finished: Task,
  later: readonly Task[],
): Promise<Edit<Task> | undefined> {
  const open = later.at(-1);
  if (open?.status !== "open" || open.deletedAt !== null) return undefined;
  const inherited = fields.filter((field) => isUnedited(later, field));
  const isFromFirstRelease = later[0]?.repeat?.scheduledFor === undefined;
  const isRescheduled = (changesSchedule || (mayBeMiscounted && isFromFirstRelease)) && isUnedited(later, "repeat");
  const copy: Partial<Task> = {
    ...Object.fromEntries(inherited.map((field) => [field, finished[field]])),
    ...(isRescheduled && scheduleAfter(calendar, finished, later)),
  };
  const patch = changedFields(open, withoutOwnEdits(open, copy));
  const [placed] = patch.dueAt === undefined ? [] : await withSortKeys(db, [{ ...open, ...patch }]);
  return { record: open, patch: changedFields(open, { ...patch, sortKey: placed?.sortKey }) };
}

function wasSkippedPast(task: Task, { dueAt, repeat }: Occurrence): boolean {
  const isOnSameRule = task.repeat !== null && haveSamePattern(task.repeat, repeat);
  return isOnSameRule && wasEdited(task, "dueAt") && (scheduledDue(task) ?? dueAt) > dueAt;
}

/** Each occurrence was made when the one before it was completed. Of two such times, a merge keeps the earlier. */
function scheduleAfter({ nextOccurrence }: Calendar, finished: Task, later: readonly Task[]): Partial<Task> {
  let previous: Dated = finished;
  let schedule: Partial<Task> = {};
  for (const task of later) {
    const next = nextOccurrence(previous, task.createdAt);
    if (!next) return { repeat: null, snoozedUntil: null };
    const isSkipped = wasSkippedPast(task, next);
    schedule = isSkipped ? {} : next;
    previous = isSkipped ? task : wasEdited(task, "dueAt") ? { ...next, dueAt: task.dueAt } : next;
  }
  // It may have been made in another time zone, and be right there.
  const { repeat: made, dueAt } = later.at(-1) ?? finished;
  const agrees = (["rule", "from", "localTime"] as const).every(
    (key) => made?.[key] && made[key] === schedule.repeat?.[key],
  );
  return agrees && dueAt === made?.scheduledFor ? {} : schedule;
}

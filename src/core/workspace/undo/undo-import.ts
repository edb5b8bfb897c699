// An import's ids come from its file, so other devices may hold the same records. Its undo therefore takes away only
// what this import made and nobody has changed, and does so with a delete that loses to any edit.
import { batchesOf } from "@/core/db/engine/session";
import { carriedAmong, dependentsOfTasks } from "@/core/db/queries/dependents";
import { fingerprint } from "@/core/domain/merge/fingerprint";
import { claimsOn, isWithdrawn, reinstated, withdrawn } from "@/core/domain/merge/withdrawn";
import { type Records, type Table, TABLES, type TextCopy } from "@/core/domain/records/records";

import type { Change } from "../change";
import { FINGERPRINTED, type ImportStep, type Step, taskEditsIn, type WithdrawStep } from "./steps";

const addedTo = ({ added }: ImportStep, wanted: Table): string[] =>
  added.flatMap(({ table, ids }) => (table === wanted ? ids : []));

/** The imported records that have changed, that the account had too, or that something newer hangs from. */
export async function importedToKeep({ db }: Change, step: ImportStep, steps: readonly Step[]): Promise<Set<string>> {
  const kept = new Set<string>();
  const claimsBefore = new Map(
    taskEditsIn(steps).flatMap(({ id, stamps }) => (stamps ? [[id, claimsOn({ stamps })] as const] : [])),
  );
  for (const ids of batchesOf([...claimsBefore.keys()])) {
    for (const task of await db.get("task", ids)) if (claimsOn(task) !== claimsBefore.get(task.id)) kept.add(task.id);
  }
  for (const ids of batchesOf([...step.fingerprints.keys()])) {
    for (const table of FINGERPRINTED) {
      for (const record of await db.get(table, ids)) {
        const { id } = record;
        if (step.inAccount.has(id) || fingerprint(table, record) !== step.fingerprints.get(id)) kept.add(id);
      }
    }
  }
  const going = new Set([...addedTo(step, "task"), ...addedTo(step, "textCopy")].filter((id) => !kept.has(id)));
  const taskAbove = new Map(await dependentsOfTasks(db));
  for (const id of taskAbove.keys()) {
    if (going.has(id)) continue;
    for (let above = taskAbove.get(id); above && going.delete(above); above = taskAbove.get(above)) kept.add(above);
  }
  return kept;
}

/** Call it once the import's edits have been reverted. */
export async function withdrawImported(
  change: Change,
  step: ImportStep,
  steps: readonly Step[],
  kept: ReadonlySet<string>,
): Promise<void> {
  const { db } = change;
  const overwritten = new Set(
    taskEditsIn(steps).flatMap(({ id, after }) => Object.keys(after).map((field) => `${field} ${id}`)),
  );
  /** The copies of text that the import overwrote and the undo could not put back. */
  async function stillNeeded(copies: readonly TextCopy[]): Promise<string[]> {
    const tasks = new Map(
      (
        await db.get(
          "task",
          copies.map(({ taskId }) => taskId),
        )
      ).map((task) => [task.id, task]),
    );
    return copies.flatMap(({ id, taskId, field, value }) =>
      overwritten.has(`${field} ${taskId}`) && tasks.get(taskId)?.[field] !== value ? id : [],
    );
  }

  const batches: WithdrawStep["batches"] = [];
  // Tasks come first, so that only those that stay still carry their keywords and tags.
  for (const table of TABLES) {
    for (const ids of batchesOf(addedTo(step, table).filter((id) => !kept.has(id)))) {
      const stored = await db.get(table, ids);
      const needed = new Set(
        await (table === "textCopy" ? stillNeeded(stored as TextCopy[]) : carriedAmong(db, table, ids)),
      );
      const going = stored.filter(
        (record) =>
          !needed.has(record.id) && !isWithdrawn(record) && !("taskId" in record && kept.has(record.taskId ?? "")),
      );
      batches.push({ table, records: going.map(({ id, deletedAt, stamps }) => ({ id, deletedAt, stamps })) });
      await db.put(table, going.map(withdrawn));
    }
  }
  change.steps.push({ kind: "withdraw", batches });
}

/** The redo, which is an import again. */
export async function reinstateImported(change: Change, { batches }: WithdrawStep): Promise<void> {
  change.beginImport();
  for (const { table, records } of batches) {
    const before = new Map(records.map((record) => [record.id, record]));
    const stored = (await change.db.get(table, [...before.keys()])).filter(isWithdrawn);
    await change.createAgain(
      table,
      stored.map((record) => reinstated<Records[Table]>(record, { ...record, ...before.get(record.id) })),
    );
  }
}

import { liveCopiesOf } from "@/core/db/queries/text-copies";
import type { TextCopy } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";

import type { Change } from "../change";
import { readMissedRenames } from "../keywords/new-names";
import { applyTaskEdits, keepCopies } from "./edit-tasks";
import { taskIsGone } from "./find-task";
import type { Linked } from "./link-tokens";
import type { Query } from "../query";
import type { Outcome, Workspace } from "../workspace";

/** The versions of a task's text and notes that lost a clash. */
export function textCopiesQuery(taskId: string): Query<TextCopy[]> {
  return { key: ["textCopies", taskId], topics: ["textCopy"], run: (db) => liveCopiesOf(db, taskId) };
}

/** The copy and the task's present version change places, so neither is lost. */
export function restoreCopy(workspace: Workspace, id: string): Promise<Outcome<Linked>> {
  return workspace.change("Restore text", async (change) => {
    const { taskId, field, value, createdAt } = await removeCopy(change, id);
    const [record] = await change.db.get("task", [taskId]);
    if (!record) throw taskIsGone();
    if (record[field] !== value) await keepCopies(change, record, [field]);
    const restored = field === "text" ? (await readMissedRenames(change.db))(value, createdAt) : value;
    return applyTaskEdits(change, [{ record, patch: { [field]: restored } }]);
  });
}

export function dismissCopy(workspace: Workspace, id: string): Promise<Outcome> {
  return workspace.change("Dismiss text", async (change) => void (await removeCopy(change, id)));
}

async function removeCopy(change: Change, id: string): Promise<TextCopy> {
  const [copy] = await change.db.get("textCopy", [id]);
  if (!copy || copy.deletedAt !== null) throw new Refusal("That version has been dismissed already.");
  await change.editAll("textCopy", [copy], { deletedAt: change.now });
  return copy;
}

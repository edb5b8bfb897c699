import type { Repeat } from "@/core/domain/records/records";

import type { Change } from "../change";

/**
 * Writes what a move, a skip or Reopen changes in these tasks' repeats. The write is automatic, so that it never beats a
 * new rule from another device, nor passes for one there.
 */
export async function adjustRepeats(change: Change, repeats: ReadonlyMap<string, Repeat | null>): Promise<void> {
  const tasks = await change.db.get("task", [...repeats.keys()]);
  const edits = tasks.map((record) => ({ record, patch: { repeat: repeats.get(record.id) } }));
  await change.edit("task", edits, "automatic");
}

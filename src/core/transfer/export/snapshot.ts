import type { Topic } from "@/core/db/write/transaction";
import type { Workspace } from "@/core/workspace/workspace";

import type { ExportJob } from "./writer";

class RecordsChanged extends Error {}

/** Whether a commit changed more than the device's own values. */
export const changesRecords = (topics: ReadonlySet<Topic>): boolean =>
  [...topics].some((topic) => !topic.startsWith("local:"));

/**
 * Runs a long read over one state of the records. It first reads in turns, so that screens and edits go on. If a record
 * changes meanwhile, its `read` rejects and the work starts again in a single turn, which edits wait for.
 */
export async function overSnapshot<Result>(
  workspace: Workspace,
  work: (read: ExportJob["read"]) => Promise<Result>,
): Promise<Result> {
  let hasChanged = false;
  const unsubscribe = workspace.database.subscribe((topics) => {
    hasChanged ||= changesRecords(topics);
  });
  try {
    return await work((query) =>
      workspace.read((db) => (hasChanged ? Promise.reject(new RecordsChanged()) : query(db))),
    );
  } catch (error) {
    if (!(error instanceof RecordsChanged)) throw error;
    return await workspace.read((db) => work((query) => query(db)));
  } finally {
    unsubscribe();
  }
}

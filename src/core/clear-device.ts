import type { Backups } from "./backups/backups";
import { eraseLocalValues, eraseRecords } from "./db/write/contents";
import type { SyncService } from "./sync/sync-service";
import type { Workspace } from "./workspace/workspace";

export async function clearDevice(workspace: Workspace, sync: SyncService, backups: Backups): Promise<void> {
  if (await sync.isSignedIn()) await (await sync.client()).signOut();
  await workspace.database.write(async (tx) => {
    await eraseRecords(tx);
    // An unanswered batch holds task text too.
    await eraseLocalValues(tx, "sync.");
    tx.afterCommit.push(() => workspace.history.clear());
  });
  await backups.removeAll();
  await workspace.database.scrub();
}

import { catchUpWithClock, nextClockChange } from "@/db/deadlines";
import { purgeDeleted } from "@/db/purge";
import { dayEnd } from "@/domain/due";
import type { Instant } from "@/domain/records";

import type { Workspace } from "./workspace";

export function catchUp(workspace: Workspace): Promise<void> {
  return workspace.database.write(catchUpWithClock);
}

/** When the passing of time alone next changes what a list shows. */
export function nextCatchUp(workspace: Workspace): Promise<Instant> {
  return workspace.read(async (db) => Math.min((await nextClockChange(db)) ?? Infinity, dayEnd(db.now) + 1));
}

export function purge(workspace: Workspace): Promise<void> {
  return workspace.database.write(purgeDeleted);
}
